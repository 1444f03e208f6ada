import type { PlacementFacts } from '@/domain/placement';

/** Printed for a character that no font of the report has. */
export const REPLACEMENT_CHARACTER = '□';

/** Anything outside WinAnsiEncoding, the character set of the standard fonts. */
const NON_STANDARD_CHARACTER = /[^\x20-\x7E\xA0-\xFF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/;
const NON_ASCII_CHARACTER = /[^\x20-\x7E]/;
/** Soft hyphen, zero-width and direction marks, variation selectors and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\xAD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;

/** Composes accents, drops invisible characters and turns all white space into spaces. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text;
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s/g, ' ').normalize('NFC');
}

export function needsUnicodeFont(normalizedText: string): boolean {
  return NON_STANDARD_CHARACTER.test(normalizedText);
}

/** Returns the texts of `placement` that come from the PDF and so may be in any script. */
export function listPlacementTexts(placement: PlacementFacts): string[] {
  return [placement.resourceName, placement.colorSpace, ...placement.filters];
}

/** Required on first use, so that only text outside the standard fonts evaluates fontkit. */
export function loadFontkit() {
  const { fontkit }: typeof import('./fontkit') = require('./fontkit');
  return fontkit;
}
