import { getTableNames, ROLE_BY_TABLE } from '@/database/backup/backupTables';
import { OpenRideError } from '@/domain/errors';

import {
  createBackupBytes,
  createFilledPhone,
  openBackupBytes,
  readAllRows,
  restoreBackupBytes,
  TEST_THRESHOLDS,
} from '../../../test/builders/buildBackup';
import { insertTestRide } from '../../../test/builders/buildRide';
import { saveTestLesson } from '../../../test/builders/saveTestLesson';
import { startTestRide } from '../../../test/builders/startTestRide';
import { createTestServices } from '../../../test/createTestServices';

async function createPhones() {
  const oldPhone = await createFilledPhone();
  const bytes = await createBackupBytes(oldPhone);
  const newPhone = createTestServices();
  await newPhone.settings.getSettings();
  return { oldPhone, bytes, newPhone };
}

test('has a role for every table in the database', async () => {
  const { newPhone } = await createPhones();

  expect(Object.keys(readAllRows(newPhone)).sort()).toEqual(Object.keys(ROLE_BY_TABLE).sort());
});

test.each(getTableNames('merged', 'rideChild'))(
  'reproduces every row of %s on a fresh install',
  async (name) => {
    const { oldPhone, bytes, newPhone } = await createPhones();

    await restoreBackupBytes(newPhone, bytes);

    expect(readAllRows(oldPhone)[name]).not.toEqual([]);
    expect(readAllRows(newPhone)[name]).toEqual(readAllRows(oldPhone)[name]);
  },
);

test('previews the counts without changing anything', async () => {
  const { bytes, newPhone } = await createPhones();
  const rowsBefore = readAllRows(newPhone);

  const { counts } = await openBackupBytes(newPhone, bytes);

  expect(counts).toEqual({
    rideCount: 2,
    lessonCount: 1,
    horseCount: 1,
    instructorCount: 1,
    disciplineCount: 1,
  });
  expect(readAllRows(newPhone)).toEqual(rowsBefore);
});

test('changes nothing the second time', async () => {
  const { bytes, newPhone } = await createPhones();
  await newPhone.stable.addItem('horse', { name: 'biscuit' });
  await restoreBackupBytes(newPhone, bytes);
  const rowsBefore = readAllRows(newPhone);

  const { hasChanges } = await restoreBackupBytes(newPhone, bytes);

  expect(hasChanges).toBe(false);
  expect(readAllRows(newPhone)).toEqual(rowsBefore);
});

test("keeps each ride's track when the phone already uses the backup's ride keys", async () => {
  const { oldPhone, bytes, newPhone } = await createPhones();
  const ownRideId = await insertTestRide(newPhone, { legs: [{ speedMps: 1, durationSec: 30 }] });
  const ownTrack = await newPhone.rides.getRideTrack(ownRideId);

  await restoreBackupBytes(newPhone, bytes);

  expect(await newPhone.rides.getRideTrack(ownRideId)).toEqual(ownTrack);
  expect(await newPhone.rides.getRideTrack('second-ride')).toEqual(
    await oldPhone.rides.getRideTrack('second-ride'),
  );
});

test('keeps a ride that was edited after the backup', async () => {
  const { oldPhone, bytes } = await createPhones();
  await oldPhone.rides.updateRide('second-ride', { notes: 'Newer notes' });

  await restoreBackupBytes(oldPhone, bytes);

  expect((await oldPhone.rides.getRide('second-ride')).notes).toBe('Newer notes');
});

test('keeps a horse that was renamed and lost its photo after the backup', async () => {
  const { oldPhone, bytes } = await createPhones();
  const { stable, horseId } = oldPhone;
  await stable.saveItem('horse', horseId, { name: 'Bikkie', breed: '', coatColor: '', notes: '' });
  await stable.removeHorsePhoto(horseId);

  await restoreBackupBytes(oldPhone, bytes);

  expect(readAllRows(oldPhone)).toMatchObject({ horses: [{ name: 'Bikkie', breed: null }], horsePhotos: [] });
});

test('brings a deleted horse back with its photo', async () => {
  const { oldPhone, bytes } = await createPhones();
  await oldPhone.stable.deleteItem('horse', oldPhone.horseId);

  await restoreBackupBytes(oldPhone, bytes);

  expect(await oldPhone.stable.getHorsePhoto(oldPhone.horseId)).toBe('cGhvdG8=');
});

