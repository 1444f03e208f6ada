import { convertPoints, type Units } from '@/domain/resolution';

const FRACTION_DIGITS_BY_UNITS: Record<Units, number> = { in: 2, mm: 1 };
const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Avoids `Intl.NumberFormat`, which on Hermes calls into the platform for every value. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const text = value.toFixed(fractionDigits);
  return Math.abs(value) < 999
    ? text
    : text.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 page", "2,000 pages". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDpi(dpi: number): string {
  return formatNumber(dpi, 1);
}

export function formatPixelSize(pixelWidth: number, pixelHeight: number): string {
  return `${formatNumber(pixelWidth)} × ${formatNumber(pixelHeight)} px`;
}

function formatSize(width: number, height: number, units: Units): string {
  const fractionDigits = FRACTION_DIGITS_BY_UNITS[units];
  return `${formatNumber(width, fractionDigits)} × ${formatNumber(height, fractionDigits)} ${units}`;
}

/** "5.00 × 5.00 in", "127.0 × 127.0 mm". */
export function formatPlacedSize(widthPt: number, heightPt: number, units: Units): string {
  return formatSize(convertPoints(widthPt, units), convertPoints(heightPt, units), units);
}

/** Like `formatPlacedSize`, but rounds down, so that the displayed size is within the limit. */
export function formatMaximumSize(widthPt: number, heightPt: number, units: Units): string {
  const scale = 10 ** FRACTION_DIGITS_BY_UNITS[units];
  // The epsilon keeps an exact size such as 2.25 from flooring to 2.24.
  const roundDown = (lengthPt: number) =>
    Math.floor(convertPoints(lengthPt, units) * scale + 1e-6) / scale;
  return formatSize(roundDown(widthPt), roundDown(heightPt), units);
}

/** Uses decimal units, as the phone's own storage settings do. */
export function formatFileSize(byteCount: number): string {
  let value = byteCount > 0 ? Math.max(1, byteCount / 1000) : 0;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${formatNumber(value, unitIndex > 0 && value < 9.95 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}

/** "page 3", "pages 1–4, 9 and 12". Ranges past `maxRangeCount` become "and 7 more". */
export function formatPageList(pageIndexes: readonly number[], maxRangeCount = 8): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageIndex of pageIndexes) {
    const range = ranges[ranges.length - 1];
    if (range?.last === pageIndex - 1) range.last = pageIndex;
    else ranges.push({ first: pageIndex, last: pageIndex });
  }

  const labels = ranges
    .slice(0, maxRangeCount)
    .map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  const omittedCount = ranges
    .slice(maxRangeCount)
    .reduce((count, { first, last }) => count + last - first + 1, 0);
  if (omittedCount > 0) labels.push(`${formatNumber(omittedCount)} more`);

  const lastLabel = labels.pop();
  const list = labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
  return `${pageIndexes.length === 1 ? 'page' : 'pages'} ${list}`;
}
