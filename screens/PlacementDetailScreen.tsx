import { AuditLoader } from '@/components/app/AuditLoader';
import { AdviceCards } from '@/components/detail/AdviceCards';
import { listPlacementFacts } from '@/components/detail/listPlacementFacts';
import { PictureCard } from '@/components/detail/PictureCard';
import { ResolutionCard } from '@/components/detail/ResolutionCard';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronDownIcon, ChevronUpIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { getPlacementTitle } from '@/constants/placementText';
import type { Audit } from '@/domain/audit';
import type { PlacementFilter, PlacementQuery } from '@/domain/placementQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePlacementDetail } from '@/hooks/usePlacementQueries';
import type { AuditsScreenProps } from '@/navigation/routes';
import type { PlacementPosition } from '@/services/storage/auditRepository';
import { useUnits } from '@/stores/settingsStore';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

type Props = AuditsScreenProps<'PlacementDetail'>;

const FALLBACK_TITLE = 'Placement';
const DEFAULT_QUERY: PlacementQuery = { filter: 'all', sort: 'page' };
const NOUN_BY_FILTER: Record<PlacementFilter, string> = {
  all: 'placement',
  blocker: 'blocker',
  review: 'review item',
  ok: 'OK placement',
  oversampled: 'oversampled placement',
  unmeasured: 'visual check',
};

/** "1 of 3 blockers". */
function describePosition({ index, totalCount }: PlacementPosition, filter: PlacementFilter) {
  return `${formatNumber(index + 1)} of ${formatCount(totalCount, NOUN_BY_FILTER[filter])}`;
}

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
  const steps = [
    { label: 'Previous placement', icon: ChevronUpIcon, target: position?.previousPaintOrder },
    { label: 'Next placement', icon: ChevronDownIcon, target: position?.nextPaintOrder },
  ];

  function openPage(): void {
    const { pageIndex } = placement;
    navigation.navigate('PageView', { auditId, pageIndex, paintOrder }, { pop: true });
  }

  return (
    <Screen
      title={getPlacementTitle(placement)}
      subtitle={position ? describePosition(position, query.filter) : undefined}
      onBack={goBack}
      headerActions={
        position?.totalCount !== 1 &&
        steps.map(({ label, icon, target = null }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            isDisabled={target === null}
            onPress={() => target !== null && navigation.setParams({ paintOrder: target })}
          />
        ))
      }
    >
      <ScreenContent>
        <PictureCard audit={audit} placement={placement} onOpenPage={openPage} />
        <ResolutionCard placement={placement} />
        <AdviceCards placement={placement} />
        <RowCard>
          {listPlacementFacts(placement, otherPageIndexes, units).map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </RowCard>
      </ScreenContent>
    </Screen>
  );
}
