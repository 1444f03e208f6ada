import assert from 'node:assert/strict';
import { join } from 'node:path';

import { type PdfAnalysis, PdfReadError, type PdfReadFailure } from '@/services/pdf/pdfReader';
import { buildFeaturePdf, FEATURE_PDF_OUTCOMES } from '@/test/featurePdf';
import { buildNestedForms, buildRepeatedContent } from '@/test/limitPdfs';
import { concatenateBytes } from '@/test/pdfBuilder';
import { appendCompressedUpdate, buildEncryptedPdf, replaceText } from '@/test/pdfEdits';
import {
  addImageResources,
  analyzeBytes,
  buildEncodedPage,
  buildPage,
  PAINT_IMAGE,
} from '@/test/readerFixtures';

import { bundleForHermes, runOnHermes } from './runOnHermes';

const featurePdf = buildFeaturePdf(true);
const PATHS = Array.from({ length: 20_000 }, (_, index) => `${index} ${index * 7} l`).join('\n');

/** Each PDF, with the DPI or reason of each row, or with the reason for its refusal. */
const CASES: Record<string, [Uint8Array, unknown]> = {
  'every resource type': [featurePdf, FEATURE_PDF_OUTCOMES],
  'object stream': [
    appendCompressedUpdate(featurePdf, '3 0 R', '<< /Type /OCG >>', 100),
    FEATURE_PDF_OUTCOMES,
  ],
  'wrong xref offsets': [replaceText(featurePdf, '\n', '\n% inserted\n'), FEATURE_PDF_OUTCOMES],
  'long compressed content': [
    buildPage((builder) => ({
      content: `${PATHS} ${PAINT_IMAGE}`,
      resources: addImageResources(builder),
      isCompressed: true,
    })),
    [300],
  ],
  'undecodable content': [
    buildEncodedPage('/Filter /FlateDecode', 'not zlib'),
    ['contentParseError'],
  ],
  'forms nested 64 deep': [buildNestedForms(64, 1), [720]],
  'forms nested 65 deep': [buildNestedForms(65, 1), 'limitExceeded'],
  'unrestored states': [buildRepeatedContent('q', 10_001), 'limitExceeded'],
  'user password': [buildEncryptedPdf('secret', 6), 'passwordProtected'],
  'owner password': [buildEncryptedPdf(''), 'encrypted'],
  'truncated file': [featurePdf.subarray(0, 40), 'corrupt'],
  'HTML file': [concatenateBytes(['<html></html>']), 'notPdf'],
};

/** Asserts each case's placements on Hermes, and that every fact equals the result on Node. */
export async function checkReader(): Promise<void> {
  const bundle = await bundleForHermes(join(__dirname, 'analyzeFiles.ts'));
  const files = Object.entries(CASES).map(([name, [bytes]]) => [name, bytes] as const);
  const results = new Map(
    Object.entries((await runOnHermes(bundle, Object.fromEntries(files))) ?? {}),
  );

  for (const [name, [bytes, expected]] of Object.entries(CASES)) {
    const onHermes: PdfAnalysis | PdfReadFailure = results.get(name);
    const outcomes =
      'code' in onHermes
        ? onHermes.code
        : onHermes.placements.map((row) => row.unmeasuredReason ?? row.minDpi);
    assert.deepEqual(outcomes, expected);

    const onNode = await analyzeBytes(bytes).catch((error: unknown) =>
      error instanceof PdfReadError ? error.failure : error,
    );
    assert.deepEqual(onHermes, JSON.parse(JSON.stringify(onNode)));
    console.log(`ok - reader: ${name}`);
  }
}
