import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { createPlayer, releasePlayer } from './audio-player';
import type { Tone } from './interfaces';
import { TONE_ASSETS } from './sound-assets';
import { createTaskQueue } from './task-queue';

/** About twice the longest tone. An interrupted player never reports `didJustFinish`. */
const TONE_TIMEOUT_MS = 3000;

type ToneOutcome = 'finished' | 'failed' | 'timed_out';

interface TonePlayback {
  tone: Tone;
  timeoutAtMs: number;
  resolve(outcome: ToneOutcome): void;
}

export interface ToneQueue {
  preloadTones(): void;
  enqueueTone(tone: Tone): void;
  /** Applies the timeout without a timer, because timers stop in the background on Android. */
  checkTimeout(): void;
}

/** Plays tones one at a time. A player that does not finish is replaced on its next use. */
export function createToneQueue(onFailureChange: (hasFailed: boolean) => void): ToneQueue {
  const enqueueTask = createTaskQueue();
  const players = new Map<Tone, AudioPlayer>();
  const tonesWithLoadError = new Set<Tone>();
  let playback: TonePlayback | null = null;

  function getPlayer(tone: Tone): AudioPlayer {
    const player =
      players.get(tone) ?? createPlayer(TONE_ASSETS[tone], (status) => handleStatus(tone, status));
    players.set(tone, player);
    return player;
  }

  function discardPlayer(tone: Tone): void {
    const player = players.get(tone);
    players.delete(tone);
    if (player) releasePlayer(player);
  }

  function reportLoadError(tone: Tone): void {
    discardPlayer(tone);
    tonesWithLoadError.add(tone);
    onFailureChange(true);
  }

  function handleStatus(tone: Tone, status: AudioStatus): void {
    if (status.error) reportLoadError(tone);
    if (playback?.tone !== tone) return;
    if (status.error) playback.resolve('failed');
    else if (status.didJustFinish) playback.resolve('finished');
  }

  function playFromStart(tone: Tone, player: AudioPlayer): Promise<ToneOutcome> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<ToneOutcome>((resolve) => {
      playback = { tone, timeoutAtMs: performance.now() + TONE_TIMEOUT_MS, resolve };
      timer = setTimeout(() => resolve('timed_out'), TONE_TIMEOUT_MS);
      player
        .seekTo(0, 0, 0)
        .then(() => player.play())
        .catch(() => resolve('failed'));
    }).finally(() => {
      clearTimeout(timer);
      playback = null;
    });
  }

  /** Resolves to whether any part of `tone` was played. */
  async function playTone(tone: Tone): Promise<boolean> {
    const player = getPlayer(tone);
    const outcome = await playFromStart(tone, player);
    if (outcome === 'finished') return true;
    const hasStarted = outcome === 'timed_out' && (player.currentTime > 0 || !player.paused);
    discardPlayer(tone);
    return hasStarted;
  }

  return {
    preloadTones() {
      for (const tone of Object.keys(TONE_ASSETS) as Tone[]) {
        try {
          getPlayer(tone);
        } catch {
          reportLoadError(tone);
        }
      }
    },
    enqueueTone(tone) {
      void enqueueTask(async () => {
        const hasPlayed = await playTone(tone).catch(() => false);
        if (hasPlayed) tonesWithLoadError.delete(tone);
        onFailureChange(!hasPlayed || tonesWithLoadError.size > 0);
      });
    },
    checkTimeout() {
      if (playback && performance.now() >= playback.timeoutAtMs) playback.resolve('timed_out');
    },
  };
}
