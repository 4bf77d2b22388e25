import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/providers/AppProvider';

const TICK_MS = 1000;

/**
 * Returns the current time, floored to whole seconds since `originMs`, and renders again on each
 * such second. A timer therefore changes its digits at the same instant as its alert fires. With a
 * `null` origin it returns 0 and does not tick.
 */
export function useNowMs(originMs: number | null): number {
  const { clock } = useServices();

  const getTickMs = useCallback(
    () =>
      originMs === null
        ? 0
        : originMs + Math.floor((clock.getNowMs() - originMs) / TICK_MS) * TICK_MS,
    [clock, originMs],
  );

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function runTick(): void {
        timeout = setTimeout(runTick, getTickMs() + TICK_MS - clock.getNowMs());
        onTick();
      }
      if (originMs !== null) runTick();
      return () => clearTimeout(timeout);
    },
    [clock, getTickMs, originMs],
  );

  return useSyncExternalStore(subscribeToTicks, getTickMs);
}
