import { getCaseChange } from '@/domain/case-change';
import { createClock } from '@/services/clock';

import { createFakeBackButton } from '../../dev/fakes/fake-back-button';
import { createFakeDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { createFakeSoundStatus } from '../../dev/fakes/fake-sound-status';
import { createFaultyStorage } from '../../dev/fakes/faulty-storage';
import { createTestId } from '../case-builder';
import { createFakeAppLifecycle, createFakeAudio, createFakeKeepAwake } from './fake-devices';
import { createInMemoryStorage } from './in-memory-storage';

export function createTestServices(overrides = {}) {
  return {
    storage: createFaultyStorage(createInMemoryStorage()),
    clock: createClock(),
    createId: createTestId,
    audio: createFakeAudio(),
    vibrator: { vibrateForEntry: jest.fn(), vibrateForAlert: jest.fn() },
    notifications: createFakeNotifications(),
    soundStatus: createFakeSoundStatus(),
    keepAwake: createFakeKeepAwake(),
    appLifecycle: createFakeAppLifecycle(),
    backButton: createFakeBackButton(),
    screenReader: { announceMessage: jest.fn(), focusElement: jest.fn() },
    diagnostics: createFakeDiagnostics(),
    ...overrides,
  };
}

export async function storeCases(storage, cases) {
  for (const arrestCase of cases) await storage.saveCase(getCaseChange(null, arrestCase));
}
