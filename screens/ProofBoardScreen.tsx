import { useState } from 'react';

import { AuditLoader } from '@/components/app/AuditLoader';
import { ActionTiles } from '@/components/board/ActionTiles';
import { BandsCard } from '@/components/board/BandsCard';
import { CaveatLine } from '@/components/board/CaveatLine';
import { PagesCard } from '@/components/board/PagesCard';
import { RelatedLinks } from '@/components/board/RelatedLinks';
import { ExportSheet } from '@/components/export/ExportSheet';
import { GateCard } from '@/components/results/GateCard';
import { Button } from '@/components/ui/Button';
import {
  CopyIcon,
  GitCompareArrowsIcon,
  ListIcon,
  NotebookPenIcon,
  ShareIcon,
} from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { describeContents, describeResult } from '@/constants/resultText';
import type { Audit } from '@/domain/audit';
import type { PlacementFilter } from '@/domain/placementQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDuplicateAudit } from '@/hooks/useAuditActions';
import { usePdfPicker } from '@/hooks/usePdfPicker';
import type { AuditsScreenProps } from '@/navigation/routes';
import { resetPlacementListOptions } from '@/stores/placementListStore';

type Props = AuditsScreenProps<'ProofBoard'>;

export function ProofBoardScreen({ route, navigation }: Props) {
  return (
    <AuditLoader auditId={route.params.auditId} title="Proof board">
      {(audit) => <ProofBoard key={audit.id} audit={audit} navigation={navigation} />}
    </AuditLoader>
  );
}

function ProofBoard({ audit, navigation }: { audit: Audit; navigation: Props['navigation'] }) {
  const { id: auditId, lowestPlacement } = audit;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const duplication = useDuplicateAudit(openAudit);
  const pickRevision = usePdfPicker((file) =>
    navigation.navigate('Analysis', { file, parentAuditId: auditId }),
  );
  useAnnouncement(describeResult(audit));

  // The focus checks ignore the second tap of a double tap, which lands during the transition.
  function openAudit(otherAuditId: string): void {
    if (navigation.isFocused()) navigation.push('ProofBoard', { auditId: otherAuditId });
  }

  function duplicate(): void {
    if (navigation.isFocused()) duplication.run(auditId);
  }

  function openPlacements(filter: PlacementFilter): void {
    resetPlacementListOptions(filter);
    navigation.navigate('Placements', { auditId });
  }

  function openPlacementByDpi(paintOrder: number): void {
    const query = { filter: 'all', sort: 'dpi' } as const;
    navigation.navigate('PlacementDetail', { auditId, paintOrder, query });
  }

  const openNotes = () => navigation.navigate('Notes', { auditId });

  return (
    <Screen
      title={audit.jobName}
      subtitle={[audit.sourceFileName, describeContents(audit.pageCount, audit.placementCount)]}
      onBack={() => navigation.goBack()}
    >
      <ScreenContent bottomInset={0}>
        <GateCard
          summary={audit}
          onPress={
            lowestPlacement ? () => openPlacementByDpi(lowestPlacement.paintOrder) : undefined
          }
        />
        <BandsCard bandCounts={audit.bandCounts} onSelectBand={openPlacements} />
        <Button label="Placements" icon={ListIcon} onPress={() => openPlacements('all')} />
        <ActionTiles
          actions={[
            { label: 'Notes', icon: NotebookPenIcon, onPress: openNotes },
            { label: 'Compare', icon: GitCompareArrowsIcon, onPress: pickRevision },
            { label: 'Export', icon: ShareIcon, onPress: () => setIsExportOpen(true) },
            {
              label: 'Duplicate',
              icon: CopyIcon,
              onPress: duplicate,
              isBusy: duplication.isPending,
            },
          ]}
        />
        <PagesCard
          audit={audit}
          onOpenPage={(pageIndex) => navigation.navigate('PageView', { auditId, pageIndex })}
        />
        <RelatedLinks
          audit={audit}
          onOpenNotes={openNotes}
          onOpenAudit={openAudit}
          onOpenComparison={(oldAuditId) =>
            navigation.navigate('Comparison', { oldAuditId, newAuditId: auditId })
          }
        />
      </ScreenContent>
      <CaveatLine />
      {isExportOpen && <ExportSheet audit={audit} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
