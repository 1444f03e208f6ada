import {
  clampOffset,
  getVisibleRegion,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  PAGE_MARGIN,
  toPagePoint,
  zoomAround,
} from '@/components/page/zoomGeometry';

const LAYOUT = { viewportSize: { width: 400, height: 600 }, pageSize: { width: 300, height: 500 } };
const FOCUS = { x: 150, y: 250 };

test('keeps the same part of the page under the focus', () => {
  const { x, y } = toPagePoint(FOCUS, NO_ZOOM, LAYOUT);
  const zoom = zoomAround(NO_ZOOM, 4, FOCUS, LAYOUT);
  expect(toPagePoint(FOCUS, zoom, LAYOUT)).toEqual({ x: x * 4, y: y * 4 });
});

test.each([
  [0.2, 1],
  [100, MAX_ZOOM_SCALE],
])('limits a scale of %d to %d', (scale, expectedScale) => {
  expect(zoomAround(NO_ZOOM, scale, FOCUS, LAYOUT).scale).toBe(expectedScale);
});

test('stops a pan at the margin of the page', () => {
  const zoom = clampOffset({ scale: 2, x: 9000, y: 9000 }, LAYOUT);
  expect(toPagePoint({ x: PAGE_MARGIN, y: PAGE_MARGIN }, zoom, LAYOUT)).toEqual({ x: 0, y: 0 });
});

test('gives the visible part of a zoomed page', () => {
  expect(getVisibleRegion({ scale: 4, x: 400, y: 700 }, LAYOUT)).toEqual({
    x: 0,
    y: 0,
    width: 400 / 1200,
    height: 600 / 2000,
  });
});
