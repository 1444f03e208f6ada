import { BLOCK_LENGTH, type BlockCache } from './blockCache';
import { BaseStream, type Dict } from './pdfjs';

const NO_BYTES = new Uint8Array(0);

export interface ByteRange {
  start: number;
  end: number;
}

export interface PdfFile {
  blocks: BlockCache;
  /** Where each stream's encoded data lies. pdf.js hides that behind its decoders. */
  dataRanges: WeakMap<Dict, ByteRange>;
}

/** A pdf.js stream over part of a file. pdf.js's own `ChunkedStream` allocates the whole file. */
export class FileStream extends BaseStream {
  private block: Uint8Array = NO_BYTES;
  private blockStart = 0;
  private blockEnd = 0;

  constructor(
    private readonly file: PdfFile,
    readonly start: number,
    readonly end: number,
  ) {
    super();
    this.pos = start;
  }

  get length(): number {
    return this.end - this.start;
  }

  get isEmpty(): boolean {
    return this.length === 0;
  }

  override getByte(): number {
    const position = this.pos;
    if (position >= this.blockEnd || position < this.blockStart) {
      if (position < 0 || position >= this.end) return -1;
      this.blockStart = position - (position % BLOCK_LENGTH);
      this.block = this.file.blocks.getBlock(this.blockStart);
      this.blockEnd = Math.min(this.blockStart + BLOCK_LENGTH, this.end);
    }
    this.pos = position + 1;
    return this.block[position - this.blockStart] ?? -1;
  }

  override getBytes(length?: number): Uint8Array {
    const start = this.pos;
    const end = length ? Math.min(start + length, this.end) : this.end;
    if (start < 0 || end <= start) return NO_BYTES;
    this.pos = end;
    return this.file.blocks.readRange(start, end - start);
  }

  override reset(): void {
    this.pos = this.start;
  }

  override makeSubStream(start: number, length?: number, dict?: Dict | null): FileStream {
    const { byteLength } = this.file.blocks;
    const end = length === undefined ? byteLength : Math.min(start + length, byteLength);
    const stream = new FileStream(this.file, start, end);
    if (dict) {
      stream.dict = dict;
      this.file.dataRanges.set(dict, { start, end });
    }
    return stream;
  }
}
