import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

/** 10% of the 16-bit full scale. */
const ONSET_AMPLITUDE = 3277;
/** A shorter run of samples below `ONSET_AMPLITUDE` is a zero crossing within one pulse. */
const MINIMUM_GAP_MS = 20;

export interface Recording {
  samples: Float64Array;
  samplesPerMs: number;
}

/** Reads a 16-bit mono WAV file. */
export function readRecording(filePath: string): Recording {
  const waveFile = new WaveFile(readFileSync(filePath));
  const { sampleRate } = waveFile.fmt as { sampleRate: number };
  return { samples: waveFile.getSamples(), samplesPerMs: sampleRate / 1000 };
}

export function detectOnsetsMs({ samples, samplesPerMs }: Recording): number[] {
  const onsetsMs: number[] = [];
  let lastPeakMs = -Infinity;
  samples.forEach((sample, index) => {
    if (sample < ONSET_AMPLITUDE) return;
    const timeMs = index / samplesPerMs;
    if (timeMs - lastPeakMs > MINIMUM_GAP_MS) onsetsMs.push(timeMs);
    lastPeakMs = timeMs;
  });
  return onsetsMs;
}

/** Returns the interval after each click of a looped track. The last one spans the loop point. */
export function measureClickIntervalsMs(filePath: string): number[] {
  const recording = readRecording(filePath);
  const onsetsMs = detectOnsetsMs(recording);
  const nextLoopOnsetMs = recording.samples.length / recording.samplesPerMs + onsetsMs[0];
  return onsetsMs.map((onsetMs, index) => (onsetsMs[index + 1] ?? nextLoopOnsetMs) - onsetMs);
}
