import { Asset } from 'expo-asset';

import type { FileDirectory } from '@/services/platform';
import type { OpenChannel } from '@/services/rendering/bridgeProtocol';
import { createPageRenderer } from '@/services/rendering/createPageRenderer';
import type { CacheDirectory } from '@/services/rendering/imageCache';
import type { PageRenderer } from '@/services/rendering/pageRenderer';
import { createMemoryByteSource } from '@/test/memoryByteSource';

/** Runs the phone's renderer page in a hidden iframe, in place of a WebView. */
const openIframeChannel: OpenChannel = (listener) => {
  const iframe = document.createElement('iframe');
  iframe.hidden = true;
  iframe.src = Asset.fromModule(require('@/assets/generated/renderer.html')).uri;
  iframe.onload = () => {
    if (iframe.contentWindow === null) return;
    Object.assign(iframe.contentWindow, {
      ReactNativeWebView: { postMessage: listener.onMessage },
    });
    listener.onLoad();
  };
  document.body.append(iframe);
  return {
    send: (text) => iframe.contentWindow?.postMessage(text),
    close: () => iframe.remove(),
  };
};

/** Holds files as object URLs until the tab closes. */
function createObjectUrlDirectory(): CacheDirectory {
  const files = new Map<string, { blob: Blob; uri: string }>();
  function getFile(name: string) {
    const file = files.get(name);
    if (file === undefined) throw new Error(`getFile: no file named ${name}`);
    return file;
  }

  return {
    async createFile(name) {
      const parts: BlobPart[] = [];
      return {
        append: (bytes) => parts.push(bytes.slice()),
        close() {
          const blob = new Blob(parts, { type: 'image/jpeg' });
          files.set(name, { blob, uri: URL.createObjectURL(blob) });
        },
      };
    },
    openFile: async (name) =>
      createMemoryByteSource(new Uint8Array(await getFile(name).blob.arrayBuffer())),
    listFiles: async () =>
      [...files].map(([name, { blob }]) => ({ name, sizeBytes: blob.size, modifiedAtMs: 0 })),
    async deleteFile(name) {
      if (files.has(name)) URL.revokeObjectURL(getFile(name).uri);
      files.delete(name);
    },
    getFileUri: (name) => getFile(name).uri,
  };
}

export function createBrowserPageRenderer({
  sourceFiles,
}: {
  sourceFiles: FileDirectory;
}): PageRenderer {
  return createPageRenderer({
    openChannel: openIframeChannel,
    sourceFiles,
    cacheFiles: createObjectUrlDirectory(),
  });
}
