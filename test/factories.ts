import { type Audit, summarizePlacements } from '@/domain/audit';
import { classifyBand } from '@/domain/bands';
import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts, UnmeasuredReason } from '@/domain/placement';

/** Returns a 5 × 5 in placement whose pixel size gives `dpi`. */
export function createPlacement(
  dpi = 300,
  overrides: Partial<PlacementFacts> = {},
): PlacementFacts {
  const pixelCount = Math.round(dpi * 5);
  return {
    paintOrder: 0,
    pageIndex: 1,
    resourceName: 'Im0',
    objectRef: '10 0',
    pixelWidth: pixelCount,
    pixelHeight: pixelCount,
    placedWidthPt: 360,
    placedHeightPt: 360,
    effDpiH: dpi,
    effDpiV: dpi,
    minDpi: dpi,
    band: classifyBand(dpi),
    bitsPerComponent: 8,
    colorSpace: 'DeviceCMYK',
    filters: ['DCTDecode'],
    hasSoftMask: false,
    isRotatedOrSkewed: false,
    isInline: false,
    unmeasuredReason: null,
    matrix: [360, 0, 0, 360, 36, 36],
    imageFingerprint: `fingerprint-${pixelCount}`,
    advisories: [],
    ...overrides,
  };
}

export function createUnmeasuredPlacement(
  unmeasuredReason: UnmeasuredReason,
  overrides: Partial<PlacementFacts> = {},
): PlacementFacts {
  return createPlacement(72, {
    effDpiH: null,
    effDpiV: null,
    minDpi: null,
    band: 'unmeasured',
    unmeasuredReason,
    ...overrides,
  });
}

/** Sets each placement's `paintOrder` to its index. */
export function assignPaintOrder(placements: readonly PlacementFacts[]): PlacementFacts[] {
  return placements.map((placement, paintOrder) => ({ ...placement, paintOrder }));
}

/** Returns `pageCount` US Letter pages. */
export function createPages(pageCount: number): PageGeometry[] {
  return Array.from({ length: pageCount }, (_, index) => ({
    pageIndex: index + 1,
    box: { left: 0, bottom: 0, right: 612, top: 792 },
    rotation: 0,
  }));
}

export function createAudit(
  placements: readonly PlacementFacts[] = [],
  overrides: Partial<Audit> = {},
): Audit {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    jobName: 'Spring catalogue',
    sourceFileName: 'spring-catalogue.pdf',
    storedFileName: 'stored.pdf',
    sourceFileUri: 'memory:///stored.pdf',
    fileSizeBytes: 1000,
    pageCount: placements[placements.length - 1]?.pageIndex ?? 1,
    notes: '',
    parentAuditId: null,
    revision: 1,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...summarizePlacements(placements),
    ...overrides,
  };
}
