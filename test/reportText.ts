import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  type PDFFont,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFString,
  StandardFonts,
} from 'pdf-lib/cjs';

import { saveExportableAudit } from './exportableAudit';

const TEXT_OPERATORS = /\/(\w+) [\d.]+ Tf|\(([^)]*)\)Tj/g;
const UNICODE_MAPPINGS = /<(\w{4})> <(\w+)>/g;

function decodeStream(stream: PDFObject | undefined): string {
  if (!(stream instanceof PDFRawStream)) return '';
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

/** Maps the two-digit codes of the standard fonts and the four-digit codes of the Unicode font. */
function mapCodesToText(standardFont: PDFFont, unicodeFont?: PDFDict): Map<string, string> {
  const texts = new Map<string, string>();
  for (const codePoint of standardFont.getCharacterSet()) {
    const text = String.fromCodePoint(codePoint);
    texts.set(standardFont.encodeText(text).asString(), text);
  }
  const toUnicode = decodeStream(unicodeFont?.lookup(PDFName.of('ToUnicode')));
  for (const [, code = '', text = ''] of toUnicode.matchAll(UNICODE_MAPPINGS)) {
    texts.set(code, Buffer.from(text, 'hex').swap16().toString('utf16le'));
  }
  return texts;
}

/** Returns the lines of text on each page of a report, in drawing order. */
export async function readReportPages(bytes: Uint8Array): Promise<string[][]> {
  const document = await PDFDocument.load(new Uint8Array(bytes));
  const fonts = document.getPage(0).node.Resources()?.lookup(PDFName.Font, PDFDict);
  const texts = mapCodesToText(
    document.embedStandardFont(StandardFonts.Helvetica),
    fonts?.lookupMaybe(PDFName.of('Unicode'), PDFDict),
  );
  return document.getPages().map(({ node }) => {
    const streamRefs = node.lookup(PDFName.Contents, PDFArray).asArray();
    const content = streamRefs.map((ref) => decodeStream(document.context.lookup(ref))).join('\n');
    const lines: string[] = [];
    let codePattern = /../g;
    for (const [, fontName, literal = ''] of content.matchAll(TEXT_OPERATORS)) {
      if (fontName) {
        codePattern = fontName === 'Unicode' ? /..../g : /../g;
      } else {
        const hexCodes = Buffer.from(PDFString.of(literal).asBytes()).toString('hex').toUpperCase();
        lines.push(hexCodes.replace(codePattern, (code) => texts.get(code) ?? ''));
      }
    }
    return lines;
  });
}

/** Saves and exports an audit, and returns the lines of text on each page of its report. */
export async function exportReportPages(
  ...audit: Parameters<typeof saveExportableAudit>
): Promise<string[][]> {
  const { exportBytes } = await saveExportableAudit(...audit);
  return readReportPages(await exportBytes('pdf'));
}
