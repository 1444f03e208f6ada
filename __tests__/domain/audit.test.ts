import { hasNoRasterImages, summarizePlacements } from '@/domain/audit';
import { assignPaintOrder, createPlacement, createUnmeasuredPlacement } from '@/test/factories';

it('picks the first of several equally low placements', () => {
  const placements = assignPaintOrder([
    createPlacement(300),
    createPlacement(96, { pageIndex: 2 }),
    createPlacement(96, { pageIndex: 3 }),
  ]);

  expect(summarizePlacements(placements).lowestPlacement).toEqual({ paintOrder: 1, pageIndex: 2 });
});

it('leaves unmeasured placements out of the lowest DPI', () => {
  const placements = [createUnmeasuredPlacement('inlineImage'), createPlacement(300)];

  expect(summarizePlacements(placements).minEffectiveDpi).toBe(300);
});

it('lists each page with a read failure once', () => {
  const placements = [
    createUnmeasuredPlacement('shading', { pageIndex: 1 }),
    createUnmeasuredPlacement('contentParseError', { pageIndex: 2 }),
    createUnmeasuredPlacement('missingResource', { pageIndex: 2 }),
    createUnmeasuredPlacement('missingResource', { pageIndex: 4 }),
  ];

  expect(summarizePlacements(placements).incompletePageIndexes).toEqual([2, 4]);
});

it.each([
  ['shading', true],
  ['inlineImage', false],
  ['contentParseError', false],
] as const)('reports no raster images for only a %s row: %s', (reason, expected) => {
  expect(hasNoRasterImages([createUnmeasuredPlacement(reason)])).toBe(expected);
});
