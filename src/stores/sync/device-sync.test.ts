import { EPINEPHRINE, REARREST, ROSC, TERMINATE, createNote } from '../../../test/case-builder';
import { advanceTo, jumpTo, restartAt, startCase } from '../../../test/store-driver';

describe('notifications', () => {
  test('follow a new dose', async () => {
    const app = await startCase();
    await advanceTo(10);

    app.logEvent(EPINEPHRINE);

    expect(app.getNotificationTimesSec()).toEqual({
      cycle_end: 120,
      epinephrine_reminder: 250,
      epinephrine_limit: 310,
    });
  });

  test('follow an undo', async () => {
    const app = await startCase();
    app.logEvent(EPINEPHRINE);

    app.undoLastEvent();

    expect(app.getNotificationTimesSec()).toEqual({ cycle_end: 120 });
  });

  test('follow the reminder setting', async () => {
    const app = await startCase();
    app.logEvent(EPINEPHRINE);

    app.updateSettings({ epiReminderSec: 180 });

    expect(app.getNotificationTimesSec().epinephrine_reminder).toBe(180);
  });

  test.each(['soundOn', 'vibrationOn'])('follow the %s setting', async (settingName) => {
    const app = await startCase();

    app.updateSettings({ [settingName]: false });

    expect(app.notifications.preferences).toEqual({
      soundOn: true,
      vibrationOn: true,
      [settingName]: false,
    });
  });

  test('are scheduled again at launch', async () => {
    const restartedApp = await restartAt(await startCase(), 60);

    expect(restartedApp.getNotificationTimesSec()).toEqual({ cycle_end: 120 });
  });

  test.each([ROSC, TERMINATE])('are cancelled by a $type event', async (detail) => {
    const app = await startCase();
    app.logEvent(EPINEPHRINE);

    app.logEvent(detail);

    expect(app.notifications.scheduledAlerts).toEqual([]);
  });
});

describe('the metronome', () => {
  test.each([ROSC, TERMINATE])('stops at a $type event', async (detail) => {
    const app = await startCase();

    app.logEvent(detail);

    expect(app.audio.metronome).toBeNull();
  });

  test('sounds at once after a re-arrest during the rhythm-check pause', async () => {
    const app = await startCase();
    app.metronomeStore.getState().startPause();
    app.logEvent(ROSC);

    app.logEvent(REARREST);

    expect(app.audio.metronome).toEqual({ bpm: 110, isMuted: false });
  });

  test('ends its pause on playback progress, without a JavaScript timer', async () => {
    const app = await startCase();
    app.metronomeStore.getState().startPause();
    jumpTo(10);

    app.audio.emitProgress();

    expect(app.audio.metronome.isMuted).toBe(false);
  });
});

test('the screen stays awake from the start of a case until it is closed', async () => {
  const app = await startCase();
  expect(app.keepAwake.isEnabled).toBe(true);

  app.logEvent(TERMINATE);

  expect(app.keepAwake.isEnabled).toBe(false);
});

describe('after the system clock is set back by an hour', () => {
  async function startCaseWithNote() {
    const app = await startCase();
    await advanceTo(30);
    app.logEvent(createNote('First'));
    return app;
  }

  test('a new event follows the earlier ones', async () => {
    const app = await startCaseWithNote();
    jumpTo(30 - 3600);

    app.logEvent(createNote('Second'));

    expect(app.getCase().events.map(({ detail }) => detail.text)).toEqual(['First', 'Second']);
  });

  test('a new event follows the earlier ones after a restart too', async () => {
    const app = await restartAt(await startCaseWithNote(), 30 - 3600);

    app.logEvent(createNote('Second'));

    expect(app.getCase().events.map(({ detail }) => detail.text)).toEqual(['First', 'Second']);
  });

  test('the cycle still ends two minutes after it began', async () => {
    const app = await startCaseWithNote();
    jumpTo(30 - 3600);

    await jest.advanceTimersByTimeAsync(90_000);

    expect(app.audio.playedTones).toEqual(['cycle_end']);
  });

  test('notifications move to the new system time', async () => {
    const app = await startCaseWithNote();
    jumpTo(30 - 3600);

    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getNotificationTimesSec()).toEqual({ cycle_end: 120 - 3600 });
  });
});
