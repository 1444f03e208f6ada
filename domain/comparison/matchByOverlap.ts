import { type Matrix, transformUnitSquare } from '@/domain/matrix';
import type { PageBox } from '@/domain/page';
import type { SlicedTask } from '@/utils/timeSlices';

import type { MatchEntry } from './documentIndex';
import { linkCounterparts } from './groups';

/** The intersection over union from which two frames count as the same position. */
const MIN_OVERLAP = 0.5;
/** Every pair is compared, so a page with more unmatched placements than this is skipped. */
const MAX_ENTRY_COUNT = 64;

function computeBounds(matrix: Matrix): PageBox {
  const corners = transformUnitSquare(matrix);
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    bottom: Math.min(...ys),
    right: Math.max(...xs),
    top: Math.max(...ys),
  };
}

function computeArea({ left, bottom, right, top }: PageBox): number {
  return Math.max(0, right - left) * Math.max(0, top - bottom);
}

function computeOverlap(first: PageBox, second: PageBox): number {
  const sharedArea = computeArea({
    left: Math.max(first.left, second.left),
    bottom: Math.max(first.bottom, second.bottom),
    right: Math.min(first.right, second.right),
    top: Math.min(first.top, second.top),
  });
  return sharedArea === 0
    ? 0
    : sharedArea / (computeArea(first) + computeArea(second) - sharedArea);
}

function attachBounds(entries: MatchEntry[]): { entry: MatchEntry; bounds: PageBox }[] {
  return entries.flatMap((entry) => {
    const { matrix, pixelWidth } = entry.placement;
    return matrix && pixelWidth > 0 ? [{ entry, bounds: computeBounds(matrix) }] : [];
  });
}

/** Links the entries of one page whose frames mostly coincide, the closest pair first. */
export function* matchByOverlap(oldEntries: MatchEntry[], newEntries: MatchEntry[]): SlicedTask {
  if (Math.max(oldEntries.length, newEntries.length) > MAX_ENTRY_COUNT) return;

  const pairs: { oldEntry: MatchEntry; newEntry: MatchEntry; overlap: number }[] = [];
  const newFrames = attachBounds(newEntries);
  for (const oldFrame of attachBounds(oldEntries)) {
    for (const newFrame of newFrames) {
      const overlap = computeOverlap(oldFrame.bounds, newFrame.bounds);
      if (overlap >= MIN_OVERLAP) {
        pairs.push({ oldEntry: oldFrame.entry, newEntry: newFrame.entry, overlap });
      }
    }
    yield;
  }

  pairs.sort((first, second) => second.overlap - first.overlap);
  for (const { oldEntry, newEntry } of pairs) {
    if (!oldEntry.counterpart && !newEntry.counterpart) linkCounterparts(oldEntry, newEntry);
  }
}
