import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

/** Most queries finish within this time, and a spinner shown for less would flicker. */
const APPEARANCE_DELAY_MS = 250;
const ENTERING = FadeIn.duration(FADE_DURATION_MS).delay(APPEARANCE_DELAY_MS);

export function LoadingState({ label = 'Loading…' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <Animated.View entering={ENTERING} accessible aria-busy style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText tone="textSecondary">{label}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 12 },
});
