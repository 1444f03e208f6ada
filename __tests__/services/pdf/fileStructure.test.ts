import { buildFeaturePdf } from '@/test/featurePdf';
import { concatenateBytes, PdfBuilder } from '@/test/pdfBuilder';
import {
  appendCompressedUpdate,
  appendUpdate,
  buildEncryptedPdf,
  replaceText,
} from '@/test/pdfEdits';
import {
  addImageResources,
  analyzeBytes,
  buildPage,
  listOutcomes,
  listRows,
  PAINT_IMAGE,
} from '@/test/readerFixtures';

const LAST_XREF_OFFSET = /\d+(?=\n%%EOF\n$)/;

describe('a repairable file', () => {
  const pdf = buildFeaturePdf(true);

  it.each([
    ['leading bytes', concatenateBytes(['x'.repeat(1000), pdf])],
    ['trailing bytes', concatenateBytes([pdf, '\0'.repeat(5000)])],
    ['a wrong startxref', replaceText(pdf, LAST_XREF_OFFSET, '12')],
    ['no xref table', replaceText(pdf, /xref\n0[^t]+/, '')],
    ['no startxref', replaceText(pdf, /startxref[^]*/, '')],
    ['wrong offsets for all objects', replaceText(pdf, /^\d{10}(?= 00000 n)/gm, '0000000020')],
    [
      'a wrong offset for one image',
      replaceText(pdf, /(?<= f \n(?:.{19}\n){6})\d{10}/, '0000000009'),
    ],
    ['a wrong stream length', replaceText(pdf, /(?<=FlateDecode \/Length )\d/g, '9')],
  ])('with %s gives the clean result', async (_, damagedPdf) => {
    expect(await analyzeBytes(damagedPdf)).toEqual(await analyzeBytes(pdf));
  });
});

describe('incremental updates', () => {
  const USER_UNIT_REF = '3 0 R';
  const original = buildPage((builder) => ({
    entries: `/UserUnit ${builder.addObject('1')}`,
    content: PAINT_IMAGE,
    resources: addImageResources(builder),
  }));
  const compressed = appendCompressedUpdate(original, USER_UNIT_REF, '2', 100);

  describe.each([
    ['a plain object', appendUpdate(original, USER_UNIT_REF, '3')],
    [
      'a plain object with a compressed one',
      appendCompressedUpdate(original, USER_UNIT_REF, '3', 100),
    ],
    ['a compressed object', appendCompressedUpdate(compressed, USER_UNIT_REF, '3', 200)],
    ['a compressed object with a plain one', appendUpdate(compressed, USER_UNIT_REF, '3')],
  ])('that replace %s', (_, pdf) => {
    it('are applied', async () => {
      expect(await listOutcomes(pdf)).toEqual([100]);
    });

    it('are applied in repair', async () => {
      expect(await listOutcomes(replaceText(pdf, LAST_XREF_OFFSET, '12'))).toEqual([100]);
    });

    it('are applied if an earlier section is unreadable', async () => {
      expect(await listOutcomes(replaceText(pdf, '65535 f', '65535 x'))).toEqual([100]);
    });

    it('are applied if the end of the file is missing', async () => {
      expect(await listOutcomes(replaceText(pdf, /startxref\n\d+\n%%EOF\n$/, ''))).toEqual([100]);
    });
  });
});

describe('a damaged page tree', () => {
  /** `createKids` gets references to two pages, at 300 and 100 DPI. */
  function buildTree(
    count: number,
    createKids: (first: string, last: string, builder: PdfBuilder) => string,
  ) {
    const builder = new PdfBuilder();
    const first = builder.addPage({ content: PAINT_IMAGE, resources: addImageResources(builder) });
    const last = builder.addPage({
      content: PAINT_IMAGE,
      resources: addImageResources(builder, { width: 500 }),
    });
    return builder.build({
      pageTreeEntries: `/Count ${count} /Kids [${createKids(first, last, builder)}]`,
    });
  }

  async function describePages(pdf: Uint8Array): Promise<string> {
    return (await listRows(pdf))
      .map((row) => `${row.pageIndex}:${row.minDpi ?? 'unread'}`)
      .join(' ');
  }

  it.each([
    ['a lost page', '99 0 R'],
    ['a page that is another kind of object', '<< /Type /Font >>'],
    ['a cycle', '2 0 R'],
  ])('has an unmeasured row for %s', async (_, kid) => {
    expect(await describePages(buildTree(3, (first, last) => `${first} ${kid} ${last}`))).toBe(
      '1:300 2:unread 3:100',
    );
  });

  it('has an unmeasured row for a page that cannot be parsed', async () => {
    const pdf = buildTree(
      3,
      (first, last, builder) => `${first} ${builder.addObject('<< /Type ) >>')} ${last}`,
    );
    expect(await describePages(pdf)).toBe('1:300 2:unread 3:100');
  });

  it('keeps the page numbers after a lost subtree', async () => {
    expect(await describePages(buildTree(4, (first, last) => `${first} 99 0 R ${last}`))).toBe(
      '1:300 2:unread 3:unread 4:100',
    );
  });

  it.each([3, 2_000_000_000])('reports pages that a Count of %d promises', async (count) => {
    expect(await describePages(buildTree(count, (first, last) => `${first} ${last}`))).toBe(
      '1:300 2:100 3:unread',
    );
  });

  it('measures pages beyond the Count', async () => {
    expect(await describePages(buildTree(1, (first, last) => `${first} ${last}`))).toBe(
      '1:300 2:100',
    );
  });

  it('accepts an empty node that is listed twice', async () => {
    const pdf = buildTree(2, (first, last, builder) => {
      const emptyNode = builder.addObject('<< /Type /Pages /Count 0 /Kids [] >>');
      return `${first} ${emptyNode} ${emptyNode} ${last}`;
    });
    expect(await describePages(pdf)).toBe('1:300 2:100');
  });
});

describe('a refused file', () => {
  it.each([
    ['an empty file', 'notPdf', new Uint8Array()],
    ['an HTML page', 'notPdf', concatenateBytes(['<html></html>'])],
    ['a truncated file', 'corrupt', buildFeaturePdf(true).subarray(0, 40)],
    ['a file without pages', 'corrupt', new PdfBuilder().build()],
    ['a file with a user password', 'passwordProtected', buildEncryptedPdf('secret')],
    [
      'a damaged file with a user password',
      'passwordProtected',
      replaceText(buildEncryptedPdf('secret'), LAST_XREF_OFFSET, '12'),
    ],
    ['a file with only an owner password', 'encrypted', buildEncryptedPdf('')],
    [
      'a file with certificate security',
      'encrypted',
      replaceText(buildEncryptedPdf(''), '/Standard', '/PubSec  '),
    ],
  ])('rejects %s as %s', async (_, code, bytes) => {
    await expect(analyzeBytes(bytes)).rejects.toMatchObject({
      name: 'PdfReadError',
      failure: { code },
    });
  });
});
