import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import {
  cropRegionToFrame,
  getPlacementRegion,
  getVisibleOutline,
} from '@/services/rendering/pageRegions';

const PAGE: PageGeometry = {
  pageIndex: 1,
  box: { left: 0, bottom: 0, right: 400, top: 200 },
  rotation: 0,
};

test('measures a region from the top left of the page', () => {
  expect(getPlacementRegion([100, 0, 0, 50, 100, 100], PAGE)).toEqual({
    x: 0.25,
    y: 0.25,
    width: 0.25,
    height: 0.25,
  });
});

test('limits the region of a bleed to the page', () => {
  const region = getPlacementRegion([420, 0, 0, 220, -10, -10], PAGE);
  expect(region).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});

test('clips a rotated outline at the edge of the page', () => {
  expect(getVisibleOutline([50, 50, -50, 50, 0, 50], PAGE)).toEqual(
    expect.arrayContaining([
      { x: 0, y: 150 },
      { x: 50, y: 100 },
      { x: 0, y: 50 },
    ]),
  );
});

test.each<[string, Matrix | null]>([
  ['has no matrix', null],
  ['is off the page', [50, 0, 0, 50, 500, 0]],
  ['has no area', [0, 0, 0, 0, 20, 20]],
])('gives no region for a placement that %s', (_description, matrix) => {
  expect(getPlacementRegion(matrix, PAGE)).toBeNull();
});

test('crops a wide region to its center for a square frame', () => {
  const region = { x: 0, y: 0, width: 1, height: 1 };
  expect(cropRegionToFrame(region, PAGE, { width: 44, height: 44 })).toEqual({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0),
    width: expect.closeTo(0.5),
    height: expect.closeTo(1),
  });
});
