import { PdfBuilder } from '@/test/pdfBuilder';
import {
  addImageResources,
  analyzeBytes,
  buildImagePage,
  buildPage,
  listOutcomes,
  listRows,
  PAINT_IMAGE,
} from '@/test/readerFixtures';

describe('placed size', () => {
  it('reports every fact of a placement', async () => {
    expect(await listRows(buildImagePage())).toEqual([
      {
        paintOrder: 0,
        pageIndex: 1,
        resourceName: 'Im0',
        objectRef: '3 0',
        pixelWidth: 1500,
        pixelHeight: 1500,
        placedWidthPt: 360,
        placedHeightPt: 360,
        effDpiH: 300,
        effDpiV: 300,
        minDpi: 300,
        band: 'ok',
        bitsPerComponent: 8,
        colorSpace: 'DeviceRGB',
        filters: ['DCTDecode'],
        hasSoftMask: false,
        isRotatedOrSkewed: false,
        isInline: false,
        unmeasuredReason: null,
        matrix: [360, 0, 0, 360, 36, 36],
        imageFingerprint: expect.any(String),
        advisories: [],
      },
    ]);
  });

  it.each([
    ['a stretched image', '360 0 0 800 0 0', 300, 135, false],
    ['a mirrored image', '-360 0 0 -360 400 400', 300, 300, false],
    ['a rotated image', '0 360 -720 0 800 0', 300, 150, true],
    ['a skewed image', '360 0 270 360 0 0', 300, 240, true],
  ])(
    'measures %s by its vector lengths',
    async (_, matrix, effDpiH, effDpiV, isRotatedOrSkewed) => {
      const rows = await listRows(buildImagePage(`${matrix} cm /Im0 Do`));
      expect(rows).toMatchObject([{ effDpiH, effDpiV, minDpi: effDpiV, isRotatedOrSkewed }]);
    },
  );

  it('classifies an A4 scan at 299.96 DPI as 300.0 and ok', async () => {
    const pdf = buildImagePage('595.28 0 0 841.89 0 0 cm /Im0 Do', { width: 2480, height: 3508 });
    expect(await listRows(pdf)).toMatchObject([{ minDpi: 300, band: 'ok' }]);
  });

  it('multiplies the placed size by UserUnit', async () => {
    const rows = await listRows(buildImagePage(PAINT_IMAGE, {}, '/UserUnit 10'));
    expect(rows).toMatchObject([{ minDpi: 30, matrix: [3600, 0, 0, 3600, 360, 360] }]);
  });

  it('is not changed by the page rotation', async () => {
    const rows = await listRows(buildImagePage('360 0 0 720 0 0 cm /Im0 Do', {}, '/Rotate 90'));
    expect(rows).toMatchObject([{ effDpiH: 300, effDpiV: 150, isRotatedOrSkewed: false }]);
  });

  it('concatenates a long run of cm operators', async () => {
    const content = `${'1 0 0 1 1 0 cm '.repeat(100)} 360 0 0 360 0 0 cm /Im0 Do`;
    expect(await listRows(buildImagePage(content))).toMatchObject([
      { matrix: [360, 0, 0, 360, 100, 0] },
    ]);
  });
});

describe('executed operators', () => {
  it.each([
    ['has no row for an image that is never painted', '0 0 9 9 re f', []],
    ['has a row for each paint', `${PAINT_IMAGE} 2 0 0 2 0 0 cm ${PAINT_IMAGE}`, [300, 150]],
    ['restores the matrix at Q', `q 2 0 0 2 0 0 cm Q ${PAINT_IMAGE}`, [300]],
    ['ignores a Q without a q', `Q Q ${PAINT_IMAGE}`, [300]],
    ['reads operators without separators', 'qq360 0 0 360 0 0cm/Im0 DoQQ', [300]],
    ['ignores operators in strings', `BT (a \\) (/Im0 Do) Q) Tj ET ${PAINT_IMAGE}`, [300]],
    ['ignores operators in comments', `% /Im0 Do (\r${PAINT_IMAGE} % end`, [300]],
    ['reads operands around a comment', '360 0 0 % scale\n360 0 0 cm /Im0 Do', [300]],
    ['allows unknown operators between BX and EX', `BX 1 vendor EX ${PAINT_IMAGE}`, [300]],
  ])('%s', async (_, content, outcomes) => {
    expect(await listOutcomes(buildImagePage(content))).toEqual(outcomes);
  });
});

