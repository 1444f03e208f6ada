import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import type { Icon } from './icons';
import { PressableScale } from './PressableScale';

const TONES_BY_VARIANT = {
  primary: { background: 'accent', content: 'onAccent' },
  gradient: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'primaryTint', content: 'primary' },
  destructive: { background: 'destructive', content: 'onAccent' },
} satisfies Record<string, Record<string, keyof ThemeColors>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES_BY_VARIANT;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy = false,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = TONES_BY_VARIANT[variant];

  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {variant === 'gradient' && <BrandGradient style={styles.gradient} />}
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && ButtonIcon && <ButtonIcon size={20} color={colors[content]} />}
      <AppText tone={content} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
  label: { fontSize: 16, fontWeight: '700', textAlign: 'center', flexShrink: 1 },
});
