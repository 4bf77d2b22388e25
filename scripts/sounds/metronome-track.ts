import type { Sound } from './synthesis';

const BEAT_COUNT = 60;
/** Keeps the loop point silent, so that a gap or overlap there cannot cut a click. */
const FIRST_CLICK_MS = 50;

export function createMetronomeTrack(bpm: number): Sound {
  const intervalMs = 60_000 / bpm;
  return {
    sampleRateHz: 8000,
    durationMs: BEAT_COUNT * intervalMs,
    harmonicAmplitudes: [1, 0.4],
    attackMs: 1,
    releaseMs: 25,
    pulses: Array.from({ length: BEAT_COUNT }, (_, beatIndex) => ({
      startMs: FIRST_CLICK_MS + beatIndex * intervalMs,
      durationMs: 35,
      frequencyHz: 1700,
    })),
  };
}
