import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const RINGER_MODE = { silent: 0, vibrate: 1, normal: 2 };

const INITIAL_STATE = { volume: 1, ringerMode: RINGER_MODE.normal };
const isAndroid = Platform.OS === 'android';
const emitter = new EventEmitter();

/** Assigning to this state emits no event, like a change while the app is in the background. */
export const volumeState = { ...INITIAL_STATE };

export const getVolume = jest.fn(async () => ({ volume: volumeState.volume }));

export async function getRingerMode() {
  return isAndroid ? volumeState.ringerMode : undefined;
}

export function addVolumeListener(listener) {
  emitter.on('volume', listener);
}

export function addSilentListener(listener) {
  if (!isAndroid) emitter.on('silent', listener);
}

export function addRingerListener(listener) {
  if (isAndroid) emitter.on('ringer', listener);
}

/** iOS observes only the media volume, and sends no `type`. */
export function changeVolume(volume, type = 'music') {
  if (type === 'music') volumeState.volume = volume;
  if (isAndroid) emitter.emit('volume', { volume, type });
  else if (type === 'music') emitter.emit('volume', { volume });
}

export function changeRingerMode(ringerMode) {
  volumeState.ringerMode = ringerMode;
  const isMuted = ringerMode !== RINGER_MODE.normal;
  emitter.emit('silent', { isMuted });
  emitter.emit('ringer', { status: isMuted || volumeState.volume === 0 });
}

export function resetVolumeManagerMock() {
  emitter.removeAllListeners();
  Object.assign(volumeState, INITIAL_STATE);
}
