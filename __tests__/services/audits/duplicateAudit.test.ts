import { duplicateAudit } from '@/services/audits/duplicateAudit';
import { createMemoryAuditRepository } from '@/test/memoryAuditRepository';
import { listAuditIds, storeAudit } from '@/test/storageFixtures';

it('saves the next revision with the same results, notes and file', async () => {
  const auditRepository = createMemoryAuditRepository();
  const original = await storeAudit(auditRepository, {
    jobName: 'Job (rev 2)',
    revision: 2,
    notes: 'Call Ana',
  });
  const id = await duplicateAudit({ auditRepository }, original.id);
  expect(await auditRepository.getAudit(id)).toEqual({
    ...original,
    id,
    jobName: 'Job (rev 3)',
    revision: 3,
    parentAuditId: original.id,
    createdAt: expect.not.stringMatching(original.createdAt),
    updatedAt: expect.not.stringMatching(original.updatedAt),
  });
});

it('saves nothing if the original is deleted meanwhile', async () => {
  const auditRepository = createMemoryAuditRepository();
  const { id } = await storeAudit(auditRepository);
  const duplication = duplicateAudit({ auditRepository }, id);
  await auditRepository.deleteAudit(id);
  await expect(duplication).rejects.toMatchObject({ code: 'notFound' });
  expect(await listAuditIds(auditRepository)).toEqual([]);
});
