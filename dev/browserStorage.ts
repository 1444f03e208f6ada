import { createStore, del, entries, get, set } from 'idb-keyval';

import type { FileDirectory, KeyValueStore } from '@/services/platform';
import {
  createMemoryFileDirectory,
  type ExternalFiles,
  type MemoryFile,
} from '@/test/memoryFileDirectory';
import { createSqlJsDatabase, type SqlJsDatabase } from '@/test/sqlJsConnection';

const DATABASE_KEY = 'database';

const databaseStore = createStore('dotgate-database', 'files');
const sourceFileStore = createStore('dotgate-sources', 'files');
const settingStore = createStore('dotgate-settings', 'items');

/** SQLite in memory. Each commit writes the whole file to IndexedDB before it resolves. */
export async function loadDatabase(): Promise<SqlJsDatabase> {
  return createSqlJsDatabase({
    bytes: await get<Uint8Array>(DATABASE_KEY, databaseStore),
    onCommit: (bytes) => set(DATABASE_KEY, bytes, databaseStore),
  });
}

/** A directory in memory whose imported files are also kept in IndexedDB. */
export async function loadSourceFiles(externalFiles: ExternalFiles): Promise<FileDirectory> {
  const files = new Map(await entries<string, MemoryFile>(sourceFileStore));
  const directory = createMemoryFileDirectory({ files, externalFiles });
  return {
    ...directory,
    async importFile(file, name) {
      await directory.importFile(file, name);
      await set(name, files.get(name), sourceFileStore);
    },
    async deleteFile(name) {
      await del(name, sourceFileStore);
      await directory.deleteFile(name);
    },
  };
}

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, settingStore)) ?? null,
  setItem: (key, value) => set(key, value, settingStore),
};
