import type { SlicedTask } from '@/utils/timeSlices';

import type { PdfDocument } from './pdfDocument';
import { Dict } from './pdfjs';
import { isAbsent, toName, toPositiveInteger } from './pdfObjects';

/** Bounds the rows that one false `/Count` can add, and the depth of the traversal. */
const MAX_LOST_PAGE_COUNT = 10_000;
const MAX_TREE_DEPTH = 1000;

export interface PageNode {
  dict: Dict;
  parent: PageNode | null;
}

/** Returns the nearest node that defines an inheritable attribute (ISO 32000, 7.7.3.4). */
export function findAttributeOwner(page: PageNode, key: string): Dict {
  let node = page;
  while (node.parent !== null && isAbsent(node.dict.get(key))) node = node.parent;
  return node.dict;
}

function isPage(dict: Dict): boolean {
  const type = toName(dict.get('Type'));
  return type === 'Page' || (type === null && dict.has('Contents'));
}

/** Traverses the tree once; pdf.js's `getPage` is quadratic on a flat tree. */
class PageTreeReader {
  readonly pages: (PageNode | null)[] = [];
  private readonly visitedNodes = new Set<Dict>();
  private lostPageCount = 0;

  constructor(private readonly document: PdfDocument) {}

  /** Returns false, and adds no page, if `value` is neither a page nor a page tree node. */
  *addSubtree(value: unknown, parent: PageNode | null, depth: number): SlicedTask<boolean> {
    try {
      const dict = this.document.xref.fetchIfRef(value);
      if (!(dict instanceof Dict)) return false;
      const kids = dict.get('Kids');
      if (!Array.isArray(kids)) {
        if (!isPage(dict)) return false;
        this.pages.push({ dict, parent });
        return true;
      }
      // Some editors list one emptied node several times, which is harmless.
      const isRepeated = kids.length > 0 && this.visitedNodes.has(dict);
      if (isRepeated || depth > MAX_TREE_DEPTH) return false;
      this.visitedNodes.add(dict);
      yield* this.addKids(kids, { dict, parent }, depth + 1);
      return true;
    } catch (error) {
      this.document.rethrowIfFatal(error);
      return false;
    }
  }

  private *addKids(kids: unknown[], node: PageNode, depth: number): SlicedTask {
    const { pages, document } = this;
    const startIndex = pages.length;
    let damageIndex: number | null = null;
    for (const kid of kids) {
      if (!(yield* this.addSubtree(kid, node, depth))) {
        damageIndex ??= pages.length;
        pages.push(null);
      }
      yield;
    }

    // `/Count` tells how many pages the damage took, so later pages keep their numbers.
    const declaredCount = document.readOrElse(() => toPositiveInteger(node.dict.get('Count')), 0);
    const missingCount = (declaredCount ?? 0) - (pages.length - startIndex);
    if (missingCount <= 0) return;
    const isPlausible = this.lostPageCount + missingCount <= MAX_LOST_PAGE_COUNT;
    const lostPages = new Array<null>(isPlausible ? missingCount : 1).fill(null);
    this.lostPageCount += lostPages.length;
    pages.splice(damageIndex ?? pages.length, 0, ...lostPages);
  }
}

/** Returns the pages in order, with null for each page that cannot be read. */
export function* listPages(document: PdfDocument): SlicedTask<(PageNode | null)[]> {
  const reader = new PageTreeReader(document);
  yield* reader.addSubtree(document.catalog.getRaw('Pages'), null, 0);
  return reader.pages;
}
