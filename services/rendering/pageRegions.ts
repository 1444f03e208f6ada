import type { Matrix, Point } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import { getDisplaySize, projectOutline, type Size } from '@/domain/pageProjection';

import type { PageRegion } from './pageRenderer';

/** The most placements that are loaded and outlined for one page, lowest DPI first. */
export const MAX_OUTLINE_COUNT = 2000;

/** Returns the largest size with the proportions of `size` that fits in `maxSize`. */
export function fitSize(size: Size, maxSize: Size): Size {
  const scale = Math.min(maxSize.width / size.width, maxSize.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Keeps the part of a convex polygon where `getDistance` is not negative (Sutherland–Hodgman). */
function clipPolygon(polygon: Point[], getDistance: (point: Point) => number): Point[] {
  const clipped: Point[] = [];
  polygon.forEach((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    const startDistance = getDistance(start);
    const endDistance = getDistance(end);
    if (startDistance < 0 !== endDistance < 0) {
      const ratio = startDistance / (startDistance - endDistance);
      clipped.push({
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      });
    }
    if (endDistance >= 0) clipped.push(end);
  });
  return clipped;
}

/**
 * Returns the part of a placement that lies on the page, in display space. It is empty if `matrix`
 * is null or the placement is off the page.
 */
export function getVisibleOutline(matrix: Matrix | null, page: PageGeometry): Point[] {
  if (matrix === null) return [];
  const { width, height } = getDisplaySize(page);
  const corners: Point[] = projectOutline(matrix, page);
  if (corners.every(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height)) return corners;

  const edgeDistances: ((point: Point) => number)[] = [
    ({ x }) => x,
    ({ y }) => y,
    ({ x }) => width - x,
    ({ y }) => height - y,
  ];
  return edgeDistances.reduce(clipPolygon, corners);
}

export function getBounds(polygon: readonly Point[]): Point & Size {
  const xValues = polygon.map((point) => point.x);
  const yValues = polygon.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the bounds of a placement's visible part, or null if that has no area. */
export function getPlacementRegion(matrix: Matrix | null, page: PageGeometry): PageRegion | null {
  const { width, height } = getDisplaySize(page);
  const outline = getVisibleOutline(matrix, page);
  const region = getBounds(outline.map(({ x, y }) => ({ x: x / width, y: y / height })));
  return region.width > 0 && region.height > 0 ? region : null;
}

/** Returns the size of `region` in points. */
export function getRegionSize(region: PageRegion, page: PageGeometry): Size {
  const { width, height } = getDisplaySize(page);
  return { width: region.width * width, height: region.height * height };
}

/** Returns the largest centered part of `region` that has the proportions of `frameSize`. */
export function cropRegionToFrame(
  region: PageRegion,
  page: PageGeometry,
  frameSize: Size,
): PageRegion {
  const pageSize = getDisplaySize(page);
  const cropSize = fitSize(frameSize, getRegionSize(region, page));
  const width = cropSize.width / pageSize.width;
  const height = cropSize.height / pageSize.height;
  return {
    x: region.x + (region.width - width) / 2,
    y: region.y + (region.height - height) / 2,
    width,
    height,
  };
}
