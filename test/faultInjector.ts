import type { FileDirectory, SqlConnection } from '@/services/platform';

import type { SqlJsDatabase } from './sqlJsConnection';

export type FaultKind = 'diskFull' | 'killed';

/** Makes the step with index `faultStepIndex` fail, counting every file and SQL step. */
export function createFaultInjector(kind: FaultKind, faultStepIndex: number) {
  let stepCount = 0;
  let reportKill = () => {};
  const killPromise = new Promise<void>((resolve) => {
    reportKill = resolve;
  });

  /** `applyPartially` is what the step has done by the time of its fault. */
  async function runStep<Result>(
    step: () => Promise<Result>,
    applyPartially?: () => Promise<void>,
  ): Promise<Result> {
    const stepIndex = stepCount++;
    if (stepIndex === faultStepIndex) await applyPartially?.();
    if (kind === 'killed' && stepIndex >= faultStepIndex) {
      reportKill();
      // A killed process runs no catch or finally block.
      return new Promise(() => {});
    }
    if (stepIndex === faultStepIndex) throw new Error('ENOSPC (No space left on device)');
    return step();
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      execute: (sql) => runStep(() => connection.execute(sql)),
      query: (sql, parameters) => runStep(() => connection.query(sql, parameters)),
      close: connection.close,
    };
  }

  function wrapDirectory(directory: FileDirectory): FileDirectory {
    async function writePartialFile(name: string): Promise<void> {
      const writer = await directory.createFile(name);
      writer.append(Uint8Array.of(1));
      writer.close();
    }
    return {
      ...directory,
      importFile: (file, name) =>
        runStep(
          () => directory.importFile(file, name),
          () => writePartialFile(name),
        ),
      openFile: (name) => runStep(() => directory.openFile(name)),
      listFiles: () => runStep(() => directory.listFiles()),
      deleteFile: (name) => runStep(() => directory.deleteFile(name)),
    };
  }

  return {
    wrapDirectory,
    wrapOpenConnection: (database: SqlJsDatabase) => async () =>
      wrapConnection(await runStep(database.openConnection)),
    hasInjectedFault: () => stepCount > faultStepIndex,
    waitForKill: () => killPromise,
  };
}
