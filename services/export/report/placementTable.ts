import { getPlacementName } from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import { isLowBand } from '@/domain/bands';
import type { PlacementFacts } from '@/domain/placement';
import type { Units } from '@/domain/resolution';
import type { ExportJob } from '@/services/export/exportJob';
import { formatPlacementNote } from '@/services/export/placementNote';
import { listPlacementTexts } from '@/services/export/printableText';
import { forEachPlacementBatch } from '@/services/placementBatches';
import { formatCount, formatDpi, formatPixelSize, formatPlacedSize } from '@/utils/formatNumbers';

import { drawBandIcon } from './bandMarks';
import { type Alignment, LINE_HEIGHT, measureHeight, traceRectangle } from './canvas';
import type { ReportDocument } from './reportDocument';
import { BAND_COLORS, COLORS, RULE_COLOR, TEXT_STYLES } from './reportStyle';
import type { TextStyle } from './typesetter';

interface Column {
  heading: string;
  /** From the left margin. */
  offset: number;
  width: number;
  alignment?: Alignment;
  getText(placement: PlacementFacts, units: Units): string;
  getStyle(placement: PlacementFacts): TextStyle;
}

const UNKNOWN = '–';
const PAGE_COLUMN_OFFSET = 6;
const IMAGE_COLUMN_OFFSET = 38;
const BAND_ICON_OFFSET = 330;
const HEADER_HEIGHT = 18;
const ROW_PADDING = 2.5;
/** Keeps a row on one page, whatever the PDF calls an image. The manifest has the full text. */
const MAX_CELL_LINE_COUNT = 12;
/** The least height at which the table starts under "What to fix" rather than on a new page. */
const MIN_START_HEIGHT = 200;

/** Small enough that a usual color space, depth and filter take one line. */
const FORMAT_STYLE = { ...TEXT_STYLES.smallSecondary, size: 7 };

function describeFormat(placement: PlacementFacts): string {
  const { colorSpace, bitsPerComponent, filters, hasSoftMask, isRotatedOrSkewed } = placement;
  const facts = [
    colorSpace,
    bitsPerComponent !== null && `${bitsPerComponent}-bit`,
    ...filters,
    hasSoftMask && 'soft mask',
    isRotatedOrSkewed && 'rotated or skewed',
  ];
  return facts.filter(Boolean).join(', ') || UNKNOWN;
}

function getResultStyle({ band }: PlacementFacts): TextStyle {
  return { ...TEXT_STYLES.small, color: BAND_COLORS[band].text, isBold: isLowBand(band) };
}

/** The widths add up to the content width of A4, the narrower paper. */
const COLUMNS: Column[] = [
  {
    heading: 'IMAGE',
    offset: IMAGE_COLUMN_OFFSET,
    width: 62,
    getText: getPlacementName,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'PIXELS',
    offset: 104,
    width: 66,
    alignment: 'right',
    getText: ({ pixelWidth, pixelHeight }) =>
      pixelWidth > 0 ? formatPixelSize(pixelWidth, pixelHeight) : UNKNOWN,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'PLACED SIZE',
    offset: 174,
    width: 72,
    alignment: 'right',
    getText: ({ placedWidthPt, placedHeightPt }, units) =>
      placedWidthPt + placedHeightPt > 0
        ? formatPlacedSize(placedWidthPt, placedHeightPt, units)
        : UNKNOWN,
    getStyle: () => TEXT_STYLES.small,
  },
  {
    heading: 'DPI H × V',
    offset: 250,
    width: 66,
    alignment: 'right',
    getText: ({ effDpiH, effDpiV }) =>
      effDpiH === null || effDpiV === null
        ? UNKNOWN
        : `${formatDpi(effDpiH)} × ${formatDpi(effDpiV)}`,
    getStyle: ({ band }) => (isLowBand(band) ? TEXT_STYLES.smallBold : TEXT_STYLES.small),
  },
  {
    heading: 'RESULT',
    offset: BAND_ICON_OFFSET + 7,
    width: 50,
    getText: ({ band }) => BAND_LABELS[band],
    getStyle: getResultStyle,
  },
  {
    heading: 'COLOR AND ENCODING',
    offset: 391,
    width: 124,
    getText: describeFormat,
    getStyle: () => FORMAT_STYLE,
  },
];

