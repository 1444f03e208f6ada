import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { ZoomInIcon, ZoomOutIcon } from '@/components/ui/icons';
import type { Audit } from '@/domain/audit';
import type { PageGeometry } from '@/domain/page';
import { getDisplaySize, type Size } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { usePageImage } from '@/hooks/usePageQueries';
import { useTheme } from '@/hooks/useTheme';
import { fitSize } from '@/services/rendering/pageRegions';

import { findPlacementAt } from './hitTest';
import { OutlineOverlay } from './OutlineOverlay';
import { PageDiagram } from './PageDiagram';
import { RenderedImage } from './RenderedImage';
import { RenderStatus } from './RenderStatus';
import { usePageZoom } from './usePageZoom';
import { ZoomedLayer } from './ZoomedLayer';
import {
  getVisibleRegion,
  getZoomedSize,
  NO_ZOOM,
  PAGE_MARGIN,
  scaleSize,
  type Zoom,
  type ZoomLayout,
} from './zoomGeometry';

interface ZoomablePageProps {
  audit: Audit;
  page: PageGeometry;
  /** The placements to outline, worst first. */
  placements: readonly PlacementFacts[];
  emphasizedPlacement: PlacementFacts | undefined;
  viewportSize: Size;
  onPlacementPress: (placement: PlacementFacts) => void;
}

/** Renders the part of the page that is visible at `zoom`, at the screen's resolution. */
function useZoomedTile(audit: Audit, pageIndex: number, zoom: Zoom, layout: ZoomLayout) {
  const region = getVisibleRegion(zoom, layout);
  const size = getZoomedSize(region, layout.pageSize, zoom.scale);
  const image = usePageImage(audit, pageIndex, zoom.scale > 1 ? { region, size } : null);
  return { key: JSON.stringify(zoom), image, region, scale: zoom.scale };
}

export function ZoomablePage({
  audit,
  page,
  placements,
  emphasizedPlacement,
  viewportSize,
  onPlacementPress,
}: ZoomablePageProps) {
  const { colors } = useTheme();
  const layout = useMemo(() => {
    const pageSize = fitSize(getDisplaySize(page), {
      width: viewportSize.width - 2 * PAGE_MARGIN,
      height: viewportSize.height - 2 * PAGE_MARGIN,
    });
    return { viewportSize, pageSize };
  }, [page, viewportSize]);
  const { pageSize } = layout;

  const { gesture, zoomStyle, settledZoom, previousZoom, toggleZoom } = usePageZoom(
    layout,
    (point, scale) => {
      const targets = emphasizedPlacement ? [emphasizedPlacement, ...placements] : placements;
      const placement = findPlacementAt(point, targets, page, scaleSize(pageSize, scale));
      if (placement) onPlacementPress(placement);
    },
  );
  const isZoomed = settledZoom.scale > 1;

  const pageImage = usePageImage(audit, page.pageIndex, { size: pageSize });
  const tile = useZoomedTile(audit, page.pageIndex, settledZoom, layout);
  // The previous tile keeps most of the viewport sharp while the current one renders.
  const previousTile = useZoomedTile(
    audit,
    page.pageIndex,
    isZoomed ? previousZoom : NO_ZOOM,
    layout,
  );
  const visibleTiles = isZoomed ? [previousTile, tile] : [];
  const neededImages = isZoomed ? [pageImage, tile.image] : [pageImage];
  const failedImages = neededImages.filter((image) => image.isError);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Preview of page ${page.pageIndex}`}
          collapsable={false}
          style={styles.viewport}
        >
          <Animated.View aria-hidden style={[styles.page, pageSize, zoomStyle]}>
            <PageDiagram
              page={page}
              placements={placements}
              maxWidth={pageSize.width}
              maxHeight={pageSize.height}
              hasStrokes={false}
            >
              <RenderedImage uri={pageImage.data} />
            </PageDiagram>
            {visibleTiles.map(({ key, image, region, scale }) => (
              <ZoomedLayer key={key} region={region} pageSize={pageSize} scale={scale}>
                <RenderedImage uri={image.data} />
              </ZoomedLayer>
            ))}
            <OutlineOverlay
              page={page}
              placements={placements}
              emphasizedPlacement={emphasizedPlacement}
              zoom={settledZoom}
              layout={layout}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.zoomButton, { boxShadow: `0 2px 8px ${colors.shadow}` }]}>
        <IconButton
          label={isZoomed ? 'Fit the page' : 'Zoom in'}
          icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
          variant="onCard"
          onPress={toggleZoom}
        />
      </View>
      <RenderStatus
        isRendering={neededImages.some((image) => image.isFetching)}
        error={failedImages[0]?.error ?? null}
        onRetry={() => failedImages.forEach((image) => void image.refetch())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: 8, bottom: 8, borderRadius: 13 },
});
