import { useCallback, useRef, useState } from 'react';

const LOCK_DURATION_MS = 1000;

interface PressLock {
  isLocked: boolean;
  /** Locks for 1 s. Returns `false`, and extends nothing, if it is already locked. */
  startLock: () => boolean;
  /** Runs `action` and locks, unless it is already locked. */
  runLocked: (action: () => void) => void;
}

/** Makes a double tap act once. */
export function usePressLock(): PressLock {
  const [isLocked, setLocked] = useState(false);
  // Both taps can be delivered before the next render.
  const isLockedRef = useRef(false);

  const startLock = useCallback(() => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setLocked(true);
    setTimeout(() => {
      isLockedRef.current = false;
      setLocked(false);
    }, LOCK_DURATION_MS);
    return true;
  }, []);

  function runLocked(action: () => void): void {
    if (startLock()) action();
  }

  return { isLocked, startLock, runLocked };
}
