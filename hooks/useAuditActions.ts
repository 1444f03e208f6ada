import { deleteAllAudits, deleteAudit } from '@/services/audits/deleteAudit';
import { duplicateAudit } from '@/services/audits/duplicateAudit';
import { showConfirmation, showError } from '@/stores/toastStore';

import { useRefreshAudits } from './useAuditQueries';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

export function useDuplicateAudit(onDuplicated: (copyId: string) => void) {
  const services = useServices();
  const refreshAudits = useRefreshAudits();
  return useExclusiveAction(
    async (auditId: string) => {
      const copyId = await duplicateAudit(services, auditId);
      await refreshAudits();
      showConfirmation('Duplicated as a new revision.');
      onDuplicated(copyId);
    },
    (error) => showError('The audit was not duplicated.', error),
  );
}

/** `onSettled` is called after success and after failure. */
export function useDeleteAudit(onSettled: () => void) {
  const services = useServices();
  const refreshAudits = useRefreshAudits();
  return useExclusiveAction(
    (auditId: string) => deleteAudit(services, auditId).then(refreshAudits).finally(onSettled),
    (error) => showError('The audit was not deleted.', error),
  );
}

/** `onSettled` is called after success and after failure. */
export function useDeleteAllAudits(onSettled: () => void) {
  const services = useServices();
  const refreshAudits = useRefreshAudits();
  return useExclusiveAction(
    () => deleteAllAudits(services).then(refreshAudits).finally(onSettled),
    (error) => showError('Your audits were not deleted.', error),
  );
}
