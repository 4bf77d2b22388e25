import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { readRecording } from '../click-onsets';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

// jest-expo resolves every asset to the number 1. Each sound resolves to its file path instead.
for (const fileName of readdirSync(SOUND_DIRECTORY)) {
  const filePath = path.join(SOUND_DIRECTORY, fileName);
  jest.doMock(filePath, () => filePath);
}

function createInitialState() {
  return {
    /** Every player created, including released ones. */
    players: [] as MockAudioPlayer[],
    /** The name of each sound that started or resumed, in order. */
    startedSounds: [] as string[],
    /** Names of sounds whose load ends in a status event with `error`. */
    unloadableSounds: new Set<string>(),
    /** While true, `play` throws, as it does on iOS during a call. */
    isSessionUnavailable: false,
  };
}

export const audioState = createInitialState();

/** Follows AudioPlayer.swift and AudioPlayer.kt. Playback advances with Jest's timers. */
export class MockAudioPlayer {
  /** The absolute path of the WAV file. */
  source = '';
  loop = false;
  volume = 1;
  currentTime = 0;
  isLoaded = false;
  playing = false;
  isReleased = false;
  private shouldPlayWhenLoaded = false;
  private listeners = new Set<(status: object) => void>();
  private timer;
  private updateIntervalMs;

  constructor(source, { updateInterval = 500 } = {}) {
    this.updateIntervalMs = updateInterval;
    this.loadSource(source);
  }

  /** The file name without its extension: `cycle_end`, `metronome_110`. */
  get soundName() {
    return path.basename(this.source, '.wav');
  }

  /** iOS reads the requested rate. Android reads `isPlaying`, which is false while loading. */
  get paused() {
    return Platform.OS === 'ios' ? !this.shouldPlayWhenLoaded : !this.playing;
  }

  /** Calls of all the native methods below. */
  nativeCallCount = 0;

  play = this.mockNativeMethod(() => {
    if (audioState.isSessionUnavailable) throw new Error('Session activation failed');
    this.shouldPlayWhenLoaded = true;
    this.startPlayback();
  });
  pause = this.mockNativeMethod(() => this.interruptPlayback());
  seekTo = this.mockNativeMethod(async (seconds) => {
    this.currentTime = seconds;
  });
  replace = this.mockNativeMethod((source) => {
    const wasPlaying = this.playing;
    this.stopPlayback();
    this.shouldPlayWhenLoaded = wasPlaying;
    this.loadSource(source);
  });
  setActiveForLockScreen = this.mockNativeMethod();
  clearLockScreenControls = this.mockNativeMethod();
  /** Only unregisters the player: playback continues. */
  remove = this.mockNativeMethod();
  release = this.mockNativeMethod(() => {
    this.stopPlayback();
    this.isReleased = true;
  });

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  /** Pauses as the system does for a call, lost headphones or the lock screen's pause button. */
  interruptPlayback({ emitsStatus = true } = {}) {
    this.stopPlayback();
    if (emitsStatus) this.emitStatus();
  }

  private mockNativeMethod(implementation?) {
    return jest.fn((...parameters) => {
      if (this.isReleased) throw new Error('Cannot use shared object that was already released');
      this.nativeCallCount += 1;
      return implementation?.(...parameters);
    });
  }

  private emitStatus(overrides = {}) {
    const { playing, isLoaded, currentTime } = this;
    const status = { playing, isLoaded, currentTime, didJustFinish: false, error: null };
    this.listeners.forEach((listener) => listener({ ...status, ...overrides }));
  }

  private loadSource(source) {
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
    void Promise.resolve().then(() => {
      this.isLoaded = !audioState.unloadableSounds.has(this.soundName);
      this.emitStatus(this.isLoaded ? {} : { error: 'Source error' });
      this.startPlayback();
    });
  }

  private startPlayback() {
    if (!this.isLoaded || !this.shouldPlayWhenLoaded || this.playing) return;
    const durationSec = this.loop ? Infinity : this.readDurationSec();
    // A player at the end of its file stays there until `seekTo`.
    if (this.currentTime >= durationSec) return;

    this.playing = true;
    audioState.startedSounds.push(this.soundName);
    this.timer = setInterval(() => this.advancePlayback(durationSec), this.updateIntervalMs);
    void Promise.resolve().then(() => this.emitStatus());
  }

  private advancePlayback(durationSec) {
    this.currentTime = Math.min(durationSec, this.currentTime + this.updateIntervalMs / 1000);
    const didJustFinish = this.currentTime === durationSec;
    if (didJustFinish) this.stopPlayback();
    this.emitStatus({ didJustFinish });
  }

  private stopPlayback() {
    clearInterval(this.timer);
    this.playing = false;
    this.shouldPlayWhenLoaded = false;
  }

  private readDurationSec() {
    const { samples, samplesPerMs } = readRecording(this.source);
    return samples.length / samplesPerMs / 1000;
  }
}

export const createAudioPlayer = jest.fn((source, options) => {
  const player = new MockAudioPlayer(source, options);
  audioState.players.push(player);
  return player;
});

export const setAudioModeAsync = jest.fn(async () => {});

/** Returns the looping player that has not been released, if there is one. */
export function getMetronomePlayer(): MockAudioPlayer | undefined {
  return audioState.players.find((player) => player.loop && !player.isReleased);
}

export function getStartedTones(): string[] {
  return audioState.startedSounds.filter((soundName) => !soundName.startsWith('metronome'));
}

export function resetAudioMock() {
  audioState.players.forEach((player) => player.interruptPlayback({ emitsStatus: false }));
  Object.assign(audioState, createInitialState());
  createAudioPlayer.mockClear();
  setAudioModeAsync.mockClear();
}
