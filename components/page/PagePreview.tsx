import { View } from 'react-native';

import type { Audit } from '@/domain/audit';
import { getDisplaySize } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { usePageGeometry, usePageImage, usePagePlacements } from '@/hooks/usePageQueries';
import { fitSize } from '@/services/rendering/pageRegions';

import { PageDiagram } from './PageDiagram';
import { RenderedImage } from './RenderedImage';

interface PagePreviewProps {
  audit: Audit;
  pageIndex: number;
  maxWidth: number;
  maxHeight: number;
  emphasizedPlacement?: PlacementFacts;
  hasOutlines?: boolean;
}

const NO_PLACEMENTS: readonly PlacementFacts[] = [];
/** Reserves space until the page's geometry has loaded. */
const A4_SIZE = { width: 210, height: 297 };

/** A saved page: its diagram at once, and the rendered page beneath the outlines when ready. */
export function PagePreview({
  audit,
  pageIndex,
  maxWidth,
  maxHeight,
  emphasizedPlacement,
  hasOutlines = true,
}: PagePreviewProps) {
  const { data: page } = usePageGeometry(audit.id, pageIndex);
  const { data: placements } = usePagePlacements(audit.id, pageIndex, hasOutlines);
  const size = fitSize(page ? getDisplaySize(page) : A4_SIZE, {
    width: maxWidth,
    height: maxHeight,
  });
  const { data: imageUri } = usePageImage(audit, pageIndex, page ? { size } : null);

  if (!page) return <View style={size} />;
  return (
    <PageDiagram
      page={page}
      placements={hasOutlines && placements ? placements : NO_PLACEMENTS}
      maxWidth={maxWidth}
      maxHeight={maxHeight}
      emphasizedPlacement={emphasizedPlacement}
    >
      <RenderedImage uri={imageUri} />
    </PageDiagram>
  );
}
