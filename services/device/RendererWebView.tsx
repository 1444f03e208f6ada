import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ChannelListener } from '@/services/rendering/bridgeProtocol';

interface RendererWebViewProps {
  ref: Ref<WebView>;
  /** The `file://` URI of the renderer page. */
  uri: string;
  listener: ChannelListener;
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/'));
}

/** The invisible, locked-down WebView that runs the renderer page. */
export function RendererWebView({ ref, uri, listener }: RendererWebViewProps) {
  return (
    // It stays attached with a size, because iOS suspends a WebView that is not in a window.
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={ref}
        source={{ uri }}
        // A URL outside this list is opened in the system browser, so all must reach the check below.
        originWhitelist={['*']}
        // iOS also asks about the first load, and may spell its directory differently.
        onShouldStartLoadWithRequest={({ url }) =>
          url.startsWith('file:///') && getFileName(url) === getFileName(uri)
        }
        // Android needs this to load the page. It does not let scripts read other files.
        allowFileAccess
        allowFileAccessFromFileURLs={false}
        allowUniversalAccessFromFileURLs={false}
        javaScriptCanOpenWindowsAutomatically={false}
        // With this off, Android sends a new window's URL through the check above.
        setSupportMultipleWindows={false}
        domStorageEnabled={false}
        incognito
        onLoad={listener.onLoad}
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onTerminate(`onError: ${nativeEvent.description}`)}
        onContentProcessDidTerminate={() => listener.onTerminate('onContentProcessDidTerminate')}
        onRenderProcessGone={() => listener.onTerminate('onRenderProcessGone')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
