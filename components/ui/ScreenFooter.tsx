import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ScreenFooterProps {
  /** Marks the edge at which scrolling content is clipped. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Stays below the content, clear of the home indicator. */
export function ScreenFooter({ hasDivider, children }: ScreenFooterProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        hasDivider && [styles.divider, { borderColor: colors.border }],
        { paddingBottom: Math.max(bottom, LAYOUT.gutter) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: LAYOUT.gutter },
  divider: { borderTopWidth: 1, paddingTop: 8 },
});
