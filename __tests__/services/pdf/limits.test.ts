import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import {
  MAX_FORM_DEPTH,
  MAX_PLACEMENT_COUNT,
  MAX_REPAIR_BYTES,
  MAX_SAVED_STATE_COUNT,
  type ReaderLimit,
} from '@/services/pdf/pdfReader';
import type { ByteSource } from '@/services/platform';
import {
  buildDecompressionBomb,
  buildNestedForms,
  buildRepeatedContent,
  createCompressedSpaces,
} from '@/test/limitPdfs';
import { concatenateBytes } from '@/test/pdfBuilder';
import { appendCompressedUpdate } from '@/test/pdfEdits';
import { analyzeBytes, buildImagePage, listRows } from '@/test/readerFixtures';

async function expectRefusal(analysis: Promise<unknown>, limit: ReaderLimit): Promise<void> {
  await expect(analysis).rejects.toMatchObject({ failure: { code: 'limitExceeded', limit } });
}

it('measures forms nested 64 deep', async () => {
  expect(await listRows(buildNestedForms(MAX_FORM_DEPTH, 1))).toMatchObject([{ minDpi: 720 }]);
});

it('refuses forms nested 65 deep', async () => {
  await expectRefusal(analyzeBytes(buildNestedForms(MAX_FORM_DEPTH + 1, 1)), 'formDepth');
});

it('accepts 10,000 unrestored q', async () => {
  expect(await listRows(buildRepeatedContent('q', MAX_SAVED_STATE_COUNT))).toEqual([]);
});

it('refuses 10,001 unrestored q', async () => {
  await expectRefusal(
    analyzeBytes(buildRepeatedContent('q', MAX_SAVED_STATE_COUNT + 1)),
    'savedStateCount',
  );
});

it('refuses a small stream that inflates to a gigabyte', async () => {
  await expectRefusal(analyzeBytes(buildDecompressionBomb(1000)), 'pageContentBytes');
});

it('stops decoding an object stream that inflates to a gigabyte', async () => {
  const pdf = appendCompressedUpdate(buildImagePage(), '3 0 R', '', 100, () =>
    createCompressedSpaces(1000),
  );
  expect(await listRows(pdf)).toMatchObject([{ unmeasuredReason: 'contentParseError' }]);
});

it('refuses exponentially nested empty forms', async () => {
  await expectRefusal(analyzeBytes(buildNestedForms(40, 2, '')), 'formInvocationCount');
});

it('refuses more than 250,000 placements through forms', async () => {
  await expectRefusal(
    analyzeBytes(buildNestedForms(2, 501, '/X Do '.repeat(MAX_PLACEMENT_COUNT / 500))),
    'placementCount',
  );
});

it('refuses to repair a file over 256 MB without reading it', async () => {
  const header = concatenateBytes(['%PDF-1.7']);
  let readByteCount = 0;
  const source: ByteSource = {
    byteLength: MAX_REPAIR_BYTES + 1,
    readRange(offset, length) {
      readByteCount += length;
      const bytes = new Uint8Array(length);
      if (offset === 0) bytes.set(header);
      return bytes;
    },
  };
  await expectRefusal(lazyPdfReader.analyzePdf(source), 'repairBytes');
  expect(readByteCount).toBeLessThan(1_000_000);
});
