import type { AppServices } from '@/services/appServices';
import type { FileDirectory, FileEntry } from '@/services/platform';

import { listUnsavedFileNames } from './importRegistry';

/** A receiving app may still be reading an export that is younger than this. */
const EXPORT_RETENTION_MS = 60 * 60 * 1000;

export type CleanupServices = Pick<
  AppServices,
  'auditRepository' | 'sourceFiles' | 'exportFiles' | 'pageRenderer'
>;

function deleteFiles(directory: FileDirectory, files: readonly FileEntry[]): Promise<unknown> {
  return Promise.allSettled(files.map(({ name }) => directory.deleteFile(name)));
}

/** Deletes the private copies and cached pages that no row and no unsaved import refers to. */
async function deleteUnreferencedFiles(services: CleanupServices): Promise<void> {
  const { auditRepository, sourceFiles, pageRenderer } = services;
  // In this order, an import that starts or is saved meanwhile is either unlisted or referenced.
  const files = await sourceFiles.listFiles();
  const unsavedFileNames = listUnsavedFileNames(sourceFiles);
  const storedFileNames = await auditRepository.listStoredFileNames();

  const referencedNames = new Set([...unsavedFileNames, ...storedFileNames]);
  const unreferencedFiles = files.filter(({ name }) => !referencedNames.has(name));
  await deleteFiles(sourceFiles, unreferencedFiles);
  await pageRenderer.pruneCache([...referencedNames]);
}

async function deleteOldFiles(directory: FileDirectory, minAgeMs: number): Promise<void> {
  const files = await directory.listFiles();
  // The clock may have been set back since a file was written.
  const oldFiles = files.filter((file) => Math.abs(Date.now() - file.modifiedAtMs) >= minAgeMs);
  await deleteFiles(directory, oldFiles);
}

/** Never rejects: whatever cannot be deleted now is tried again at the next start. */
export async function cleanUpFiles(services: CleanupServices): Promise<void> {
  await Promise.allSettled([
    deleteUnreferencedFiles(services),
    deleteOldFiles(services.exportFiles, EXPORT_RETENTION_MS),
  ]);
}

/** Never rejects: `cleanUpFiles` deletes what remains, once it is old enough. */
export async function deleteAllExportFiles(exportFiles: FileDirectory): Promise<void> {
  await Promise.allSettled([deleteOldFiles(exportFiles, 0)]);
}
