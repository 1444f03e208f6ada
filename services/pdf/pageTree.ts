import type { SlicedTask } from '@/utils/timeSlices';

import type { PdfDocument } from './pdfDocument';
import { Dict } from './pdfjs';
import { isAbsent, toName, toPositiveInteger } from './pdfObjects';
import { type RecursiveTask, runRecursiveTask } from './recursiveTask';

/** Bounds the rows that one false `/Count` can add. */
const MAX_LOST_PAGE_COUNT = 10_000;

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

  /** Adds the pages under `kids`, of which there should be `declaredCount`. */
  *addKids(kids: unknown[], parent: PageNode | null, declaredCount: number): RecursiveTask {
    const { pages, document } = this;
    const startIndex = pages.length;
    let damageIndex: number | null = null;
    for (const value of kids) {
      const kid = document.readOrElse(() => this.readKid(value), null);
      if (kid === null) {
        damageIndex ??= pages.length;
        pages.push(null);
      } else if (kid.kids === null) {
        pages.push({ dict: kid.dict, parent });
      } else {
        yield this.addKids(kid.kids, { dict: kid.dict, parent }, kid.declaredCount);
      }
      yield;
    }

    // `/Count` tells how many pages the damage took, so later pages keep their numbers.
    const missingCount = declaredCount - (pages.length - startIndex);
    if (missingCount <= 0) return;
    const isPlausible = this.lostPageCount + missingCount <= MAX_LOST_PAGE_COUNT;
    const lostPages = new Array<null>(isPlausible ? missingCount : 1).fill(null);
    this.lostPageCount += lostPages.length;
    pages.splice(damageIndex ?? pages.length, 0, ...lostPages);
  }

  /** Returns null if `value` is neither a page nor a page tree node. A page has no `kids`. */
  private readKid(value: unknown) {
    const dict = this.document.xref.fetchIfRef(value);
    if (!(dict instanceof Dict)) return null;
    const kids = dict.get('Kids');
    if (!Array.isArray(kids)) return isPage(dict) ? { dict, kids: null } : null;
    // Some editors list one emptied node several times, which is no cycle.
    if (kids.length > 0 && this.visitedNodes.has(dict)) return null;
    this.visitedNodes.add(dict);
    return { dict, kids, declaredCount: toPositiveInteger(dict.get('Count')) ?? 0 };
  }
}

/** Returns the pages in order, with null for each page that cannot be read. */
export function* listPages(document: PdfDocument): SlicedTask<(PageNode | null)[]> {
  const reader = new PageTreeReader(document);
  yield* runRecursiveTask(reader.addKids([document.catalog.getRaw('Pages')], null, 0));
  return reader.pages;
}
