import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Asset } from 'expo-asset';

import type { AppServices } from '@/services/appServices';
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import { createSqlAuditRepository } from '@/services/storage/sqlAuditRepository';
import { createMemoryFileDirectory, type ExternalFiles } from '@/test/memoryFileDirectory';

import {
  createBrowserFilePicker,
  createDownloadSharer,
  createDroppedFileSource,
} from './browserFiles';
import { createBrowserPageRenderer } from './browserPageRenderer';
import { browserKeyValueStore, loadDatabase, loadSourceFiles } from './browserStorage';

async function loadReportFont(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(Inter_400Regular).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** The real reader, SQL and renderer on browser versions of the lowest adapters. */
export async function createBrowserServices(externalFiles: ExternalFiles): Promise<AppServices> {
  const [database, sourceFiles] = await Promise.all([
    loadDatabase(),
    loadSourceFiles(externalFiles),
  ]);
  const exportFiles = createMemoryFileDirectory();
  return {
    auditRepository: createSqlAuditRepository({
      openConnection: database.openConnection,
      resolveFileUri: sourceFiles.getFileUri,
    }),
    pdfReader: lazyPdfReader,
    pageRenderer: createBrowserPageRenderer({ sourceFiles }),
    sourceFiles,
    exportFiles,
    keyValueStore: browserKeyValueStore,
    filePicker: createBrowserFilePicker(externalFiles),
    fileSharer: createDownloadSharer(exportFiles),
    incomingFiles: createDroppedFileSource(externalFiles),
    loadReportFont,
  };
}
