import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/theme';

interface RenderedImageProps {
  /** Undefined until the image has rendered. */
  uri: string | undefined;
}

/** Fills its parent, and fades in over whatever lies beneath it. */
export function RenderedImage({ uri }: RenderedImageProps) {
  const isMotionReduced = useReducedMotion();
  if (uri === undefined) return null;
  return (
    <Image
      testID="rendered-image"
      source={{ uri }}
      // A recycled list row must not show its previous image while this one loads.
      recyclingKey={uri}
      contentFit="fill"
      // A copy in expo-image's disk cache would outlive its audit.
      cachePolicy="memory"
      // A zoomed page needs more pixels than its layout size.
      allowDownscaling={false}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
