import { detectAdvisories } from '@/domain/advisories';
import { classifyBand } from '@/domain/bands';
import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts, UnmeasuredReason } from '@/domain/placement';
import { computeEffectiveDpi } from '@/domain/resolution';

import { isIsoFilter } from './filters';
import type { ImageFacts } from './imageFacts';
import { checkLimit } from './limits';
import { toMatrix } from './pdfObjects';

/** Relative size below which a term is the rounding error of multiplied matrices. */
const EPSILON = 1e-9;

interface ImagePaint {
  image: ImageFacts;
  name: string;
  matrix: Matrix | null;
  isHidden: boolean;
  /** Set if the image is painted inside a pattern or a soft mask group. */
  containerReason: UnmeasuredReason | null;
}

function hasArea([a, b, c, d]: Matrix, width: number, height: number): boolean {
  return Math.min(width, height) > EPSILON && Math.abs(a * d - b * c) > EPSILON * width * height;
}

function findUnmeasuredReason(
  { image, containerReason }: ImagePaint,
  matrix: Matrix | null,
  { placedWidthPt, placedHeightPt }: PlacementFacts,
): UnmeasuredReason | null {
  if (image.isDamaged || matrix === null) return 'contentParseError';
  if (containerReason !== null) return containerReason;
  if (image.isInline) return 'inlineImage';
  if (image.isStencilMask) return 'stencilMask';
  if (!image.filters.every(isIsoFilter)) return 'unsupportedFilter';
  return hasArea(matrix, placedWidthPt, placedHeightPt) ? null : 'degenerateMatrix';
}

/** The document's rows, in paint order. */
export class PlacementList {
  readonly rows: PlacementFacts[] = [];

  /** Adds a row that is not an image, and so has no sizes. */
  addVisualCheck(
    page: PageGeometry,
    unmeasuredReason: UnmeasuredReason,
    { name = '', objectRef = '', isHidden = false } = {},
  ): PlacementFacts {
    const row: PlacementFacts = {
      paintOrder: this.rows.length,
      pageIndex: page.pageIndex,
      resourceName: name,
      objectRef,
      pixelWidth: 0,
      pixelHeight: 0,
      placedWidthPt: 0,
      placedHeightPt: 0,
      effDpiH: null,
      effDpiV: null,
      minDpi: null,
      band: 'unmeasured',
      bitsPerComponent: null,
      colorSpace: '',
      filters: [],
      hasSoftMask: false,
      isRotatedOrSkewed: false,
      isInline: false,
      unmeasuredReason,
      matrix: null,
      imageFingerprint: null,
      advisories: isHidden ? [{ code: 'hiddenLayer' }] : [],
    };
    checkLimit('placementCount', this.rows.push(row));
    return row;
  }

  addImage(page: PageGeometry, paint: ImagePaint): void {
    const { image, name, isHidden } = paint;
    const row = this.addVisualCheck(page, 'contentParseError', {
      name,
      objectRef: image.objectRef,
    });
    row.pixelWidth = image.pixelWidth;
    row.pixelHeight = image.pixelHeight;
    row.bitsPerComponent = image.bitsPerComponent;
    row.colorSpace = image.colorSpace;
    row.filters = image.filters;
    row.hasSoftMask = image.hasSoftMask;
    row.isInline = image.isInline;
    row.imageFingerprint = image.fingerprint;

    // A product of valid matrices can overflow.
    const matrix = toMatrix(paint.matrix);
    if (matrix !== null) {
      const [a, b, c, d] = matrix;
      row.placedWidthPt = Math.hypot(a, b);
      row.placedHeightPt = Math.hypot(c, d);
      row.isRotatedOrSkewed =
        Math.abs(b) > EPSILON * row.placedWidthPt || Math.abs(c) > EPSILON * row.placedHeightPt;
      // A pattern cell repeats, so its image has a size but no single position.
      if (paint.containerReason !== 'patternImage') row.matrix = matrix;
    }

    row.unmeasuredReason = findUnmeasuredReason(paint, matrix, row);
    if (row.unmeasuredReason === null) {
      row.effDpiH = computeEffectiveDpi(row.pixelWidth, row.placedWidthPt);
      row.effDpiV = computeEffectiveDpi(row.pixelHeight, row.placedHeightPt);
      row.minDpi = Math.min(row.effDpiH, row.effDpiV);
      row.band = classifyBand(row.minDpi);
    }
    row.advisories = detectAdvisories(row, {
      pageBox: page.box,
      isHidden,
      maskSize: image.maskSize,
    });
  }
}
