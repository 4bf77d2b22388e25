import { createEventChannel } from '../../dev/fakes/event-channel';

export function createFakeAudio() {
  const progressEvents = createEventChannel();
  const failures = createEventChannel<boolean>();
  const audio = {
    metronome: null,
    playedTones: [],
    emitProgress: progressEvents.emit,
    emitFailure: failures.emit,
    subscribeToProgress: progressEvents.subscribe,
    subscribeToFailure: failures.subscribe,
    setMetronome(output) {
      audio.metronome = output;
    },
    playTone(tone) {
      audio.playedTones.push(tone);
    },
  };
  return audio;
}

export function createFakeAppLifecycle() {
  const changes = createEventChannel<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: changes.subscribe,
    setForeground(value) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isEnabled: false,
    setKeepAwake(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
