import { PDFDocument } from 'pdf-lib/cjs';

import type { ExportJob } from '@/services/export/exportJob';

import { addBandIcons } from './bandMarks';
import { drawCover } from './cover';
import { collectFixItems } from './fixItems';
import { drawFixSection, listPreviewPageIndexes } from './fixSection';
import { drawNotesSection } from './notesSection';
import { addPagePreviews } from './pagePreviews';
import { drawPlacementTable } from './placementTable';
import { ReportDocument } from './reportDocument';

/** How many PDF objects pdf-lib serializes before it lets the event loop run. */
const OBJECTS_PER_TICK = 25;
const WRITE_CHUNK_BYTES = 1_000_000;

async function createPdfDocument({ audit }: ExportJob): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${audit.jobName}: image resolution audit`, { showInWindowTitleBar: true });
  pdf.setCreator('Dotgate');
  pdf.setLanguage('en-US');
  return pdf;
}

export async function writeReport(job: ExportJob): Promise<void> {
  const { audit, checkpoint } = job;
  const trackProgress = (start: number, end: number) => (fraction: number) =>
    job.onProgress(start + (end - start) * fraction);

  await checkpoint();
  const report = new ReportDocument(await createPdfDocument(job), job);
  await checkpoint();
  await report.typesetter.loadFontFor([audit.jobName, audit.sourceFileName, audit.notes]);
  await checkpoint();
  addBandIcons(report);
  drawCover(report, audit);

  const fixItems = await collectFixItems(job, trackProgress(0, 0.1));
  const pageIndexes = listPreviewPageIndexes(fixItems);
  const previewNames = await addPagePreviews(report, job, pageIndexes, trackProgress(0.1, 0.3));
  await drawFixSection(report, job, fixItems, previewNames);
  await drawPlacementTable(report, job, trackProgress(0.3, 0.9));
  await drawNotesSection(report, job);
  await report.finishDocument();

  // Object streams would be compressed in calls that cannot be split.
  const bytes = await report.pdf.save({
    useObjectStreams: false,
    addDefaultPage: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
  for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    await checkpoint();
    job.writeBytes(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES));
  }
}
