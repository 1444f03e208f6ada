import { mkdir, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { createDefaultJobName } from '@/domain/jobName';
import { createExportFileName } from '@/services/export/exportFileName';
import type { PdfAnalysis } from '@/services/pdf/pdfReader';
import { saveExportableAudit } from '@/test/exportableAudit';

export type DirectoryExporter = (file: string, analysis: PdfAnalysis) => Promise<void>;

/** Returns a function that writes a file's report and manifest to `outputDirectory`. */
export async function createDirectoryExporter(outputDirectory: string): Promise<DirectoryExporter> {
  await mkdir(outputDirectory, { recursive: true });
  const usedNames = new Set<string>();
  // Lowercase, because macOS and Windows ignore the case of file names.
  const getNameKey = (jobName: string) => createExportFileName(jobName, 'pdf').toLowerCase();

  /** Numbers the job name if an earlier file of this run has the same one. */
  function reserveName(jobName: string): string {
    let name = jobName;
    for (let count = 2; usedNames.has(getNameKey(name)); count += 1) name = `${jobName} ${count}`;
    usedNames.add(getNameKey(name));
    return name;
  }

  return async (file, { pages, placements }) => {
    const jobName = createDefaultJobName(basename(file));
    const name = reserveName(jobName);
    const overrides = {
      jobName,
      sourceFileName: basename(file),
      fileSizeBytes: (await stat(file)).size,
      createdAt: new Date().toISOString(),
    };
    const { exportBytes, services } = await saveExportableAudit(placements, overrides, pages);
    for (const format of ['pdf', 'csv'] as const) {
      const path = join(outputDirectory, createExportFileName(name, format));
      await writeFile(path, await exportBytes(format));
    }
    await services.auditRepository.deleteAllAudits();
  };
}
