import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { CircleAlertIcon, CircleCheckIcon } from '@/components/ui/icons';
import { FADE_DURATION_MS, LAYOUT } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/stores/toastStore';

const DURATION_MS_BY_KIND = { confirmation: 3500, error: 10_000 };
const ENTERING = FadeIn.duration(FADE_DURATION_MS);

export function ToastHost() {
  const { colors } = useTheme();
  const { contentInset } = useTabBarLayout();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismissToast, DURATION_MS_BY_KIND[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const isError = toast.kind === 'error';
  const ToastIcon = isError ? CircleAlertIcon : CircleCheckIcon;

  return (
    <Animated.View entering={ENTERING} style={[styles.host, { bottom: contentInset + 4 }]}>
      <Pressable
        role="button"
        aria-label={toast.message}
        accessibilityHint="Dismisses this message"
        onPress={dismissToast}
        style={[
          styles.toast,
          {
            backgroundColor: isError ? colors.destructive : colors.toast,
            boxShadow: `0 6px 16px ${colors.shadow}`,
          },
        ]}
      >
        <ToastIcon size={20} color={colors.onAccent} />
        <AppText variant="label" tone="onAccent" style={styles.message}>
          {toast.message}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignSelf: 'center', width: '92%', maxWidth: 480 },
  toast: {
    minHeight: LAYOUT.minTouchTarget,
    padding: 14,
    borderRadius: LAYOUT.cardRadius,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
});
