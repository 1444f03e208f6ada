import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MEASURED_BANDS } from '@/domain/bands';
import { computeScalePosition, SCALE_THRESHOLDS } from '@/domain/bandScale';
import { useTheme } from '@/hooks/useTheme';

const MARKER_SIZE = 18;

export function DpiScale({ dpi }: { dpi: number }) {
  const { colors, bands } = useTheme();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        {MEASURED_BANDS.map((band) => (
          <View key={band} style={[styles.segment, { backgroundColor: bands[band].fill }]} />
        ))}
      </View>
      <View
        style={[
          styles.marker,
          {
            left: `${computeScalePosition(dpi) * 100}%`,
            backgroundColor: colors.card,
            borderColor: colors.text,
          },
        ]}
      />
      <View style={styles.labels}>
        {SCALE_THRESHOLDS.map((threshold) => (
          <AppText key={threshold} variant="small" tone="textSecondary" style={styles.label}>
            {threshold}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { paddingTop: 5, gap: 7 },
  track: { height: 8, borderRadius: 4, flexDirection: 'row', gap: 2, overflow: 'hidden' },
  segment: { flex: 1 },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '25%', textAlign: 'center', fontWeight: '500' },
});
