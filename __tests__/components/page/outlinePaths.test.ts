import { buildBandPaths, buildOutlinePath } from '@/components/page/outlinePaths';
import type { PageGeometry } from '@/domain/page';
import { MAX_OUTLINE_COUNT } from '@/services/rendering/pageRegions';
import { createPlacement } from '@/test/factories';

const PAGE: PageGeometry = {
  pageIndex: 1,
  box: { left: 0, bottom: 0, right: 200, top: 200 },
  rotation: 0,
};
const FRAME = { page: PAGE, size: { width: 100, height: 100 }, inset: 1 };

test('draws a rotated placement as it lies', () => {
  const placement = createPlacement(300, { matrix: [40, 40, -40, 40, 100, 20] });
  expect(buildOutlinePath(placement, FRAME)).toBe('M50 90L70 70L50 50L30 70Z');
});

test('keeps the outline of a bleed inside the page', () => {
  const placement = createPlacement(300, { matrix: [220, 0, 0, 220, -10, -10] });
  expect(new Set(buildOutlinePath(placement, FRAME).match(/\d+/g))).toEqual(new Set(['1', '99']));
});

test('winds a mirrored placement like an upright one', () => {
  const upright = createPlacement(300, { matrix: [40, 0, 0, 40, 20, 20] });
  const mirrored = createPlacement(300, { matrix: [40, 0, 0, -40, 20, 60] });
  expect(buildOutlinePath(mirrored, FRAME)).toBe(buildOutlinePath(upright, FRAME));
});

test('builds one path per band, with the worst band last', () => {
  const placements = [72, 300, 200, 300, 72].map((dpi) => createPlacement(dpi));
  const bands = buildBandPaths(placements, FRAME).map(({ band }) => band);
  expect(bands).toEqual(['ok', 'review', 'blocker']);
});

test('outlines a blocker that follows more placements than the limit', () => {
  const strips = Array.from({ length: MAX_OUTLINE_COUNT }, () => createPlacement(300));
  const paths = buildBandPaths([...strips, createPlacement(72)], FRAME);
  const outlineCounts = paths.map(({ pathData }) => pathData.split('Z').length - 1);
  expect(outlineCounts).toEqual([MAX_OUTLINE_COUNT - 1, 1]);
});
