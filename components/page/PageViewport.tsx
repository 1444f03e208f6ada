import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';
import type { Size } from '@/domain/pageProjection';
import { useTheme } from '@/hooks/useTheme';

/** Fills the available space, and passes its size to `children` once that is known. */
export function PageViewport({ children }: { children: (size: Size) => ReactNode }) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={[styles.frame, { backgroundColor: colors.inset, borderColor: colors.border }]}>
      <View
        testID="page-viewport"
        style={styles.content}
        // A screen that is covered by another can report a size of zero.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        {size && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    margin: LAYOUT.gutter,
    borderRadius: LAYOUT.cardRadius,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { flex: 1 },
});
