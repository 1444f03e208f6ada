import type { BandCounts } from '@/domain/bands';
import { computeGateState, type GateState } from '@/domain/gate';

const NO_PLACEMENTS = { blocker: 0, review: 0, ok: 0, oversampled: 0, unmeasured: 0 };

it.each<[Partial<BandCounts>, GateState]>([
  [{ blocker: 1, review: 5, ok: 5 }, 'blocked'],
  [{ review: 1, ok: 5 }, 'review'],
  [{ ok: 1, unmeasured: 5 }, 'pass'],
  [{ oversampled: 1 }, 'pass'],
  [{ unmeasured: 1 }, 'none'],
  [{}, 'none'],
])('gives %j the gate %s', (counts, expectedState) => {
  expect(computeGateState({ ...NO_PLACEMENTS, ...counts })).toBe(expectedState);
});
