import { PdfBuilder } from '@/test/pdfBuilder';
import {
  addImageResources,
  buildImagePage,
  buildPage,
  listRows,
  PAINT_IMAGE,
  SHADING,
} from '@/test/readerFixtures';

async function listCodes(pdf: Uint8Array): Promise<string[]> {
  return (await listRows(pdf)).map((row) => row.advisories.map(({ code }) => code).join());
}

describe('outsidePage', () => {
  it.each([
    ['beside the page', '360 0 0 360 900 0', '', 'outsidePage'],
    ['in the bleed', '360 0 0 360 860 0', '', ''],
    ['outside the CropBox', '360 0 0 360 500 0', '/CropBox [0 0 400 400]', 'outsidePage'],
    ['larger than the page', '3600 0 0 3600 -100 -100', '', ''],
    [
      'turned so that only its bounds reach a corner',
      '200 200 -200 200 1000 800',
      '',
      'outsidePage',
    ],
  ])('for an image %s', async (_, matrix, pageEntries, codes) => {
    expect(await listCodes(buildImagePage(`${matrix} cm /Im0 Do`, {}, pageEntries))).toEqual([
      codes,
    ]);
  });
});

describe('fills', () => {
  function buildMaskedPage(size: number, maskKey: string, maskSize: number): Uint8Array {
    return buildPage((builder) => {
      const entries = `${maskKey} ${builder.addImage({ width: maskSize, height: maskSize })}`;
      return {
        content: PAINT_IMAGE,
        resources: addImageResources(builder, { width: size, height: size, entries }),
      };
    });
  }

  it('explains a 1 × 1 px image and keeps its band', async () => {
    const rows = await listRows(
      buildImagePage('360 0 0 9 0 0 cm /Im0 Do', { width: 1, height: 1 }),
    );
    expect(rows).toMatchObject([{ band: 'blocker', advisories: [{ code: 'solidFill' }] }]);
  });

  it.each(['/SMask', '/Mask'])('gives the DPI of a much larger %s', async (maskKey) => {
    const rows = await listRows(buildMaskedPage(2, maskKey, 3000));
    expect(rows).toMatchObject([
      { band: 'blocker', advisories: [{ code: 'maskedFill', maskDpi: 600 }] },
    ]);
  });

  it.each([
    [2, 4],
    [200, 3000],
  ])('has none for %d px under a %d px mask', async (size, maskSize) => {
    expect(await listCodes(buildMaskedPage(size, '/SMask', maskSize))).toEqual(['']);
  });
});

describe('detail', () => {
  it.each([
    ['a 1-bit image', { entries: '/BitsPerComponent 1' }, 'lineArt'],
    ['DPI values 5% apart', { width: 1575 }, ''],
    ['DPI values more than 5% apart', { width: 1576 }, 'unevenScale'],
    ['298.8 DPI', { width: 1494 }, ''],
    ['300.0 DPI', {}, ''],
  ])('for %s', async (_, image, codes) => {
    expect(await listCodes(buildImagePage(PAINT_IMAGE, image))).toEqual([codes]);
  });

  it.each([
    [1495, 300],
    [1499, 300],
    [749, 150],
  ])('puts %d px just under %d DPI', async (size, thresholdDpi) => {
    const rows = await listRows(buildImagePage(PAINT_IMAGE, { width: size, height: size }));
    expect(rows).toMatchObject([{ advisories: [{ code: 'nearThreshold', thresholdDpi }] }]);
  });
});

