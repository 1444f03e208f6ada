import type { ByteSource } from '@/services/platform';

import type { ByteRange } from './fileStream';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Two pictures almost never compress to one length, and zlib data ends in a checksum. */
const COMPRESSED_SAMPLING = { windowCount: 2, windowLength: 64 };
/** Uncompressed pictures of one size have one length, and may differ only in a small area. */
const UNCOMPRESSED_SAMPLING = { windowCount: 64, windowLength: 128 };

interface ImageIdentity {
  pixelWidth: number;
  pixelHeight: number;
  filters: readonly string[];
}

function updateHash(previousHash: number, bytes: Uint8Array): number {
  const { length } = bytes;
  let hash = previousHash;
  for (let index = 0; index < length; index++) {
    hash = Math.imul(hash ^ (bytes[index] as number), FNV_PRIME);
  }
  return hash;
}

/** Hashes all the data if it is short, or else windows spread evenly up to its last byte. */
function hashSample(source: ByteSource, { start, end }: ByteRange, isCompressed: boolean): number {
  const { windowCount, windowLength } = isCompressed ? COMPRESSED_SAMPLING : UNCOMPRESSED_SAMPLING;
  const length = end - start;
  if (length <= windowCount * windowLength) {
    return updateHash(FNV_OFFSET_BASIS, source.readRange(start, length));
  }
  let hash = FNV_OFFSET_BASIS;
  for (let index = 1; index <= windowCount; index++) {
    const windowEnd = start + Math.floor((length * index) / windowCount);
    hash = updateHash(hash, source.readRange(windowEnd - windowLength, windowLength));
  }
  return hash;
}

/** Identifies an image across files. It depends on neither object numbers nor file offsets. */
export function computeImageFingerprint(
  { pixelWidth, pixelHeight, filters }: ImageIdentity,
  source: ByteSource,
  dataRange: ByteRange,
): string {
  const isCompressed = filters.some((filter) => !filter.startsWith('ASCII'));
  const hash = (hashSample(source, dataRange, isCompressed) >>> 0).toString(16);
  const dataLength = dataRange.end - dataRange.start;
  return `${pixelWidth}x${pixelHeight}:${filters.join('+')}:${dataLength}:${hash}`;
}
