import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './interfaces';
import { ignoreFailure } from './ignore-failure';
import { createTaskQueue } from './task-queue';

const LOCK_TAG = 'active-case';

export function createKeepAwake(): KeepAwake {
  const enqueueTask = createTaskQueue();

  return {
    setKeepAwake(isEnabled) {
      void enqueueTask(async () => {
        // Android sets the window flag only when no tag is held, and a recreated activity has a
        // new window, so the tag is always released first.
        await deactivateKeepAwake(LOCK_TAG).catch(ignoreFailure);
        if (isEnabled) await activateKeepAwakeAsync(LOCK_TAG);
      });
    },
  };
}
