import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { findTruncatedTexts, measureControls } from './support/layout-checks';
import { TOURS } from './tours';

const MIN_TARGET_SIZE = 48;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about scrolling with a keyboard, which a phone's scroll view does not need.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

for (const options of [
  { deviceName: 'small', colorScheme: 'light' },
  { deviceName: 'regular', colorScheme: 'dark' },
]) {
  test.describe(`${options.deviceName} phone, ${options.colorScheme} theme`, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`every state of ${tourName} is accessible`, async ({ app, page }) => {
        await runTour(app, async (stateName) => {
          await app.waitForTransitions();
          const smallTargets = (await measureControls(page)).filter(
            ({ box }) => Math.min(box.width, box.height) < MIN_TARGET_SIZE,
          );

          expect.soft(smallTargets, `small targets in ${stateName}`).toEqual([]);
          expect.soft(await findTruncatedTexts(page), `truncated text in ${stateName}`).toEqual([]);
          expect.soft(await findAxeViolations(page), `axe violations in ${stateName}`).toEqual([]);
        });
      });
    }
  });
}
