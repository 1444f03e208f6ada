import type { Point } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import type { Size } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { getPlacementRegion } from '@/services/rendering/pageRegions';
import type { PageRegion } from '@/services/rendering/pageRenderer';

export interface OutlineLabel extends Point {
  placement: PlacementFacts;
}

/** The space that a label and its margin need. */
const LABEL_SIZE: Size = { width: 72, height: 28 };
const MAX_LABEL_COUNT = 30;

function overlapsLabel(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < LABEL_SIZE.height
  );
}

/**
 * Positions a label in each outline that has room for one within `visibleRegion`, on a page drawn
 * at `pageSize`. Where two labels would overlap, the earlier placement keeps its label.
 */
export function layOutLabels(
  placements: readonly PlacementFacts[],
  page: PageGeometry,
  pageSize: Size,
  visibleRegion: PageRegion,
): OutlineLabel[] {
  const labels: OutlineLabel[] = [];
  for (const placement of placements) {
    const region = getPlacementRegion(placement.matrix, page);
    if (region === null) continue;
    const left = Math.max(region.x, visibleRegion.x);
    const top = Math.max(region.y, visibleRegion.y);
    const right = Math.min(region.x + region.width, visibleRegion.x + visibleRegion.width);
    const bottom = Math.min(region.y + region.height, visibleRegion.y + visibleRegion.height);
    const spareWidth = (right - left) * pageSize.width - LABEL_SIZE.width;
    const spareHeight = (bottom - top) * pageSize.height - LABEL_SIZE.height;
    if (spareWidth < 0 || spareHeight < 0) continue;

    // The corner of a rotated outline's bounds is outside it, so that label is centered.
    const alignment = placement.isRotatedOrSkewed ? 0.5 : 0;
    const label = {
      placement,
      x: left * pageSize.width + spareWidth * alignment,
      y: top * pageSize.height + spareHeight * alignment,
    };
    if (!labels.some((other) => overlapsLabel(label, other))) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
