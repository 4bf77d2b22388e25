import {
  RINGER_MODE,
  addRingerListener,
  addSilentListener,
  addVolumeListener,
  getRingerMode,
  getVolume,
  type VolumeResult,
} from 'react-native-volume-manager';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SoundStatus, SoundStatusMonitor } from './interfaces';
import { ignoreFailure } from './ignore-failure';

// react-native-volume-manager throws on import where it is not linked, so only the release entry
// imports this module.

/** As a fraction of the maximum media volume. */
const LOW_VOLUME_THRESHOLD = 0.3;
const DEFAULT_STATUS: SoundStatus = { isSilent: false, isVolumeLow: false };

/**
 * Resolves once the native module exists. Its iOS initializer sets the audio session category to
 * Ambient, which would overwrite an audio mode that was set earlier.
 */
export async function initializeVolumeManager(): Promise<void> {
  await getVolume().catch(ignoreFailure);
}

/** Create one per app: its native subscriptions are permanent, as iOS sends its first value once. */
export function createSoundStatusMonitor(): SoundStatusMonitor {
  const statusStore = createStore<SoundStatus | null>(() => null);

  function updateStatus(patch: Partial<SoundStatus>): void {
    const status = { ...DEFAULT_STATUS, ...statusStore.getState(), ...patch };
    if (!shallow(status, statusStore.getState())) statusStore.setState(status);
  }

  /** Android reports the volume of every stream. iOS has one, and omits `type`. */
  function handleVolume({ volume, type = 'music' }: VolumeResult): void {
    if (type === 'music') updateStatus({ isVolumeLow: volume < LOW_VOLUME_THRESHOLD });
  }

  /** `ringerMode` is undefined on iOS. */
  function handleRingerMode(ringerMode: number | undefined): void {
    if (ringerMode !== undefined) updateStatus({ isSilent: ringerMode !== RINGER_MODE.normal });
  }

  function refreshStatus(): void {
    getVolume().then(handleVolume, ignoreFailure);
    getRingerMode().then(handleRingerMode, ignoreFailure);
  }

  addVolumeListener(handleVolume);
  // The event's own `status` is also true for a normal ringer mode with the media volume at 0.
  addRingerListener(refreshStatus);
  addSilentListener(({ isMuted }) => {
    updateStatus({ isSilent: isMuted });
    // On iOS `getVolume` reads a system slider, which may still hold 0 right after launch.
    refreshStatus();
  });
  refreshStatus();

  return {
    subscribeToStatus(listener) {
      function reportStatus(status: SoundStatus | null): void {
        if (status !== null) listener(status);
      }
      reportStatus(statusStore.getState());
      return statusStore.subscribe(reportStatus);
    },
    refreshStatus,
  };
}
