import { getImageKey, type Placement } from '@/domain/placement';
import { computeResolutionFix, type ResolutionFix } from '@/domain/resolution';
import type { ExportJob } from '@/services/export/exportJob';
import { forEachPlacementBatch } from '@/services/placementBatches';

export const MAX_FIX_ITEM_COUNT = 1000;
const MAX_OUTLINE_COUNT = 40;

/** One image and all of its blocker and review placements. */
export interface FixItem {
  lowestPlacement: Placement;
  /** The image's low placements on the page of `lowestPlacement`. */
  outlinedPlacements: Placement[];
  placementCount: number;
  pageIndexes: Set<number>;
  /** Its pixel size is enough for every placement. */
  fix: ResolutionFix;
}

function addPlacement(item: FixItem, placement: Placement): void {
  const { fix, outlinedPlacements, lowestPlacement } = item;
  const { requiredPixelWidth, requiredPixelHeight } = computeResolutionFix(placement);
  fix.requiredPixelWidth = Math.max(fix.requiredPixelWidth, requiredPixelWidth);
  fix.requiredPixelHeight = Math.max(fix.requiredPixelHeight, requiredPixelHeight);
  item.placementCount += 1;
  item.pageIndexes.add(placement.pageIndex);
  const isOnDiagram = placement.pageIndex === lowestPlacement.pageIndex;
  if (isOnDiagram && outlinedPlacements.length < MAX_OUTLINE_COUNT) {
    outlinedPlacements.push(placement);
  }
}

/** Returns the worst `MAX_FIX_ITEM_COUNT` images, lowest DPI first. */
export async function collectFixItems(
  job: ExportJob,
  onProgress: (fraction: number) => void,
): Promise<FixItem[]> {
  const lowCount = job.audit.bandCounts.blocker + job.audit.bandCounts.review;
  const itemsByImageKey = new Map<string, FixItem>();
  let readCount = 0;
  await forEachPlacementBatch(job, { filter: 'all', sort: 'dpi' }, lowCount, (placements) => {
    for (const placement of placements) {
      const imageKey = getImageKey(placement);
      if (!itemsByImageKey.has(imageKey) && itemsByImageKey.size < MAX_FIX_ITEM_COUNT) {
        itemsByImageKey.set(imageKey, {
          lowestPlacement: placement,
          outlinedPlacements: [],
          placementCount: 0,
          pageIndexes: new Set(),
          fix: computeResolutionFix(placement),
        });
      }
      const item = itemsByImageKey.get(imageKey);
      if (item) addPlacement(item, placement);
    }
    readCount += placements.length;
    onProgress(readCount / lowCount);
  });
  return [...itemsByImageKey.values()];
}
