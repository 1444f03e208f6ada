import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';

interface ScreenContentProps extends ScrollViewProps {
  /** The height to keep clear below the content. The default is the safe area inset. */
  bottomInset?: number;
}

/** A scrolling column of cards. */
export function ScreenContent({
  bottomInset,
  contentContainerStyle,
  ...props
}: ScreenContentProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: (bottomInset ?? bottom) + LAYOUT.gutter },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: LAYOUT.gutter,
    paddingTop: LAYOUT.contentPaddingTop,
    gap: LAYOUT.gutter,
  },
});
