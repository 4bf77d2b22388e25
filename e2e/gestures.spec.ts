import { expect, test } from './support/fixtures';

/** A 640-point screen less a number pad. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 400 };

test('a swipe on a timeline row offers Delete', async ({ app }) => {
  await app.startAdultCase();
  await app.pressTestId('log-shock');
  await app.pressTestId('log-epinephrine');

  await app.swipeLeft(app.getByTestId('timeline-event').last());
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.pressButton('Delete');

  await expect(app.getByTestId('timeline-event')).toHaveText([/Epinephrine 1 mg IV/]);
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.startAdultCase();
  await app.pressTestId('open-shock');

  await app.dragElement(app.getControl('Shock 1', 'heading'), { x: 0, y: 160 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the second tap of a double tap on "Adult arrest" logs nothing', async ({ app, page }) => {
  await app.launchToHome();
  await app.getControl('Adult arrest').hover();

  // This point is on the start button, and then on the one-tap epinephrine button.
  await page.mouse.dblclick(320, 330, { delay: 40 });

  await expect(app.getByTestId('epinephrine-time')).toHaveText('None given');
});

test.describe('in the space above a keyboard', () => {
  test.use({ deviceName: 'small' });

  test('the weight and Start stay visible', async ({ app, page }) => {
    await app.launchToHome();
    await app.pressButton('Pediatric arrest');
    await app.enterText('Weight in kilograms', '20');

    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(app.getByTestId('weight-input')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Start · 20 kg')).toBeInViewport({ ratio: 1 });
  });

  test('the last field of a long sheet and Confirm stay visible', async ({ app, page }) => {
    await app.startAdultCase();
    await app.pressTestId('open-epinephrine');
    await app.getControl('Other', 'radio').first().click();
    await app.enterText('Amount with unit', '1 g');

    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(app.getControl('Amount with unit', 'textbox')).toBeInViewport({ ratio: 1 });
    await expect(app.getByTestId('sheet-confirm')).toBeInViewport({ ratio: 1 });
  });
});
