/** Changes to a built PDF: damage, incremental updates and encryption. */
import { createHash } from 'node:crypto';

import { strFromU8, zlibSync } from 'fflate';

import { concatenateBytes, PdfBuilder } from './pdfBuilder';

export function replaceText(
  pdf: Uint8Array,
  pattern: string | RegExp,
  replacement: string,
): Uint8Array {
  const text = strFromU8(pdf, true);
  const result = text.replace(pattern, replacement);
  if (result === text) throw new Error(`replaceText: ${pattern} does not occur`);
  return concatenateBytes([result]);
}

function readXrefOffset(pdf: Uint8Array): number {
  const text = strFromU8(pdf, true);
  return parseInt(text.slice(text.lastIndexOf('startxref') + 'startxref'.length), 10);
}

/** Appends a revision that replaces one object, with a cross-reference table. */
export function appendUpdate(pdf: Uint8Array, ref: string, body: string): Uint8Array {
  const objectNumber = parseInt(ref, 10);
  const object = `${objectNumber} 0 obj\n${body}\nendobj\n`;
  return concatenateBytes([
    pdf,
    object,
    `xref\n${objectNumber} 1\n${String(pdf.length).padStart(10, '0')} 00000 n \n`,
    `trailer\n<< /Size 1000 /Root 1 0 R /Prev ${readXrefOffset(pdf)} >>\n`,
    `startxref\n${pdf.length + object.length}\n%%EOF\n`,
  ]);
}

function encodeXrefEntry(type: number, value: number): Uint8Array {
  return Uint8Array.of(type, value >> 16, value >> 8, value, 0);
}

/** Appends a revision that replaces one object, inside object stream `streamNumber`. */
export function appendCompressedUpdate(
  pdf: Uint8Array,
  ref: string,
  body: string,
  streamNumber: number,
  compress: (data: Uint8Array) => Uint8Array = zlibSync,
): Uint8Array {
  const objectNumber = parseInt(ref, 10);
  const header = `${objectNumber} 0 `;
  const data = compress(concatenateBytes([header, body]));
  const objectStream = concatenateBytes([
    `${streamNumber} 0 obj\n<< /Type /ObjStm /N 1 /First ${header.length} `,
    `/Filter /FlateDecode /Length ${data.length} >>\nstream\n`,
    data,
    '\nendstream\nendobj\n',
  ]);
  return concatenateBytes([
    pdf,
    objectStream,
    `${streamNumber + 1} 0 obj\n<< /Type /XRef /Size 1000 /Root 1 0 R /W [1 3 1] /Length 10 `,
    `/Index [${objectNumber} 1 ${streamNumber} 1] /Prev ${readXrefOffset(pdf)} >>\nstream\n`,
    encodeXrefEntry(2, streamNumber),
    encodeXrefEntry(1, pdf.length),
    `\nendstream\nendobj\nstartxref\n${pdf.length + objectStream.length}\n%%EOF\n`,
  ]);
}

/** Builds a blank page under AES-256. `userPassword` opens it in revision 5, and nothing in 6. */
export function buildEncryptedPdf(userPassword: string, revision: 5 | 6 = 5): Uint8Array {
  const salt = '12345678';
  const hash = createHash('sha256')
    .update(userPassword + salt)
    .digest('hex');
  const key = `<${hash}${Buffer.from(salt + salt).toString('hex')}>`;
  const builder = new PdfBuilder();
  builder.addPageDictionary('');
  const encrypt = builder.addObject(
    `<< /Filter /Standard /V 5 /R ${revision} /Length 256 /P -4 /U ${key} /O ${key} ` +
      `/UE <${hash}> /OE <${hash}> /Perms <${hash}> /StmF /StdCF /StrF /StdCF ` +
      '/CF << /StdCF << /CFM /AESV3 >> >> >>',
  );
  return builder.build({ trailerEntries: `/Encrypt ${encrypt} /ID [<00> <00>]` });
}
