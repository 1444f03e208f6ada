/** Icons and chips. Each band has its own shape, so that none depends on color. */
import { type Band, BANDS } from '@/domain/bands';
import type { Point } from '@/domain/matrix';

import { Canvas, traceCircle, tracePolygon, tracePolyline, traceRectangle } from './canvas';
import type { ReportDocument } from './reportDocument';
import { BAND_COLORS, COLORS } from './reportStyle';

const ICON_GRID_SIZE = 24;
const CENTER = { x: 12, y: 12 };

/** Reads the points of an icon from "x,y x,y". */
function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
}

function traceStrokes(...polylines: string[]): string {
  return polylines.map((polyline) => tracePolyline(parsePoints(polyline))).join('');
}

/** `solid` is filled and `outline` stroked in the band's color. `knockout` is stroked in white. */
const ICONS: Record<Band, { solid?: string; outline?: string; knockout?: string }> = {
  blocker: {
    solid: tracePolygon(parsePoints('7,0 17,0 24,7 24,17 17,24 7,24 0,17 0,7')),
    knockout: traceStrokes('8,8 16,16', '16,8 8,16'),
  },
  review: {
    solid: tracePolygon(parsePoints('12,0 24,23 0,23')),
    knockout: traceStrokes('12,9 12,14', '12,19 12,19.1'),
  },
  ok: { outline: traceCircle(CENTER, 10.4) + traceStrokes('7.5,12.5 10.5,15.5 16.5,9') },
  oversampled: { outline: traceStrokes('4,11 12,3 20,11', '4,21 12,13 20,21') },
  unmeasured: {
    solid: traceCircle(CENTER, 3.4),
    outline: '1.5 12 m 6 3 18 3 22.5 12 c 18 21 6 21 1.5 12 c h ',
  },
};

/** Adds one form XObject per band, named after it. */
export function addBandIcons(report: ReportDocument): void {
  const { context } = report.pdf;
  for (const band of BANDS) {
    const { solid, outline, knockout } = ICONS[band];
    const canvas = new Canvas(ICON_GRID_SIZE);
    if (solid) canvas.drawPath(solid, { fill: BAND_COLORS[band].text });
    if (outline) canvas.drawPath(outline, { stroke: BAND_COLORS[band].text, strokeWidth: 2.6 });
    if (knockout) canvas.drawPath(knockout, { stroke: COLORS.paper, strokeWidth: 3 });
    const form = context.stream(canvas.toString(), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, ICON_GRID_SIZE, ICON_GRID_SIZE],
      Matrix: [1 / ICON_GRID_SIZE, 0, 0, 1 / ICON_GRID_SIZE, 0, 0],
    });
    report.addResource('XObject', band, context.register(form));
  }
}

export function drawBandIcon(canvas: Canvas, band: Band, center: Point, size: number): void {
  canvas.drawXObject(band, {
    x: center.x - size / 2,
    y: center.y - size / 2,
    width: size,
    height: size,
  });
}

interface Chip {
  band: Band;
  label: string;
  fontSize: number;
  right: number;
  centerY: number;
}

/** Returns the chip's left edge. */
export function drawChip(
  { canvas, typesetter }: ReportDocument,
  { band, label, fontSize, right, centerY }: Chip,
): number {
  const { text, tint } = BAND_COLORS[band];
  const line = typesetter.createLine(label, { size: fontSize, color: text, isBold: true });
  const height = fontSize * 2;
  const width = line.width + fontSize * 3.1;
  const x = right - width;
  canvas.drawPath(traceRectangle({ x, y: centerY - height / 2, width, height }, height / 2), {
    fill: tint,
  });
  drawBandIcon(canvas, band, { x: x + fontSize * 1.25, y: centerY }, fontSize * 1.05);
  canvas.drawText(line, x + fontSize * 2.2, centerY);
  return x;
}
