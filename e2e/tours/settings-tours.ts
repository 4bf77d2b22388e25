import type { Tour } from './tour';

export const SETTINGS_TOURS: Record<string, Tour> = {
  async settings(app, inspectState) {
    await app.launchToHome();
    await app.openTab('Settings');
    await inspectState('defaults');
    await app.pressButton(/^Adult shock energy/);
    await app.selectOption('360 J');
    await inspectState('adult-energy');
    await app.pressButton('Done');
    await app.pressButton('About and disclaimer');
    await inspectState('about');
    await app.pressButton('Done');
    await app.setStorageFaults({ areWritesFailing: true });
    await app.getControl('Sound', 'switch').click();
    await inspectState('unsaved');
  },

  async 'settings-in-case'(app, inspectState) {
    await app.startAdultCase();
    await app.page.goBack();
    await app.openTab('Settings');
    await app.pressButton('Increase epinephrine reminder');
    await app.pressButton('Increase epinephrine reminder');
    await inspectState('reminder-at-limit');
    await app.pressButton(/^Adult shock energy/);
    await inspectState('adult-energy');
  },
};
