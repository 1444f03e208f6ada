import type { FileDirectory } from '@/services/platform';
import type { SerialQueue } from '@/services/storage/serialQueue';

export interface ImportRecord {
  /** Orders the attempts to save and to discard the draft. */
  enqueue: SerialQueue;
  /** While this is null, no row refers to the private copy. */
  savedAuditId: string | null;
}

const registriesByDirectory = new WeakMap<FileDirectory, Map<string, ImportRecord>>();

/** The running, unsaved and saved imports since the app started, by stored file name. */
export function getImportRegistry(sourceFiles: FileDirectory): Map<string, ImportRecord> {
  const registry = registriesByDirectory.get(sourceFiles) ?? new Map<string, ImportRecord>();
  registriesByDirectory.set(sourceFiles, registry);
  return registry;
}

export function listUnsavedFileNames(sourceFiles: FileDirectory): string[] {
  return [...getImportRegistry(sourceFiles)]
    .filter(([, record]) => record.savedAuditId === null)
    .map(([storedFileName]) => storedFileName);
}
