import type { PlacementFacts } from '@/domain/placement';
import type { Units } from '@/domain/resolution';
import type { ExportJob } from '@/services/export/exportJob';
import { listPlacementTexts } from '@/services/export/printableText';
import { forEachPlacementBatch } from '@/services/placementBatches';
import { formatCount } from '@/utils/formatNumbers';

import { drawBandIcon } from './bandMarks';
import { LINE_HEIGHT, measureHeight, traceRectangle } from './canvas';
import type { ReportDocument } from './reportDocument';
import { COLORS, RULE_COLOR, TEXT_STYLES } from './reportStyle';
import { BAND_ICON_OFFSET, type Column, COLUMNS, IMAGE_COLUMN_OFFSET } from './tableColumns';
import { TableKey } from './tableKey';

const PAGE_COLUMN_OFFSET = 6;
const HEADER_HEIGHT = 18;
const ROW_PADDING = 2.5;
/** Keeps a row on one page, whatever the PDF calls an image. The manifest has the full text. */
const MAX_CELL_LINE_COUNT = 12;
/** The least height at which the table starts under "What to fix" rather than on a new page. */
const MIN_START_HEIGHT = 200;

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
  remarks: string,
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
  const remarkLines = remarks
    ? typesetter.wrapText(remarks, TEXT_STYLES.smallSecondary, report.width - IMAGE_COLUMN_OFFSET)
    : [];
  const cellHeight = Math.max(...cells.map(({ lines }) => measureHeight(lines)));
  const height = cellHeight + measureHeight(remarkLines) + 2 * ROW_PADDING;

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
  canvas.drawLines(remarkLines, left + IMAGE_COLUMN_OFFSET, top + cellHeight);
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

  const key = new TableKey();
  let previousPageIndex: number | null = null;
  await forEachPlacementBatch(job, placementCount, async (placements, fraction) => {
    await report.typesetter.loadFontFor(placements.flatMap(listPlacementTexts));
    for (const placement of placements) {
      drawRow(report, placement, key.addRemarks(placement), previousPageIndex, job.units);
      previousPageIndex = placement.pageIndex;
      await job.checkpoint();
    }
    onProgress(fraction);
  });
  key.draw(report);
}
