import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const ENTRY_OFFSET = 160;
const DISMISS_OFFSET = 80;
const SLIDE_SPRING = { duration: 280, dampingRatio: 1 };

/** A bottom sheet. Render it inside an `Overlay`. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SLIDE_SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SLIDE_SPRING));
    });

  return (
    <Animated.View style={[styles.sheet, { backgroundColor: colors.card }, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.handle }]} />
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </GestureDetector>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 16 }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: LAYOUT.maxContentWidth,
    maxHeight: '88%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: { paddingHorizontal: 20, paddingTop: 10, paddingBottom: 12, gap: 12 },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center' },
  content: { paddingHorizontal: 20, gap: 10 },
});
