import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BandBar } from '@/components/results/BandBar';
import { CountTile } from '@/components/results/CountTile';
import { Card } from '@/components/ui/Card';
import { EyeIcon } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { BAND_LABELS, BAND_RANGES } from '@/constants/resultText';
import { type Band, type BandCounts, MEASURED_BANDS } from '@/domain/bands';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

/** The window width, at the default text size, below which the tiles form two rows. */
const SINGLE_ROW_MIN_WIDTH = 360;

interface BandsCardProps {
  bandCounts: BandCounts;
  onSelectBand: (band: Band) => void;
}

export function BandsCard({ bandCounts, onSelectBand }: BandsCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < SINGLE_ROW_MIN_WIDTH;
  const hasVisualChecks = bandCounts.unmeasured > 0;

  return (
    <Card style={hasVisualChecks && styles.cardWithLink}>
      <BandBar bandCounts={bandCounts} height={10} />
      <View>
        <View style={styles.tiles}>
          {MEASURED_BANDS.map((band) => (
            <PressableScale
              key={band}
              label={`${BAND_LABELS[band]}: ${formatCount(bandCounts[band], 'placement')}. ${BAND_RANGES[band].long}`}
              onPress={() => onSelectBand(band)}
              style={hasTwoRows ? styles.halfWidthTile : styles.tile}
            >
              <CountTile
                band={band}
                count={bandCounts[band]}
                label={BAND_LABELS[band]}
                detail={BAND_RANGES[band].short}
              />
            </PressableScale>
          ))}
        </View>
        {hasVisualChecks && (
          <LinkRow
            icon={EyeIcon}
            title={`Needs visual check (${formatNumber(bandCounts.unmeasured)})`}
            onPress={() => onSelectBand('unmeasured')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithLink: { paddingBottom: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, minWidth: '21%' },
  halfWidthTile: { flexGrow: 1, minWidth: '45%' },
});
