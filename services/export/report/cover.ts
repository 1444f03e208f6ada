import { format } from 'date-fns/format';

import { FULL_CAVEAT } from '@/constants/resultText';
import { BRAND_GRADIENT } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import { formatFileSize, formatNumber } from '@/utils/formatNumbers';

import { measureHeight, parseColor, traceRectangle } from './canvas';
import type { ReportDocument } from './reportDocument';
import { CARD_GAP, CARD_PADDING, CARD_RADIUS, COLORS, TEXT_STYLES } from './reportStyle';
import { drawBandCard, drawGateCard } from './resultCards';

const HEADER_PADDING = 22;
const MAX_TITLE_LINE_COUNT = 4;
const MAX_FILE_NAME_LINE_COUNT = 5;

function addBrandShading(report: ReportDocument, name: string): void {
  const { context } = report.pdf;
  const [start, middle, end] = BRAND_GRADIENT;
  const interpolate = (from: string, to: string) => ({
    FunctionType: 2,
    Domain: [0, 1],
    C0: parseColor(from),
    C1: parseColor(to),
    N: 1,
  });
  const shading = context.obj({
    ShadingType: 2,
    ColorSpace: 'DeviceRGB',
    Coords: [0, 0.35, 1, 0.65],
    Extend: [true, true],
    Function: {
      FunctionType: 3,
      Domain: [0, 1],
      Functions: [interpolate(start, middle), interpolate(middle, end)],
      Bounds: [0.5],
      Encode: [0, 1, 0, 1],
    },
  });
  report.addResource('Shading', name, context.register(shading));
}

function drawHeader(report: ReportDocument, { jobName }: Audit): void {
  const { canvas, typesetter, left, right, width, y } = report;
  const createStyle = (size: number) => ({ size, color: COLORS.onAccent, isBold: true });
  const wrapTitle = (size: number) =>
    typesetter.wrapText(
      jobName,
      createStyle(size),
      width - 2 * HEADER_PADDING,
      MAX_TITLE_LINE_COUNT,
    );
  const largeTitle = wrapTitle(26);
  const title = largeTitle.length <= 2 ? largeTitle : wrapTitle(16);

  const labelTop = y + HEADER_PADDING;
  const titleTop = labelTop + 24;
  const bottom = titleTop + measureHeight(title) + HEADER_PADDING - 4;
  const bounds = { x: left, y, width, height: bottom - y };
  addBrandShading(report, 'Brand');
  canvas.withClip(traceRectangle(bounds, 16), () => canvas.drawShading('Brand', bounds));

  const createLabel = (text: string) => [typesetter.createLine(text, createStyle(9))];
  canvas.drawLines(createLabel('IMAGE RESOLUTION AUDIT'), left + HEADER_PADDING, labelTop);
  canvas.drawLines(createLabel('Dotgate'), right - HEADER_PADDING, labelTop, 'right');
  canvas.drawLines(title, left + HEADER_PADDING, titleTop);
  report.y = bottom + CARD_PADDING;
}

function drawFacts(report: ReportDocument, audit: Audit): void {
  const { canvas, typesetter } = report;
  const left = report.left + CARD_PADDING;
  const width = report.width - 2 * CARD_PADDING;
  const drawFact = (label: string, value: string, x: number, top: number) => {
    const labelBottom = canvas.drawLines([typesetter.createLine(label, TEXT_STYLES.label)], x, top);
    const lines = typesetter.wrapText(value, TEXT_STYLES.body, width, MAX_FILE_NAME_LINE_COUNT);
    return canvas.drawLines(lines, x, labelBottom + 1);
  };

  const top = drawFact('FILE', audit.sourceFileName, left, report.y) + CARD_GAP;
  const facts = [
    ['AUDITED', format(new Date(audit.createdAt), 'MMM d, yyyy')],
    ['REVISION', formatNumber(audit.revision)],
    ['PAGES', formatNumber(audit.pageCount)],
    ['PLACEMENTS', formatNumber(audit.placementCount)],
    ['FILE SIZE', formatFileSize(audit.fileSizeBytes)],
  ] as const;
  for (const [index, [label, value]] of facts.entries()) {
    report.y = drawFact(label, value, left + (index * width) / facts.length, top) + CARD_PADDING;
  }
}

function drawCaveat(report: ReportDocument): void {
  const { typesetter, left, width } = report;
  const lines = typesetter.wrapText(
    FULL_CAVEAT.join(' '),
    TEXT_STYLES.secondary,
    width - 2 * CARD_PADDING,
  );
  const height = measureHeight(lines) + 2 * CARD_PADDING + 12;
  report.breakPageFor(height);

  const { canvas, y } = report;
  const label = typesetter.createLine('ABOUT THESE RESULTS', TEXT_STYLES.label);
  canvas.drawPath(traceRectangle({ x: left, y, width, height }, CARD_RADIUS), {
    fill: COLORS.inset,
  });
  const labelBottom = canvas.drawLines([label], left + CARD_PADDING, y + CARD_PADDING - 2);
  canvas.drawLines(lines, left + CARD_PADDING, labelBottom + 4);
  report.y += height;
}

export function drawCover(report: ReportDocument, audit: Audit): void {
  drawHeader(report, audit);
  drawFacts(report, audit);
  drawGateCard(report, audit);
  drawBandCard(report, audit);
  drawCaveat(report);
}
