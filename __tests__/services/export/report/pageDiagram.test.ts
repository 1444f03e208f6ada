import type { Matrix } from '@/domain/matrix';
import type { PageRotation } from '@/domain/page';
import { Canvas } from '@/services/export/report/canvas';
import { drawPageDiagram } from '@/services/export/report/pageDiagram';
import { createPlacement } from '@/test/factories';

/** Draws a square page that spans 6 to 94 on both axes, at a tenth of its size. */
function drawOutline(matrix: Matrix, rotation: PageRotation = 0): string {
  const canvas = new Canvas(100);
  drawPageDiagram(
    canvas,
    { x: 0, y: 0, width: 100, height: 100 },
    {
      page: { pageIndex: 1, box: { left: 0, bottom: 0, right: 880, top: 880 }, rotation },
      placements: [createPlacement(96, { matrix })],
      previewName: undefined,
    },
  );
  return canvas.toString();
}

it.each<[PageRotation, string]>([
  [0, '6 94 m 26 94 l 26 84 l 6 84 l h S'],
  [90, '6 6 m 6 26 l 16 26 l 16 6 l h S'],
])('outlines the lower left corner of a page that is rotated by %d', (rotation, path) => {
  expect(drawOutline([200, 0, 0, 100, 0, 0], rotation)).toContain(path);
});

it('rings an image that is too small to outline', () => {
  expect(drawOutline([2, 0, 0, 2, 439, 439])).toContain('50 47 m');
});

it('writes no exponent for an extreme matrix', () => {
  expect(drawOutline([1e30, 0, 1e-30, 1e30, 0, 0])).not.toMatch(/\de[+-]/);
});
