import type { ImageOptions, PdfBuilder } from '@/test/pdfBuilder';
import { createRandom } from '@/test/random';
import {
  addImageResources,
  buildImagePage,
  buildPage,
  listRows,
  PAINT_IMAGE,
} from '@/test/readerFixtures';

async function readImage(createEntries: (builder: PdfBuilder) => string, resources = '') {
  const pdf = buildPage((builder) => ({
    content: PAINT_IMAGE,
    resources: addImageResources(builder, { entries: createEntries(builder) }) + resources,
  }));
  const [row] = await listRows(pdf);
  return row;
}

describe('filters', () => {
  it.each([
    'ASCIIHexDecode',
    'ASCII85Decode',
    'LZWDecode',
    'FlateDecode',
    'RunLengthDecode',
    'CCITTFaxDecode',
    'JBIG2Decode',
    'DCTDecode',
    'JPXDecode',
    'Crypt',
  ])('measures a %s image without decoding it', async (filter) => {
    expect(await readImage(() => `/Filter /${filter}`)).toMatchObject({
      minDpi: 300,
      filters: [filter],
    });
  });

  it('lists a chain in order, with abbreviations spelled out', async () => {
    expect((await readImage(() => '/Filter [/A85 /DCTDecode]'))?.filters).toEqual([
      'ASCII85Decode',
      'DCTDecode',
    ]);
  });
});

describe('color space', () => {
  it.each([
    ['/DeviceCMYK', 'DeviceCMYK'],
    ['[/DeviceGray]', 'DeviceGray'],
    ['[/Indexed /DeviceRGB 1 <00>]', 'Indexed (DeviceRGB)'],
    ['[/Separation /PANTONE#20186#20C /DeviceCMYK null]', 'Separation (PANTONE 186 C)'],
    ['[/DeviceN [/Black /Gr#C3#BCn] /DeviceCMYK null]', 'DeviceN (Black, Grün)'],
    ['[/Lab << >>]', 'Lab'],
    ['/Named', 'CalRGB'],
    ['/Circular', ''],
    ['null', ''],
  ])('describes %s as "%s"', async (space, colorSpace) => {
    const resources = '/ColorSpace << /Named [/CalRGB << >>] /Circular /Circular >>';
    expect(await readImage(() => `/ColorSpace ${space}`, resources)).toMatchObject({
      colorSpace,
      minDpi: 300,
    });
  });

  it("names an ICC profile's color model", async () => {
    const row = await readImage(
      (builder) => `/ColorSpace [/ICCBased ${builder.addStream('/N 4', 'profile')}]`,
    );
    expect(row?.colorSpace).toBe('ICCBased (CMYK)');
  });
});

describe('hasSoftMask', () => {
  it.each([
    ['/SMask MASK', true],
    ['/SMaskInData 1', true],
    ['/SMaskInData 0', false],
    ['/SMask /None', false],
    ['/Mask MASK', false],
    ['/Mask [0 1]', false],
  ])('for %s is %s', async (entries, hasSoftMask) => {
    const row = await readImage((builder) =>
      entries.replace('MASK', builder.addImage({ width: 9, height: 9 })),
    );
    expect(row?.hasSoftMask).toBe(hasSoftMask);
  });
});

describe('names and references', () => {
  it('decodes #xx in a name and reads it as UTF-8', async () => {
    const pdf = buildPage((builder) => ({
      content: '/Zdj\xc4\x99cie#201 Do',
      resources: addImageResources(builder).replace('/Im0', '/Zdj#C4#99cie#201'),
    }));
    expect(await listRows(pdf)).toMatchObject([{ resourceName: 'Zdjęcie 1', pixelWidth: 1500 }]);
  });

  it('follows a chain of references to a size', async () => {
    const row = await readImage(
      (builder) => `/Width ${builder.addObject(builder.addObject('750'))}`,
    );
    expect(row?.pixelWidth).toBe(750);
  });
});

describe('imageFingerprint', () => {
  function createSamples(length: number): Uint8Array {
    const random = createRandom(1);
    return Uint8Array.from({ length }, () => random(256));
  }

  async function getFingerprint(image: Partial<ImageOptions>) {
    const [row] = await listRows(buildImagePage(PAINT_IMAGE, image));
    return row?.imageFingerprint;
  }

  it('is equal for one picture under another name, number and offset', async () => {
    const data = createSamples(50_000);
    const reexported = buildPage((builder) => {
      builder.addStream('', 'x'.repeat(777));
      return {
        content: '/X6 Do',
        resources: addImageResources(builder, { data }).replace('/Im0', '/X6'),
      };
    });
    expect(await listRows(reexported)).toMatchObject([
      { imageFingerprint: await getFingerprint({ data }) },
    ]);
  });

  it.each([
    ['the first byte of short data', 100, '/Filter /DCTDecode', 0, 1],
    ['the checksum of compressed data', 50_000, '/Filter /FlateDecode', 49_999, 50_000],
    ['all but the header of compressed data', 50_000, '/Filter /DCTDecode', 5000, 49_000],
    ['2% of uncompressed data', 500_000, '', 130_000, 140_000],
  ])('differs after a change to %s', async (_, length, entries, start, end) => {
    const data = createSamples(length);
    const changedData = data.map((byte, index) => (index >= start && index < end ? ~byte : byte));
    expect(await getFingerprint({ entries, data: changedData })).not.toBe(
      await getFingerprint({ entries, data }),
    );
  });

  it('differs for equal data at another pixel size', async () => {
    expect(await getFingerprint({ width: 750 })).not.toBe(await getFingerprint({}));
  });
});
