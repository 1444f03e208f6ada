import type { ExportJob } from '@/services/export/exportJob';

import { measureHeight } from './canvas';
import type { ReportDocument } from './reportDocument';
import { TEXT_STYLES } from './reportStyle';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

export async function drawNotesSection(report: ReportDocument, job: ExportJob): Promise<void> {
  // A run of empty lines becomes one, so that stray returns do not print as empty pages.
  const paragraphs = job.audit.notes
    .trim()
    .split(LINE_BREAK)
    .filter((text, index, texts) => text.trim() !== '' || texts[index - 1]?.trim());
  report.startSection('Notes', paragraphs.length === 0 ? 'This audit has no notes.' : '');

  for (const paragraph of paragraphs) {
    for (const line of report.typesetter.wrapText(paragraph, TEXT_STYLES.body, report.width)) {
      report.breakPageFor(measureHeight([line]));
      report.y = report.canvas.drawLines([line], report.left, report.y);
    }
    await job.checkpoint();
  }
}
