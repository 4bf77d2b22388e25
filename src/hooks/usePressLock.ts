import { useCallback, useRef, useState } from 'react';

const LOCK_DURATION_MS = 1000;

interface PressLock {
  isLocked: boolean;
  /** Runs `action` unless it is locked, and then locks for 1 s. */
  runLocked: (action: () => void) => void;
}

/** Makes a double tap act once. */
export function usePressLock(): PressLock {
  const [isLocked, setLocked] = useState(false);
  // Both taps can be delivered before the next render.
  const isLockedRef = useRef(false);

  const runLocked = useCallback((action: () => void) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setLocked(true);
    setTimeout(() => {
      isLockedRef.current = false;
      setLocked(false);
    }, LOCK_DURATION_MS);
    action();
  }, []);

  return { isLocked, runLocked };
}
