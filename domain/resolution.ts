import { TARGET_DPI } from './bands';
import type { PlacementFacts } from './placement';

export const POINTS_PER_INCH = 72;
const MILLIMETERS_PER_INCH = 25.4;

export const UNITS = ['in', 'mm'] as const;
export type Units = (typeof UNITS)[number];

type PlacementSize = Pick<
  PlacementFacts,
  'pixelWidth' | 'pixelHeight' | 'placedWidthPt' | 'placedHeightPt'
>;

/** Absorbs the rounding of coordinates in a PDF, so that 2100.001 px is not 2101 px. */
const RELATIVE_TOLERANCE = 1e-5;

/** Returns the DPI rounded to one decimal. This is the only rounding that a DPI value gets. */
export function computeEffectiveDpi(pixelCount: number, placedLengthPt: number): number {
  return Math.round((pixelCount * POINTS_PER_INCH * 10) / placedLengthPt) / 10;
}

/** Returns the lower DPI that an unmeasured placement's sizes imply, or null if one is unknown. */
export function estimateMinDpi(size: PlacementSize): number | null {
  const { pixelWidth, pixelHeight, placedWidthPt, placedHeightPt } = size;
  if (Math.min(pixelWidth, pixelHeight, placedWidthPt, placedHeightPt) <= 0) return null;
  return Math.min(
    computeEffectiveDpi(pixelWidth, placedWidthPt),
    computeEffectiveDpi(pixelHeight, placedHeightPt),
  );
}

/** The two ways to bring a placement to `TARGET_DPI`: more pixels, or a smaller placed size. */
export interface ResolutionFix {
  requiredPixelWidth: number;
  requiredPixelHeight: number;
  maxWidthPt: number;
  maxHeightPt: number;
}

function computeRequiredPixels(placedLengthPt: number): number {
  return Math.ceil((placedLengthPt / POINTS_PER_INCH) * TARGET_DPI * (1 - RELATIVE_TOLERANCE));
}

export function computeResolutionFix(size: PlacementSize): ResolutionFix {
  return {
    requiredPixelWidth: computeRequiredPixels(size.placedWidthPt),
    requiredPixelHeight: computeRequiredPixels(size.placedHeightPt),
    maxWidthPt: (size.pixelWidth * POINTS_PER_INCH) / TARGET_DPI,
    maxHeightPt: (size.pixelHeight * POINTS_PER_INCH) / TARGET_DPI,
  };
}

export function convertPoints(lengthPt: number, units: Units): number {
  const inches = lengthPt / POINTS_PER_INCH;
  return units === 'in' ? inches : inches * MILLIMETERS_PER_INCH;
}
