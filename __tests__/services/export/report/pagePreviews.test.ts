import { encode as encodeJpeg } from 'jpeg-js';

import { PREVIEW_CAVEAT } from '@/constants/resultText';
import { PREVIEW_BYTE_BUDGET, PREVIEW_TIME_BUDGET_MS } from '@/services/export/report/pagePreviews';
import { type PageImage, type PageRenderer, RenderError } from '@/services/rendering/pageRenderer';
import { saveExportableAudit } from '@/test/exportableAudit';
import { createPlacement } from '@/test/factories';
import { readReportPages } from '@/test/reportText';
import { CancellationError } from '@/utils/timeSlices';

const JPEG_BYTES = encodeJpeg({ width: 8, height: 8, data: Buffer.alloc(256, 128) }).data;

function createImage(bytes: Uint8Array = JPEG_BYTES): PageImage {
  return { uri: 'memory:///page.jpg', readBytes: async () => bytes };
}

function rejectOnAbort(signal: AbortSignal | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new CancellationError()));
  });
}

/** Exports an audit with one low image for each of `pageIndexes`. The last is the worst. */
async function exportWithRenderer(
  pageIndexes: number[],
  renderPage: PageRenderer['renderPage'],
  signal = new AbortController().signal,
) {
  const { exportBytes } = await saveExportableAudit(
    pageIndexes.map((pageIndex, index) =>
      createPlacement(200 - index, { pageIndex, objectRef: `${index} 0` }),
    ),
  );
  const pageRenderer = { renderPage, pruneCache: () => Promise.resolve() };
  const bytes = await exportBytes('pdf', { services: { pageRenderer }, signal });
  const names = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/\/Preview(\d+) \d+ 0 R/g);
  return { bytes, previewedPageIndexes: [...names].map(([, pageIndex]) => Number(pageIndex)) };
}

afterEach(() => jest.useRealTimers());

it('embeds the pages of the 16 worst images', async () => {
  const pageIndexes = Array.from({ length: 20 }, (_, index) => index + 1);
  const { previewedPageIndexes } = await exportWithRenderer(pageIndexes, async () => createImage());
  expect(previewedPageIndexes).toEqual(pageIndexes.slice(4).reverse());
});

it('renders a page once for all of its images', async () => {
  const renderPage = jest.fn(async () => createImage());
  await exportWithRenderer([1, 1, 1], renderPage);
  expect(renderPage).toHaveBeenCalledTimes(1);
});

it('says that a preview is not a color proof', async () => {
  const { bytes } = await exportWithRenderer([1], async () => createImage());
  expect((await readReportPages(bytes))[1]?.join(' ')).toContain(PREVIEW_CAVEAT);
});

it.each<[string, () => Promise<PageImage>]>([
  ['fails to render', () => Promise.reject(new RenderError('processTerminated', 'Terminated'))],
  ['is not a JPEG', async () => createImage(new Uint8Array(16))],
  [
    'cannot be read',
    async () => ({ uri: '', readBytes: () => Promise.reject(new Error('ENOENT')) }),
  ],
])('keeps the plain diagram for a page that %s', async (_description, renderBadPage) => {
  const { previewedPageIndexes } = await exportWithRenderer([1, 2], async ({ pageIndex }) =>
    pageIndex === 2 ? renderBadPage() : createImage(),
  );
  expect(previewedPageIndexes).toEqual([1]);
});

it('stops at the byte budget', async () => {
  const bytes = new Uint8Array(PREVIEW_BYTE_BUDGET * 0.4);
  bytes.set(JPEG_BYTES);
  const result = await exportWithRenderer([1, 2, 3, 4], async () => createImage(bytes));
  expect(result.previewedPageIndexes).toEqual([4, 3]);
});

it('stops at the time budget', async () => {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'setImmediate'] });
  const result = await exportWithRenderer([1, 2, 3], async ({ pageIndex }, signal) => {
    if (pageIndex !== 2) return createImage();
    const rejection = rejectOnAbort(signal);
    jest.advanceTimersByTime(PREVIEW_TIME_BUDGET_MS);
    return rejection;
  });
  expect(result.previewedPageIndexes).toEqual([3]);
});

it('abandons a render when the export is cancelled', async () => {
  const controller = new AbortController();
  const renderSignals: (AbortSignal | undefined)[] = [];
  const renderPage: PageRenderer['renderPage'] = async (_request, signal) => {
    controller.abort();
    renderSignals.push(signal);
    throw new CancellationError();
  };
  const result = exportWithRenderer([1, 2], renderPage, controller.signal);
  await expect(result).rejects.toThrow(CancellationError);
  expect(renderSignals.map((signal) => signal?.aborted)).toEqual([true]);
});
