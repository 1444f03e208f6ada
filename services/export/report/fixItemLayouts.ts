/** The two layouts of an entry in "What to fix": a card, and a row for a long list. */
import { getPlacementName } from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import { TARGET_DPI } from '@/domain/bands';
import type { Units } from '@/domain/resolution';
import { formatPlacementNote } from '@/services/export/placementNote';
import {
  formatCount,
  formatDpi,
  formatMaximumSize,
  formatPageList,
  formatPixelSize,
  formatPlacedSize,
} from '@/utils/formatNumbers';

import { drawChip } from './bandMarks';
import { measureHeight, type Rectangle, traceRectangle } from './canvas';
import type { FixItem } from './fixItems';
import { drawPageDiagram, type PageDiagram } from './pageDiagram';
import type { ReportDocument } from './reportDocument';
import { CARD_GAP, CARD_RADIUS, CARD_STYLE, COLORS, TEXT_STYLES } from './reportStyle';

const CARD = { diagramSize: 128, padding: 10, panelHeight: 48 };
const ROW = { diagramSize: 34, padding: 4 };
/** The width beside a title that its chip may take. */
const CHIP_WIDTH = 110;
const MAX_TITLE_LINE_COUNT = 3;

function describeItem(
  { lowestPlacement, placementCount, pageIndexes, fix }: FixItem,
  units: Units,
) {
  const { band, minDpi, pageIndex, pixelWidth, pixelHeight } = lowestPlacement;
  const { placedWidthPt, placedHeightPt } = lowestPlacement;
  const usage = `${formatCount(placementCount, 'low placement')}, on ${formatPageList(pageIndexes)}.`;
  return {
    title: `Page ${pageIndex} · ${getPlacementName(lowestPlacement)}`,
    chip: { band, label: `${BAND_LABELS[band]} · ${formatDpi(minDpi ?? 0)} DPI` },
    size: `${formatPixelSize(pixelWidth, pixelHeight)}, placed at ${formatPlacedSize(placedWidthPt, placedHeightPt, units)}.`,
    remarks: [placementCount > 1 ? usage : '', formatPlacementNote(lowestPlacement)].filter(
      Boolean,
    ),
    requiredPixels: formatPixelSize(fix.requiredPixelWidth, fix.requiredPixelHeight),
    maximumSize: formatMaximumSize(fix.maxWidthPt, fix.maxHeightPt, units),
  };
}

function drawFixPanel(
  { canvas, typesetter }: ReportDocument,
  bounds: Rectangle,
  options: [label: string, value: string][],
): void {
  canvas.drawPath(traceRectangle(bounds, 8), { fill: COLORS.primaryTint });
  for (const [index, [label, value]] of options.entries()) {
    const lines = [
      typesetter.createLine(label, { size: 8.5, color: COLORS.primary, isBold: true }),
      typesetter.createLine(value, { ...TEXT_STYLES.itemTitle, size: 13 }),
    ];
    canvas.drawLines(lines, bounds.x + 12 + index * bounds.width * 0.52, bounds.y + 10);
  }
}

export function drawFixCard(
  report: ReportDocument,
  item: FixItem,
  diagram: PageDiagram,
  units: Units,
): void {
  const { typesetter, left, right } = report;
  const { diagramSize, padding, panelHeight } = CARD;
  const text = describeItem(item, units);
  const x = left + padding + diagramSize + 14;
  const width = right - padding - x;
  const title = typesetter.wrapText(
    text.title,
    TEXT_STYLES.itemTitle,
    width - CHIP_WIDTH - 16,
    MAX_TITLE_LINE_COUNT,
  );
  const details = [text.size, ...text.remarks].flatMap((sentence) =>
    typesetter.wrapText(sentence, TEXT_STYLES.secondary, width),
  );
  const textHeight = measureHeight([...title, ...details]) + 16;
  const height = Math.max(diagramSize, textHeight + panelHeight) + 2 * padding;
  report.breakPageFor(height);

  const { canvas, y } = report;
  const top = y + padding;
  const cardBounds = { x: left, y, width: report.width, height };
  canvas.drawPath(traceRectangle(cardBounds, CARD_RADIUS), CARD_STYLE);
  const diagramBounds = { x: left + padding, y: top, width: diagramSize, height: diagramSize };
  drawPageDiagram(canvas, diagramBounds, diagram);
  canvas.drawLines(details, x, canvas.drawLines(title, x, top + 3) + 6);
  drawChip(report, { ...text.chip, fontSize: 9, right: right - padding, centerY: top + 10 });
  drawFixPanel(report, { x, y: y + height - padding - panelHeight, width, height: panelHeight }, [
    [`For ${TARGET_DPI} DPI, supply at least`, text.requiredPixels],
    ['or print it no larger than', text.maximumSize],
  ]);
  report.y += height + CARD_GAP;
}

export function drawFixRow(
  report: ReportDocument,
  item: FixItem,
  diagram: PageDiagram,
  units: Units,
): void {
  const { typesetter, left, right } = report;
  const { diagramSize, padding } = ROW;
  const text = describeItem(item, units);
  const x = left + diagramSize + 10;
  const width = right - CHIP_WIDTH - x;
  const fix = `For ${TARGET_DPI} DPI, supply at least ${text.requiredPixels}, or print it no larger than ${text.maximumSize}.`;
  const details = [text.size, ...text.remarks].join(' ');
  const titleStyle = { ...TEXT_STYLES.itemTitle, size: 9 };
  const lines = [
    ...typesetter.wrapText(text.title, titleStyle, width, MAX_TITLE_LINE_COUNT),
    ...typesetter.wrapText(details, TEXT_STYLES.smallSecondary, width),
    ...typesetter.wrapText(fix, TEXT_STYLES.small, width),
  ];
  const height = Math.max(diagramSize, measureHeight(lines)) + 2 * padding;
  report.breakPageFor(height);

  const { canvas } = report;
  const top = report.y + padding;
  report.drawRule(COLORS.border);
  drawPageDiagram(canvas, { x: left, y: top, width: diagramSize, height: diagramSize }, diagram);
  canvas.drawLines(lines, x, top + 1);
  drawChip(report, { ...text.chip, fontSize: 7.5, right, centerY: top + diagramSize / 2 });
  report.y += height;
}
