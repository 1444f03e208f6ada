/** Accents, and Arabic madda and hamza. Vowel signs, as in Devanagari and Thai, are letters. */
const DIACRITICAL_MARKS = /(?=\p{Diacritic})\p{Mark}|[\u0653-\u0655]/gu;

/** Letters that Unicode does not decompose, and punctuation that phone keyboards substitute. */
const BASE_CHARACTERS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ð: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Ŧ: 'T',
  Þ: 'TH',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Folds case, accents and spacing. Stored in `search_key`, so a change needs a migration. */
export function createSearchKey(text: string): string {
  // Lowercase turns ẞ into ß. Uppercase then unites ß with ss, ς with σ, and ı with i.
  const letters = text.normalize('NFKD').replace(DIACRITICAL_MARKS, '').toLowerCase().toUpperCase();
  return Array.from(letters, (character) => BASE_CHARACTERS[character] ?? character)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Prefixes each number with its digit count, so that binary order is natural order: "Im2" gives
 * "im012" and "Im10" gives "im0210". Stored in `name_key`, so a change needs a migration.
 */
export function createNaturalSortKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
}
