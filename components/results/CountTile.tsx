import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getCountColors } from '@/constants/theme';
import type { Band } from '@/domain/bands';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/formatNumbers';

interface CountTileProps {
  band: Band;
  count: number;
  label: string;
  detail?: string;
}

export function CountTile({ band, count, label, detail }: CountTileProps) {
  const { tint, text } = getCountColors(useTheme(), band, count);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <AppText variant="heading" style={[styles.count, { color: text }]}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="small" style={{ color: text }}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="small" style={[styles.detail, { color: text }]}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 7,
    paddingHorizontal: 5,
    borderRadius: 12,
  },
  count: { fontSize: 20, lineHeight: 25, fontWeight: '800', fontVariant: ['tabular-nums'] },
  detail: { fontSize: 11, fontWeight: '500' },
});
