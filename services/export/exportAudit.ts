import { v4 as createUuid } from 'uuid';

import type { Audit } from '@/domain/audit';
import type { AppServices } from '@/services/appServices';
import { createCheckpoint } from '@/services/placementBatches';
import { throwIfCancelled } from '@/utils/timeSlices';

import { writeManifest } from './csvManifest';
import { createExportFileName, type ExportFormat } from './exportFileName';
import type { ExportJob } from './exportJob';

export type { ExportFormat };
export { findUnsupportedCharacters } from './unsupportedCharacters';

type ExportServices = Pick<AppServices, 'exportFiles'> &
  Pick<ExportJob, 'auditRepository' | 'loadReportFont' | 'pageRenderer'>;

interface ExportOptions extends Pick<ExportJob, 'units' | 'signal' | 'onProgress'> {
  format: ExportFormat;
}

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;

function writeReport(job: ExportJob): Promise<void> {
  // Required here so that start-up does not evaluate pdf-lib.
  const report: typeof import('./report/writeReport') = require('./report/writeReport');
  return report.writeReport(job);
}

/**
 * Writes the report or the manifest to a new file in `exportFiles`. If it rejects, also with
 * `CancellationError`, the file is removed.
 */
export async function exportAudit(
  { auditRepository, exportFiles, loadReportFont, pageRenderer }: ExportServices,
  audit: Audit,
  { format, units, signal, onProgress }: ExportOptions,
): Promise<{ uri: string; mimeType: (typeof MIME_TYPES)[ExportFormat] }> {
  // Each export has its own directory: another app may still be reading an earlier one.
  const filePath = `${createUuid()}/${createExportFileName(audit.jobName, format)}`;
  const writeFormat = format === 'pdf' ? writeReport : writeManifest;
  try {
    const writer = await exportFiles.createFile(filePath);
    try {
      await writeFormat({
        auditRepository,
        loadReportFont,
        pageRenderer,
        audit,
        auditId: audit.id,
        units,
        signal,
        checkpoint: createCheckpoint(signal),
        onProgress,
        writeBytes: (bytes) => writer.append(bytes),
      });
    } finally {
      writer.close();
    }
    throwIfCancelled(signal);
  } catch (error) {
    // A failed deletion must not hide the cause. The next start removes what is left.
    await Promise.allSettled([exportFiles.deleteFile(filePath)]);
    throw error;
  }
  onProgress(1);
  return { uri: exportFiles.getFileUri(filePath), mimeType: MIME_TYPES[format] };
}
