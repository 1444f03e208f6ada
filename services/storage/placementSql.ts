import type { PlacementQuery, PlacementSort } from '@/domain/placementQuery';
import type { SqlValue } from '@/services/platform';

import type { RowRange } from './auditRepository';
import { FILTER_RANKS } from './placementRows';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

const GROUP_SORT_COLUMNS: Record<PlacementSort, string> = {
  page: 'image.first_paint_order',
  dpi: 'image.band_rank, image.dpi_key, image.lowest_paint_order',
  name: 'image.name_key, image.lowest_paint_order',
};

/** Each combination of filter, image and sort has an index in this order, so SQLite never sorts. */
function getSortColumns({ filter, sort }: PlacementQuery): string[] {
  switch (sort) {
    case 'page':
      return ['paint_order'];
    case 'dpi':
      return [...(filter === 'all' ? ['band_rank'] : []), 'dpi_key', 'paint_order'];
    case 'name':
      return ['name_key', 'paint_order'];
  }
}

/** Uses the parameters ?1 to ?3. */
function buildCondition(analysisId: number, { filter, imageKey }: PlacementQuery): SqlStatement {
  const terms = ['analysis_id = ?1'];
  if (filter !== 'all') terms.push('band_rank = ?2');
  if (imageKey !== undefined) terms.push('image_key = ?3');
  return {
    sql: terms.join(' AND '),
    parameters: [analysisId, FILTER_RANKS[filter], imageKey ?? null],
  };
}

export function buildListStatement(
  analysisId: number,
  query: PlacementQuery,
  { offset, limit }: RowRange,
): SqlStatement {
  const condition = buildCondition(analysisId, query);
  const order = `ORDER BY ${getSortColumns(query).join()}`;
  // OFFSET steps over each skipped row, which would make reading a whole audit quadratic. In the
  // complete list, a placement's offset is its paint order.
  const isCompleteList =
    query.filter === 'all' && query.sort === 'page' && query.imageKey === undefined;
  const range = isCompleteList
    ? `AND paint_order >= ?5 ${order} LIMIT ?4`
    : `${order} LIMIT ?4 OFFSET ?5`;
  return {
    sql: `SELECT facts FROM placements WHERE ${condition.sql} ${range}`,
    parameters: [...condition.parameters, limit, offset],
  };
}

/** Gives no row if the placement does not match `query`. */
export function buildPositionStatement(
  analysisId: number,
  query: PlacementQuery,
  paintOrder: number,
): SqlStatement {
  const condition = buildCondition(analysisId, query);
  const columns = getSortColumns(query);

  /**
   * Expands `(a, b) < (x, y)` to `a = x AND b < y` and `a < x`, nearest to the target first.
   * SQLite counts these index ranges without comparing each row again.
   */
  function listRanges(operator: '<' | '>'): string[] {
    const ranges = columns.map((column, index) => {
      const equalTerms = columns.slice(0, index).map((name) => `${name} = target.${name}`);
      const terms = [condition.sql, ...equalTerms, `${column} ${operator} target.${column}`];
      return `FROM placements WHERE ${terms.join(' AND ')}`;
    });
    return ranges.reverse();
  }

  function buildCount(ranges: string[]): string {
    return ranges.map((range) => `(SELECT count(*) ${range})`).join(' + ');
  }

  function buildNeighbor(ranges: string[], direction: 'ASC' | 'DESC'): string {
    const order = columns.map((column) => `${column} ${direction}`).join();
    const firstRows = ranges.map(
      (range) => `(SELECT paint_order ${range} ORDER BY ${order} LIMIT 1)`,
    );
    return `coalesce(${firstRows.join()}, NULL)`;
  }

  return {
    sql: `
      SELECT
        ${buildCount(listRanges('<'))} AS before_count,
        ${buildCount(listRanges('>'))} AS after_count,
        ${buildNeighbor(listRanges('<'), 'DESC')} AS previous_paint_order,
        ${buildNeighbor(listRanges('>'), 'ASC')} AS next_paint_order
      FROM placements AS target WHERE ${condition.sql} AND paint_order = ?4`,
    parameters: [...condition.parameters, paintOrder],
  };
}

export function buildGroupListStatement(
  analysisId: number,
  { filter, sort }: PlacementQuery,
  { offset, limit }: RowRange,
): SqlStatement {
  // A subquery, unlike a join, is not evaluated for the rows that OFFSET skips.
  return {
    sql: `
      SELECT placement_count, (
        SELECT facts FROM placements WHERE analysis_id = ?1 AND paint_order = lowest_paint_order
      ) AS facts
      FROM image_groups AS image WHERE analysis_id = ?1 AND filter_rank = ?2
      ORDER BY ${GROUP_SORT_COLUMNS[sort]} LIMIT ?3 OFFSET ?4`,
    parameters: [analysisId, FILTER_RANKS[filter], limit, offset],
  };
}
