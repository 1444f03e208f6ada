import { StyleSheet, View } from 'react-native';

import { AuditLoader } from '@/components/app/AuditLoader';
import { ListOptions } from '@/components/placements/ListOptions';
import { PlacementList } from '@/components/placements/PlacementList';
import { FilterChips } from '@/components/ui/FilterChips';
import { Screen } from '@/components/ui/Screen';
import { FILTER_LABELS } from '@/constants/resultText';
import { LAYOUT } from '@/constants/theme';
import { PLACEMENT_FILTERS } from '@/domain/placementQuery';
import type { AuditsScreenProps } from '@/navigation/routes';
import type { ImageGroup } from '@/services/storage/auditRepository';
import { setPlacementListOptions, usePlacementListStore } from '@/stores/placementListStore';

const TITLE = 'Placements';

export function PlacementsScreen({ route, navigation }: AuditsScreenProps<'Placements'>) {
  const { auditId } = route.params;
  const { filter, sort, isGroupedByImage } = usePlacementListStore();
  const query = { filter, sort };

  function openRow({ imageKey, placementCount, lowestPlacement: { paintOrder } }: ImageGroup) {
    if (placementCount === 1)
      navigation.navigate('PlacementDetail', { auditId, paintOrder, query });
    else navigation.navigate('ImagePlacements', { auditId, query: { ...query, imageKey } });
  }

  return (
    <AuditLoader auditId={auditId} title={TITLE}>
      {(audit) => (
        <Screen title={TITLE} subtitle={audit.jobName} onBack={() => navigation.goBack()}>
          <View style={styles.filters}>
            <FilterChips
              options={PLACEMENT_FILTERS.map((value) => ({
                value,
                label: FILTER_LABELS[value],
                count: value === 'all' ? audit.placementCount : audit.bandCounts[value],
              }))}
              selectedValue={filter}
              onSelect={(value) => setPlacementListOptions({ filter: value })}
            />
          </View>
          <PlacementList
            audit={audit}
            query={query}
            isGroupedByImage={isGroupedByImage}
            header={<ListOptions />}
            onOpenRow={openRow}
          />
        </Screen>
      )}
    </AuditLoader>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: LAYOUT.gutter, paddingBottom: 2 },
});
