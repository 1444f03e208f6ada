/** The cover's gate and band cards, laid out like the proof board. */
import {
  BAND_LABELS,
  BAND_RANGES,
  describeGate,
  describeIncompletePages,
  getGateLabel,
  getVisualCheckLabel,
} from '@/constants/resultText';
import { BAND_BY_GATE_STATE, getCountColors, LIGHT_THEME } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import { type BandCounts, BANDS, MEASURED_BANDS } from '@/domain/bands';
import { computeScalePosition, SCALE_THRESHOLDS } from '@/domain/bandScale';
import type { Point } from '@/domain/matrix';
import { formatDpi, formatNumber } from '@/utils/formatNumbers';

import { drawBandIcon, drawChip } from './bandMarks';
import { type Canvas, type Rectangle, traceCircle, traceRectangle } from './canvas';
import type { ReportDocument } from './reportDocument';
import {
  BAND_COLORS,
  CARD_GAP,
  CARD_PADDING,
  CARD_RADIUS,
  CARD_STYLE,
  COLORS,
  TEXT_STYLES,
} from './reportStyle';

const BAR_HEIGHT = 7;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_WIDTH = 6;
const TILE_HEIGHT = 62;
const TILE_GAP = 6;

/** Calls `drawContent` with the card's inner bounds. It returns the bottom of what it drew. */
function drawCard(report: ReportDocument, drawContent: (bounds: Rectangle) => number): void {
  const { canvas, left, width, y } = report;
  const contentBottom = drawContent({
    x: left + CARD_PADDING,
    y: y + CARD_PADDING,
    width: width - 2 * CARD_PADDING,
    height: BAR_HEIGHT,
  });
  const height = contentBottom + CARD_PADDING - y;
  canvas.drawPath(traceRectangle({ x: left, y, width, height }, CARD_RADIUS), CARD_STYLE);
  report.y += height + CARD_GAP;
}

/** Draws one segment for each band whose weight is above zero. */
function drawBandBar(canvas: Canvas, bounds: Rectangle, weights: BandCounts): void {
  const bands = BANDS.filter((band) => weights[band] > 0);
  const totalWeight = bands.reduce((sum, band) => sum + weights[band], 0);
  const flexibleWidth = bounds.width + SEGMENT_GAP - bands.length * MIN_SEGMENT_WIDTH;
  canvas.withClip(traceRectangle(bounds, bounds.height / 2), () => {
    if (bands.length === 0) canvas.drawPath(traceRectangle(bounds), { fill: COLORS.border });
    let { x } = bounds;
    for (const band of bands) {
      const width = MIN_SEGMENT_WIDTH + (flexibleWidth * weights[band]) / totalWeight;
      canvas.drawPath(traceRectangle({ ...bounds, x, width: width - SEGMENT_GAP }), {
        fill: BAND_COLORS[band].fill,
      });
      x += width;
    }
  });
}

/** Returns the y coordinate below the scale's labels. */
function drawScale({ canvas, typesetter }: ReportDocument, bounds: Rectangle, dpi: number): number {
  const markerX = bounds.x + bounds.width * computeScalePosition(dpi);
  const segmentWidth = bounds.width / MEASURED_BANDS.length;
  const labelTop = bounds.y + BAR_HEIGHT + 5;
  drawBandBar(canvas, bounds, { blocker: 1, review: 1, ok: 1, oversampled: 1, unmeasured: 0 });
  canvas.drawPath(traceCircle({ x: markerX, y: bounds.y + BAR_HEIGHT / 2 }, 5.5), {
    fill: COLORS.paper,
    stroke: COLORS.text,
    strokeWidth: 2.5,
  });
  for (const [index, band] of MEASURED_BANDS.entries()) {
    const x = bounds.x + segmentWidth * (index + 0.5);
    const line = typesetter.createLine(BAND_LABELS[band], TEXT_STYLES.smallSecondary);
    canvas.drawLines([line], x, labelTop, 'center');
  }
  for (const [index, threshold] of SCALE_THRESHOLDS.entries()) {
    const line = typesetter.createLine(formatNumber(threshold), TEXT_STYLES.smallBold);
    canvas.drawLines([line], bounds.x + segmentWidth * (index + 1), labelTop, 'center');
  }
  return labelTop + 8;
}

