import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  tone?: keyof ThemeColors;
}

const MAX_FONT_SCALE = 2;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums' as const] };

export function AppText({ variant = 'body', tone = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[tone] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    fontSize: 44,
    lineHeight: 50,
    fontWeight: '800',
    letterSpacing: -1,
    ...TABULAR_FIGURES,
  },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 23, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  number: { fontSize: 14, lineHeight: 20, fontWeight: '600', ...TABULAR_FIGURES },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
