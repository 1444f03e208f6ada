import type { SlicedTask } from '@/utils/timeSlices';

/** A `SlicedTask` that recurses by yielding a subtask, which runs to its end before it resumes. */
export type RecursiveTask = Generator<RecursiveTask | void, void, void>;

/**
 * Keeps the subtasks on an explicit stack: Hermes overflows its native stack at about 60 levels
 * of `yield*`. An error ends the whole task.
 */
export function* runRecursiveTask(root: RecursiveTask): SlicedTask {
  const stack: RecursiveTask[] = [];
  let task: RecursiveTask | undefined = root;
  while (task !== undefined) {
    const step: IteratorResult<RecursiveTask | void> = task.next();
    if (step.done) {
      task = stack.pop();
    } else if (step.value) {
      stack.push(task);
      task = step.value;
    } else {
      yield;
    }
  }
}
