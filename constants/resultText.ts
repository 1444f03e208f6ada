/** The wording of bands and gates, shared by the screens and the exports. */
import type { AuditSummary } from '@/domain/audit';
import { type Band, MAXIMUM_DPI, type MeasuredBand, MINIMUM_DPI, TARGET_DPI } from '@/domain/bands';
import type { PlacementFilter } from '@/domain/placementQuery';
import { formatCount, formatDpi, formatNumber, formatPageList } from '@/utils/formatNumbers';

export const BAND_LABELS: Record<Band, string> = {
  blocker: 'Blocker',
  review: 'Review',
  ok: 'OK',
  oversampled: 'Oversampled',
  unmeasured: 'Visual check',
};

export const BAND_RANGES: Record<MeasuredBand, { short: string; long: string }> = {
  blocker: { short: `<${MINIMUM_DPI}`, long: `Below ${MINIMUM_DPI} DPI` },
  review: {
    short: `${MINIMUM_DPI}–<${TARGET_DPI}`,
    long: `${MINIMUM_DPI} to below ${TARGET_DPI} DPI`,
  },
  ok: { short: `${TARGET_DPI}–${MAXIMUM_DPI}`, long: `${TARGET_DPI} to ${MAXIMUM_DPI} DPI` },
  oversampled: { short: `>${MAXIMUM_DPI}`, long: `Above ${MAXIMUM_DPI} DPI` },
};

export const SHORT_CAVEAT = 'Results are resource math, not print approval.';

export const FULL_CAVEAT = [
  'Results are resource math at 100% of the page size, not print approval.',
  'Dotgate does not judge sharpness, color, standards compliance or whether an output device will accept the file.',
  'An image that was upsampled before it was placed cannot be detected.',
  'Complex content may need a visual check in your production workflow.',
] as const;

export const PREVIEW_CAVEAT = 'Preview only, not a color proof.';

type GateSummary = Pick<AuditSummary, 'gateState' | 'bandCounts'>;

export function getGateLabel({ gateState, bandCounts }: GateSummary): string {
  if (gateState === 'none') return bandCounts.unmeasured > 0 ? 'Not measured' : 'No images';
  return { blocked: 'Blocked', review: 'Review', pass: 'Pass' }[gateState];
}

/** The label that stands beside a gate, or null if nothing needs a visual check. */
export function getVisualCheckLabel({ bandCounts }: GateSummary): string | null {
  return bandCounts.unmeasured > 0 ? `${formatNumber(bandCounts.unmeasured)} to check` : null;
}

export function describeGate({ gateState, bandCounts, lowestPlacement }: AuditSummary): string {
  const lowest = `The lowest is on page ${lowestPlacement?.pageIndex}.`;
  switch (gateState) {
    case 'blocked':
      return `${formatNumber(bandCounts.blocker)} below ${MINIMUM_DPI} DPI. ${lowest}`;
    case 'review':
      return `${formatNumber(bandCounts.review)} below ${TARGET_DPI} DPI. ${lowest}`;
    case 'pass':
      return `Every ${bandCounts.unmeasured > 0 ? 'measured ' : ''}image reaches ${TARGET_DPI} DPI.`;
    case 'none':
      return bandCounts.unmeasured > 0
        ? `Nothing could be measured. Check ${formatCount(bandCounts.unmeasured, 'item')} by eye.`
        : 'No raster images found.';
  }
}

/** Returns null if every page was read in full. */
export function describeIncompletePages({ incompletePageIndexes }: AuditSummary): string | null {
  if (incompletePageIndexes.length === 0) return null;
  return `Dotgate could not fully read ${formatPageList(incompletePageIndexes)}. Images there may be missing from this result.`;
}

/** "Blocked, 2 to check, lowest 96.4 DPI". */
export function describeResult(summary: AuditSummary): string {
  const { minEffectiveDpi } = summary;
  const lowest = minEffectiveDpi === null ? null : `lowest ${formatDpi(minEffectiveDpi)} DPI`;
  return [getGateLabel(summary), getVisualCheckLabel(summary), lowest].filter(Boolean).join(', ');
}

/** "64 pages · 212 placements". */
export function describeContents(pageCount: number, placementCount: number): string {
  return `${formatCount(pageCount, 'page')} · ${formatCount(placementCount, 'placement')}`;
}

export const FILTER_LABELS: Record<PlacementFilter, string> = {
  ...BAND_LABELS,
  all: 'All',
  unmeasured: 'Needs visual check',
};