function getColumnX({ left }: ReportDocument, { offset, width, alignment }: Column): number {
  return left + offset + (alignment === 'right' ? width : 0);
}

function drawTableHeader(report: ReportDocument): void {
  const { canvas, typesetter, left, width, y } = report;
  const createHeading = (text: string) => [
    typesetter.createLine(text, { ...TEXT_STYLES.label, size: 7 }),
  ];
  const top = y + (HEADER_HEIGHT - 7 * LINE_HEIGHT) / 2;
  canvas.drawPath(traceRectangle({ x: left, y, width, height: HEADER_HEIGHT }, 5), {
    fill: COLORS.inset,
  });
  canvas.drawLines(createHeading('PAGE'), left + PAGE_COLUMN_OFFSET, top);
  for (const column of COLUMNS) {
    canvas.drawLines(
      createHeading(column.heading),
      getColumnX(report, column),
      top,
      column.alignment,
    );
  }
  report.y += HEADER_HEIGHT;
}

/** `previousPageIndex` is that of the row above, or null for the table's first row. */
function drawRow(
  report: ReportDocument,
  placement: PlacementFacts,
  previousPageIndex: number | null,
  units: Units,
): void {
  const { typesetter, left } = report;
  const cells = COLUMNS.map((column) => ({
    column,
    lines: typesetter.wrapText(
      column.getText(placement, units),
      column.getStyle(placement),
      column.width,
      MAX_CELL_LINE_COUNT,
    ),
  }));
  const note = formatPlacementNote(placement);
  const noteLines = note
    ? typesetter.wrapText(note, TEXT_STYLES.smallSecondary, report.width - IMAGE_COLUMN_OFFSET)
    : [];
  const cellHeight = Math.max(...cells.map(({ lines }) => measureHeight(lines)));
  const height = cellHeight + measureHeight(noteLines) + 2 * ROW_PADDING;

  const isUnderHeader = report.breakPageFor(height) || previousPageIndex === null;
  const startsGroup = placement.pageIndex !== previousPageIndex;
  if (isUnderHeader) drawTableHeader(report);
  else if (startsGroup) report.drawRule(RULE_COLOR);

  const { canvas } = report;
  const top = report.y + ROW_PADDING;
  if (isUnderHeader || startsGroup) {
    const pageLabel = typesetter.createLine(String(placement.pageIndex), TEXT_STYLES.smallBold);
    canvas.drawLines([pageLabel], left + PAGE_COLUMN_OFFSET, top);
  }
  drawBandIcon(canvas, placement.band, { x: left + BAND_ICON_OFFSET, y: top + 5 }, 7.5);
  for (const { column, lines } of cells) {
    canvas.drawLines(lines, getColumnX(report, column), top, column.alignment);
  }
  canvas.drawLines(noteLines, left + IMAGE_COLUMN_OFFSET, top + cellHeight);
  report.y += height;
}

export async function drawPlacementTable(
  report: ReportDocument,
  job: ExportJob,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { placementCount } = job.audit;
  if (placementCount === 0) return;
  report.startSection(
    'Placements',
    `${formatCount(placementCount, 'placement')}, grouped by page of the audited file. Pages without images are not listed.`,
    MIN_START_HEIGHT,
  );

  let previousPageIndex: number | null = null;
  await forEachPlacementBatch(job, placementCount, async (placements, fraction) => {
    await report.typesetter.loadFontFor(placements.flatMap(listPlacementTexts));
    for (const placement of placements) {
      drawRow(report, placement, previousPageIndex, job.units);
      previousPageIndex = placement.pageIndex;
      await job.checkpoint();
    }
    onProgress(fraction);
  });
}
