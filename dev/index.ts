import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createAppLifecycle } from '@/services/device/app-lifecycle';
import { createAudio } from '@/services/device/audio';
import { createKeepAwake } from '@/services/device/keep-awake';
import { createVibrator } from '@/services/device/vibrator';
import { openDatabase } from '@/services/storage/open-database';
import { createSqliteStorage } from '@/services/storage/sqlite-storage';

import { registerApp } from '../register-app';
import { setUpBrowserHost } from './browser-host';
import { createDevTools } from './dev-tools';
import { createMenuItems } from './menu-items';
import { setUpPhoneHost } from './phone-host';

const devTools = createDevTools(createSqliteStorage(openDatabase));
// For the debugger's console, the end-to-end tests and the benchmarks.
Object.assign(globalThis, { devTools });

const setUpHost = Platform.OS === 'web' ? setUpBrowserHost : setUpPhoneHost;

registerApp({
  ...devTools.services,
  ...setUpHost(createMenuItems(devTools)),
  createId: randomUUID,
  audio: createAudio(Promise.resolve()),
  vibrator: createVibrator(),
  keepAwake: createKeepAwake(),
  appLifecycle: createAppLifecycle(),
});
