import { replaceRideRows } from '@/database/rides/replaceRideRows';
import { selectRideKey } from '@/database/rides/rideRepository';
import { getDetectedEdits, getRideEdits } from '@/domain/editing/rideEdits';

import { insertTestRide } from '../../../test/builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';

const FIRST_MINUTE = {
  startTimestampMs: TEST_START_TIMESTAMP_MS,
  endTimestampMs: TEST_START_TIMESTAMP_MS + 60_000,
};

async function createEditableRide(options = {}) {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const rideId = await insertTestRide(testServices, { horseId, ...options });
  const { inputs } = await testServices.rideEditor.getEditableRide(rideId);
  return { ...testServices, rideId, edits: getRideEdits(inputs) };
}

test('updates the thumbnail', async () => {
  const { rideEditor, rides, rideId, edits } = await createEditableRide();

  await rideEditor.saveEdits(rideId, { ...edits, relabels: [{ ...edits.trimRange, gait: 'trot' }] });

  const [ride] = (await rides.listRides()).rides;
  expect(ride.thumbnailLines.map((line) => line.gait)).toEqual(['trot']);
});

test('restores the ride when saved edits are reset', async () => {
  const { rideEditor, rides, rideId, edits } = await createEditableRide();
  const originalRide = await rides.getRide(rideId);
  await rideEditor.saveEdits(rideId, { ...edits, thresholds: { ...edits.thresholds, trotMaxSpeedMps: 2.5 } });
  await rideEditor.saveEdits(rideId, {
    relabels: [{ ...FIRST_MINUTE, gait: 'halt' }],
    thresholds: { ...edits.thresholds, trotMaxSpeedMps: 6 },
    trimRange: FIRST_MINUTE,
  });
  const { inputs, originalThresholds } = await rideEditor.getEditableRide(rideId);

  await rideEditor.saveEdits(rideId, getDetectedEdits(inputs.recordingRange, originalThresholds));

  expect(await rides.getRide(rideId)).toEqual(originalRide);
});

test('takes the heart rate from the samples inside the trim', async () => {
  const { rideEditor, rides, context, rideId, edits } = await createEditableRide();
  await replaceRideRows(context.database, 'heartRateSamples', await selectRideKey(context.database, rideId), [
    { timestampMs: TEST_START_TIMESTAMP_MS + 10_000, heartRateBpm: 100 },
    { timestampMs: TEST_START_TIMESTAMP_MS + 20_000, heartRateBpm: 120 },
    { timestampMs: TEST_START_TIMESTAMP_MS + 90_000, heartRateBpm: 170 },
  ]);

  await rideEditor.saveEdits(rideId, { ...edits, trimRange: FIRST_MINUTE });

  expect(await rides.getRide(rideId)).toMatchObject({ averageHeartRateBpm: 110, maxHeartRateBpm: 120 });
});

test('keeps the heart rate of a ride without samples', async () => {
  const { rideEditor, rides, rideId, edits } = await createEditableRide({ averageHeartRateBpm: 118 });

  await rideEditor.saveEdits(rideId, { ...edits, trimRange: FIRST_MINUTE });

  expect((await rides.getRide(rideId)).averageHeartRateBpm).toBe(118);
});

test('changes nothing when the last write fails', async () => {
  const { rideEditor, rides, sqliteDriver, rideId, edits } = await createEditableRide();
  const originalPage = await rides.listRides();
  sqliteDriver.shouldFail = (sql) => sql.startsWith('update "horses"');

  const save = rideEditor.saveEdits(
    rideId,
    { ...edits, trimRange: FIRST_MINUTE },
    { shouldRememberThresholds: true },
  );

  await expect(save).rejects.toThrow('disk is full');
  expect(await rides.listRides()).toEqual(originalPage);
});

test('does not offer a ride that was added by hand', async () => {
  const testServices = createTestServices();
  const rideId = await insertTestRide(testServices, { source: 'manual' });

  expect(await testServices.rideEditor.getEditableRide(rideId)).toBeNull();
});
