import { StyleSheet, View } from 'react-native';

import { type BandCounts, BANDS } from '@/domain/bands';
import { useTheme } from '@/hooks/useTheme';

/** Each band's share of the placements. The minimum width keeps a single blocker visible. */
export function BandBar({ bandCounts, height }: { bandCounts: BandCounts; height: number }) {
  const { colors, bands } = useTheme();
  const presentBands = BANDS.filter((band) => bandCounts[band] > 0);
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        { height, borderRadius: height / 2 },
        presentBands.length === 0 && { backgroundColor: colors.border },
      ]}
    >
      {presentBands.map((band) => (
        <View
          key={band}
          style={{ flex: bandCounts[band], minWidth: 8, backgroundColor: bands[band].fill }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden' },
});
