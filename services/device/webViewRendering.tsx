import { Asset } from 'expo-asset';
import { type ComponentProps, createRef } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';

import type { AppServices } from '@/services/appServices';
import type { FileDirectory } from '@/services/platform';
import type { OpenChannel } from '@/services/rendering/bridgeProtocol';
import { createPageRenderer } from '@/services/rendering/createPageRenderer';

import { RendererWebView } from './RendererWebView';

interface WebViewInstance {
  /** A WebView whose process has ended cannot be reused, so each channel mounts a new one. */
  key: number;
  props: ComponentProps<typeof RendererWebView>;
}

/** Copies the asset out of the APK, or from the development server, if it is not yet a file. */
async function loadPageUri(): Promise<string> {
  const asset = Asset.fromModule(require('@/assets/generated/renderer.html'));
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('loadPageUri: downloadAsync left localUri null');
  return localUri;
}

export function createWebViewRendering(directories: {
  sourceFiles: FileDirectory;
  cacheFiles: FileDirectory;
}): Pick<AppServices, 'pageRenderer' | 'RendererHost'> {
  const useHostStore = create<{ instance: WebViewInstance | null }>(() => ({ instance: null }));
  let nextKey = 0;

  const openChannel: OpenChannel = (listener) => {
    const ref = createRef<WebView>();
    let isClosed = false;
    loadPageUri().then(
      (uri) => {
        if (isClosed) return;
        useHostStore.setState({ instance: { key: nextKey++, props: { ref, uri, listener } } });
      },
      (error: unknown) => listener.onTerminate(String(error)),
    );
    return {
      send: (text) => ref.current?.postMessage(text),
      close() {
        isClosed = true;
        useHostStore.setState({ instance: null });
      },
    };
  };

  function RendererHost() {
    const { instance } = useHostStore();
    return instance && <RendererWebView key={instance.key} {...instance.props} />;
  }

  return { pageRenderer: createPageRenderer({ openChannel, ...directories }), RendererHost };
}
