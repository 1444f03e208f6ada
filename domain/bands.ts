export const MEASURED_BANDS = ['blocker', 'review', 'ok', 'oversampled'] as const;
export const BANDS = [...MEASURED_BANDS, 'unmeasured'] as const;

export type MeasuredBand = (typeof MEASURED_BANDS)[number];
export type Band = (typeof BANDS)[number];
export type BandCounts = Record<Band, number>;

/** The lowest DPI of the review band. */
export const MINIMUM_DPI = 150;
/** The lowest DPI of the ok band. */
export const TARGET_DPI = 300;
/** The highest DPI of the ok band. */
export const MAXIMUM_DPI = 600;

/** `minDpi` is the rounded value, so a displayed figure never contradicts its band. */
export function classifyBand(minDpi: number): MeasuredBand {
  if (minDpi < MINIMUM_DPI) return 'blocker';
  if (minDpi < TARGET_DPI) return 'review';
  return minDpi <= MAXIMUM_DPI ? 'ok' : 'oversampled';
}

export function isLowBand(band: Band | null): boolean {
  return band === 'blocker' || band === 'review';
}
