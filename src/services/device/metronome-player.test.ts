import {
  audioState,
  createAudioPlayer,
  getMetronomePlayer,
  resetAudioMock,
} from '../../../test/library-mocks/expo-audio';
import { createAudio } from './audio';

jest.mock('expo-audio', () => jest.requireActual('../../../test/library-mocks/expo-audio'));

const OUTPUT = { bpm: 110, isMuted: false };

let audio;
let onFailure;

async function setMetronome(output) {
  audio.setMetronome(output);
  await jest.advanceTimersByTimeAsync(0);
  return getMetronomePlayer();
}

function simulateIncomingCall() {
  audioState.isSessionUnavailable = true;
  getMetronomePlayer().interruptPlayback();
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetAudioMock();
  onFailure = jest.fn();
  audio = createAudio(Promise.resolve());
  audio.subscribeToFailure(onFailure);
  await jest.advanceTimersByTimeAsync(0);
});

describe('playback', () => {
  test.each(Array.from({ length: 21 }, (_, index) => 100 + index))(
    'loops the bundled track for %i bpm',
    async (bpm) => {
      const player = await setMetronome({ bpm, isMuted: false });

      expect(player).toMatchObject({ soundName: `metronome_${bpm}`, playing: true, volume: 1 });
    },
  );

  test('makes no native call per beat', async () => {
    const player = await setMetronome(OUTPUT);
    const expectedCallCount = player.nativeCallCount;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(player.nativeCallCount).toBe(expectedCallCount);
  });

  test('leaves playback alone when the same output is set again', async () => {
    const player = await setMetronome(OUTPUT);
    const expectedCallCount = player.nativeCallCount;

    await setMetronome({ ...OUTPUT });

    expect(player.nativeCallCount).toBe(expectedCallCount);
  });

  test('sets loop again on a rate change, because replace can reset it', async () => {
    const player = await setMetronome(OUTPUT);
    player.loop = false;

    await setMetronome({ ...OUTPUT, bpm: 120 });

    expect(player.loop).toBe(true);
  });

  test('keeps playing at volume 0 while muted', async () => {
    const player = await setMetronome(OUTPUT);

    await setMetronome({ ...OUTPUT, isMuted: true });

    expect(player).toMatchObject({ playing: true, volume: 0 });
  });

  test('reports progress twice a second while muted', async () => {
    await setMetronome({ ...OUTPUT, isMuted: true });
    const onProgress = jest.fn();
    audio.subscribeToProgress(onProgress);

    await jest.advanceTimersByTimeAsync(2000);

    expect(onProgress).toHaveBeenCalledTimes(4);
  });

  test('stops and releases the player for a null output', async () => {
    const player = await setMetronome(OUTPUT);

    await setMetronome(null);

    expect(player).toMatchObject({ playing: false, isReleased: true });
  });

  test('leaves no timer running after a stop', async () => {
    await setMetronome(OUTPUT);

    await setMetronome(null);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('lock screen session', () => {
  test('survives a rate change', async () => {
    const player = await setMetronome(OUTPUT);

    await setMetronome({ ...OUTPUT, bpm: 120 });

    expect(player).toMatchObject({ soundName: 'metronome_120', playing: true });
    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    expect(player.clearLockScreenControls).not.toHaveBeenCalled();
  });

  test('ends with the metronome', async () => {
    const player = await setMetronome(OUTPUT);

    await setMetronome(null);

    expect(player.clearLockScreenControls).toHaveBeenCalledTimes(1);
  });

  test('starts again for the next case', async () => {
    await setMetronome(OUTPUT);
    await setMetronome(null);

    const nextPlayer = await setMetronome(OUTPUT);

    expect(nextPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  test('is requested again after Android refuses to start the service', async () => {
    createAudioPlayer.mockImplementationOnce((source, options) => {
      const player = createAudioPlayer(source, options);
      player.setActiveForLockScreen.mockImplementationOnce(() => {
        throw new Error('Not allowed to start service: app is in background');
      });
      return player;
    });
    const player = await setMetronome(OUTPUT);

    await setMetronome(OUTPUT);

    expect(player.setActiveForLockScreen).toHaveReturnedTimes(1);
  });
});

describe('recovery', () => {
  test('restarts without a timer when a status event reports a pause', async () => {
    const player = await setMetronome(OUTPUT);

    player.interruptPlayback();

    expect(player.playing).toBe(true);
  });

  test('restarts within 1 s of a pause that has no status event', async () => {
    const player = await setMetronome(OUTPUT);

    player.interruptPlayback({ emitsStatus: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(player.playing).toBe(true);
  });

  test('reports no failure for separate interruptions that each recover', async () => {
    const player = await setMetronome(OUTPUT);

    for (let index = 0; index < 5; index += 1) {
      player.interruptPlayback({ emitsStatus: false });
      await jest.advanceTimersByTimeAsync(2000);
    }

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('reports a failure after three failed restarts', async () => {
    await setMetronome(OUTPUT);

    simulateIncomingCall();
    await jest.advanceTimersByTimeAsync(3000);

    expect(onFailure.mock.calls).toEqual([[true]]);
  });

  test('recovers when a long call ends', async () => {
    const player = await setMetronome(OUTPUT);
    simulateIncomingCall();
    await jest.advanceTimersByTimeAsync(60_000);

    audioState.isSessionUnavailable = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(player.playing).toBe(true);
    expect(onFailure.mock.calls).toEqual([[true], [false]]);
  });

  test('clears its failure when it is stopped', async () => {
    audioState.unloadableSounds.add('metronome_110');
    await setMetronome(OUTPUT);

    await setMetronome(null);

    expect(onFailure.mock.calls).toEqual([[true], [false]]);
  });

  test('reloads a track after a load error', async () => {
    audioState.unloadableSounds.add('metronome_110');
    const player = await setMetronome(OUTPUT);

    audioState.unloadableSounds.clear();
    await jest.advanceTimersByTimeAsync(1000);

    expect(player.playing).toBe(true);
  });

  test('creates the player again after its constructor throws', async () => {
    createAudioPlayer.mockImplementationOnce(() => {
      throw new Error('React context lost');
    });
    await setMetronome(OUTPUT);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getMetronomePlayer().playing).toBe(true);
  });
});
