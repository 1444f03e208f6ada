import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { FilterChips } from '@/components/ui/FilterChips';
import { EqualIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import type { Audit } from '@/domain/audit';
import type { Comparison, ComparisonRow } from '@/domain/comparison';
import type { Placement } from '@/domain/placement';

import { CHANGE_LABELS, ChangeRow } from './ChangeRow';
import { ComparisonSummary } from './ComparisonSummary';

type ChangeFilter = 'all' | Exclude<ComparisonRow['change'], 'same'>;

const LISTED_CHANGES = ['changed', 'added', 'removed'] as const;

interface ComparisonResultProps {
  oldAudit: Audit;
  newAudit: Audit;
  comparison: Comparison;
  onOpenPlacement: (placement: Placement) => void;
}

export function ComparisonResult({ onOpenPlacement, ...props }: ComparisonResultProps) {
  const { oldAudit, newAudit, comparison } = props;
  const { listedRows, changeCounts, isIdentical } = comparison;
  const [filter, setFilter] = useState<ChangeFilter>('all');
  const rows = useMemo(
    () => (filter === 'all' ? listedRows : listedRows.filter(({ change }) => change === filter)),
    [listedRows, filter],
  );
  const changeOptions = LISTED_CHANGES.filter((change) => changeCounts[change] > 0).map(
    (change) => ({ value: change, label: CHANGE_LABELS[change], count: changeCounts[change] }),
  );

  return (
    <CardList
      bottomInset={0}
      rows={rows}
      keyExtractor={(row) => row.key}
      renderRow={(row) => (
        <ChangeRow row={row} oldAudit={oldAudit} newAudit={newAudit} onOpen={onOpenPlacement} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {changeOptions.length === 0 && (
            <NoChangesCard isIdentical={isIdentical} hasLowRows={listedRows.length > 0} />
          )}
          <ComparisonSummary {...props} />
          {changeOptions.length > 0 && (
            <FilterChips<ChangeFilter>
              options={[{ value: 'all', label: 'All', count: listedRows.length }, ...changeOptions]}
              selectedValue={filter}
              onSelect={setFilter}
            />
          )}
        </View>
      }
    />
  );
}

function NoChangesCard({ isIdentical, hasLowRows }: { isIdentical: boolean; hasLowRows: boolean }) {
  const explanation = isIdentical
    ? 'Both files place the same images at the same sizes. If you expected a change, check that you picked the revised file.'
    : 'Some images were moved or replaced, but every placement kept its DPI.';
  return (
    <Card accessible style={styles.noChanges}>
      <IconTile icon={EqualIcon} />
      <View style={styles.noChangesText}>
        <AppText variant="strong">
          {isIdentical ? 'The images are identical' : 'No change in resolution'}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {explanation}
          {hasLowRows && ' The ones below are still low.'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: 6 },
  noChanges: { flexDirection: 'row', gap: 12, marginBottom: 4 },
  noChangesText: { flex: 1 },
});
