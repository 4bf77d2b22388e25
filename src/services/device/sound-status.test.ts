import {
  RINGER_MODE,
  changeRingerMode,
  changeVolume,
  getVolume,
  resetVolumeManagerMock,
  volumeState,
} from '../../../test/library-mocks/react-native-volume-manager';
import { createSoundStatusMonitor, initializeVolumeManager } from './sound-status';

jest.mock('react-native-volume-manager', () =>
  jest.requireActual('../../../test/library-mocks/react-native-volume-manager'),
);
jest.useFakeTimers();

const onStatus = jest.fn();

async function startMonitor() {
  const monitor = createSoundStatusMonitor();
  monitor.subscribeToStatus(onStatus);
  await jest.runAllTimersAsync();
  return monitor;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetVolumeManagerMock();
});

test('reports nothing before the status is known', () => {
  createSoundStatusMonitor().subscribeToStatus(onStatus);

  expect(onStatus).not.toHaveBeenCalled();
});

test.each([
  [0.25, true],
  [0.3, false],
])('reports an initial volume of %d once, with isVolumeLow %s', async (volume, isVolumeLow) => {
  volumeState.volume = volume;

  await startMonitor();

  expect(onStatus.mock.calls).toEqual([[{ isSilent: false, isVolumeLow }]]);
});

test('reports a change of the media volume', async () => {
  await startMonitor();

  changeVolume(0.1);

  expect(onStatus).toHaveBeenLastCalledWith({ isSilent: false, isVolumeLow: true });
});

test('ignores the volume of other streams', async () => {
  await startMonitor();

  changeVolume(0, 'alarm');

  expect(onStatus).toHaveBeenCalledTimes(1);
});

test.each(['silent', 'vibrate'])('reports the ringer mode %s as silent', async (modeName) => {
  await startMonitor();

  changeRingerMode(RINGER_MODE[modeName]);
  await jest.runAllTimersAsync();

  expect(onStatus).toHaveBeenLastCalledWith({ isSilent: true, isVolumeLow: false });
});

test('does not report a media volume of 0 as silent mode', async () => {
  volumeState.volume = 0;
  await startMonitor();

  changeRingerMode(RINGER_MODE.normal);
  await jest.runAllTimersAsync();

  expect(onStatus).toHaveBeenLastCalledWith({ isSilent: false, isVolumeLow: true });
});

test('reports an earlier silent event to a new subscriber', async () => {
  const monitor = createSoundStatusMonitor();
  changeRingerMode(RINGER_MODE.silent);
  await jest.runAllTimersAsync();

  monitor.subscribeToStatus(onStatus);

  expect(onStatus.mock.calls).toEqual([[{ isSilent: true, isVolumeLow: false }]]);
});

test('refreshStatus reads a volume that changed in the background', async () => {
  const monitor = await startMonitor();
  volumeState.volume = 0;

  monitor.refreshStatus();
  await jest.runAllTimersAsync();

  expect(onStatus).toHaveBeenLastCalledWith({ isSilent: false, isVolumeLow: true });
});

test('refreshStatus keeps the status when getVolume rejects', async () => {
  const monitor = await startMonitor();
  getVolume.mockRejectedValueOnce(new Error('Native call failed'));

  monitor.refreshStatus();
  await jest.runAllTimersAsync();

  expect(onStatus).toHaveBeenCalledTimes(1);
});

test('initializeVolumeManager waits for the native module to respond', async () => {
  getVolume.mockReturnValueOnce(new Promise(() => {}));
  const onInitialized = jest.fn();

  void initializeVolumeManager().then(onInitialized);
  await jest.runAllTimersAsync();

  expect(onInitialized).not.toHaveBeenCalled();
});

test('initializeVolumeManager resolves when getVolume rejects', async () => {
  getVolume.mockRejectedValueOnce(new Error('Native call failed'));

  await expect(initializeVolumeManager()).resolves.toBeUndefined();
});
