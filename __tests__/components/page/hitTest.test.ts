import { findPlacementAt } from '@/components/page/hitTest';
import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import { assignPaintOrder, createPlacement } from '@/test/factories';

const PAGE: PageGeometry = {
  pageIndex: 1,
  box: { left: 0, bottom: 0, right: 400, top: 400 },
  rotation: 0,
};
const BACKGROUND: Matrix = [400, 0, 0, 400, 0, 0];

/** Returns the index of the matrix that is hit, on the page drawn at one point per point. */
function findIndexAt(x: number, y: number, matrices: Matrix[]): number | undefined {
  const placements = assignPaintOrder(matrices.map((matrix) => createPlacement(300, { matrix })));
  return findPlacementAt({ x, y }, placements, PAGE, { width: 400, height: 400 })?.paintOrder;
}

test('prefers a picture to the background behind it', () => {
  expect(findIndexAt(200, 200, [BACKGROUND, [100, 0, 0, 100, 150, 150]])).toBe(1);
});

test('gives a tiny placement a full-size touch target', () => {
  expect(findIndexAt(215, 200, [BACKGROUND, [4, 0, 0, 4, 198, 198]])).toBe(1);
});

test('picks the strip under the point from among its neighbors', () => {
  const strips = [196, 199, 202].map((y): Matrix => [400, 0, 0, 3, 0, y]);
  expect(findIndexAt(200, 200, strips)).toBe(1);
});

test('misses the corner of the bounds of a rotated placement', () => {
  expect(findIndexAt(110, 110, [[100, 100, -100, 100, 200, 100]])).toBeUndefined();
});
