import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'textbox'];

/** Returns the name and rectangle of each control that a user can reach, in document order. */
export function measureControls(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  );
  return controls.evaluateAll((elements) =>
    // A virtualized list can unmount rows between the query and this callback.
    elements
      .filter((element) => element.isConnected)
      .map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return {
          name: element.dataset.testid ?? element.ariaLabel ?? element.textContent,
          box: {
            x: Math.round(x),
            y: Math.round(y),
            width: Math.round(width),
            height: Math.round(height),
          },
        };
      }),
  );
}

/** Returns each text that is cut off. Timeline rows are exempt: a long note opens in full. */
export function findTruncatedTexts(page: Page) {
  return page.locator('#root [dir="auto"]:not(input, textarea)').evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[aria-hidden="true"], [data-testid="timeline-event"]'))
      .filter(
        ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
          // Glyphs may exceed a tight line box by a few pixels; a hidden line exceeds it by more.
          scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 8,
      )
      .map(({ textContent }) => textContent),
  );
}
