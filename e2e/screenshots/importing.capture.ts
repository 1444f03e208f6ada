import { SAMPLE_JOBS } from '@/dev/samples/sampleJobs';
import { createImagePdf } from '@/test/imagePdf';
import { PdfBuilder } from '@/test/pdfBuilder';
import { buildEncryptedPdf } from '@/test/pdfEdits';

import { defineTour } from './variants';

const LONG_NAME =
  'Międzynarodowe Targi Łódź 東京 – autumn and winter trade catalog, perfect bound, final';

/** 2,002 pages, of which the first is unreadable and the second holds 12,000 placements. */
function createExtremePdf(): Uint8Array {
  const builder = new PdfBuilder();
  const name = 'ProductShot_with_a_very_long_resource_name_0001';
  const resources = `/XObject << /${name} ${builder.addImage({ width: 12_000, height: 9000 })} >>`;
  builder.addPage({ content: '/Missing Do' });
  builder.addPage({ resources, content: `q 60 0 0 40 9 9 cm /${name} Do Q `.repeat(12_000) });
  for (let index = 0; index < 2000; index += 1) builder.addPage({ content: '' });
  return builder.build();
}

defineTour('import', async (app, capture) => {
  const { fileName, createPdf } = SAMPLE_JOBS.catalog;
  const catalogPdf = createPdf();
  await app.open('?fault=stalledCopy');
  await app.pickPdf(fileName, catalogPdf);
  await capture('analysis-copying');
  await app.open('?fault=stalledAnalysis');
  await app.pickPdf(fileName, catalogPdf);
  await capture('analysis-measuring');
  await app.press('Cancel');
  await app.pickPdf('parts-list.pdf', createExtremePdf());
  await capture('analysis-large-file');

  await app.open('?fault=diskFull');
  await app.pickPdf(fileName, catalogPdf);
  await capture('analysis-name');
  await app.press('Save audit');
  await capture('analysis-save-failed');
  await app.find('Job name', 'textbox').fill('');
  await app.press('Back');
  await capture('analysis-discard');
  await app.press('Discard');
  await app.pickPdf('terms.pdf', createImagePdf([]));
  await capture('analysis-no-images');
  await app.press('Back');

  const refusedFiles = {
    password: buildEncryptedPdf('secret'),
    encrypted: buildEncryptedPdf(''),
    'not-pdf': new TextEncoder().encode('<html></html>'),
    damaged: catalogPdf.subarray(0, 200),
  };
  for (const [name, bytes] of Object.entries(refusedFiles)) {
    await app.pickPdf(fileName, bytes);
    await capture(`analysis-error-${name}`);
    await app.press('Back');
  }
});

defineTour('long content', async (app, capture) => {
  await app.open();
  await app.importPdf(`${LONG_NAME}.pdf`, createExtremePdf());
  await capture('long-board');
  await app.press('Export');
  await capture('long-export');
  await app.page.keyboard.press('Escape');
  await app.pickPdf(`${LONG_NAME}.pdf`, createExtremePdf(), 'Compare');
  await app.press('Save and compare');
  await app.findText('The images are identical').waitFor();
  await capture('long-compare-identical');
  await app.press('Back');
  await app.press('Placements');
  await capture('long-placements');
  await app.press(/^Page 2 · /);
  await capture('long-detail');
  await app.press('Back');
  await app.press(/^Blocker/, 'radio');
  await capture('placements-empty-filter');
  await app.open();
  await capture('long-list');
});
