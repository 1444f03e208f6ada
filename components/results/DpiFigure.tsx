import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { classifyBand } from '@/domain/bands';
import { useTheme } from '@/hooks/useTheme';
import { formatDpi } from '@/utils/formatNumbers';

export function DpiFigure({ dpi }: { dpi: number }) {
  const { bands } = useTheme();
  return (
    <View style={styles.row}>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1.3}
        style={{ color: bands[classifyBand(dpi)].text }}
      >
        {formatDpi(dpi)}
      </AppText>
      <AppText variant="heading" tone="textSecondary" style={styles.unit}>
        DPI
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: 8 },
  unit: { fontWeight: '600' },
});
