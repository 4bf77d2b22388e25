import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Vibrator } from './interfaces';
import { ignoreFailure } from './ignore-failure';

/** Three pulses, as alternating off and on durations. */
export const ANDROID_ALERT_PATTERN_MS = [0, 400, 200, 400, 200, 400];
/** The same pulses as delays between their starts, because iOS fixes their duration at 400 ms. */
const IOS_ALERT_PATTERN_MS = [0, 600, 600];

export function createVibrator(): Vibrator {
  const alertPatternMs = Platform.OS === 'ios' ? IOS_ALERT_PATTERN_MS : ANDROID_ALERT_PATTERN_MS;

  return {
    vibrateForEntry() {
      impactAsync(ImpactFeedbackStyle.Heavy).catch(ignoreFailure);
    },
    vibrateForAlert() {
      // Haptics are brief, and off in iOS Low Power Mode, so a pattern is added. It starts second
      // because Android cancels a running vibration when another one starts.
      notificationAsync(NotificationFeedbackType.Warning)
        .finally(() => Vibration.vibrate(alertPatternMs))
        .catch(ignoreFailure);
    },
  };
}
