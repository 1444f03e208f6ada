import assert from 'node:assert/strict';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { readReportPages } from '@/test/reportText';
import { createTestDevice } from '@/test/testServices';

import { bundleForHermes, runOnHermes } from './runOnHermes';

const base64Schema = z.string().transform((text) => Buffer.from(text, 'base64'));
const resultSchema = z.object({
  fileName: z.string(),
  unsupportedCharacters: z.array(z.string()),
  fixedCount: z.number(),
  manifest: base64Schema,
  report: base64Schema,
});

/** Builds a report, a manifest and a comparison on Hermes, and asserts their contents. */
export async function checkExports(): Promise<void> {
  const font = await createTestDevice().createServices().loadReportFont();
  const bundle = await bundleForHermes(join(__dirname, 'exportFiles.ts'));
  const result = resultSchema.parse(await runOnHermes(bundle, { font }));

  assert.equal(result.fileName, 'Каталог 1-2 😀-audit.pdf');
  assert.deepEqual(result.unsupportedCharacters, ['😀', '春']);
  assert.equal(result.fixedCount, 1);

  const records = parse<Record<string, string>>(result.manifest, { columns: true });
  assert.deepEqual(
    records.map(({ resource, dpi_min, band }) => [resource, dpi_min, band]),
    [
      ['Łódź, 1', '96.0', 'blocker'],
      ['Im0', '', 'unmeasured'],
    ],
  );

  const [cover, fixes, notes] = await readReportPages(result.report);
  assert.ok(cover?.includes('Каталог 1/2 □'), 'The cover has the job name');
  assert.ok(fixes?.includes('Page 1 · Łódź, 1'), '"What to fix" has the blocker');
  assert.ok(notes?.includes('Ελληνικά ≥ 300 □'), 'The last page has the notes');
  assert.ok(notes?.includes('Page 3 of 3'), 'The last page has its page number');
  console.log('ok - exports: report, manifest and comparison');
}
