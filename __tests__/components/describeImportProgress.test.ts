import { describeImportProgress } from '@/components/analysis/describeImportProgress';

const FILE = { uri: 'content://1', name: 'Book.pdf', sizeBytes: null };

it('warns about a file over 200 MB while it is being copied', () => {
  const { warning } = describeImportProgress(
    { ...FILE, sizeBytes: 200_000_001 },
    { stage: 'copying' },
  );

  expect(warning).toContain('over 200 MB');
});

it('warns from the size of the copy if the picker reported none', () => {
  const progress = { stage: 'measuring', fileSizeBytes: 300_000_000, read: null } as const;

  expect(describeImportProgress(FILE, progress).warning).toContain('over 200 MB');
});

it('does not warn at exactly 200 MB and 2,000 pages', () => {
  const read = { pageCount: 2000, completedPageCount: 0, placementCount: 0, lastPage: null };
  const progress = { stage: 'measuring', fileSizeBytes: 200_000_000, read } as const;

  expect(describeImportProgress(FILE, progress).warning).toBeNull();
});
