import { isLowBand } from '@/domain/bands';
import { getImageKey, type Placement } from '@/domain/placement';
import { computeResolutionFix, type ResolutionFix } from '@/domain/resolution';
import type { ExportJob } from '@/services/export/exportJob';
import { BATCH_SIZE, forEachPlacementBatch } from '@/services/placementBatches';

const MAX_FIX_ITEM_COUNT = 1000;
const MAX_OUTLINE_COUNT = 40;

/** One image and all of its blocker and review placements. */
export interface FixItem {
  lowestPlacement: Placement;
  /** The image's low placements on the page of `lowestPlacement`. */
  outlinedPlacements: Placement[];
  placementCount: number;
  /** Ascending and distinct. */
  pageIndexes: number[];
  /** Its pixel size is enough for every placement. */
  fix: ResolutionFix;
}

function addPlacement(item: FixItem, placement: Placement): void {
  const { fix, outlinedPlacements, lowestPlacement, pageIndexes } = item;
  const { requiredPixelWidth, requiredPixelHeight } = computeResolutionFix(placement);
  fix.requiredPixelWidth = Math.max(fix.requiredPixelWidth, requiredPixelWidth);
  fix.requiredPixelHeight = Math.max(fix.requiredPixelHeight, requiredPixelHeight);
  item.placementCount += 1;
  if (pageIndexes.at(-1) !== placement.pageIndex) pageIndexes.push(placement.pageIndex);
  const isNeighbor =
    placement.pageIndex === lowestPlacement.pageIndex && placement.id !== lowestPlacement.id;
  if (isNeighbor && outlinedPlacements.length < MAX_OUTLINE_COUNT) {
    outlinedPlacements.push(placement);
  }
}

/** Returns an item without placements for each of the worst images, lowest DPI first. */
async function listWorstImages(job: ExportJob): Promise<Map<string, FixItem>> {
  const itemsByImageKey = new Map<string, FixItem>();
  for (let offset = 0; offset < MAX_FIX_ITEM_COUNT; offset += BATCH_SIZE) {
    await job.checkpoint();
    const groups = await job.auditRepository.listImageGroups(
      job.auditId,
      { filter: 'all', sort: 'dpi' },
      { offset, limit: BATCH_SIZE },
    );
    const lowGroups = groups.filter(({ lowestPlacement }) => isLowBand(lowestPlacement.band));
    for (const { imageKey, lowestPlacement } of lowGroups) {
      itemsByImageKey.set(imageKey, {
        lowestPlacement,
        outlinedPlacements: [lowestPlacement],
        placementCount: 0,
        pageIndexes: [],
        fix: computeResolutionFix(lowestPlacement),
      });
    }
    if (lowGroups.length < BATCH_SIZE) break;
  }
  return itemsByImageKey;
}

/** Returns up to `MAX_FIX_ITEM_COUNT` images, lowest DPI first. */
export async function collectFixItems(
  job: ExportJob,
  onProgress: (fraction: number) => void,
): Promise<FixItem[]> {
  const itemsByImageKey = await listWorstImages(job);
  if (itemsByImageKey.size === 0) return [];

  await forEachPlacementBatch(job, job.audit.placementCount, (placements, fraction) => {
    for (const placement of placements) {
      const item = itemsByImageKey.get(getImageKey(placement));
      if (item && isLowBand(placement.band)) addPlacement(item, placement);
    }
    onProgress(fraction);
  });
  return [...itemsByImageKey.values()];
}
