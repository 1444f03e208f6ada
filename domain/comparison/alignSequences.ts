import type { SlicedTask } from '@/utils/timeSlices';

import type { MatchPage } from './documentIndex';
import { linkCounterparts } from './groups';

/** Percentages of the similarity of two pages. */
const WEIGHTS = { images: 50, frames: 35, names: 15 };
/** The similarity of two pages that have the same layout and names, but no image in common. */
export const LAYOUT_SIMILARITY = WEIGHTS.frames + WEIGHTS.names;
/** Two skips outweigh `LAYOUT_SIMILARITY`: layout alone never implies an insertion and a removal. */
const SKIP_COST = 30;
/** How many pages the alignment may shift beyond the difference in length. */
const SHIFT_MARGIN = 4;
/** Bounds the work per page. Any further surplus is taken to be at the end of the sequence. */
const MAX_LENGTH_DIFFERENCE = 128;

function* computeSharedFraction<Item>(first: Set<Item>, second: Set<Item>): SlicedTask<number> {
  const [smaller, larger] = first.size <= second.size ? [first, second] : [second, first];
  let sharedCount = 0;
  for (const item of smaller) {
    if (larger.has(item)) sharedCount += 1;
    yield;
  }
  return sharedCount / larger.size;
}

/** Returns an integer from 0 (nothing in common) to 100. */
export function* computeSimilarity(oldPage: MatchPage, newPage: MatchPage): SlicedTask<number> {
  if (oldPage.contentHash === null || newPage.contentHash === null) return 0;
  const images = yield* computeSharedFraction(oldPage.imageIds, newPage.imageIds);
  const frames = yield* computeSharedFraction(oldPage.frameIds, newPage.frameIds);
  const names = yield* computeSharedFraction(oldPage.resourceNames, newPage.resourceNames);
  return Math.round(WEIGHTS.images * images + WEIGHTS.frames * frames + WEIGHTS.names * names);
}

/** The best alignment of the pages from one cell of the table to the end. */
interface Alignment {
  score: number;
  firstPair: PagePairList | null;
}

interface PagePairList {
  oldPage: MatchPage;
  newPage: MatchPage;
  next: PagePairList | null;
}

/**
 * Links two runs of pages in order, skipping the inserted and removed ones (banded
 * Needleman-Wunsch). Of equally good alignments it takes the one that links pages earliest.
 */
export function* alignSequences(oldPages: MatchPage[], newPages: MatchPage[]): SlicedTask {
  const oldCount = Math.min(oldPages.length, newPages.length + MAX_LENGTH_DIFFERENCE);
  const newCount = Math.min(newPages.length, oldPages.length + MAX_LENGTH_DIFFERENCE);
  const minShift = Math.min(0, newCount - oldCount) - SHIFT_MARGIN;
  const maxShift = Math.max(0, newCount - oldCount) + SHIFT_MARGIN;

  // Each row of the table is keyed by the offset in `newPages`.
  let nextRow = new Map<number, Alignment>();
  for (let oldOffset = oldCount; oldOffset >= 0; oldOffset -= 1) {
    const row = new Map<number, Alignment>();
    const firstOffset = Math.max(0, oldOffset + minShift);
    const lastOffset = Math.min(newCount, oldOffset + maxShift);
    for (let newOffset = lastOffset; newOffset >= firstOffset; newOffset -= 1) {
      const isEnd = oldOffset === oldCount && newOffset === newCount;
      let best: Alignment = { score: isEnd ? 0 : -Infinity, firstPair: null };

      const oldPage = oldPages[oldOffset];
      const newPage = newPages[newOffset];
      const afterPair = nextRow.get(newOffset + 1);
      if (oldPage && newPage && afterPair) {
        best = {
          score: afterPair.score + (yield* computeSimilarity(oldPage, newPage)),
          firstPair: { oldPage, newPage, next: afterPair.firstPair },
        };
      }
      for (const afterSkip of [nextRow.get(newOffset), row.get(newOffset + 1)]) {
        if (afterSkip && afterSkip.score - SKIP_COST > best.score) {
          best = { score: afterSkip.score - SKIP_COST, firstPair: afterSkip.firstPair };
        }
      }
      row.set(newOffset, best);
      yield;
    }
    nextRow = row;
  }

  for (let pair = nextRow.get(0)?.firstPair; pair; pair = pair.next) {
    linkCounterparts(pair.oldPage, pair.newPage);
    yield;
  }
}
