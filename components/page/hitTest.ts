import { LAYOUT } from '@/constants/theme';
import type { Point } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import { getDisplaySize, type Size } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { getBounds, getVisibleOutline } from '@/services/rendering/pageRegions';

/** The order in which the placements at a point are preferred. */
const HIT_RANKS = { insideSmall: 0, nearSmall: 1, insideLarge: 2 };

/** A point is inside a convex polygon if it is on the same side of every edge. */
function containsPoint(polygon: readonly Point[], { x, y }: Point): boolean {
  const sides = polygon.map((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  });
  return sides.every((side) => side > 0) || sides.every((side) => side < 0);
}

/** Returns null for a miss. Within a rank, the lower `tieBreaker` wins. */
function rankHit(outline: readonly Point[], point: Point, targetLength: number) {
  const { x, y, width, height } = getBounds(outline);
  const isSmall = Math.min(width, height) < targetLength;
  if (containsPoint(outline, point)) {
    const rank = isSmall ? HIT_RANKS.insideSmall : HIT_RANKS.insideLarge;
    return { rank, tieBreaker: width * height };
  }
  const distanceX = Math.abs(point.x - x - width / 2);
  const distanceY = Math.abs(point.y - y - height / 2);
  const isNear =
    distanceX <= Math.max(width, targetLength) / 2 &&
    distanceY <= Math.max(height, targetLength) / 2;
  return isSmall && isNear
    ? { rank: HIT_RANKS.nearSmall, tieBreaker: Math.hypot(distanceX, distanceY) }
    : null;
}

/**
 * Returns the smallest placement at `point` of a page drawn at `pageSize`. A placement that is
 * smaller than a finger has a full-size touch target.
 */
export function findPlacementAt(
  point: Point,
  placements: readonly PlacementFacts[],
  page: PageGeometry,
  pageSize: Size,
): PlacementFacts | undefined {
  const scale = getDisplaySize(page).width / pageSize.width;
  const displayPoint = { x: point.x * scale, y: point.y * scale };
  const hits = placements.flatMap((placement) => {
    const outline = getVisibleOutline(placement.matrix, page);
    const hit = outline.length > 0 && rankHit(outline, displayPoint, LAYOUT.minTouchTarget * scale);
    return hit ? [{ placement, ...hit }] : [];
  });
  hits.sort((first, second) => first.rank - second.rank || first.tieBreaker - second.tieBreaker);
  return hits[0]?.placement;
}
