import path from 'node:path';
import { detectOnsetsMs, measureClickIntervalsMs, readRecording } from './click-onsets';

const RATES_BPM = Array.from({ length: 21 }, (_, index) => 100 + index);

function getSoundPath(name) {
  return path.join(__dirname, `../assets/sounds/${name}.wav`);
}

function readOnsetsMs(name) {
  return detectOnsetsMs(readRecording(getSoundPath(name)));
}

describe.each(RATES_BPM)('the metronome track at %i bpm', (bpm) => {
  const filePath = getSoundPath(`metronome_${bpm}`);

  test('has 60 click intervals within 1 ms of 60000/bpm, including the loop point', () => {
    const errorsMs = measureClickIntervalsMs(filePath).map((intervalMs) =>
      Math.abs(intervalMs - 60_000 / bpm),
    );

    expect(errorsMs).toHaveLength(60);
    expect(Math.max(...errorsMs)).toBeLessThan(1);
  });

  test('is silent for 50 ms on both sides of the loop point', () => {
    const { samples, samplesPerMs } = readRecording(filePath);
    const sampleCount = 50 * samplesPerMs;

    const loopPointSamples = [...samples.slice(-sampleCount), ...samples.slice(0, sampleCount)];

    expect(new Set(loopPointSamples)).toEqual(new Set([0]));
  });
});

test.each([
  ['cycle_end', 5],
  ['epinephrine_reminder', 3],
  ['epinephrine_limit', 6],
  ['shockable_rhythm', 2],
  ['silence', 0],
])('%s.wav has %i pulses', (name, expectedPulseCount) => {
  expect(readOnsetsMs(name)).toHaveLength(expectedPulseCount);
});

test('the epinephrine limit tone is faster than the reminder tone', () => {
  const limitOnsetsMs = readOnsetsMs('epinephrine_limit');
  const reminderOnsetsMs = readOnsetsMs('epinephrine_reminder');

  expect(limitOnsetsMs[1] - limitOnsetsMs[0]).toBeLessThan(
    reminderOnsetsMs[1] - reminderOnsetsMs[0],
  );
});
