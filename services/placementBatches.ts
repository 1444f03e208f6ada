import type { Placement } from '@/domain/placement';
import type { PlacementQuery } from '@/domain/placementQuery';
import {
  type CancellationSignal,
  throwIfCancelled,
  TIME_SLICE_MS,
  yieldToEventLoop,
} from '@/utils/timeSlices';

import { type AuditRepository, StorageError } from './storage/auditRepository';

/** Small enough that Hermes parses and validates a batch within one time slice. */
export const BATCH_SIZE = 100;

const ALL_IN_PAINT_ORDER: PlacementQuery = { filter: 'all', sort: 'page' };

/** Lets the event loop run if the time slice is used up. Rejects with `CancellationError`. */
type Checkpoint = () => Promise<void>;

/** The counterpart of `runInTimeSlices` for work that also awaits queries. */
export function createCheckpoint(signal?: CancellationSignal): Checkpoint {
  let deadline = Date.now() + TIME_SLICE_MS;
  return async () => {
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + TIME_SLICE_MS;
    }
    throwIfCancelled(signal);
  };
}

export interface PlacementSource {
  auditRepository: Pick<AuditRepository, 'listPlacements'>;
  auditId: string;
  checkpoint: Checkpoint;
}

/**
 * Passes the audit's first `rowCount` placements to `onBatch`, in paint order. Rejects if some
 * are missing, so that an incomplete result is never taken for the whole audit.
 */
export async function forEachPlacementBatch(
  { auditRepository, auditId, checkpoint }: PlacementSource,
  rowCount: number,
  onBatch: (placements: Placement[], completedFraction: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < rowCount; offset += BATCH_SIZE) {
    const limit = Math.min(BATCH_SIZE, rowCount - offset);
    await checkpoint();
    const placements = await auditRepository.listPlacements(auditId, ALL_IN_PAINT_ORDER, {
      offset,
      limit,
    });
    if (placements[limit - 1]?.paintOrder !== offset + limit - 1) {
      throw new StorageError(
        'invalidRow',
        `forEachPlacementBatch: audit ${auditId} lacks a placement at or after offset ${offset}`,
      );
    }
    await checkpoint();
    await onBatch(placements, (offset + limit) / rowCount);
  }
}
