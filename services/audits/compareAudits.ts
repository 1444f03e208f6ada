import { compareDocuments, type Comparison } from '@/domain/comparison';
import type { PlacedDocument } from '@/domain/comparison/documentIndex';
import type { Placement } from '@/domain/placement';
import { createCheckpoint, forEachPlacementBatch } from '@/services/placementBatches';
import type { AuditRepository } from '@/services/storage/auditRepository';
import { type CancellationSignal, runInTimeSlices } from '@/utils/timeSlices';

/** Rejects with `StorageError`, or with `CancellationError` once `signal` is aborted. */
export async function compareAudits(
  { auditRepository }: { auditRepository: Pick<AuditRepository, 'getAudit' | 'listPlacements'> },
  oldAuditId: string,
  newAuditId: string,
  signal?: CancellationSignal,
): Promise<Comparison> {
  const checkpoint = createCheckpoint(signal);

  async function readDocument(auditId: string): Promise<PlacedDocument> {
    const { pageCount, placementCount } = await auditRepository.getAudit(auditId);
    const placements: Placement[] = [];
    const source = { auditRepository, auditId, checkpoint };
    await forEachPlacementBatch(source, placementCount, (batch) => {
      placements.push(...batch);
    });
    return { pageCount, placements };
  }

  const oldDocument = await readDocument(oldAuditId);
  const newDocument = await readDocument(newAuditId);
  return runInTimeSlices(compareDocuments(oldDocument, newDocument), signal);
}
