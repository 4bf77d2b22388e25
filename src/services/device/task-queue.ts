export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** A rejection handler for a device call whose failure has no remedy. */
export function ignoreFailure(): void {}

/** Runs tasks one at a time, in order. A failed task neither rejects nor blocks later tasks. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task).catch(ignoreFailure);
    return lastTask;
  };
}
