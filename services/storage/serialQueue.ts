/** Starts `task` after every earlier task has settled. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastSettlement: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastSettlement.then(task);
    lastSettlement = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
