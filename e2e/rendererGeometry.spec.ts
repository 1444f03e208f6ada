/** The reader's geometry, against the pixels that pdf.js renders for the same file. */
import { expect } from '@playwright/test';

import type { Point } from '@/domain/matrix';
import { getDisplaySize, projectOutline } from '@/domain/pageProjection';
import { lazyPdfReader } from '@/services/pdf/lazyPdfReader';
import { getPlacementRegion } from '@/services/rendering/pageRegions';
import { createMemoryByteSource } from '@/test/memoryByteSource';
import { PdfBuilder } from '@/test/pdfBuilder';

import { test } from './support/rendererFixture';

const UPRIGHT_MATRIX = '240 0 0 160 150 420';
const OFFSET_CROP_BOX = '/CropBox [100 200 500 800]';
const CORNERS_CLOCKWISE = [
  { x: 0.03, y: 0.03 },
  { x: 0.97, y: 0.03 },
  { x: 0.97, y: 0.97 },
  { x: 0.03, y: 0.97 },
];
/** The image's corner colors, clockwise from its top left. */
const COLORS_CLOCKWISE = ['red', 'green', 'yellow', 'blue'];

const PAGE_ENTRIES = [
  '/Rotate 0',
  '/Rotate 90',
  '/Rotate 180',
  '/Rotate 270',
  '/Rotate -90',
  OFFSET_CROP_BOX,
  '/CropBox [100 200 2000 2000]',
  '/UserUnit 10',
  `/Rotate 90 /UserUnit 2.5 ${OFFSET_CROP_BOX}`,
  `/Rotate 180 ${OFFSET_CROP_BOX}`,
  `/Rotate 270 ${OFFSET_CROP_BOX}`,
];

async function buildAndAnalyze(pageEntries: string, imageMatrix: string) {
  const builder = new PdfBuilder();
  const imageRef = builder.addImage({
    width: 2,
    height: 2,
    entries: '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /ASCIIHexDecode',
    data: 'FF0000 00FF00 0000FF FFFF00>',
  });
  builder.addPage({
    content: `${imageMatrix} cm /Im0 Do`,
    resources: `/XObject << /Im0 ${imageRef} >>`,
    entries: `/MediaBox [-20 10 600 850] ${pageEntries}`,
  });
  const pdfBytes = builder.build();
  const { pages, placements } = await lazyPdfReader.analyzePdf(createMemoryByteSource(pdfBytes));
  const [page] = pages;
  const matrix = placements[0]?.matrix;
  if (!page || !matrix) throw new Error('buildAndAnalyze: the reader found no placement');
  return { pdfBytes, page, matrix };
}

/** Returns the outline's corners, scaled about its center, in fractions of the page. */
function scaleOutline(
  { page, matrix }: Awaited<ReturnType<typeof buildAndAnalyze>>,
  scale: number,
): Point[] {
  const { width, height } = getDisplaySize(page);
  const corners = projectOutline(matrix, page);
  const centerX = (corners[0].x + corners[2].x) / 2;
  const centerY = (corners[0].y + corners[2].y) / 2;
  return corners.map(({ x, y }) => ({
    x: (centerX + (x - centerX) * scale) / width,
    y: (centerY + (y - centerY) * scale) / height,
  }));
}

for (const pageEntries of PAGE_ENTRIES) {
  test.describe(`on a page with ${pageEntries}`, () => {
    for (const [description, imageMatrix] of Object.entries({
      upright: UPRIGHT_MATRIX,
      rotated: '170 100 -70 120 230 400',
    })) {
      test(`the outline follows the edges of an image that is ${description}`, async ({
        renderInSharedPage,
      }) => {
        const analysis = await buildAndAnalyze(pageEntries, imageMatrix);
        const image = await renderInSharedPage(analysis.pdfBytes, { maxEdgePixels: 1536 });
        const insideColors = scaleOutline(analysis, 0.96).map(image.getColorName);
        const outsideColors = scaleOutline(analysis, 1.04).map(image.getColorName);
        expect(insideColors).toEqual(['blue', 'yellow', 'green', 'red']);
        expect(outsideColors).toEqual(['white', 'white', 'white', 'white']);
      });
    }

    // The small size is cropped from the page's raster, and the large one is drawn directly.
    for (const maxEdgePixels of [192, 1200]) {
      test(`a crop of ${maxEdgePixels} px holds exactly the image`, async ({
        renderInSharedPage,
      }) => {
        const { pdfBytes, page, matrix } = await buildAndAnalyze(pageEntries, UPRIGHT_MATRIX);
        const region = getPlacementRegion(matrix, page) ?? undefined;
        const image = await renderInSharedPage(pdfBytes, { region, maxEdgePixels });
        const quarterTurnCount = page.rotation / 90;
        expect(CORNERS_CLOCKWISE.map(image.getColorName)).toEqual(
          CORNERS_CLOCKWISE.map((_, index) => COLORS_CLOCKWISE.at(index - quarterTurnCount)),
        );
      });
    }
  });
}
