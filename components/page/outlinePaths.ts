import { type Band, BANDS } from '@/domain/bands';
import type { PageGeometry } from '@/domain/page';
import { getDisplaySize, type Size } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { getVisibleOutline, MAX_OUTLINE_COUNT } from '@/services/rendering/pageRegions';

export interface BandPath {
  band: Band;
  pathData: string;
}

/** The page as drawn on screen. */
export interface PageFrame {
  page: PageGeometry;
  size: Size;
  /** The distance that outlines keep from the page's edge, so that a bleed's stroke is whole. */
  inset: number;
}

function projectCoordinate(value: number, inset: number, length: number): number {
  return Math.round(Math.min(Math.max(value, inset), length - inset) * 100) / 100;
}

/** Returns SVG path data, which is empty if the placement is not on the page. */
export function buildOutlinePath({ matrix }: PlacementFacts, frame: PageFrame): string {
  const { page, size, inset } = frame;
  const outline = getVisibleOutline(matrix, page);
  if (matrix === null || outline.length === 0) return '';
  // Subpaths of opposite winding would cancel each other's fill where they overlap.
  if (matrix[0] * matrix[3] < matrix[1] * matrix[2]) outline.reverse();

  const scale = size.width / getDisplaySize(page).width;
  const points = outline.map(
    ({ x, y }) =>
      `${projectCoordinate(x * scale, inset, size.width)} ${projectCoordinate(y * scale, inset, size.height)}`,
  );
  return `M${points.join('L')}Z`;
}

/** Returns one path per band, worst band last. The worst bands use `MAX_OUTLINE_COUNT` first. */
export function buildBandPaths(
  placements: readonly PlacementFacts[],
  frame: PageFrame,
): BandPath[] {
  const bandPaths: BandPath[] = [];
  let remainingCount = MAX_OUTLINE_COUNT;
  for (const band of BANDS) {
    const members = placements.filter((item) => item.band === band).slice(0, remainingCount);
    remainingCount -= members.length;
    const pathData = members.map((item) => buildOutlinePath(item, frame)).join('');
    if (pathData !== '') bandPaths.unshift({ band, pathData });
  }
  return bandPaths;
}
