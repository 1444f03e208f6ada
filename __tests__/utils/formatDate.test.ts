import { formatModifiedDate } from '@/utils/formatDate';

const NOW = new Date(2027, 0, 10, 12);

it.each([
  [new Date(2027, 0, 10, 9, 12), 'Today, 09:12'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatModifiedDate(date.toISOString(), NOW)).toBe(expected);
});
