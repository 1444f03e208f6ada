import { comparePages, describeListedRows, placePicture } from '@/test/comparisonScenarios';

it('finds the one resized paint among 73 of one name', async () => {
  const oldPage = Array.from({ length: 73 }, (_, index) =>
    placePicture('icon', 400, index, { resourceName: 'Im0' }),
  );
  const resized = placePicture('icon', 200, 0, {
    imageFingerprint: 'icon 400',
    matrix: [720, 0, 0, 720, 16_000, 0],
  });
  const newPage = oldPage.map((placement, index) => (index === 40 ? resized : placement));
  const { listedRows, changeCounts } = await comparePages([oldPage], [newPage]);
  expect(listedRows).toMatchObject([{ oldPlacement: { paintOrder: 40 }, newMinDpi: 200 }]);
  expect(changeCounts).toEqual({ added: 0, removed: 0, changed: 1, same: 72 });
});

it('finds a replaced image whose neighbors took its name', async () => {
  const { listedRows } = await comparePages(
    [
      [
        placePicture('a', 400, 0, { resourceName: 'X5' }),
        placePicture('b', 100, 1, { resourceName: 'X6' }),
      ],
    ],
    [
      [
        placePicture('a', 400, 0, { resourceName: 'X6' }),
        placePicture('b', 300, 1, { resourceName: 'X7' }),
      ],
    ],
  );
  expect(listedRows).toMatchObject([
    {
      outcome: 'fixed',
      oldPlacement: { resourceName: 'X6' },
      newPlacement: { resourceName: 'X7' },
    },
  ]);
});

it('matches a renamed replacement in a slightly different frame', async () => {
  const replacement = placePicture('a', 300, 0, {
    resourceName: 'X9',
    matrix: [380, 0, 0, 350, 10, 5],
  });
  const comparison = await comparePages([[placePicture('a', 100)]], [[replacement]]);
  expect(describeListedRows(comparison)).toEqual(['changed fixed 1>1']);
});

it('matches a replacement of the same name and shape in another position', async () => {
  const replacement = placePicture('a', 300, 3, { resourceName: 'Im0' });
  const comparison = await comparePages([[placePicture('a', 100)]], [[replacement]]);
  expect(describeListedRows(comparison)).toEqual(['changed fixed 1>1']);
});

it('matches images that were only encoded again as the same', async () => {
  const { changeCounts } = await comparePages(
    [[placePicture('a', 300), placePicture('b', 400, 1)]],
    [[placePicture('a, encoded again', 300), placePicture('b, encoded again', 400, 1)]],
  );
  expect(changeCounts).toEqual({ added: 0, removed: 0, changed: 0, same: 2 });
});

it('matches by frame when a fix uses a picture that was replaced on another page', async () => {
  const first = [placePicture('a', 300, 1), placePicture('b', 300, 2)];
  const second = [placePicture('c', 300, 1), placePicture('d', 300, 2)];
  const comparison = await comparePages(
    [
      [placePicture('low', 118), ...first],
      [placePicture('good', 300), ...second],
    ],
    [
      [placePicture('good', 300), ...first],
      [placePicture('new', 190), ...second],
    ],
  );
  expect(describeListedRows(comparison)).toEqual(['changed newlyLow 2>2', 'changed fixed 1>1']);
});

describe('does not count a low image as fixed', () => {
  it('if it swapped frames with a good one', async () => {
    const comparison = await comparePages(
      [[placePicture('low', 100, 0), placePicture('good', 300, 1)]],
      [[placePicture('good', 300, 0), placePicture('low', 100, 1)]],
    );
    expect(describeListedRows(comparison)).toEqual(['same stillLow 1>1']);
  });

  it('if it was encoded again and swapped frames with a good one', async () => {
    const comparison = await comparePages(
      [[placePicture('low', 100, 0), placePicture('good', 300, 1)]],
      [[placePicture('good, encoded again', 300, 0), placePicture('low, encoded again', 100, 1)]],
    );
    expect(comparison.outcomeCounts).toMatchObject({ fixed: 0, stillLow: 1, newlyLow: 0 });
  });

  it('if it moved to another page and a good one took its frame', async () => {
    const first = placePicture('first', 300, 1);
    const second = placePicture('second', 300, 1);
    const comparison = await comparePages(
      [[placePicture('low', 100), first], [second]],
      [
        [placePicture('good', 300), first],
        [placePicture('low', 100), second],
      ],
    );
    expect(describeListedRows(comparison)).toEqual(['same stillLow 1>2', 'added neutral ->1']);
  });

  it('if it was removed and its neighbor took its name and frame', async () => {
    const comparison = await comparePages(
      [[placePicture('low', 100, 0), placePicture('good', 300, 1)]],
      [[placePicture('good', 300, 0)]],
    );
    expect(describeListedRows(comparison)).toEqual(['removed neutral 1>-']);
  });

  it('if it was removed and the pictures of the next page moved up', async () => {
    const comparison = await comparePages(
      [
        [placePicture('a', 300, 0), placePicture('low', 100, 1)],
        [placePicture('b', 300, 0), placePicture('c', 300, 1)],
      ],
      [[placePicture('a', 300, 0), placePicture('b', 300, 1)], [placePicture('c', 300, 0)]],
    );
    expect(describeListedRows(comparison)).toEqual(['removed neutral 1>-']);
  });

  it('if only its name went to a picture of another shape and position', async () => {
    const panorama = placePicture('panorama', 300, 3, { resourceName: 'Im0', pixelWidth: 4000 });
    const comparison = await comparePages([[placePicture('low', 100)]], [[panorama]]);
    expect(describeListedRows(comparison)).toEqual(['added neutral ->1', 'removed neutral 1>-']);
  });

  it('if it was removed from above a good image that was encoded again', async () => {
    const comparison = await comparePages(
      [[placePicture('low', 100), placePicture('background', 400)]],
      [[placePicture('background', 350)]],
    );
    expect(comparison.outcomeCounts.fixed).toBe(0);
  });
});
