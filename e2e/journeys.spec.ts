import { expect, test } from './support/fixtures';

async function answerDueRhythmCheck(app, rhythmLabel) {
  await app.advanceUntil(app.getControl('Not now'));
  await app.pressButton(rhythmLabel);
}

async function shockAtNextCheck(app) {
  await answerDueRhythmCheck(app, 'VF');
  await app.pressTestId('sheet-confirm');
}

test('refractory VF with a re-arrest, from the start to Statistics', async ({ app }) => {
  test.slow(true, 'Advances the clock through six cycles, one second at a time.');
  await app.startAdultCase();

  await test.step('five shocks, epinephrine and amiodarone', async () => {
    await app.pressButton('Rhythm check');
    await app.pressButton('VF');
    await app.pressButton('Confirm 200 J');
    await shockAtNextCheck(app);
    await expect(app.getByTestId('next-step')).toHaveText('Epinephrine due');
    await app.pressButton('Log Epinephrine 1 mg IV');
    await shockAtNextCheck(app);
    await expect(app.getByTestId('next-step')).toHaveText('Consider antiarrhythmic');
    await app.pressButton('Log Amiodarone 300 mg IV');
    await shockAtNextCheck(app);
    await app.pressButton('Log Epinephrine 1 mg IV');
    await shockAtNextCheck(app);
  });

  await test.step('ROSC, then a re-arrest that continues both sequences', async () => {
    await answerDueRhythmCheck(app, 'Organized rhythm');
    await app.pressButton('Yes');
    await app.suspendApp(180);
    await app.pressButton(/Pulse lost/);
    await app.pressButton('Rhythm check');
    await app.pressButton('VF');
    await expect(app.getControl('Shock 6', 'heading')).toBeVisible();
    await app.pressTestId('sheet-confirm');
    await app.pressButton('Log Amiodarone 150 mg IV');
    await answerDueRhythmCheck(app, 'Organized rhythm');
    await app.pressButton('Yes');
    await expect(app.getControl('Amiodarone: 450, mg in total', 'group')).toBeVisible();
  });

  await test.step('it counts as one case in History and Statistics', async () => {
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(app.getByTestId('history-case')).toHaveText([/ROSC/]);
    await app.openTab('Home');
    await app.pressButton('Adult arrest');
    await app.terminateCase();
    await app.pressButton('Back');
    await app.openTab('Statistics');
    await expect(app.getByTestId('rosc-rate')).toHaveText('50%');
  });
});

test('a 7 kg infant in asystole whose weight is unknown at first', async ({ app }) => {
  await app.launchToHome();
  await app.pressButton('Pediatric arrest');
  await app.pressButton(/Weight unknown/);
  await app.pressButton('Rhythm check');
  await app.pressButton('Asystole');
  await expect(app.getByTestId('log-epinephrine')).toContainText('Enter dose');

  await app.pressButton(/Enter weight/);
  await app.enterText('Weight in kilograms', '7');
  await app.pressButton('Use 7 kg');
  await app.pressButton('IV/IO access');
  await app.pressButton('IO access');
  await app.pressButton('Log Epinephrine 0.07 mg IO');
  await answerDueRhythmCheck(app, 'Asystole');
  await answerDueRhythmCheck(app, 'Organized rhythm');
  await app.pressButton('Slow pulse · continue CPR');
  await app.advanceUntil(app.getText('Epinephrine due'));
  await app.pressButton('Log Epinephrine 0.07 mg IO');
  await answerDueRhythmCheck(app, 'Organized rhythm');
  await app.pressButton('Yes');
  await app.pressButton('Save');

  await expect(
    app.getByTestId('timeline-event').filter({ hasText: 'Epinephrine 0.07 mg IO' }),
  ).toHaveCount(2);
  await app.pressButton('Back');
  await expect(app.getByTestId('history-case')).toContainText(['Pediatric · 7 kg']);
});
