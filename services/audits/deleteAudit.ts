import { cleanUpFiles, type CleanupServices } from './fileCleanup';

/** The private copy stays for as long as a duplicate refers to it. */
export async function deleteAudit(services: CleanupServices, auditId: string): Promise<void> {
  await services.auditRepository.deleteAudit(auditId);
  await cleanUpFiles(services);
}

export async function deleteAllAudits(services: CleanupServices): Promise<void> {
  await services.auditRepository.deleteAllAudits();
  await cleanUpFiles(services, { exportRetentionMs: 0 });
}
