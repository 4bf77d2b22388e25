import type { Tone } from '@/services/device/interfaces';
import type { Services } from '@/services/services';

import type { SettingsStore } from './settings-store';

/** Sound and vibration, as far as the settings allow them. */
export interface Feedback {
  /** Plays `tones` one after the other, vibrates once and announces them to a screen reader. */
  signalAlert(tones: readonly Tone[]): void;
  signalEntry(): void;
}

const TONE_ANNOUNCEMENTS: Record<Tone, string> = {
  cycle_end: 'Rhythm check due.',
  epinephrine_reminder: 'Epinephrine due.',
  epinephrine_limit: 'Epinephrine overdue.',
  shockable_rhythm: 'Shockable rhythm.',
};

export function createFeedback(
  { audio, vibrator, screenReader }: Services,
  settingsStore: SettingsStore,
): Feedback {
  return {
    signalAlert(tones) {
      const { soundOn, vibrationOn } = settingsStore.getState().settings;
      if (soundOn) tones.forEach((tone) => audio.playTone(tone));
      if (vibrationOn) vibrator.vibrateForAlert();
      screenReader.announceMessage(tones.map((tone) => TONE_ANNOUNCEMENTS[tone]).join(' '));
    },
    signalEntry() {
      if (settingsStore.getState().settings.vibrationOn) vibrator.vibrateForEntry();
    },
  };
}
