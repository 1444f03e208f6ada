import { deflateSync } from 'node:zlib';

import { concatenateBytes, PdfBuilder } from '@/test/pdfBuilder';
import {
  addImageResources,
  buildEncodedPage,
  buildImagePage,
  buildPage,
  listOutcomes,
  listRows,
  PAINT_IMAGE,
} from '@/test/readerFixtures';

const FLATE = '/Filter /FlateDecode';
const ERROR = 'contentParseError';
const PATHS = Array.from({ length: 20_000 }, (_, index) => `${index} ${index * 7} l`).join('\n');

function encodeHex(data: Uint8Array | string): string {
  return `${Buffer.from(data).toString('hex')}>`;
}

/** Writes each character as a 9-bit code, between the clear-table and end-of-data codes. */
function encodeLzwLiterals(text: string): Uint8Array {
  const bits = [256, ...Buffer.from(text), 257]
    .map((code) => code.toString(2).padStart(9, '0'))
    .join('');
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, '0'), 2));
}

describe('content filters', () => {
  const deflated = deflateSync(PAINT_IMAGE);

  it.each([
    ['Flate', FLATE, deflated],
    ['Flate that is long', FLATE, deflateSync(`${PATHS} ${PAINT_IMAGE}`)],
    [
      'Flate that is short but expands greatly',
      FLATE,
      deflateSync(' '.repeat(500_000) + PAINT_IMAGE),
    ],
    ['Flate without a checksum', FLATE, deflated.subarray(0, -4)],
    ['Flate with padding', FLATE, concatenateBytes([deflated, '\r\n\0\0\0\0\0\0'])],
    [
      'Flate with a predictor',
      `${FLATE} /DecodeParms << /Predictor 12 /Columns ${PAINT_IMAGE.length} >>`,
      deflateSync(`\0${PAINT_IMAGE}`),
    ],
    ['a filter chain', '/Filter [/ASCIIHexDecode /FlateDecode]', encodeHex(deflated)],
    ['LZW', '/Filter /LZWDecode', encodeLzwLiterals(PAINT_IMAGE)],
    [
      'RunLength',
      '/Filter /RunLengthDecode',
      `${String.fromCharCode(PAINT_IMAGE.length - 1)}${PAINT_IMAGE}\x80`,
    ],
  ])('decodes %s', async (_, entries, data) => {
    expect(await listOutcomes(buildEncodedPage(entries, data))).toEqual([300]);
  });

  it.each([
    ['no bytes', ''],
    ['no content', deflateSync('')],
  ])('accepts a Flate stream with %s', async (_, data) => {
    expect(await listRows(buildEncodedPage(FLATE, data))).toEqual([]);
  });

  it.each([
    ['a corrupt header', FLATE, 'not zlib data'],
    ['only a header', FLATE, '\x78\x9c'],
    ['an unknown filter', '/Filter /VendorDecode', PAINT_IMAGE],
    ['an image filter', '/Filter /DCTDecode', PAINT_IMAGE],
    [
      'an endless predictor row',
      `${FLATE} /DecodeParms << /Predictor 2 /Colors ${'9'.repeat(400)} >>`,
      deflated,
    ],
    ['an external file', '/F (content.txt)', ''],
  ])('reports a stream with %s', async (_, entries, data) => {
    expect(await listOutcomes(buildEncodedPage(entries, data))).toEqual([ERROR]);
  });

  it('measures what precedes the end of a truncated stream', async () => {
    const data = deflateSync(`${PAINT_IMAGE} ${PATHS} ${PAINT_IMAGE}`);
    expect(await listOutcomes(buildEncodedPage(FLATE, data.subarray(0, data.length / 2)))).toEqual([
      300,
      ERROR,
    ]);
  });

  it('never gives another clean result after a changed byte in Flate data', async () => {
    const data = deflateSync(`${PAINT_IMAGE} 2 0 0 2 0 0 cm ${PAINT_IMAGE}`);
    for (let index = 0; index < data.length; index++) {
      const damaged = data.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0x10 : byte));
      const outcomes = await listOutcomes(buildEncodedPage(FLATE, damaged));
      if (!outcomes.includes(ERROR)) expect(outcomes).toEqual([300, 150]);
    }
  });

  it('reports each bad part of a Contents array and measures the others', async () => {
    const builder = new PdfBuilder();
    const parts = [builder.addStream(FLATE, 'bad'), '99 0 R', builder.addStream('', PAINT_IMAGE)];
    builder.addPageDictionary(
      `/Resources << ${addImageResources(builder)} >> /Contents [${parts.join(' ')}]`,
    );
    expect(await listOutcomes(builder.build())).toEqual([300, ERROR, ERROR]);
  });

  it.each(['99 0 R', '(text)'])('reports /Contents %s', async (contents) => {
    const builder = new PdfBuilder();
    builder.addPageDictionary(`/Contents ${contents}`);
    expect(await listOutcomes(builder.build())).toEqual([ERROR]);
  });
});

