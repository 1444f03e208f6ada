import { v4 as createUuid } from 'uuid';

import { type Audit, type AuditSummary, summarizePlacements } from '@/domain/audit';
import { createDefaultJobName, createRevisionJobName, parseJobName } from '@/domain/jobName';
import type { AppServices } from '@/services/appServices';
import type { PdfAnalysis, ReadProgress } from '@/services/pdf/pdfReader';
import type { ByteSource, ExternalFile, FileDirectory, OpenFile } from '@/services/platform';
import type { NewAudit } from '@/services/storage/auditRepository';
import { isDiskFullError } from '@/services/storage/diskFull';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { type CancellationSignal, throwIfCancelled } from '@/utils/timeSlices';

import { getImportRegistry } from './importRegistry';

export type ImportProgress =
  { stage: 'copying' } | { stage: 'measuring'; fileSizeBytes: number; read: ReadProgress | null };

/** A measured file that awaits `saveAuditDraft` or `discardAuditDraft`. */
export interface AuditDraft {
  sourceFileName: string;
  storedFileName: string;
  fileSizeBytes: number;
  analysis: PdfAnalysis;
  summary: AuditSummary;
}

interface ImportOptions {
  signal?: CancellationSignal;
  onProgress?: (progress: ImportProgress) => void;
}

interface SaveOptions {
  jobName: string;
  /** The audit of which the draft is the next revision. */
  parent?: Audit;
}

/** The file could not be copied, or its copy could not be read. */
export class FileAccessError extends Error {
  override readonly name = 'FileAccessError';

  constructor(
    readonly code: 'diskFull' | 'unreadable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function toFileAccessError(error: unknown): FileAccessError {
  const code = isDiskFullError(error) ? 'diskFull' : 'unreadable';
  return new FileAccessError(code, String(error), { cause: error });
}

async function openPrivateCopy(
  sourceFiles: FileDirectory,
  file: ExternalFile,
  storedFileName: string,
): Promise<OpenFile> {
  try {
    await sourceFiles.importFile(file, storedFileName);
    return await sourceFiles.openFile(storedFileName);
  } catch (error) {
    throw toFileAccessError(error);
  }
}

function wrapReadErrors(source: ByteSource): ByteSource {
  return {
    byteLength: source.byteLength,
    readRange(offset, length) {
      try {
        return source.readRange(offset, length);
      } catch (error) {
        throw toFileAccessError(error);
      }
    },
  };
}

/** Never rejects: a file that cannot be deleted now is deleted at the next start. */
async function abandonImport(sourceFiles: FileDirectory, storedFileName: string): Promise<void> {
  getImportRegistry(sourceFiles).delete(storedFileName);
  await Promise.allSettled([sourceFiles.deleteFile(storedFileName)]);
}

/**
 * Copies and measures `file`. Rejects with `FileAccessError`, `PdfReadError` or
 * `CancellationError`, and then leaves no file.
 */
export async function createAuditDraft(
  { sourceFiles, pdfReader }: Pick<AppServices, 'sourceFiles' | 'pdfReader'>,
  file: ExternalFile,
  { signal, onProgress }: ImportOptions = {},
): Promise<AuditDraft> {
  const storedFileName = `${createUuid()}.pdf`;

  async function measurePrivateCopy(privateCopy: OpenFile): Promise<AuditDraft> {
    const fileSizeBytes = privateCopy.byteLength;
    try {
      throwIfCancelled(signal);
      onProgress?.({ stage: 'measuring', fileSizeBytes, read: null });
      const analysis = await pdfReader.analyzePdf(wrapReadErrors(privateCopy), {
        signal,
        onProgress: (read) => onProgress?.({ stage: 'measuring', fileSizeBytes, read }),
      });
      throwIfCancelled(signal);
      const summary = summarizePlacements(analysis.placements);
      return { sourceFileName: file.name, storedFileName, fileSizeBytes, analysis, summary };
    } finally {
      privateCopy.close();
    }
  }

  getImportRegistry(sourceFiles).set(storedFileName, {
    enqueue: createSerialQueue(),
    savedAuditId: null,
  });
  try {
    throwIfCancelled(signal);
    onProgress?.({ stage: 'copying' });
    return await measurePrivateCopy(await openPrivateCopy(sourceFiles, file, storedFileName));
  } catch (error) {
    await abandonImport(sourceFiles, storedFileName);
    throw error;
  }
}

function createNewAudit(draft: AuditDraft, { jobName, parent }: SaveOptions): NewAudit {
  const revision = (parent?.revision ?? 0) + 1;
  const defaultJobName = parent
    ? createRevisionJobName(parent.jobName, revision)
    : createDefaultJobName(draft.sourceFileName);
  const createdAt = new Date().toISOString();
  return {
    ...draft.summary,
    id: createUuid(),
    jobName: parseJobName(jobName) ?? defaultJobName,
    sourceFileName: draft.sourceFileName,
    storedFileName: draft.storedFileName,
    fileSizeBytes: draft.fileSizeBytes,
    pageCount: draft.analysis.pages.length,
    notes: '',
    parentAuditId: parent?.id ?? null,
    revision,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns the audit's id, also on a repeated call. After a failure it can be called again. */
export async function saveAuditDraft(
  { auditRepository, sourceFiles }: Pick<AppServices, 'auditRepository' | 'sourceFiles'>,
  draft: AuditDraft,
  options: SaveOptions,
): Promise<string> {
  const registry = getImportRegistry(sourceFiles);
  const record = registry.get(draft.storedFileName);
  const savedAuditId = await record?.enqueue(async () => {
    if (record.savedAuditId === null && registry.has(draft.storedFileName)) {
      const audit = createNewAudit(draft, options);
      await auditRepository.createAudit(audit, draft.analysis.pages, draft.analysis.placements);
      record.savedAuditId = audit.id;
    }
    return record.savedAuditId;
  });
  if (!savedAuditId) throw new Error(`saveAuditDraft: ${draft.storedFileName} was discarded`);
  return savedAuditId;
}

/** Waits for a save that is in progress, and deletes the private copy unless it was saved. */
export async function discardAuditDraft(
  { sourceFiles }: Pick<AppServices, 'sourceFiles'>,
  { storedFileName }: AuditDraft,
): Promise<void> {
  const record = getImportRegistry(sourceFiles).get(storedFileName);
  await record?.enqueue(async () => {
    if (record.savedAuditId === null) await abandonImport(sourceFiles, storedFileName);
  });
}
