import { getCaseChange } from '@/domain/case-change';
import type { ArrestCase } from '@/domain/arrest-case';
import { createClock } from '@/services/clock';
import type { Clock } from '@/services/clock';
import type { Storage } from '@/services/storage/storage';

import { createFakeDiagnostics } from './fakes/fake-diagnostics';
import type { FakeDiagnostics } from './fakes/fake-diagnostics';
import { createFakeNotifications } from './fakes/fake-notifications';
import type { FakeNotifications } from './fakes/fake-notifications';
import { createFakeSoundStatus } from './fakes/fake-sound-status';
import type { FakeSoundStatus } from './fakes/fake-sound-status';
import { createFaultyStorage } from './fakes/faulty-storage';
import type { FaultyStorage } from './fakes/faulty-storage';
import { generateActiveCase, generateClosedCases } from './sample-cases';

/** The services that a developer can control, and the controls. */
export interface DevTools {
  services: {
    storage: FaultyStorage;
    clock: Clock;
    notifications: FakeNotifications;
    soundStatus: FakeSoundStatus;
    diagnostics: FakeDiagnostics;
  };
  skipTime: (durationSec: number) => void;
  /** Writes to storage directly, so the app shows the cases after a reload. */
  addClosedCases: (options: { seed: number; count: number; dayCount: number }) => Promise<void>;
  /** Writes to storage directly, so the app shows the case after a reload. */
  addActiveCase: (options: { seed: number; eventCount: number }) => Promise<void>;
}

export function createDevTools(storage: Storage): DevTools {
  let skippedMs = 0;
  const clock = createClock(() => Date.now() + skippedMs);
  const saveNewCase = (arrestCase: ArrestCase): Promise<void> =>
    storage.saveCase(getCaseChange(null, arrestCase));

  return {
    services: {
      storage: createFaultyStorage(storage),
      clock,
      notifications: createFakeNotifications(),
      soundStatus: createFakeSoundStatus(),
      diagnostics: createFakeDiagnostics(),
    },
    skipTime(durationSec) {
      skippedMs += durationSec * 1000;
    },
    async addClosedCases({ seed, count, dayCount }) {
      await Promise.all(
        generateClosedCases(seed, count, dayCount, clock.getNowMs()).map(saveNewCase),
      );
    },
    addActiveCase: ({ seed, eventCount }) =>
      saveNewCase(generateActiveCase(seed, eventCount, clock.getNowMs())),
  };
}
