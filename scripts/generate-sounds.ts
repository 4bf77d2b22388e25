import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { METRONOME_BPM_RANGE } from '@/domain/settings';
import { createMetronomeTrack } from './sounds/metronome-track';
import { renderSound, type Sound } from './sounds/synthesis';
import { SILENCE, TONES } from './sounds/tones';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

function writeSound(name: string, sound: Sound): void {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, sound.sampleRateHz, '16', renderSound(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const { min, max, step } = METRONOME_BPM_RANGE;
for (let bpm = min; bpm <= max; bpm += step) {
  writeSound(`metronome_${bpm}`, createMetronomeTrack(bpm));
}
for (const [tone, sound] of Object.entries(TONES)) writeSound(tone, sound);
writeSound('silence', SILENCE);
