import type { Locator, Page } from '@playwright/test';

/** Longer than every animation and than the guard of a new screen or sheet. */
const TRANSITION_MS = 500;

/** Operates the preview as a user would. Clicks wait for the double-tap guards by themselves. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getControl(name).click();
  }

  async pressTestId(testId: string) {
    await this.getByTestId(testId).click();
  }

  async selectOption(name: string | RegExp) {
    await this.getControl(name, 'radio').click();
  }

  async enterText(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async openTab(name: string) {
    await this.getControl(name, 'tab').click();
  }

  async openEvent(text: string | RegExp) {
    await this.getByTestId('timeline-event').filter({ hasText: text }).first().click();
  }

  async swipeLeft(locator: Locator) {
    await this.dragElement(locator, { x: -110, y: 0 });
  }

  async dragElement(locator: Locator, offset: { x: number; y: number }) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Opens a fresh install and accepts the disclaimer. */
  async launchToHome() {
    await this.page.goto('/');
    await this.pressButton('I understand');
    await this.getControl('Adult arrest').waitFor();
  }

  async startAdultCase() {
    await this.launchToHome();
    await this.pressButton('Adult arrest');
    await this.getByTestId('cycle-time').waitFor();
  }

  async terminateCase() {
    await this.pressButton('End case');
    await this.pressButton('Terminated');
    await this.pressTestId('dialog-confirm');
  }

  /** Stores generated cases and reloads, so that the app shows them. */
  async addClosedCases(options: { seed: number; count: number; dayCount: number }) {
    await this.page.evaluate(
      (caseOptions) => globalThis.devTools.addClosedCases(caseOptions),
      options,
    );
    await this.page.reload();
  }

  async setStorageFaults(faults: { areReadsFailing?: boolean; areWritesFailing?: boolean }) {
    await this.page.evaluate(
      (flags) => Object.assign(globalThis.devTools.services.storage.faults, flags),
      faults,
    );
  }

  /** Advances the clock second by second, so that alerts fire on time. */
  async advanceTime(durationSec: number) {
    for (let second = 0; second < durationSec; second += 1) await this.page.clock.fastForward(1000);
  }

  async advanceUntil(locator: Locator) {
    while (!(await locator.isVisible())) await this.advanceTime(1);
  }

  async waitForTransitions() {
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  /** Advances the clock in one step, as for a suspended app, so that alerts are missed. */
  async suspendApp(durationSec: number) {
    await this.page.clock.fastForward(durationSec * 1000);
  }
}
