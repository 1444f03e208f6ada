import type { ReactElement } from 'react';

import { ICON_BY_BAND } from '@/components/results/bandIcons';
import { CardList } from '@/components/ui/CardList';
import { ImageOffIcon } from '@/components/ui/icons';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { Audit } from '@/domain/audit';
import { MAXIMUM_DPI, MINIMUM_DPI, TARGET_DPI } from '@/domain/bands';
import type { PlacementFilter, PlacementQuery } from '@/domain/placementQuery';
import { usePlacementRows } from '@/hooks/usePlacementQueries';
import type { ImageGroup } from '@/services/storage/auditRepository';

import { PlacementRow } from './PlacementRow';

const EMPTY_TEXT: Record<PlacementFilter, { title: string; message: string }> = {
  all: { title: 'No raster images found', message: 'This PDF holds only text and vector artwork.' },
  blocker: { title: 'No blockers', message: `No measured image is below ${MINIMUM_DPI} DPI.` },
  review: {
    title: 'Nothing to review',
    message: `No measured image is from ${MINIMUM_DPI} to below ${TARGET_DPI} DPI.`,
  },
  ok: {
    title: 'Nothing in the OK band',
    message: `No measured image is from ${TARGET_DPI} to ${MAXIMUM_DPI} DPI.`,
  },
  oversampled: {
    title: 'Nothing oversampled',
    message: `No measured image is above ${MAXIMUM_DPI} DPI.`,
  },
  unmeasured: {
    title: 'Nothing needs a visual check',
    message: 'Dotgate measured everything that it found.',
  },
};

interface PlacementListProps {
  audit: Audit;
  query: PlacementQuery;
  isGroupedByImage?: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
  onOpenRow: (row: ImageGroup) => void;
}

export function PlacementList(props: PlacementListProps) {
  const { audit, query, isGroupedByImage = false, header, onOpenRow } = props;
  const paged = usePlacementRows(audit.id, query, isGroupedByImage);
  if (paged.rows === undefined || paged.query.isError) return <QueryFallback query={paged.query} />;

  const { filter } = query;
  return (
    <CardList
      // The key returns the list to its top when the filter changes.
      key={filter}
      rows={paged.rows}
      keyExtractor={(row) => row.lowestPlacement.id}
      renderRow={(row) => (
        <PlacementRow
          audit={audit}
          placement={row.lowestPlacement}
          placementCount={row.placementCount}
          onPress={() => onOpenRow(row)}
        />
      )}
      onEndReached={paged.loadMore}
      onEndReachedThreshold={3}
      ListHeaderComponent={header}
      ListEmptyComponent={
        paged.query.isPlaceholderData ? null : (
          <MessageState
            icon={filter === 'all' ? ImageOffIcon : ICON_BY_BAND[filter]}
            band="unmeasured"
            {...EMPTY_TEXT[filter]}
          />
        )
      }
    />
  );
}
