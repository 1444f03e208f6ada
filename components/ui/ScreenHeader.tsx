import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';

export interface ScreenHeaderProps {
  title: string;
  /** Shortened in the middle if it does not fit on one line. */
  subtitle?: string;
  /** Follows the subtitle, or wraps below it. It is never shortened. */
  subtitleSuffix?: string;
  /** A tab root has a larger title. */
  isTabRoot?: boolean;
  onBack?: () => void;
  /** Buttons after the title. */
  headerActions?: ReactNode;
  /** A control below the title. */
  headerAccessory?: ReactNode;
}

/** The header does not scroll, so larger text would leave too little room for content. */
const MAX_FONT_SCALE = 1.3;
const SUBTITLE_PROPS = { tone: 'onAccent', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, subtitleSuffix, isTabRoot, onBack, headerActions, headerAccessory } =
    props;
  return (
    <BrandGradient style={styles.header}>
      <View style={styles.row}>
        {onBack && <IconButton label="Back" icon={ChevronLeftIcon} onPress={onBack} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isTabRoot ? 'title' : 'heading'}
            tone="onAccent"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <View style={styles.subtitles}>
            {subtitle && (
              <AppText
                {...SUBTITLE_PROPS}
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            )}
            {subtitleSuffix && (
              <AppText {...SUBTITLE_PROPS} style={styles.subtitle}>
                {subtitleSuffix}
              </AppText>
            )}
          </View>
        </View>
        {headerActions}
      </View>
      {headerAccessory}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: LAYOUT.gutter,
    marginTop: 8,
    padding: 13,
    borderRadius: 18,
    gap: 10,
  },
  row: { minHeight: LAYOUT.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: 7 },
  titles: { flex: 1, paddingLeft: 5 },
  subtitles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  subtitle: { maxWidth: '100%', fontSize: 12.5, lineHeight: 17, fontWeight: '500' },
});
