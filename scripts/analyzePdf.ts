/** Runs the app's reader on each file and prints one JSON line for it. */
import { parseArgs } from 'node:util';

import { v4 as createUuid } from 'uuid';

import { summarizePlacements } from '@/domain/audit';
import { attachToAudit } from '@/domain/placement';
import { analyzePdf } from '@/services/pdf/analyzePdf';
import { PdfReadError } from '@/services/pdf/pdfReader';

import { openNodeFile } from './nodeFileSource';

const USAGE = 'Usage: npm run --silent analyze-pdf -- FILE...';

async function analyzeFile(file: string) {
  const startMs = performance.now();
  const source = openNodeFile(file);
  try {
    const { pages, placements } = await analyzePdf(source);
    const elapsedMs = Math.round((performance.now() - startMs) * 10) / 10;
    const auditId = createUuid();
    return {
      file,
      outcome: 'ok',
      pageCount: pages.length,
      gateState: summarizePlacements(placements).gateState,
      placements: placements.map((placement) => attachToAudit(placement, auditId)),
      elapsedMs,
    };
  } catch (error) {
    if (!(error instanceof PdfReadError)) throw error;
    console.error(`${file}: ${error.message}`);
    return { file, outcome: error.failure.code };
  } finally {
    source.close();
  }
}

function reportError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new Error(USAGE);
  for (const file of files) {
    await analyzeFile(file).then((result) => console.log(JSON.stringify(result)), reportError);
  }
}

main().catch(reportError);
