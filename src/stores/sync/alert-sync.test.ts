import { getMissedAlerts } from '@/domain/alerts';
import { editEvent, undoEventGroup } from '@/domain/event-commands';

import {
  CYCLE_RESTART,
  EPINEPHRINE,
  REARREST,
  ROSC,
  START_MS,
  TERMINATE,
  createNote,
} from '../../../test/case-builder';
import { advanceTo, jumpTo, restartAt, startCase } from '../../../test/store-driver';

test('each deadline fires once', async () => {
  const app = await startCase();
  app.logEvent(EPINEPHRINE);

  await advanceTo(900);

  expect(app.audio.playedTones).toEqual(['cycle_end', 'epinephrine_reminder', 'epinephrine_limit']);
});

test('coinciding tones play with the rhythm check first', async () => {
  const app = await startCase();
  app.logEvent(EPINEPHRINE);
  await advanceTo(120);
  app.logEvent(CYCLE_RESTART);

  await advanceTo(240);

  expect(app.audio.playedTones.slice(1)).toEqual(['cycle_end', 'epinephrine_reminder']);
});

test('an alert that has fired does not fire again after a restart', async () => {
  const app = await startCase();
  await advanceTo(125);

  const restartedApp = await restartAt(app, 130);

  expect(restartedApp.audio.playedTones).toEqual([]);
});

test('a deadline after a restart fires on time', async () => {
  const restartedApp = await restartAt(await startCase(), 60);

  await advanceTo(120);

  expect(restartedApp.audio.playedTones).toEqual(['cycle_end']);
});

test('alerts that fell due while the app was closed are missed, with one tone for all', async () => {
  const app = await startCase();
  app.logEvent(EPINEPHRINE);

  const restartedApp = await restartAt(app, 400);

  expect(getMissedAlerts(restartedApp.getCase())).toHaveLength(3);
  expect(restartedApp.audio.playedTones).toEqual(['cycle_end']);
});

test('playback progress fires an alert in the background, and the return does not repeat it', async () => {
  const app = await startCase();
  app.appLifecycle.setForeground(false);
  jumpTo(120.4);

  app.audio.emitProgress();
  expect(app.audio.playedTones).toEqual(['cycle_end']);

  app.appLifecycle.setForeground(true);
  expect(app.audio.playedTones).toEqual(['cycle_end']);
});

test('an alert that sounded in the background is listed as missed', async () => {
  const app = await startCase();
  app.appLifecycle.setForeground(false);

  await advanceTo(120);

  expect(getMissedAlerts(app.getCase())).toMatchObject([{ alertType: 'cycle_end' }]);
});

test('an entry made between a deadline and its timer does not suppress the alert', async () => {
  const app = await startCase();
  jumpTo(120.1);

  app.logEvent(createNote('Second line placed'));

  expect(app.audio.playedTones).toEqual(['cycle_end']);
});

test('an undo that restores a past deadline plays nothing', async () => {
  const app = await startCase();
  await advanceTo(110);
  app.logEvent(CYCLE_RESTART);
  await advanceTo(130);

  app.undoLastEvent();
  await advanceTo(300);

  expect(app.audio.playedTones).toEqual([]);
});

test('an undo that restores a future deadline fires it on time', async () => {
  const app = await startCase();
  await advanceTo(100);
  app.logEvent(CYCLE_RESTART);

  app.undoLastEvent();
  await advanceTo(120);

  expect(app.audio.playedTones).toEqual(['cycle_end']);
});

test('an edit skips the reminder that it moves into the past and keeps the limit', async () => {
  const app = await startCase();
  await advanceTo(260);
  app.logEvent(EPINEPHRINE);

  app.runCommand(editEvent(app.getCase().events[0].id, { atMs: START_MS }));
  await advanceTo(300);

  expect(app.audio.playedTones).toEqual(['cycle_end', 'epinephrine_limit']);
});

test('with vibration off an alert does not vibrate', async () => {
  const app = await startCase();
  app.updateSettings({ vibrationOn: false });

  await advanceTo(120);

  expect(app.vibrator.vibrateForAlert).not.toHaveBeenCalled();
});

test('epinephrine deadlines that passed during ROSC give one tone at the re-arrest', async () => {
  const app = await startCase();
  app.logEvent(EPINEPHRINE);
  app.logEvent(ROSC);
  await advanceTo(360);

  app.logEvent(REARREST);

  expect(app.audio.playedTones).toEqual(['epinephrine_limit']);
});

test('epinephrine deadlines that passed during a mistaken ROSC give one tone at its undo', async () => {
  const app = await startCase();
  app.logEvent(EPINEPHRINE);
  await advanceTo(230);
  app.logEvent(CYCLE_RESTART);
  app.logEvent(ROSC);
  await advanceTo(310);

  app.undoLastEvent();

  expect(app.audio.playedTones).toEqual(['cycle_end', 'epinephrine_limit']);
});

test('a cycle end that passed during a mistaken termination fires at its undo', async () => {
  const app = await startCase();
  await advanceTo(116);
  const { arrestCase } = app.logEvent(TERMINATE).value;
  await advanceTo(123);

  app.caseStore
    .getState()
    .applyCommand(arrestCase.id, undoEventGroup(arrestCase.events[0].groupId));

  expect(app.audio.playedTones).toEqual(['cycle_end']);
});

test('the undo of a ROSC does not repeat an alert that fired before it', async () => {
  const app = await startCase();
  await advanceTo(125);
  app.logEvent(ROSC);

  app.undoLastEvent();

  expect(app.audio.playedTones).toEqual(['cycle_end']);
});
