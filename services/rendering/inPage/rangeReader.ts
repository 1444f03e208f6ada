import { toByteArray } from 'base64-js';

import { MAX_READ_BYTES, type ReadMessage } from '@/services/rendering/bridgeProtocol';

/** Overlaps the bridge's latency without queueing more than a few frames of work in the app. */
const MAX_PENDING_READ_COUNT = 4;

interface Read {
  message: ReadMessage;
  resolve(bytes: Uint8Array): void;
}

/** Unique across readers, so that a late reply for a closed document matches no read. */
let nextReadId = 0;

/** Reads one document's bytes from the app, a few slices at a time. */
export class RangeReader {
  private readonly queuedReads: Read[] = [];
  private readonly pendingReads = new Map<number, Read>();

  constructor(
    readonly documentId: number,
    private readonly send: (message: ReadMessage) => void,
  ) {}

  async readRange(offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    const reads = Array.from({ length: Math.ceil(length / MAX_READ_BYTES) }, async (_, index) => {
      const start = index * MAX_READ_BYTES;
      const end = Math.min(start + MAX_READ_BYTES, length);
      bytes.set(await this.readSlice(offset + start, end - start, length - end), start);
    });
    await Promise.all(reads);
    return bytes;
  }

  receiveBytes(readId: number, base64: string): void {
    this.pendingReads.get(readId)?.resolve(toByteArray(base64));
    this.pendingReads.delete(readId);
    this.sendQueuedReads();
  }

  private readSlice(offset: number, length: number, remainingLength: number): Promise<Uint8Array> {
    const { documentId } = this;
    const readId = nextReadId++;
    return new Promise((resolve) => {
      this.queuedReads.push({
        message: { type: 'read', readId, documentId, offset, length, remainingLength },
        resolve,
      });
      this.sendQueuedReads();
    });
  }

  private sendQueuedReads(): void {
    const freeCount = MAX_PENDING_READ_COUNT - this.pendingReads.size;
    for (const read of this.queuedReads.splice(0, freeCount)) {
      this.pendingReads.set(read.message.readId, read);
      this.send(read.message);
    }
  }
}
