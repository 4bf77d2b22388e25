import type { Tour } from './tour';

export const LIVE_TOURS: Record<string, Tour> = {
  async live(app, inspectState) {
    await app.startAdultCase();
    await inspectState('start');
    await app.pressTestId('log-epinephrine');
    await inspectState('logged');
    await app.pressButton('Rhythm check');
    await app.pressButton('VF');
    await inspectState('shock-sheet');
    await app.pressTestId('sheet-confirm');
    await app.pressButton('Airway');
    await inspectState('procedure-sheet');
    await app.pressButton('Intubation');
    await app.advanceUntil(app.getControl('Not now'));
    await inspectState('rhythm-sheet');
    await app.advanceTime(20);
    await app.pressButton('VF');
    await app.pressTestId('sheet-confirm');
    await app.advanceTime(35);
    await inspectState('running');
    await app.advanceUntil(app.getText('Get ready'));
    await inspectState('amber');
    await app.suspendApp(90);
    await inspectState('late-rhythm-sheet');
    await app.pressButton('Not now');
    await inspectState('overdue');
  },

  async 'live-sheets'(app, inspectState) {
    await app.startAdultCase();
    await app.pressTestId('log-antiarrhythmic');
    await app.pressTestId('open-antiarrhythmic');
    await app.enterText('Dose in milligrams', '1500');
    await inspectState('dose-caution');
    await app.enterText('Dose in milligrams', '1,500');
    await app.pressTestId('sheet-confirm');
    await inspectState('dose-error');
    await app.selectOption('Lidocaine');
    await inspectState('lidocaine-without-weight');
    await app.enterText('Weight in kilograms', '102.5');
    await app.pressButton('Time: Now');
    const validTimeText = await app.getByTestId('time-input').inputValue();
    await app.enterText('Time', '13:00:00');
    await app.pressTestId('sheet-confirm');
    await inspectState('time-error');
    await app.enterText('Time', validTimeText);
    await app.pressTestId('sheet-confirm');
    await inspectState('both-antiarrhythmics');
    await app.pressButton('Restart cycle');
    await app.pressTestId('open-epinephrine');
    await app.getControl('Other', 'radio').first().click();
    await app.selectOption('Calcium');
    await inspectState('other-drug');
    await app.pressButton('Cancel');
    await inspectState('discard-dialog');
    await app.pressButton('Discard');
    await app.pressTestId('open-patient');
    await app.pressButton(/Arrest began earlier/);
    await app.pressButton('−5 min');
    await inspectState('start-time');
    await app.pressTestId('sheet-confirm');
    await app.getControl(/Metronome/, 'switch').click({ delay: 900 });
    await inspectState('metronome');
    await app.pressButton('Done');
    await app.pressButton('End case');
    await inspectState('end-case');
    await app.pressButton('Terminated');
    await inspectState('terminate-dialog');
  },

  async corrections(app, inspectState) {
    await app.startAdultCase();
    await app.pressButton('Rhythm check');
    await app.pressButton('PEA');
    await app.openEvent('Rhythm');
    await inspectState('edit-rhythm');
    await app.selectOption('Asystole');
    await app.pressTestId('sheet-confirm');
    await app.pressButton('Note');
    await app.enterText(
      'Note text',
      'Found in the bathroom by the night nurse. Last seen well about ten minutes earlier; family called.',
    );
    await inspectState('note');
    await app.pressTestId('sheet-confirm');
    await app.pressTestId('log-epinephrine');
    await app.openEvent('Epinephrine');
    await inspectState('edit-dose');
    await app.pressButton('Cancel');
    await app.swipeLeft(app.getByTestId('timeline-event').first());
    await inspectState('swiped');
    await app.pressButton('Delete');
    await inspectState('restore-toast');
    await app.setStorageFaults({ areWritesFailing: true });
    await app.pressTestId('log-shock');
    await app.advanceTime(1);
    await inspectState('unsaved');
    await app.page.evaluate(() => globalThis.devTools.services.soundStatus.toggleFlag('isSilent'));
    await inspectState('unsaved-and-silent');
    await app.setStorageFaults({ areWritesFailing: false });
    await app.advanceTime(15);
    await inspectState('silent');
    await app.suspendApp(4500);
    await app.pressButton('Not now');
    await inspectState('long-case');
    await app.pressButton(/missed alert/);
    await inspectState('warnings');
  },

  async pediatric(app, inspectState) {
    await app.launchToHome();
    await app.pressButton('Pediatric arrest');
    await app.pressButton(/Weight unknown/);
    await app.pressButton('Rhythm check');
    await app.pressButton('Asystole');
    await inspectState('weight-unknown');
    await app.pressTestId('log-epinephrine');
    await inspectState('dose-without-weight');
    await app.pressButton(/Enter weight/);
    await app.selectOption('Length tape color');
    await app.selectOption('Pink');
    await inspectState('tape-sheet');
    await app.selectOption('Weight');
    await app.enterText('Weight in kilograms', '7');
    await inspectState('weight-sheet');
    await app.pressTestId('sheet-confirm');
    await inspectState('dose');
    await app.pressButton('Cancel');
    await inspectState('weight-known');
    await app.pressTestId('open-shock');
    await inspectState('shock-sheet');
    await app.pressButton('Cancel');
    for (const [stateName, weightText] of Object.entries({
      'small-infant': '1.425',
      capped: '120.125',
    })) {
      await app.pressButton('Restart cycle');
      await app.pressTestId('open-patient');
      await app.enterText('Weight in kilograms', weightText);
      await app.pressTestId('sheet-confirm');
      await inspectState(stateName);
      await app.pressTestId('open-epinephrine');
      await inspectState(`${stateName}-dose`);
      await app.pressButton('Cancel');
    }
    await app.pressButton('Rhythm check');
    await app.pressButton('Organized rhythm');
    await inspectState('pulse');
  },

  async rosc(app, inspectState) {
    await app.startAdultCase();
    for (const testId of ['log-shock', 'log-epinephrine', 'log-antiarrhythmic'])
      await app.pressTestId(testId);
    await app.pressButton('Airway');
    await app.pressButton('Intubation');
    await app.pressButton('Hs & Ts');
    await app.pressButton(/^Hypoxia/);
    await app.waitForTransitions();
    await app.selectOption('Treated');
    await app.enterText('Note on hypoxia', 'Tube confirmed by capnography');
    await app.pressButton(/^Hypo-/);
    await app.waitForTransitions();
    await app.selectOption('Suspected');
    await app.enterText('Note on hypo-/hyperkalemia', 'Missed dialysis, gas sent');
    await inspectState('causes');
    await app.pressButton(/^Hypo-/);
    await app.advanceUntil(app.getControl('Not now'));
    await app.pressButton('Organized rhythm');
    await inspectState('pulse');
    await app.pressButton('Yes');
    await inspectState('post-rosc');
    await app.getControl(/Airway and oxygen/, 'checkbox').click();
    await app.getControl(/Cause review/, 'checkbox').click();
    await inspectState('checklist');
    await app.pressButton('Timeline');
    await inspectState('timeline');
    await app.pressButton('Add shock');
    await inspectState('late-entry');
  },
};
