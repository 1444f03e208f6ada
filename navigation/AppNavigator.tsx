import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { useTheme } from '@/hooks/useTheme';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';
import { AuditsStack, SettingsStack } from './stacks';
import { useIncomingFiles } from './useIncomingFiles';

const Tabs = createBottomTabNavigator<TabParams>();

export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<TabParams>();
  useIncomingFiles(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="Audits" component={AuditsStack} />
        <Tabs.Screen name="Settings" component={SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
