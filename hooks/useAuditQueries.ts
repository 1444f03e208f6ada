import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { getStorageUsageBytes } from '@/services/audits/storageUsage';

import { usePagedRows } from './usePagedRows';
import { useServices } from './useServices';

/**
 * The prefix of every query whose result a write can change. Placements and pages never change,
 * and their keys start with `['audit', auditId]` instead.
 */
const AUDITS_KEY = 'audits';

/** Returns a function that reloads everything a write can change. */
export function useRefreshAudits(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [AUDITS_KEY] });
}

/** The query stays pending without an `auditId`. */
export function useAudit(auditId: string | null) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: [AUDITS_KEY, 'record', auditId],
    queryFn: auditId === null ? skipToken : () => auditRepository.getAudit(auditId),
  });
}

export function useAuditList(search: string) {
  const { auditRepository } = useServices();
  return usePagedRows([AUDITS_KEY, 'list', search], (range) =>
    auditRepository.listAudits(search, range),
  );
}

export function useRevisions(auditId: string) {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: [AUDITS_KEY, 'revisions', auditId],
    queryFn: () => auditRepository.listRevisions(auditId),
  });
}

export function useAuditTotals() {
  const { auditRepository } = useServices();
  return useQuery({
    queryKey: [AUDITS_KEY, 'totals'],
    queryFn: () => auditRepository.getAuditTotals(),
  });
}

export function useStorageUsage() {
  const services = useServices();
  return useQuery({
    queryKey: [AUDITS_KEY, 'storageUsage'],
    queryFn: () => getStorageUsageBytes(services),
  });
}
