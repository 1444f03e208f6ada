/** Runs the app's reader on each file and prints one JSON line for it. */
import { parseArgs } from 'node:util';

import { v4 as createUuid } from 'uuid';

import { summarizePlacements } from '@/domain/audit';
import { compareDocuments } from '@/domain/comparison';
import { attachToAudit } from '@/domain/placement';
import { analyzePdf } from '@/services/pdf/analyzePdf';
import { PdfReadError } from '@/services/pdf/pdfReader';
import { runInTimeSlices } from '@/utils/timeSlices';

import { createDirectoryExporter, type DirectoryExporter } from './directoryExporter';
import { openNodeFile } from './nodeFileSource';

const USAGE =
  'Usage: npm run --silent analyze-pdf -- [--export DIRECTORY] [--compare OLD_FILE] FILE...';

type MeasuredFile = Awaited<ReturnType<typeof measureFile>>;

async function measureFile(file: string) {
  const startMs = performance.now();
  const source = openNodeFile(file);
  try {
    const analysis = await analyzePdf(source);
    const elapsedMs = Math.round((performance.now() - startMs) * 10) / 10;
    const auditId = createUuid();
    const placements = analysis.placements.map((placement) => attachToAudit(placement, auditId));
    return { analysis, pageCount: analysis.pages.length, placements, elapsedMs };
  } finally {
    source.close();
  }
}

async function analyzeFile(file: string, oldFile?: MeasuredFile, exportFile?: DirectoryExporter) {
  try {
    const measuredFile = await measureFile(file);
    const { analysis, pageCount, placements, elapsedMs } = measuredFile;
    const { gateState } = summarizePlacements(placements);
    const comparison = oldFile && (await runInTimeSlices(compareDocuments(oldFile, measuredFile)));
    await exportFile?.(file, analysis);
    return {
      file,
      outcome: 'ok',
      pageCount,
      gateState,
      placements,
      elapsedMs,
      comparison: comparison?.rows,
    };
  } catch (error) {
    if (!(error instanceof PdfReadError)) throw error;
    console.error(`${file}: ${error.message}`);
    return { file, outcome: error.failure.code };
  }
}

function reportError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function measureOldFile(file: string): Promise<MeasuredFile> {
  try {
    return await measureFile(file);
  } catch (error) {
    throw new Error(`--compare ${file}: ${error instanceof Error ? error.message : error}`);
  }
}

async function main(): Promise<void> {
  const { positionals: files, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' }, compare: { type: 'string' } },
  });
  if (files.length === 0) throw new Error(USAGE);
  const oldFile = values.compare === undefined ? undefined : await measureOldFile(values.compare);
  const exportFile =
    values.export === undefined ? undefined : await createDirectoryExporter(values.export);
  for (const file of files) {
    await analyzeFile(file, oldFile, exportFile).then(
      (result) => console.log(JSON.stringify(result)),
      reportError,
    );
  }
}

main().catch(reportError);
