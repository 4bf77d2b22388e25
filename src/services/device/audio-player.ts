import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

/** Bounds how late an alert fires in the background on Android. */
const STATUS_INTERVAL_MS = 500;

export function createPlayer(asset: number, onStatus: (status: AudioStatus) => void): AudioPlayer {
  const player = createAudioPlayer(asset, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise a player that stops on iOS deactivates the session under one that is starting.
    keepAudioSessionActive: true,
  });
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}

/** Stops `player` and frees its native resources. Any later use of it throws. */
export function releasePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  try {
    // `remove` only unregisters the player; it does not stop playback.
    player.pause();
    player.clearLockScreenControls();
    player.remove();
  } catch {
    // `release` also stops playback, asynchronously on Android.
  }
  player.release();
}
