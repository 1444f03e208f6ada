import { v4 as createUuid } from 'uuid';

import { createRevisionJobName } from '@/domain/jobName';
import type { AppServices } from '@/services/appServices';

/** Saves the audit's next revision, which shares its private copy. Returns the new audit's id. */
export async function duplicateAudit(
  { auditRepository }: Pick<AppServices, 'auditRepository'>,
  auditId: string,
): Promise<string> {
  const original = await auditRepository.getAudit(auditId);
  const id = createUuid();
  const revision = original.revision + 1;
  const createdAt = new Date().toISOString();
  await auditRepository.copyAudit(auditId, {
    ...original,
    id,
    jobName: createRevisionJobName(original.jobName, revision),
    parentAuditId: auditId,
    revision,
    createdAt,
    updatedAt: createdAt,
  });
  return id;
}
