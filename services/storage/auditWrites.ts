import type { SqlConnection } from '@/services/platform';

import {
  deleteAllAnalyses,
  deleteUnreferencedAnalyses,
  getAnalysisId,
  insertAnalysis,
} from './analysisTables';
import { type AuditRepository, createNotFoundError, type NewAudit } from './auditRepository';
import { encodeAudit } from './auditRows';
import type { Database } from './database';
import { createSearchKey } from './textKeys';

async function insertAudit(connection: SqlConnection, audit: NewAudit, analysisId: number) {
  // The parent can be deleted while its revision is being measured.
  const [parentRow] = await connection.query('SELECT id FROM audits WHERE id = ?', [
    audit.parentAuditId,
  ]);
  const parentAuditId = parentRow ? audit.parentAuditId : null;
  const row = { ...encodeAudit({ ...audit, parentAuditId }), analysis_id: analysisId };
  const columns = Object.keys(row);
  await connection.query(
    `INSERT INTO audits (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  );
}

export function createAuditWrites(database: Database) {
  return {
    createAudit: (audit, pages, placements) =>
      database.write(async (connection) => {
        await insertAudit(connection, audit, await insertAnalysis(connection, pages, placements));
      }),

    copyAudit: (sourceAuditId, audit) =>
      database.write(async (connection) => {
        await insertAudit(connection, audit, await getAnalysisId(connection, sourceAuditId));
      }),

    updateAudit: (auditId, { jobName, notes, updatedAt }) =>
      database.write(async (connection) => {
        const [row] = await connection.query(
          `UPDATE audits SET job_name = ?, search_key = ?, notes = ?, updated_at = ?
           WHERE id = ? RETURNING id`,
          [jobName, createSearchKey(jobName), notes, updatedAt, auditId],
        );
        if (!row) throw createNotFoundError(`auditId ${auditId}`);
      }),

    deleteAudit: (auditId) =>
      database.write(async (connection) => {
        await connection.query('DELETE FROM audits WHERE id = ?', [auditId]);
        await deleteUnreferencedAnalyses(connection);
      }),

    deleteAllAudits: () =>
      database.write(async (connection) => {
        await connection.execute('DELETE FROM audits');
        await deleteAllAnalyses(connection);
      }),
  } satisfies Partial<AuditRepository>;
}
