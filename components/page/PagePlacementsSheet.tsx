import { useState } from 'react';

import { PlacementRow } from '@/components/placements/PlacementRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet } from '@/components/ui/Sheet';
import type { Audit } from '@/domain/audit';
import type { PlacementFacts } from '@/domain/placement';
import { MAX_OUTLINE_COUNT } from '@/services/rendering/pageRegions';
import { formatNumber } from '@/utils/formatNumbers';

interface PagePlacementsSheetProps {
  audit: Audit;
  pageIndex: number;
  /** Lowest DPI first. */
  placements: readonly PlacementFacts[];
  onPlacementPress: (placement: PlacementFacts) => void;
  onClose: () => void;
}

/** A sheet's content is not virtualized, so rows are added on request. */
const ROW_BATCH_SIZE = 20;

/** Reaches every outline without a gesture, and the placements that have no outline. */
export function PagePlacementsSheet(props: PagePlacementsSheetProps) {
  const { audit, pageIndex, placements, onPlacementPress, onClose } = props;
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  return (
    <Overlay onClose={onClose}>
      <Sheet title={`On page ${formatNumber(pageIndex)}`} onClose={onClose}>
        <AppText variant="caption" tone="textSecondary">
          {placements.length < MAX_OUTLINE_COUNT
            ? 'Lowest DPI first.'
            : `Only the ${formatNumber(MAX_OUTLINE_COUNT)} with the lowest DPI are listed and outlined here. Placements on the proof board has them all.`}
        </AppText>
        <RowCard>
          {placements.slice(0, rowCount).map((placement) => (
            <PlacementRow
              key={placement.paintOrder}
              audit={audit}
              placement={placement}
              onPress={() => onPlacementPress(placement)}
            />
          ))}
        </RowCard>
        {rowCount < placements.length && (
          <Button
            label="Show more"
            variant="secondary"
            onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
          />
        )}
      </Sheet>
    </Overlay>
  );
}
