import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '@/components/ui/icons';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { PlacementFilter } from '@/domain/placementQuery';
import type { PlacementPosition } from '@/services/storage/auditRepository';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

const NOUN_BY_FILTER: Record<PlacementFilter, string> = {
  all: 'placement',
  blocker: 'blocker',
  review: 'review item',
  ok: 'OK placement',
  oversampled: 'oversampled placement',
  unmeasured: 'visual check',
};

interface PlacementPagerProps {
  position: PlacementPosition;
  filter: PlacementFilter;
  onSelect: (paintOrder: number) => void;
}

export function PlacementPager({ position, filter, onSelect }: PlacementPagerProps) {
  const { index, totalCount, previousPaintOrder, nextPaintOrder } = position;
  return (
    <ScreenFooter hasDivider>
      <View style={styles.row}>
        <IconButton
          label="Previous placement"
          icon={ChevronLeftIcon}
          variant="tinted"
          isDisabled={previousPaintOrder === null}
          onPress={() => previousPaintOrder !== null && onSelect(previousPaintOrder)}
        />
        <AppText variant="number" maxFontSizeMultiplier={1.4} style={styles.position}>
          {formatNumber(index + 1)} of {formatCount(totalCount, NOUN_BY_FILTER[filter])}
        </AppText>
        <IconButton
          label="Next placement"
          icon={ChevronRightIcon}
          variant="tinted"
          isDisabled={nextPaintOrder === null}
          onPress={() => nextPaintOrder !== null && onSelect(nextPaintOrder)}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  position: { flex: 1, textAlign: 'center' },
});
