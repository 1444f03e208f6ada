import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InfoIcon } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { FULL_CAVEAT, PREVIEW_CAVEAT, SHORT_CAVEAT } from '@/constants/resultText';
import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The padding below the text, which may overlap the safe area inset. */
const LINE_PADDING = 14;

/** The short caveat, pinned below the content. It opens the full one. */
export function CaveatLine() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <PressableScale
        isRow
        label={SHORT_CAVEAT}
        accessibilityHint="Explains what the results mean"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.line, { marginBottom: Math.max(0, bottom - LINE_PADDING) }]}
      >
        <InfoIcon size={15} color={colors.textSecondary} />
        <AppText
          variant="small"
          tone="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {SHORT_CAVEAT}
        </AppText>
      </PressableScale>
      {isSheetOpen && (
        <Overlay onClose={closeSheet}>
          <Sheet title="What these results mean" onClose={closeSheet}>
            {FULL_CAVEAT.map((sentence) => (
              <AppText key={sentence}>{sentence}</AppText>
            ))}
            <AppText tone="textSecondary">
              Pages and thumbnails: {PREVIEW_CAVEAT.toLowerCase()}
            </AppText>
            <Button label="Done" variant="secondary" onPress={closeSheet} style={styles.button} />
          </Sheet>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: LAYOUT.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1, fontWeight: '500' },
  button: { marginTop: 8 },
});
