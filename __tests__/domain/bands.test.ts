import { classifyBand } from '@/domain/bands';

it.each([
  [149.9, 'blocker'],
  [150, 'review'],
  [299.9, 'review'],
  [300, 'ok'],
  [600, 'ok'],
  [600.1, 'oversampled'],
])('classifies %d DPI as %s', (minDpi, expectedBand) => {
  expect(classifyBand(minDpi)).toBe(expectedBand);
});
