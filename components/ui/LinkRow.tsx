import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ChevronRightIcon, type Icon } from './icons';
import { PressableScale } from './PressableScale';

interface LinkRowProps {
  icon: Icon;
  title: string;
  detail?: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** An action runs at once, so it has no chevron. */
  kind?: 'link' | 'action' | 'destructive';
}

export function LinkRow(props: LinkRowProps) {
  const { icon: RowIcon, title, detail, onPress, isDisabled, kind = 'link' } = props;
  const { colors, bands } = useTheme();
  const destructiveColor = kind === 'destructive' ? bands.blocker.text : undefined;

  return (
    <PressableScale
      isRow
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowIcon size={20} color={destructiveColor ?? colors.primary} />
      <View style={styles.text}>
        <AppText variant="strong" style={{ color: destructiveColor ?? colors.text }}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </View>
      {kind === 'link' && <ChevronRightIcon size={18} color={colors.textSecondary} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LAYOUT.minTouchTarget + 2,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
