import { PDFDocument, StandardFonts } from 'pdf-lib/cjs';

import { findUnsupportedCharacters } from '@/services/export/exportAudit';
import { needsUnicodeFont } from '@/services/export/printableText';
import { saveExportableAudit } from '@/test/exportableAudit';
import { createPlacement } from '@/test/factories';

async function listStandardCodePoints(): Promise<number[]> {
  return (await PDFDocument.create()).embedStandardFont(StandardFonts.Helvetica).getCharacterSet();
}

it('lists each unsupported character of the names and notes once', async () => {
  const { services, audit } = await saveExportableAudit(
    [createPlacement(300, { resourceName: '図', colorSpace: 'Separation (金)' })],
    { jobName: '春 春', sourceFileName: '夏.pdf', notes: 'Done 😀' },
  );
  expect(await findUnsupportedCharacters(services, audit)).toEqual(['春', '夏', '😀', '図', '金']);
});

it.each([
  ['Latin, Greek and Cyrillic', 'Łódź Việt Ελληνικά Привет ≥'],
  ['line breaks, tabs and invisible marks', 'Ł\r\n\ta\u200B\u00AD\uFE0F'],
])('supports %s', async (_description, notes) => {
  const { services, audit } = await saveExportableAudit([], { notes });
  expect(await findUnsupportedCharacters(services, audit)).toEqual([]);
});

it('supports every character of the standard fonts beside one that needs the Unicode font', async () => {
  const notes = `Ł${String.fromCodePoint(...(await listStandardCodePoints()))}`;
  const { services, audit } = await saveExportableAudit([], { notes });
  expect(await findUnsupportedCharacters(services, audit)).toEqual([]);
});

it('needs the Unicode font for exactly the characters that the standard fonts lack', async () => {
  const codePoints = [...Array(0x2200).keys()].filter(
    (codePoint) => !needsUnicodeFont(String.fromCodePoint(codePoint)),
  );
  expect(codePoints).toEqual(await listStandardCodePoints());
});

it('does not load the font for Western European text', async () => {
  const { services, audit } = await saveExportableAudit([], { notes: 'Café “Größe”\n€5' });
  const loadReportFont = jest.fn();
  await findUnsupportedCharacters({ ...services, loadReportFont }, audit);
  expect(loadReportFont).not.toHaveBeenCalled();
});
