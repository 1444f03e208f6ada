import { layOutLabels } from '@/components/page/outlineLabels';
import type { Matrix } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import { WHOLE_PAGE } from '@/services/rendering/pageRenderer';
import { assignPaintOrder, createPlacement } from '@/test/factories';

const PAGE: PageGeometry = {
  pageIndex: 1,
  box: { left: 0, bottom: 0, right: 400, top: 400 },
  rotation: 0,
};
const PICTURE: Matrix = [200, 0, 0, 200, 100, 100];

function layOutMatrices(matrices: Matrix[], visibleRegion = WHOLE_PAGE) {
  const placements = assignPaintOrder(matrices.map((matrix) => createPlacement(300, { matrix })));
  return layOutLabels(placements, PAGE, { width: 400, height: 400 }, visibleRegion);
}

test('labels the top left of the visible part of an outline', () => {
  const rightHalf = { x: 0.5, y: 0, width: 0.5, height: 1 };
  expect(layOutMatrices([PICTURE], rightHalf)).toMatchObject([{ x: 200, y: 100 }]);
});

test('omits a label that does not fit its outline', () => {
  expect(layOutMatrices([[20, 0, 0, 20, 100, 100]])).toEqual([]);
});

test('keeps the first of two labels that overlap', () => {
  expect(layOutMatrices([PICTURE, PICTURE])).toMatchObject([{ placement: { paintOrder: 0 } }]);
});
