import { readFile } from 'node:fs/promises';

import type { AppServices } from '@/services/appServices';
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import type { ExternalFile, FileSharer } from '@/services/platform';
import { RenderError } from '@/services/rendering/pageRenderer';
import { createSqlAuditRepository } from '@/services/storage/sqlAuditRepository';

import {
  createMemoryFileDirectory,
  type ExternalFiles,
  type MemoryFile,
  registerExternalFile,
} from './memoryFileDirectory';
import { createSqlJsDatabase } from './sqlJsConnection';

const REPORT_FONT_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';

type SharedFile = Parameters<FileSharer['shareFile']>[0] & { name: string; bytes: Uint8Array };

export type TestDevice = ReturnType<typeof createTestDevice>;

/** One simulated phone. Its state persists across `createServices` calls, which are restarts. */
export function createTestDevice() {
  const database = createSqlJsDatabase();
  const sourceFiles = new Map<string, MemoryFile>();
  const exportFiles = new Map<string, MemoryFile>();
  const keyValues = new Map<string, string>();
  const sharedFiles: SharedFile[] = [];
  const externalFiles: ExternalFiles = new Map();
  const pickedFiles: ExternalFile[] = [];
  const undeliveredFiles: ExternalFile[] = [];
  const incomingFileListeners = new Set<(file: ExternalFile) => void>();

  function addExternalFile(name: string, bytes: Uint8Array): ExternalFile {
    return registerExternalFile(externalFiles, name, bytes);
  }

  function createServices(overrides: Partial<AppServices> = {}): AppServices {
    const sourceDirectory = createMemoryFileDirectory({ files: sourceFiles, externalFiles });
    const exportDirectory = createMemoryFileDirectory({
      files: exportFiles,
      baseUri: 'memory:///exports/',
    });
    return {
      auditRepository: createSqlAuditRepository({
        openConnection: database.openConnection,
        resolveFileUri: sourceDirectory.getFileUri,
      }),
      pdfReader: lazyPdfReader,
      pageRenderer: {
        renderPage: () =>
          Promise.reject(new RenderError('renderFailed', 'The test device has no renderer')),
        pruneCache: () => Promise.resolve(),
      },
      sourceFiles: sourceDirectory,
      exportFiles: exportDirectory,
      keyValueStore: {
        getItem: async (key) => keyValues.get(key) ?? null,
        async setItem(key, value) {
          keyValues.set(key, value);
        },
      },
      filePicker: { pickPdf: async () => pickedFiles.shift() ?? null },
      fileSharer: {
        async shareFile({ uri, mimeType }) {
          const entry = [...exportFiles].find(([name]) => exportDirectory.getFileUri(name) === uri);
          if (!entry) throw new Error(`shareFile: no export file has the uri ${uri}`);
          const [name, { bytes }] = entry;
          sharedFiles.push({ uri, mimeType, name, bytes });
        },
      },
      incomingFiles: {
        subscribe(listener) {
          incomingFileListeners.add(listener);
          for (const file of undeliveredFiles.splice(0)) listener(file);
          return () => incomingFileListeners.delete(listener);
        },
      },
      loadReportFont: async () => new Uint8Array(await readFile(REPORT_FONT_PATH)),
      ...overrides,
    };
  }

  return {
    database,
    sourceFiles,
    exportFiles,
    /** What the share sheet received, in order. */
    sharedFiles,
    createServices,
    addExternalFile,

    /** The picker returns the queued files in order, and is cancelled when none is left. */
    queuePickedFile(name: string, bytes: Uint8Array): void {
      pickedFiles.push(addExternalFile(name, bytes));
    },

    /** "Open with Dotgate". Without a subscriber, this is the file that launches the app. */
    sendIncomingFile(name: string, bytes: Uint8Array): void {
      const file = addExternalFile(name, bytes);
      if (incomingFileListeners.size === 0) undeliveredFiles.push(file);
      for (const listener of incomingFileListeners) listener(file);
    },

    /** Runs one statement outside the repository, to inspect or damage rows. */
    async querySql(sql: string): Promise<unknown[]> {
      const connection = await database.openConnection();
      return connection.query(sql);
    },
  };
}
