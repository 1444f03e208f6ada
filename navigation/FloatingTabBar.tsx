import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PlusIcon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { LAYOUT } from '@/constants/theme';
import { useAuditTotals } from '@/hooks/useAuditQueries';
import { usePdfPicker } from '@/hooks/usePdfPicker';
import { TAB_BAR_HEIGHT, useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

import { isTabRootRoute } from './routes';
import { MAX_TAB_FONT_SCALE, TabSwitcher } from './TabSwitcher';

/** Below this window width the import button's full label does not fit beside the tabs. */
const FULL_LABEL_MIN_WIDTH = 360;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { bottomOffset } = useTabBarLayout();
  const { data: totals } = useAuditTotals();
  const pickPdf = usePdfPicker((file) =>
    navigation.navigate('Audits', { screen: 'Analysis', params: { file } }),
  );

  const tabRoute = state.routes[state.index];
  const screenName = tabRoute && getFocusedRouteNameFromRoute(tabRoute);
  if (screenName !== undefined && !isTabRootRoute(screenName)) return null;

  // The empty list has its own import button.
  const hasImportButton = tabRoute?.name !== 'Audits' || totals?.auditCount !== 0;

  return (
    <View
      style={[styles.dock, { paddingBottom: bottomOffset, left: insets.left, right: insets.right }]}
    >
      {/* Fades the content that scrolls beneath the buttons. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View style={styles.row}>
        <TabSwitcher activeIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
        {hasImportButton && (
          <PressableScale
            label="Import PDF"
            onPress={pickPdf}
            style={[
              styles.importButton,
              { backgroundColor: colors.accent, boxShadow: `0 6px 16px ${colors.shadow}` },
            ]}
          >
            <PlusIcon size={20} color={colors.onAccent} />
            <AppText
              variant="strong"
              tone="onAccent"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              style={styles.importLabel}
            >
              {width < FULL_LABEL_MIN_WIDTH ? 'Import' : 'Import PDF'}
            </AppText>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
    paddingTop: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    width: '100%',
    maxWidth: LAYOUT.maxContentWidth,
    paddingHorizontal: 14,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  importButton: {
    height: TAB_BAR_HEIGHT,
    borderRadius: TAB_BAR_HEIGHT / 2,
    paddingHorizontal: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  importLabel: { fontWeight: '700' },
});
