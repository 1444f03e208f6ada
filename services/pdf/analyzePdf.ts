import type { PageGeometry } from '@/domain/page';
import type { ByteSource } from '@/services/platform';
import { runInTimeSlices, type SlicedTask } from '@/utils/timeSlices';

import { DisplayListLoader } from './displayListLoader';
import { LimitCounter } from './limits';
import { measurePage } from './measurePage';
import { listPages } from './pageTree';
import { PdfDocument } from './pdfDocument';
import { clearPrimitiveCaches } from './pdfjs';
import { type PdfAnalysis, PdfReadError, type ReadOptions } from './pdfReader';
import { PlacementList } from './placementList';

function* measureDocument(
  source: ByteSource,
  { onProgress }: ReadOptions,
): SlicedTask<PdfAnalysis> {
  const document = new PdfDocument(source);
  yield;
  const pageNodes = yield* listPages(document);
  document.throwIfSourceFailed();
  const pageCount = pageNodes.length;
  if (pageNodes.every((pageNode) => pageNode === null)) {
    throw new PdfReadError({ code: 'corrupt' }, 'The page tree has no readable page');
  }
  onProgress?.({ pageCount, completedPageCount: 0, placementCount: 0, lastPage: null });

  const context = {
    loader: new DisplayListLoader(document),
    placements: new PlacementList(),
    formInvocations: new LimitCounter('formInvocationCount'),
  };
  const { rows } = context.placements;
  const pages: PageGeometry[] = [];
  for (const pageNode of pageNodes) {
    const firstRowIndex = rows.length;
    const geometry = yield* measurePage(document, context, pageNode, pages.length + 1);
    document.throwIfSourceFailed();
    pages.push(geometry);
    onProgress?.({
      pageCount,
      completedPageCount: pages.length,
      placementCount: rows.length,
      lastPage: { geometry, placements: rows.slice(firstRowIndex) },
    });
    yield;
  }
  return { pages, placements: rows };
}

/** Implements `PdfReader`. Importing this module evaluates pdf.js, so use `lazyPdfReader`. */
export async function analyzePdf(
  source: ByteSource,
  options: ReadOptions = {},
): Promise<PdfAnalysis> {
  try {
    return await runInTimeSlices(measureDocument(source, options), options.signal);
  } finally {
    clearPrimitiveCaches();
  }
}
