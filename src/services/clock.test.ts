import { createClock } from './clock';

function createTestClock() {
  const time = { systemMs: 1_000_000, monotonicMs: 0 };
  const clock = createClock(
    () => time.systemMs,
    () => time.monotonicMs,
  );
  function advanceClocks(systemDeltaMs, monotonicDeltaMs) {
    time.systemMs += systemDeltaMs;
    time.monotonicMs += monotonicDeltaMs;
    return clock.getNowMs();
  }
  return { clock, advanceClocks };
}

test('counts the time that the phone slept', () => {
  expect(createTestClock().advanceClocks(60_000, 10)).toBe(1_060_000);
});

test('keeps advancing when the system clock is set back', () => {
  const { advanceClocks } = createTestClock();

  expect([advanceClocks(-300_000, 1000), advanceClocks(1000, 1000)]).toEqual([
    1_001_000, 1_002_000,
  ]);
});

test('does not decrease for a step within the jitter tolerance', () => {
  expect(createTestClock().advanceClocks(-100, 0)).toBe(1_000_000);
});

test('reports how far it is ahead of the system clock', () => {
  const { clock, advanceClocks } = createTestClock();

  advanceClocks(-300_000, 0);

  expect(clock.getOffsetMs()).toBe(300_000);
});

test('returns to the system clock on a reset', () => {
  const { clock, advanceClocks } = createTestClock();
  advanceClocks(-300_000, 0);

  clock.resetOffset();

  expect(clock.getNowMs()).toBe(700_000);
});

test('continues from a stored time that is ahead of the system clock', () => {
  const { clock, advanceClocks } = createTestClock();

  clock.resetOffset(2_000_000);

  expect(advanceClocks(1000, 1000)).toBe(2_001_000);
});
