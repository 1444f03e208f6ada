import type { PlacementFacts } from '@/domain/placement';
import type { PdfReader } from '@/services/pdf/pdfReader';
import { throwIfCancelled } from '@/utils/timeSlices';

import { assignPaintOrder, createPages } from './factories';

/** Reports `placements`, which are in page order, for any file. */
export function createFakePdfReader(
  placements: readonly PlacementFacts[],
  pageCount = placements.at(-1)?.pageIndex ?? 1,
): PdfReader {
  return {
    async analyzePdf(_source, { signal, onProgress } = {}) {
      const rows = assignPaintOrder(placements);
      const pages = createPages(pageCount);
      let placementCount = 0;
      onProgress?.({ pageCount, completedPageCount: 0, placementCount, lastPage: null });
      for (const geometry of pages) {
        throwIfCancelled(signal);
        const pageRows = rows.filter((row) => row.pageIndex === geometry.pageIndex);
        placementCount += pageRows.length;
        onProgress?.({
          pageCount,
          completedPageCount: geometry.pageIndex,
          placementCount,
          lastPage: { geometry, placements: pageRows },
        });
      }
      return { pages, placements: rows };
    },
  };
}
