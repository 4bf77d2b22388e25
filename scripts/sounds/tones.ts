import type { Tone } from '@/services/device/interfaces';
import type { Pulse, Sound } from './synthesis';

const SAMPLE_RATE_HZ = 22_050;
/** Silence at both ends, because a speaker that is powering up drops the first samples. */
const PADDING_MS = 50;

const NOTE_HZ = { c5: 523.25, d5: 587.33, e5: 659.26, g5: 783.99, a5: 880, b5: 987.77 };
const RISING_MELODY_HZ = [NOTE_HZ.c5, NOTE_HZ.d5, NOTE_HZ.e5, NOTE_HZ.g5, NOTE_HZ.a5];
const EPINEPHRINE_MELODY_HZ = [NOTE_HZ.a5, NOTE_HZ.e5, NOTE_HZ.a5];
/** A defibrillator's charge tone rises, so the shockable rhythm tone falls. */
const FALLING_MELODY_HZ = [NOTE_HZ.b5, NOTE_HZ.d5];

function createMelody(
  frequenciesHz: readonly number[],
  { pulseMs, gapMs, offsetMs = 0 }: { pulseMs: number; gapMs: number; offsetMs?: number },
): Pulse[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    startMs: PADDING_MS + offsetMs + index * (pulseMs + gapMs),
    durationMs: pulseMs,
    frequencyHz,
  }));
}

function createTone(pulses: readonly Pulse[]): Sound {
  const endMs = Math.max(0, ...pulses.map((pulse) => pulse.startMs + pulse.durationMs));
  return {
    sampleRateHz: SAMPLE_RATE_HZ,
    durationMs: endMs + PADDING_MS,
    // A phone speaker reproduces the harmonics better than the fundamental.
    harmonicAmplitudes: [1, 0.8, 0.6, 0.45, 0.3],
    attackMs: 15,
    releaseMs: 30,
    pulses,
  };
}

export const TONES: Record<Tone, Sound> = {
  cycle_end: createTone(createMelody(RISING_MELODY_HZ, { pulseMs: 170, gapMs: 80 })),
  epinephrine_reminder: createTone(
    createMelody(EPINEPHRINE_MELODY_HZ, { pulseMs: 220, gapMs: 140 }),
  ),
  epinephrine_limit: createTone(
    [0, 750].flatMap((offsetMs) =>
      createMelody(EPINEPHRINE_MELODY_HZ, { pulseMs: 120, gapMs: 60, offsetMs }),
    ),
  ),
  shockable_rhythm: createTone(createMelody(FALLING_MELODY_HZ, { pulseMs: 280, gapMs: 80 })),
};

/** The sound of a notification that only vibrates. */
export const SILENCE: Sound = { ...createTone([]), durationMs: 500 };
