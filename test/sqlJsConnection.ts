import type { Database, InitSqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/platform';

/** This build embeds its WebAssembly, so it loads in Node and a browser. It has no typings. */
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');

/** The per-connection settings that the repository sets, and that `Database.export` resets. */
const CONNECTION_PRAGMA_NAMES = ['foreign_keys', 'secure_delete', 'cache_size'];

/** An in-memory SQLite file that outlives its connections. */
export interface SqlJsDatabase {
  /** As after a restart, rolls back an unfinished transaction and closes its connection. */
  openConnection(): Promise<SqlConnection>;
  /** Rejects during a transaction, which the export would roll back. */
  exportBytes(): Promise<Uint8Array>;
}

interface SqlJsDatabaseOptions {
  /** The file's initial contents, from `exportBytes`. */
  bytes?: Uint8Array;
  /** Receives the file's contents after each commit, which resolves once this has. */
  onCommit?: (bytes: Uint8Array) => Promise<void>;
}

function queryRows(database: Database, sql: string, parameters: readonly SqlValue[]): unknown[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: unknown[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function exportDatabase(database: Database): Uint8Array {
  const pragmas = CONNECTION_PRAGMA_NAMES.map(
    (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
  );
  const bytes = database.export();
  database.exec(pragmas.join(';'));
  return bytes;
}

export function createSqlJsDatabase({ bytes, onCommit }: SqlJsDatabaseOptions = {}): SqlJsDatabase {
  const databasePromise = initSqlJs().then((sqlJs) => new sqlJs.Database(bytes));
  let transactionOwner: SqlConnection | null = null;

  function createConnection(database: Database): SqlConnection {
    let isClosed = false;

    function assertOpen(sql: string): void {
      if (isClosed) throw new Error(`The connection is closed: ${sql}`);
    }

    const connection: SqlConnection = {
      async execute(sql) {
        assertOpen(sql);
        if (sql === 'ROLLBACK' && transactionOwner === connection) transactionOwner = null;
        database.exec(sql);
        if (sql === 'BEGIN') transactionOwner = connection;
        if (sql === 'COMMIT') {
          transactionOwner = null;
          await onCommit?.(exportDatabase(database));
        }
      },
      async query(sql, parameters = []) {
        assertOpen(sql);
        return queryRows(database, sql, parameters);
      },
      async close() {
        if (transactionOwner === connection) await connection.execute('ROLLBACK');
        isClosed = true;
      },
    };
    return connection;
  }

  return {
    async openConnection() {
      const database = await databasePromise;
      await transactionOwner?.close();
      return createConnection(database);
    },
    async exportBytes() {
      const database = await databasePromise;
      if (transactionOwner) throw new Error('exportBytes: a transaction is open');
      return exportDatabase(database);
    },
  };
}
