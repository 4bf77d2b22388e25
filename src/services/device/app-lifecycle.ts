import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from './interfaces';

/** The iOS state `inactive` is not the foreground: a call or a system panel covers the app. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForeground(listener) {
      let wasInForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        const isInForeground = isForegroundState(state);
        if (isInForeground === wasInForeground) return;
        wasInForeground = isInForeground;
        listener(isInForeground);
      });
      return () => subscription.remove();
    },
  };
}
