import type { AppDriver } from '../support/app-driver';

/**
 * Walks through screens from a fresh install and calls `inspectState` in each state. The
 * screenshots and the accessibility checks share these walks.
 */
export type Tour = (
  app: AppDriver,
  inspectState: (stateName: string) => Promise<void>,
) => Promise<void>;
