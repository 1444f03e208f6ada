import type { AppServices } from '@/services/appServices';

/** The size of the private copies plus the database. */
export async function getStorageUsageBytes(
  services: Pick<AppServices, 'auditRepository' | 'sourceFiles'>,
): Promise<number> {
  const files = await services.sourceFiles.listFiles();
  const databaseSizeBytes = await services.auditRepository.getDatabaseSizeBytes();
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, databaseSizeBytes);
}
