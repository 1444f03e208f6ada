import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LAYOUT } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { type RenderErrorCode, toRenderError } from '@/services/rendering/pageRenderer';

const RENDER_ERROR_MESSAGES: Record<RenderErrorCode, string> = {
  timeout: 'This page took too long to draw.',
  byteBudgetExceeded: 'This page needs more of the file than Dotgate can load for a preview.',
  sourceMissing: 'The saved copy of this PDF is missing. Import it again to see its pages.',
  processTerminated: 'The preview stopped, probably because the device ran low on memory.',
  renderFailed: 'This page could not be drawn.',
};

/** The message does not scroll, so it must fit in the viewport of a small phone. */
const MAX_FONT_SCALE = 1.3;

interface RenderStatusProps {
  isRendering: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** Floats over the page, so that it appears without moving or resizing it. */
export function RenderStatus({ isRendering, error, onRetry }: RenderStatusProps) {
  const { colors } = useTheme();
  const message = error && !isRendering ? RENDER_ERROR_MESSAGES[toRenderError(error).code] : null;
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      {isRendering && (
        <Card style={styles.progress}>
          <ActivityIndicator size={16} color={colors.primary} />
          <AppText variant="label" tone="textSecondary">
            Drawing the page…
          </AppText>
        </Card>
      )}
      {message !== null && (
        <Card style={[styles.error, { boxShadow: `0 4px 16px ${colors.shadow}` }]}>
          <View accessible role="alert" style={styles.message}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {message}
            </AppText>
            <AppText variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Results are not affected.
            </AppText>
          </View>
          <Button
            label="Try again"
            variant="secondary"
            style={styles.retryButton}
            onPress={onRetry}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 8, right: 8, top: 8, pointerEvents: 'box-none' },
  progress: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 7,
    paddingHorizontal: 12,
    pointerEvents: 'none',
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingLeft: 12 },
  message: { flex: 1 },
  retryButton: { minHeight: LAYOUT.minTouchTarget, paddingHorizontal: 12 },
});
