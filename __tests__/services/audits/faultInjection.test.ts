import type { AppServices } from '@/services/appServices';
import { deleteAllAudits, deleteAudit } from '@/services/audits/deleteAudit';
import { duplicateAudit } from '@/services/audits/duplicateAudit';
import { editAudit } from '@/services/audits/editAudit';
import { createAuditDraft, saveAuditDraft } from '@/services/audits/importAudit';
import { openStorage } from '@/services/audits/openStorage';
import type { ExternalFile } from '@/services/platform';
import { createAuditScenario } from '@/test/auditScenario';
import { assignPaintOrder, createPlacement } from '@/test/factories';
import { createFakePdfReader } from '@/test/fakePdfReader';
import { createFaultInjector, type FaultKind } from '@/test/faultInjector';
import { createSqlRepository } from '@/test/storageFixtures';
import type { TestDevice } from '@/test/testServices';

/** Needs two insert batches, so that a fault can fall between them. */
const IMPORTED_PLACEMENTS = assignPaintOrder(Array(501).fill(createPlacement(72)));

interface Context {
  device: TestDevice;
  file: ExternalFile;
  auditId: string;
}
type Action = (services: AppServices, context: Context) => Promise<unknown>;

async function importFile(services: AppServices, { file }: Pick<Context, 'file'>) {
  return saveAuditDraft(services, await createAuditDraft(services, file), { jobName: 'New' });
}

/** The audit under test has a revision with a file of its own. */
async function createUsedDevice(): Promise<Context> {
  const { device, services, file, importAudit } = createAuditScenario();
  const parent = await importAudit('Parent');
  await saveAuditDraft(services, await createAuditDraft(services, file), { jobName: '', parent });
  return { device, file, auditId: parent.id };
}

async function createNewDevice(): Promise<Context> {
  const { device, file } = createAuditScenario();
  return { device, file, auditId: '' };
}

/** Restarts, and returns everything that is stored apart from random ids and dates. */
async function readStateAfterRestart(device: TestDevice) {
  const services = device.createServices();
  await openStorage(services);
  const storedFileNames = await services.auditRepository.listStoredFileNames();
  return {
    audits: await device.querySql(
      `SELECT job_name, search_key, notes, revision, summary, analysis_id, parent_audit_id IS NULL
       FROM audits ORDER BY sequence`,
    ),
    rowCounts: await device.querySql(
      `SELECT (SELECT count(*) FROM analyses), (SELECT count(*) FROM pages),
         (SELECT count(*) FROM placements), (SELECT count(*) FROM image_groups),
         (SELECT count(*) FROM pages_to_fix)`,
    ),
    fileSizes: storedFileNames.map((name) => device.sourceFiles.get(name)?.bytes.length),
    fileCount: device.sourceFiles.size,
  };
}

async function runWithFault(context: Context, action: Action, kind: FaultKind, stepIndex: number) {
  const injector = createFaultInjector(kind, stepIndex);
  const services = context.device.createServices();
  const faultyServices: AppServices = {
    ...services,
    pdfReader: createFakePdfReader(IMPORTED_PLACEMENTS),
    auditRepository: createSqlRepository(injector.wrapOpenConnection(context.device.database)),
    sourceFiles: injector.wrapDirectory(services.sourceFiles),
    exportFiles: injector.wrapDirectory(services.exportFiles),
  };
  const outcome = await Promise.race([
    action(faultyServices, context).then(
      () => 'resolved',
      (error: { code: string }) => error.code,
    ),
    injector.waitForKill().then(() => 'killed'),
  ]);
  const state = await readStateAfterRestart(context.device);
  const exportFileCount = context.device.exportFiles.size;
  return { stepIndex, outcome, state, exportFileCount, hasFault: injector.hasInjectedFault() };
}

/** Runs `action` with a fault at each step in turn, and finally without one. */
async function runWithEveryFault(setUp: () => Promise<Context>, action: Action, kind: FaultKind) {
  const stateBefore = await readStateAfterRestart((await setUp()).device);
  const faultyRuns = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const run = await runWithFault(await setUp(), action, kind, stepIndex);
    if (!run.hasFault) return { stateBefore, stateAfter: run.state, faultyRuns };
    faultyRuns.push(run);
  }
}

describe.each<[string, () => Promise<Context>, Action]>([
  ['the first import, which creates the schema', createNewDevice, importFile],
  ['import', createUsedDevice, importFile],
  ['duplicate', createUsedDevice, (services, { auditId }) => duplicateAudit(services, auditId)],
  [
    'edit',
    createUsedDevice,
    (services, { auditId }) => editAudit(services, auditId, { jobName: 'New', notes: 'Note' }),
  ],
  ['delete', createUsedDevice, (services, { auditId }) => deleteAudit(services, auditId)],
  ['delete all', createUsedDevice, (services) => deleteAllAudits(services)],
])('%s', (_, setUp, action) => {
  it('either succeeds, or reports diskFull and changes nothing, at every step', async () => {
    const result = await runWithEveryFault(setUp, action, 'diskFull');
    expect(result.stateAfter).not.toEqual(result.stateBefore);
    for (const run of result.faultyRuns) {
      expect(run).toEqual(
        run.outcome === 'resolved'
          ? { ...run, state: result.stateAfter }
          : { ...run, state: result.stateBefore, outcome: 'diskFull' },
      );
    }
  });

  it('is wholly done or wholly undone after a kill at any step', async () => {
    const result = await runWithEveryFault(setUp, action, 'killed');
    expect(result.faultyRuns.length).toBeGreaterThan(5);
    for (const { state } of result.faultyRuns) {
      expect([result.stateBefore, result.stateAfter]).toContainEqual(state);
    }
  });
});

it('leaves no recent export after a kill once Delete all has removed the rows', async () => {
  async function createDeviceWithExport(): Promise<Context> {
    const context = await createUsedDevice();
    await context.device.createServices().exportFiles.createFile('Parent-audit.csv');
    return context;
  }
  const action: Action = (services) => deleteAllAudits(services);
  const { faultyRuns } = await runWithEveryFault(createDeviceWithExport, action, 'killed');
  const runsWithoutAudits = faultyRuns.filter(({ state }) => state.audits.length === 0);
  expect(runsWithoutAudits.length).toBeGreaterThan(0);
  expect(runsWithoutAudits.filter(({ exportFileCount }) => exportFileCount > 0)).toEqual([]);
});
