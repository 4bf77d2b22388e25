import type { Services } from '@/services/services';

import { createStores } from './stores';
import type { Stores } from './stores';
import { startDeviceSync } from './sync/device-sync';

/** Creates the stores, connects them to the phone and starts loading them from storage. */
export function startApp(services: Services): Stores {
  const stores = createStores(services);
  const { diagnostics, hydrationStore } = stores;
  startDeviceSync(stores, services);

  // Consent is a stored setting, so nothing can be sent before hydration.
  void hydrationStore
    .getState()
    .hydrateStores()
    .then(() => {
      void diagnostics.send('app_started', {});
      services.audio.subscribeToFailure((hasFailed) => {
        if (hasFailed) void diagnostics.send('audio_load_failed', {});
      });
    });

  return stores;
}
