import { strFromU8 } from 'fflate';

import { skipKeyword, skipWhitespace } from './contentSyntax';
import type { ImageFacts } from './imageFacts';
import { Cmd, Dict, EvaluatorPreprocessor, Lexer, Name, Parser, Stream } from './pdfjs';
import { toPositiveInteger } from './pdfObjects';

const MAX_DICTIONARY_LENGTH = 65_536;
const LETTER_E = 0x45;
const LETTER_I = 0x49;
/** Content that paints something, found after an `EI` that pdf.js took for image data. */
const SKIPPED_PAINT = /\sEI[\s/][^]*?(\/\S+\s+Do|\sBI)[\s/]/;
const SKIPPED_PAINT_SEARCH_LENGTH = 65_536;

const KEYS_BY_ABBREVIATION = new Map([
  ['BPC', 'BitsPerComponent'],
  ['CS', 'ColorSpace'],
  ['F', 'Filter'],
  ['H', 'Height'],
  ['IM', 'ImageMask'],
  ['L', 'Length'],
  ['W', 'Width'],
]);

export interface InlineImage {
  image: ImageFacts;
  /** The position after `EI`. */
  end: number;
  /** False if the data's end is in doubt, so that content may have been skipped with it. */
  isEndCertain: boolean;
}

function readDictionary(parser: Parser): Dict {
  const dict = new Dict();
  while (!(parser.buf1 instanceof Cmd && parser.buf1.cmd === 'ID')) {
    const key = parser.getObj();
    if (!(key instanceof Name)) throw new Error('An inline image key is not a name');
    dict.set(KEYS_BY_ABBREVIATION.get(key.name) ?? key.name, parser.getObj());
  }
  return dict;
}

function computeDataLength(dict: Dict, image: ImageFacts): number | null {
  const { filters, pixelWidth, pixelHeight, bitsPerComponent, componentCount } = image;
  if (filters.length > 0 || bitsPerComponent === null || componentCount === null) {
    return toPositiveInteger(dict.get('Length'));
  }
  return Math.ceil((pixelWidth * componentCount * bitsPerComponent) / 8) * pixelHeight;
}

function isEndKeyword(bytes: Uint8Array, position: number): boolean {
  const isDelimited = skipKeyword(bytes, position) === position + 2;
  return bytes[position] === LETTER_E && bytes[position + 1] === LETTER_I && isDelimited;
}

function searchForEnd(parser: Parser, stream: Stream, firstFilter: string | undefined): void {
  if (firstFilter === 'DCTDecode') parser.findDCTDecodeInlineStreamEnd(stream);
  else if (firstFilter === 'ASCII85Decode') parser.findASCII85DecodeInlineStreamEnd(stream);
  else if (firstFilter === 'ASCIIHexDecode') parser.findASCIIHexDecodeInlineStreamEnd(stream);
  else parser.findDefaultInlineStreamEnd(stream);
}

/** Reads the inline image whose dictionary begins at `start`. Throws if that is malformed. */
export function readInlineImage(
  bytes: Uint8Array,
  start: number,
  readFacts: (dict: Dict) => ImageFacts,
): InlineImage {
  const stream = new Stream(bytes);
  stream.pos = start;
  stream.end = Math.min(start + MAX_DICTIONARY_LENGTH, bytes.length);
  const parser = new Parser({ lexer: new Lexer(stream, EvaluatorPreprocessor.opMap) });
  const dict = readDictionary(parser);
  const image = readFacts(dict);
  const dataStart = stream.pos;

  // Samples can spell "EI" and operators, so a known length beats pdf.js's search.
  const dataLength = computeDataLength(dict, image);
  if (dataLength !== null) {
    const keywordStart = skipWhitespace(bytes, dataStart + dataLength);
    if (isEndKeyword(bytes, keywordStart)) {
      return { image, end: keywordStart + 2, isEndCertain: true };
    }
  }

  stream.end = bytes.length;
  searchForEnd(parser, stream, image.filters[0]);
  const keywordStart = stream.pos - 3;
  if (keywordStart < dataStart || !isEndKeyword(bytes, keywordStart)) {
    return { image, end: bytes.length, isEndCertain: false };
  }
  const searchEnd = Math.min(keywordStart, dataStart + SKIPPED_PAINT_SEARCH_LENGTH);
  const data = strFromU8(bytes.subarray(dataStart, searchEnd), true);
  return { image, end: keywordStart + 2, isEndCertain: !SKIPPED_PAINT.test(data) };
}
