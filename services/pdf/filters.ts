import type { Dict } from './pdfjs';
import { decodeName, toList, toName } from './pdfObjects';

/** ISO 32000 allows these only in inline images, but viewers accept them everywhere. */
const FILTERS_BY_ABBREVIATION = new Map([
  ['AHx', 'ASCIIHexDecode'],
  ['A85', 'ASCII85Decode'],
  ['LZW', 'LZWDecode'],
  ['Fl', 'FlateDecode'],
  ['RL', 'RunLengthDecode'],
  ['CCF', 'CCITTFaxDecode'],
  ['DCT', 'DCTDecode'],
]);

const ISO_FILTERS = new Set([
  ...FILTERS_BY_ABBREVIATION.values(),
  'JBIG2Decode',
  'JPXDecode',
  'Crypt',
]);

export function isIsoFilter(filter: string): boolean {
  return ISO_FILTERS.has(filter);
}

/** Returns the full filter names in decoding order. Throws if one is not a name. */
export function readFilters(dict: Dict): string[] {
  return toList(dict.getArray('Filter')).map((value) => {
    const name = toName(value);
    if (name === null) throw new Error('Filter has an element that is not a name');
    return FILTERS_BY_ABBREVIATION.get(name) ?? decodeName(name);
  });
}
