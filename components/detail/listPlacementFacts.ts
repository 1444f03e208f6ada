import { getPlacementName } from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import type { PlacementFacts } from '@/domain/placement';
import type { Units } from '@/domain/resolution';
import {
  formatDpi,
  formatNumber,
  formatPageList,
  formatPixelSize,
  formatPlacedSize,
} from '@/utils/formatNumbers';

function formatMeasuredDpi(dpi: number | null): string {
  return dpi === null ? 'Not measured' : formatDpi(dpi);
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Both units, one per line, with the chosen one first. */
function formatBothUnits({ placedWidthPt, placedHeightPt }: PlacementFacts, units: Units): string {
  const orderedUnits: Units[] = units === 'in' ? ['in', 'mm'] : ['mm', 'in'];
  return orderedUnits
    .map((unit) => formatPlacedSize(placedWidthPt, placedHeightPt, unit))
    .join('\n');
}

export function listPlacementFacts(
  placement: PlacementFacts,
  otherPageIndexes: readonly number[],
  units: Units,
): { label: string; value: string }[] {
  const { pixelWidth, pixelHeight, placedWidthPt, placedHeightPt, filters } = placement;
  const unknown = placement.unmeasuredReason === 'shading' ? 'Not applicable' : 'Unknown';
  const hasPixels = pixelWidth > 0;
  const hasPlacedSize = placedWidthPt > 0 || placedHeightPt > 0;
  const otherPages =
    otherPageIndexes.length > 0 ? `Yes, ${formatPageList(otherPageIndexes)}` : 'No';

  return [
    { label: 'Page', value: formatNumber(placement.pageIndex) },
    { label: 'Resource name', value: getPlacementName(placement) },
    { label: 'Pixels', value: hasPixels ? formatPixelSize(pixelWidth, pixelHeight) : unknown },
    { label: 'Placed size', value: hasPlacedSize ? formatBothUnits(placement, units) : unknown },
    { label: 'DPI horizontal', value: formatMeasuredDpi(placement.effDpiH) },
    { label: 'DPI vertical', value: formatMeasuredDpi(placement.effDpiV) },
    { label: 'Minimum DPI', value: formatMeasuredDpi(placement.minDpi) },
    { label: 'Band', value: BAND_LABELS[placement.band] },
    { label: 'Bits per component', value: placement.bitsPerComponent?.toString() ?? unknown },
    { label: 'Color space', value: placement.colorSpace || unknown },
    { label: filters.length > 1 ? 'Filters' : 'Filter', value: filters.join(', ') || 'None' },
    { label: 'Soft mask', value: formatBoolean(placement.hasSoftMask) },
    { label: 'Rotated or skewed', value: formatBoolean(placement.isRotatedOrSkewed) },
    { label: 'Used on other pages', value: otherPages },
    { label: 'PDF object', value: placement.objectRef || 'None' },
  ];
}
