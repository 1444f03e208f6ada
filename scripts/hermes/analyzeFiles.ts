/** Hermes entry point: returns each file's analysis, or the reason for its refusal. */
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import { PdfReadError } from '@/services/pdf/pdfReader';
import { createMemoryByteSource } from '@/test/memoryByteSource';

import { runHarness } from './harness';

runHarness(async (files) => {
  const results: Record<string, unknown> = {};
  for (const [name, bytes] of files) {
    try {
      results[name] = await lazyPdfReader.analyzePdf(createMemoryByteSource(bytes));
    } catch (error) {
      if (!(error instanceof PdfReadError)) throw error;
      results[name] = error.failure;
    }
  }
  return results;
});
