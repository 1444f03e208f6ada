import { duplicateAudit } from '@/services/audits/duplicateAudit';
import { getStorageUsageBytes } from '@/services/audits/storageUsage';
import { createAuditScenario, SOURCE_BYTES } from '@/test/auditScenario';

it('adds each private copy once to the size of the database file', async () => {
  const { device, services, importAudit } = createAuditScenario();
  await importAudit();
  await duplicateAudit(services, (await importAudit()).id);
  const databaseBytes = await device.database.exportBytes();
  expect(await getStorageUsageBytes(services)).toBe(databaseBytes.length + 2 * SOURCE_BYTES.length);
});
