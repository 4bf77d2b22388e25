import type { BackButton } from '@/services/device/interfaces';

export interface FakeBackButton extends BackButton {
  emitPress: () => void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribeToPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPress: () => [...listeners].at(-1)?.(),
  };
}