describe('content syntax', () => {
  it.each([
    ['an unknown operator', `/Im0 Dx ${PAINT_IMAGE}`],
    ['binary bytes', `\x80\x01\xfe ${PAINT_IMAGE}`],
    ['an unterminated string', `${PAINT_IMAGE} (text ${PAINT_IMAGE}`],
    ['an invalid hexadecimal string', `<4 ${PAINT_IMAGE} >`],
    ['a stray parenthesis', `) ${PAINT_IMAGE}`],
    ['Do without a name', `7 Do ${PAINT_IMAGE}`],
    ['operands at the end', `${PAINT_IMAGE} q 720 0 0`],
  ])('reports %s and measures the rest', async (_, content) => {
    expect(await listOutcomes(buildImagePage(content))).toEqual([300, ERROR]);
  });

  it.each([
    ['too few operands', '2 0 0 2 0 cm'],
    ['too many operands', '1 2 0 0 2 0 0 cm'],
    ['an operand that is no number', '2 0 0 /Two 0 0 cm'],
    ['an infinite operand', `${'9'.repeat(400)} 0 0 1 0 0 cm`],
    ['a product that overflows', `${'9'.repeat(30)} 0 0 1 0 0 cm `.repeat(12)],
  ])('does not measure an image under a cm with %s', async (_, transform) => {
    const pdf = buildImagePage(`q ${transform} ${PAINT_IMAGE} Q ${PAINT_IMAGE}`);
    expect(await listOutcomes(pdf)).toEqual([ERROR, 300]);
  });

  it.each(['0', '(10)', '99 0 R'])('does not measure under /UserUnit %s', async (userUnit) => {
    expect(await listOutcomes(buildImagePage(PAINT_IMAGE, {}, `/UserUnit ${userUnit}`))).toEqual([
      ERROR,
    ]);
  });
});

describe('XObjects', () => {
  it.each([
    ['a zero width', { width: 0 }],
    ['a negative height', { height: -5 }],
    ['a fractional width', { width: 1.5 }],
    ['no data', { data: '' }],
    ['an unknown subtype', { entries: '/Subtype /PS' }],
  ])('reports an image with %s', async (_, image) => {
    expect(await listRows(buildImagePage(PAINT_IMAGE, image))).toMatchObject([
      { unmeasuredReason: ERROR, resourceName: 'Im0' },
    ]);
  });

  it.each(['/Matrix [2 0 0]', '/Matrix 99 0 R', '/Resources 99 0 R', FLATE])(
    'reports a form with %s',
    async (entries) => {
      const pdf = buildPage((builder) => {
        const form = builder.addForm({ content: PAINT_IMAGE, entries });
        const image = builder.addImage({ width: 1500, height: 1500 });
        return { content: '/Fm0 Do', resources: `/XObject << /Im0 ${image} /Fm0 ${form} >>` };
      });
      expect(await listOutcomes(pdf)).toEqual([ERROR]);
    },
  );

  it('reports a form cycle once and measures the form once', async () => {
    const pdf = buildPage((builder) => {
      const form = builder.reserveObject();
      const resources = `/XObject << /Im0 ${builder.addImage({ width: 1500, height: 1500 })} /Fm0 ${form} >>`;
      builder.addForm({ content: `${PAINT_IMAGE} /Fm0 Do`, resources }, form);
      return { content: '/Fm0 Do', resources };
    });
    expect(await listOutcomes(pdf)).toEqual([300, ERROR]);
  });
});
