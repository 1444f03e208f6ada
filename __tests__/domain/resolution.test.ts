import * as fc from 'fast-check';

import { computeEffectiveDpi, computeResolutionFix, estimateMinDpi } from '@/domain/resolution';

const SIZE = { pixelWidth: 675, pixelHeight: 450, placedWidthPt: 504, placedHeightPt: 336 };

it('rounds an A4 scan at 299.96 DPI to 300', () => {
  expect(computeEffectiveDpi(2480, 595.28)).toBe(300);
});

it('gives the pixels and the size that reach 300 DPI', () => {
  expect(computeResolutionFix(SIZE)).toEqual({
    requiredPixelWidth: 2100,
    requiredPixelHeight: 1400,
    maxWidthPt: 162,
    maxHeightPt: 108,
  });
});

it('requires enough pixels to reach 300 DPI at any placed size', () => {
  const placedWidths = fc.double({ min: 0.01, max: 20_000, noNaN: true });
  fc.assert(
    fc.property(placedWidths, (placedWidthPt) => {
      const { requiredPixelWidth } = computeResolutionFix({ ...SIZE, placedWidthPt });
      expect(computeEffectiveDpi(requiredPixelWidth, placedWidthPt)).toBeGreaterThanOrEqual(300);
    }),
    { seed: 1, examples: [[2.401]] },
  );
});

it('estimates no DPI if a size is unknown', () => {
  expect(estimateMinDpi({ ...SIZE, placedHeightPt: 0 })).toBeNull();
});
