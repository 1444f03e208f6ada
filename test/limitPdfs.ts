/** PDFs that come up to, or pass, each of the reader's limits. */
import { constants, deflateRawSync } from 'node:zlib';

import { concatenateBytes, PdfBuilder } from './pdfBuilder';

const MEGABYTE = 1_000_000;

/** Each form paints the next one `fanOut` times. The innermost one paints `content`. */
export function buildNestedForms(depth: number, fanOut: number, content = '/X Do'): Uint8Array {
  const builder = new PdfBuilder();
  let resources = `/XObject << /X ${builder.addImage({ width: 10, height: 10 })} >>`;
  for (let level = depth; level > 0; level--) {
    const form = { content: level === depth ? content : '/X Do '.repeat(fanOut), resources };
    resources = `/XObject << /X ${builder.addForm(form)} >>`;
  }
  builder.addPage({ content: '/X Do', resources });
  return builder.build();
}

/** The page repeats `operators`, in which /X is an image. */
export function buildRepeatedContent(operators: string, count: number): Uint8Array {
  const builder = new PdfBuilder();
  const resources = `/XObject << /X ${builder.addImage({ width: 10, height: 10 })} >>`;
  builder.addPage({ content: `${operators}\n`.repeat(count), resources });
  return builder.build();
}

/** Returns zlib data, without a checksum, that inflates to spaces. */
export function createCompressedSpaces(megabyteCount: number): Uint8Array {
  const spaces = Buffer.alloc(MEGABYTE, ' ');
  const block = deflateRawSync(spaces, { finishFlush: constants.Z_FULL_FLUSH });
  const blocks = new Array<Uint8Array>(megabyteCount).fill(block);
  return concatenateBytes(['\x78\x9c', ...blocks, deflateRawSync('')]);
}

export function buildDecompressionBomb(megabyteCount: number): Uint8Array {
  const builder = new PdfBuilder();
  const contents = builder.addStream('/Filter /FlateDecode', createCompressedSpaces(megabyteCount));
  builder.addPageDictionary(`/Contents ${contents}`);
  return builder.build();
}
