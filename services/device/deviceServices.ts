import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';

import type { AppServices } from '@/services/appServices';
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import { createSqlAuditRepository } from '@/services/storage/sqlAuditRepository';

import { createFileDirectory } from './fileDirectory';
import { createIncomingFileSource } from './incomingFiles';
import { loadReportFont } from './reportFont';
import { openSqliteConnection } from './sqliteConnection';
import { filePicker, fileSharer } from './systemSheets';
import { createWebViewRendering } from './webViewRendering';

/** Opens no file and no database: `App` does that, so that it can show a failure. */
export function createDeviceServices(): AppServices {
  const sourceFiles = createFileDirectory(new Directory(Paths.document, 'sources'));
  const exportFiles = createFileDirectory(new Directory(Paths.cache, 'exports'));
  const cacheFiles = createFileDirectory(new Directory(Paths.cache, 'pages'));
  return {
    auditRepository: createSqlAuditRepository({
      openConnection: openSqliteConnection,
      resolveFileUri: sourceFiles.getFileUri,
    }),
    pdfReader: lazyPdfReader,
    ...createWebViewRendering({ sourceFiles, cacheFiles }),
    sourceFiles,
    exportFiles,
    keyValueStore: AsyncStorage,
    filePicker,
    fileSharer,
    incomingFiles: createIncomingFileSource(),
    loadReportFont,
  };
}
