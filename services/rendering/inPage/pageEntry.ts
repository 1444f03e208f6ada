/** The entry point of the renderer page, and its side of the bridge. */
import './polyfills';

import { toByteArray } from 'base64-js';

import {
  appMessageSchema,
  MAX_READ_BYTES,
  type PageMessage,
  type RenderCommand,
} from '@/services/rendering/bridgeProtocol';

import { RegionRenderer } from './regionRenderer';

/** Injected by the host. */
declare const ReactNativeWebView: { postMessage(text: string): void };

/** Overlaps the bridge's latency without queueing more than a few frames of work in the app. */
const MAX_PENDING_READ_COUNT = 4;

const renderer = new RegionRenderer();
const pendingReads = new Map<number, (bytes: Uint8Array) => void>();
const queuedReads: (() => void)[] = [];
let nextReadId = 0;

function send(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function sendFailure(error: unknown): void {
  send({ type: 'failed', reason: String(error) });
}

function sendQueuedReads(): void {
  while (pendingReads.size < MAX_PENDING_READ_COUNT && queuedReads.length > 0) {
    queuedReads.shift()?.();
  }
}

function readSlice(documentId: number, offset: number, length: number): Promise<Uint8Array> {
  return new Promise((resolve) => {
    queuedReads.push(() => {
      const readId = nextReadId++;
      pendingReads.set(readId, resolve);
      send({ type: 'read', readId, documentId, offset, length });
    });
    sendQueuedReads();
  });
}

async function readRange(documentId: number, offset: number, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  const reads = Array.from({ length: Math.ceil(length / MAX_READ_BYTES) }, async (_, index) => {
    const start = index * MAX_READ_BYTES;
    const sliceLength = Math.min(MAX_READ_BYTES, length - start);
    bytes.set(await readSlice(documentId, offset + start, sliceLength), start);
  });
  await Promise.all(reads);
  return bytes;
}

let currentDocumentId: number | undefined;

async function runCommand(command: RenderCommand): Promise<void> {
  if (command.documentId !== currentDocumentId) {
    // The app does not answer the reads of a document that it has closed.
    pendingReads.clear();
    queuedReads.length = 0;
    currentDocumentId = command.documentId;
  }
  const jpegBase64 = await renderer.renderRegion(command, (offset, length) =>
    readRange(command.documentId, offset, length),
  );
  send({ type: 'rendered', jpegBase64 });
}

async function handleMessage(text: string): Promise<void> {
  const message = appMessageSchema.parse(JSON.parse(text));
  if (message.type === 'render') return runCommand(message);
  pendingReads.get(message.readId)?.(toByteArray(message.base64));
  pendingReads.delete(message.readId);
  sendQueuedReads();
}

// iOS dispatches to the window and Android to the document. The capture phase sees both.
window.addEventListener('message', ({ data }) => void handleMessage(data).catch(sendFailure), {
  capture: true,
});
