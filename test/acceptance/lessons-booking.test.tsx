import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/time/duration';

import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices } from '../createTestServices';
import { doubleTapButton, pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

async function openNewLesson(testServices = createTestServices()) {
  const app = await renderApp(testServices, { initialUrl: '/lessons' });
  await pressButton('Add lesson');
  return app;
}

async function bookLesson(testServices = createTestServices()) {
  const app = await openNewLesson(testServices);
  await typeText('Date', '2027-06-10');
  await typeText('Time', '10:00');
  await pressByRole('radio', '30');
  await pressButton('Save');
  return app;
}

describe('booking', () => {
  test('a lesson tomorrow at 10:00 gets a calendar event with an alarm 30 minutes before', async () => {
    const { calendar } = await bookLesson();

    expect(calendar.events).toMatchObject([
      { startTimestampMs: Date.parse('2027-06-10T10:00'), alarmMin: 30 },
    ]);
  });

  test('the saved lesson appears in the list', async () => {
    await bookLesson();

    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
  });

  test('deleting the lesson removes its event and its reminder', async () => {
    const { calendar, notifier } = await bookLesson();

    await pressButton(/^Next lesson/);
    await pressButton('Edit lesson');
    await pressButton('Delete lesson');
    await pressButton('Delete');

    expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
    expect([calendar.events, notifier.scheduledReminders]).toEqual([[], []]);
  });

  test('a double tap on Save books one series', async () => {
    const { lessons, calendar } = await openNewLesson();
    await pressByRole('radio', 'Weekly');

    await doubleTapButton('Save');

    expect(await lessons.getLessons()).toHaveLength(10);
    expect(calendar.events).toHaveLength(10);
  });

  test('a new lesson starts with the choices of the latest one', async () => {
    const testServices = createTestServices();
    await saveTestLesson(testServices, { selection: await addTestSelection(testServices) });

    await openNewLesson(testServices);

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });

  test('a failed save is reported and keeps the notes', async () => {
    const { sqliteDriver } = await openNewLesson();
    await typeText('Notes', 'Bring spurs');
    sqliteDriver.failAllWrites();

    await pressButton('Save');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring spurs');
  });

  test('an unknown lesson id shows that the lesson was not found', async () => {
    await renderApp(createTestServices(), { initialUrl: '/lesson/unknown' });

    expect(screen.getByText('Lesson not found')).toBeOnTheScreen();
  });

  test('the form offers the exact alarm setting where the phone has one', async () => {
    const testServices = createTestServices();
    testServices.notifier.isExactAlarmSettingAvailable = true;
    await openNewLesson(testServices);

    await pressButton('Check the setting');

    expect(testServices.notifier.exactAlarmSettingsOpenCount).toBe(1);
  });

  test('a dismissed exact alarm hint stays hidden after a restart', async () => {
    const testServices = createTestServices();
    testServices.notifier.isExactAlarmSettingAvailable = true;
    const { unmount } = await openNewLesson(testServices);
    await pressButton('Dismiss');
    unmount();

    await openNewLesson(createTestServices(testServices.adapters));

    expect(screen.queryByRole('button', { name: 'Check the setting' })).toBeNull();
  });
});

describe('past times', () => {
  test('a past start with a reminder is refused', async () => {
    const { lessons } = await openNewLesson();
    await typeText('Date', '2027-06-08');

    await pressButton('Save');

    expect(screen.getByText('Not saved yet. A lesson in the past can’t have a reminder.')).toBeOnTheScreen();
    expect(await lessons.getLessons()).toEqual([]);
  });

  test('the refusal disappears once the date is corrected', async () => {
    await openNewLesson();
    await typeText('Date', '2027-06-08');
    await pressButton('Save');

    await typeText('Date', '2027-06-11');

    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  test('a past start is saved once the reminder is cleared', async () => {
    const { lessons } = await openNewLesson();
    await typeText('Date', '2027-06-08');

    await pressButton('Clear the reminder');
    await pressButton('Save');

    expect(await lessons.getLessons()).toMatchObject([{ reminderMin: 0 }]);
  });

  test('the form says when a reminder time has passed', async () => {
    await openNewLesson();

    await typeText('Date', '2027-06-09');
    await typeText('Time', '10:20');

    expect(screen.getByText('That reminder time has passed, so no reminder will sound.')).toBeOnTheScreen();
  });

  test('the notes of an old lesson with a reminder can be edited', async () => {
    const testServices = createTestServices();
    const id = await saveTestLesson(testServices);
    testServices.clock.advanceTimeMs(7 * MS_PER_DAY);
    await renderApp(testServices, { initialUrl: `/lesson/${id}` });

    await typeText('Notes', 'Good canter');
    await pressButton('Save');

    expect(await testServices.lessons.getLesson(id)).toMatchObject({ notes: 'Good canter' });
  });
});

describe('permissions', () => {
  test('refused calendar access still saves the lesson and its reminder, and explains', async () => {
    const testServices = createTestServices();
    testServices.calendar.permissionAnswer = 'denied';

    await bookLesson(testServices);

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    expect(testServices.notifier.scheduledReminders).toHaveLength(1);
  });

  test('refused notifications still save the lesson and its event, and explain', async () => {
    const testServices = createTestServices();
    testServices.notifier.permissionAnswer = 'denied';

    await bookLesson(testServices);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(testServices.calendar.events).toHaveLength(1);
  });

  test('a dismissed explanation returns with the next lesson', async () => {
    const testServices = createTestServices();
    testServices.calendar.permissionAnswer = 'denied';
    await bookLesson(testServices);
    await pressButton('Dismiss');

    await pressButton('Add lesson');
    await pressButton('Save');

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  });

  test('a phone without a writable calendar still saves the lesson, and explains', async () => {
    const testServices = createTestServices();
    testServices.calendar.hasWritableCalendar = false;

    await bookLesson(testServices);

    expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
  });

  test('permission revoked later is reported on return to the app, with a way to Settings', async () => {
    const { notifier, appLifecycle, systemSettings } = await bookLesson();
    notifier.permission = 'denied';

    await runOutsideUi(() => appLifecycle.setState('active'));
    await pressButton('Allow notifications');

    expect(systemSettings.openedPages).toEqual(['app']);
  });

  test('calendar access allowed later adds the missing event', async () => {
    const testServices = createTestServices();
    testServices.calendar.permissionAnswer = 'denied';
    await bookLesson(testServices);
    testServices.calendar.permission = 'granted';

    await runOutsideUi(() => testServices.appLifecycle.setState('active'));

    expect(testServices.calendar.events).toHaveLength(1);
  });

  test('a launch restores reminders that the phone lost', async () => {
    const testServices = createTestServices();
    await saveTestLesson(testServices);
    testServices.notifier.scheduledReminders = [];

    await renderApp(createTestServices(testServices.adapters));

    expect(testServices.notifier.scheduledReminders).toHaveLength(1);
  });
});
