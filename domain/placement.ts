import type { Band } from './bands';
import type { Matrix } from './matrix';

export const UNMEASURED_REASONS = [
  'bitmapFont',
  'patternImage',
  'softMaskGroup',
  'inlineImage',
  'stencilMask',
  'unsupportedFilter',
  'degenerateMatrix',
  'missingResource',
  'shading',
  'contentParseError',
] as const;
export type UnmeasuredReason = (typeof UNMEASURED_REASONS)[number];

/** Explains a placement. An advisory never changes the band or the gate. */
export type Advisory =
  | { code: 'outsidePage' | 'hiddenLayer' | 'solidFill' | 'lineArt' | 'unevenScale' }
  | { code: 'maskedFill'; maskDpi: number }
  | { code: 'nearThreshold'; thresholdDpi: number };

/** One paint of an image, or one item that needs a visual check, as the reader reports it. */
export interface PlacementFacts {
  /** 0-based position in the document, by page and then by paint order. Unique in an audit. */
  paintOrder: number;
  /** 1-based. */
  pageIndex: number;
  /** Empty if the item has no name, such as an inline image or an unreadable page. */
  resourceName: string;
  /** Object and generation number ("12 0"), or empty if the item is not an indirect object. */
  objectRef: string;
  /** Pixel and placed sizes are 0 if unknown. */
  pixelWidth: number;
  pixelHeight: number;
  placedWidthPt: number;
  placedHeightPt: number;
  /** DPI values are rounded to one decimal, and null if `band` is `unmeasured`. */
  effDpiH: number | null;
  effDpiV: number | null;
  minDpi: number | null;
  band: Band;
  bitsPerComponent: number | null;
  /** Empty if unknown. */
  colorSpace: string;
  filters: string[];
  hasSoftMask: boolean;
  isRotatedOrSkewed: boolean;
  isInline: boolean;
  unmeasuredReason: UnmeasuredReason | null;
  /** Maps the unit square to page space in points (`/UserUnit` applied). Null if unknown. */
  matrix: Matrix | null;
  /** Identifies the image across files. Null if the item is not an image XObject. */
  imageFingerprint: string | null;
  advisories: Advisory[];
}

export interface Placement extends PlacementFacts {
  id: string;
  auditId: string;
}

export function attachToAudit(facts: PlacementFacts, auditId: string): Placement {
  return { id: `${auditId}:${facts.paintOrder}`, auditId, ...facts };
}

/** Identifies the placement's image within one audit. An item without an object stands alone. */
export function getImageKey({ objectRef, paintOrder }: PlacementFacts): string {
  return objectRef === '' ? `#${paintOrder}` : objectRef;
}

/** True if part of the placement's page could not be read, so that images may be missing. */
export function isReadFailure({ unmeasuredReason }: PlacementFacts): boolean {
  return unmeasuredReason === 'contentParseError' || unmeasuredReason === 'missingResource';
}
