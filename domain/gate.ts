import type { BandCounts } from './bands';

export const GATE_STATES = ['blocked', 'review', 'pass', 'none'] as const;
export type GateState = (typeof GATE_STATES)[number];

export function computeGateState(bandCounts: BandCounts): GateState {
  if (bandCounts.blocker > 0) return 'blocked';
  if (bandCounts.review > 0) return 'review';
  return bandCounts.ok + bandCounts.oversampled > 0 ? 'pass' : 'none';
}
