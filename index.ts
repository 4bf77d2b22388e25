import { randomUUID } from 'expo-crypto';

import { createClock } from '@/services/clock';
import { createAppLifecycle } from '@/services/device/app-lifecycle';
import { createAudio } from '@/services/device/audio';
import { createBackButton } from '@/services/device/back-button';
import { createKeepAwake } from '@/services/device/keep-awake';
import { createNotifications } from '@/services/device/notifications';
import { createScreenReader } from '@/services/device/screen-reader';
import { createSoundStatusMonitor, initializeVolumeManager } from '@/services/device/sound-status';
import { createVibrator } from '@/services/device/vibrator';
import { createNoopDiagnostics } from '@/services/diagnostics';
import { openDatabase } from '@/services/storage/open-database';
import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { registerApp } from './register-app';

registerApp({
  storage: createSqliteStorage(openDatabase),
  clock: createClock(),
  createId: randomUUID,
  audio: createAudio(initializeVolumeManager()),
  vibrator: createVibrator(),
  notifications: createNotifications(),
  soundStatus: createSoundStatusMonitor(),
  keepAwake: createKeepAwake(),
  appLifecycle: createAppLifecycle(),
  backButton: createBackButton(),
  screenReader: createScreenReader(),
  diagnostics: createNoopDiagnostics(),
});
