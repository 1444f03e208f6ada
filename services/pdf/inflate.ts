/** Uses fflate, because pdf.js's `FlateStream` ends silently at damage and cannot be suspended. */
import { Inflate, inflateSync } from 'fflate';

import type { SlicedTask } from '@/utils/timeSlices';

const HEADER_LENGTH = 2;
const CHECKSUM_LENGTH = 4;
const MIN_DEFLATE_LENGTH = 2;
/** Some producers pad a stream after its checksum. */
const CHECKSUM_SEARCH_LENGTH = 1024;
const ADLER_MODULUS = 65_521;
/** The most bytes that Adler-32 can sum before a 32-bit overflow (RFC 1950, 8.2). */
const ADLER_RUN_LENGTH = 5552;
/** Deflate expands at most 1032 times, so one step produces at most about 1 MB. */
const STEP_LENGTH = 1024;
const MAX_SHORT_INPUT_LENGTH = 8192;

const shortOutputBuffer = new Uint8Array(131_072);

function updateChecksum(checksum: number, bytes: Uint8Array): number {
  let low = checksum & 0xffff;
  let high = checksum >>> 16;
  for (let index = 0; index < bytes.length;) {
    const runEnd = Math.min(index + ADLER_RUN_LENGTH, bytes.length);
    for (; index < runEnd; index++) {
      low += bytes[index] as number;
      high += low;
    }
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  return high * 65_536 + low;
}

function endsWithChecksum(input: Uint8Array, checksum: number): boolean {
  const view = new DataView(input.buffer, input.byteOffset, input.length);
  const firstOffset = Math.max(0, input.length - CHECKSUM_SEARCH_LENGTH);
  for (let offset = input.length - CHECKSUM_LENGTH; offset >= firstOffset; offset--) {
    if (view.getUint32(offset) === checksum) return true;
  }
  return false;
}

/**
 * Spares the stream of a typical page the 200 KB that an `Inflate` allocates. Returns null if
 * the data is damaged or does not fit the buffer.
 */
function inflateShortInput(input: Uint8Array): Uint8Array | null {
  try {
    const output = inflateSync(input.subarray(HEADER_LENGTH), { out: shortOutputBuffer });
    return endsWithChecksum(input, updateChecksum(1, output)) ? output.slice() : null;
  } catch {
    return null;
  }
}

/** Throws if the zlib data is damaged, after passing `onChunk` what precedes the damage. */
export function* inflate(input: Uint8Array, onChunk: (chunk: Uint8Array) => void): SlicedTask {
  const method = input[0] ?? 0;
  const flags = input[1] ?? 0;
  const hasHeader = (method & 0x0f) === 8 && (method * 256 + flags) % 31 === 0;
  if (!hasHeader || input.length < HEADER_LENGTH + MIN_DEFLATE_LENGTH) {
    throw new Error(`Invalid zlib header ${method}, ${flags} in ${input.length} bytes`);
  }
  const shortOutput = input.length <= MAX_SHORT_INPUT_LENGTH ? inflateShortInput(input) : null;
  if (shortOutput !== null) return onChunk(shortOutput);

  let checksum = 1;
  const inflater = new Inflate((chunk) => {
    checksum = updateChecksum(checksum, chunk);
    onChunk(chunk);
  });
  const tailOffset = Math.max(HEADER_LENGTH, input.length - CHECKSUM_LENGTH);
  for (let offset = HEADER_LENGTH; offset < tailOffset; offset += STEP_LENGTH) {
    inflater.push(input.subarray(offset, Math.min(offset + STEP_LENGTH, tailOffset)));
    yield;
  }
  const checksumBeforeTail = checksum;
  inflater.push(input.subarray(tailOffset), true);

  // Some producers write no checksum, so that the last four bytes are still data.
  const hasChecksum = checksum === checksumBeforeTail && tailOffset > HEADER_LENGTH;
  if (hasChecksum && !endsWithChecksum(input, checksum)) {
    throw new Error(`The zlib data does not end in its checksum ${checksum}`);
  }
}
