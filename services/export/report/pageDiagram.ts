import type { Point } from '@/domain/matrix';
import type { PageGeometry } from '@/domain/page';
import { getDisplaySize, projectOutline } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';

import { type Canvas, type Rectangle, traceCircle, tracePolygon, traceRectangle } from './canvas';
import { BAND_COLORS, COLORS } from './reportStyle';

export interface PageDiagram {
  page: PageGeometry;
  placements: readonly PlacementFacts[];
  /** The XObject name of the rendered page, if there is one. */
  previewName: string | undefined;
}

/** An outline with a shorter diagonal gets a ring around it. */
const MIN_VISIBLE_DIAGONAL = 4;

function traceOutline(corners: Point[]): string {
  const [first, , opposite] = corners;
  if (
    first &&
    opposite &&
    Math.hypot(first.x - opposite.x, first.y - opposite.y) < MIN_VISIBLE_DIAGONAL
  ) {
    return traceCircle({ x: (first.x + opposite.x) / 2, y: (first.y + opposite.y) / 2 }, 3);
  }
  return tracePolygon(corners);
}

/** Draws the page at its true proportions, centered in the square `bounds`. */
export function drawPageDiagram(
  canvas: Canvas,
  bounds: Rectangle,
  { page, placements, previewName }: PageDiagram,
): void {
  const padding = bounds.width * 0.06;
  const displaySize = getDisplaySize(page);
  const scale = (bounds.width - 2 * padding) / Math.max(displaySize.width, displaySize.height, 1);
  const width = displaySize.width * scale;
  const height = displaySize.height * scale;
  const x = bounds.x + (bounds.width - width) / 2;
  const y = bounds.y + (bounds.height - height) / 2;
  const pagePath = traceRectangle({ x, y, width, height });
  const strokeWidth = bounds.width < 60 ? 0.8 : 1.5;

  const backgroundPath = traceRectangle(bounds, padding);
  canvas.drawPath(backgroundPath, { fill: COLORS.inset });
  canvas.drawPath(pagePath, { fill: COLORS.paper });
  if (previewName) canvas.drawXObject(previewName, { x, y, width, height });

  canvas.withClip(backgroundPath, () => {
    const outlines = placements.flatMap(({ matrix, band }) => {
      if (matrix === null) return [];
      const corners = projectOutline(matrix, page).map((corner) => ({
        x: x + corner.x * scale,
        y: y + corner.y * scale,
      }));
      return { path: traceOutline(corners), colors: BAND_COLORS[band] };
    });
    for (const { path, colors } of outlines) {
      // On a rendered page, a white halo sets the outline off from any picture.
      const halo = { stroke: COLORS.paper, strokeWidth: strokeWidth + 2 };
      canvas.drawPath(path, previewName ? halo : { fill: colors.tint });
    }
    canvas.drawPath(pagePath, { stroke: COLORS.textSecondary, strokeWidth: 0.4 });
    for (const { path, colors } of outlines) {
      canvas.drawPath(path, { stroke: colors.text, strokeWidth });
    }
  });
}
