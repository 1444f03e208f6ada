import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { BrandGradient } from './BrandGradient';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <BrandGradient style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: 8, minWidth: 8, borderRadius: 4, overflow: 'hidden' },
});
