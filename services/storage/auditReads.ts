import { z } from 'zod';

import type { SqlValue } from '@/services/platform';

import { type AuditRepository, createNotFoundError } from './auditRepository';
import { decodeAudit, decodeAuditListEntry, type FileUriResolver } from './auditRows';
import type { Database } from './database';
import { countSchema, parseRow } from './rowValidation';
import { createSearchKey } from './textKeys';

const totalsRowSchema = z.object({ auditCount: countSchema, blockedCount: countSchema });
const fileNameRowSchema = z.object({ stored_file_name: z.string() });
const sizeRowSchema = z.object({ size_bytes: countSchema });

export function createAuditReads(database: Database, resolveFileUri: FileUriResolver) {
  function queryRows(sql: string, parameters?: SqlValue[]): Promise<unknown[]> {
    return database.read((connection) => connection.query(sql, parameters));
  }

  return {
    async getAudit(auditId) {
      const [row] = await queryRows('SELECT * FROM audits WHERE id = ?', [auditId]);
      if (!row) throw createNotFoundError(`auditId ${auditId}`);
      return decodeAudit(row, resolveFileUri);
    },

    async listAudits(search, { offset, limit }) {
      // Unlike LIKE, instr has no wildcard characters.
      const rows = await queryRows(
        `SELECT * FROM audits WHERE instr(search_key, ?) > 0
         ORDER BY updated_at DESC, sequence DESC LIMIT ? OFFSET ?`,
        [createSearchKey(search), limit, offset],
      );
      return rows.map((row) => decodeAuditListEntry(row, resolveFileUri));
    },

    async listRevisions(auditId) {
      const rows = await queryRows(
        'SELECT * FROM audits WHERE parent_audit_id = ? ORDER BY created_at, sequence',
        [auditId],
      );
      return rows
        .map((row) => decodeAuditListEntry(row, resolveFileUri))
        .flatMap((entry) => (entry.kind === 'valid' ? [entry.audit] : []));
    },

    async getAuditTotals() {
      const [row] = await queryRows(
        `SELECT count(*) AS auditCount,
           count(*) FILTER (WHERE gate_state = 'blocked') AS blockedCount
         FROM audits`,
      );
      return parseRow(totalsRowSchema, row);
    },

    async listStoredFileNames() {
      const rows = await queryRows('SELECT DISTINCT stored_file_name FROM audits');
      return rows.map((row) => parseRow(fileNameRowSchema, row).stored_file_name);
    },

    async getDatabaseSizeBytes() {
      const [row] = await queryRows(
        'SELECT page_count * page_size AS size_bytes FROM pragma_page_count, pragma_page_size',
      );
      return parseRow(sizeRowSchema, row).size_bytes;
    },
  } satisfies Partial<AuditRepository>;
}
