import { fromByteArray } from 'base64-js';

import {
  type AppMessage,
  appMessageSchema,
  type ChannelListener,
  type OpenChannel,
  type PageMessage,
  type ReadMessage,
  type RendererChannel,
} from '@/services/rendering/bridgeProtocol';

/** Stands in for one instance of the renderer page. A test decides what it answers. */
export class FakeRendererPage implements RendererChannel {
  readonly messages: AppMessage[] = [];
  isClosed = false;

  constructor(readonly listener: ChannelListener) {
    void Promise.resolve().then(listener.onLoad);
  }

  get commands() {
    return this.messages.filter((message) => message.type === 'render');
  }

  send(text: string): void {
    this.messages.push(appMessageSchema.parse(JSON.parse(text)));
  }

  close(): void {
    this.isClosed = true;
  }

  postMessage(message: PageMessage): void {
    this.listener.onMessage(JSON.stringify(message));
  }

  requestBytes(fields: Partial<ReadMessage>): void {
    const documentId = this.commands.at(-1)?.documentId ?? 0;
    const defaults = { readId: 0, documentId, offset: 0, length: 1, remainingLength: 0 };
    this.postMessage({ type: 'read', ...defaults, ...fields });
  }

  finishRender(jpegBytes: Uint8Array = Uint8Array.of(0xff, 0xd8)): void {
    this.postMessage({ type: 'rendered', jpegBase64: fromByteArray(jpegBytes) });
  }
}

export function createFakeRendererHost() {
  const pages: FakeRendererPage[] = [];
  const openChannel: OpenChannel = (listener) => {
    const page = new FakeRendererPage(listener);
    pages.push(page);
    return page;
  };

  /** Lets pending promises settle, and returns the newest page. Needs Jest's fake timers. */
  async function waitForPage(): Promise<FakeRendererPage> {
    await jest.advanceTimersByTimeAsync(0);
    const page = pages.at(-1);
    if (page === undefined) throw new Error('waitForPage: openChannel was not called');
    return page;
  }

  return { pages, openChannel, waitForPage };
}
