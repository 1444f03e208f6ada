/** One frame at 60 Hz. */
export const TIME_SLICE_MS = 16;

/** The part of `AbortSignal` that long-running work polls. */
export interface CancellationSignal {
  readonly aborted: boolean;
}

/** Synchronous work that reaches a bare `yield` wherever it can be suspended. */
export type SlicedTask<Result = void> = Generator<void, Result, void>;

export class CancellationError extends Error {
  override readonly name = 'CancellationError';

  constructor() {
    super('The operation was cancelled: signal.aborted is true');
  }
}

export function throwIfCancelled(signal: CancellationSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

/** Uses a timer because React Native runs `setImmediate` as a microtask, which blocks input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task`, and lets the event loop run after each `TIME_SLICE_MS`. Rejects with
 * `CancellationError` between slices, without resuming `task`, once `signal` is aborted.
 */
export async function runInTimeSlices<Result>(
  task: SlicedTask<Result>,
  signal?: CancellationSignal,
): Promise<Result> {
  for (;;) {
    throwIfCancelled(signal);
    const deadline = Date.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await yieldToEventLoop();
  }
}
