import type { SlicedTask } from '@/utils/timeSlices';

import { alignSequences, computeSimilarity, LAYOUT_SIMILARITY } from './alignSequences';
import type { DocumentIndex, MatchPage } from './documentIndex';
import { groupByKey, linkCounterparts, listUnlinked } from './groups';

/** Two linked pages, in a list of pairs that ascend in both documents. */
interface Anchor {
  oldPageIndex: number;
  newPageIndex: number;
  previous: Anchor | undefined;
}

/** Links similar pages that share an image that no other page has, wherever they are. */
function* linkByUniqueImages(oldIndex: DocumentIndex, newIndex: DocumentIndex): SlicedTask {
  for (const oldPage of oldIndex.pages) {
    const voteCounts = new Map<MatchPage, number>();
    let candidate: MatchPage | null = null;
    let maxVoteCount = 0;
    for (const imageId of oldPage.imageIds) {
      const newPage =
        oldIndex.onlyPageByImageId.get(imageId) && newIndex.onlyPageByImageId.get(imageId);
      if (newPage && newPage.counterpart === null) {
        const voteCount = (voteCounts.get(newPage) ?? 0) + 1;
        voteCounts.set(newPage, voteCount);
        if (voteCount > maxVoteCount) [candidate, maxVoteCount] = [newPage, voteCount];
      }
      yield;
    }
    // One picture that moved to an otherwise different page does not make it the same page.
    if (candidate && (yield* computeSimilarity(oldPage, candidate)) > LAYOUT_SIMILARITY) {
      linkCounterparts(oldPage, candidate);
    }
  }
}

/** Returns the longest list of linked pages that kept their order, from its last element. */
function* findLastAnchor(oldPages: MatchPage[]): SlicedTask<Anchor | undefined> {
  // Longest increasing subsequence: `tails[n]` ends the best list of length n + 1.
  const tails: Anchor[] = [];
  for (const { pageIndex: oldPageIndex, counterpart } of oldPages) {
    if (counterpart === null) continue;
    const newPageIndex = counterpart.pageIndex;
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((tails[middle]?.newPageIndex ?? 0) < newPageIndex) low = middle + 1;
      else high = middle;
    }
    tails[low] = { oldPageIndex, newPageIndex, previous: tails[low - 1] };
    yield;
  }
  return tails[tails.length - 1];
}

/** Links pages with identical content, if both documents have equally many of them. */
function* linkRepeatedPages(oldPages: MatchPage[], newPages: MatchPage[]): SlicedTask {
  const getKey = (page: MatchPage) => (page.counterpart === null ? page.contentHash : null);
  const newGroups = yield* groupByKey(newPages, getKey);
  for (const [contentHash, oldGroup] of yield* groupByKey(oldPages, getKey)) {
    const newGroup = newGroups.get(contentHash);
    if (newGroup?.length !== oldGroup.length) continue;
    for (const [index, oldPage] of oldGroup.entries()) {
      const newPage = newGroup[index];
      if (newPage) linkCounterparts(oldPage, newPage);
      yield;
    }
  }
}

/** Sets `counterpart` on every page that is neither inserted nor removed. */
export function* alignPages(oldIndex: DocumentIndex, newIndex: DocumentIndex): SlicedTask {
  const oldPages = oldIndex.pages;
  const newPages = newIndex.pages;
  yield* linkByUniqueImages(oldIndex, newIndex);
  // Repeated pages are interchangeable, so they say nothing about order and are not anchors.
  const lastAnchor = yield* findLastAnchor(oldPages);
  yield* linkRepeatedPages(oldPages, newPages);

  let end: Anchor | undefined = {
    oldPageIndex: oldPages.length + 1,
    newPageIndex: newPages.length + 1,
    previous: lastAnchor,
  };
  for (; end; end = end.previous) {
    const oldRun = yield* listUnlinked(
      oldPages.slice(end.previous?.oldPageIndex, end.oldPageIndex - 1),
    );
    const newRun = yield* listUnlinked(
      newPages.slice(end.previous?.newPageIndex, end.newPageIndex - 1),
    );
    if (oldRun.length > 0 && newRun.length > 0) yield* alignSequences(oldRun, newRun);
    yield;
  }
}
