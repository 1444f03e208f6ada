import { AuditLoader } from '@/components/app/AuditLoader';
import { ComparisonResult } from '@/components/comparison/ComparisonResult';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useComparison } from '@/hooks/usePlacementQueries';
import type { AuditsScreenProps } from '@/navigation/routes';

const TITLE = 'Compare';

export function ComparisonScreen({ route, navigation }: AuditsScreenProps<'Comparison'>) {
  const { oldAuditId, newAuditId } = route.params;
  const comparison = useComparison(oldAuditId, newAuditId);
  const goBack = () => navigation.goBack();

  return (
    <AuditLoader auditId={oldAuditId} title={TITLE}>
      {(oldAudit) => (
        <AuditLoader auditId={newAuditId} title={TITLE}>
          {(newAudit) => (
            <Screen
              title={TITLE}
              subtitle={[oldAudit.sourceFileName, `→ ${newAudit.sourceFileName}`]}
              onBack={goBack}
            >
              {comparison.data ? (
                <ComparisonResult
                  oldAudit={oldAudit}
                  newAudit={newAudit}
                  comparison={comparison.data}
                  onOpenPlacement={({ auditId, paintOrder }) =>
                    navigation.navigate('PlacementDetail', { auditId, paintOrder })
                  }
                />
              ) : (
                <QueryFallback query={comparison} loadingLabel="Comparing…" onBack={goBack} />
              )}
              <ScreenFooter hasDivider>
                <Button
                  label="Open the new proof board"
                  variant="secondary"
                  onPress={() => navigation.popTo('ProofBoard', { auditId: newAuditId })}
                />
              </ScreenFooter>
            </Screen>
          )}
        </AuditLoader>
      )}
    </AuditLoader>
  );
}
