import { ignoreFailure } from './ignore-failure';

export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. A failed task neither rejects nor blocks later tasks. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task).catch(ignoreFailure);
    return lastTask;
  };
}
