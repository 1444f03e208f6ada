import { cleanUpFiles, type CleanupServices } from './fileCleanup';

/** Opens the database, then deletes what a killed import, export or delete left behind. */
export async function openStorage(services: CleanupServices): Promise<void> {
  await services.auditRepository.open();
  await cleanUpFiles(services);
}
