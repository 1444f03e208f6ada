/** The entry point of the renderer page's worker. */
import './polyfills';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { toByteArray } from 'base64-js';

/** Base64 decoders, fonts, CMaps and ICC profiles by path. The build script defines it. */
declare const BUNDLED_RESOURCES: Record<string, string>;

function readResource(path: string): Uint8Array<ArrayBuffer> {
  const base64 = BUNDLED_RESOURCES[path];
  if (base64 === undefined) throw new Error(`readResource: path ${path} is not bundled`);
  return new Uint8Array(toByteArray(base64));
}

/** The part of a synchronous `XMLHttpRequest` that pdf.js uses to load color management. */
class ResourceRequest {
  response: ArrayBuffer | null = null;

  open(_method: string, path: string): void {
    this.response = readResource(path).buffer;
  }

  send(): void {}
}

// pdf.js applies ICC profiles only if the worker loads its own resources, through these two
// globals. Their replacements read from memory, so the page's policy can forbid every connection.
Object.assign(globalThis, {
  fetch: async (path: string) => new Response(readResource(path)),
  XMLHttpRequest: ResourceRequest,
});
