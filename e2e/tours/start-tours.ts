import type { Tour } from './tour';

export const START_TOURS: Record<string, Tour> = {
  async home(app, inspectState) {
    await app.page.goto('/');
    await app.getControl('I understand').waitFor();
    await inspectState('disclaimer');
    await app.pressButton('I understand');
    await inspectState('ready');
    await app.page.evaluate(() => globalThis.devTools.services.soundStatus.toggleFlag('isSilent'));
    await inspectState('warning');
    await app.pressButton('Adult arrest');
    await app.getByTestId('cycle-time').waitFor();
    await app.page.goBack();
    await app.suspendApp(531);
    await inspectState('active-case');
    await app.suspendApp(3600);
    await inspectState('idle-case');
    await app.pressButton('End case');
    await inspectState('end-idle-case');
  },

  async 'off-live-screen'(app, inspectState) {
    await app.launchToHome();
    await app.addClosedCases({ seed: 1, count: 1, dayCount: 5 });
    await app.pressButton('Adult arrest');
    await app.pressButton('Hs & Ts');
    await app.suspendApp(200);
    await app.pressButton('Not now');
    await inspectState('causes-missed-alert');
    await app.page.goto('/history');
    await app.pressTestId('history-case');
    await app.getByTestId('edit-case').waitFor();
    await inspectState('case-detail');
  },

  async failures(app, inspectState) {
    await app.startAdultCase();
    await app.page.goBack();
    await app.page.evaluate(() => {
      const { storage } = globalThis.devTools.services;
      storage.listClosedCases = () => new Promise(() => undefined);
      storage.listCaseSummaries = async () => [null, null];
    });
    await app.openTab('History');
    await inspectState('loading');
    await app.openTab('Statistics');
    await app.getControl('Back to the case').waitFor();
    await inspectState('crashed-screen');
  },

  async 'pediatric-setup'(app, inspectState) {
    await app.launchToHome();
    await app.pressButton('Pediatric arrest');
    await inspectState('empty');
    const weights = { typical: '20', 'small-infant': '1,4', capped: '120', pounds: '15 lb' };
    for (const [stateName, text] of Object.entries(weights)) {
      await app.enterText('Weight in kilograms', text);
      await inspectState(stateName);
    }
    await app.selectOption('Length tape color');
    await app.selectOption('Pink');
    await inspectState('tape');
    await app.pressButton('Start · 6.5 kg (estimated)');
    await inspectState('live-estimated');
  },
};
