import {
  BridgeClient,
  IDLE_TIMEOUT_MS,
  RENDER_BYTE_BUDGET,
  RENDER_TIMEOUT_MS,
} from '@/services/rendering/bridgeClient';
import { MAX_EDGE_PIXELS, MAX_READ_BYTES } from '@/services/rendering/bridgeProtocol';
import { createFakeRendererHost, type FakeRendererPage } from '@/test/fakeRendererPage';
import { createMemoryByteSource } from '@/test/memoryByteSource';

const REQUEST = { storedFileName: 'a.pdf', pageIndex: 3, maxEdgePixels: 640 };

function createClient() {
  const host = createFakeRendererHost();
  const file = { ...createMemoryByteSource(Uint8Array.of(0, 1, 2, 3, 4, 5)), close: jest.fn() };
  const openFile = jest.fn(async () => file);
  const client = new BridgeClient(host.openChannel, { openFile });
  /** Resolves to the JPEG data or to the error. */
  const startRender = (request = REQUEST) =>
    client.renderJpeg(request).catch((error: unknown) => error);
  return { ...host, file, openFile, startRender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts no page before the first render', () => {
  expect(createClient().pages).toHaveLength(0);
});

test('resolves to the JPEG that the page returns', async () => {
  const { startRender, waitForPage } = createClient();
  const result = startRender();
  (await waitForPage()).finishRender(Uint8Array.of(7, 8, 9));
  expect(await result).toEqual(Uint8Array.of(7, 8, 9));
});

test('limits the requested image size', async () => {
  const { startRender, waitForPage } = createClient();
  void startRender({ ...REQUEST, maxEdgePixels: 20_000 });
  expect((await waitForPage()).commands).toMatchObject([{ maxEdgePixels: MAX_EDGE_PIXELS }]);
});

test('answers a read with that range of the file', async () => {
  const { startRender, waitForPage } = createClient();
  void startRender();
  const page = await waitForPage();
  page.requestBytes({ readId: 9, offset: 2, length: 3 });
  expect(page.messages.at(-1)).toEqual({ type: 'bytes', readId: 9, base64: 'AgME' });
});

test('ignores a read of a document that is not open', async () => {
  const { startRender, waitForPage } = createClient();
  void startRender();
  const page = await waitForPage();
  page.requestBytes({ documentId: 99 });
  expect(page.messages).toEqual(page.commands);
});

test('reuses the page and the open file for the next render', async () => {
  const { startRender, waitForPage, pages, openFile } = createClient();
  void startRender();
  (await waitForPage()).finishRender();
  void startRender();
  expect((await waitForPage()).commands).toHaveLength(2);
  expect([pages.length, openFile.mock.calls.length]).toEqual([1, 1]);
});

test('closes the previous file when it renders another', async () => {
  const { startRender, waitForPage, file } = createClient();
  void startRender();
  (await waitForPage()).finishRender();
  void startRender({ ...REQUEST, storedFileName: 'b.pdf' });
  expect((await waitForPage()).commands.map(({ documentId }) => documentId)).toEqual([0, 1]);
  expect(file.close).toHaveBeenCalledTimes(1);
});

test('reopens a document once the page retains too much of it', async () => {
  const { startRender, waitForPage, file } = createClient();
  file.readRange = () => new Uint8Array();
  for (let renderIndex = 0; renderIndex < 3; renderIndex += 1) {
    void startRender();
    const page = await waitForPage();
    for (let count = 0; count < RENDER_BYTE_BUDGET * 0.6; count += MAX_READ_BYTES) {
      page.requestBytes({ length: MAX_READ_BYTES });
    }
    page.finishRender();
  }
  expect((await waitForPage()).commands.map(({ documentId }) => documentId)).toEqual([0, 0, 1]);
});

test('destroys an idle page and closes its file', async () => {
  const { startRender, waitForPage, file } = createClient();
  void startRender();
  const page = await waitForPage();
  page.finishRender();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(page.isClosed).toBe(true);
  expect(file.close).toHaveBeenCalled();
});

test('rejects with sourceMissing if the file cannot be opened', async () => {
  const { startRender, openFile } = createClient();
  openFile.mockRejectedValue(new Error('ENOENT'));
  expect(await startRender()).toMatchObject({ code: 'sourceMissing' });
});

test('ignores the result of a page that it has destroyed', async () => {
  const { startRender, waitForPage } = createClient();
  void startRender();
  const oldPage = await waitForPage();
  jest.advanceTimersByTime(RENDER_TIMEOUT_MS);
  const result = startRender();
  const newPage = await waitForPage();
  oldPage.finishRender(Uint8Array.of(1));
  newPage.finishRender(Uint8Array.of(2));
  expect(await result).toEqual(Uint8Array.of(2));
});

describe.each<[string, string, (page: FakeRendererPage) => void]>([
  ['no answer', 'timeout', () => jest.advanceTimersByTime(RENDER_TIMEOUT_MS)],
  [
    'a range over the byte budget',
    'byteBudgetExceeded',
    (page) => page.requestBytes({ remainingLength: RENDER_BYTE_BUDGET }),
  ],
  ['a killed process', 'processTerminated', (page) => page.listener.onTerminate('killed')],
  ['a pdf.js error', 'renderFailed', (page) => page.postMessage({ type: 'failed', reason: 'x' })],
  ['a read past the end of the file', 'renderFailed', (page) => page.requestBytes({ offset: 6 })],
  ['a negative offset', 'renderFailed', (page) => page.requestBytes({ offset: -1 })],
  ['a message that is not JSON', 'renderFailed', (page) => page.listener.onMessage('<html>')],
  ['an unknown message', 'renderFailed', (page) => page.listener.onMessage('{"type":"open"}')],
])('after %s', (_description, code, causeFailure) => {
  test(`rejects with ${code}`, async () => {
    const { startRender, waitForPage } = createClient();
    const result = startRender();
    causeFailure(await waitForPage());
    expect(await result).toMatchObject({ name: 'RenderError', code });
  });

  test('runs the next render in a new page', async () => {
    const { startRender, waitForPage, pages } = createClient();
    void startRender();
    causeFailure(await waitForPage());
    const result = startRender();
    (await waitForPage()).finishRender(Uint8Array.of(1));
    expect(await result).toEqual(Uint8Array.of(1));
    expect(pages.map((page) => page.isClosed)).toEqual([true, false]);
  });
});
