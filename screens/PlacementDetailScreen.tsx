import { AuditLoader } from '@/components/app/AuditLoader';
import { AdviceCards } from '@/components/detail/AdviceCards';
import { listPlacementFacts } from '@/components/detail/listPlacementFacts';
import { PictureCard } from '@/components/detail/PictureCard';
import { PlacementPager } from '@/components/detail/PlacementPager';
import { ResolutionCard } from '@/components/detail/ResolutionCard';
import { FactRow } from '@/components/ui/FactRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { getPlacementTitle } from '@/constants/placementText';
import type { Audit } from '@/domain/audit';
import type { PlacementQuery } from '@/domain/placementQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlacementDetail } from '@/hooks/usePlacementQueries';
import type { AuditsScreenProps } from '@/navigation/routes';
import { useUnits } from '@/stores/settingsStore';

type Props = AuditsScreenProps<'PlacementDetail'>;

const FALLBACK_TITLE = 'Placement';
const DEFAULT_QUERY: PlacementQuery = { filter: 'all', sort: 'page' };

export function PlacementDetailScreen(props: Props) {
  return (
    <AuditLoader auditId={props.route.params.auditId} title={FALLBACK_TITLE}>
      {(audit) => <PlacementDetail audit={audit} {...props} />}
    </AuditLoader>
  );
}

function PlacementDetail({ audit, route, navigation }: Props & { audit: Audit }) {
  const { auditId, paintOrder, query = DEFAULT_QUERY } = route.params;
  const units = useUnits();
  const detail = usePlacementDetail(auditId, paintOrder, query);
  const goBack = () => navigation.goBack();
  useAnnouncement(detail.data ? getPlacementTitle(detail.data.placement) : null);

  if (detail.data === undefined) {
    return (
      <Screen title={FALLBACK_TITLE} onBack={goBack}>
        <QueryFallback query={detail} onBack={goBack} />
      </Screen>
    );
  }

  const { placement, position, otherPageIndexes } = detail.data;
  const hasPager = position !== null && position.totalCount > 1;

  function openPage(): void {
    const { pageIndex } = placement;
    navigation.navigate('PageView', { auditId, pageIndex, paintOrder }, { pop: true });
  }

  return (
    <Screen title={getPlacementTitle(placement)} subtitle={audit.jobName} onBack={goBack}>
      <ScreenContent bottomInset={hasPager ? 0 : undefined}>
        <PictureCard audit={audit} placement={placement} onOpenPage={openPage} />
        <ResolutionCard placement={placement} />
        <AdviceCards placement={placement} />
        <RowCard>
          {listPlacementFacts(placement, otherPageIndexes, units).map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </RowCard>
      </ScreenContent>
      {hasPager && (
        <PlacementPager
          position={position}
          filter={query.filter}
          onSelect={(target) => navigation.setParams({ paintOrder: target })}
        />
      )}
    </Screen>
  );
}
