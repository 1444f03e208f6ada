import { comparePages, describeListedRows, placePicture } from '@/test/comparisonScenarios';

const logo = placePicture('logo', 400, 1);

/** Every page has the same layout and names, as in a catalog. */
function createPage(pictureName: string, dpi = 300) {
  return [placePicture(pictureName, dpi), logo];
}

it('adds only the placements of an inserted page', async () => {
  const comparison = await comparePages(
    [createPage('a'), createPage('b')],
    [createPage('a'), createPage('new'), createPage('b')],
  );
  expect(describeListedRows(comparison)).toEqual(['added neutral ->2', 'added neutral ->2']);
});

it('removes only the placements of a removed page', async () => {
  const comparison = await comparePages(
    [createPage('a', 100), createPage('b'), createPage('c')],
    [createPage('b'), createPage('c')],
  );
  expect(describeListedRows(comparison)).toEqual(['removed neutral 1>-', 'removed neutral 1>-']);
});

it('follows a fix to its new page when a page is inserted before it', async () => {
  const comparison = await comparePages(
    [createPage('a'), createPage('b', 100), createPage('c')],
    [[placePicture('cover', 300, 2)], createPage('a'), createPage('b'), createPage('c')],
  );
  expect(describeListedRows(comparison)).toEqual(['changed fixed 2>3', 'added neutral ->1']);
});

it('aligns pages by layout when a page is inserted and every image is replaced', async () => {
  const createPages = (dpi: number) =>
    [0, 1, 2].map((index) => [placePicture(`${index}`, dpi, index)]);
  const comparison = await comparePages(createPages(100), [
    [placePicture('cover', 300, 5)],
    ...createPages(300),
  ]);
  expect(describeListedRows(comparison)).toEqual([
    'changed fixed 1>2',
    'changed fixed 2>3',
    'changed fixed 3>4',
    'added neutral ->1',
  ]);
});

it('follows a fix past an inserted page without images', async () => {
  const comparison = await comparePages(
    [[], [placePicture('figure', 100)], []],
    [[], [], [placePicture('figure', 300)], []],
  );
  expect(describeListedRows(comparison)).toEqual(['changed fixed 2>3']);
});

it('does not take a figure on another page for a fix of a removed one', async () => {
  const comparison = await comparePages(
    [[placePicture('removed', 100)], [], []],
    [[], [], [placePicture('unrelated', 300)]],
  );
  expect(describeListedRows(comparison)).toEqual(['added neutral ->3', 'removed neutral 1>-']);
});

it('follows a fix on a page that was reordered', async () => {
  const product = placePicture('product', 300, 2);
  const comparison = await comparePages(
    [[placePicture('a', 100), product], createPage('b'), createPage('c')],
    [createPage('b'), createPage('c'), [placePicture('a', 300), product]],
  );
  expect(describeListedRows(comparison)).toEqual(['changed fixed 1>3']);
});

it('counts an old logo on an inserted page as newly low, and the replaced ones as fixed', async () => {
  const createLogoPage = (pictureName: string, logoDpi: number) => [
    placePicture(pictureName, 300),
    placePicture('logo', logoDpi, 1),
  ];
  const comparison = await comparePages(
    [createLogoPage('a', 96), createLogoPage('b', 96)],
    [createLogoPage('a', 400), createLogoPage('new', 96), createLogoPage('b', 400)],
  );
  expect(describeListedRows(comparison)).toEqual([
    'added newlyLow ->2',
    'changed fixed 1>1',
    'changed fixed 2>3',
    'added neutral ->2',
  ]);
});

it('keeps page numbers when a scan is redone and hundreds of pages are appended', async () => {
  const createScan = (pageCount: number, dpi: number) =>
    Array.from({ length: pageCount }, (_, index) => [placePicture(`${index}`, dpi)]);
  const { rows } = await comparePages(createScan(20, 100), createScan(400, 300));
  const fixedPages = rows
    .filter(({ outcome }) => outcome === 'fixed')
    .map((row) => [row.oldPlacement?.pageIndex, row.newPlacement?.pageIndex]);
  expect(fixedPages).toEqual(Array.from({ length: 20 }, (_, index) => [index + 1, index + 1]));
});
