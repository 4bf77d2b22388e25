import type { View } from 'react-native';

import type { Alert, AlertType } from '@/domain/arrest-case';
import type { Settings } from '@/domain/settings';

// No method of these interfaces throws or rejects: a device failure must not interrupt a case.

export type Unsubscribe = () => void;

export type Tone = AlertType | 'shockable_rhythm';

export interface MetronomeOutput {
  bpm: number;
  /** A muted track keeps playing at volume 0, which keeps the app running in the background. */
  isMuted: boolean;
}

export interface Audio {
  /** Makes playback match `output`; `null` stops the metronome. Idempotent. */
  setMetronome(output: MetronomeOutput | null): void;
  /** Plays `tone` after any tones that are playing or queued. */
  playTone(tone: Tone): void;
  /**
   * Reports the metronome's native progress events. They continue in the background on Android,
   * where JavaScript timers do not.
   */
  subscribeToProgress(listener: () => void): Unsubscribe;
  /** Reports `true` when sound fails to load or play, and `false` when it recovers. */
  subscribeToFailure(listener: (hasFailed: boolean) => void): Unsubscribe;
}

export interface Vibrator {
  vibrateForEntry(): void;
  vibrateForAlert(): void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type AlertPreferences = Pick<Settings, 'soundOn' | 'vibrationOn'>;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): void;
  /** Replaces all scheduled and delivered notifications with `alerts`. Deadlines are in system time. */
  replaceSchedule(alerts: readonly Alert[], preferences: AlertPreferences): Promise<void>;
  /** Reports each tap on a notification, including the one that launched the app. */
  subscribeToTap(listener: () => void): Unsubscribe;
}

export interface SoundStatus {
  isSilent: boolean;
  isVolumeLow: boolean;
}

export interface SoundStatusMonitor {
  /** Reports the status once it is known, and then each change. */
  subscribeToStatus(listener: (status: SoundStatus) => void): Unsubscribe;
  /** Reads the status again, because changes in the background are not reported. */
  refreshStatus(): void;
}

export interface KeepAwake {
  /** Each call with `true` takes the lock again, which a recreated Android activity needs. */
  setKeepAwake(isEnabled: boolean): void;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  announceMessage(message: string): void;
  focusElement(element: View): void;
}

export interface BackButton {
  /** Consumes each press of Android's back button. The most recent listener receives it. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
