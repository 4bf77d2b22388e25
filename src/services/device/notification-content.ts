import {
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
} from 'expo-notifications';
import type { AlertType } from '@/domain/arrest-case';
import { ALERT_LABELS } from '@/domain/labels';
import type { AlertPreferences } from './interfaces';
import { ANDROID_ALERT_PATTERN_MS } from './vibrator';

/** Shown on the lock screen, so it holds no patient data. */
const NOTIFICATION_BODIES: Record<AlertType, string> = {
  cycle_end: 'The 2-minute cycle has ended.',
  epinephrine_reminder: 'The next dose is due.',
  epinephrine_limit: 'The next dose is overdue.',
};

/** Each file must be listed under the expo-notifications plugin in app.json. */
function getSoundFileName(name: AlertType | 'silence'): string {
  return `${name}.wav`;
}

function describePreferences({ soundOn, vibrationOn }: AlertPreferences): string {
  if (soundOn) return vibrationOn ? 'sound and vibration' : 'sound only';
  return vibrationOn ? 'vibration only' : 'silent';
}

/** An Android channel's sound and vibration are immutable, so each combination has its own. */
export function getChannelId(
  alertType: AlertType,
  { soundOn, vibrationOn }: AlertPreferences,
): string {
  return `${alertType}.sound_${soundOn ? 'on' : 'off'}.vibration_${vibrationOn ? 'on' : 'off'}`;
}

export function buildChannel(
  alertType: AlertType,
  preferences: AlertPreferences,
): NotificationChannelInput {
  return {
    name: `${ALERT_LABELS[alertType]} (${describePreferences(preferences)})`,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
    sound: preferences.soundOn ? getSoundFileName(alertType) : null,
    enableVibrate: preferences.vibrationOn,
    ...(preferences.vibrationOn && { vibrationPattern: ANDROID_ALERT_PATTERN_MS }),
  };
}

function selectContentSound(
  alertType: AlertType,
  { soundOn, vibrationOn }: AlertPreferences,
): string | false {
  if (soundOn) return getSoundFileName(alertType);
  // iOS vibrates only for a notification that has a sound. An omitted sound plays the default.
  return vibrationOn ? getSoundFileName('silence') : false;
}

export function buildContent(
  alertType: AlertType,
  preferences: AlertPreferences,
): NotificationContentInput {
  return {
    title: ALERT_LABELS[alertType],
    body: NOTIFICATION_BODIES[alertType],
    interruptionLevel: 'timeSensitive',
    priority: AndroidNotificationPriority.MAX,
    sound: selectContentSound(alertType, preferences),
    ...(preferences.vibrationOn && { vibrate: ANDROID_ALERT_PATTERN_MS }),
  };
}
