import { expect, test } from './support/fixtures';

/** Records each audio element that the app plays. */
function recordPlayedElements() {
  const { play } = HTMLMediaElement.prototype;
  globalThis.playedElements = new Set();
  HTMLMediaElement.prototype.play = function () {
    globalThis.playedElements.add(this);
    return play.call(this);
  };
}

function getPlayback(page, soundName) {
  return page.evaluate((name) => {
    const element = [...globalThis.playedElements].find(({ src }) => src.includes(name));
    return { isLooping: element?.loop, hasAdvanced: element?.currentTime > 0 };
  }, soundName);
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(recordPlayedElements);
  await app.startAdultCase();
});

test('the bundled metronome track plays in a loop', async ({ page }) => {
  await expect
    .poll(() => getPlayback(page, 'metronome_110'))
    .toEqual({ isLooping: true, hasAdvanced: true });
});

test('the bundled tone plays at the end of a cycle', async ({ app, page }) => {
  await app.suspendApp(120);

  await expect
    .poll(() => getPlayback(page, 'cycle_end'))
    .toEqual({ isLooping: false, hasAdvanced: true });
});
