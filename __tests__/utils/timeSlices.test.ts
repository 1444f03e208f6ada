import { CancellationError, runInTimeSlices, type SlicedTask } from '@/utils/timeSlices';

function* waitUntil(isDone: () => boolean): SlicedTask<string> {
  while (!isDone()) yield;
  return 'done';
}

it('lets a timer run while a task is in progress', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  await expect(runInTimeSlices(waitUntil(() => hasTimerRun))).resolves.toBe('done');
});

it('rejects an endless task once its signal is aborted', async () => {
  const controller = new AbortController();
  const task = waitUntil(() => false);
  setTimeout(() => controller.abort(), 0);

  await expect(runInTimeSlices(task, controller.signal)).rejects.toThrow(CancellationError);
});
