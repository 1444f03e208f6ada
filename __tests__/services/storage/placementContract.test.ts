import type { PageGeometry } from '@/domain/page';
import { attachToAudit, type Placement, UNMEASURED_REASONS } from '@/domain/placement';
import type { PlacementQuery } from '@/domain/placementQuery';
import type { AuditRepository } from '@/services/storage/auditRepository';
import {
  assignPaintOrder,
  createAudit,
  createPlacement,
  createUnmeasuredPlacement,
} from '@/test/factories';
import {
  ALL_ROWS,
  LOGO_IMAGE_KEY,
  PAINT_ORDER_QUERY,
  REPOSITORY_FACTORIES,
  storeAudit,
} from '@/test/storageFixtures';

const AUDIT_ID = 'mixed';

function getPaintOrders(placements: Placement[]): number[] {
  return placements.map(({ paintOrder }) => paintOrder);
}

describe.each(REPOSITORY_FACTORIES)('%s: placements', (_, createRepository) => {
  let repository: AuditRepository;

  beforeEach(async () => {
    repository = createRepository();
    await storeAudit(repository, { id: 'other' }, [createPlacement(10)]);
    await storeAudit(repository, { id: AUDIT_ID });
  });

  it('returns every fact of a placement exactly', async () => {
    const facts = createPlacement(149.9, {
      resourceName: 'a,"b"\\\u0000\'図\ud800',
      pixelHeight: 17,
      placedWidthPt: 0.1 + 0.2,
      placedHeightPt: 1e21,
      effDpiV: 1234.5,
      bitsPerComponent: null,
      filters: ['ASCII85Decode', 'DCTDecode'],
      hasSoftMask: true,
      matrix: [1 / 3, -1e-7, 2, 3, 4, 5],
      advisories: [
        { code: 'lineArt' },
        { code: 'maskedFill', maskDpi: 600 },
        { code: 'nearThreshold', thresholdDpi: 150 },
      ],
    });
    const { id } = await storeAudit(repository, {}, [facts]);
    expect(await repository.getPlacement(id, 0)).toEqual(attachToAudit(facts, id));
  });

  it('returns a placement of each unmeasured reason', async () => {
    const placements = assignPaintOrder(
      UNMEASURED_REASONS.map((reason) =>
        createUnmeasuredPlacement(reason, { matrix: null, imageFingerprint: null, isInline: true }),
      ),
    );
    const { id } = await storeAudit(repository, {}, placements);
    expect(await repository.listPlacements(id, PAINT_ORDER_QUERY, ALL_ROWS)).toEqual(
      placements.map((facts) => attachToAudit(facts, id)),
    );
  });

  it('returns the box and rotation of a page', async () => {
    const box = { left: -8.5, bottom: 1 / 3, right: 595.276, top: 841.89 };
    const page: PageGeometry = { pageIndex: 1, box, rotation: 270 };
    const audit = createAudit();
    await repository.createAudit(audit, [page], []);
    expect(await repository.getPage(audit.id, 1)).toEqual(page);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['an unknown paint order', () => repository.getPlacement(AUDIT_ID, 8)],
    ['an unknown page', () => repository.getPage(AUDIT_ID, 4)],
    ['an unknown audit', () => repository.listPlacements('unknown', PAINT_ORDER_QUERY, ALL_ROWS)],
  ])('rejects %s with notFound', async (_description, read) => {
    await expect(read()).rejects.toMatchObject({ code: 'notFound' });
  });

  it.each<[PlacementQuery, number[]]>([
    [{ filter: 'all', sort: 'page' }, [0, 1, 2, 3, 4, 5, 6, 7]],
    [{ filter: 'all', sort: 'dpi' }, [3, 5, 1, 0, 7, 4, 2, 6]],
    [{ filter: 'all', sort: 'name' }, [2, 6, 4, 0, 1, 3, 5, 7]],
    [{ filter: 'blocker', sort: 'page' }, [3, 5]],
    [{ filter: 'review', sort: 'name' }, [1]],
    [{ filter: 'ok', sort: 'dpi' }, [0, 7]],
    [{ filter: 'oversampled', sort: 'page' }, [4]],
    [{ filter: 'unmeasured', sort: 'dpi' }, [2, 6]],
    [{ filter: 'all', sort: 'dpi', imageKey: LOGO_IMAGE_KEY }, [3, 5, 1, 7]],
    [{ filter: 'ok', sort: 'page', imageKey: LOGO_IMAGE_KEY }, [7]],
    [{ filter: 'all', sort: 'page', imageKey: '#6' }, [6]],
  ])('lists %j as the paint orders %j', async (query, expectedPaintOrders) => {
    const placements = await repository.listPlacements(AUDIT_ID, query, ALL_ROWS);
    expect(getPaintOrders(placements)).toEqual(expectedPaintOrders);
  });

  it.each<[PlacementQuery, number[]]>([
    [{ filter: 'all', sort: 'page' }, [2, 3, 4]],
    [{ filter: 'all', sort: 'dpi' }, [1, 0, 7]],
    [{ filter: 'all', sort: 'page', imageKey: LOGO_IMAGE_KEY }, [5, 7]],
  ])('lists a range of %j as %j', async (query, expectedPaintOrders) => {
    const placements = await repository.listPlacements(AUDIT_ID, query, { offset: 2, limit: 3 });
    expect(getPaintOrders(placements)).toEqual(expectedPaintOrders);
  });

  it.each([
    [3, { index: 0, previousPaintOrder: null, nextPaintOrder: 5 }],
    [5, { index: 1, previousPaintOrder: 3, nextPaintOrder: 1 }],
    [2, { index: 6, previousPaintOrder: 4, nextPaintOrder: 6 }],
    [6, { index: 7, previousPaintOrder: 2, nextPaintOrder: null }],
  ])('locates paint order %i in the DPI sort at %j', async (paintOrder, expectedPosition) => {
    const query: PlacementQuery = { filter: 'all', sort: 'dpi' };
    expect(await repository.getPlacementPosition(AUDIT_ID, query, paintOrder)).toEqual({
      ...expectedPosition,
      totalCount: 8,
    });
  });

  it('gives no position to a placement outside the filter', async () => {
    const query: PlacementQuery = { filter: 'blocker', sort: 'page' };
    expect(await repository.getPlacementPosition(AUDIT_ID, query, 0)).toBeNull();
  });

  it('groups the placements of one image under the first with the lowest DPI', async () => {
    const groups = await repository.listImageGroups(AUDIT_ID, PAINT_ORDER_QUERY, ALL_ROWS);
    expect(groups[1]).toEqual({
      imageKey: LOGO_IMAGE_KEY,
      placementCount: 4,
      lowestPlacement: await repository.getPlacement(AUDIT_ID, 3),
    });
  });

  it('counts in a group only the placements that match the filter', async () => {
    const query: PlacementQuery = { filter: 'review', sort: 'page' };
    expect(await repository.listImageGroups(AUDIT_ID, query, ALL_ROWS)).toMatchObject([
      { imageKey: LOGO_IMAGE_KEY, placementCount: 1, lowestPlacement: { minDpi: 200 } },
    ]);
  });

  it.each([
    ['page', ['20 0', '7 0', '#2', '21 0', '#6']],
    ['dpi', ['7 0', '20 0', '21 0', '#2', '#6']],
    ['name', ['#2', '#6', '21 0', '20 0', '7 0']],
  ] as const)('sorts groups by %s as %j', async (sort, expectedImageKeys) => {
    const groups = await repository.listImageGroups(AUDIT_ID, { filter: 'all', sort }, ALL_ROWS);
    expect(groups.map(({ imageKey }) => imageKey)).toEqual(expectedImageKeys);
  });

  it('lists each page of an image once', async () => {
    expect(await repository.listImagePageIndexes(AUDIT_ID, LOGO_IMAGE_KEY)).toEqual([1, 2, 3]);
  });

  it('lists the placements of a page lowest first and unmeasured last', async () => {
    expect(getPaintOrders(await repository.listPagePlacements(AUDIT_ID, 1, 9))).toEqual([1, 0, 2]);
  });

  it('lists the pages with low placements worst first', async () => {
    expect(await repository.listPagesToFix(AUDIT_ID, 9)).toEqual([
      { pageIndex: 2, minDpi: 96.4, lowCount: 2 },
      { pageIndex: 1, minDpi: 200, lowCount: 1 },
    ]);
  });
});
