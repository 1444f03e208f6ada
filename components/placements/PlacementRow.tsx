import { StyleSheet } from 'react-native';

import { BandChip } from '@/components/results/BandChip';
import { AppText } from '@/components/ui/AppText';
import { SplitRow } from '@/components/ui/SplitRow';
import {
  explainPlacement,
  formatEstimatedDpi,
  getPlacementName,
  getPlacementTitle,
} from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import type { Audit } from '@/domain/audit';
import type { PlacementFacts } from '@/domain/placement';
import { formatCount, formatDpi, formatPixelSize } from '@/utils/formatNumbers';

import { PictureRow } from './PictureRow';

interface PlacementRowProps {
  audit: Audit;
  placement: PlacementFacts;
  /** More than 1 makes the row stand for an image's placements, of which this is the lowest. */
  placementCount?: number;
  onPress: () => void;
}

function describeResolution(placement: PlacementFacts, placementCount: number): string | null {
  const { effDpiH, effDpiV, minDpi } = placement;
  if (placementCount > 1) {
    const lowest = minDpi === null ? '' : `, lowest ${formatDpi(minDpi)} DPI`;
    return formatCount(placementCount, 'placement') + lowest;
  }
  if (effDpiH === null || effDpiV === null) return formatEstimatedDpi(placement);
  return `${formatDpi(effDpiH)} × ${formatDpi(effDpiV)} DPI`;
}

export function PlacementRow({ audit, placement, placementCount = 1, onPress }: PlacementRowProps) {
  const { band, pixelWidth, pixelHeight } = placement;
  const title = placementCount > 1 ? getPlacementName(placement) : getPlacementTitle(placement);
  const resolution = describeResolution(placement, placementCount);
  const pixelSize = pixelWidth > 0 ? formatPixelSize(pixelWidth, pixelHeight) : null;
  const note = explainPlacement(placement)
    .map(({ label }) => label)
    .join(' · ');
  const label = [title, BAND_LABELS[band], resolution, pixelSize, note].filter(Boolean).join(', ');

  return (
    <PictureRow audit={audit} placement={placement} label={label} onPress={onPress}>
      <SplitRow>
        <AppText variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <BandChip band={band} />
      </SplitRow>
      {(resolution ?? pixelSize) && (
        <SplitRow>
          {resolution && (
            <AppText
              variant="label"
              tone={band === 'unmeasured' ? 'textSecondary' : 'text'}
              style={styles.resolution}
            >
              {resolution}
            </AppText>
          )}
          {pixelSize && (
            <AppText variant="caption" tone="textSecondary">
              {pixelSize}
            </AppText>
          )}
        </SplitRow>
      )}
      {note !== '' && (
        <AppText variant="small" tone="primary">
          {note}
        </AppText>
      )}
    </PictureRow>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  resolution: { fontVariant: ['tabular-nums'] },
});
