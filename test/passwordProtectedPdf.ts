import { PdfBuilder } from './pdfBuilder';

/** Returns a PDF whose `/U` entry does not match the empty password. */
export function createPasswordProtectedPdf(): Uint8Array {
  const builder = new PdfBuilder();
  builder.addPage({ content: '' });
  const hash = `<${'ab'.repeat(32)}>`;
  const ref = builder.addObject(`<< /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`);
  return builder.build({ trailerEntries: `/Encrypt ${ref} /ID [<01> <01>]` });
}
