import type { ByteSource } from '@/services/platform';

export const BLOCK_LENGTH = 4096;
const MAX_BLOCK_COUNT = 256;

/** Serves the many small reads of a parser from a bounded set of aligned blocks. */
export class BlockCache implements ByteSource {
  readonly byteLength: number;
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(private readonly source: ByteSource) {
    this.byteLength = source.byteLength;
  }

  /** `blockStart` is a multiple of `BLOCK_LENGTH`. */
  getBlock(blockStart: number): Uint8Array {
    let block = this.blocks.get(blockStart);
    if (block === undefined) {
      if (this.blocks.size === MAX_BLOCK_COUNT) this.blocks.clear();
      const length = Math.min(BLOCK_LENGTH, this.byteLength - blockStart);
      block = this.source.readRange(blockStart, length);
      this.blocks.set(blockStart, block);
    }
    return block;
  }

  /** Reads from the source unless the range lies inside one cached block. */
  readRange(offset: number, length: number): Uint8Array {
    const start = offset % BLOCK_LENGTH;
    const block = this.blocks.get(offset - start);
    return block !== undefined && start + length <= block.length
      ? block.subarray(start, start + length)
      : this.source.readRange(offset, length);
  }
}