describe('forms', () => {
  function buildFormPage(pageContent: string, form: { content: string; entries?: string }) {
    return buildPage((builder) => {
      const image = builder.addImage({ width: 1500, height: 1500 });
      return {
        content: pageContent,
        resources: `/XObject << /Im0 ${image} /Fm0 ${builder.addForm(form)} >>`,
      };
    });
  }

  it('applies the form matrix before the current matrix', async () => {
    const form = { content: PAINT_IMAGE, entries: '/Matrix [2 0 0 1 0 0]' };
    const rows = await listRows(buildFormPage('0 1 -1 0 800 0 cm /Fm0 Do', form));
    expect(rows).toMatchObject([{ effDpiH: 150, effDpiV: 300 }]);
  });

  it('measures each invocation at its own size', async () => {
    const pdf = buildFormPage('/Fm0 Do 2 0 0 2 0 0 cm /Fm0 Do', { content: PAINT_IMAGE });
    expect(await listOutcomes(pdf)).toEqual([300, 150]);
  });

  it.each(['2 0 0 2 0 0 cm q', 'Q Q'])(
    'isolates the page from a form with "%s"',
    async (content) => {
      const pdf = buildFormPage('q 360 0 0 360 0 0 cm /Fm0 Do /Im0 Do Q', { content });
      expect(await listOutcomes(pdf)).toEqual([300]);
    },
  );

  it("prefers the form's resources to the page's", async () => {
    const pdf = buildPage((builder) => {
      const resources = addImageResources(builder, { width: 500 });
      const form = builder.addForm({ content: PAINT_IMAGE, resources });
      const image = builder.addImage({ width: 1500, height: 1500 });
      return { content: '/Fm0 Do', resources: `/XObject << /Im0 ${image} /Fm0 ${form} >>` };
    });
    expect(await listOutcomes(pdf)).toEqual([100]);
  });

  it('resolves a form without resources again on each page', async () => {
    const builder = new PdfBuilder();
    const form = builder.addForm({ content: PAINT_IMAGE });
    for (const width of [1500, 500]) {
      const image = builder.addImage({ width, height: 1500 });
      builder.addPage({
        content: '/Fm0 Do',
        resources: `/XObject << /Im0 ${image} /Fm0 ${form} >>`,
      });
    }
    expect(await listOutcomes(builder.build())).toEqual([300, 100]);
  });

  it("gives a nested form without resources the page's", async () => {
    const pdf = buildPage((builder) => {
      const inner = builder.addForm({ content: PAINT_IMAGE });
      const outer = builder.addForm({
        content: '/In Do',
        resources: `/XObject << /In ${inner} >>`,
      });
      const image = builder.addImage({ width: 1500, height: 1500 });
      return { content: '/Out Do', resources: `/XObject << /Im0 ${image} /Out ${outer} >>` };
    });
    expect(await listOutcomes(pdf)).toEqual([300]);
  });
});

describe('pages', () => {
  it('inherits resources from the page tree', async () => {
    const builder = new PdfBuilder();
    builder.addPageDictionary(`/Contents ${builder.addStream('', PAINT_IMAGE)}`);
    const pageTreeEntries = `/Resources << ${addImageResources(builder)} >>`;
    expect(await listOutcomes(builder.build({ pageTreeEntries }))).toEqual([300]);
  });

  it('has no row for a page without Contents', async () => {
    const builder = new PdfBuilder();
    builder.addPageDictionary('');
    expect(await listRows(builder.build())).toEqual([]);
  });

  it.each([
    ['intersects CropBox with MediaBox', '/CropBox [900 500 10 -20]', [10, 0, 864, 500], 0],
    ['ignores a CropBox off the page', '/CropBox [900 900 950 950]', [0, 0, 864, 864], 0],
    ['scales the box by UserUnit', '/MediaBox [1 2 3 4] /UserUnit 10', [10, 20, 30, 40], 0],
    ['assumes US Letter for an invalid MediaBox', '/MediaBox [0 0 0]', [0, 0, 612, 792], 0],
    ['normalizes the rotation', '/Rotate -90', [0, 0, 864, 864], 270],
  ])('%s', async (_, entries, [left, bottom, right, top], rotation) => {
    const { pages } = await analyzeBytes(buildImagePage('', {}, entries));
    expect(pages).toEqual([{ pageIndex: 1, box: { left, bottom, right, top }, rotation }]);
  });
});
