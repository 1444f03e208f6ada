import { AuditLoader } from '@/components/app/AuditLoader';
import { PlacementList } from '@/components/placements/PlacementList';
import { Screen } from '@/components/ui/Screen';
import { FILTER_LABELS } from '@/constants/resultText';
import type { AuditsScreenProps } from '@/navigation/routes';

const TITLE = 'Uses of this image';

export function ImagePlacementsScreen({ route, navigation }: AuditsScreenProps<'ImagePlacements'>) {
  const { auditId, query } = route.params;
  const filterNotes = query.filter === 'all' ? [] : [`${FILTER_LABELS[query.filter]} only`];
  return (
    <AuditLoader auditId={auditId} title={TITLE}>
      {(audit) => (
        <Screen
          title={TITLE}
          subtitle={[audit.jobName, ...filterNotes]}
          onBack={() => navigation.goBack()}
        >
          <PlacementList
            audit={audit}
            query={query}
            onOpenRow={({ lowestPlacement: { paintOrder } }) =>
              navigation.navigate('PlacementDetail', { auditId, paintOrder, query })
            }
          />
        </Screen>
      )}
    </AuditLoader>
  );
}
