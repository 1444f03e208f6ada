import type { Audit } from '@/domain/audit';
import type { PageGeometry } from '@/domain/page';
import type { Placement, PlacementFacts } from '@/domain/placement';
import type { PlacementQuery } from '@/domain/placementQuery';

export type StorageErrorCode =
  | 'openFailed'
  /** The database was written by a later release. It is left untouched. */
  | 'newerSchema'
  | 'notFound'
  | 'invalidRow'
  | 'diskFull'
  | 'queryFailed';

export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function createNotFoundError(description: string): StorageError {
  return new StorageError('notFound', `No row matches ${description}`);
}

export interface RowRange {
  offset: number;
  limit: number;
}

export type NewAudit = Omit<Audit, 'sourceFileUri'>;

/** A row that fails validation is listed as `invalid`, so that it hides no other audit. */
export type AuditListEntry =
  | { kind: 'valid'; id: string; audit: Audit }
  | { kind: 'invalid'; id: string; jobName: string | null };

export interface AuditTotals {
  auditCount: number;
  blockedCount: number;
}

/** The placements of one image that match a filter. */
export interface ImageGroup {
  imageKey: string;
  placementCount: number;
  /** The first placement with the group's lowest DPI, or its first if none is measured. */
  lowestPlacement: Placement;
}

export interface PlacementPosition {
  /** 0-based index in the query's result. */
  index: number;
  totalCount: number;
  previousPaintOrder: number | null;
  nextPaintOrder: number | null;
}

export interface PageToFix {
  pageIndex: number;
  minDpi: number;
  /** The number of blocker and review placements on the page. */
  lowCount: number;
}

/** Every method rejects with `StorageError`. Every write is all or nothing. */
export interface AuditRepository {
  /** Opens and migrates the database. Can be called again after a failure. */
  open(): Promise<void>;

  /** If the parent audit no longer exists, `audit` is stored without a parent link. */
  createAudit(
    audit: NewAudit,
    pages: readonly PageGeometry[],
    placements: readonly PlacementFacts[],
  ): Promise<void>;
  /** Stores `audit` with the pages and placements of `sourceAuditId`. */
  copyAudit(sourceAuditId: string, audit: NewAudit): Promise<void>;
  updateAudit(
    auditId: string,
    changes: Pick<Audit, 'jobName' | 'notes' | 'updatedAt'>,
  ): Promise<void>;
  /** Also deletes an invalid row. Revisions keep their data and lose their parent link. */
  deleteAudit(auditId: string): Promise<void>;
  deleteAllAudits(): Promise<void>;

  getAudit(auditId: string): Promise<Audit>;
  /** Newest `updatedAt` first. `search` matches part of the job name, ignoring case and accents. */
  listAudits(search: string, range: RowRange): Promise<AuditListEntry[]>;
  /** The valid audits whose parent is `auditId`, oldest first. */
  listRevisions(auditId: string): Promise<Audit[]>;
  getAuditTotals(): Promise<AuditTotals>;
  /** The raw stored file names of all rows, valid or not. */
  listStoredFileNames(): Promise<string[]>;
  getDatabaseSizeBytes(): Promise<number>;

  getPlacement(auditId: string, paintOrder: number): Promise<Placement>;
  listPlacements(auditId: string, query: PlacementQuery, range: RowRange): Promise<Placement[]>;
  /** Resolves to null if the placement does not match `query`. */
  getPlacementPosition(
    auditId: string,
    query: PlacementQuery,
    paintOrder: number,
  ): Promise<PlacementPosition | null>;
  /** Sorts by each group's first placement (`page`), or by its lowest (`dpi`, `name`). */
  listImageGroups(
    auditId: string,
    query: Omit<PlacementQuery, 'imageKey'>,
    range: RowRange,
  ): Promise<ImageGroup[]>;
  /** The ascending, distinct indexes of the pages that paint the image. */
  listImagePageIndexes(auditId: string, imageKey: string): Promise<number[]>;

  getPage(auditId: string, pageIndex: number): Promise<PageGeometry>;
  /** Up to `limit` placements of one page, lowest DPI first and unmeasured last. */
  listPagePlacements(auditId: string, pageIndex: number, limit: number): Promise<Placement[]>;
  /** Up to `limit` pages with a blocker or review placement, lowest DPI first. */
  listPagesToFix(auditId: string, limit: number): Promise<PageToFix[]>;
}
