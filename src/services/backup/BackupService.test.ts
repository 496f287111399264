import { createBackupBytes, createFilledPhone, readAllRows } from '../../../test/builders/buildBackup';
import { insertTestRide } from '../../../test/builders/buildRide';
import { playSteadyTrack, startTestRide } from '../../../test/builders/startTestRide';
import { TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';

test('shares one file named after the local date', async () => {
  const phone = await createFilledPhone();
  phone.clock.advanceTimeMs(14.5 * 3_600_000);

  await phone.backup.shareBackup();

  expect(phone.fileExchange.sharedFiles).toMatchObject([{ name: 'horse-riding-log-2027-06-10.ridelog' }]);
});

test('leaves the lock, premium and the watch link out of the file', async () => {
  const phone = await createFilledPhone();
  await phone.settings.updateSettings({ isLockEnabled: true, isPremium: true, isWatchLinked: true });

  const { settings } = readAllRows(await createBackupBytes(phone));

  expect(settings.map(({ name }) => name)).toEqual(['distanceUnit', 'thresholds', 'lastBackupTimestampMs']);
});

test('leaves calendar event ids out of the file', async () => {
  const phone = await createFilledPhone();

  const bytes = await createBackupBytes(phone);

  expect(readAllRows(phone).calendarEvents).toHaveLength(1);
  expect(readAllRows(bytes).calendarEvents).toEqual([]);
});

test('leaves an open ride and its points out of the file', async () => {
  const phone = await startTestRide();
  await playSteadyTrack(phone, { speedMps: 2, durationSec: 5 });

  const rows = readAllRows(await createBackupBytes(phone));

  expect(rows).toMatchObject({ rides: [], openRide: [], trackPoints: [] });
});

test('keeps recording an open ride while it backs up', async () => {
  const phone = await startTestRide();
  await playSteadyTrack(phone, { speedMps: 2, durationSec: 5 });

  await Promise.all([phone.backup.shareBackup(), playSteadyTrack(phone, { speedMps: 2, durationSec: 5 })]);

  expect(readAllRows(phone).trackPoints).toHaveLength(10);
});

test('counts the rides since the last backup', async () => {
  const phone = await createFilledPhone();
  await phone.backup.shareBackup();

  await insertTestRide(phone, { startTimestampMs: TEST_START_TIMESTAMP_MS + 1000 });

  expect(await phone.backup.getStatus()).toMatchObject({ laterRideCount: 1, counts: { rideCount: 3 } });
});

test('keeps neither a file nor a date after a failed backup', async () => {
  const phone = await createFilledPhone();
  phone.sqliteDriver.failAllWrites();

  await expect(phone.backup.shareBackup()).rejects.toThrow('disk is full');

  expect(phone.fileExchange.listTemporaryFileNames()).toEqual([]);
  expect((await phone.settings.getSettings()).lastBackupTimestampMs).toBeNull();
});

test('deletes the exported file with all data', async () => {
  const phone = await createFilledPhone();
  await phone.backup.shareBackup();

  await phone.dataEraser.deleteAllData();

  expect(phone.fileExchange.listTemporaryFileNames()).toEqual([]);
});
