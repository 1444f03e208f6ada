import { BLOCK_LENGTH, type BlockCache } from './blockCache';
import { BaseStream, type Dict } from './pdfjs';

const NO_BYTES = new Uint8Array(0);

export class ByteRange {
  constructor(
    readonly start: number,
    readonly end: number,
  ) {}
}

/** The dictionary key under which a stream's encoded data is kept. No PDF name can spell it. */
const DATA_KEY = '\u0100data';

/** Returns where a stream's encoded data lies in the file. pdf.js hides that behind decoders. */
export function getDataRange(stream: BaseStream): ByteRange {
  const data = stream.dict.getRaw(DATA_KEY);
  if (!(data instanceof ByteRange)) throw new Error('The stream lies inside an object stream');
  return data;
}

/** A pdf.js stream over part of a file. pdf.js's own `ChunkedStream` allocates the whole file. */
export class FileStream extends BaseStream {
  private block: Uint8Array = NO_BYTES;
  private blockStart = 0;
  private blockEnd = 0;

  constructor(
    private readonly blocks: BlockCache,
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
      this.block = this.blocks.getBlock(this.blockStart);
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
    return this.blocks.readRange(start, end - start);
  }

  override reset(): void {
    this.pos = this.start;
  }

  override makeSubStream(start: number, length?: number, dict?: Dict | null): FileStream {
    const { byteLength } = this.blocks;
    const end = length === undefined ? byteLength : Math.min(start + length, byteLength);
    const stream = new FileStream(this.blocks, start, end);
    if (dict) {
      stream.dict = dict;
      dict.set(DATA_KEY, new ByteRange(start, end));
    }
    return stream;
  }
}
