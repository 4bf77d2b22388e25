import { setAudioModeAsync, type AudioMode } from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import type { Audio, MetronomeOutput } from './interfaces';
import { startMetronomePlayer, type MetronomePlayer } from './metronome-player';
import { ignoreFailure } from './ignore-failure';
import { createToneQueue } from './tone-queue';

const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // The other modes take audio focus on Android, and losing it pauses every player.
  interruptionMode: 'mixWithOthers',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

type FailureSource = 'session' | 'metronome' | 'tones';

/**
 * @param sessionReady Settles once no other library will change the iOS audio session. The audio
 * mode is set after that, and nothing plays before the mode is set.
 */
export function createAudio(sessionReady: Promise<unknown>): Audio {
  const progressListeners = new Set<() => void>();
  const failedSources = new Set<FailureSource>();
  const failureStore = createStore<boolean>(() => false);
  const toneQueue = createToneQueue((hasFailed) => setFailure('tones', hasFailed));
  let metronome: MetronomePlayer | null = null;

  function setFailure(source: FailureSource, hasFailed: boolean): void {
    if (hasFailed) failedSources.add(source);
    else failedSources.delete(source);
    failureStore.setState(failedSources.size > 0);
  }

  function configureSession(): Promise<void> {
    return setAudioModeAsync(AUDIO_MODE).then(
      () => setFailure('session', false),
      () => setFailure('session', true),
    );
  }

  function handleProgress(): void {
    toneQueue.checkTimeout();
    progressListeners.forEach((listener) => listener());
  }

  function applyMetronomeOutput(output: MetronomeOutput | null): void {
    if (output === null) {
      metronome?.stopPlayback();
      metronome = null;
      setFailure('metronome', false);
    } else if (metronome === null) {
      metronome = startMetronomePlayer(output, {
        onProgress: handleProgress,
        onFailureChange: (hasFailed) => setFailure('metronome', hasFailed),
      });
    } else {
      metronome.setOutput(output);
    }
  }

  const initialization = sessionReady
    .catch(ignoreFailure)
    .then(configureSession)
    .then(toneQueue.preloadTones);

  /** Runs commands in call order, and retries a failed session configuration with each one. */
  function runAfterInitialization(command: () => void): void {
    void initialization.then(() => {
      if (failedSources.has('session')) void configureSession();
      command();
    });
  }

  return {
    setMetronome: (output) => runAfterInitialization(() => applyMetronomeOutput(output)),
    playTone: (tone) => runAfterInitialization(() => toneQueue.enqueueTone(tone)),
    subscribeToProgress(listener) {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    },
    subscribeToFailure(listener) {
      if (failureStore.getState()) listener(true);
      return failureStore.subscribe((hasFailed) => listener(hasFailed));
    },
  };
}
