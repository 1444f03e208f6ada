/** Skips the tokens of a content stream without building their values (ISO 32000, 7.2 and 7.3). */

export const WHITESPACE = 0;
/** Part of a number. */
export const NUMERIC = 1;
/** Any other byte that can continue a keyword or a name. */
export const REGULAR = 2;
export const DELIMITER = 3;

export const BYTE_CLASSES = new Uint8Array(256).fill(REGULAR);
for (const [byteClass, characters] of [
  [WHITESPACE, '\0\t\n\f\r '],
  [NUMERIC, '0123456789+-.'],
  [DELIMITER, '()<>[]{}/%'],
] as const) {
  for (const character of characters) BYTE_CLASSES[character.charCodeAt(0)] = byteClass;
}

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const BACKSLASH = 0x5c;
export const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
export const LESS_THAN = 0x3c;
export const GREATER_THAN = 0x3e;

const IS_HEX_STRING_BYTE = new Uint8Array(256);
for (const character of '0123456789abcdefABCDEF\0\t\n\f\r ') {
  IS_HEX_STRING_BYTE[character.charCodeAt(0)] = 1;
}

/** Returned instead of an end position if the token is malformed. */
export const MALFORMED = -1;

export function getByteClass(byte: number | undefined): number {
  return BYTE_CLASSES[byte ?? 0] ?? WHITESPACE;
}

export function skipWhitespace(bytes: Uint8Array, start: number): number {
  let position = start;
  while (position < bytes.length && getByteClass(bytes[position]) === WHITESPACE) position++;
  return position;
}

/** Returns the end of the keyword or name that continues at `start`. */
export function skipRegularBytes(bytes: Uint8Array, start: number): number {
  const byteClasses = BYTE_CLASSES;
  for (let position = start; ; position++) {
    const byteClass = byteClasses[bytes[position] ?? 0];
    if (byteClass === WHITESPACE || byteClass === DELIMITER) return position;
  }
}

export function skipComment(bytes: Uint8Array, start: number): number {
  const { length } = bytes;
  for (let position = start; position < length; position++) {
    const byte = bytes[position];
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) return position;
  }
  return length;
}

/** `start` follows the opening parenthesis. */
export function skipLiteralString(bytes: Uint8Array, start: number): number {
  const { length } = bytes;
  let depth = 1;
  for (let position = start; position < length; position++) {
    const byte = bytes[position];
    if (byte === RIGHT_PARENTHESIS) {
      if (--depth === 0) return position + 1;
    } else if (byte === LEFT_PARENTHESIS) depth++;
    else if (byte === BACKSLASH) position++;
  }
  return MALFORMED;
}

/** `start` follows the opening angle bracket. */
export function skipHexString(bytes: Uint8Array, start: number): number {
  const isHexStringByte = IS_HEX_STRING_BYTE;
  let position = start;
  while (isHexStringByte[bytes[position] ?? LESS_THAN] === 1) position++;
  return bytes[position] === GREATER_THAN ? position + 1 : MALFORMED;
}
