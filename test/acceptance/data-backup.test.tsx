import { screen } from '@testing-library/react-native';

import { createBackupBytes, createFilledPhone, editDatabaseBytes } from '../builders/buildBackup';
import { insertTestRide } from '../builders/buildRide';
import { saveTestLesson } from '../builders/saveTestLesson';
import { startTestRide } from '../builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { doubleTapButton, pressButton, renderApp, typeText } from '../renderApp';

async function chooseBackup(bytes: Uint8Array | string, phone = createTestServices()) {
  const app = await renderApp(phone, { initialUrl: '/data' });
  phone.fileExchange.selectFile('backup.ridelog', bytes);
  await pressButton(/^Restore a backup/);
  return app;
}

let validBytes: Buffer;
beforeAll(async () => {
  validBytes = await createBackupBytes(await createFilledPhone());
});

test('shows the date of the last backup in Settings', async () => {
  await renderApp(await createFilledPhone(), { initialUrl: '/settings' });
  await pressButton('Back up, import and export, No backup yet');

  await pressButton('Back up now');
  await pressButton('Back');

  expect(screen.getByText('Last backup: Today, 10:00')).toBeOnTheScreen();
});

test('says how many rides the last backup lacks', async () => {
  const phone = await createFilledPhone();
  await phone.backup.shareBackup();
  await insertTestRide(phone, { startTimestampMs: TEST_START_TIMESTAMP_MS });

  await renderApp(phone, { initialUrl: '/data' });

  expect(screen.getByText('1 ride since then')).toBeOnTheScreen();
});

test('backs up once on a double tap', async () => {
  const { fileExchange } = await renderApp(await createFilledPhone(), { initialUrl: '/data' });

  await doubleTapButton('Back up now');

  expect(fileExchange.sharedFiles).toHaveLength(1);
});

test('names a full disk when backing up', async () => {
  const { sqliteDriver } = await renderApp(await createFilledPhone(), { initialUrl: '/data' });
  sqliteDriver.shouldFail = (sql) => sql.startsWith('VACUUM');

  await pressButton('Back up now');

  expect(screen.getByText(/storage is full, so no backup was made/)).toBeOnTheScreen();
});

test('offers a backup before deleting all data', async () => {
  const { fileExchange } = await renderApp(await createFilledPhone(), { initialUrl: '/settings/delete-all' });

  await pressButton('Back up first');

  expect(fileExchange.sharedFiles).toMatchObject([{ name: 'horse-riding-log-2027-06-09.ridelog' }]);
});

test('cannot delete all data while the backup is being made', async () => {
  const { fileExchange } = await renderApp(await createFilledPhone(), { initialUrl: '/settings/delete-all' });
  fileExchange.createExportDatabaseFile = () => new Promise(() => {});
  await typeText(/to confirm/, 'DELETE');

  await pressButton('Back up first');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deletes an earlier export at launch', async () => {
  const phone = await createFilledPhone();
  await phone.backup.shareBackup();

  await renderApp(phone);

  expect(phone.fileExchange.listTemporaryFileNames()).toEqual([]);
});

test('restores from the empty Rides tab and returns to the rides', async () => {
  const { fileExchange, getPathname } = await renderApp();
  fileExchange.selectFile('backup.ridelog', validBytes);

  await pressButton('Restore or import rides');
  await pressButton('Restore a backup');
  await pressButton('Restore');
  await pressButton('See your rides');

  expect(getPathname()).toBe('/');
  expect(screen.getAllByRole('button', { name: /Biscuit.*Jumping/ }).length).toBeGreaterThanOrEqual(2);
});

test('previews what the backup holds', async () => {
  await chooseBackup(validBytes);

  for (const text of ['2 rides', '1 lesson', '1 horse', 'Units and gait speeds']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('asks a new phone for the permission that restored reminders need', async () => {
  const oldPhone = createTestServices();
  await saveTestLesson(oldPhone);
  const { notifier } = await chooseBackup(await createBackupBytes(oldPhone));
  await pressButton('Restore');

  await pressButton('Allow notifications');

  expect(notifier.scheduledReminders).toHaveLength(1);
});

test('says when the phone already has everything', async () => {
  const phone = await createFilledPhone();

  await chooseBackup(await createBackupBytes(phone), phone);

  expect(screen.getByText('Everything in this backup is already on this phone.')).toBeOnTheScreen();
});

test('deletes the copy when the preview is closed', async () => {
  const { fileExchange } = await chooseBackup(validBytes);

  await pressButton('Close');

  expect(fileExchange.listTemporaryFileNames()).toEqual([]);
});

test('shows nothing when the picker is cancelled', async () => {
  await renderApp(createTestServices(), { initialUrl: '/data' });

  await pressButton('Restore a backup');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test.each([
  ['That file is empty', () => ''],
  ['That isn’t a backup', () => '<gpx/>'],
  ['That backup is incomplete', () => validBytes.subarray(0, 5000)],
  ['That backup is damaged', () => Buffer.from(validBytes).fill(0, 8192)],
  ['Update the app first', () => editDatabaseBytes(validBytes, 'PRAGMA user_version = 999')],
])('names the cause: %s', async (title, createBytes) => {
  await chooseBackup(createBytes());

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('names a full disk when restoring', async () => {
  const { sqliteDriver } = await chooseBackup(validBytes);
  sqliteDriver.failAllWrites();

  await pressButton('Restore');

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('restores on a second try after a full disk', async () => {
  const { sqliteDriver } = await chooseBackup(validBytes);
  sqliteDriver.failAllWrites();
  await pressButton('Restore');
  sqliteDriver.stopFailing();

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Your log is back' })).toBeOnTheScreen();
});

test('offers no restore during a ride', async () => {
  await renderApp(await startTestRide(), { initialUrl: '/data' });

  expect(screen.getByText('Finish your ride first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore a backup/ })).toBeNull();
});
