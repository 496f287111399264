import { getRideEdits } from '@/domain/editing/rideEdits';
import { DEFAULT_GAIT_THRESHOLDS } from '@/domain/gait/gait';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import {
  createBackupBytes,
  createFilledPhone,
  readAllRows,
  restoreBackupBytes,
  TEST_THRESHOLDS,
} from '../../../test/builders/buildBackup';
import { buildRideGpx } from '../../../test/builders/buildGpx';
import { insertTestRide } from '../../../test/builders/buildRide';
import { saveTestLesson } from '../../../test/builders/saveTestLesson';
import { createTestServices } from '../../../test/createTestServices';

async function restoreOnNewPhone(oldPhone) {
  const newPhone = createTestServices();
  await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
  return newPhone;
}

function importGpx({ fileExchange, gpxImporter }, text) {
  fileExchange.selectFile('ride.gpx', text);
  return gpxImporter.pickAndImportFiles({ horseId: null });
}

test('restores the thresholds that a ride had before it was edited', async () => {
  const oldPhone = createTestServices();
  const rideId = await insertTestRide(oldPhone);
  const { inputs } = await oldPhone.rideEditor.getEditableRide(rideId);
  await oldPhone.rideEditor.saveEdits(rideId, { ...getRideEdits(inputs), thresholds: TEST_THRESHOLDS });

  const newPhone = await restoreOnNewPhone(oldPhone);

  expect(await newPhone.rideEditor.getEditableRide(rideId)).toMatchObject({
    inputs: { thresholds: TEST_THRESHOLDS },
    originalThresholds: DEFAULT_GAIT_THRESHOLDS,
  });
});

test('restores the typed distance of a past ride', async () => {
  const oldPhone = createTestServices();
  await oldPhone.pastRides.savePastRide('past-ride', {
    ...EMPTY_STABLE_SELECTION,
    startTimestampMs: Date.UTC(2027, 4, 1, 9),
    utcOffsetMin: 60,
    durationMin: 45,
    distanceM: 6500,
    notes: null,
    lessonId: null,
  });

  const newPhone = await restoreOnNewPhone(oldPhone);

  expect((await newPhone.rides.getRide('past-ride')).totals.distanceM).toBe(6500);
});

test('keeps a lesson that was edited after the backup', async () => {
  const phone = await createFilledPhone();
  const bytes = await createBackupBytes(phone);
  await saveTestLesson(phone, { id: phone.lessonId, notes: 'Newer notes' });

  await restoreBackupBytes(phone, bytes);

  expect(readAllRows(phone).lessons).toMatchObject([{ notes: 'Newer notes' }]);
});

test('skips a GPX file whose ride came back with a restore', async () => {
  const oldPhone = createTestServices();
  await importGpx(oldPhone, buildRideGpx());
  const newPhone = await restoreOnNewPhone(oldPhone);

  const report = await importGpx(newPhone, buildRideGpx());

  expect(report.entries).toMatchObject([{ status: 'duplicate' }]);
});
