import { cleanUpFiles, type CleanupServices, deleteAllExportFiles } from './fileCleanup';

/** The private copy stays for as long as a duplicate refers to it. */
export async function deleteAudit(services: CleanupServices, auditId: string): Promise<void> {
  await services.auditRepository.deleteAudit(auditId);
  await cleanUpFiles(services);
}

export async function deleteAllAudits(services: CleanupServices): Promise<void> {
  // Exports go first: after a kill, the next start would spare the recent ones.
  await deleteAllExportFiles(services.exportFiles);
  await services.auditRepository.deleteAllAudits();
  await cleanUpFiles(services);
}
