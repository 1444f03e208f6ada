import { StyleSheet, View, type ViewProps } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  heading?: string;
}

export function Card({ heading, style, children, ...props }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...props}
    >
      {heading && (
        <AppText role="heading" variant="overline" tone="textSecondary">
          {heading}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: LAYOUT.cardRadius, borderWidth: 1, padding: LAYOUT.cardPadding, gap: 10 },
});
