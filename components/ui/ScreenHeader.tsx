import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/theme';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';

export interface ScreenHeaderProps {
  title: string;
  /** Several parts share a line if they fit. A part wider than the line is shortened. */
  subtitle?: string | string[];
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

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, isTabRoot, onBack, headerActions, headerAccessory } = props;
  const subtitles = [props.subtitle ?? []].flat();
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
            {subtitles.map((subtitle) => (
              <AppText
                key={subtitle}
                tone="onAccent"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            ))}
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
    marginBottom: LAYOUT.headerMarginBottom,
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderRadius: 18,
    gap: 10,
  },
  row: { minHeight: LAYOUT.minTouchTarget + 4, flexDirection: 'row', alignItems: 'center', gap: 7 },
  titles: { flex: 1, paddingLeft: 5 },
  subtitles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  subtitle: { maxWidth: '100%', fontSize: 12.5, lineHeight: 16, fontWeight: '500' },
});
