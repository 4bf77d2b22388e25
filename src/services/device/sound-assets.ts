import cycleEnd from '../../../assets/sounds/cycle_end.wav';
import epinephrineLimit from '../../../assets/sounds/epinephrine_limit.wav';
import epinephrineReminder from '../../../assets/sounds/epinephrine_reminder.wav';
import metronome100 from '../../../assets/sounds/metronome_100.wav';
import metronome101 from '../../../assets/sounds/metronome_101.wav';
import metronome102 from '../../../assets/sounds/metronome_102.wav';
import metronome103 from '../../../assets/sounds/metronome_103.wav';
import metronome104 from '../../../assets/sounds/metronome_104.wav';
import metronome105 from '../../../assets/sounds/metronome_105.wav';
import metronome106 from '../../../assets/sounds/metronome_106.wav';
import metronome107 from '../../../assets/sounds/metronome_107.wav';
import metronome108 from '../../../assets/sounds/metronome_108.wav';
import metronome109 from '../../../assets/sounds/metronome_109.wav';
import metronome110 from '../../../assets/sounds/metronome_110.wav';
import metronome111 from '../../../assets/sounds/metronome_111.wav';
import metronome112 from '../../../assets/sounds/metronome_112.wav';
import metronome113 from '../../../assets/sounds/metronome_113.wav';
import metronome114 from '../../../assets/sounds/metronome_114.wav';
import metronome115 from '../../../assets/sounds/metronome_115.wav';
import metronome116 from '../../../assets/sounds/metronome_116.wav';
import metronome117 from '../../../assets/sounds/metronome_117.wav';
import metronome118 from '../../../assets/sounds/metronome_118.wav';
import metronome119 from '../../../assets/sounds/metronome_119.wav';
import metronome120 from '../../../assets/sounds/metronome_120.wav';
import shockableRhythm from '../../../assets/sounds/shockable_rhythm.wav';
import type { Tone } from './interfaces';

export const TONE_ASSETS: Record<Tone, number> = {
  cycle_end: cycleEnd,
  epinephrine_limit: epinephrineLimit,
  epinephrine_reminder: epinephrineReminder,
  shockable_rhythm: shockableRhythm,
};

const METRONOME_ASSETS: Record<number, number> = {
  100: metronome100,
  101: metronome101,
  102: metronome102,
  103: metronome103,
  104: metronome104,
  105: metronome105,
  106: metronome106,
  107: metronome107,
  108: metronome108,
  109: metronome109,
  110: metronome110,
  111: metronome111,
  112: metronome112,
  113: metronome113,
  114: metronome114,
  115: metronome115,
  116: metronome116,
  117: metronome117,
  118: metronome118,
  119: metronome119,
  120: metronome120,
};

export function getMetronomeAsset(bpm: number): number {
  const asset = METRONOME_ASSETS[bpm];
  if (asset === undefined) throw new RangeError(`No metronome track is bundled for bpm ${bpm}`);
  return asset;
}
