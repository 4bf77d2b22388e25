import { test } from './support/fixtures';
import { TOURS } from './tours';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANTS = {
  'small-light': { deviceName: 'small', colorScheme: 'light' },
  'small-dark': { deviceName: 'small', colorScheme: 'dark' },
  'regular-light': { deviceName: 'regular', colorScheme: 'light' },
  'regular-dark': { deviceName: 'regular', colorScheme: 'dark' },
  'large-font': { deviceName: 'regular', fontScale: 1.8 },
  tablet: { deviceName: 'tablet' },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...options, deviceScaleFactor: 2 });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, async ({ app, page }) => {
        await runTour(app, async (stateName) => {
          await app.waitForTransitions();
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variantName}/${tourName}-${stateName}.png`,
          });
        });
      });
    }
  });
}
