import type { SlicedTask } from '@/utils/timeSlices';

import { type Band, isLowBand } from './bands';
import { alignPages } from './comparison/alignPages';
import { indexDocuments, type MatchEntry, type PlacedDocument } from './comparison/documentIndex';
import { appendToGroup } from './comparison/groups';
import { isFix, matchPlacements } from './comparison/matchPlacements';
import type { Placement } from './placement';

export type ComparisonChange = 'added' | 'removed' | 'changed' | 'same';
export type ComparisonOutcome = 'fixed' | 'stillLow' | 'newlyLow' | 'lowNowUnmeasured' | 'neutral';

export interface ComparisonRow {
  /** Page and resource name, then the old and new paint order, which make it unique. */
  key: string;
  /** `changed` means another minimum DPI or band. A placement that only moved is `same`. */
  change: ComparisonChange;
  oldMinDpi: number | null;
  newMinDpi: number | null;
  oldBand: Band | null;
  newBand: Band | null;
  /** A `lowNowUnmeasured` row has no `newPlacement` if its page can no longer be read. */
  outcome: ComparisonOutcome;
  oldPlacement: Placement | null;
  newPlacement: Placement | null;
}

export interface Comparison {
  /** Problems (worst first), then fixed rows, then other changes, then unchanged rows. */
  rows: ComparisonRow[];
  /** `rows` without the unchanged neutral ones. */
  listedRows: ComparisonRow[];
  changeCounts: Record<ComparisonChange, number>;
  outcomeCounts: Record<ComparisonOutcome, number>;
  /** True if every placement is the same image, at the same DPI and position. */
  isIdentical: boolean;
}

/** A low DPI is added to a rank, so the ranks lie further apart than `TARGET_DPI`. */
const RANKS = { low: 0, lowNowUnmeasured: 1000, fixed: 2000, changed: 3000, unchanged: 4000 };

function classifyChange(before: Placement | null, after: Placement | null): ComparisonChange {
  if (before === null) return 'added';
  if (after === null) return 'removed';
  return before.minDpi === after.minDpi ? 'same' : 'changed';
}

function classifyOutcome(oldBand: Band | null, newBand: Band | null): ComparisonOutcome {
  if (isLowBand(newBand)) return isLowBand(oldBand) ? 'stillLow' : 'newlyLow';
  if (isFix(oldBand, newBand)) return 'fixed';
  return isLowBand(oldBand) && newBand === 'unmeasured' ? 'lowNowUnmeasured' : 'neutral';
}

function createRow(oldEntry: MatchEntry | null, newEntry: MatchEntry | null): ComparisonRow {
  const oldPlacement = oldEntry?.placement ?? null;
  const newPlacement = newEntry?.placement ?? null;
  const oldBand = oldPlacement?.band ?? null;
  const newBand = newPlacement?.band ?? null;
  const latest = newPlacement ?? oldPlacement;
  // A placement that is absent from a page that could not be read may still be on it.
  const mayStillExist = newEntry === null && oldEntry?.page.counterpart?.hasReadFailure;
  return {
    key: `${latest?.pageIndex}:${latest?.resourceName}:${oldPlacement?.paintOrder ?? ''}:${newPlacement?.paintOrder ?? ''}`,
    change: classifyChange(oldPlacement, newPlacement),
    oldMinDpi: oldPlacement?.minDpi ?? null,
    newMinDpi: newPlacement?.minDpi ?? null,
    oldBand,
    newBand,
    outcome: classifyOutcome(oldBand, mayStillExist ? 'unmeasured' : newBand),
    oldPlacement,
    newPlacement,
  };
}

function getRank({ outcome, change, oldMinDpi, newMinDpi }: ComparisonRow): number {
  switch (outcome) {
    case 'stillLow':
    case 'newlyLow':
      return RANKS.low + (newMinDpi ?? 0);
    case 'lowNowUnmeasured':
    case 'fixed':
      return RANKS[outcome] + (oldMinDpi ?? 0);
    case 'neutral':
      return change === 'same' ? RANKS.unchanged : RANKS.changed;
  }
}

function isUntouched({ counterpart, placement, imageId, frameId }: MatchEntry): boolean {
  return (
    counterpart !== null &&
    counterpart.imageId === imageId &&
    counterpart.frameId === frameId &&
    counterpart.placement.pageIndex === placement.pageIndex &&
    counterpart.placement.minDpi === placement.minDpi
  );
}

/** Puts every placement of both documents in exactly one row. */
export function* compareDocuments(
  oldDocument: PlacedDocument,
  newDocument: PlacedDocument,
): SlicedTask<Comparison> {
  const [oldIndex, newIndex] = yield* indexDocuments(oldDocument, newDocument);
  yield* alignPages(oldIndex, newIndex);
  yield* matchPlacements(oldIndex, newIndex);

  const comparison: Comparison = {
    rows: [],
    listedRows: [],
    changeCounts: { added: 0, removed: 0, changed: 0, same: 0 },
    outcomeCounts: { fixed: 0, stillLow: 0, newlyLow: 0, lowNowUnmeasured: 0, neutral: 0 },
    isIdentical: oldIndex.entries.length === newIndex.entries.length,
  };

  // A bucket sort can be suspended, unlike Array.prototype.sort. A DPI has one decimal, so
  // there are at most a few thousand ranks.
  const rowsByRank = new Map<number, ComparisonRow[]>();
  const addRow = (row: ComparisonRow) => appendToGroup(rowsByRank, getRank(row), row);
  for (const entry of newIndex.entries) {
    addRow(createRow(entry.counterpart, entry));
    comparison.isIdentical &&= isUntouched(entry);
    yield;
  }
  for (const entry of oldIndex.entries) {
    if (entry.counterpart === null) addRow(createRow(entry, null));
    yield;
  }

  for (const [rank, rows] of [...rowsByRank].sort(([first], [second]) => first - second)) {
    for (const row of rows) {
      comparison.rows.push(row);
      if (rank !== RANKS.unchanged) comparison.listedRows.push(row);
      comparison.changeCounts[row.change] += 1;
      comparison.outcomeCounts[row.outcome] += 1;
      yield;
    }
  }
  return comparison;
}
