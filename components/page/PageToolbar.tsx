import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon, InfoIcon, ListIcon } from '@/components/ui/icons';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { PREVIEW_CAVEAT } from '@/constants/resultText';
import { LAYOUT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MAX_OUTLINE_COUNT } from '@/services/rendering/pageRegions';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

interface PageToolbarProps {
  pageIndex: number;
  pageCount: number;
  /** Undefined until the page's placements have loaded. */
  placementCount: number | undefined;
  onPageChange: (pageIndex: number) => void;
  onListPress: () => void;
}

function formatPlacementCount(count: number): string {
  return count < MAX_OUTLINE_COUNT
    ? formatCount(count, 'placement')
    : `Lowest ${formatNumber(count)}`;
}

export function PageToolbar(props: PageToolbarProps) {
  const { pageIndex, pageCount, placementCount, onPageChange, onListPress } = props;
  const { colors } = useTheme();
  return (
    <ScreenFooter>
      <View style={styles.controls}>
        <IconButton
          label="Previous page"
          icon={ChevronLeftIcon}
          variant="tinted"
          isDisabled={pageIndex <= 1}
          onPress={() => onPageChange(pageIndex - 1)}
        />
        {placementCount === 0 && (
          <AppText variant="label" tone="textSecondary" style={styles.emptyMessage}>
            No images on this page
          </AppText>
        )}
        {placementCount !== undefined && placementCount > 0 && (
          <Button
            label={formatPlacementCount(placementCount)}
            icon={ListIcon}
            variant="secondary"
            style={styles.listButton}
            onPress={onListPress}
          />
        )}
        <IconButton
          label="Next page"
          icon={ChevronRightIcon}
          variant="tinted"
          isDisabled={pageIndex >= pageCount}
          onPress={() => onPageChange(pageIndex + 1)}
        />
      </View>
      <View style={styles.caveat}>
        <InfoIcon size={14} color={colors.textSecondary} />
        <AppText variant="caption" tone="textSecondary" style={styles.caveatText}>
          {PREVIEW_CAVEAT}
        </AppText>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  listButton: { flex: 1, minHeight: LAYOUT.minTouchTarget, paddingHorizontal: 8 },
  emptyMessage: { flex: 1, textAlign: 'center' },
  caveat: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: LAYOUT.gutter,
  },
  caveatText: { flexShrink: 1 },
});
