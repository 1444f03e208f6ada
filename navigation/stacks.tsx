import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { AnalysisScreen } from '@/screens/AnalysisScreen';
import { AuditListScreen } from '@/screens/AuditListScreen';
import { ComparisonScreen } from '@/screens/ComparisonScreen';
import { ImagePlacementsScreen } from '@/screens/ImagePlacementsScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { NotesScreen } from '@/screens/NotesScreen';
import { PageViewScreen } from '@/screens/PageViewScreen';
import { PlacementDetailScreen } from '@/screens/PlacementDetailScreen';
import { PlacementsScreen } from '@/screens/PlacementsScreen';
import { ProofBoardScreen } from '@/screens/ProofBoardScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { type AuditsStackParams, isTabRootRoute, type SettingsStackParams } from './routes';

const Audits = createNativeStackNavigator<AuditsStackParams>();
const Settings = createNativeStackNavigator<SettingsStackParams>();

interface ScreenLayoutProps {
  route: { name: string };
  navigation: { goBack(): void };
  children: ReactNode;
}

function renderScreenLayout({ route, navigation, children }: ScreenLayoutProps) {
  const onBack = isTabRootRoute(route.name) ? undefined : () => navigation.goBack();
  return <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>;
}

function useScreenOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' } as const;
}

export function AuditsStack() {
  return (
    <Audits.Navigator screenOptions={useScreenOptions()} screenLayout={renderScreenLayout}>
      <Audits.Screen name="AuditList" component={AuditListScreen} />
      <Audits.Screen name="Analysis" component={AnalysisScreen} />
      <Audits.Screen name="ProofBoard" component={ProofBoardScreen} />
      <Audits.Screen name="Placements" component={PlacementsScreen} />
      <Audits.Screen name="ImagePlacements" component={ImagePlacementsScreen} />
      <Audits.Screen name="PlacementDetail" component={PlacementDetailScreen} />
      <Audits.Screen
        name="PageView"
        component={PageViewScreen}
        // A swipe that starts anywhere on the page pans it. Only one from the edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Audits.Screen name="Notes" component={NotesScreen} />
      <Audits.Screen name="Comparison" component={ComparisonScreen} />
    </Audits.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Settings.Navigator screenOptions={useScreenOptions()} screenLayout={renderScreenLayout}>
      <Settings.Screen name="SettingsHome" component={SettingsScreen} />
      <Settings.Screen name="Licenses" component={LicensesScreen} />
    </Settings.Navigator>
  );
}
