import { z } from 'zod';

import type { PageGeometry } from '@/domain/page';
import type { PlacementFacts } from '@/domain/placement';
import type { SqlConnection } from '@/services/platform';
import { yieldToEventLoop } from '@/utils/timeSlices';

import { createNotFoundError } from './auditRepository';
import { encodePage, encodePlacement, FILTER_RANKS } from './placementRows';
import { parseRow } from './rowValidation';

/** Small enough that encoding one batch fits in a time slice on Hermes. */
export const INSERT_BATCH_SIZE = 500;

/** These have no foreign key: it would make SQLite delete row by row instead of truncating. */
const DEPENDENT_TABLES = ['pages', 'placements', 'image_groups', 'pages_to_fix'];

const INSERT_PAGES = `
  INSERT INTO pages (analysis_id, page_index, geometry)
  SELECT ?, value ->> 0, value -> 1 FROM json_each(?)`;

const INSERT_PLACEMENTS = `
  INSERT INTO placements
    (analysis_id, paint_order, page_index, band_rank, dpi_key, name_key, image_key, facts)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
  FROM json_each(?)`;

/** One row for each image and band. */
const INSERT_BAND_GROUPS = `
  INSERT INTO image_groups
  SELECT ?1, lowest.band_rank, first_paint_order, placement_count,
    lowest.paint_order, lowest.band_rank, lowest.dpi_key, lowest.name_key
  FROM (
    SELECT image_key, band_rank, min(paint_order) AS first_paint_order, count(*) AS placement_count
    FROM placements WHERE analysis_id = ?1 GROUP BY image_key, band_rank
  ) AS image
  JOIN placements AS lowest ON lowest.rowid = (
    SELECT rowid FROM placements
    WHERE analysis_id = ?1 AND image_key = image.image_key AND band_rank = image.band_rank
    ORDER BY dpi_key, paint_order LIMIT 1
  )`;

/** One row for each image, for the filter `all`. */
const INSERT_UNFILTERED_GROUPS = `
  INSERT INTO image_groups
  SELECT ?1, ${FILTER_RANKS.all}, first_paint_order, placement_count,
    lowest.paint_order, lowest.band_rank, lowest.dpi_key, lowest.name_key
  FROM (
    SELECT image_key, min(paint_order) AS first_paint_order, count(*) AS placement_count
    FROM placements WHERE analysis_id = ?1 GROUP BY image_key
  ) AS image
  JOIN placements AS lowest ON lowest.rowid = (
    SELECT rowid FROM placements WHERE analysis_id = ?1 AND image_key = image.image_key
    ORDER BY band_rank, dpi_key, paint_order LIMIT 1
  )`;

const INSERT_PAGES_TO_FIX = `
  INSERT INTO pages_to_fix (analysis_id, min_dpi, page_index, low_count)
  SELECT ?1, min(dpi_key), page_index, count(*) FROM placements
  WHERE analysis_id = ?1 AND band_rank <= ${FILTER_RANKS.review} GROUP BY page_index`;

const analysisIdRowSchema = z.object({ analysis_id: z.int() });

/** Stores the reader's result, and returns its id. The rows never change afterward. */
export async function insertAnalysis(
  connection: SqlConnection,
  pages: readonly PageGeometry[],
  placements: readonly PlacementFacts[],
): Promise<number> {
  const [row] = await connection.query(
    'INSERT INTO analyses DEFAULT VALUES RETURNING id AS analysis_id',
  );
  const analysisId = parseRow(analysisIdRowSchema, row).analysis_id;

  async function insertInBatches<Item>(
    sql: string,
    items: readonly Item[],
    encodeItem: (item: Item) => unknown[],
  ): Promise<void> {
    for (let offset = 0; offset < items.length; offset += INSERT_BATCH_SIZE) {
      if (offset > 0) await yieldToEventLoop();
      const batch = items.slice(offset, offset + INSERT_BATCH_SIZE).map(encodeItem);
      await connection.query(sql, [analysisId, JSON.stringify(batch)]);
    }
  }

  await insertInBatches(INSERT_PAGES, pages, encodePage);
  await insertInBatches(INSERT_PLACEMENTS, placements, encodePlacement);
  for (const sql of [INSERT_BAND_GROUPS, INSERT_UNFILTERED_GROUPS, INSERT_PAGES_TO_FIX]) {
    await connection.query(sql, [analysisId]);
  }
  return analysisId;
}

export async function getAnalysisId(connection: SqlConnection, auditId: string): Promise<number> {
  const [row] = await connection.query('SELECT analysis_id FROM audits WHERE id = ?', [auditId]);
  if (!row) throw createNotFoundError(`auditId ${auditId}`);
  return parseRow(analysisIdRowSchema, row).analysis_id;
}

export async function deleteUnreferencedAnalyses(connection: SqlConnection): Promise<void> {
  const deletedRows = await connection.query(
    `DELETE FROM analyses WHERE id NOT IN (SELECT analysis_id FROM audits)
     RETURNING id AS analysis_id`,
  );
  for (const row of deletedRows) {
    const analysisId = parseRow(analysisIdRowSchema, row).analysis_id;
    for (const table of DEPENDENT_TABLES) {
      await connection.query(`DELETE FROM ${table} WHERE analysis_id = ?`, [analysisId]);
    }
  }
}

export async function deleteAllAnalyses(connection: SqlConnection): Promise<void> {
  for (const table of ['analyses', ...DEPENDENT_TABLES]) {
    await connection.execute(`DELETE FROM ${table}`);
  }
}
