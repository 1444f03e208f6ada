import { expect } from '@playwright/test';

import { PdfBuilder } from '@/test/pdfBuilder';

import { RENDERER_PAGE_URL } from './support/rendererChannel';
import { isColorNear, test } from './support/rendererFixture';

const CENTER = { x: 0.5, y: 0.5 };
const RED_PAGE = '1 0 0 rg 0 0 864 864 re f';

function buildPdf(content: string, resources = ''): Uint8Array {
  const builder = new PdfBuilder();
  builder.addPage({ content, resources });
  return builder.build();
}

/** Returns a page with a 1 × 1 px red image, which `padding` makes as large as needed. */
function addImagePage(builder: PdfBuilder, paddingLength: number): void {
  const data = new Uint8Array(3 + paddingLength);
  data[0] = 255;
  const entries = '/ColorSpace /DeviceRGB /BitsPerComponent 8';
  const imageRef = builder.addImage({ width: 1, height: 1, entries, data });
  builder.addPage({
    content: '864 0 0 864 0 0 cm /Im0 Do',
    resources: `/XObject << /Im0 ${imageRef} >>`,
  });
}

for (const platform of ['ios', 'android'] as const) {
  test.describe(`with messages delivered as on ${platform}`, () => {
    test.use({ platform });

    test('renders the colors of a page', async ({ renderPdf }) => {
      const image = await renderPdf(
        buildPdf('1 0 0 rg 0 432 432 432 re f 0 0 1 rg 432 0 432 432 re f'),
      );
      expect([image.width, image.height]).toEqual([640, 640]);
      expect(image.getColorName({ x: 0.25, y: 0.25 })).toBe('red');
      expect(image.getColorName({ x: 0.75, y: 0.25 })).toBe('white');
      expect(image.getColorName({ x: 0.75, y: 0.75 })).toBe('blue');
    });
  });
}

test('converts CMYK with the bundled ICC profile', async ({ renderPdf }) => {
  const image = await renderPdf(buildPdf('0 1 0 0 k 0 0 864 864 re f'));
  // SWOP magenta. Without the profile, pdf.js approximates it as 251, 49, 153.
  expect(isColorNear(image.getColor(CENTER), [236, 0, 140])).toBe(true);
});

for (const fontName of ['Helvetica-Bold', 'Times-Bold']) {
  test(`draws text in ${fontName}, which the file does not embed`, async ({ renderPdf }) => {
    const font = `/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /${fontName} >> >>`;
    const image = await renderPdf(buildPdf('BT /F1 1000 Tf 293 80 Td (l) Tj ET', font));
    expect(image.getColorName(CENTER)).toBe('black');
  });
}

test('makes no request besides loading itself', async ({ context, renderPdf }) => {
  const urls: string[] = [];
  context.on('request', (request) => urls.push(request.url()));
  const font = '/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >> >>';
  await renderPdf(buildPdf('0 1 0 0 k BT /F1 24 Tf (Proof) Tj ET', font));
  expect(urls.filter((url) => !url.startsWith('blob:'))).toEqual([RENDERER_PAGE_URL]);
});

test('has a policy that refuses every connection', async ({ page }) => {
  await page.goto(RENDERER_PAGE_URL);
  // A data: URL succeeds unless the policy blocks it.
  await expect(page.evaluate("fetch('data:,')")).rejects.toThrow('Failed to fetch');
});

test('draws a page once for all of its thumbnails', async ({ context, renderPdf }) => {
  await context.addInitScript(`{
    const { fill } = CanvasRenderingContext2D.prototype;
    window.fillCount = 0;
    CanvasRenderingContext2D.prototype.fill = function (...values) {
      window.fillCount += 1;
      return fill.apply(this, values);
    };
  }`);
  const pdfBytes = buildPdf(RED_PAGE);
  for (let index = 0; index < 12; index += 1) {
    const region = { x: index / 20, y: 0, width: 0.05, height: 0.05 };
    await renderPdf(pdfBytes, { region, maxEdgePixels: 192 });
  }
  expect(await context.pages()[0]?.evaluate('fillCount')).toBe(1);
});

test('renders a zoomed region with more detail than the whole page has', async ({ renderPdf }) => {
  const region = { x: 0.495, y: 0.495, width: 0.01, height: 0.01 };
  const hairline = '431.95 0 0.1 864 re f';
  expect((await renderPdf(buildPdf(hairline), { region })).getColorName(CENTER)).toBe('black');
});

test('renders a page whose image takes many reads', async ({ renderPdf }) => {
  const builder = new PdfBuilder();
  addImagePage(builder, 1_000_000);
  expect((await renderPdf(builder.build())).getColorName(CENTER)).toBe('red');
});

test('refuses only the page that is over the byte budget', async ({ renderPdf }) => {
  const builder = new PdfBuilder();
  addImagePage(builder, 100_000_000);
  addImagePage(builder, 0);
  const pdfBytes = builder.build();
  await expect(renderPdf(pdfBytes)).rejects.toMatchObject({ code: 'byteBudgetExceeded' });
  expect((await renderPdf(pdfBytes, { pageIndex: 2 })).getColorName(CENTER)).toBe('red');
});

test('renders again after a file that is not a PDF', async ({ renderPdf }) => {
  await expect(renderPdf(new Uint8Array(100))).rejects.toMatchObject({ code: 'renderFailed' });
  expect((await renderPdf(buildPdf(RED_PAGE))).getColorName(CENTER)).toBe('red');
});

test('renders again after the page is killed', async ({ context, renderPdf }) => {
  await renderPdf(buildPdf(''));
  await context.pages()[0]?.close();
  expect((await renderPdf(buildPdf(RED_PAGE))).getColorName(CENTER)).toBe('red');
});
