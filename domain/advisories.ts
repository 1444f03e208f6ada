import { MINIMUM_DPI, TARGET_DPI } from './bands';
import { type Matrix, transformUnitSquare } from './matrix';
import type { PageBox } from './page';
import type { Advisory, PlacementFacts } from './placement';
import { estimateMinDpi } from './resolution';

/** An image is tiny up to this many pixels on each side. */
const MAX_TINY_LENGTH = 16;
/** A mask is much larger than its image from this many times the pixel count. */
const MIN_MASK_PIXEL_RATIO = 16;
const MAX_EVEN_SCALE_RATIO = 1.05;
const NEAR_THRESHOLD_DPI = 1;
/** The thresholds that an image fails by falling short of them. */
const LOWER_THRESHOLDS = [MINIMUM_DPI, TARGET_DPI];

export type PixelSize = Pick<PlacementFacts, 'pixelWidth' | 'pixelHeight'>;

interface AdvisoryContext {
  pageBox: PageBox;
  /** True if the placement is on a layer that is off by default or for printing. */
  isHidden: boolean;
  /** The size of the image's soft mask or explicit mask. */
  maskSize: PixelSize | null;
}

function isInsideBox(x: number, y: number, box: PageBox): boolean {
  return x > box.left && x < box.right && y > box.bottom && y < box.top;
}

/** Two convex shapes are apart if their projections on the normal of some edge do not overlap. */
function isOutsideBox(matrix: Matrix, box: PageBox): boolean {
  const [a, b, c, d, e, f] = matrix;
  if (isInsideBox(e + (a + c) / 2, f + (b + d) / 2, box)) return false;

  const imageCorners = transformUnitSquare(matrix);
  const { left, bottom, right, top } = box;
  const boxCorners = transformUnitSquare([right - left, 0, 0, top - bottom, left, bottom]);
  const normals = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: -b, y: a },
    { x: -d, y: c },
  ];
  return normals.some((normal) => {
    if (normal.x === 0 && normal.y === 0) return false;
    const imageValues = imageCorners.map(({ x, y }) => x * normal.x + y * normal.y);
    const boxValues = boxCorners.map(({ x, y }) => x * normal.x + y * normal.y);
    return (
      Math.max(...imageValues) <= Math.min(...boxValues) ||
      Math.min(...imageValues) >= Math.max(...boxValues)
    );
  });
}

/** Recognizes an image that supplies only color, so that its own resolution says little. */
function detectFill(placement: PlacementFacts, maskSize: PixelSize | null): Advisory | null {
  const { pixelWidth, pixelHeight } = placement;
  const pixelCount = pixelWidth * pixelHeight;
  if (pixelCount === 0 || Math.max(pixelWidth, pixelHeight) > MAX_TINY_LENGTH) return null;
  if (maskSize && maskSize.pixelWidth * maskSize.pixelHeight >= pixelCount * MIN_MASK_PIXEL_RATIO) {
    const maskDpi = estimateMinDpi({ ...placement, ...maskSize });
    if (maskDpi !== null && Number.isFinite(maskDpi)) return { code: 'maskedFill', maskDpi };
  }
  return pixelCount === 1 ? { code: 'solidFill' } : null;
}

export function detectAdvisories(placement: PlacementFacts, context: AdvisoryContext): Advisory[] {
  const { matrix, effDpiH, effDpiV, minDpi } = placement;
  const advisories: Advisory[] = [];
  if (matrix && isOutsideBox(matrix, context.pageBox)) advisories.push({ code: 'outsidePage' });
  if (context.isHidden) advisories.push({ code: 'hiddenLayer' });

  // The other advisories concern detail, which a fill does not have.
  const fill = detectFill(placement, context.maskSize);
  if (fill !== null) return [...advisories, fill];

  if (placement.bitsPerComponent === 1) advisories.push({ code: 'lineArt' });
  if (effDpiH === null || effDpiV === null || minDpi === null) return advisories;
  if (Math.max(effDpiH, effDpiV) > minDpi * MAX_EVEN_SCALE_RATIO) {
    advisories.push({ code: 'unevenScale' });
  }
  for (const thresholdDpi of LOWER_THRESHOLDS) {
    if (minDpi < thresholdDpi && minDpi >= thresholdDpi - NEAR_THRESHOLD_DPI) {
      advisories.push({ code: 'nearThreshold', thresholdDpi });
    }
  }
  return advisories;
}
