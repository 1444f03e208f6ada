import { compareDocuments, type Comparison } from '@/domain/comparison';
import { attachToAudit, type PlacementFacts } from '@/domain/placement';
import { runInTimeSlices } from '@/utils/timeSlices';

import { assignPaintOrder, createPlacement } from './factories';

/** Returns the picture `pictureName` at `dpi`, in one of a row of frames that do not overlap. */
export function placePicture(
  pictureName: string,
  dpi: number,
  frameIndex = 0,
  overrides: Partial<PlacementFacts> = {},
): PlacementFacts {
  return createPlacement(dpi, {
    resourceName: `Im${frameIndex}`,
    imageFingerprint: `${pictureName} ${dpi}`,
    matrix: [360, 0, 0, 360, frameIndex * 400, 0],
    ...overrides,
  });
}

function createDocument(auditId: string, pages: PlacementFacts[][]) {
  const placements = pages.flatMap((page, offset) =>
    page.map((placement) => ({ ...placement, pageIndex: offset + 1 })),
  );
  return {
    pageCount: pages.length,
    placements: assignPaintOrder(placements).map((facts) => attachToAudit(facts, auditId)),
  };
}

/** Compares two documents, each given as the placements of every page. */
export function comparePages(
  oldPages: PlacementFacts[][],
  newPages: PlacementFacts[][],
): Promise<Comparison> {
  return runInTimeSlices(
    compareDocuments(createDocument('old', oldPages), createDocument('new', newPages)),
  );
}

/** Returns each listed row as "change outcome oldPage>newPage", with "-" for no page. */
export function describeListedRows({ listedRows }: Comparison): string[] {
  return listedRows.map(
    ({ change, outcome, oldPlacement, newPlacement }) =>
      `${change} ${outcome} ${oldPlacement?.pageIndex ?? '-'}>${newPlacement?.pageIndex ?? '-'}`,
  );
}
