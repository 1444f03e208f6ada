import { useState } from 'react';

import type { Audit } from '@/domain/audit';
import { type AuditDraft, saveAuditDraft } from '@/services/audits/importAudit';

import { useRefreshAudits } from './useAuditQueries';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

/** Saves `draft` at most once. After a failure it can be saved again. */
export function useSaveDraft(draft: AuditDraft, parent: Audit | undefined) {
  const services = useServices();
  const refreshAudits = useRefreshAudits();
  const [savedAuditId, setSavedAuditId] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);

  const { run, isPending } = useExclusiveAction(async (jobName: string) => {
    if (savedAuditId !== null) return;
    setError(null);
    const auditId = await saveAuditDraft(services, draft, { jobName, parent });
    await refreshAudits();
    setSavedAuditId(auditId);
  }, setError);

  return { save: run, isSaving: isPending, savedAuditId, error };
}
