import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/time/duration';

import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices } from '../createTestServices';
import { flushUpdates, pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

async function openNewLesson(phone = createTestServices()) {
  const app = await renderApp(phone, { initialUrl: '/lessons' });
  await pressButton('Add lesson');
  return app;
}

async function bookLesson(phone = createTestServices()) {
  const app = await openNewLesson(phone);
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
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await lessons.getLessons()).toHaveLength(10);
    expect(calendar.events).toHaveLength(10);
  });

  test('a new lesson starts with the choices of the latest one', async () => {
    const phone = createTestServices();
    await saveTestLesson(phone, { selection: await addTestSelection(phone) });

    await openNewLesson(phone);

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
    const phone = createTestServices();
    phone.notifier.isExactAlarmSettingAvailable = true;
    await openNewLesson(phone);

    await pressButton('Check the setting');

    expect(phone.notifier.exactAlarmSettingsOpenCount).toBe(1);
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
    const phone = createTestServices();
    const id = await saveTestLesson(phone);
    phone.clock.advanceTimeMs(7 * MS_PER_DAY);
    await renderApp(phone, { initialUrl: `/lesson/${id}` });

    await typeText('Notes', 'Good canter');
    await pressButton('Save');

    expect(await phone.lessons.getLesson(id)).toMatchObject({ notes: 'Good canter' });
  });
});

describe('permissions', () => {
  test('refused calendar access still saves the lesson and its reminder, and explains', async () => {
    const phone = createTestServices();
    phone.calendar.permissionAnswer = 'denied';

    await bookLesson(phone);

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    expect(phone.notifier.scheduledReminders).toHaveLength(1);
  });

  test('refused notifications still save the lesson and its event, and explain', async () => {
    const phone = createTestServices();
    phone.notifier.permissionAnswer = 'denied';

    await bookLesson(phone);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(phone.calendar.events).toHaveLength(1);
  });

  test('a dismissed explanation returns with the next lesson', async () => {
    const phone = createTestServices();
    phone.calendar.permissionAnswer = 'denied';
    await bookLesson(phone);
    await pressButton('Dismiss');

    await pressButton('Add lesson');
    await pressButton('Save');

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  });

  test('a phone without a writable calendar still saves the lesson, and explains', async () => {
    const phone = createTestServices();
    phone.calendar.hasWritableCalendar = false;

    await bookLesson(phone);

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
    const phone = createTestServices();
    phone.calendar.permissionAnswer = 'denied';
    await bookLesson(phone);
    phone.calendar.permission = 'granted';

    await runOutsideUi(() => phone.appLifecycle.setState('active'));

    expect(phone.calendar.events).toHaveLength(1);
  });

  test('a launch restores reminders that the phone lost', async () => {
    const phone = createTestServices();
    await saveTestLesson(phone);
    phone.notifier.scheduledReminders = [];

    await renderApp(createTestServices(phone.adapters));

    expect(phone.notifier.scheduledReminders).toHaveLength(1);
  });
});
