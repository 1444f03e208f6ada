import { CancellationError } from '@/utils/timeSlices';

import { getCacheFileName } from './imageCache';
import type { PageImage, PageImageRequest } from './pageRenderer';

/** Requests that follow each other within this time are one batch, such as a screen's rows. */
export const BATCH_INTERVAL_MS = 100;
/** How long a render that nobody awaits may run on. Finishing is cheaper than a restart. */
export const ABANDONED_RENDER_TIMEOUT_MS = 2000;

interface Subscriber {
  resolve(image: PageImage): void;
  reject(error: unknown): void;
}

interface Job {
  key: string;
  request: PageImageRequest;
  batchNumber: number;
  subscribers: Set<Subscriber>;
  controller: AbortController;
}

type RunJob = (request: PageImageRequest, signal: AbortSignal) => Promise<PageImage>;

function isSamePage(first: PageImageRequest, second: PageImageRequest): boolean {
  return first.storedFileName === second.storedFileName && first.pageIndex === second.pageIndex;
}

/**
 * Runs one job at a time. The newest batch goes first, since that is what has just come on screen,
 * and a batch runs in request order. Identical requests share a job.
 */
export class RenderQueue {
  /** Includes `activeJob`, unless it was aborted. */
  private readonly jobs = new Map<string, Job>();
  private activeJob: Job | undefined;
  private batchNumber = 0;
  private lastRequestTimeMs = -Infinity;

  constructor(private readonly runJob: RunJob) {}

  enqueue(request: PageImageRequest, signal?: AbortSignal): Promise<PageImage> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) throw new CancellationError();
      const job = this.addJob(request);
      const subscriber = { resolve, reject };
      job.subscribers.add(subscriber);
      signal?.addEventListener('abort', () => this.unsubscribe(job, subscriber), { once: true });
      this.runNextJob();
    });
  }

  /** Rejects the matching jobs with `error`, and aborts the active one if it matches. */
  rejectJobs(isRejected: (request: PageImageRequest) => boolean, error: unknown): void {
    for (const job of [...this.jobs.values()]) {
      if (!isRejected(job.request)) continue;
      job.subscribers.forEach((subscriber) => subscriber.reject(error));
      this.abortJob(job);
    }
  }

  private addJob(request: PageImageRequest): Job {
    if (Date.now() - this.lastRequestTimeMs > BATCH_INTERVAL_MS) this.batchNumber += 1;
    this.lastRequestTimeMs = Date.now();

    const key = getCacheFileName(request);
    const job = this.jobs.get(key) ?? {
      key,
      request,
      batchNumber: 0,
      subscribers: new Set(),
      controller: new AbortController(),
    };
    job.batchNumber = this.batchNumber;
    this.jobs.set(key, job);
    return job;
  }

  private abortJob(job: Job): void {
    this.jobs.delete(job.key);
    job.controller.abort();
  }

  private unsubscribe(job: Job, subscriber: Subscriber): void {
    subscriber.reject(new CancellationError());
    job.subscribers.delete(subscriber);
    if (job.subscribers.size > 0 || this.jobs.get(job.key) !== job) return;
    if (job !== this.activeJob) return this.abortJob(job);

    setTimeout(() => {
      const isPageAwaited = [...this.jobs.values()].some(
        ({ request, subscribers }) => subscribers.size > 0 && isSamePage(request, job.request),
      );
      if (this.jobs.get(job.key) === job && !isPageAwaited) this.abortJob(job);
    }, ABANDONED_RENDER_TIMEOUT_MS);
  }

  private runNextJob(): void {
    if (this.activeJob) return;
    for (const job of this.jobs.values()) {
      if (!this.activeJob || job.batchNumber > this.activeJob.batchNumber) this.activeJob = job;
    }
    if (this.activeJob) void this.completeJob(this.activeJob);
  }

  private async completeJob(job: Job): Promise<void> {
    const { signal } = job.controller;
    try {
      const image = await this.runJob(job.request, signal);
      job.subscribers.forEach((subscriber) => subscriber.resolve(image));
      if (!signal.aborted) this.jobs.delete(job.key);
    } catch (error) {
      // The page's other images would fail in the same way, each after its own timeout.
      if (!signal.aborted) this.rejectJobs((request) => isSamePage(request, job.request), error);
    }
    this.activeJob = undefined;
    this.runNextJob();
  }
}