test.each([
  ['horse', ' BISCUIT'],
  ['instructor', 'coach a'],
  ['discipline', 'JUMPING'],
])("gives restored rides and lessons the phone's %s of the same name", async (kind, name) => {
  const { bytes, newPhone } = await createPhones();
  const id = await newPhone.stable.addItem(kind, { name });

  await restoreBackupBytes(newPhone, bytes);

  const reference = { [`${kind}Id`]: id };
  expect(readAllRows(newPhone)).toMatchObject({
    [`${kind}s`]: [{ id }],
    rides: [reference, reference],
    lessons: [reference],
  });
});

test('completes the empty details of a horse of the same name', async () => {
  const { bytes, newPhone } = await createPhones();
  const horseId = await newPhone.stable.addItem('horse', { name: 'Biscuit' });

  await restoreBackupBytes(newPhone, bytes);

  expect(readAllRows(newPhone)).toMatchObject({
    horses: [{ breed: 'Connemara' }],
    horsePhotos: [{ horseId }],
  });
});

test('keeps the filled details of a horse of the same name', async () => {
  const { bytes, newPhone } = await createPhones();
  await newPhone.stable.addItem('horse', { name: 'Biscuit', breed: 'Cob' });

  await restoreBackupBytes(newPhone, bytes);

  expect(readAllRows(newPhone).horses).toMatchObject([{ breed: 'Cob' }]);
});

test('gives the rides of a deleted horse to the horse that was added under its name', async () => {
  const { oldPhone, bytes } = await createPhones();
  await oldPhone.stable.deleteItem('horse', oldPhone.horseId);
  const horseId = await oldPhone.stable.addItem('horse', { name: 'Biscuit' });

  await restoreBackupBytes(oldPhone, bytes);

  expect(readAllRows(oldPhone).rides).toMatchObject([{ horseId }, { horseId }]);
});

test('links a deleted lesson to its ride again', async () => {
  const { oldPhone, bytes } = await createPhones();
  await oldPhone.lessons.deleteLesson(oldPhone.lessonId);

  await restoreBackupBytes(oldPhone, bytes);

  expect((await oldPhone.rides.getRide('second-ride')).lessonId).toBe(oldPhone.lessonId);
});

test('restores only the settings that the rider has not chosen on this phone', async () => {
  const { bytes, newPhone } = await createPhones();
  await newPhone.settings.updateSettings({ distanceUnit: 'km' });

  await restoreBackupBytes(newPhone, bytes);

  expect(await newPhone.settings.getSettings()).toMatchObject({
    distanceUnit: 'km',
    thresholds: TEST_THRESHOLDS,
  });
});

test('rebuilds the reminder of a restored lesson', async () => {
  const oldPhone = createTestServices();
  await saveTestLesson(oldPhone);
  const bytes = await createBackupBytes(oldPhone);
  const newPhone = createTestServices();
  await newPhone.notifier.requestPermission();

  await restoreBackupBytes(newPhone, bytes);
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(newPhone.notifier.scheduledReminders).toMatchObject([
    { timestampMs: Date.parse('2027-06-10T09:30') },
  ]);
});

test('does not duplicate an event that a synced calendar already has', async () => {
  const { oldPhone, bytes, newPhone } = await createPhones();
  await newPhone.calendar.requestPermission();
  newPhone.calendar.events = [...oldPhone.calendar.events];

  await restoreBackupBytes(newPhone, bytes);
  await newPhone.lessonScheduler.reconcileSchedule();

  expect(newPhone.calendar.events).toHaveLength(1);
});

test('changes nothing when the disk fills at the last table', async () => {
  const { bytes, newPhone } = await createPhones();
  const rowsBefore = readAllRows(newPhone);
  newPhone.sqliteDriver.shouldFail = (sql) => sql.includes('INSERT INTO main."weatherSnapshots"');

  await expect(restoreBackupBytes(newPhone, bytes)).rejects.toThrow('disk is full');

  expect(readAllRows(newPhone)).toEqual(rowsBefore);
});

test('refuses during a ride', async () => {
  const { bytes, newPhone } = await createPhones();
  const backup = await openBackupBytes(newPhone, bytes);
  await startTestRide({}, newPhone);

  await expect(newPhone.restore.restoreBackup(backup)).rejects.toThrow(OpenRideError);
});

test('reports progress after every 20 rides', async () => {
  const oldPhone = createTestServices();
  for (let index = 0; index < 50; index++) await insertTestRide(oldPhone, { isIndoor: true });
  const newPhone = createTestServices();
  const backup = await openBackupBytes(newPhone, await createBackupBytes(oldPhone));
  const onProgress = jest.fn();

  await newPhone.restore.restoreBackup(backup, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

test('deletes its copies of the file afterwards', async () => {
  const { bytes, newPhone } = await createPhones();

  await restoreBackupBytes(newPhone, bytes);

  expect(newPhone.fileExchange.listTemporaryFileNames()).toEqual([]);
});
