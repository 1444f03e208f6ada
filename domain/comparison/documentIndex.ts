import { isReadFailure, type Placement } from '@/domain/placement';
import type { SlicedTask } from '@/utils/timeSlices';

export interface PlacedDocument {
  pageCount: number;
  /** In paint order. */
  placements: readonly Placement[];
}

/** A placement with the identifiers that matching compares. Both documents share the ids. */
export interface MatchEntry {
  placement: Placement;
  page: MatchPage;
  imageId: number;
  /** Identifies the position and size on the page, to the nearest point. */
  frameId: number;
  counterpart: MatchEntry | null;
}

export interface MatchPage {
  pageIndex: number;
  entries: MatchEntry[];
  imageIds: Set<number>;
  frameIds: Set<number>;
  resourceNames: Set<string>;
  /** A hash of the page's images and frames in paint order, or null if it has none. */
  contentHash: number | null;
  hasReadFailure: boolean;
  counterpart: MatchPage | null;
}

export interface DocumentIndex {
  /** Every page, also those without placements. */
  pages: MatchPage[];
  entries: MatchEntry[];
  /** The only page that paints each image, or null if several do. */
  onlyPageByImageId: Map<number, MatchPage | null>;
}

const FNV_PRIME = 16_777_619;

/** Returns a function that gives each distinct text its own positive integer. */
function createIdAllocator(): (text: string) => number {
  const ids = new Map<string, number>();
  return (text) => {
    let id = ids.get(text);
    if (id === undefined) {
      id = ids.size + 1;
      ids.set(text, id);
    }
    return id;
  };
}

function describeImage(placement: Placement): string {
  const { imageFingerprint, unmeasuredReason, pixelWidth, pixelHeight } = placement;
  return imageFingerprint ?? `${unmeasuredReason} ${pixelWidth} ${pixelHeight}`;
}

function describeFrame({ matrix }: Placement): string {
  return matrix?.map(Math.round).join() ?? '';
}

export function* indexDocuments(
  oldDocument: PlacedDocument,
  newDocument: PlacedDocument,
): SlicedTask<[DocumentIndex, DocumentIndex]> {
  const getImageId = createIdAllocator();
  const getFrameId = createIdAllocator();

  function* indexDocument({ pageCount, placements }: PlacedDocument): SlicedTask<DocumentIndex> {
    const pages: MatchPage[] = [];
    for (let pageIndex = 1; pageIndex <= pageCount; pageIndex += 1) {
      pages.push({
        pageIndex,
        entries: [],
        imageIds: new Set(),
        frameIds: new Set(),
        resourceNames: new Set(),
        contentHash: null,
        hasReadFailure: false,
        counterpart: null,
      });
      yield;
    }

    const entries: MatchEntry[] = [];
    const onlyPageByImageId: DocumentIndex['onlyPageByImageId'] = new Map();
    for (const placement of placements) {
      const page = pages[placement.pageIndex - 1];
      if (!page) {
        throw new RangeError(
          `indexDocument: pageIndex ${placement.pageIndex} exceeds pageCount ${pageCount}`,
        );
      }
      const imageId = getImageId(describeImage(placement));
      const frameId = getFrameId(describeFrame(placement));
      const firstPage = onlyPageByImageId.get(imageId);
      onlyPageByImageId.set(imageId, firstPage === undefined || firstPage === page ? page : null);
      page.imageIds.add(imageId);
      page.frameIds.add(frameId);
      page.resourceNames.add(placement.resourceName);
      const hashWithImage = Math.imul((page.contentHash ?? 0) ^ imageId, FNV_PRIME);
      page.contentHash = Math.imul(hashWithImage ^ frameId, FNV_PRIME);
      page.hasReadFailure ||= isReadFailure(placement);
      const entry = { placement, page, imageId, frameId, counterpart: null };
      page.entries.push(entry);
      entries.push(entry);
      yield;
    }
    return { pages, entries, onlyPageByImageId };
  }

  return [yield* indexDocument(oldDocument), yield* indexDocument(newDocument)];
}
