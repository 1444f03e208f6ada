import { act, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';

import { createWebViewRendering } from '@/services/device/webViewRendering';
import { createMemoryFileDirectory } from '@/test/memoryFileDirectory';

const PAGE_URI = 'file:///var/caches/ExponentAsset-1.html';
const mockDownloadAsset = jest.fn();
const mockPostMessage = jest.fn();

jest.mock('@/assets/generated/renderer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  class WebView extends Component {
    postMessage = mockPostMessage;
    override render = () => createElement('WebView', { ...this.props, testID: 'web-view' });
  }
  return { WebView };
});

function queryWebView() {
  return screen.queryByTestId('web-view', { includeHiddenElements: true });
}

async function emitEvent(propName: string, nativeEvent = {}) {
  await act(async () => queryWebView()?.props[propName]({ nativeEvent }));
}

/** Returns a function that starts a render. */
function mountHost() {
  const files = new Map([['a.pdf', { bytes: new Uint8Array(8), modifiedAtMs: 0 }]]);
  const { pageRenderer, RendererHost = Fragment } = createWebViewRendering({
    sourceFiles: createMemoryFileDirectory({ files }),
    cacheFiles: createMemoryFileDirectory(),
  });
  render(<RendererHost />);

  /** `result` resolves to the image or to the error. */
  async function startRender() {
    const result = pageRenderer
      .renderPage({ storedFileName: 'a.pdf', pageIndex: 1, maxEdgePixels: 64 })
      .catch((error: unknown) => error);
    await act(() => jest.advanceTimersByTimeAsync(0));
    return { result };
  }
  return startRender;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPostMessage.mockClear();
  mockDownloadAsset.mockResolvedValue({ localUri: PAGE_URI });
});
afterEach(() => jest.useRealTimers());

test('mounts the WebView only when a page is requested', async () => {
  const startRender = mountHost();
  expect(queryWebView()).toBeNull();
  await startRender();
  expect(queryWebView()).toHaveProp('source', { uri: PAGE_URI });
});

test('sends the command once the WebView has loaded, and resolves with its answer', async () => {
  const startRender = mountHost();
  const { result } = await startRender();
  expect(mockPostMessage).not.toHaveBeenCalled();
  await emitEvent('onLoad');
  expect(JSON.parse(mockPostMessage.mock.calls[0][0])).toMatchObject({ type: 'render' });
  await emitEvent('onMessage', { data: '{"type":"rendered","jpegBase64":"/9g="}' });
  expect(await result).toMatchObject({ uri: expect.stringMatching(/\.jpg$/) });
});

test.each([
  [PAGE_URI, true],
  ['file:///private/var/caches/ExponentAsset-1.html', true],
  ['file:///var/documents/audits.db', false],
  ['https://example.test/ExponentAsset-1.html', false],
  ['tel:0', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  const startRender = mountHost();
  await startRender();
  expect(queryWebView()?.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('hands no URL to the system browser', async () => {
  const startRender = mountHost();
  await startRender();
  expect(queryWebView()).toHaveProp('originWhitelist', ['*']);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'rejects and unmounts the WebView after %s',
  async (propName) => {
    const startRender = mountHost();
    const { result } = await startRender();
    await emitEvent(propName);
    expect(await result).toMatchObject({ code: 'processTerminated' });
    expect(queryWebView()).toBeNull();
  },
);

test('rejects if the asset cannot be loaded', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('Unable to download asset'));
  const startRender = mountHost();
  const { result } = await startRender();
  expect(await result).toMatchObject({ name: 'RenderError' });
});
