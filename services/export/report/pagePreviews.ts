import type { PDFImage } from 'pdf-lib/cjs';

import type { ExportJob } from '@/services/export/exportJob';
import { throwIfCancelled } from '@/utils/timeSlices';

import type { ReportDocument } from './reportDocument';

/** 300 DPI at the size of the diagram, so that the report passes its own audit. */
const PREVIEW_EDGE_PIXELS = 480;
export const PREVIEW_BYTE_BUDGET = 2_000_000;
export const PREVIEW_TIME_BUDGET_MS = 15_000;

/**
 * Renders `pageIndexes` in order until a budget is used up. Returns the XObject name of each
 * page that was rendered; the others keep their plain diagram.
 */
export async function addPagePreviews(
  report: ReportDocument,
  { pageRenderer, audit: { storedFileName }, signal }: ExportJob,
  pageIndexes: readonly number[],
  onProgress: (fraction: number) => void,
): Promise<Map<number, string>> {
  const namesByPageIndex = new Map<number, string>();
  if (!pageRenderer) return namesByPageIndex;

  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, PREVIEW_TIME_BUDGET_MS);
  signal.addEventListener('abort', abort);
  let remainingByteCount = PREVIEW_BYTE_BUDGET;

  const embedPreview = async (pageIndex: number): Promise<PDFImage | null> => {
    try {
      const request = { storedFileName, pageIndex, maxEdgePixels: PREVIEW_EDGE_PIXELS };
      const bytes = await (await pageRenderer.renderPage(request, controller.signal)).readBytes();
      remainingByteCount -= bytes.length;
      // Copied because pdf-lib ignores the `byteOffset` of a view.
      return remainingByteCount < 0 ? null : await report.pdf.embedJpg(new Uint8Array(bytes));
    } catch {
      // No export depends on rendering, whether it failed, timed out or left an invalid file.
      return null;
    }
  };

  try {
    for (const [index, pageIndex] of pageIndexes.entries()) {
      throwIfCancelled(signal);
      if (controller.signal.aborted || remainingByteCount <= 0) break;
      const image = await embedPreview(pageIndex);
      if (image) {
        const name = `Preview${pageIndex}`;
        report.addResource('XObject', name, image.ref);
        namesByPageIndex.set(pageIndex, name);
      }
      onProgress((index + 1) / pageIndexes.length);
    }
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
  return namesByPageIndex;
}
