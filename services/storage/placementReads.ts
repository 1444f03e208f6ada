import { z } from 'zod';

import { getImageKey } from '@/domain/placement';

import { getAnalysisId } from './analysisTables';
import { type AuditRepository, createNotFoundError } from './auditRepository';
import type { Database } from './database';
import { decodePage, decodePlacement } from './placementRows';
import {
  buildGroupListStatement,
  buildListStatement,
  buildPositionStatement,
  type SqlStatement,
} from './placementSql';
import { countSchema, parseRow } from './rowValidation';

const positionRowSchema = z.object({
  before_count: countSchema,
  after_count: countSchema,
  previous_paint_order: countSchema.nullable(),
  next_paint_order: countSchema.nullable(),
});
const groupRowSchema = z.object({ placement_count: countSchema });
const pageIndexRowSchema = z.object({ page_index: countSchema });
const pageToFixRowSchema = z.object({
  pageIndex: countSchema,
  minDpi: z.number(),
  lowCount: countSchema,
});

export function createPlacementReads(database: Database) {
  /** Rejects with `notFound` for a deleted audit, which an empty list would present as clean. */
  function queryAnalysis(auditId: string, buildStatement: (analysisId: number) => SqlStatement) {
    return database.read(async (connection) => {
      const { sql, parameters } = buildStatement(await getAnalysisId(connection, auditId));
      return connection.query(sql, parameters);
    });
  }

  return {
    async getPlacement(auditId, paintOrder) {
      const [row] = await queryAnalysis(auditId, (analysisId) => ({
        sql: 'SELECT facts FROM placements WHERE analysis_id = ? AND paint_order = ?',
        parameters: [analysisId, paintOrder],
      }));
      if (!row) throw createNotFoundError(`auditId ${auditId} and paintOrder ${paintOrder}`);
      return decodePlacement(row, auditId);
    },

    async listPlacements(auditId, query, range) {
      const rows = await queryAnalysis(auditId, (analysisId) =>
        buildListStatement(analysisId, query, range),
      );
      return rows.map((row) => decodePlacement(row, auditId));
    },

    async getPlacementPosition(auditId, query, paintOrder) {
      const [row] = await queryAnalysis(auditId, (analysisId) =>
        buildPositionStatement(analysisId, query, paintOrder),
      );
      if (!row) return null;
      const position = parseRow(positionRowSchema, row);
      return {
        index: position.before_count,
        totalCount: position.before_count + 1 + position.after_count,
        previousPaintOrder: position.previous_paint_order,
        nextPaintOrder: position.next_paint_order,
      };
    },

    async listImageGroups(auditId, query, range) {
      const rows = await queryAnalysis(auditId, (analysisId) =>
        buildGroupListStatement(analysisId, query, range),
      );
      return rows.map((row) => {
        const lowestPlacement = decodePlacement(row, auditId);
        const placementCount = parseRow(groupRowSchema, row).placement_count;
        return { imageKey: getImageKey(lowestPlacement), placementCount, lowestPlacement };
      });
    },

    async listImagePageIndexes(auditId, imageKey) {
      // Paint order ascends with the page index, and follows the image's index.
      const rows = await queryAnalysis(auditId, (analysisId) => ({
        sql: `SELECT DISTINCT page_index FROM placements
              WHERE analysis_id = ? AND image_key = ? ORDER BY paint_order`,
        parameters: [analysisId, imageKey],
      }));
      return rows.map((row) => parseRow(pageIndexRowSchema, row).page_index);
    },

    async getPage(auditId, pageIndex) {
      const [row] = await queryAnalysis(auditId, (analysisId) => ({
        sql: 'SELECT page_index, geometry FROM pages WHERE analysis_id = ? AND page_index = ?',
        parameters: [analysisId, pageIndex],
      }));
      if (!row) throw createNotFoundError(`auditId ${auditId} and pageIndex ${pageIndex}`);
      return decodePage(row);
    },

    async listPagePlacements(auditId, pageIndex, limit) {
      const rows = await queryAnalysis(auditId, (analysisId) => ({
        sql: `SELECT facts FROM placements WHERE analysis_id = ? AND page_index = ?
              ORDER BY band_rank, dpi_key, paint_order LIMIT ?`,
        parameters: [analysisId, pageIndex, limit],
      }));
      return rows.map((row) => decodePlacement(row, auditId));
    },

    async listPagesToFix(auditId, limit) {
      const rows = await queryAnalysis(auditId, (analysisId) => ({
        sql: `SELECT page_index AS pageIndex, min_dpi AS minDpi, low_count AS lowCount
              FROM pages_to_fix WHERE analysis_id = ? ORDER BY min_dpi, page_index LIMIT ?`,
        parameters: [analysisId, limit],
      }));
      return rows.map((row) => parseRow(pageToFixRowSchema, row));
    },
  } satisfies Partial<AuditRepository>;
}
