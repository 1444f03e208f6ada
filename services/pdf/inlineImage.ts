import { strFromU8 } from 'fflate';

import { skipKeyword, skipWhitespace } from './contentSyntax';
import type { ImageFacts } from './imageFacts';
import { Cmd, Dict, EvaluatorPreprocessor, Lexer, Name, Parser, Stream } from './pdfjs';
import { toPositiveInteger } from './pdfObjects';

const MAX_DICTIONARY_LENGTH = 65_536;
const LETTER_E = 0x45;
const LETTER_I = 0x49;
const END_KEYWORD = /[\0\s]EI[\0\s/]/;
const PAINT_KEYWORD = /\s(Do|BI)[\s/]/;

const KEYS_BY_ABBREVIATION = new Map([
  ['BPC', 'BitsPerComponent'],
  ['CS', 'ColorSpace'],
  ['F', 'Filter'],
  ['H', 'Height'],
  ['IM', 'ImageMask'],
  ['L', 'Length'],
  ['W', 'Width'],
]);

interface InlineImage {
  image: ImageFacts;
  /** The position after `EI`, or null if there is none. */
  end: number | null;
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

/** Returns the position after the `EI` that follows the data at `stream.pos`, or null. */
function searchForEnd(
  parser: Parser,
  stream: Stream,
  firstFilter: string | undefined,
): number | null {
  const { bytes, pos: dataStart } = stream;
  stream.end = bytes.length;
  if (firstFilter === 'DCTDecode') parser.findDCTDecodeInlineStreamEnd(stream);
  else if (firstFilter === 'ASCII85Decode') parser.findASCII85DecodeInlineStreamEnd(stream);
  else if (firstFilter === 'ASCIIHexDecode') parser.findASCIIHexDecodeInlineStreamEnd(stream);
  else parser.findDefaultInlineStreamEnd(stream);
  const keywordStart = stream.pos - 'EI '.length;
  const isFound = keywordStart >= dataStart && isEndKeyword(bytes, keywordStart);

  // pdf.js passes over the real `EI` if non-ASCII text follows it, and so over later images too.
  const skippedText = strFromU8(bytes.subarray(dataStart, stream.pos), true);
  const firstIndex = skippedText.search(END_KEYWORD);
  if (firstIndex >= 0 && (!isFound || PAINT_KEYWORD.test(skippedText.slice(firstIndex)))) {
    return dataStart + firstIndex + ' EI'.length;
  }
  return isFound ? keywordStart + 'EI'.length : null;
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

  // Samples can spell "EI" and operators, so a known length beats pdf.js's search.
  const dataLength = computeDataLength(dict, image);
  if (dataLength !== null) {
    const keywordStart = skipWhitespace(bytes, stream.pos + dataLength);
    if (isEndKeyword(bytes, keywordStart)) return { image, end: keywordStart + 'EI'.length };
  }
  return { image, end: searchForEnd(parser, stream, image.filters[0]) };
}
