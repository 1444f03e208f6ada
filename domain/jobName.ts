/** In UTF-16 code units, which is what a text field's `maxLength` counts. */
export const MAX_JOB_NAME_LENGTH = 80;

const FALLBACK_JOB_NAME = 'Untitled job';
const REVISION_SUFFIX = / \(rev \d+\)$/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

/** Returns `text` as one trimmed line within the length limit, or null if that is empty. */
export function parseJobName(text: string): string | null {
  const line = text.replace(/\s+/g, ' ').trim();
  return truncateText(line, MAX_JOB_NAME_LENGTH) || null;
}

export function createDefaultJobName(fileName: string): string {
  return parseJobName(fileName.normalize('NFC').replace(/\.pdf$/i, '')) ?? FALLBACK_JOB_NAME;
}

/** Replaces any "(rev n)" suffix, and shortens the base name so that the new suffix fits. */
export function createRevisionJobName(jobName: string, revision: number): string {
  const suffix = ` (rev ${revision})`;
  const baseName = jobName.replace(REVISION_SUFFIX, '');
  return truncateText(baseName, MAX_JOB_NAME_LENGTH - suffix.length) + suffix;
}
