import { z } from 'zod';

import type { SqlConnection } from '@/services/platform';
import type { AuditRepository } from '@/services/storage/auditRepository';
import { createSqlJsDatabase } from '@/test/sqlJsConnection';
import {
  createSqlRepository,
  IMAGE_QUERIES,
  LOGO_IMAGE_KEY,
  PLACEMENT_QUERIES,
  storeAudit,
} from '@/test/storageFixtures';

const AUDIT_ID = 'audit';
const FIRST_PAGE = { offset: 0, limit: 50 };

const planSchema = z.array(z.object({ detail: z.string() }));

let connection: SqlConnection;
let repository: AuditRepository;

beforeAll(async () => {
  connection = await createSqlJsDatabase().openConnection();
  repository = createSqlRepository(async () => connection);
  await storeAudit(repository, { id: AUDIT_ID });
});

/** Returns the table accesses and sorts in the plan of the last statement that `read` runs. */
async function explainRead(read: () => Promise<unknown>): Promise<string[]> {
  const querySpy = jest.spyOn(connection, 'query');
  await read();
  const [sql, parameters] = querySpy.mock.lastCall ?? [];
  querySpy.mockRestore();
  const plan = planSchema.parse(await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters));
  return plan.map(({ detail }) => detail).filter((detail) => !detail.includes('SUBQUERY'));
}

/** A search that left one of `columns` to a row filter could still visit the whole audit. */
function matchIndexSearch(...columns: string[]): unknown {
  const terms = ['analysis_id', ...columns].map((column) => `${column}=\\?`).join(' AND ');
  return expect.stringMatching(new RegExp(`^SEARCH .* \\(${terms}[ )]`));
}

describe.each([...PLACEMENT_QUERIES, ...IMAGE_QUERIES])('%j', (query) => {
  const indexSearch = matchIndexSearch(
    ...(query.imageKey ? ['image_key'] : []),
    ...(query.filter === 'all' ? [] : ['band_rank']),
  );

  it('reads a page from one index range, without sorting', async () => {
    const plan = await explainRead(() => repository.listPlacements(AUDIT_ID, query, FIRST_PAGE));
    expect(plan).toEqual([indexSearch]);
  });

  it('finds a position from index ranges alone', async () => {
    const [targetStep, ...rangeSteps] = await explainRead(() =>
      repository.getPlacementPosition(AUDIT_ID, query, 0),
    );
    expect(targetStep).toEqual(matchIndexSearch('paint_order'));
    expect(rangeSteps.length).toBeGreaterThanOrEqual(4);
    for (const step of rangeSteps) {
      expect(step).toEqual(indexSearch);
      expect(step).toMatch(/COVERING INDEX .*[<>]\?\)$/);
    }
  });
});

it.each(PLACEMENT_QUERIES)('reads the groups of %j from one index range', async (query) => {
  const plan = await explainRead(() => repository.listImageGroups(AUDIT_ID, query, FIRST_PAGE));
  expect(plan).toEqual([matchIndexSearch('filter_rank'), matchIndexSearch('paint_order')]);
});

it('reads the pages to fix from one index range', async () => {
  const plan = await explainRead(() => repository.listPagesToFix(AUDIT_ID, 10));
  expect(plan).toEqual([matchIndexSearch()]);
});

it('reads the placements of a page from one index range', async () => {
  const plan = await explainRead(() => repository.listPagePlacements(AUDIT_ID, 1, 10));
  expect(plan).toEqual([matchIndexSearch('page_index')]);
});

it('reads the pages of an image from its index range alone', async () => {
  const [step] = await explainRead(() => repository.listImagePageIndexes(AUDIT_ID, LOGO_IMAGE_KEY));
  expect(step).toMatch(/COVERING INDEX .*\(analysis_id=\? AND image_key=\?\)/);
});

it.each(['', 'spring'])('reads the audits for the search %j in index order', async (search) => {
  const plan = await explainRead(() => repository.listAudits(search, FIRST_PAGE));
  // This walk of the index ends at the LIMIT.
  expect(plan).toEqual(['SCAN audits USING INDEX audits_by_update']);
});
