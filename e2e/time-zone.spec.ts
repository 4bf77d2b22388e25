import { expect, test } from './support/fixtures';

// The default zone is left unset, because only one override can be active.
test.use({ timezoneId: '' });

test('a time-zone change during a case leaves the timers alone', async ({ app, page }) => {
  await app.startAdultCase();
  await app.pressTestId('log-epinephrine');
  const session = await page.context().newCDPSession(page);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });
  await app.advanceTime(60);

  await expect(app.getByTestId('elapsed-time')).toHaveText(/^01:\d\d$/);
  await expect(app.getByTestId('epinephrine-time')).toHaveText(/^01:\d\d$/);
});