describe('hiddenLayer', () => {
  const [ON, OFF, NO_PRINT] = ['3 0 R', '4 0 R', '5 0 R'];
  const ON_LAYER = `/OC /Layer BDC ${PAINT_IMAGE} EMC`;

  function buildLayeredPage({
    content = ON_LAYER,
    layer = OFF,
    configuration = `/OFF [${OFF}]`,
    annotation = '',
  }) {
    const builder = new PdfBuilder();
    builder.addObject('<< /Type /OCG >>');
    builder.addObject('<< /Type /OCG >>');
    builder.addObject('<< /Type /OCG /Usage << /Print << /PrintState /OFF >> >> >>');
    const image = builder.addImage({ width: 1500, height: 1500 });
    const layeredImage = builder.addImage({ width: 1500, height: 1500, entries: `/OC ${layer}` });
    const form = builder.addForm({ content: PAINT_IMAGE });
    const layeredForm = builder.addForm({ content: PAINT_IMAGE, entries: `/OC ${layer}` });
    builder.addPage({
      content,
      resources: `/Properties << /Layer ${layer} /Visible ${ON} >> /Shading << /Sh0 ${SHADING} >>
        /XObject << /Im0 ${image} /LayeredImage ${layeredImage} /Fm0 ${form} /LayeredForm ${layeredForm} >>`,
      entries: `/Annots [<< ${annotation} /Rect [0 0 864 864] /AP << /N ${form} >> >>]`,
    });
    return builder.build({ catalogEntries: `/OCProperties << /D << ${configuration} >> >>` });
  }

  it('still measures the image', async () => {
    expect(await listRows(buildLayeredPage({}))).toMatchObject([
      { band: 'ok', advisories: [{ code: 'hiddenLayer' }] },
    ]);
  });

  it.each([
    [ON, false],
    [NO_PRINT, true],
    [`<< /Type /OCMD /OCGs [${ON} ${OFF}] >>`, false],
    [`<< /Type /OCMD /OCGs ${OFF} >>`, true],
    [`<< /Type /OCMD /OCGs [${ON} ${OFF}] /P /AllOn >>`, true],
    [`<< /Type /OCMD /OCGs [${ON} ${OFF}] /P /AnyOff >>`, false],
    [`<< /Type /OCMD /OCGs [${ON} ${OFF}] /P /AllOff >>`, true],
    ['<< /Type /OCMD /OCGs [null] >>', false],
    [`<< /Type /OCMD /OCGs [${ON}] /VE [/Not ${ON}] >>`, true],
    [`<< /Type /OCMD /VE [/And ${ON} [/Not ${OFF}]] >>`, false],
    [`<< /Type /OCMD /VE [/Or ${OFF} ${NO_PRINT}] >>`, true],
  ])('for %s is %s', async (layer, isHidden) => {
    expect(await listCodes(buildLayeredPage({ layer }))).toEqual([isHidden ? 'hiddenLayer' : '']);
  });

  it.each([
    [OFF, 'hiddenLayer'],
    [ON, ''],
  ])('applies BaseState and ON to %s', async (layer, codes) => {
    const pdf = buildLayeredPage({ layer, configuration: `/BaseState /OFF /ON [${ON}]` });
    expect(await listCodes(pdf)).toEqual([codes]);
  });

  it.each([
    ["an image's OC entry", { content: '/LayeredImage Do' }],
    ["a form's OC entry", { content: '/LayeredForm Do' }],
    ["an annotation's OC entry", { content: '', annotation: `/F 4 /OC ${OFF}` }],
    ['a form on the layer', { content: '/OC /Layer BDC /Fm0 Do EMC' }],
    ['a shading on the layer', { content: '/OC /Layer BDC /Sh0 sh EMC' }],
    [
      'nested marked content',
      { content: `/OC /Layer BDC /Span BMC EMC /OC /Visible BDC ${PAINT_IMAGE} EMC EMC` },
    ],
  ])('covers %s', async (_, options) => {
    expect(await listCodes(buildLayeredPage(options))).toEqual(['hiddenLayer']);
  });

  it('ends at the EMC of the layer', async () => {
    expect(await listCodes(buildLayeredPage({ content: `${ON_LAYER} ${PAINT_IMAGE}` }))).toEqual([
      'hiddenLayer',
      '',
    ]);
  });

  it('does not apply to a shading that is also painted visibly', async () => {
    expect(
      await listCodes(buildLayeredPage({ content: '/OC /Layer BDC /Sh0 sh EMC /Sh0 sh' })),
    ).toEqual(['']);
  });
});
