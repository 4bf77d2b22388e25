import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';
import { findTruncatedTexts, measureControls } from './support/layout-checks';

/** The controls from the patient button to Note, then the first timeline row and its Undo. */
const FIXED_CONTROL_COUNT = 18;

async function measureFixedControls(app) {
  await app.waitForTransitions();
  return (await measureControls(app.page)).slice(0, FIXED_CONTROL_COUNT).map(({ box }) => box);
}

/** Reaches the fullest state: over an hour, both timers overdue, a banner and both toasts. */
async function fillLiveScreen(app) {
  await app.pressTestId('log-epinephrine');
  await app.pressTestId('log-antiarrhythmic');
  await app.suspendApp(4000);
  await app.pressButton('Not now');
  await app.setStorageFaults({ areWritesFailing: true });
  await app.pressTestId('log-shock');
  await app.pressTestId('undo-event');
  await app.getControl('Restore').waitFor();
}

const VARIANTS = [
  ...Object.keys(DEVICES).map((deviceName) => ({ deviceName, fontScale: 1 })),
  ...['small', 'regular', 'large'].map((deviceName) => ({ deviceName, fontScale: 2 })),
];

for (const { deviceName, fontScale } of VARIANTS) {
  test.describe(`${deviceName} device, font scale ${fontScale}`, () => {
    test.use({ deviceName, fontScale, contextOptions: { reducedMotion: 'reduce' } });

    test('every timer and action is whole and inside the safe area', async ({ app, page }) => {
      const { viewport, insets } = DEVICES[deviceName];
      await app.startAdultCase();
      await fillLiveScreen(app);

      for (const testId of [
        'elapsed-time',
        'cycle-time',
        'epinephrine-time',
        'next-step',
        'undo-event',
      ]) {
        await expect(app.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
      }
      const outsideControls = (await measureControls(page)).filter(
        ({ name, box }) =>
          name !== 'timeline-event' &&
          (box.y < insets.top ||
            box.y + box.height > viewport.height - insets.bottom ||
            box.x < 0 ||
            box.x + box.width > viewport.width),
      );
      expect(outsideControls).toEqual([]);
      expect(await findTruncatedTexts(page)).toEqual([]);
    });

    test('no button moves between states', async ({ app }) => {
      await app.startAdultCase();
      await app.pressTestId('log-shock');
      const initialBoxes = await measureFixedControls(app);

      await fillLiveScreen(app);
      expect(await measureFixedControls(app)).toEqual(initialBoxes);

      await app.pressTestId('open-patient');
      await app.selectOption('Pediatric');
      await app.pressTestId('sheet-confirm');
      expect(await measureFixedControls(app)).toEqual(initialBoxes);
    });
  });
}
