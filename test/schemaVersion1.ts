import { type Audit, summarizePlacements } from '@/domain/audit';
import type { PageGeometry } from '@/domain/page';

import { assignPaintOrder, createPlacement, createUnmeasuredPlacement } from './factories';
import { LOGO_IMAGE_KEY } from './storageFixtures';

/** What schemaVersion1.sql holds. The dump never changes; a later version adds its fields here. */
export const VERSION_1_PLACEMENTS = assignPaintOrder([
  createPlacement(149.5, {
    resourceName: 'Im10',
    objectRef: LOGO_IMAGE_KEY,
    pixelHeight: 900,
    placedHeightPt: 180,
    effDpiV: 360,
    matrix: [0, 360, -180, 0, 200.25, 36],
    isRotatedOrSkewed: true,
    advisories: [{ code: 'unevenScale' }, { code: 'nearThreshold', thresholdDpi: 150 }],
  }),
  createPlacement(200, {
    resourceName: 'Im2',
    objectRef: '11 0',
    filters: ['ASCII85Decode', 'FlateDecode'],
    hasSoftMask: true,
    advisories: [{ code: 'maskedFill', maskDpi: 1200 }, { code: 'solidFill' }],
  }),
  createPlacement(300, {
    pageIndex: 2,
    objectRef: LOGO_IMAGE_KEY,
    advisories: [{ code: 'outsidePage' }],
  }),
  createPlacement(750, {
    pageIndex: 2,
    resourceName: "Łódź, 'old'",
    objectRef: '12 0',
    bitsPerComponent: 1,
    colorSpace: 'Separation (PANTONE 186 C)',
    advisories: [{ code: 'lineArt' }, { code: 'hiddenLayer' }],
  }),
  createUnmeasuredPlacement('inlineImage', { pageIndex: 2, objectRef: '', isInline: true }),
  createUnmeasuredPlacement('contentParseError', {
    pageIndex: 2,
    resourceName: '',
    objectRef: '',
    bitsPerComponent: null,
    filters: [],
    matrix: null,
    imageFingerprint: null,
  }),
]);

export const VERSION_1_PAGES: PageGeometry[] = [
  { pageIndex: 1, box: { left: 0, bottom: 0, right: 595.276, top: 841.89 }, rotation: 0 },
  { pageIndex: 2, box: { left: -9, bottom: 9, right: 621, top: 801 }, rotation: 90 },
];

export const VERSION_1_ORIGINAL: Audit = {
  ...summarizePlacements(VERSION_1_PLACEMENTS),
  id: '00000000-0000-4000-8000-000000000001',
  jobName: 'Katalog Łódź',
  sourceFileName: 'katalog.pdf',
  storedFileName: 'stored.pdf',
  sourceFileUri: 'memory:///stored.pdf',
  fileSizeBytes: 123_456_789,
  pageCount: 2,
  notes: 'Replace the cover.\nProof by Friday.',
  parentAuditId: null,
  revision: 1,
  createdAt: '2027-01-04T09:00:00.000Z',
  updatedAt: '2027-01-05T10:30:00.000Z',
};

export const VERSION_1_DUPLICATE: Audit = {
  ...VERSION_1_ORIGINAL,
  id: '00000000-0000-4000-8000-000000000002',
  jobName: 'Katalog Łódź (rev 2)',
  parentAuditId: VERSION_1_ORIGINAL.id,
  revision: 2,
  createdAt: '2027-01-06T08:00:00.000Z',
  updatedAt: '2027-01-06T08:00:00.000Z',
};
