import { PdfBuilder } from '@/test/pdfBuilder';
import {
  addImageResources,
  addSoftMaskState,
  addTilingPattern,
  addType3Font,
  buildImagePage,
  buildPage,
  listOutcomes,
  listRows,
  PAINT_IMAGE,
  SHADING,
} from '@/test/readerFixtures';

const INLINE_STENCIL = 'BI /W 8 /H 1 /IM true ID U EI';
const FILL = '0 0 9 9 re f';

describe('reasons with one row per paint', () => {
  it('keeps the known facts of an unmeasured row, without DPI', async () => {
    expect(
      await listRows(buildImagePage(PAINT_IMAGE, { entries: '/ImageMask true' })),
    ).toMatchObject([
      {
        unmeasuredReason: 'stencilMask',
        band: 'unmeasured',
        pixelWidth: 1500,
        placedWidthPt: 360,
        bitsPerComponent: 1,
        effDpiH: null,
        effDpiV: null,
        minDpi: null,
      },
    ]);
  });

  it.each([
    ['inlineImage', 'BI /W 1 /H 1 /BPC 8 /CS /G ID x EI', ''],
    ['stencilMask', PAINT_IMAGE, '/ImageMask true'],
    ['unsupportedFilter', PAINT_IMAGE, '/Filter [/FlateDecode /VendorDecode]'],
    ['degenerateMatrix', '0 0 0 0 0 0 cm /Im0 Do', ''],
    ['degenerateMatrix', 'q 0.1 0.3 0.7 2.1 0 0 cm /Im0 Do Q', ''],
    ['missingResource', '/Im9 Do', ''],
    ['missingResource', '/Sh9 sh', ''],
  ])('reports %s for each "%s"', async (reason, content, entries) => {
    expect(await listOutcomes(buildImagePage(`${content} ${content}`, { entries }))).toEqual([
      reason,
      reason,
    ]);
  });

  it.each(['/GS9 gs', `/Pattern cs /P9 scn ${FILL}`])(
    'reports missingResource for "%s"',
    async (content) => {
      expect(await listOutcomes(buildImagePage(content))).toEqual(['missingResource']);
    },
  );

  it('reports missingResource for a reference to a lost object', async () => {
    const pdf = buildPage(() => ({
      content: PAINT_IMAGE,
      resources: '/XObject << /Im0 99 0 R >>',
    }));
    expect(await listRows(pdf)).toMatchObject([
      { unmeasuredReason: 'missingResource', resourceName: 'Im0' },
    ]);
  });

  it.each([
    ['inlineImage', INLINE_STENCIL, ''],
    ['stencilMask', '/Im0 Do', '/ImageMask true /Filter /VendorDecode'],
    ['unsupportedFilter', '/Im0 Do', '/Filter /VendorDecode'],
  ])('prefers %s to the later reasons', async (reason, content, entries) => {
    expect(await listOutcomes(buildImagePage(`0 0 0 0 0 0 cm ${content}`, { entries }))).toEqual([
      reason,
    ]);
  });
});

/** /P0, /GS0 and /T0 each hold an image, and /Fm0 has `formContent`. */
function addResources(builder: PdfBuilder, formContent: string): string {
  const painting = {
    content: `${PAINT_IMAGE} ${PAINT_IMAGE}`,
    resources: addImageResources(builder),
  };
  const bitmapFont = addType3Font(builder, INLINE_STENCIL);
  const patterns = `/Pattern << /P0 ${addTilingPattern(builder, painting)} /Vector ${addTilingPattern(builder, { content: FILL })}
    /Gradient << /PatternType 2 /Shading ${SHADING} >> >>`;
  const form = builder.addForm({ content: formContent, resources: '' });
  const outerForm = builder.addForm({
    content: '/Fm0 Do',
    resources: `/XObject << /Fm0 ${form} >>`,
  });
  return `${patterns} /Shading << /Sh0 ${SHADING} >>
    /ExtGState << /GS0 ${addSoftMaskState(builder, painting)} /NoMask << /SMask /None >> /Font << /Font [${bitmapFont} 9] >> >>
    /Font << /T0 ${bitmapFont} /Vector ${addType3Font(builder, FILL)} /F0 << /Subtype /Type1 >> >>
    /XObject << /Fm0 ${form} /Outer ${outerForm} /Stencil ${builder.addImage({ width: 8, height: 8, entries: '/ImageMask true' })} >>`;
}

function buildResourcePage(content: string, formContent = ''): Uint8Array {
  return buildPage((builder) => ({ content, resources: addResources(builder, formContent) }));
}

