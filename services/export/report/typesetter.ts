import { type PDFDocument, type PDFFont, StandardFonts } from 'pdf-lib/cjs';

import {
  loadFontkit,
  needsUnicodeFont,
  normalizeText,
  REPLACEMENT_CHARACTER,
} from '@/services/export/printableText';
import type { ReportFontLoader } from '@/services/platform';

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
}

/** One line of text, encoded and measured. */
export interface TextLine {
  style: TextStyle;
  fontName: FontName;
  /** The character codes, as the body of a PDF literal string. */
  codes: string;
  width: number;
}

type FontName = 'Regular' | 'Bold' | 'Unicode';

interface Glyph {
  code: string;
  /** At a font size of 1. */
  width: number;
}

/** A literal string is half as long as a hexadecimal one, and compression dominates build time. */
function escapeBytes(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes).replace(
    /[()\\\r\n]/g,
    (character) => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

/** Caches each character: pdf-lib's own measuring is slow, and kerns text that it draws unkerned. */
class GlyphTable {
  private readonly glyphs = new Map<string, Glyph>();
  private readonly codePoints: Set<number>;

  constructor(
    readonly fontName: FontName,
    readonly font: PDFFont,
  ) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  getGlyph(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (glyph === undefined) {
      const isSupported = this.codePoints.has(character.codePointAt(0) ?? 0);
      const text = isSupported ? character : REPLACEMENT_CHARACTER;
      glyph = {
        code: escapeBytes(this.font.encodeText(text).asBytes()),
        width: this.font.widthOfTextAtSize(text, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}

/** Chooses a font for each text, and breaks it into lines. */
export class Typesetter {
  private readonly regularTable: GlyphTable;
  private readonly boldTable: GlyphTable;
  private unicodeTable: GlyphTable | null = null;

  constructor(
    private readonly document: PDFDocument,
    private readonly loadReportFont: ReportFontLoader,
  ) {
    const embedFont = (name: StandardFonts) => document.embedStandardFont(name);
    this.regularTable = new GlyphTable('Regular', embedFont(StandardFonts.Helvetica));
    this.boldTable = new GlyphTable('Bold', embedFont(StandardFonts.HelveticaBold));
  }

  /** Loads the Unicode font if one of `texts` needs it. Call before typesetting a user's text. */
  async loadFontFor(texts: readonly string[]): Promise<void> {
    if (this.unicodeTable || !texts.some((text) => needsUnicodeFont(normalizeText(text)))) return;
    this.document.registerFontkit(loadFontkit());
    // Not subset: fontkit corrupts the glyph offsets of this font, and most letters go blank.
    const font = await this.document.embedFont(await this.loadReportFont(), { subset: false });
    this.unicodeTable = new GlyphTable('Unicode', font);
  }

  listFonts(): { fontName: FontName; font: PDFFont }[] {
    return [this.regularTable, this.boldTable, ...(this.unicodeTable ? [this.unicodeTable] : [])];
  }

  createLine(text: string, style: TextStyle): TextLine {
    const normalizedText = normalizeText(text);
    return encodeLine(normalizedText, style, this.selectTable(normalizedText, style));
  }

  /** Breaks at spaces, and inside a word that is too long. Text past the last line becomes "…". */
  wrapText(text: string, style: TextStyle, maxWidth: number, maxLineCount = Infinity): TextLine[] {
    let remainder = normalizeText(text);
    const table = this.selectTable(remainder, style);
    const wholeLine = encodeLine(remainder, style, table);
    if (wholeLine.width <= maxWidth) return [wholeLine];

    const lines: TextLine[] = [];
    do {
      let length = findLineBreak(remainder, table, maxWidth / style.size);
      const isTruncated = length < remainder.length && lines.length + 1 === maxLineCount;
      if (isTruncated) {
        length = findLineBreak(remainder, table, maxWidth / style.size - table.getGlyph('…').width);
      }
      const lineText = remainder.slice(0, length).trimEnd();
      lines.push(encodeLine(isTruncated ? `${lineText}…` : lineText, style, table));
      remainder = remainder.slice(length).trimStart();
    } while (remainder !== '' && lines.length < maxLineCount);
    return lines;
  }

  private selectTable(normalizedText: string, style: TextStyle): GlyphTable {
    if (!needsUnicodeFont(normalizedText)) return style.isBold ? this.boldTable : this.regularTable;
    if (this.unicodeTable) return this.unicodeTable;
    throw new Error(`selectTable: loadFontFor was not called for text "${normalizedText}"`);
  }
}

function encodeLine(text: string, style: TextStyle, table: GlyphTable): TextLine {
  let codes = '';
  let width = 0;
  for (const character of text) {
    const glyph = table.getGlyph(character);
    codes += glyph.code;
    width += glyph.width;
  }
  return { style, fontName: table.fontName, codes, width: width * style.size };
}

/** Returns the length of the first line of `text`, which holds at least one character. */
function findLineBreak(text: string, table: GlyphTable, maxWidthEm: number): number {
  let length = 0;
  let lengthAtLastSpace = 0;
  let lengthAtLastHyphen = 0;
  let width = 0;
  for (const character of text) {
    if (character === ' ') lengthAtLastSpace = length;
    width += table.getGlyph(character).width;
    if (width > maxWidthEm && length > 0) return lengthAtLastSpace || lengthAtLastHyphen || length;
    length += character.length;
    if (character === '-' || character === '_') lengthAtLastHyphen = length;
  }
  return length;
}
