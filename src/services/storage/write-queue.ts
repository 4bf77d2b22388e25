import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { CaseChange } from '@/domain/case-change';
import type { Settings } from '@/domain/settings';

import type { Storage } from './storage';

export type StorageWrite =
  | { operation: 'save_case'; change: CaseChange }
  | { operation: 'delete_case'; caseId: string }
  | { operation: 'save_settings'; patch: Partial<Settings> };

export interface WriteQueueState {
  /** Uncommitted writes, oldest first. */
  pendingWrites: readonly StorageWrite[];
  /** `true` from a failed write until the queue is empty. */
  hasFailed: boolean;
  enqueueWrite: (write: StorageWrite) => void;
  /**
   * Commits the pending writes now, without waiting for the backoff. Resolves once the queue is
   * empty or a write has failed. Never rejects.
   */
  flushWrites: () => Promise<void>;
}

export type WriteQueue = StoreApi<WriteQueueState>;

export interface WriteQueueListeners {
  onCommit?: (write: StorageWrite) => void;
  /** Called for the first failure, not for its retries. */
  onFailure?: (write: StorageWrite) => void;
}

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

async function commitWrite(storage: Storage, write: StorageWrite): Promise<void> {
  switch (write.operation) {
    case 'save_case':
      return storage.saveCase(write.change);
    case 'delete_case':
      return storage.deleteCase(write.caseId);
    case 'save_settings':
      return storage.saveSettings(write.patch);
  }
}

/** Commits writes one at a time, in order. A failed write blocks later ones until a retry succeeds. */
export function createWriteQueue(
  storage: Storage,
  listeners: WriteQueueListeners = {},
): WriteQueue {
  let activeFlush: Promise<void> | null = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<WriteQueueState>((set, get) => {
    function scheduleRetry(write: StorageWrite): void {
      retryTimeout = setTimeout(flushWrites, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      if (get().hasFailed) return;
      set({ hasFailed: true });
      listeners.onFailure?.(write);
    }

    function dequeueWrite(write: StorageWrite): void {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      const pendingWrites = get().pendingWrites.slice(1);
      set({ pendingWrites, hasFailed: get().hasFailed && pendingWrites.length > 0 });
      listeners.onCommit?.(write);
    }

    async function commitWritesFrom(write: StorageWrite): Promise<void> {
      try {
        await commitWrite(storage, write);
      } catch {
        scheduleRetry(write);
        return;
      } finally {
        activeFlush = null;
      }
      dequeueWrite(write);
      await flushWrites();
    }

    async function flushWrites(): Promise<void> {
      const [write] = get().pendingWrites;
      if (write && !activeFlush) {
        clearTimeout(retryTimeout);
        activeFlush = commitWritesFrom(write);
      }
      await activeFlush;
    }

    function enqueueWrite(write: StorageWrite): void {
      set({ pendingWrites: [...get().pendingWrites, write] });
      void flushWrites();
    }

    return { pendingWrites: [], hasFailed: false, enqueueWrite, flushWrites };
  });
}
