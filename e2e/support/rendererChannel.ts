import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { BrowserContext, Page } from '@playwright/test';

import type { ChannelListener, OpenChannel } from '@/services/rendering/bridgeProtocol';

export const RENDERER_PAGE_URL = pathToFileURL(
  path.join(__dirname, '../../assets/generated/renderer.html'),
).href;

/** The objects on which react-native-webview dispatches a message. */
const EVENT_TARGET_BY_PLATFORM = { ios: 'window', android: 'document' };
export type WebViewPlatform = keyof typeof EVENT_TARGET_BY_PLATFORM;

async function loadPage(context: BrowserContext, listener: ChannelListener): Promise<Page> {
  const page = await context.newPage();
  page.on('close', () => listener.onTerminate('the page was closed'));
  await page.exposeFunction('postToApp', listener.onMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (t) => postToApp(t) };');
  await page.goto(RENDERER_PAGE_URL);
  listener.onLoad();
  return page;
}

/** Loads the generated page from `file://`, and delivers messages as react-native-webview does. */
export function createChannelOpener(
  context: BrowserContext,
  platform: WebViewPlatform = 'android',
): OpenChannel {
  return (listener) => {
    const loadedPage = loadPage(context, listener);
    function runOnPage(action: (page: Page) => Promise<unknown>): void {
      loadedPage.then(action).catch((error: unknown) => listener.onTerminate(String(error)));
    }
    return {
      send(data) {
        const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
        const target = EVENT_TARGET_BY_PLATFORM[platform];
        runOnPage((page) => page.evaluate(`${target}.dispatchEvent(${event})`));
      },
      close: () => runOnPage((page) => page.close()),
    };
  };
}
