import { useState } from 'react';

import { PagePlacementsSheet } from '@/components/page/PagePlacementsSheet';
import { PageToolbar } from '@/components/page/PageToolbar';
import { PageViewport } from '@/components/page/PageViewport';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import { IconButton } from '@/components/ui/IconButton';
import { SquareDashedIcon, SquareOffIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { getDisplaySize } from '@/domain/pageProjection';
import type { PlacementFacts } from '@/domain/placement';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAudit } from '@/hooks/useAuditQueries';
import { usePageGeometry, usePagePlacements, usePlacement } from '@/hooks/usePageQueries';
import type { AuditsScreenProps } from '@/navigation/routes';
import { useUnits } from '@/stores/settingsStore';
import { formatNumber, formatPlacedSize } from '@/utils/formatNumbers';

const NO_PLACEMENTS: readonly PlacementFacts[] = [];

export function PageViewScreen({ route, navigation }: AuditsScreenProps<'PageView'>) {
  const { auditId, pageIndex, paintOrder } = route.params;
  const units = useUnits();
  const [hasOutlines, setHasOutlines] = useState(true);
  const [isListOpen, setIsListOpen] = useState(false);

  const auditQuery = useAudit(auditId);
  const pageQuery = usePageGeometry(auditId, pageIndex);
  const placementsQuery = usePagePlacements(auditId, pageIndex);
  const { data: emphasizedPlacement } = usePlacement(auditId, paintOrder);
  const { data: audit } = auditQuery;
  const { data: page } = pageQuery;
  const { data: placements } = placementsQuery;

  const title = audit
    ? `Page ${formatNumber(pageIndex)} of ${formatNumber(audit.pageCount)}`
    : `Page ${formatNumber(pageIndex)}`;
  useAnnouncement(audit ? title : null);

  const failedQuery = [auditQuery, pageQuery, placementsQuery].find((query) => query.isError);
  if (!audit || failedQuery) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryFallback query={failedQuery ?? auditQuery} onBack={navigation.goBack} />
      </Screen>
    );
  }

  function openPlacement(placement: PlacementFacts) {
    setIsListOpen(false);
    // Returns to a detail screen that is already open, so that the stack does not grow. Merging
    // keeps its Previous and Next list, which only its own placement is known to be in.
    navigation.navigate(
      'PlacementDetail',
      { auditId, paintOrder: placement.paintOrder },
      { pop: true, merge: placement.paintOrder === paintOrder },
    );
  }

  const pageSize = page && getDisplaySize(page);
  const isEmphasisShown = hasOutlines && emphasizedPlacement?.pageIndex === pageIndex;
  return (
    <Screen
      title={title}
      // The space holds the line's height while the next page loads.
      subtitle={pageSize ? formatPlacedSize(pageSize.width, pageSize.height, units) : ' '}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          label={hasOutlines ? 'Hide outlines' : 'Show outlines'}
          icon={hasOutlines ? SquareDashedIcon : SquareOffIcon}
          onPress={() => setHasOutlines(!hasOutlines)}
        />
      }
    >
      <PageViewport>
        {(viewportSize) =>
          page && (
            <ZoomablePage
              // Another page, or a turned device, starts unzoomed.
              key={`${pageIndex}/${viewportSize.width}`}
              audit={audit}
              page={page}
              placements={hasOutlines && placements ? placements : NO_PLACEMENTS}
              emphasizedPlacement={isEmphasisShown ? emphasizedPlacement : undefined}
              viewportSize={viewportSize}
              onPlacementPress={openPlacement}
            />
          )
        }
      </PageViewport>
      <PageToolbar
        pageIndex={pageIndex}
        pageCount={audit.pageCount}
        placementCount={placements?.length}
        onPageChange={(newIndex) => navigation.setParams({ pageIndex: newIndex })}
        onListPress={() => setIsListOpen(true)}
      />
      {isListOpen && placements && (
        <PagePlacementsSheet
          audit={audit}
          pageIndex={pageIndex}
          placements={placements}
          onPlacementPress={openPlacement}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}
