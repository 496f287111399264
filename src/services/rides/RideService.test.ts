import { buildTrack } from '../../../test/builders/buildFix';
import { buildRideInputs, insertTestRide } from '../../../test/builders/buildRide';
import { startTestRide } from '../../../test/builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../../../test/createTestServices';

const DAY_MS = 86_400_000;

/** Rides `ride-0`, `ride-1` and `ride-2` on 9, 10 and 11 June. */
async function createThreeRides() {
  const phone = createTestServices();
  for (const [index, horseId] of ['horse-1', null, 'horse-2'].entries()) {
    await insertTestRide(phone, {
      id: `ride-${index}`,
      horseId,
      startTimestampMs: TEST_START_TIMESTAMP_MS + index * DAY_MS,
    });
  }
  return phone;
}

describe('listRides', () => {
  test.each([
    [{}, ['ride-2', 'ride-1', 'ride-0']],
    [{ horseId: 'horse-1' }, ['ride-0']],
    [{ horseId: null }, ['ride-1']],
    [{ startDate: '2027-06-10', endDate: '2027-06-11' }, ['ride-1']],
  ])('with filter %p returns %p', async (filter, expectedIds) => {
    const { rides } = await createThreeRides();

    expect((await rides.listRides({ filter })).rides.map((ride) => ride.id)).toEqual(expectedIds);
  });

  test('pages through rides that share a start time', async () => {
    const phone = createTestServices();
    for (let index = 0; index < 22; index++)
      await insertTestRide(phone, { id: `ride-${index}`, isIndoor: true });

    const secondPage = await phone.rides.listRides({ cursor: (await phone.rides.listRides()).nextCursor });

    expect(secondPage).toMatchObject({ rides: [{ id: 'ride-1' }, { id: 'ride-0' }], nextCursor: null });
  });

  test('includes thumbnails', async () => {
    const { rides } = await createThreeRides();

    const [ride] = (await rides.listRides()).rides;

    expect(ride.thumbnailLines.map((line) => line.gait)).toEqual(['walk', 'trot', 'canter']);
  });

  test('reads no track points', async () => {
    const { rides, sqliteDriver } = await createThreeRides();
    sqliteDriver.executedSql.length = 0;

    await rides.listRides();

    expect(sqliteDriver.executedSql).toEqual([expect.not.stringContaining('trackPoints')]);
  });

  test('omits the open ride', async () => {
    const { rides } = await startTestRide();

    expect((await rides.listRides()).rides).toEqual([]);
  });
});

test('getRideTrack returns the inputs that were stored', async () => {
  const phone = createTestServices();
  const buildRange = (startMs: number, endMs: number) => ({
    startTimestampMs: TEST_START_TIMESTAMP_MS + startMs,
    endTimestampMs: TEST_START_TIMESTAMP_MS + endMs,
  });
  const inputs = buildRideInputs(buildTrack([{ speedMps: 1.5, durationSec: 60 }]), {
    trimRange: buildRange(5000, 55_000),
    pauses: [buildRange(10_000, 20_000)],
    buttonPresses: [{ timestampMs: TEST_START_TIMESTAMP_MS + 25_000, button: 'trot' }],
    relabels: [{ ...buildRange(30_000, 40_000), gait: 'halt' }],
  });

  const rideId = await insertTestRide(phone, { inputs });

  expect((await phone.rides.getRideTrack(rideId))?.inputs).toEqual(inputs);
});

describe('updateRide', () => {
  test('changes only the given fields', async () => {
    const phone = createTestServices();
    const rideId = await insertTestRide(phone, { horseId: 'horse-1', notes: 'Windy' });

    await phone.rides.updateRide(rideId, { rating: 4 });

    expect(await phone.rides.getRide(rideId)).toMatchObject({
      horseId: 'horse-1',
      notes: 'Windy',
      rating: 4,
    });
  });

  test('stores blank notes as null', async () => {
    const phone = createTestServices();
    const rideId = await insertTestRide(phone, { notes: 'Windy' });

    await phone.rides.updateRide(rideId, { notes: ' \n' });

    expect((await phone.rides.getRide(rideId))?.notes).toBeNull();
  });

  test('keeps the search text current', async () => {
    const phone = createTestServices();
    const rideId = await insertTestRide(phone, { notes: 'ÉPAULE' });

    await phone.rides.updateRide(rideId, { nextRideGoal: 'Look Up' });

    const rows = await phone.context.database.selectFrom('rides').select('searchText').execute();
    expect(rows).toEqual([{ searchText: 'epaule look up' }]);
  });
});

test('deleteRide deletes the track points too', async () => {
  const phone = createTestServices();

  await phone.rides.deleteRide(await insertTestRide(phone));

  expect(await phone.context.database.selectFrom('trackPoints').selectAll().execute()).toEqual([]);
});

test('getLastRideChoices omits deleted items', async () => {
  const phone = createTestServices();
  const discipline = { id: 'discipline-1', name: 'Dressage', nameKey: 'dressage', createdAtMs: 0 };
  await phone.context.database.insertInto('disciplines').values(discipline).execute();
  await insertTestRide(phone, { horseId: 'deleted-horse', disciplineId: 'discipline-1' });

  expect(await phone.rides.getLastRideChoices()).toEqual({
    horseId: null,
    instructorId: null,
    disciplineId: 'discipline-1',
  });
});

test("getNextRideGoal returns the goal of the horse's latest ride", async () => {
  const { rides } = await createThreeRides();
  await rides.updateRide('ride-0', { nextRideGoal: 'Heels down' });
  await rides.updateRide('ride-2', { nextRideGoal: 'Look up' });

  expect(await rides.getNextRideGoal('horse-1')).toBe('Heels down');
});
