import type { SlicedTask } from '@/utils/timeSlices';

import { getDataRange } from './fileStream';
import { readFilters } from './filters';
import { inflate } from './inflate';
import { checkLimit, type LimitCounter } from './limits';
import type { PdfDocument } from './pdfDocument';
import { BaseStream, DecodeStream, Lexer, Parser, PredictorStream, Stream } from './pdfjs';
import { toDict, toList } from './pdfObjects';

const READ_LENGTH = 65_536;
const STREAM_SEPARATOR = Uint8Array.of(0x0a);
const PDFJS_FILTERS = new Set(['ASCIIHexDecode', 'ASCII85Decode', 'LZWDecode', 'RunLengthDecode']);

interface DecodedContent {
  /** What could be decoded, with a line feed after each stream. */
  bytes: Uint8Array;
  /** The number of streams that were missing or could not be decoded to their end. */
  failureCount: number;
}

/** Collects decoded bytes, and stops the analysis as soon as they pass the page's limit. */
class ChunkList {
  readonly chunks: Uint8Array[] = [];
  length = 0;

  constructor(private readonly pageBytes: LimitCounter) {}

  append(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.length += chunk.length;
    checkLimit(this.pageBytes.limit, this.pageBytes.total + this.length);
  }
}

function* joinChunks(chunks: Uint8Array[]): SlicedTask<Uint8Array> {
  if (chunks.length === 1 && chunks[0] !== undefined) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    if (offset % READ_LENGTH < chunk.length) yield;
  }
  return bytes;
}

function* drainDecoder(
  decoder: BaseStream,
  output: ChunkList,
  pageBytes: LimitCounter,
): SlicedTask {
  if (!(decoder instanceof DecodeStream)) throw new Error('The filter parameters are invalid');
  while (!decoder.eof) {
    decoder.readBlock();
    checkLimit(pageBytes.limit, pageBytes.total + decoder.bufferLength);
    yield;
  }
  output.append(decoder.buffer.subarray(0, decoder.bufferLength));
}

function* applyFilter(
  filter: string,
  parameters: unknown,
  input: Uint8Array,
  output: ChunkList,
  pageBytes: LimitCounter,
): SlicedTask {
  if (filter === 'FlateDecode') {
    const predictor = toDict(parameters)?.get('Predictor');
    if (typeof predictor !== 'number' || predictor <= 1) {
      return yield* inflate(input, (chunk) => output.append(chunk));
    }
    const inflated = new ChunkList(pageBytes);
    yield* inflate(input, (chunk) => inflated.append(chunk));
    const rows = new Stream(yield* joinChunks(inflated.chunks));
    yield* drainDecoder(new PredictorStream(rows, inflated.length, parameters), output, pageBytes);
  } else if (PDFJS_FILTERS.has(filter)) {
    const parser = new Parser({ lexer: new Lexer(new Stream(STREAM_SEPARATOR)) });
    const decoder = parser.makeFilter(new Stream(input), filter, input.length, parameters);
    yield* drainDecoder(decoder, output, pageBytes);
  } else if (filter === 'Crypt') {
    // Encrypted files are refused, so this is the Identity crypt filter.
    output.append(input);
  } else {
    throw new Error(`Filter ${filter} cannot encode content`);
  }
}

function* readEncodedData(
  document: PdfDocument,
  stream: BaseStream,
  output: ChunkList,
): SlicedTask {
  const { start, end } = getDataRange(stream);
  for (let offset = start; offset < end; offset += READ_LENGTH) {
    output.append(document.bytes.readRange(offset, Math.min(READ_LENGTH, end - offset)));
    yield;
  }
}

/** On failure, `output` keeps what the last filter had decoded. */
function* decodeStream(
  document: PdfDocument,
  stream: unknown,
  output: ChunkList,
  pageBytes: LimitCounter,
): SlicedTask {
  if (!(stream instanceof BaseStream)) throw new Error('The content is not a stream');
  if (stream.dict.has('F')) throw new Error('The content is in an external file');
  const filters = readFilters(stream.dict);
  const parameterList = toList(stream.dict.getArray('DecodeParms'));

  let stage = filters.length === 0 ? output : new ChunkList(pageBytes);
  yield* readEncodedData(document, stream, stage);
  for (const [index, filter] of filters.entries()) {
    if (stage.length === 0) return;
    const input = yield* joinChunks(stage.chunks);
    stage = index === filters.length - 1 ? output : new ChunkList(pageBytes);
    yield* applyFilter(filter, parameterList[index], input, stage, pageBytes);
  }
}

/** Decodes streams, or references to them, as one content stream (ISO 32000, 7.7.3.3). */
export function* decodeContent(
  document: PdfDocument,
  streams: readonly unknown[],
  pageBytes: LimitCounter,
): SlicedTask<DecodedContent> {
  const chunks: Uint8Array[] = [];
  let failureCount = 0;
  for (const stream of streams) {
    const output = new ChunkList(pageBytes);
    try {
      yield* decodeStream(document, document.xref.fetchIfRef(stream), output, pageBytes);
    } catch (error) {
      document.rethrowIfFatal(error);
      failureCount += 1;
    }
    pageBytes.add(output.length);
    for (const chunk of output.chunks) chunks.push(chunk);
    chunks.push(STREAM_SEPARATOR);
  }
  return { bytes: yield* joinChunks(chunks), failureCount };
}
