import { LOGO, PICTURES, PRODUCTS } from './pictures';
import type { Picture } from './raster';
import { type Frame, SampleDocument, type TextStyle } from './sampleDocument';

interface Edition {
  logoDpi: number;
  /** The DPI of the first photo on a page, by page number. Other photos have `DEFAULT_DPI`. */
  dpiByPage: Record<number, number>;
}

const DEFAULT_DPI = 300;
const FIRST_EDITION: Edition = {
  logoDpi: 216,
  dpiByPage: { 3: 96, 7: 240, 8: 118, 12: 72, 13: 212, 18: 264, 21: 180, 22: 640 },
};
/** Page 13 is still low and page 16 is newly low. */
const REVISED_EDITION: Edition = { logoDpi: 432, dpiByPage: { 13: 212, 16: 190, 22: 640 } };

const PAGE_COUNT = 24;
const MARGIN = 32;
const COLUMN_WIDTH = 170;
const SECOND_COLUMN_X = 218;
const FEATURE_FRAME: Frame = [MARGIN, 44, 356, 240];

const HEADLINE: TextStyle = { font: 'serif', size: 30, color: 0x26201c };
const KICKER: TextStyle = { font: 'bold', size: 7.5, color: 0xc8552f };
const LABEL: TextStyle = { font: 'bold', size: 9.5, color: 0x26201c };
const BODY: TextStyle = { font: 'sans', size: 8.5, color: 0x5c534c };

const BODY_TEXT =
  'Each piece is thrown by hand from local stoneware, dried for nine days and fired twice. ' +
  'We mix our glazes in small batches from wood ash, iron and river clay, so no two surfaces ' +
  'are quite the same. The foot is left bare to show the color of the earth it came from. ' +
  'Everything in this collection is made for daily use, and is safe in the oven and dishwasher.';

const CAPTION_TEXT =
  'A shape we return to every season, now in a new glaze that pools and darkens toward the foot.';

const FEATURES: [string, Picture][] = [
  ['Made for the shelf', PICTURES.shelf],
  ['Where the clay begins', PICTURES.desert],
  ['The evening table', PICTURES.table],
  ['Colors of the coast', PICTURES.coast],
  ['After the last firing', PICTURES.dusk],
];
const PRODUCT_LIST = Object.values(PRODUCTS);

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`getCyclicItem: no item at index ${index}`);
  return item;
}

function drawCover(document: SampleDocument): void {
  document.drawPicture(PICTURES.cover, [0, 0, 420, 384], DEFAULT_DPI);
  document.drawText('SPRING COLLECTION', MARGIN, 426, { ...KICKER, size: 10 });
  document.drawText('Kiln & Field', MARGIN, 478, { ...HEADLINE, size: 56 });
  document.drawText('Stoneware for every day', MARGIN, 508, { ...BODY, font: 'italic', size: 17 });
}

function drawIntroduction(document: SampleDocument): void {
  document.fillGradient([0, 0, 420, 300], 0xc8552f, 0xf0b43c);
  document.drawText('Earth, water,', MARGIN, 214, { ...HEADLINE, size: 44, color: 0xffffff });
  document.drawText('fire and time.', MARGIN, 260, { ...HEADLINE, size: 44, color: 0xffffff });
  document.drawParagraph(BODY_TEXT, [MARGIN, 332, 356, 200], { ...BODY, font: 'serif', size: 14 });
}

function drawFeature(document: SampleDocument, pageNumber: number, dpi: number): void {
  const [headline, picture] = getCyclicItem(FEATURES, Math.floor(pageNumber / 3) - 1);
  document.drawPicture(picture, FEATURE_FRAME, dpi);
  document.drawText(`CHAPTER ${pageNumber / 3}`, MARGIN, 318, KICKER);
  document.drawText(headline, MARGIN, 352, HEADLINE);
  document.drawParagraph(BODY_TEXT, [MARGIN, 372, COLUMN_WIDTH, 160], BODY);
  document.drawParagraph(BODY_TEXT, [SECOND_COLUMN_X, 372, COLUMN_WIDTH, 160], BODY);
}

function drawProductGrid(document: SampleDocument, pageNumber: number, firstDpi: number): void {
  document.drawText('The collection', MARGIN, 70, HEADLINE);
  for (let index = 0; index < 4; index++) {
    const { name, picture } = getCyclicItem(PRODUCT_LIST, pageNumber + index);
    const x = index % 2 === 0 ? MARGIN : SECOND_COLUMN_X;
    const y = index < 2 ? 92 : 316;
    const dpi = index === 0 ? firstDpi : DEFAULT_DPI;
    document.drawPicture(picture, [x, y, COLUMN_WIDTH, COLUMN_WIDTH], dpi);
    document.drawText(name, x, y + 187, LABEL);
    document.drawText(`Glazed stoneware, no. ${pageNumber}0${index + 1}`, x, y + 200, BODY);
  }
}

function drawProductStory(document: SampleDocument, pageNumber: number, dpi: number): void {
  const product = getCyclicItem(PRODUCT_LIST, pageNumber);
  const companion = getCyclicItem(PRODUCT_LIST, pageNumber + 5);
  document.fillRectangle([0, 0, 420, 290], 0xf6efe4);
  document.drawPicture(product.picture, [40, 62, COLUMN_WIDTH, COLUMN_WIDTH], dpi, 6);
  document.drawText('STUDIO FAVORITE', 238, 92, KICKER);
  document.drawText(product.name, 238, 122, { ...HEADLINE, size: 26 });
  document.drawParagraph(CAPTION_TEXT, [238, 136, 150, 104], BODY);
  document.drawText(`Pair it with the ${companion.name.toLowerCase()}`, MARGIN, 342, LABEL);
  document.drawParagraph(BODY_TEXT, [MARGIN, 354, COLUMN_WIDTH, 150], BODY);
  document.drawPicture(
    companion.picture,
    [SECOND_COLUMN_X, 330, COLUMN_WIDTH, COLUMN_WIDTH],
    DEFAULT_DPI,
  );
}

function createEdition({ logoDpi, dpiByPage }: Edition): Uint8Array {
  const document = new SampleDocument(420, 595);
  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber++) {
    const drawPage = getCyclicItem([drawFeature, drawProductGrid, drawProductStory], pageNumber);
    if (pageNumber === 1) drawCover(document);
    else if (pageNumber === 2) drawIntroduction(document);
    else drawPage(document, pageNumber, dpiByPage[pageNumber] ?? DEFAULT_DPI);
    document.drawPicture(LOGO, [MARGIN, 548, 24, 24], logoDpi);
    document.drawText('KILN & FIELD', 62, 563, { ...KICKER, color: BODY.color });
    document.drawText(String(pageNumber), 379, 563, BODY);
    document.finishPage();
  }
  return document.build();
}

/** Blocked: three blockers, four review photos, a review logo on each page and one shading. */
export function createCatalogPdf(): Uint8Array {
  return createEdition(FIRST_EDITION);
}

/** Review: one photo is still low, one is newly low, and resource names have shifted. */
export function createRevisedCatalogPdf(): Uint8Array {
  return createEdition(REVISED_EDITION);
}
