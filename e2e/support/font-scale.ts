import type { Page } from '@playwright/test';

/**
 * A browser has no system font scale, so this applies React Native's rules to the page: the scale
 * in `Dimensions`, each text's `maxFontSizeMultiplier`, and `adjustsFontSizeToFit`.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/index.*\.(js|bundle)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}

/** Runs in the page. */
function scaleTextElements(fontScale: number) {
  const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] > span, input, textarea)';
  const MIN_FITTED_RATIO = 0.7;

  /** react-native-web drops the font scaling props, so they are read from the React tree. */
  function getTextProps(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    const props = {};
    for (fiber = fiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }

  function scaleElement(element: HTMLElement) {
    const { maxFontSizeMultiplier, adjustsFontSizeToFit, allowFontScaling } = getTextProps(element);
    if (allowFontScaling === false) return;
    const { fontSize, lineHeight } = getComputedStyle(element);
    // A size that differs from the one applied last was set by the app.
    if (fontSize !== element.dataset.scaledFontSize) {
      element.dataset.baseMetrics = `${parseFloat(fontSize)} ${parseFloat(lineHeight)}`;
    }
    const [baseFontSize, baseLineHeight] = element.dataset.baseMetrics.split(' ').map(Number);
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    element.style.fontSize = `${baseFontSize * scale}px`;
    if (baseLineHeight) element.style.lineHeight = `${baseLineHeight * scale}px`;
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      const ratio = Math.max(MIN_FITTED_RATIO, (element.clientWidth - 2) / element.scrollWidth);
      element.style.fontSize = `${baseFontSize * scale * ratio}px`;
    }
    element.dataset.scaledFontSize = getComputedStyle(element).fontSize;
  }

  new MutationObserver(() =>
    document.querySelectorAll(TEXT_SELECTOR).forEach(scaleElement),
  ).observe(document, { childList: true, characterData: true, subtree: true });
}
