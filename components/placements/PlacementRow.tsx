import { StyleSheet } from 'react-native';

import { BandChip } from '@/components/results/BandChip';
import { AppText } from '@/components/ui/AppText';
import { SplitRow } from '@/components/ui/SplitRow';
import { explainPlacement, getPlacementName, getPlacementTitle } from '@/constants/placementText';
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

function describeRow(placement: PlacementFacts, placementCount: number) {
  const { effDpiH, effDpiV, minDpi, pixelWidth, pixelHeight } = placement;
  const pixelSize = pixelWidth > 0 ? formatPixelSize(pixelWidth, pixelHeight) : null;
  const note = explainPlacement(placement)
    .map(({ label }) => label)
    .join(' · ');

  if (placementCount > 1) {
    const lowest = minDpi === null ? '' : `, lowest ${formatDpi(minDpi)} DPI`;
    const count = `${formatCount(placementCount, 'placement')}${lowest}`;
    return { title: getPlacementName(placement), figure: null, count, pixelSize, note };
  }
  const isMeasured = effDpiH !== null && effDpiV !== null;
  const figure = isMeasured ? `${formatDpi(effDpiH)} × ${formatDpi(effDpiV)}` : null;
  return { title: getPlacementTitle(placement), figure, count: null, pixelSize, note };
}

export function PlacementRow({ audit, placement, placementCount = 1, onPress }: PlacementRowProps) {
  const { title, figure, count, pixelSize, note } = describeRow(placement, placementCount);
  const label = [
    title,
    BAND_LABELS[placement.band],
    figure && `${figure} DPI`,
    count,
    pixelSize,
    note,
  ]
    .filter(Boolean)
    .join(', ');
  const chip = <BandChip band={placement.band} />;

  return (
    <PictureRow audit={audit} placement={placement} label={label} onPress={onPress}>
      <SplitRow>
        <AppText variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {chip}
      </SplitRow>
      {(figure ?? count ?? pixelSize) && (
        <SplitRow>
          {(figure ?? count) && (
            <AppText variant="number">
              {figure ?? count}
              {figure && (
                <AppText variant="caption" tone="textSecondary">
                  {' DPI'}
                </AppText>
              )}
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
  title: { flexGrow: 1, flexBasis: 110 },
});
