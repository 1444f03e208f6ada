import { fromByteArray, toByteArray } from 'base64-js';

import type { FileDirectory, OpenFile } from '@/services/platform';

import {
  type AppMessage,
  MAX_EDGE_PIXELS,
  type OpenChannel,
  type PageMessage,
  pageMessageSchema,
  type ReadMessage,
  type RenderCommand,
  type RendererChannel,
} from './bridgeProtocol';
import { type PageImageRequest, RenderError, toRenderError, WHOLE_PAGE } from './pageRenderer';

export const RENDER_TIMEOUT_MS = 45_000;
/** The most file bytes that one render may read. A damaged xref makes pdf.js read the whole file. */
export const RENDER_BYTE_BUDGET = 96_000_000;
/**
 * pdf.js keeps every byte that it has read, so a document is reopened past this total. With less
 * than the budget, a file whose pages share all their images would be reread for every render.
 */
const MAX_RETAINED_BYTES = RENDER_BYTE_BUDGET;
/** An unused page is destroyed after this long, to release its memory. */
export const IDLE_TIMEOUT_MS = 60_000;

interface OpenDocument {
  id: number;
  storedFileName: string;
  file: OpenFile;
  readByteCount: number;
}

interface ActiveRender {
  command: RenderCommand;
  readByteCount: number;
  resolve(jpegBytes: Uint8Array): void;
  reject(error: Error): void;
}

/** The app's side of the bridge. It runs one render at a time, and starts the page on demand. */
export class BridgeClient {
  private page: { channel: RendererChannel; isLoaded: boolean } | null = null;
  private document: OpenDocument | null = null;
  private activeRender: ActiveRender | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextDocumentId = 0;

  constructor(
    private readonly openChannel: OpenChannel,
    private readonly sourceFiles: Pick<FileDirectory, 'openFile'>,
  ) {}

  /** The file that the page has open. */
  get storedFileName(): string | undefined {
    return this.document?.storedFileName;
  }

  /** Resolves to JPEG data. Rejects with `RenderError`, or with the error passed to `stop`. */
  async renderJpeg(request: PageImageRequest): Promise<Uint8Array> {
    const { id, file } = await this.openDocument(request.storedFileName);
    const command: RenderCommand = {
      type: 'render',
      fileKey: request.storedFileName,
      documentId: id,
      byteLength: file.byteLength,
      pageIndex: request.pageIndex,
      region: request.region ?? WHOLE_PAGE,
      maxEdgePixels: Math.min(Math.ceil(request.maxEdgePixels), MAX_EDGE_PIXELS),
    };
    return new Promise((resolve, reject) => {
      this.activeRender = { command, readByteCount: 0, resolve, reject };
      this.scheduleStop(RENDER_TIMEOUT_MS);
      this.page ??= this.startPage();
      if (this.page.isLoaded) this.send(command);
    });
  }

  /** Destroys the page and rejects the active render with `error`. The next render restarts it. */
  stop(error: Error): void {
    clearTimeout(this.timer);
    this.activeRender?.reject(error);
    this.activeRender = null;
    this.page?.channel.close();
    this.page = null;
    this.document?.file.close();
    this.document = null;
  }

  private scheduleStop(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.stop(new RenderError('timeout', `renderJpeg: no result after ${delayMs} ms`)),
      delayMs,
    );
  }

  private async openDocument(storedFileName: string): Promise<OpenDocument> {
    const { document } = this;
    const isOpen = document?.storedFileName === storedFileName;
    if (isOpen && document.readByteCount <= MAX_RETAINED_BYTES) return document;

    const file = await this.sourceFiles.openFile(storedFileName).catch((cause: unknown) => {
      throw new RenderError('sourceMissing', `openFile: cannot open ${storedFileName}`, { cause });
    });
    this.document?.file.close();
    this.document = { id: this.nextDocumentId++, storedFileName, file, readByteCount: 0 };
    return this.document;
  }

  private startPage() {
    // A destroyed page can still deliver events, which must not reach its successor.
    const isCurrent = () => this.page === page;
    const page: NonNullable<BridgeClient['page']> = {
      isLoaded: false,
      channel: this.openChannel({
        onLoad: () => {
          if (!isCurrent() || page.isLoaded) return;
          page.isLoaded = true;
          if (this.activeRender) this.send(this.activeRender.command);
        },
        onMessage: (text) => {
          if (!isCurrent()) return;
          try {
            this.handleMessage(pageMessageSchema.parse(JSON.parse(text)));
          } catch (error) {
            this.stop(toRenderError(error));
          }
        },
        onTerminate: (reason) => {
          if (isCurrent()) this.stop(new RenderError('processTerminated', reason));
        },
      }),
    };
    return page;
  }

  private send(message: AppMessage): void {
    this.page?.channel.send(JSON.stringify(message));
  }

  private handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'read':
        return this.serveRead(message);
      case 'rendered':
        this.activeRender?.resolve(toByteArray(message.jpegBase64));
        this.activeRender = null;
        return this.scheduleStop(IDLE_TIMEOUT_MS);
      case 'failed':
        throw new RenderError('renderFailed', message.reason);
    }
  }

  private serveRead({ readId, documentId, offset, length, remainingLength }: ReadMessage): void {
    const { document, activeRender } = this;
    if (document?.id !== documentId) return;
    document.readByteCount += length;
    if (activeRender) {
      activeRender.readByteCount += length;
      const neededByteCount = activeRender.readByteCount + remainingLength;
      if (neededByteCount > RENDER_BYTE_BUDGET) {
        throw new RenderError(
          'byteBudgetExceeded',
          `renderJpeg: neededByteCount ${neededByteCount} exceeds ${RENDER_BYTE_BUDGET}`,
        );
      }
    }
    const base64 = fromByteArray(document.file.readRange(offset, length));
    this.send({ type: 'bytes', readId, base64 });
  }
}
