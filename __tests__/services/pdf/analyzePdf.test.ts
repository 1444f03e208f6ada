import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import type { ReadProgress } from '@/services/pdf/pdfReader';
import type { ByteSource } from '@/services/platform';
import { buildFeaturePdf, FEATURE_PDF_OUTCOMES } from '@/test/featurePdf';
import { createMemoryByteSource } from '@/test/memoryByteSource';
import { PdfBuilder } from '@/test/pdfBuilder';
import { replaceText } from '@/test/pdfEdits';
import {
  addImageResources,
  analyzeBytes,
  buildImagePage,
  listOutcomes,
  PAINT_IMAGE,
} from '@/test/readerFixtures';
import { fuzzReader } from '@/test/readerFuzzing';
import { CancellationError, TIME_SLICE_MS } from '@/utils/timeSlices';

function observeReads(bytes: Uint8Array, onRead: (length: number) => void): ByteSource {
  const source = createMemoryByteSource(bytes);
  return {
    byteLength: source.byteLength,
    readRange(offset, length) {
      onRead(length);
      return source.readRange(offset, length);
    },
  };
}

function buildCatalog(pageCount: number, imageLength: number): Uint8Array {
  const builder = new PdfBuilder();
  const data = new Uint8Array(imageLength);
  for (let index = 0; index < pageCount; index++) {
    builder.addPage({
      content: PAINT_IMAGE,
      resources: addImageResources(builder, { data }),
      isCompressed: true,
    });
  }
  return builder.build();
}

afterEach(() => jest.restoreAllMocks());

it('lists rows in page order and then paint order', async () => {
  expect(await listOutcomes(buildFeaturePdf(true))).toEqual(FEATURE_PDF_OUTCOMES);
});

it('evaluates pdf.js only on first use', () => {
  jest.isolateModules(() => {
    jest.doMock('@/services/pdf/pdfjs', () => {
      throw new Error('pdf.js was evaluated');
    });
    expect(() => require('@/services/pdf/lazyPdfReader')).not.toThrow();
    jest.dontMock('@/services/pdf/pdfjs');
  });
});

it('reports the page count, and then each page with its rows', async () => {
  const reports: ReadProgress[] = [];
  const { pages, placements } = await analyzeBytes(buildCatalog(2, 10), {
    onProgress: (progress) => reports.push(progress),
  });
  expect(reports).toEqual([
    { pageCount: 2, completedPageCount: 0, placementCount: 0, lastPage: null },
    {
      pageCount: 2,
      completedPageCount: 1,
      placementCount: 1,
      lastPage: { geometry: pages[0], placements: [placements[0]] },
    },
    {
      pageCount: 2,
      completedPageCount: 2,
      placementCount: 2,
      lastPage: { geometry: pages[1], placements: [placements[1]] },
    },
  ]);
});

it('can be cancelled inside one large page', async () => {
  const pdf = buildImagePage('0 0 m 9 9 l S\n'.repeat(100_000));
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += TIME_SLICE_MS));
  let sliceCount = 0;
  const signal = {
    get aborted() {
      return ++sliceCount > 80;
    },
  };
  const onProgress = jest.fn();
  await expect(analyzeBytes(pdf, { signal, onProgress })).rejects.toBeInstanceOf(CancellationError);
  expect(onProgress.mock.calls).toMatchObject([[{ completedPageCount: 0 }]]);
});

it('reads a small part of a file of large images', async () => {
  const pdf = buildCatalog(10, 1_000_000);
  let readByteCount = 0;
  await lazyPdfReader.analyzePdf(observeReads(pdf, (length) => (readByteCount += length)));
  expect(readByteCount).toBeLessThan(pdf.length / 50);
});

it.each([
  ['an intact file', buildCatalog(3, 20_000)],
  ['a file under repair', replaceText(buildCatalog(3, 20_000), 'startxref', '')],
])("rejects with the source's error, whichever read of %s fails", async (_, pdf) => {
  let readCount = 0;
  await lazyPdfReader.analyzePdf(observeReads(pdf, () => readCount++));
  const error = new Error('EIO');
  for (let failingIndex = 0; failingIndex < readCount; failingIndex++) {
    let readIndex = 0;
    const source = observeReads(pdf, () => {
      if (readIndex++ === failingIndex) throw error;
    });
    await expect(lazyPdfReader.analyzePdf(source)).rejects.toBe(error);
  }
});

it('keeps two concurrent analyses apart', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += TIME_SLICE_MS));
  const outcomes = await Promise.all([
    listOutcomes(buildFeaturePdf(true)),
    listOutcomes(buildImagePage()),
  ]);
  expect(outcomes).toEqual([FEATURE_PDF_OUTCOMES, [300]]);
});

it('gives a well-formed result or a typed error for 500 mutated files', async () => {
  const outcomes = new Set<string>();
  for (let seed = 0; seed < 500; seed++) outcomes.add(await fuzzReader(seed));
  expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'corrupt']));
});
