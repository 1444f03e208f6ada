import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { FilesIcon, type Icon, SettingsIcon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { TAB_BAR_HEIGHT } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

import type { TabParams } from './routes';

/** The tabs have fixed widths, which larger labels would overflow. */
export const MAX_TAB_FONT_SCALE = 1.15;

const TABS: { name: keyof TabParams; icon: Icon }[] = [
  { name: 'Audits', icon: FilesIcon },
  { name: 'Settings', icon: SettingsIcon },
];
const TAB_SIZE = 46;
const ACTIVE_TAB_WIDTH = 106;
const BORDER_WIDTH = 1;
const PADDING = (TAB_BAR_HEIGHT - TAB_SIZE) / 2 - BORDER_WIDTH;
const SLIDE_SPRING = { duration: 300, dampingRatio: 0.9 };

interface TabSwitcherProps {
  activeIndex: number;
  onSelect: (name: keyof TabParams) => void;
}

export function TabSwitcher({ activeIndex, onSelect }: TabSwitcherProps) {
  const { colors } = useTheme();
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * TAB_SIZE, SLIDE_SPRING) }],
  }));

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          boxShadow: `0 6px 16px ${colors.shadow}`,
        },
      ]}
    >
      <Animated.View style={[styles.indicator, indicatorStyle]}>
        <BrandGradient style={StyleSheet.absoluteFill} />
      </Animated.View>
      {TABS.map(({ name, icon: TabIcon }, index) => {
        const isActive = index === activeIndex;
        return (
          <PressableScale
            key={name}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <TabIcon size={20} color={isActive ? colors.onAccent : colors.text} />
            {isActive && (
              <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}>
                {name}
              </AppText>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: BORDER_WIDTH,
  },
  indicator: {
    position: 'absolute',
    top: PADDING,
    left: PADDING,
    width: ACTIVE_TAB_WIDTH,
    height: TAB_SIZE,
    borderRadius: TAB_SIZE / 2,
    overflow: 'hidden',
  },
  tab: {
    width: TAB_SIZE,
    height: TAB_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  activeTab: { width: ACTIVE_TAB_WIDTH },
});
