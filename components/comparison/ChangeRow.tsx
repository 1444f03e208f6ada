import { StyleSheet, View } from 'react-native';

import { PictureRow } from '@/components/placements/PictureRow';
import { BandChip } from '@/components/results/BandChip';
import { AppText } from '@/components/ui/AppText';
import { ArrowRightIcon } from '@/components/ui/icons';
import { SplitRow } from '@/components/ui/SplitRow';
import { getPlacementName, getPlacementTitle } from '@/constants/placementText';
import { BAND_LABELS } from '@/constants/resultText';
import type { Audit } from '@/domain/audit';
import type { ComparisonRow } from '@/domain/comparison';
import type { Placement } from '@/domain/placement';
import { useTheme } from '@/hooks/useTheme';
import { formatDpi } from '@/utils/formatNumbers';

export const CHANGE_LABELS: Record<ComparisonRow['change'], string> = {
  changed: 'Changed',
  added: 'Added',
  removed: 'Removed',
  // An unchanged placement is listed only if it is low.
  same: 'Still low',
};

interface ChangeRowProps {
  row: ComparisonRow;
  oldAudit: Audit;
  newAudit: Audit;
  onOpen: (placement: Placement) => void;
}

function describeBand({ band, minDpi }: Placement): string {
  return minDpi === null ? BAND_LABELS[band] : `${BAND_LABELS[band]} ${formatDpi(minDpi)}`;
}

/** "Changed", or "Changed · was Im1 on page 3" if the name or the page differs. */
function describeChange({ change, outcome, oldPlacement, newPlacement }: ComparisonRow): string {
  if (outcome === 'lowNowUnmeasured' && !newPlacement) return 'Its page is now unreadable';
  if (!oldPlacement || !newPlacement) return CHANGE_LABELS[change];
  const differences = [
    oldPlacement.resourceName !== newPlacement.resourceName && getPlacementName(oldPlacement),
    oldPlacement.pageIndex !== newPlacement.pageIndex && `on page ${oldPlacement.pageIndex}`,
  ].filter(Boolean);
  return CHANGE_LABELS[change] + (differences.length > 0 ? ` · was ${differences.join(' ')}` : '');
}

export function ChangeRow({ row, oldAudit, newAudit, onOpen }: ChangeRowProps) {
  const { colors } = useTheme();
  const placement = row.newPlacement ?? row.oldPlacement;
  if (placement === null) return null;

  const previous = row.change === 'changed' ? row.oldPlacement : null;
  const title = getPlacementTitle(placement);
  const change = describeChange(row);
  const bands = `${previous ? `${describeBand(previous)} to ` : ''}${describeBand(placement)}`;

  return (
    <PictureRow
      audit={row.newPlacement ? newAudit : oldAudit}
      placement={placement}
      label={`${title}, ${change}, ${bands}`}
      onPress={() => onOpen(placement)}
    >
      <SplitRow>
        <AppText variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {change}
        </AppText>
      </SplitRow>
      <View style={styles.bands}>
        {previous && (
          <>
            <BandChip band={previous.band} label={describeBand(previous)} />
            <ArrowRightIcon size={14} color={colors.textSecondary} />
          </>
        )}
        <BandChip band={placement.band} label={describeBand(placement)} />
      </View>
    </PictureRow>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  bands: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
});
