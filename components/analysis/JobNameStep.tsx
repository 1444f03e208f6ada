import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { GateCard } from '@/components/results/GateCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormContent } from '@/components/ui/FormContent';
import { Overlay } from '@/components/ui/Overlay';
import { TextField } from '@/components/ui/TextField';
import { describeResult } from '@/constants/resultText';
import { type Audit, hasNoRasterImages } from '@/domain/audit';
import {
  createDefaultJobName,
  createRevisionJobName,
  MAX_JOB_NAME_LENGTH,
  parseJobName,
} from '@/domain/jobName';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import type { AuditDraft } from '@/services/audits/importAudit';
import { describeError } from '@/services/errorMessages';

import { NoImagesCard } from './NoImagesCard';

interface JobNameStepProps {
  draft: AuditDraft;
  /** The audit of which this file is the next revision. */
  parent: Audit | undefined;
  onSaved: (auditId: string) => void;
}

export function JobNameStep({ draft, parent, onSaved }: JobNameStepProps) {
  const navigation = useNavigation();
  const defaultName = parent
    ? createRevisionJobName(parent.jobName, parent.revision + 1)
    : createDefaultJobName(draft.sourceFileName);
  const [text, setText] = useState(defaultName);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);
  const { save, isSaving, savedAuditId, error } = useSaveDraft(draft, parent);
  const jobName = parseJobName(text);
  useAnnouncement(`Measured. ${describeResult(draft.summary)}`);

  usePreventRemove(savedAuditId === null && (isSaving || text !== defaultName), ({ data }) => {
    if (!isSaving) setPendingExit(data.action);
  });

  // An effect runs after `usePreventRemove` has seen `savedAuditId`, so it permits the navigation.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedAuditId !== null) reportSaved(savedAuditId);
  }, [savedAuditId]);

  function submit(): void {
    if (jobName !== null) save(jobName);
  }

  return (
    <FormContent>
      {hasNoRasterImages(draft.analysis.placements) ? (
        <NoImagesCard summary={draft.summary} />
      ) : (
        <GateCard summary={draft.summary} />
      )}
      <TextField
        label="Job name"
        value={text}
        onChangeText={setText}
        maxLength={MAX_JOB_NAME_LENGTH}
        errorMessage={jobName === null ? 'Enter a job name to save this audit.' : undefined}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {error !== null && (
        <Callout
          severity="error"
          message={`The audit was not saved. ${describeError(error).message}`}
        />
      )}
      <Button
        label={parent ? 'Save and compare' : 'Save audit'}
        isBusy={isSaving}
        onPress={submit}
      />
      {pendingExit && (
        <Overlay onClose={() => setPendingExit(null)}>
          <ConfirmDialog
            title="Discard this audit?"
            message="It has not been saved. You can import the PDF again at any time."
            confirmLabel="Discard"
            onConfirm={() => {
              setPendingExit(null);
              navigation.dispatch(pendingExit);
            }}
            onCancel={() => setPendingExit(null)}
          />
        </Overlay>
      )}
    </FormContent>
  );
}
