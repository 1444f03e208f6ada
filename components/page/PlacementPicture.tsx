import { StyleSheet, View } from 'react-native';

import { ImageIcon } from '@/components/ui/icons';
import type { Audit } from '@/domain/audit';
import type { PageGeometry } from '@/domain/page';
import type { Size } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { type PageImageView, usePageGeometry, usePageImage } from '@/hooks/usePageQueries';
import { useTheme } from '@/hooks/useTheme';
import {
  cropRegionToFrame,
  fitSize,
  getPlacementRegion,
  getRegionSize,
} from '@/services/rendering/pageRegions';

import { RenderedImage } from './RenderedImage';

interface PlacementPictureProps {
  audit: Audit;
  placement: PlacementFacts;
  width: number;
  height: number;
  contentFit: 'cover' | 'contain';
}

const CORNER_RADIUS = 10;
const MAX_ICON_SIZE = 36;
/** Keeps a hairline strip visible. */
const MIN_EDGE_LENGTH = 4;

function getPictureView(
  { placement, width, height, contentFit }: PlacementPictureProps,
  page: PageGeometry,
): PageImageView | null {
  const frameSize: Size = { width, height };
  const region = getPlacementRegion(placement.matrix, page);
  if (region === null) return null;
  return contentFit === 'cover'
    ? { region: cropRegionToFrame(region, page, frameSize), size: frameSize }
    : { region, size: fitSize(getRegionSize(region, page), frameSize) };
}

/** The placement cropped from its rendered page, over a tile in its band's tint. */
export function PlacementPicture(props: PlacementPictureProps) {
  const { audit, placement, width, height } = props;
  const { colors, bands } = useTheme();
  const { data: page } = usePageGeometry(audit.id, placement.pageIndex);
  const view = page ? getPictureView(props, page) : null;
  const { data: imageUri } = usePageImage(audit, placement.pageIndex, view);

  const size = view?.size ?? { width, height };
  const { tint, text } = bands[placement.band];
  const iconSize = Math.min(MAX_ICON_SIZE, size.width * 0.45, size.height * 0.45);
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <View style={[styles.tile, size, { backgroundColor: tint }]}>
        <ImageIcon size={iconSize} color={text} />
        <RenderedImage uri={imageUri} />
        {imageUri !== undefined && <View style={[styles.border, { borderColor: colors.shadow }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  tile: {
    minWidth: MIN_EDGE_LENGTH,
    minHeight: MIN_EDGE_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  // Separates a white picture from a white card.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
