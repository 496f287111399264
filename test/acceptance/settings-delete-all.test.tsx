import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { OpenRideError } from '@/domain/errors';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import { insertTestRide } from '../builders/buildRide';
import { saveTestLesson } from '../builders/saveTestLesson';
import { startTestRide } from '../builders/startTestRide';
import { createTestServices, type TestServices } from '../createTestServices';
import { readDatabaseBytes } from '../readDatabaseBytes';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

/** A horse with one ride, and one lesson that has a reminder and a calendar event. */
async function createPhoneWithRecords() {
  const phone = createTestServices();
  const horseId = await phone.stable.addItem('horse', { name: 'Biscuit' });
  await insertTestRide(phone, { horseId, notes: 'Biscuit was forward' });
  await saveTestLesson(phone, { selection: { ...EMPTY_STABLE_SELECTION, horseId } });
  return phone;
}

async function openDeleteAll(phone: TestServices) {
  const app = await renderApp(phone, { initialUrl: '/settings' });
  await pressButton('Delete all data');
  return app;
}

async function confirmDeletion(text = 'DELETE') {
  await typeText('Type “DELETE” to confirm', text);
  await pressButton('Delete everything');
}

async function getFilledTableNames({ context: { database } }: TestServices) {
  const filledTableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`SELECT 1 FROM ${sql.table(name)} LIMIT 1`.execute(database);
    if (rows.length > 0) filledTableNames.push(name);
  }
  return filledTableNames;
}

describe('the screen', () => {
  test('counts what will be deleted', async () => {
    await openDeleteAll(await createPhoneWithRecords());

    expect(screen.getAllByText(/^1 (ride|lesson|horse)$/)).toHaveLength(3);
  });

  test('deletes nothing until the word is typed', async () => {
    const app = await openDeleteAll(await createPhoneWithRecords());

    await confirmDeletion('DELET');

    expect((await app.backup.getStatus()).counts).toMatchObject({ rideCount: 1, lessonCount: 1 });
  });

  test.each(['DELETE', ' delete '])('empties the Rides tab after "%s"', async (text) => {
    await openDeleteAll(await createPhoneWithRecords());

    await confirmDeletion(text);
    await pressByRole('tab', 'Rides');

    expect(screen.getByText('No rides yet')).toBeVisible();
  });

  test('is refused during a ride', async () => {
    const phone = await startTestRide();

    await renderApp(phone, { initialUrl: '/settings/delete-all' });

    expect(screen.getByText('Finish your ride first')).toBeVisible();
  });

  test('shows a failure, and keeps every record', async () => {
    const app = await openDeleteAll(await createPhoneWithRecords());
    app.sqliteDriver.shouldFail = (statement) => statement.startsWith('delete from "settings"');

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be completed/);
    expect((await app.backup.getStatus()).counts).toMatchObject({ rideCount: 1, lessonCount: 1 });
  });

  test('says so when calendar events could not be removed', async () => {
    const app = await openDeleteAll(await createPhoneWithRecords());
    app.calendar.permission = 'denied';

    await confirmDeletion();

    expect(screen.getByText(/Some lessons are still in your calendar/)).toBeVisible();
  });
});

describe('the deletion', () => {
  test('leaves the name of a horse in neither the database file nor its log', async () => {
    const { dataEraser, sqliteDriver } = await createPhoneWithRecords();
    expect(readDatabaseBytes(sqliteDriver.databasePath).includes('Biscuit')).toBe(true);

    await dataEraser.deleteAllData();

    expect(readDatabaseBytes(sqliteDriver.databasePath).toString('latin1')).not.toMatch(/biscuit/i);
  });

  test('is completed at the next launch when it ended between the commit and VACUUM', async () => {
    const { adapters, dataEraser, sqliteDriver } = await createPhoneWithRecords();
    sqliteDriver.shouldFail = (statement) => statement === 'VACUUM';
    await expect(dataEraser.deleteAllData()).rejects.toThrow();
    sqliteDriver.stopFailing();

    await renderApp(createTestServices(adapters));

    expect(readDatabaseBytes(sqliteDriver.databasePath).toString('latin1')).not.toMatch(/biscuit/i);
  });

  test('empties every table, including one that it was never told about', async () => {
    const phone = await createPhoneWithRecords();
    await sql`CREATE TABLE saddles AS SELECT 'Dressage' AS name`.execute(phone.context.database);

    await phone.dataEraser.deleteAllData();

    expect(await getFilledTableNames(phone)).toEqual([]);
  });

  test('removes reminders and calendar events', async () => {
    const { calendar, dataEraser, notifier } = await createPhoneWithRecords();
    expect([notifier.scheduledReminders.length, calendar.events.length]).toEqual([1, 1]);

    await dataEraser.deleteAllData();

    expect([notifier.scheduledReminders.length, calendar.events.length]).toEqual([0, 0]);
  });

  test('removes leftover calendar events once access returns', async () => {
    const { calendar, dataEraser, lessonScheduler } = await createPhoneWithRecords();
    calendar.permission = 'denied';
    await dataEraser.deleteAllData();

    calendar.permission = 'granted';
    await lessonScheduler.reconcileSchedule();

    expect(calendar.events).toEqual([]);
  });

  test('keeps premium and the lock, and resets the other settings', async () => {
    const { dataEraser, settings } = createTestServices();
    await settings.updateSettings({ isPremium: true, isLockEnabled: true, distanceUnit: 'mi' });

    await dataEraser.deleteAllData();

    expect(await settings.getSettings()).toMatchObject({
      isPremium: true,
      isLockEnabled: true,
      distanceUnit: 'km',
    });
  });

  test('rejects while a ride is open', async () => {
    const { dataEraser } = await startTestRide();

    await expect(dataEraser.deleteAllData()).rejects.toThrow(OpenRideError);
  });

  test.each(['foreign_keys', 'secure_delete'])('turns %s on again afterwards', async (pragmaName) => {
    const { context, dataEraser } = createTestServices();

    await dataEraser.deleteAllData();

    const { rows } = await sql`PRAGMA ${sql.raw(pragmaName)}`.execute(context.database);
    expect(rows).toEqual([{ [pragmaName]: 1 }]);
  });
});
