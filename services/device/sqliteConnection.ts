import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/platform';

/** expo-sqlite keeps the file in the SQLite subdirectory of the document directory. */
const DATABASE_NAME = 'dotgate.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  // By default a second open shares the first connection, with any transaction left open on it.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
