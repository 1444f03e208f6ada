import { skipToken, useQuery } from '@tanstack/react-query';
import { PixelRatio } from 'react-native';

import type { Audit } from '@/domain/audit';
import type { Size } from '@/domain/pageProjection';
import { MAX_OUTLINE_COUNT } from '@/services/rendering/pageRegions';
import type { PageRegion } from '@/services/rendering/pageRenderer';

import { useServices } from './useServices';

/** Image sizes are rounded up to a multiple of this, so that similar views share a cache entry. */
const EDGE_PIXEL_STEP = 64;

export function usePageGeometry(auditId: string, pageIndex: number) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: ['audit', auditId, 'page', pageIndex],
    queryFn: () => auditRepository.getPage(auditId, pageIndex),
    staleTime: Infinity,
  });
}

export function usePagePlacements(auditId: string, pageIndex: number, isEnabled = true) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: ['audit', auditId, 'pagePlacements', pageIndex],
    queryFn: () => auditRepository.listPagePlacements(auditId, pageIndex, MAX_OUTLINE_COUNT),
    staleTime: Infinity,
    enabled: isEnabled,
  });
}

/** The query stays pending without a `paintOrder`. */
export function usePlacement(auditId: string, paintOrder: number | undefined) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: ['audit', auditId, 'placement', paintOrder],
    queryFn:
      paintOrder === undefined
        ? skipToken
        : () => auditRepository.getPlacement(auditId, paintOrder),
    staleTime: Infinity,
  });
}

export interface PageImageView {
  /** The whole page if omitted. */
  region?: PageRegion;
  /** The image's size on screen, in points. */
  size: Size;
}

/** Resolves to the URI of a rendered image. Unmounting, or a new `view`, cancels the request. */
export function usePageImage(audit: Audit, pageIndex: number, view: PageImageView | null) {
  const { pageRenderer } = useServices();
  const edgePixels = view ? Math.max(view.size.width, view.size.height) * PixelRatio.get() : 0;
  const request = {
    storedFileName: audit.storedFileName,
    pageIndex,
    region: view?.region,
    maxEdgePixels: Math.ceil(edgePixels / EDGE_PIXEL_STEP) * EDGE_PIXEL_STEP,
  };
  return useQuery({
    queryKey: ['audit', audit.id, 'pageImage', request],
    queryFn:
      edgePixels > 0
        ? async ({ signal }) => (await pageRenderer.renderPage(request, signal)).uri
        : skipToken,
    retry: false,
    staleTime: Infinity,
    // The renderer may evict the file, so a URI is kept only while it is displayed.
    gcTime: 0,
  });
}
