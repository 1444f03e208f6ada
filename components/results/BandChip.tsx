import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Icon } from '@/components/ui/icons';
import { BAND_LABELS } from '@/constants/resultText';
import type { Band } from '@/domain/bands';
import { useTheme } from '@/hooks/useTheme';

import { ICON_BY_BAND } from './bandIcons';

interface BandChipProps {
  band: Band;
  label?: string;
  icon?: Icon;
}

export function BandChip({
  band,
  label = BAND_LABELS[band],
  icon: ChipIcon = ICON_BY_BAND[band],
}: BandChipProps) {
  const { tint, text } = useTheme().bands[band];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      <ChipIcon size={13} strokeWidth={2.4} color={text} />
      <AppText variant="small" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3.5,
    borderRadius: 20,
  },
  label: { flexShrink: 1, fontSize: 12.5 },
});