describe('reasons with one row per page', () => {
  const USES = [
    ['patternImage', `/P0 scn ${FILL}`],
    ['patternImage', '/P0 SCN 0 0 m 9 9 l S'],
    ['patternImage', '/P0 scn BT /F0 9 Tf (a) Tj ET'],
    ['softMaskGroup', `/GS0 gs ${FILL}`],
    ['shading', '/Sh0 sh'],
    ['shading', `/Gradient scn ${FILL}`],
    ['bitmapFont', 'BT /T0 9 Tf (a) Tj ET'],
    ['bitmapFont', '/Font gs BT [(a)] TJ ET'],
  ];

  it.each(USES)(
    'reports %s once on each page that repeats "%s"',
    async (unmeasuredReason, content) => {
      const builder = new PdfBuilder();
      const page = {
        content: `q ${content} Q q ${content} Q`,
        resources: addResources(builder, ''),
      };
      builder.addPage(page);
      builder.addPage(page);
      expect(await listRows(builder.build())).toMatchObject([
        { pageIndex: 1, unmeasuredReason },
        { pageIndex: 2, unmeasuredReason },
      ]);
    },
  );

  it.each([
    ['a pattern that is replaced before the fill', `/P0 scn 0 g ${FILL}`],
    ['a pattern that is replaced by a color with scn', `/P0 scn 0.5 scn ${FILL}`],
    ['a pattern that Q discards', `q /P0 scn Q ${FILL}`],
    ['a stroke pattern that only sees a fill', `/P0 SCN ${FILL}`],
    ['a vector pattern', `/Vector scn ${FILL}`],
    ['a soft mask that is removed before the fill', `/GS0 gs /NoMask gs ${FILL}`],
    ['a bitmap font that shows no text', 'BT /T0 9 Tf /F0 9 Tf (a) Tj ET'],
    ['a vector Type 3 font', 'BT /Vector 9 Tf (a) Tj ET'],
    ['a missing font', 'BT /F9 9 Tf (a) Tj ET'],
  ])('has no row for %s', async (_, content) => {
    expect(await listRows(buildResourcePage(content))).toEqual([]);
  });

  it('paints with the pattern that Q brings back', async () => {
    expect(await listOutcomes(buildResourcePage(`/P0 scn q 0 g ${FILL} Q ${FILL}`))).toEqual([
      'patternImage',
    ]);
  });

  it('paints a stencil mask with the fill pattern', async () => {
    expect(await listOutcomes(buildResourcePage('/P0 scn /Stencil Do'))).toEqual([
      'patternImage',
      'stencilMask',
    ]);
  });

  it.each([
    ['a pattern', '/P0 scn /Fm0 Do', FILL, ['patternImage']],
    ['a pattern through another form', '/P0 scn /Outer Do', FILL, ['patternImage']],
    ['a pattern on its second invocation', '/Fm0 Do /P0 scn /Fm0 Do', FILL, ['patternImage']],
    ['a pattern and replaces it', '/P0 scn /Fm0 Do', `0 g ${FILL}`, []],
    ['a font', '/T0 9 Tf /Fm0 Do', 'BT (a) Tj ET', ['bitmapFont']],
    ['a soft mask', '/GS0 gs /Fm0 Do', FILL, ['softMaskGroup']],
  ])('follows a form that inherits %s', async (_, content, formContent, outcomes) => {
    expect(await listOutcomes(buildResourcePage(content, formContent))).toEqual(outcomes);
  });

  it('sizes a pattern image in pattern space, whatever the current matrix', async () => {
    const rows = await listRows(buildResourcePage(`9 0 0 9 0 0 cm /P0 scn ${FILL}`));
    expect(rows).toMatchObject([{ pixelWidth: 1500, placedWidthPt: 360, matrix: null }]);
  });

  it('sizes a soft mask image by the matrix at gs', async () => {
    const rows = await listRows(buildResourcePage(`2 0 0 2 0 0 cm /GS0 gs 9 0 0 9 0 0 cm ${FILL}`));
    expect(rows).toMatchObject([{ placedWidthPt: 720 }]);
  });

  it.each([
    ['bitmapFont', 'patternImage', 'BT /T0 9 Tf (a) Tj ET', `/P0 scn ${FILL}`],
    ['patternImage', 'softMaskGroup', `/P0 scn ${FILL}`, `/GS0 gs ${FILL}`],
  ])('prefers %s to %s', async (reason, _, pageContent, nestedContent) => {
    const pdf = buildPage((builder) => {
      const nested = { content: nestedContent, resources: addResources(builder, '') };
      const font = addType3Font(builder, nested.content, nested.resources);
      const pattern = addTilingPattern(builder, nested);
      return {
        content: pageContent,
        resources: `/Font << /T0 ${font} >> /Pattern << /P0 ${pattern} >>`,
      };
    });
    expect(await listOutcomes(pdf)).toEqual([reason]);
  });

  it('prefers softMaskGroup to inlineImage', async () => {
    const pdf = buildPage((builder) => ({
      content: `/GS0 gs ${FILL}`,
      resources: `/ExtGState << /GS0 ${addSoftMaskState(builder, { content: INLINE_STENCIL })} >>`,
    }));
    expect(await listOutcomes(pdf)).toEqual(['softMaskGroup']);
  });
});
