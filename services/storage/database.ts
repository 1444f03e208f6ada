import { z } from 'zod';

import type { SqlConnection } from '@/services/platform';

import { StorageError, type StorageErrorCode } from './auditRepository';
import { isDiskFullError } from './diskFull';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { createSerialQueue } from './serialQueue';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted rows, which hold clients' data.
  'PRAGMA secure_delete = ON',
  // At most 32 MB. With the default of 2 MB, a large save rewrites its index pages many times.
  'PRAGMA cache_size = -32000',
].join(';');

/** Shrinks the file after each delete. Takes effect only before the first table exists. */
const NEW_DATABASE_PRAGMAS = 'PRAGMA auto_vacuum = FULL';

const versionRowSchema = z.object({ user_version: z.int().nonnegative() });

type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one task at a time, so that no read sees half a write. Rejects with `StorageError`. */
export interface Database {
  open(): Promise<void>;
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write(task: SqlTask<void>): Promise<void>;
}

function toStorageError(error: unknown, defaultCode: StorageErrorCode): StorageError {
  if (error instanceof StorageError) return error;
  const code = isDiskFullError(error) ? 'diskFull' : defaultCode;
  return new StorageError(code, String(error), { cause: error });
}

async function runTransaction(connection: SqlConnection, task: SqlTask<void>): Promise<void> {
  try {
    await connection.execute('BEGIN');
    await task(connection);
    await connection.execute('COMMIT');
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, which it may do after SQLITE_FULL.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

async function prepareDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version');
  const version = versionRowSchema.parse(row).user_version;
  if (version > SCHEMA_VERSION) {
    throw new StorageError(
      'newerSchema',
      `user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }

  if (version === 0) await connection.execute(NEW_DATABASE_PRAGMAS);
  await connection.execute(CONNECTION_PRAGMAS);
  if (version === SCHEMA_VERSION) return;

  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

async function openDatabase(openConnection: () => Promise<SqlConnection>): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await prepareDatabase(connection);
    return connection;
  } catch (error) {
    await Promise.allSettled([connection?.close()]);
    throw toStorageError(error, 'openFailed');
  }
}

/** The first task opens and migrates the database. After a failure, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueue = createSerialQueue();
  let connection: SqlConnection | undefined;

  function runTask<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueue(async () => {
      connection ??= await openDatabase(openConnection);
      try {
        return await task(connection);
      } catch (error) {
        throw toStorageError(error, 'queryFailed');
      }
    });
  }

  return {
    open: () => runTask(() => Promise.resolve()),
    read: runTask,
    write: (task) => runTask((activeConnection) => runTransaction(activeConnection, task)),
  };
}
