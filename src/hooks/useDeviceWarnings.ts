import { useStore } from 'zustand';

import { useStores } from '@/providers/AppProvider';

import { useSettings } from './useSettings';

export interface DeviceWarning {
  source: 'sound' | 'notifications';
  title: string;
  consequence: string;
}

/** Returns what may keep an alert from reaching the user, most urgent first. */
export function useDeviceWarnings(): DeviceWarning[] {
  const { hasAudioFailed, isVolumeLow, isSilent, notificationPermission } = useStore(
    useStores().deviceStore,
  );
  const { soundOn, vibrationOn } = useSettings().settings;
  const warnings: DeviceWarning[] = [];

  if (hasAudioFailed) {
    const consequence = `Alerts still show${vibrationOn ? ' and vibrate' : ''}, without tones or metronome.`;
    warnings.push({ source: 'sound', title: 'Sound failed', consequence });
  }
  if (isVolumeLow && soundOn) {
    const consequence = 'Turn it up to hear tones and the metronome.';
    warnings.push({ source: 'sound', title: 'Volume is low', consequence });
  }
  if (isSilent) {
    const consequence =
      soundOn && !hasAudioFailed
        ? 'Tones still play at media volume; background notifications may not sound.'
        : 'Background notifications may not sound.';
    warnings.push({ source: 'sound', title: 'Phone is on silent', consequence });
  }
  if (notificationPermission !== null && notificationPermission !== 'granted') {
    const consequence = 'Alerts may not reach you outside the app.';
    warnings.push({ source: 'notifications', title: 'Notifications are off', consequence });
  }
  return warnings;
}
