import { z } from 'zod';

import type { Audit } from '@/domain/audit';
import { BANDS } from '@/domain/bands';
import { GATE_STATES } from '@/domain/gate';
import type { SqlValue } from '@/services/platform';

import type { AuditListEntry, NewAudit } from './auditRepository';
import { countSchema, createJsonSchema, parseRow } from './rowValidation';
import { createSearchKey } from './textKeys';

export type FileUriResolver = (storedFileName: string) => string;

const summarySchema = z.object({
  placementCount: countSchema,
  minEffectiveDpi: z.number().nullable(),
  lowestPlacement: z.object({ paintOrder: countSchema, pageIndex: countSchema }).nullable(),
  bandCounts: z.record(z.enum(BANDS), countSchema),
  incompletePageIndexes: z.array(countSchema),
});

const auditRowSchema = z.object({
  id: z.string(),
  parent_audit_id: z.string().nullable(),
  revision: z.int().positive(),
  job_name: z.string(),
  source_file_name: z.string(),
  stored_file_name: z.string().min(1),
  file_size_bytes: countSchema,
  page_count: countSchema,
  created_at: z.iso.datetime(),
  updated_at: z.iso.datetime(),
  gate_state: z.enum(GATE_STATES),
  summary: createJsonSchema(summarySchema),
  notes: z.string(),
});
type AuditRow = z.infer<typeof auditRowSchema>;

/** The column types of the STRICT table guarantee this much of a row that is otherwise invalid. */
const invalidAuditRowSchema = auditRowSchema.pick({ id: true, job_name: true });

export function encodeAudit(audit: NewAudit): Record<keyof AuditRow | 'search_key', SqlValue> {
  const summary: AuditRow['summary'] = {
    placementCount: audit.placementCount,
    minEffectiveDpi: audit.minEffectiveDpi,
    lowestPlacement: audit.lowestPlacement,
    bandCounts: audit.bandCounts,
    incompletePageIndexes: audit.incompletePageIndexes,
  };
  return {
    id: audit.id,
    parent_audit_id: audit.parentAuditId,
    revision: audit.revision,
    job_name: audit.jobName,
    search_key: createSearchKey(audit.jobName),
    source_file_name: audit.sourceFileName,
    stored_file_name: audit.storedFileName,
    file_size_bytes: audit.fileSizeBytes,
    page_count: audit.pageCount,
    created_at: audit.createdAt,
    updated_at: audit.updatedAt,
    gate_state: audit.gateState,
    summary: JSON.stringify(summary),
    notes: audit.notes,
  };
}

function toAudit(row: AuditRow, resolveFileUri: FileUriResolver): Audit {
  return {
    ...row.summary,
    id: row.id,
    parentAuditId: row.parent_audit_id,
    revision: row.revision,
    jobName: row.job_name,
    sourceFileName: row.source_file_name,
    storedFileName: row.stored_file_name,
    sourceFileUri: resolveFileUri(row.stored_file_name),
    fileSizeBytes: row.file_size_bytes,
    pageCount: row.page_count,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    gateState: row.gate_state,
    notes: row.notes,
  };
}

export function decodeAudit(row: unknown, resolveFileUri: FileUriResolver): Audit {
  return toAudit(parseRow(auditRowSchema, row), resolveFileUri);
}

export function decodeAuditListEntry(
  row: unknown,
  resolveFileUri: FileUriResolver,
): AuditListEntry {
  const { success, data } = auditRowSchema.safeParse(row);
  if (success) return { kind: 'valid', id: data.id, audit: toAudit(data, resolveFileUri) };
  const { id, job_name: jobName } = parseRow(invalidAuditRowSchema, row);
  return { kind: 'invalid', id, jobName: jobName || null };
}
