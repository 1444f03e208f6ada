/** The entry point of the renderer page, and its side of the bridge. */
import './polyfills';

import { appMessageSchema, type PageMessage } from '@/services/rendering/bridgeProtocol';

import { RangeReader } from './rangeReader';
import { RegionRenderer } from './regionRenderer';

/** Injected by the host. */
declare const ReactNativeWebView: { postMessage(text: string): void };

const renderer = new RegionRenderer();
let reader: RangeReader | undefined;

function send(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function handleMessage(text: string): Promise<void> {
  const message = appMessageSchema.parse(JSON.parse(text));
  if (message.type === 'bytes') return reader?.receiveBytes(message.readId, message.base64);
  if (reader?.documentId !== message.documentId) reader = new RangeReader(message.documentId, send);
  send({ type: 'rendered', jpegBase64: await renderer.renderRegion(message, reader) });
}

// iOS dispatches to the window and Android to the document. The capture phase sees both.
window.addEventListener(
  'message',
  ({ data }) => {
    handleMessage(data).catch((error: unknown) => send({ type: 'failed', reason: String(error) }));
  },
  { capture: true },
);
