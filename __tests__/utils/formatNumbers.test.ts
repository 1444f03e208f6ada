import {
  formatCount,
  formatDpi,
  formatFileSize,
  formatMaximumSize,
  formatPageList,
} from '@/utils/formatNumbers';

it.each([
  [96.4, '96.4'],
  [999.96, '1,000.0'],
  [1_234_567.8, '1,234,567.8'],
])('formats %d DPI as %s', (dpi, expected) => {
  expect(formatDpi(dpi)).toBe(expected);
});

it.each([
  [0, '0 pages'],
  [1, '1 page'],
  [2000, '2,000 pages'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [999_600, '1.0 MB'],
  [182_000_000, '182 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

it('never rounds a maximum size up', () => {
  expect(formatMaximumSize(2.259 * 72, 162, 'in')).toBe('2.25 × 2.25 in');
});

it.each([
  [[3], 'page 3'],
  [[1, 2, 3, 9], 'pages 1–3 and 9'],
  [[1, 3, 5, 6, 8], 'pages 1, 3 and 3 more'],
])('formats the pages %j as "%s"', (pageIndexes, expected) => {
  expect(formatPageList(pageIndexes, 2)).toBe(expected);
});
