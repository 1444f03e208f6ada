/**
 * Skips the tokens of a content stream without building their values (ISO 32000, 7.2 and 7.3).
 * The loops cast an element that is known to exist: `??` doubles their time on Hermes.
 */

export const ByteClass = {
  whitespace: 0,
  /** `[` and `]`, which group operands and hide no operator. */
  bracket: 1,
  /** Any byte of a number. */
  numeric: 2,
  /** Any other byte that can continue a keyword or a name. */
  regular: 3,
  stringStart: 4,
  otherDelimiter: 5,
} as const;

export const BYTE_CLASSES = new Uint8Array(256).fill(ByteClass.regular);
for (const [byteClass, characters] of [
  [ByteClass.whitespace, '\0\t\n\f\r '],
  [ByteClass.bracket, '[]'],
  [ByteClass.numeric, '0123456789+-.'],
  [ByteClass.stringStart, '('],
  [ByteClass.otherDelimiter, ')<>{}/%'],
] as const) {
  for (const character of characters) BYTE_CLASSES[character.charCodeAt(0)] = byteClass;
}

function createByteSet(isMember: (byte: number) => boolean): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, byte) => Number(isMember(byte)));
}

const WHITESPACE_BYTES = createByteSet((byte) => BYTE_CLASSES[byte] === ByteClass.whitespace);
const KEYWORD_BYTES = createByteSet(
  (byte) => BYTE_CLASSES[byte] === ByteClass.regular || BYTE_CLASSES[byte] === ByteClass.numeric,
);
const COMMENT_BYTES = createByteSet((byte) => !/[\r\n]/.test(String.fromCharCode(byte)));
const HEX_STRING_BYTES = createByteSet(
  (byte) => WHITESPACE_BYTES[byte] === 1 || /[\da-f]/i.test(String.fromCharCode(byte)),
);

const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const BACKSLASH = 0x5c;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;

function skipByteSet(byteSet: Uint8Array, bytes: Uint8Array, start: number): number {
  const { length } = bytes;
  let position = start;
  while (position < length && byteSet[bytes[position] as number] === 1) position++;
  return position;
}

export function skipWhitespace(bytes: Uint8Array, start: number): number {
  return skipByteSet(WHITESPACE_BYTES, bytes, start);
}

/** Returns the end of the keyword or name that continues at `start`. */
export function skipKeyword(bytes: Uint8Array, start: number): number {
  return skipByteSet(KEYWORD_BYTES, bytes, start);
}

export function skipComment(bytes: Uint8Array, start: number): number {
  return skipByteSet(COMMENT_BYTES, bytes, start);
}

/** `start` follows the opening parenthesis. Returns -1 if the string does not end. */
export function skipLiteralString(bytes: Uint8Array, start: number): number {
  let depth = 1;
  for (let position = start; ; position++) {
    const byte = bytes[position];
    if (byte === undefined) return -1;
    if (byte > BACKSLASH) continue;
    if (byte === RIGHT_PARENTHESIS) {
      if (--depth === 0) return position + 1;
    } else if (byte === LEFT_PARENTHESIS) depth++;
    else if (byte === BACKSLASH) position++;
  }
}

/** Skips `<<`, `>>` or a hexadecimal string. Returns -1 if none of them is at `start`. */
export function skipAngleBracketToken(bytes: Uint8Array, start: number): number {
  const byte = bytes[start];
  if (byte !== LESS_THAN && byte !== GREATER_THAN) return -1;
  if (bytes[start + 1] === byte) return start + 2;
  if (byte === GREATER_THAN) return -1;
  const end = skipByteSet(HEX_STRING_BYTES, bytes, start + 1);
  return bytes[end] === GREATER_THAN ? end + 1 : -1;
}
