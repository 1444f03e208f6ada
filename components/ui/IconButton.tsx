import { StyleSheet } from 'react-native';

import { LAYOUT, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Icon } from './icons';
import { PressableScale } from './PressableScale';

const TONES_BY_VARIANT = {
  header: { background: 'onAccentSurface', content: 'onAccent' },
  tinted: { background: 'primaryTint', content: 'primary' },
  onCard: { background: 'card', content: 'textSecondary' },
} satisfies Record<string, Record<string, keyof ThemeColors>>;

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  variant?: keyof typeof TONES_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  onPress,
  variant = 'header',
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, content } = TONES_BY_VARIANT[variant];
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <ButtonIcon size={21} color={colors[content]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.minTouchTarget,
    height: LAYOUT.minTouchTarget,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
