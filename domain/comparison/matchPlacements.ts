import { type Band, isLowBand } from '@/domain/bands';
import type { Placement } from '@/domain/placement';
import type { SlicedTask } from '@/utils/timeSlices';

import type { DocumentIndex, MatchEntry, MatchPage } from './documentIndex';
import { groupByKey, linkCounterparts, listUnlinked } from './groups';
import { matchByOverlap } from './matchByOverlap';

/** Links old and new entries with equal keys, in paint order. */
interface MatchRule {
  /** Returns null for an entry that the rule does not apply to. */
  getKey(entry: MatchEntry): string | number | null;
  accepts?(oldPlacement: Placement, newPlacement: Placement): boolean;
}

const ASPECT_RATIO_TOLERANCE = 0.02;

export function isFix(oldBand: Band | null, newBand: Band | null): boolean {
  return isLowBand(oldBand) && (newBand === 'ok' || newBand === 'oversampled');
}

function hasSameAspectRatio(first: Placement, second: Placement): boolean {
  const ratio = (first.pixelWidth * second.pixelHeight) / (first.pixelHeight * second.pixelWidth);
  return Math.abs(ratio - 1) <= ASPECT_RATIO_TOLERANCE;
}

/** Where a key is ambiguous, pairs equal DPI first and low with low next, so a fix comes last. */
function preferUnchanged(rule: MatchRule): MatchRule[] {
  const refineKey = (getDetail: (placement: Placement) => unknown): MatchRule => ({
    ...rule,
    getKey(entry) {
      const key = rule.getKey(entry);
      return key === null ? null : `${getDetail(entry.placement)} ${key}`;
    },
  });
  return [refineKey(({ minDpi }) => minDpi), refineKey(({ band }) => isLowBand(band)), rule];
}

const IMAGE_RULES: MatchRule[] = [
  { getKey: ({ imageId, frameId, placement }) => `${imageId} ${frameId} ${placement.minDpi}` },
  { getKey: ({ imageId, frameId }) => `${imageId} ${frameId}` },
  ...preferUnchanged({ getKey: ({ imageId }) => imageId }),
];

function describeLowPixelSize({ band, pixelWidth, pixelHeight }: Placement): string | null {
  return isLowBand(band) ? `${pixelWidth} ${pixelHeight}` : null;
}

/** Other compression changes a fingerprint, but a low image keeps its pixel size. */
const LOW_PIXEL_SIZE_RULES: MatchRule[] = [
  {
    getKey({ frameId, placement }) {
      const pixelSize = describeLowPixelSize(placement);
      return pixelSize && `${pixelSize} ${frameId}`;
    },
  },
  { getKey: ({ placement }) => describeLowPixelSize(placement) },
];

const FRAME_RULES = preferUnchanged({
  getKey: ({ frameId, placement }) => (placement.pixelWidth > 0 ? frameId : null),
});

const NAME_RULES = preferUnchanged({
  getKey: ({ placement }) => placement.resourceName || null,
  // Producers reuse names, so another shape in another position is no evidence of a fix.
  accepts: (oldPlacement, newPlacement) =>
    !isFix(oldPlacement.band, newPlacement.band) || hasSameAspectRatio(oldPlacement, newPlacement),
});

function* applyRules(
  rules: MatchRule[],
  allOldEntries: MatchEntry[],
  allNewEntries: MatchEntry[],
): SlicedTask {
  let oldEntries = allOldEntries;
  let newEntries = allNewEntries;
  for (const { getKey, accepts } of rules) {
    oldEntries = yield* listUnlinked(oldEntries);
    newEntries = yield* listUnlinked(newEntries);
    if (oldEntries.length === 0 || newEntries.length === 0) return;

    // Reversed, so that `pop` takes each group's entries in paint order.
    const oldGroups = yield* groupByKey([...oldEntries].reverse(), getKey);
    for (const newEntry of newEntries) {
      const key = getKey(newEntry);
      const group = key === null ? undefined : oldGroups.get(key);
      const oldEntry = group?.[group.length - 1];
      if (oldEntry && (accepts?.(oldEntry.placement, newEntry.placement) ?? true)) {
        linkCounterparts(oldEntry, newEntry);
        group.pop();
      }
      yield;
    }
  }
}

/** Rules for an image that moved to another page. */
function createMoveRules(oldIndex: DocumentIndex, newIndex: DocumentIndex): MatchRule[] {
  return preferUnchanged({
    getKey({ imageId, page, placement }) {
      if (placement.imageFingerprint === null) return null;
      // A logo on an inserted or removed page did not move from or to any other page.
      const isRepeated = [oldIndex, newIndex].some(
        ({ onlyPageByImageId }) => onlyPageByImageId.get(imageId) === null,
      );
      return isRepeated && page.counterpart === null ? null : imageId;
    },
  });
}

/** Adds the old page's unmatched entries, except good images whose frame holds a new one. */
function* collectMoveCandidates(
  { entries, counterpart }: MatchPage,
  candidates: MatchEntry[],
): SlicedTask {
  const newEntries = yield* listUnlinked(counterpart?.entries ?? []);
  const newEntriesByFrameId = yield* groupByKey(newEntries, ({ frameId }) => frameId);
  for (const entry of yield* listUnlinked(entries)) {
    if (isLowBand(entry.placement.band) || !newEntriesByFrameId.has(entry.frameId))
      candidates.push(entry);
    yield;
  }
}

/**
 * Sets `counterpart` on every entry that is neither added nor removed. The pages are aligned.
 * A low image is looked for everywhere before its frame or name is trusted, so that one that
 * only moved is never taken for fixed.
 */
export function* matchPlacements(oldIndex: DocumentIndex, newIndex: DocumentIndex): SlicedTask {
  const moveRules = createMoveRules(oldIndex, newIndex);
  const moveCandidates: MatchEntry[] = [];
  for (const page of oldIndex.pages) {
    yield* applyRules(IMAGE_RULES, page.entries, page.counterpart?.entries ?? []);
    yield* collectMoveCandidates(page, moveCandidates);
    yield;
  }
  yield* applyRules(moveRules, moveCandidates, newIndex.entries);

  for (const { entries, counterpart } of oldIndex.pages) {
    if (counterpart === null) continue;
    yield* applyRules(LOW_PIXEL_SIZE_RULES, entries, counterpart.entries);
    yield* applyRules(FRAME_RULES, entries, counterpart.entries);
    yield* matchByOverlap(yield* listUnlinked(entries), yield* listUnlinked(counterpart.entries));
    yield* applyRules(NAME_RULES, entries, counterpart.entries);
    yield;
  }

  // Finds the good images that were held back above and turned out not to be replaced.
  yield* applyRules(moveRules, oldIndex.entries, newIndex.entries);
}
