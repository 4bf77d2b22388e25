import type { Clock } from './clock';
import type {
  AppLifecycle,
  Audio,
  BackButton,
  KeepAwake,
  Notifications,
  ScreenReader,
  SoundStatusMonitor,
  Vibrator,
} from './device/interfaces';
import type { Diagnostics } from './diagnostics';
import type { Storage } from './storage/storage';

/** Everything that the app needs from the phone. An entry point creates it once. */
export interface Services {
  storage: Storage;
  clock: Clock;
  createId: () => string;
  audio: Audio;
  vibrator: Vibrator;
  notifications: Notifications;
  soundStatus: SoundStatusMonitor;
  keepAwake: KeepAwake;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  screenReader: ScreenReader;
  diagnostics: Diagnostics;
}
