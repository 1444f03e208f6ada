import { classifyBand, MAXIMUM_DPI, MEASURED_BANDS, MINIMUM_DPI, TARGET_DPI } from './bands';

export const SCALE_THRESHOLDS = [MINIMUM_DPI, TARGET_DPI, MAXIMUM_DPI];
const DPI_RANGE_BY_BAND = {
  blocker: [0, MINIMUM_DPI],
  review: [MINIMUM_DPI, TARGET_DPI],
  ok: [TARGET_DPI, MAXIMUM_DPI],
  oversampled: [MAXIMUM_DPI, 2 * MAXIMUM_DPI],
} as const;
/** Keeps the marker's center inside its band, so that it is never ambiguous at a threshold. */
const SEGMENT_MARGIN = 0.08;

/** Returns the position of `dpi`, from 0 to 1, on a scale where every band is equally wide. */
export function computeScalePosition(dpi: number): number {
  const band = classifyBand(dpi);
  const [start, end] = DPI_RANGE_BY_BAND[band];
  const fraction = Math.min(
    Math.max((dpi - start) / (end - start), SEGMENT_MARGIN),
    1 - SEGMENT_MARGIN,
  );
  return (MEASURED_BANDS.indexOf(band) + fraction) / MEASURED_BANDS.length;
}
