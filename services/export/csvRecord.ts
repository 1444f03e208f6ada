const FORMULA_START = /^[=+\-@\t\r]/;
const NEEDS_QUOTES = /[",\r\n]/;

/** Formats one RFC 4180 field. An apostrophe keeps a spreadsheet from running it as a formula. */
function formatCsvField(text: string): string {
  const guardedText = FORMULA_START.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(guardedText) ? `"${guardedText.replace(/"/g, '""')}"` : guardedText;
}

export function formatCsvRecord(fields: readonly string[]): string {
  return `${fields.map(formatCsvField).join(',')}\r\n`;
}
