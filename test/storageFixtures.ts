import type { Audit } from '@/domain/audit';
import type { PlacementFacts } from '@/domain/placement';
import { PLACEMENT_FILTERS, PLACEMENT_SORTS, type PlacementQuery } from '@/domain/placementQuery';
import type { AuditRepository, RowRange } from '@/services/storage/auditRepository';
import { createSqlAuditRepository } from '@/services/storage/sqlAuditRepository';

import {
  assignPaintOrder,
  createAudit,
  createPages,
  createPlacement,
  createUnmeasuredPlacement,
} from './factories';
import { createMemoryAuditRepository } from './memoryAuditRepository';
import { createSqlJsDatabase } from './sqlJsConnection';

export const ALL_ROWS: RowRange = { offset: 0, limit: 1_000_000 };
export const PAINT_ORDER_QUERY: PlacementQuery = { filter: 'all', sort: 'page' };
export const PLACEMENT_QUERIES = PLACEMENT_FILTERS.flatMap((filter) =>
  PLACEMENT_SORTS.map((sort): PlacementQuery => ({ filter, sort })),
);

export const LOGO_IMAGE_KEY = '7 0';
export const IMAGE_QUERIES = PLACEMENT_QUERIES.map((query) => ({
  ...query,
  imageKey: LOGO_IMAGE_KEY,
}));

/** Three pages with every band. The logo is at paint orders 1, 3, 5 and 7. */
export const MIXED_PLACEMENTS = assignPaintOrder([
  createPlacement(300, { pageIndex: 1, resourceName: 'Im10', objectRef: '20 0' }),
  createPlacement(200, { pageIndex: 1, resourceName: 'Logo', objectRef: LOGO_IMAGE_KEY }),
  createUnmeasuredPlacement('inlineImage', { pageIndex: 1, resourceName: '', objectRef: '' }),
  createPlacement(96.4, { pageIndex: 2, resourceName: 'Logo', objectRef: LOGO_IMAGE_KEY }),
  createPlacement(750, { pageIndex: 2, resourceName: 'im2', objectRef: '21 0' }),
  createPlacement(96.4, { pageIndex: 2, resourceName: 'Logo', objectRef: LOGO_IMAGE_KEY }),
  createUnmeasuredPlacement('inlineImage', { pageIndex: 3, resourceName: '', objectRef: '' }),
  createPlacement(400, { pageIndex: 3, resourceName: 'Logo', objectRef: LOGO_IMAGE_KEY }),
]);

export function createSqlRepository(
  openConnection = createSqlJsDatabase().openConnection,
): AuditRepository {
  return createSqlAuditRepository({
    openConnection,
    resolveFileUri: (storedFileName) => `memory:///${storedFileName}`,
  });
}

/** For `describe.each`: every contract test runs against both implementations. */
export const REPOSITORY_FACTORIES: [string, () => AuditRepository][] = [
  ['SQL repository', () => createSqlRepository()],
  ['memory repository', () => createMemoryAuditRepository()],
];

export async function storeAudit(
  repository: AuditRepository,
  overrides: Partial<Audit> = {},
  placements: readonly PlacementFacts[] = MIXED_PLACEMENTS,
): Promise<Audit> {
  const audit = createAudit(placements, overrides);
  await repository.createAudit(audit, createPages(audit.pageCount), placements);
  return audit;
}

export async function listAuditIds(repository: AuditRepository, search = ''): Promise<string[]> {
  const entries = await repository.listAudits(search, ALL_ROWS);
  return entries.map(({ id }) => id);
}

/** Makes every placement query, so that two repositories can be compared. */
export function readEveryList(
  repository: AuditRepository,
  auditId: string,
  range: RowRange,
  paintOrder: number,
): Promise<unknown[]> {
  return Promise.all([
    ...[...PLACEMENT_QUERIES, ...IMAGE_QUERIES].flatMap((query) => [
      repository.listPlacements(auditId, query, range),
      repository.getPlacementPosition(auditId, query, paintOrder),
    ]),
    ...PLACEMENT_QUERIES.map((query) => repository.listImageGroups(auditId, query, range)),
    repository.listImagePageIndexes(auditId, LOGO_IMAGE_KEY),
    repository.listPagePlacements(auditId, 2, range.limit),
    repository.listPagesToFix(auditId, range.limit),
  ]);
}
