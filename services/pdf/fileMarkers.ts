/** Finds the two ends of a PDF. pdf.js's own search reads all of a file that lacks `startxref`. */
import { strFromU8 } from 'fflate';

import type { ByteSource } from '@/services/platform';

/** Viewers accept a header anywhere in the first 1024 bytes. */
const HEADER_SEARCH_LENGTH = 1024 + '%PDF-'.length;
const TAIL_SEARCH_LENGTHS = [1024, 262_144];
const OBJECT_HEADER = /\d\s+\d+\s+obj\b/;

function readText(source: ByteSource, offset: number, length: number): string {
  return strFromU8(source.readRange(offset, length), true);
}

export function findHeaderOffset(source: ByteSource): number | null {
  const length = Math.min(HEADER_SEARCH_LENGTH, source.byteLength);
  const offset = readText(source, 0, length).indexOf('%PDF-');
  return offset < 0 ? null : offset;
}

/** Returns the last `startxref` value, or null if the file needs repair. */
export function findXrefOffset(source: ByteSource): number | null {
  for (const searchLength of TAIL_SEARCH_LENGTHS) {
    const length = Math.min(searchLength, source.byteLength);
    const tail = readText(source, source.byteLength - length, length);
    const keywordIndex = tail.lastIndexOf('startxref');
    if (keywordIndex < 0) continue;
    const rest = tail.slice(keywordIndex + 'startxref'.length);
    const offset = parseInt(rest, 10);
    // Objects after it belong to an update that was cut short, so it names an outdated revision.
    return offset >= 0 && !OBJECT_HEADER.test(rest) ? offset : null;
  }
  return null;
}
