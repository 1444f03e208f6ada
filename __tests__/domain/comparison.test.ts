import * as fc from 'fast-check';

import { isLowBand } from '@/domain/bands';
import { comparePages, describeListedRows, placePicture } from '@/test/comparisonScenarios';
import { createUnmeasuredPlacement } from '@/test/factories';

describe('outcomes', () => {
  it.each([
    [100, 300, 'changed', 'fixed'],
    [200, 700, 'changed', 'fixed'],
    [100, 200, 'changed', 'stillLow'],
    [100, 100, 'same', 'stillLow'],
    [300, 299.9, 'changed', 'newlyLow'],
    [300, 400, 'changed', 'neutral'],
  ])('lists %d DPI becoming %d DPI as %s and %s', async (oldDpi, newDpi, change, outcome) => {
    const comparison = await comparePages(
      [[placePicture('a', oldDpi)]],
      [[placePicture('a', newDpi)]],
    );
    expect(comparison.listedRows).toMatchObject([
      { change, outcome, oldMinDpi: oldDpi, newMinDpi: newDpi },
    ]);
  });

  it('counts an added low placement as newly low', async () => {
    const comparison = await comparePages([[]], [[placePicture('a', 100)]]);
    expect(describeListedRows(comparison)).toEqual(['added newlyLow ->1']);
  });

  it('does not count a removed low placement as fixed', async () => {
    const comparison = await comparePages([[placePicture('a', 100)]], [[]]);
    expect(describeListedRows(comparison)).toEqual(['removed neutral 1>-']);
  });

  it('lists a low placement that became unmeasured as a problem', async () => {
    const inlineImage = createUnmeasuredPlacement('inlineImage', {
      resourceName: '',
      imageFingerprint: null,
      matrix: placePicture('a', 100).matrix,
    });
    const comparison = await comparePages([[placePicture('a', 100)]], [[inlineImage]]);
    expect(describeListedRows(comparison)).toEqual(['changed lowNowUnmeasured 1>1']);
  });

  it('lists a low placement as a problem if its page can no longer be read', async () => {
    const parseError = createUnmeasuredPlacement('contentParseError', {
      resourceName: '',
      imageFingerprint: null,
      matrix: null,
      pixelWidth: 0,
    });
    const comparison = await comparePages([[placePicture('a', 100)]], [[parseError]]);
    expect(describeListedRows(comparison)).toEqual([
      'removed lowNowUnmeasured 1>-',
      'added neutral ->1',
    ]);
  });
});

it('orders problems worst first, then fixed, then other changes, then unchanged', async () => {
  const createPage = (dpis: number[]) =>
    dpis.map((dpi, index) => placePicture(`${index}`, dpi, index));
  const { rows } = await comparePages(
    [createPage([500, 310, 90, 200, 320])],
    [createPage([500, 410, 350, 200, 72])],
  );
  expect(rows.map((row) => row.newMinDpi)).toEqual([72, 200, 350, 410, 500]);
});

describe('isIdentical', () => {
  const page = [placePicture('a', 100), placePicture('b', 300, 1)];

  it('holds for the same placements under other names', async () => {
    const renamedPage = page.map((placement) => ({ ...placement, resourceName: 'X' }));
    expect((await comparePages([page], [renamedPage])).isIdentical).toBe(true);
  });

  it.each([
    ['moved', [[placePicture('a', 100), placePicture('b', 300, 2)]]],
    ['replaced at the same DPI', [[placePicture('a', 100), placePicture('c', 300, 1)]]],
    ['removed', [[placePicture('a', 100)]]],
    ['on a later page', [[], page]],
  ])('does not hold if a picture is %s', async (_description, newPages) => {
    expect((await comparePages([page], newPages)).isIdentical).toBe(false);
  });
});

describe('for any two documents', () => {
  const placementArbitrary = fc
    .tuple(
      fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      fc.constantFrom(100, 200, 300, null),
      fc.nat(3),
      fc.constantFrom('Im0', 'Im1', ''),
    )
    .map(([pictureName, dpi, frameIndex, resourceName]) =>
      dpi === null
        ? createUnmeasuredPlacement('stencilMask', { resourceName })
        : placePicture(pictureName, dpi, frameIndex, { resourceName }),
    );
  const documentArbitrary = fc.array(fc.array(placementArbitrary, { maxLength: 4 }), {
    minLength: 1,
    maxLength: 12,
  });
  const options = { seed: 2027, numRuns: 500 };

  it('puts every placement in exactly one row, under a unique key', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, documentArbitrary, async (oldPages, newPages) => {
        const { rows } = await comparePages(oldPages, newPages);
        const listPaintOrders = (side: 'oldPlacement' | 'newPlacement') =>
          rows.flatMap((row) => row[side]?.paintOrder ?? []).sort((a, b) => a - b);
        expect(listPaintOrders('oldPlacement')).toEqual([...oldPages.flat().keys()]);
        expect(listPaintOrders('newPlacement')).toEqual([...newPages.flat().keys()]);
        expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      }),
      options,
    ));

  it('counts every low placement of the revision as still low or newly low', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, documentArbitrary, async (oldPages, newPages) => {
        const { outcomeCounts } = await comparePages(oldPages, newPages);
        const lowPlacements = newPages.flat().filter(({ band }) => isLowBand(band));
        expect(outcomeCounts.stillLow + outcomeCounts.newlyLow).toBe(lowPlacements.length);
      }),
      options,
    ));

  it('finds a document identical to itself', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, async (pages) => {
        expect((await comparePages(pages, pages)).isIdentical).toBe(true);
      }),
      options,
    ));

  it('finds no change when pages are only reordered', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, async (pages) => {
        const { changeCounts } = await comparePages(pages, [...pages].reverse());
        expect(changeCounts).toMatchObject({ added: 0, removed: 0, changed: 0 });
      }),
      options,
    ));

  it('changes only the placements of an inserted page', () =>
    fc.assert(
      fc.asyncProperty(documentArbitrary, fc.nat(), async (pages, seed) => {
        const insertedOffset = seed % pages.length;
        const oldPages = pages.filter((_page, offset) => offset !== insertedOffset);
        const { changeCounts } = await comparePages(oldPages, pages);
        const added = pages[insertedOffset]?.length;
        expect(changeCounts).toMatchObject({ added, removed: 0, changed: 0 });
      }),
      options,
    ));
});
