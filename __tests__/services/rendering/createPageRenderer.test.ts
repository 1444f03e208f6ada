import { createPageRenderer } from '@/services/rendering/createPageRenderer';
import { ABANDONED_RENDER_TIMEOUT_MS } from '@/services/rendering/renderQueue';
import { createFakeRendererHost } from '@/test/fakeRendererPage';
import { createMemoryByteSource } from '@/test/memoryByteSource';
import { createMemoryFileDirectory } from '@/test/memoryFileDirectory';
import { CancellationError } from '@/utils/timeSlices';

function createRenderer() {
  const host = createFakeRendererHost();
  const cacheFiles = createMemoryFileDirectory();
  const renderer = createPageRenderer({
    openChannel: host.openChannel,
    sourceFiles: { openFile: async () => createMemoryByteSource(new Uint8Array(8)) },
    cacheFiles,
  });

  /** Resolves to the image or to the error. */
  function startRender(storedFileName: string, signal?: AbortSignal) {
    return renderer
      .renderPage({ storedFileName, pageIndex: 1, maxEdgePixels: 64 }, signal)
      .catch((error: unknown) => error);
  }

  async function completeRender(storedFileName: string) {
    const result = startRender(storedFileName);
    (await host.waitForPage()).finishRender();
    return result;
  }

  return { ...host, cacheFiles, renderer, startRender, completeRender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('serves a repeated request from the cache', async () => {
  const { completeRender, startRender, waitForPage } = createRenderer();
  await completeRender('a.pdf');
  expect(await startRender('a.pdf')).toMatchObject({ uri: expect.stringContaining('a.pdf') });
  expect((await waitForPage()).commands).toHaveLength(1);
});

test('starts no page for a request that is already cancelled', async () => {
  const { startRender, pages } = createRenderer();
  const controller = new AbortController();
  controller.abort();
  expect(await startRender('a.pdf', controller.signal)).toBeInstanceOf(CancellationError);
  expect(pages).toHaveLength(0);
});

test('replaces a page that is busy with a cancelled render', async () => {
  const { startRender, waitForPage } = createRenderer();
  const controller = new AbortController();
  void startRender('slow.pdf', controller.signal);
  void startRender('a.pdf');
  await waitForPage();
  controller.abort();
  await jest.advanceTimersByTimeAsync(ABANDONED_RENDER_TIMEOUT_MS);
  expect((await waitForPage()).commands).toMatchObject([{ fileKey: 'a.pdf' }]);
});

test('rejects with renderFailed if the image cannot be written', async () => {
  const { cacheFiles, completeRender } = createRenderer();
  cacheFiles.createFile = () => Promise.reject(new Error('ENOSPC'));
  expect(await completeRender('a.pdf')).toMatchObject({ code: 'renderFailed' });
});

describe('pruneCache', () => {
  test('deletes the images of deleted files only', async () => {
    const { cacheFiles, completeRender, renderer } = createRenderer();
    await completeRender('job.pdf');
    await completeRender('job.pdf_2.pdf');
    await renderer.pruneCache(['job.pdf_2.pdf']);
    expect(await cacheFiles.listFiles()).toMatchObject([
      { name: expect.stringMatching(/^job\.pdf_2\.pdf/) },
    ]);
  });

  test('stops the active render of a deleted file, and caches nothing', async () => {
    const { cacheFiles, renderer, startRender, waitForPage } = createRenderer();
    const result = startRender('a.pdf');
    const page = await waitForPage();
    await renderer.pruneCache([]);
    page.finishRender();
    expect(await result).toMatchObject({ code: 'sourceMissing' });
    expect(await cacheFiles.listFiles()).toEqual([]);
  });

  test('destroys the page that has a deleted file open', async () => {
    const { completeRender, renderer, pages } = createRenderer();
    await completeRender('a.pdf');
    await renderer.pruneCache([]);
    expect(pages).toMatchObject([{ isClosed: true }]);
  });
});
