import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PlusIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { ScreenContent } from '@/components/ui/ScreenContent';
import type { Band } from '@/domain/bands';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

interface IllustratedPage {
  transform: string;
  frames: { band: Band; x: number; y: number; width: number; height: number }[];
}

const ILLUSTRATED_PAGES: IllustratedPage[] = [
  {
    transform: 'translate(4 26) rotate(-9) scale(0.86)',
    frames: [{ band: 'review', x: 10, y: 12, width: 84, height: 60 }],
  },
  {
    transform: 'translate(177 12) rotate(9) scale(0.86)',
    frames: [{ band: 'oversampled', x: 10, y: 62, width: 84, height: 60 }],
  },
  {
    transform: 'translate(83 4)',
    frames: [
      { band: 'ok', x: 10, y: 12, width: 84, height: 56 },
      { band: 'ok', x: 10, y: 76, width: 38, height: 38 },
      { band: 'blocker', x: 56, y: 76, width: 38, height: 38 },
    ],
  },
];

export function EmptyAuditList({ onImport }: { onImport: () => void }) {
  const { colors, bands } = useTheme();
  const { contentInset } = useTabBarLayout();
  const { height } = useWindowDimensions();

  return (
    <ScreenContent bottomInset={contentInset} contentContainerStyle={styles.content}>
      <View aria-hidden>
        <Svg width={270} height={Math.min(150, height / 5)} viewBox="0 0 270 150">
          {ILLUSTRATED_PAGES.map(({ transform, frames }) => (
            <G key={transform} transform={transform} strokeWidth={1.25}>
              <Rect width={104} height={140} rx={4} fill={colors.paper} stroke={colors.handle} />
              {frames.map(({ band, ...frame }, index) => (
                <Rect
                  key={index}
                  {...frame}
                  rx={2}
                  fill={bands[band].tint}
                  stroke={bands[band].fill}
                />
              ))}
            </G>
          ))}
        </Svg>
      </View>
      <View accessible style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          No audits yet.
        </AppText>
        <AppText tone="textSecondary" style={styles.centered}>
          Import a PDF to measure its images
        </AppText>
      </View>
      <Button
        label="Import PDF"
        variant="gradient"
        icon={PlusIcon}
        onPress={onImport}
        style={styles.button}
      />
      <View style={styles.privacy}>
        <ShieldCheckIcon size={16} color={colors.textSecondary} />
        <AppText variant="caption" tone="textSecondary" style={styles.privacyText}>
          Your files stay on this device.
        </AppText>
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 32, gap: 20 },
  text: { gap: 4 },
  centered: { textAlign: 'center' },
  button: { width: '100%', maxWidth: 340 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
