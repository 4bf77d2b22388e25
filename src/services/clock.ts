/** Wall-clock time that keeps advancing when the system clock is set back. */
export interface Clock {
  /** Returns epoch milliseconds. Never decreases between calls to `resetOffset`. */
  getNowMs(): number;
  /** Returns how far this clock is ahead of the system clock. */
  getOffsetMs(): number;
  /** Returns to the system clock, or continues from `minimumMs` if the system clock is behind it. */
  resetOffset(minimumMs?: number): void;
}

/** A smaller difference between the two time sources is measurement jitter. */
const STEP_TOLERANCE_MS = 500;

/**
 * The system clock is the time source, because the monotonic clock stops while the phone sleeps.
 * If the system clock advanced less than the monotonic clock did, it was set back.
 */
export function createClock(
  getSystemTimeMs: () => number = () => Date.now(),
  getMonotonicTimeMs: () => number = () => performance.now(),
): Clock {
  let offsetMs = 0;
  let lastNowMs = getSystemTimeMs();
  let lastMonotonicMs = getMonotonicTimeMs();

  return {
    getNowMs() {
      const monotonicMs = getMonotonicTimeMs();
      const systemMs = getSystemTimeMs();
      const expectedMs = lastNowMs + Math.round(monotonicMs - lastMonotonicMs);
      if (systemMs + offsetMs < expectedMs - STEP_TOLERANCE_MS) offsetMs = expectedMs - systemMs;
      lastNowMs = Math.max(lastNowMs, systemMs + offsetMs);
      lastMonotonicMs = monotonicMs;
      return lastNowMs;
    },
    getOffsetMs: () => offsetMs,
    resetOffset(minimumMs = 0) {
      const systemMs = getSystemTimeMs();
      offsetMs = Math.max(0, minimumMs - systemMs);
      lastNowMs = systemMs + offsetMs;
      lastMonotonicMs = getMonotonicTimeMs();
    },
  };
}
