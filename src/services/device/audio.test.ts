import {
  audioState,
  createAudioPlayer,
  getMetronomePlayer,
  getStartedTones,
  resetAudioMock,
  setAudioModeAsync,
} from '../../../test/library-mocks/expo-audio';
import { createAudio } from './audio';

jest.mock('expo-audio', () => jest.requireActual('../../../test/library-mocks/expo-audio'));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioMock();
});

test('configures playback in silent mode and in the background, once', async () => {
  const audio = createAudio(Promise.resolve());

  audio.playTone('cycle_end');
  await flushPromises();

  expect(setAudioModeAsync.mock.calls).toMatchObject([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('does not use the library while sessionReady is pending', async () => {
  const audio = createAudio(new Promise(() => {}));

  audio.playTone('cycle_end');
  await flushPromises();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('applies commands that precede sessionReady in call order', async () => {
  const audio = createAudio(new Promise((resolve) => setTimeout(resolve, 100)));

  audio.setMetronome({ bpm: 110, isMuted: false });
  audio.setMetronome({ bpm: 115, isMuted: true });
  await jest.advanceTimersByTimeAsync(100);

  expect(getMetronomePlayer()).toMatchObject({
    soundName: 'metronome_115',
    volume: 0,
    playing: true,
  });
});

test('plays after sessionReady rejects', async () => {
  const audio = createAudio(Promise.reject(new Error('Initialization failed')));

  audio.playTone('cycle_end');
  await flushPromises();

  expect(getStartedTones()).toEqual(['cycle_end']);
});

test('creates every player with keepAudioSessionActive', async () => {
  createAudio(Promise.resolve()).setMetronome({ bpm: 110, isMuted: false });
  await flushPromises();

  const values = createAudioPlayer.mock.calls.map(([, options]) => options.keepAudioSessionActive);
  expect(values).toEqual([true, true, true, true, true]);
});

test('recovers from a failed session configuration on the next command', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('setCategory failed'));
  const audio = createAudio(Promise.resolve());
  const onFailure = jest.fn();
  audio.subscribeToFailure(onFailure);
  await flushPromises();

  audio.playTone('cycle_end');
  await flushPromises();

  expect(onFailure.mock.calls).toEqual([[true], [false]]);
});

test('reports an earlier failure to a new subscriber', async () => {
  audioState.unloadableSounds.add('cycle_end');
  const audio = createAudio(Promise.resolve());
  await flushPromises();
  const onFailure = jest.fn();

  audio.subscribeToFailure(onFailure);

  expect(onFailure.mock.calls).toEqual([[true]]);
});

test('reports a tone player that cannot be created', async () => {
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('React context lost');
  });
  const onFailure = jest.fn();

  createAudio(Promise.resolve()).subscribeToFailure(onFailure);
  await flushPromises();

  expect(onFailure.mock.calls).toEqual([[true]]);
});

test.each(['subscribeToFailure', 'subscribeToProgress'])(
  '%s returns a function that unsubscribes',
  async (methodName) => {
    audioState.unloadableSounds.add('cycle_end');
    const audio = createAudio(Promise.resolve());
    const listener = jest.fn();
    const unsubscribe = audio[methodName](listener);

    unsubscribe();
    audio.setMetronome({ bpm: 110, isMuted: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listener).not.toHaveBeenCalled();
  },
);
