import { type Audit, MAX_NOTES_LENGTH } from '@/domain/audit';
import { parseJobName } from '@/domain/jobName';
import type { AppServices } from '@/services/appServices';
import type { AuditRepository } from '@/services/storage/auditRepository';
import { createSerialQueue, type SerialQueue } from '@/services/storage/serialQueue';

/** Autosaves can overlap, and each one must compare its text with the result of the last. */
const editQueues = new WeakMap<AuditRepository, SerialQueue>();

/** An empty `jobName` keeps the stored name. If nothing changes, nothing is written. */
export async function editAudit(
  { auditRepository }: Pick<AppServices, 'auditRepository'>,
  auditId: string,
  edits: Pick<Audit, 'jobName' | 'notes'>,
): Promise<void> {
  const { notes } = edits;
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new RangeError(`editAudit: notes.length ${notes.length} exceeds ${MAX_NOTES_LENGTH}`);
  }

  const enqueue = editQueues.get(auditRepository) ?? createSerialQueue();
  editQueues.set(auditRepository, enqueue);
  await enqueue(async () => {
    const audit = await auditRepository.getAudit(auditId);
    const jobName = parseJobName(edits.jobName) ?? audit.jobName;
    if (jobName === audit.jobName && notes === audit.notes) return;
    const updatedAt = new Date().toISOString();
    await auditRepository.updateAudit(auditId, { jobName, notes, updatedAt });
  });
}
