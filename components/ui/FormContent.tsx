import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';

/** Leaves room for a field's error message and one button above the keyboard. */
const CARET_CLEARANCE = 96;

/** A scrolling column that keeps the caret of the focused field above the keyboard. */
export function FormContent({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + LAYOUT.gutter }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: LAYOUT.gutter,
    paddingTop: LAYOUT.contentPaddingTop,
    gap: LAYOUT.gutter,
  },
});