/** Draws the lowest DPI, if there is one, and returns the y coordinate below it. */
function drawFigure({ canvas, typesetter }: ReportDocument, { x, y }: Point, audit: Audit): number {
  const label = audit.minEffectiveDpi === null ? 'RESULT' : 'LOWEST DPI';
  canvas.drawLines([typesetter.createLine(label, TEXT_STYLES.label)], x, y);
  if (audit.minEffectiveDpi === null) return y + 14;

  const color = BAND_COLORS[BAND_BY_GATE_STATE[audit.gateState]].text;
  const figure = typesetter.createLine(formatDpi(audit.minEffectiveDpi), {
    size: 44,
    color,
    isBold: true,
  });
  const unit = typesetter.createLine('DPI', { ...TEXT_STYLES.label, size: 14 });
  canvas.drawText(figure, x, y + 36);
  canvas.drawText(unit, x + figure.width + 7, y + 46.8);
  return y + 62;
}

function drawGateChips(report: ReportDocument, { x, y, width }: Rectangle, audit: Audit): void {
  const chip = { fontSize: 12, right: x + width, centerY: y + 12 };
  const visualCheckLabel = getVisualCheckLabel(audit);
  if (visualCheckLabel !== null) {
    chip.right = drawChip(report, { ...chip, band: 'unmeasured', label: visualCheckLabel }) - 6;
  }
  drawChip(report, {
    ...chip,
    band: BAND_BY_GATE_STATE[audit.gateState],
    label: getGateLabel(audit),
  });
}

export function drawGateCard(report: ReportDocument, audit: Audit): void {
  const { canvas, typesetter } = report;
  const { minEffectiveDpi } = audit;
  drawCard(report, (bounds) => {
    const { x, width } = bounds;
    drawGateChips(report, bounds, audit);
    const summary = typesetter.wrapText(describeGate(audit), TEXT_STYLES.body, width);
    let bottom = canvas.drawLines(summary, x, drawFigure(report, bounds, audit));
    const warning = describeIncompletePages(audit);
    if (warning !== null) {
      const style = { ...TEXT_STYLES.body, color: BAND_COLORS.review.text, isBold: true };
      drawBandIcon(canvas, 'review', { x: x + 5, y: bottom + 10.5 }, 10);
      bottom = canvas.drawLines(
        typesetter.wrapText(warning, style, width - 16),
        x + 16,
        bottom + 4,
      );
    }
    return minEffectiveDpi === null
      ? bottom
      : drawScale(report, { ...bounds, y: bottom + 12 }, minEffectiveDpi);
  });
}

export function drawBandCard(report: ReportDocument, { bandCounts }: Audit): void {
  const { canvas, typesetter } = report;
  drawCard(report, (bounds) => {
    const label = typesetter.createLine('PLACEMENTS BY RESOLUTION', TEXT_STYLES.label);
    const barTop = canvas.drawLines([label], bounds.x, bounds.y) + 7;
    drawBandBar(canvas, { ...bounds, y: barTop }, bandCounts);

    const y = barTop + BAR_HEIGHT + 10;
    const width = (bounds.width + TILE_GAP) / BANDS.length - TILE_GAP;
    for (const [index, band] of BANDS.entries()) {
      const x = bounds.x + index * (width + TILE_GAP);
      const { text: color, tint } = getCountColors(LIGHT_THEME, band, bandCounts[band]);
      const range = band === 'unmeasured' ? 'Not measured' : BAND_RANGES[band].long;
      const lines = [
        typesetter.createLine(formatNumber(bandCounts[band]), { size: 16, color, isBold: true }),
        typesetter.createLine(BAND_LABELS[band], { size: 9, color, isBold: true }),
        typesetter.createLine(range, { size: 7.5, color }),
      ];
      canvas.drawPath(traceRectangle({ x, y, width, height: TILE_HEIGHT }, 9), { fill: tint });
      canvas.drawLines(lines, x + 8, y + 9);
      drawBandIcon(canvas, band, { x: x + width - 14, y: y + 14 }, 11);
    }
    return y + TILE_HEIGHT;
  });
}
