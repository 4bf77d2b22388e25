import { reloadAppAsync } from 'expo';

import type { DevTools } from './dev-tools';

export type MenuItems = Record<string, () => void>;

export function createMenuItems({ services, skipTime, addClosedCases }: DevTools): MenuItems {
  const { faults } = services.storage;
  return {
    'Skip 30 seconds': () => skipTime(30),
    'Skip 100 seconds': () => skipTime(100),
    'Add 24 sample cases': async () => {
      await addClosedCases({ seed: Date.now(), count: 24, dayCount: 170 });
      await reloadAppAsync();
    },
    'Toggle failing writes': () => {
      faults.areWritesFailing = !faults.areWritesFailing;
    },
    'Toggle failing reads': () => {
      faults.areReadsFailing = !faults.areReadsFailing;
    },
    'Toggle silent mode': () => services.soundStatus.toggleFlag('isSilent'),
    'Toggle low volume': () => services.soundStatus.toggleFlag('isVolumeLow'),
  };
}
