export interface Pulse {
  startMs: number;
  durationMs: number;
  frequencyHz: number;
}

export interface Sound {
  sampleRateHz: number;
  durationMs: number;
  /** Relative amplitudes, starting with the fundamental. */
  harmonicAmplitudes: readonly number[];
  attackMs: number;
  releaseMs: number;
  /** Pulses must not overlap. */
  pulses: readonly Pulse[];
}

/** 1 dB below the 16-bit full scale, so that resampling on the phone does not clip. */
const PEAK_AMPLITUDE = 29_200;

function countSamples(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

function renderPulse({ durationMs, frequencyHz }: Pulse, sound: Sound): number[] {
  const { sampleRateHz, harmonicAmplitudes, attackMs, releaseMs } = sound;
  const samples = Array.from({ length: countSamples(durationMs, sampleRateHz) }, (_, index) => {
    const timeMs = (index * 1000) / sampleRateHz;
    const phase = (2 * Math.PI * frequencyHz * index) / sampleRateHz;
    const envelope = Math.min(1, timeMs / attackMs, (durationMs - timeMs) / releaseMs);
    const waveform = harmonicAmplitudes.reduce(
      (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
    return envelope * waveform;
  });
  const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round(sample * gain));
}

/** Returns 16-bit mono samples, with each pulse starting at the sample nearest to its `startMs`. */
export function renderSound(sound: Sound): Int16Array {
  const samples = new Int16Array(countSamples(sound.durationMs, sound.sampleRateHz));
  for (const pulse of sound.pulses) {
    samples.set(renderPulse(pulse, sound), countSamples(pulse.startMs, sound.sampleRateHz));
  }
  return samples;
}
