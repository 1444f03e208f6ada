import { buildImagePage, listOutcomes, listRows, PAINT_IMAGE } from '@/test/readerFixtures';

const OPERATOR_DATA = ' EI Q /Im0 Do q (';

it('reads the abbreviated dictionary', async () => {
  const content = '72 0 0 36 0 0 cm BI /W 8 /H 2 /BPC 4 /CS [/I /RGB 1 <00>] /F /AHx ID 00> EI';
  expect(await listRows(buildImagePage(content))).toMatchObject([
    {
      isInline: true,
      resourceName: '',
      objectRef: '',
      pixelWidth: 8,
      pixelHeight: 2,
      placedWidthPt: 72,
      bitsPerComponent: 4,
      colorSpace: 'Indexed (DeviceRGB)',
      filters: ['ASCIIHexDecode'],
      imageFingerprint: null,
    },
  ]);
});

it.each([
  ['samples that spell operators', `/W ${OPERATOR_DATA.length} /CS /G ID ${OPERATOR_DATA} EI`],
  ['a Length', `/W 1 /F /Fl /L ${OPERATOR_DATA.length} ID ${OPERATOR_DATA} EI`],
  ['no space before EI', '/W 1 /CS /RGB ID (((EI'],
  ['a size that does not match its data', '/W 9 /CS /RGB ID ((( EI'],
  ['binary data that holds EI', '/W 1 /F /Fl ID ( EI \x80\x81\x82 EI'],
  ['JPEG data', '/W 1 /F /DCT ID \xff\xd8 EI Q (\xff\xd9 EI'],
  ['ASCII85 data', '/W 1 /F /A85 ID (\nEI\nQ\n(~> EI'],
  ['non-ASCII text after it', '/W 1 /F /Fl ID ((( EI (\xe9\xe9) Tj'],
  ['a tab after EI', '/W 1 /F /Fl ID ((( EI\tn'],
])('resumes after an image with %s', async (_, image) => {
  const pdf = buildImagePage(`BI /H 1 /BPC 8 ${image} ${PAINT_IMAGE}`);
  expect(await listOutcomes(pdf)).toEqual(['inlineImage', 300]);
});

it("does not take a later image's EI for its own", async () => {
  const image = 'BI /W 1 /H 1 /F /Fl ID ((( EI';
  const pdf = buildImagePage(`${image} (\xe9\xe9) Tj ${PAINT_IMAGE} ${image}`);
  expect(await listOutcomes(pdf)).toEqual(['inlineImage', 300, 'inlineImage']);
});

it('reports the content that an image without EI swallows', async () => {
  const pdf = buildImagePage(`BI /W 1 /H 1 /F /Fl ID xyz ${PAINT_IMAGE}`);
  expect(await listOutcomes(pdf)).toEqual(['inlineImage', 'contentParseError']);
});

it('reports a malformed dictionary and measures the rest', async () => {
  const pdf = buildImagePage(`BI 1 2 ID x EI ${PAINT_IMAGE}`);
  expect(await listOutcomes(pdf)).toEqual([300, 'contentParseError']);
});
