import type { OpenFile } from '@/services/platform';

export function createMemoryByteSource(bytes: Uint8Array): OpenFile {
  return {
    byteLength: bytes.length,
    readRange(offset, length) {
      if (offset < 0 || offset + length > bytes.length) {
        throw new RangeError(
          `readRange: offset ${offset} + length ${length} exceeds byteLength ${bytes.length}`,
        );
      }
      return bytes.slice(offset, offset + length);
    },
    close() {},
  };
}
