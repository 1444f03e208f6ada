import type { PageImage } from '@/services/rendering/pageRenderer';
import {
  ABANDONED_RENDER_TIMEOUT_MS,
  BATCH_INTERVAL_MS,
  RenderQueue,
} from '@/services/rendering/renderQueue';
import { CancellationError } from '@/utils/timeSlices';

const IMAGE: PageImage = { uri: 'memory:///page.jpg', readBytes: async () => new Uint8Array() };

interface Run {
  pageIndex: number;
  signal: AbortSignal;
  resolve(image: PageImage): void;
  reject(error: Error): void;
}

function createQueue() {
  const runs: Run[] = [];
  const queue = new RenderQueue(
    ({ pageIndex }, signal) =>
      new Promise((resolve, reject) => runs.push({ pageIndex, signal, resolve, reject })),
  );

  /** `result` resolves to the image or to the error. */
  function enqueuePage(pageIndex: number, maxEdgePixels = 64) {
    const controller = new AbortController();
    const result = queue
      .enqueue({ storedFileName: 'a.pdf', pageIndex, maxEdgePixels }, controller.signal)
      .catch((error: unknown) => error);
    return { result, cancel: () => controller.abort() };
  }

  /** Returns the page indexes in the order in which they ran. */
  async function finishAllRuns(): Promise<number[]> {
    await jest.advanceTimersByTimeAsync(0);
    for (const run of runs) {
      run.resolve(IMAGE);
      await jest.advanceTimersByTimeAsync(0);
    }
    return runs.map(({ pageIndex }) => pageIndex);
  }

  return { runs, enqueuePage, finishAllRuns };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs one job at a time', () => {
  const { runs, enqueuePage } = createQueue();
  [1, 2, 3].forEach((pageIndex) => enqueuePage(pageIndex));
  expect(runs).toHaveLength(1);
});

test('runs the newest batch first, in request order', async () => {
  const { enqueuePage, finishAllRuns } = createQueue();
  [1, 2, 3].forEach((pageIndex) => enqueuePage(pageIndex));
  jest.advanceTimersByTime(BATCH_INTERVAL_MS + 1);
  [8, 9].forEach((pageIndex) => enqueuePage(pageIndex));
  expect(await finishAllRuns()).toEqual([1, 8, 9, 2, 3]);
});

test('drops a job that is cancelled while it waits', async () => {
  const { enqueuePage, finishAllRuns } = createQueue();
  enqueuePage(1);
  const cancelled = enqueuePage(2);
  cancelled.cancel();
  expect(await finishAllRuns()).toEqual([1]);
  expect(await cancelled.result).toBeInstanceOf(CancellationError);
});

test('runs identical requests once', async () => {
  const { enqueuePage, finishAllRuns } = createQueue();
  const results = [enqueuePage(1).result, enqueuePage(1).result];
  expect(await finishAllRuns()).toEqual([1]);
  expect(await Promise.all(results)).toEqual([IMAGE, IMAGE]);
});

test('keeps a shared job when only one of its requests is cancelled', async () => {
  const { enqueuePage, finishAllRuns } = createQueue();
  enqueuePage(1);
  const retained = enqueuePage(2);
  enqueuePage(2).cancel();
  await finishAllRuns();
  expect(await retained.result).toBe(IMAGE);
});

test('aborts a cancelled active job only after the timeout', () => {
  const { runs, enqueuePage } = createQueue();
  enqueuePage(1).cancel();
  expect(runs[0]?.signal.aborted).toBe(false);
  jest.advanceTimersByTime(ABANDONED_RENDER_TIMEOUT_MS);
  expect(runs[0]?.signal.aborted).toBe(true);
});

test('lets a cancelled active job finish if another request needs its page', () => {
  const { runs, enqueuePage } = createQueue();
  enqueuePage(1).cancel();
  enqueuePage(1, 128);
  jest.advanceTimersByTime(ABANDONED_RENDER_TIMEOUT_MS);
  expect(runs[0]?.signal.aborted).toBe(false);
});

test('fails the waiting jobs of a failed page, and runs those of other pages', async () => {
  const { runs, enqueuePage, finishAllRuns } = createQueue();
  const results = [enqueuePage(1), enqueuePage(1, 128), enqueuePage(2)].map((job) => job.result);
  const error = new Error('timeout');
  runs[0]?.reject(error);
  expect(await finishAllRuns()).toEqual([1, 2]);
  expect(await Promise.all(results)).toEqual([error, error, IMAGE]);
});
