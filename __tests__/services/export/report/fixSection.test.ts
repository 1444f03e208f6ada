import { createPlacement } from '@/test/factories';
import { exportReportPages } from '@/test/reportText';

function listTitles(pages: string[][]): string[] {
  return pages.flat().filter((line) => /^Page \d+ · /.test(line));
}

it('lists only blockers and review items, worst first', async () => {
  const placements = [200, 400, 72].map((dpi, index) =>
    createPlacement(dpi, { resourceName: `Im${index}`, objectRef: `${index + 1} 0` }),
  );
  expect(listTitles(await exportReportPages(placements))).toEqual(['Page 1 · Im2', 'Page 1 · Im0']);
});

it('is absent if nothing is low', async () => {
  expect((await exportReportPages([createPlacement(300)])).flat()).not.toContain('What to fix');
});

it('lists an image once, with the pages of its low placements', async () => {
  const pages = await exportReportPages(
    [200, 96, 400].map((dpi, index) => createPlacement(dpi, { pageIndex: index + 1 })),
  );
  expect(listTitles(pages)).toEqual(['Page 2 · Im0']);
  expect(pages[1]).toContain('2 low placements, on pages 1–2.');
});

it('asks for enough pixels for the widest and the tallest placement of an image', async () => {
  const [, fixes] = await exportReportPages([
    createPlacement(96, { placedWidthPt: 720, placedHeightPt: 72 }),
    createPlacement(120, { placedWidthPt: 72, placedHeightPt: 576 }),
  ]);
  expect(fixes).toContain('3,000 × 2,400 px');
});

it('states the largest size at which the pixels are enough', async () => {
  const [, fixes] = await exportReportPages([createPlacement(120)]);
  expect(fixes).toContain('2.00 × 2.00 in');
});

it('stops at 1,000 images, and says how many placements it leaves to the tables', async () => {
  const pages = await exportReportPages(
    Array.from({ length: 1005 }, (_, index) => createPlacement(96, { objectRef: `${index} 0` })),
  );
  expect(listTitles(pages)).toHaveLength(1000);
  expect(pages[1]?.join(' ')).toContain('The placement tables list 5 more low placements.');
});
