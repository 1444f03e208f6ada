import { AnalysisProgress } from '@/components/analysis/AnalysisProgress';
import { JobNameStep } from '@/components/analysis/JobNameStep';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { describeContents } from '@/constants/resultText';
import { useAuditDraft } from '@/hooks/useAuditDraft';
import { useAudit } from '@/hooks/useAuditQueries';
import type { AuditsScreenProps } from '@/navigation/routes';

type Props = AuditsScreenProps<'Analysis'>;

export function AnalysisScreen(props: Props) {
  // Navigating here again changes the parameters, and the new file must not inherit a draft.
  return <Analysis key={props.route.params.file.uri} {...props} />;
}

function Analysis({ route, navigation }: Props) {
  const { file, parentAuditId = null } = route.params;
  const state = useAuditDraft(file);
  const parent = useAudit(parentAuditId);
  const goBack = () => navigation.goBack();

  function openResult(auditId: string): void {
    if (parentAuditId === null) navigation.replace('ProofBoard', { auditId });
    else navigation.replace('Comparison', { oldAuditId: parentAuditId, newAuditId: auditId });
  }

  if (state.status === 'analyzing') return <AnalysisProgress file={file} onCancel={goBack} />;

  if (state.status === 'failed') {
    return (
      <Screen title="Nothing was saved" subtitle={file.name}>
        <ErrorState error={state.error}>
          <Button label="Back" onPress={goBack} />
        </ErrorState>
      </Screen>
    );
  }

  const { pages, placements } = state.draft.analysis;
  return (
    <Screen
      title={parentAuditId === null ? 'Name this job' : 'Name this revision'}
      subtitle={[file.name, describeContents(pages.length, placements.length)]}
      onBack={goBack}
    >
      {parentAuditId !== null && parent.data === undefined ? (
        <QueryFallback query={parent} onBack={goBack} />
      ) : (
        <JobNameStep draft={state.draft} parent={parent.data} onSaved={openResult} />
      )}
    </Screen>
  );
}
