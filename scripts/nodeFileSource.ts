import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { OpenFile } from '@/services/platform';

/** Opens a file for ranged reads, as the phone does. */
export function openNodeFile(path: string): OpenFile {
  const descriptor = openSync(path, 'r');
  const byteLength = fstatSync(descriptor).size;
  return {
    byteLength,
    readRange(offset, length) {
      const bytes = new Uint8Array(length);
      if (readSync(descriptor, bytes, 0, length, offset) !== length) {
        throw new RangeError(
          `readRange: offset ${offset} + length ${length} exceeds byteLength ${byteLength}`,
        );
      }
      return bytes;
    },
    close: () => closeSync(descriptor),
  };
}
