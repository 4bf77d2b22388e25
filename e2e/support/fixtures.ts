import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { DEVICES } from './devices';
import { emulateFontScale } from './font-scale';

export const test = baseTest.extend<{
  deviceName: keyof typeof DEVICES;
  fontScale: number;
  app: AppDriver;
}>({
  deviceName: ['regular', { option: true }],
  fontScale: [1, { option: true }],
  viewport: ({ deviceName }, use) => use(DEVICES[deviceName].viewport),

  /** The app on a controlled clock. Any uncaught error in the page fails the test. */
  app: async ({ page, deviceName, fontScale }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Keeps a development server from reloading the page when a file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: DEVICES[deviceName].insets,
    });
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await page.clock.install({ time: '2027-01-09T14:02:00-05:00' });

    await use(new AppDriver(page));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
