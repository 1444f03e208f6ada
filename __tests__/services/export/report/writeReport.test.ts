import * as fc from 'fast-check';
import { PDFDocument } from 'pdf-lib/cjs';

import { FULL_CAVEAT } from '@/constants/resultText';
import { MAX_NOTES_LENGTH } from '@/domain/audit';
import { saveExportableAudit } from '@/test/exportableAudit';
import { createPlacement, createUnmeasuredPlacement } from '@/test/factories';
import { exportReportPages, readReportPages } from '@/test/reportText';

function createScan(pageCount: number, dpi: number) {
  return Array.from({ length: pageCount }, (_, index) =>
    createPlacement(dpi, { pageIndex: index + 1, objectRef: `${index + 1} 0` }),
  );
}

describe('the cover', () => {
  it('states the job, the gate, the visual checks and the caveat', async () => {
    const [cover] = await exportReportPages(
      [createPlacement(96.4), createUnmeasuredPlacement('shading')],
      { revision: 7, createdAt: new Date(2027, 0, 4, 12).toISOString() },
    );
    const facts = ['Spring catalogue', 'spring-catalogue.pdf', 'Jan 4, 2027', '7'];
    expect(cover).toEqual(expect.arrayContaining([...facts, 'Blocked', '96.4', '1 to check']));
    expect(cover?.join(' ')).toContain(FULL_CAVEAT.join(' '));
  });

  it('names the pages that could not be read', async () => {
    const [cover] = await exportReportPages([
      createPlacement(300),
      createUnmeasuredPlacement('contentParseError', { pageIndex: 3 }),
    ]);
    expect(cover?.join(' ')).toContain('could not fully read page 3');
  });

  it('fits the longest names on one page', async () => {
    const unreadablePages = Array.from({ length: 20 }, (_, index) =>
      createUnmeasuredPlacement('contentParseError', { pageIndex: 100 + 2 * index }),
    );
    const [cover] = await exportReportPages([createPlacement(96), ...unreadablePages], {
      jobName: `W ${'W'.repeat(78)}`,
      sourceFileName: 'W'.repeat(255),
    });
    expect(cover).toContain('ABOUT THESE RESULTS');
  });
});

describe('the placement table', () => {
  it('runs on across report pages, each with the header', async () => {
    const tablePages = (await exportReportPages(createScan(400, 300))).slice(1, -1);
    expect(tablePages.length).toBeLessThanOrEqual(10);
    expect(tablePages.filter((lines) => !lines.includes('PLACED SIZE'))).toEqual([]);
    expect(tablePages.flat().filter((line) => line === '300.0 × 300.0')).toHaveLength(400);
  });

  it('repeats the page number of a group that continues on the next report page', async () => {
    const placements = Array.from({ length: 60 }, () => createPlacement(300, { pageIndex: 77 }));
    const tablePages = (await exportReportPages(placements)).slice(1, -1);
    expect(tablePages.map((lines) => lines.filter((line) => line === '77'))).toEqual([
      ['77'],
      ['77'],
    ]);
  });

  it('uses the units setting', async () => {
    const { exportBytes } = await saveExportableAudit([createPlacement(300)]);
    const [, table] = await readReportPages(await exportBytes('pdf', { units: 'mm' }));
    expect(table).toContain('127.0 × 127.0 mm');
  });

  it('shows advisories', async () => {
    const [, table] = await exportReportPages([
      createPlacement(300, { advisories: [{ code: 'outsidePage' }] }),
    ]);
    expect(table).toContain('It lies entirely outside the page.');
  });

  it('labels every visual check, and explains the label once', async () => {
    const placement = createUnmeasuredPlacement('stencilMask');
    const [, table = []] = await exportReportPages([placement, placement]);
    const remark = 'Stencil mask · about 72 DPI, not counted in the gate';
    expect(table.filter((line) => line === remark)).toHaveLength(2);
    expect(table.filter((line) => line.startsWith('This is a 1-bit stencil'))).toHaveLength(1);
  });

  it('shortens a name that would not fit on a page', async () => {
    const pages = await exportReportPages([
      createPlacement(300, { resourceName: 'x'.repeat(9000) }),
    ]);
    expect(pages).toHaveLength(3);
    expect(pages[1]).toContainEqual(expect.stringMatching(/^x+…$/));
  });
});

describe('the notes', () => {
  it('say so if there are none', async () => {
    expect((await exportReportPages([])).at(-1)).toContain('This audit has no notes.');
  });

  it('keep every line when they run over several pages', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `Line ${index}`);
    const pages = await exportReportPages([], { notes: lines.join('\n') });
    expect(pages.flat().filter((line) => line.startsWith('Line'))).toEqual(lines);
  });

  it.each([
    ['PDF syntax as text', '(a\\) Tj ET) \\051', '(a\\) Tj ET) \\051'],
    ['text outside the standard fonts', 'Łódź Привет Ελληνικά ≥', 'Łódź Привет Ελληνικά ≥'],
    ['decomposed accents', 'Cafe\u0301', 'Café'],
    ['a replacement for a character that no font has', 'a春b😀', 'a□b□'],
  ])('print %s', async (_description, notes, expectedLine) => {
    expect((await exportReportPages([], { notes })).at(-1)).toContain(expectedLine);
  });
});

it('numbers every page', async () => {
  const pages = await exportReportPages(createScan(60, 96));
  expect(pages.map((lines) => lines.at(-1))).toEqual(
    pages.map((_lines, index) => `Page ${index + 1} of ${pages.length}`),
  );
});

it('has a document title', async () => {
  const { exportBytes } = await saveExportableAudit([], { jobName: '春 catalog' });
  const document = await PDFDocument.load(await exportBytes('pdf'));
  expect(document.getTitle()).toBe('春 catalog: image resolution audit');
});

it('exports any job name and notes', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.integer({ min: 0, max: 0x2fff }).map((code) => String.fromCharCode(code)),
    fc.constantFrom(...' \n\r\t()\\\u0000\uD83D\u200D\uFFFF'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, minLength: 1, maxLength: 40, size: 'max' }),
      fc.string({ unit, maxLength: MAX_NOTES_LENGTH / 10, size: 'max' }),
      async (jobName, notes) => {
        const pages = await exportReportPages([], { jobName, sourceFileName: jobName, notes });
        expect(pages[1]).toContain('Notes');
      },
    ),
    { seed: 2027, numRuns: 25 },
  );
});
