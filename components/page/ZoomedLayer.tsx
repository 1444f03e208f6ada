import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/pageProjection';
import type { PageRegion } from '@/services/rendering/pageRenderer';

import { getZoomedSize } from './zoomGeometry';

interface ZoomedLayerProps {
  region: PageRegion;
  pageSize: Size;
  scale: number;
  children: ReactNode;
}

/**
 * Covers `region` of a page. It is laid out at its zoomed size and scaled back down, so that its
 * content is drawn pixel for pixel, not enlarged, when the page is zoomed to `scale`.
 */
export function ZoomedLayer({ region, pageSize, scale, children }: ZoomedLayerProps) {
  const size = getZoomedSize(region, pageSize, scale);
  // A view scales about its center, so the translation positions that.
  const transform = [
    { translateX: (region.x + region.width / 2) * pageSize.width - size.width / 2 },
    { translateY: (region.y + region.height / 2) * pageSize.height - size.height / 2 },
    { scale: 1 / scale },
  ];
  return <View style={[styles.layer, size, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
});
