import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';

/** Stays below the scrolling content, clear of the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{ paddingHorizontal: LAYOUT.gutter, paddingBottom: Math.max(bottom, LAYOUT.gutter) }}
    >
      {children}
    </View>
  );
}
