import {
  audioState,
  createAudioPlayer,
  getStartedTones,
  resetAudioMock,
} from '../../../test/library-mocks/expo-audio';
import { createToneQueue } from './tone-queue';

jest.mock('expo-audio', () => jest.requireActual('../../../test/library-mocks/expo-audio'));

const TIMEOUT_MS = 3000;

let toneQueue;
let onFailureChange;

function getPlayer(tone) {
  return audioState.players.findLast((player) => player.soundName === tone);
}

async function playTones(tones, durationMs = tones.length * TIMEOUT_MS) {
  tones.forEach((tone) => toneQueue.enqueueTone(tone));
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioMock();
  onFailureChange = jest.fn();
  toneQueue = createToneQueue(onFailureChange);
});

test('plays each tone from its own file, in order', async () => {
  const tones = ['cycle_end', 'epinephrine_limit', 'epinephrine_reminder', 'shockable_rhythm'];

  await playTones(tones);

  expect(getStartedTones()).toEqual(tones);
});

test('does not start a tone while another is playing', async () => {
  await playTones(['cycle_end', 'epinephrine_limit'], 1000);

  expect(getStartedTones()).toEqual(['cycle_end']);
});

test('replays a finished tone on the same player', async () => {
  await playTones(['cycle_end', 'cycle_end']);

  expect(getStartedTones()).toEqual(['cycle_end', 'cycle_end']);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

describe('the next tone', () => {
  const TONES = ['cycle_end', 'epinephrine_limit'];

  test('starts at once after a load error', async () => {
    audioState.unloadableSounds.add('cycle_end');

    await playTones(TONES, 0);

    expect(getStartedTones()).toEqual(['epinephrine_limit']);
  });

  test.each(['seekTo', 'play'])('starts at once after %s throws', async (methodName) => {
    toneQueue.preloadTones();
    getPlayer('cycle_end')[methodName].mockImplementationOnce(() => {
      throw new Error('Native call failed');
    });

    await playTones(TONES, 0);

    expect(getStartedTones()).toEqual(['epinephrine_limit']);
  });

  test('starts after the timeout when seekTo never settles', async () => {
    toneQueue.preloadTones();
    getPlayer('cycle_end').seekTo.mockReturnValueOnce(new Promise(() => {}));

    await playTones(TONES, TIMEOUT_MS);

    expect(getStartedTones()).toEqual(['epinephrine_limit']);
  });

  test('starts after the timeout when a tone is interrupted', async () => {
    await playTones(TONES, 500);

    getPlayer('cycle_end').interruptPlayback();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(getStartedTones()).toEqual(TONES);
  });

  test('starts on checkTimeout when timers are suspended', async () => {
    await playTones(TONES, 500);
    jest.clearAllTimers();
    jest.advanceTimersByTime(TIMEOUT_MS);

    toneQueue.checkTimeout();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStartedTones()).toEqual(TONES);
  });
});

describe('a failure', () => {
  test('is reported for a tone that cannot start', async () => {
    audioState.isSessionUnavailable = true;

    await playTones(['cycle_end']);

    expect(onFailureChange).toHaveBeenLastCalledWith(true);
  });

  test('is reported when play has no effect', async () => {
    toneQueue.preloadTones();
    getPlayer('cycle_end').play.mockImplementationOnce(() => {});

    await playTones(['cycle_end']);

    expect(onFailureChange).toHaveBeenLastCalledWith(true);
  });

  test('is not reported for a tone that is interrupted after it started', async () => {
    await playTones(['cycle_end'], 500);

    getPlayer('cycle_end').interruptPlayback();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(onFailureChange).not.toHaveBeenCalledWith(true);
  });

  test('to start is cleared when any tone plays', async () => {
    audioState.isSessionUnavailable = true;
    await playTones(['cycle_end']);

    audioState.isSessionUnavailable = false;
    await playTones(['shockable_rhythm']);

    expect(onFailureChange).toHaveBeenLastCalledWith(false);
  });

  test('to load persists when another tone plays', async () => {
    audioState.unloadableSounds.add('cycle_end');

    await playTones(['cycle_end', 'shockable_rhythm']);

    expect(onFailureChange).toHaveBeenLastCalledWith(true);
  });

  test('to load is cleared when that tone plays', async () => {
    audioState.unloadableSounds.add('cycle_end');
    await playTones(['cycle_end']);

    audioState.unloadableSounds.clear();
    await playTones(['cycle_end']);

    expect(onFailureChange).toHaveBeenLastCalledWith(false);
  });
});
