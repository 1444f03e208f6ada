import type { BandCounts } from './bands';
import { computeGateState, type GateState } from './gate';
import { isReadFailure, type PlacementFacts } from './placement';

export const MAX_NOTES_LENGTH = 5000;

/** Past either size the import warns and proceeds. */
export const LARGE_FILE_BYTES = 200_000_000;
export const LARGE_PAGE_COUNT = 2000;

export interface AuditSummary {
  placementCount: number;
  minEffectiveDpi: number | null;
  /** The first placement whose DPI is `minEffectiveDpi`. */
  lowestPlacement: Pick<PlacementFacts, 'paintOrder' | 'pageIndex'> | null;
  gateState: GateState;
  bandCounts: BandCounts;
  /** Ascending indexes of the pages that could not be fully read. */
  incompletePageIndexes: number[];
}

export interface Audit extends AuditSummary {
  id: string;
  jobName: string;
  sourceFileName: string;
  /** The private copy's name in the source file directory. Duplicates share one copy. */
  storedFileName: string;
  /** Resolved from `storedFileName` on read: iOS changes the container path on an update. */
  sourceFileUri: string;
  fileSizeBytes: number;
  pageCount: number;
  notes: string;
  parentAuditId: string | null;
  revision: number;
  createdAt: string;
  updatedAt: string;
}

/** `placements` are in paint order. */
export function summarizePlacements(placements: readonly PlacementFacts[]): AuditSummary {
  const bandCounts: BandCounts = { blocker: 0, review: 0, ok: 0, oversampled: 0, unmeasured: 0 };
  const incompletePageIndexes = new Set<number>();
  let minEffectiveDpi: number | null = null;
  let lowestPlacement: AuditSummary['lowestPlacement'] = null;

  for (const placement of placements) {
    const { band, minDpi, pageIndex, paintOrder } = placement;
    bandCounts[band] += 1;
    if (isReadFailure(placement)) incompletePageIndexes.add(pageIndex);
    if (minDpi !== null && (minEffectiveDpi === null || minDpi < minEffectiveDpi)) {
      minEffectiveDpi = minDpi;
      lowestPlacement = { paintOrder, pageIndex };
    }
  }

  return {
    placementCount: placements.length,
    minEffectiveDpi,
    lowestPlacement,
    gateState: computeGateState(bandCounts),
    bandCounts,
    incompletePageIndexes: [...incompletePageIndexes],
  };
}

/** True if no image of any kind was painted and nothing failed to parse. */
export function hasNoRasterImages(placements: readonly PlacementFacts[]): boolean {
  return placements.every((placement) => placement.unmeasuredReason === 'shading');
}
