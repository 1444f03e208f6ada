import { createDefaultJobName, createRevisionJobName, parseJobName } from '@/domain/jobName';

it('joins the lines of a pasted name', () => {
  expect(parseJobName('  Spring\n catalog ')).toBe('Spring catalog');
});

it('rejects a blank name', () => {
  expect(parseJobName(' \n ')).toBeNull();
});

it('does not split a surrogate pair at the length limit', () => {
  expect(parseJobName(`${'a'.repeat(79)}😀`)).toBe('a'.repeat(79));
});

it('drops the extension from a default name', () => {
  expect(createDefaultJobName('Poster.v2.PDF')).toBe('Poster.v2');
});

it('names a file without a base name', () => {
  expect(createDefaultJobName('.pdf')).toBe('Untitled job');
});

it('replaces an existing revision suffix', () => {
  expect(createRevisionJobName('Job (rev 2)', 3)).toBe('Job (rev 3)');
});

it('shortens the base name so that the suffix fits in 80 characters', () => {
  expect(createRevisionJobName('a'.repeat(80), 10)).toBe(`${'a'.repeat(71)} (rev 10)`);
});
