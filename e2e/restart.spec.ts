import { chromium, expect, test } from '@playwright/test';

import { AppDriver } from './support/app-driver';

test('events and elapsed time survive a killed browser', async ({
  baseURL,
  launchOptions,
}, testInfo) => {
  async function launchBrowser(time) {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      baseURL,
    });
    await context.clock.install({ time });
    return new AppDriver(await context.newPage());
  }

  async function killBrowser({ page }) {
    const session = await page.context().browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closing = page.context().waitForEvent('close');
    // The browser process leads a process group, which includes the one that writes the database.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closing;
  }

  const firstApp = await launchBrowser('2027-01-09T14:00:00Z');
  await firstApp.startAdultCase();
  await firstApp.pressTestId('log-shock');
  await firstApp.pressTestId('log-epinephrine');
  const loadStoredCase = () =>
    firstApp.page.evaluate(() => globalThis.devTools.services.storage.loadActiveCase());
  await expect.poll(async () => (await loadStoredCase()).events).toHaveLength(2);
  const { startedAtMs } = await loadStoredCase();
  await killBrowser(firstApp);

  const secondApp = await launchBrowser(startedAtMs + 60_000);
  await secondApp.page.goto('/');
  await secondApp.pressButton(/Resume active case/);

  await expect(secondApp.getByTestId('timeline-event')).toContainText([
    'Epinephrine 1 mg IV',
    'Shock 1 · 200 J',
  ]);
  await expect(secondApp.getByTestId('elapsed-time')).toHaveText(/^01:\d\d$/);
  await secondApp.page.context().close();
});
