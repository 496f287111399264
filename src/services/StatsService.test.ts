import fc from 'fast-check';

import { MS_PER_HOUR } from '@/domain/time/duration';

import { insertTestRide } from '../../test/builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../../test/createTestServices';

const SUNDAY = 0;
const MONDAY = 1;

function getStats({ stats }, kind, date, firstWeekday = MONDAY) {
  return stats.getStats({ kind, date, today: date, firstWeekday });
}

/** `startTimes` are ISO times that end in the UTC offset of the ride, in whole hours. */
async function createServicesWithRides(...startTimes) {
  const testServices = createTestServices();
  for (const startTime of startTimes) {
    const utcOffsetMin = Number(startTime.slice(-6, -3)) * 60;
    await insertTestRide(testServices, { startTimestampMs: Date.parse(startTime), utcOffsetMin });
  }
  return testServices;
}

function getRideCounts({ bars }) {
  return bars.map((bar) => bar.rideCount);
}

describe('period bounds', () => {
  test.each([
    [MONDAY, '2027-06-06', [0, 0, 0, 0, 0, 0, 1]],
    [MONDAY, '2027-06-07', [1, 0, 0, 0, 0, 0, 0]],
    [SUNDAY, '2027-06-07', [1, 1, 0, 0, 0, 0, 0]],
    [SUNDAY, '2027-06-05', [0, 0, 0, 0, 0, 0, 0]],
  ])(
    'assigns Sunday 23:59 and Monday 00:00 with firstWeekday=%i in the week of %s',
    async (firstWeekday, date, rideCounts) => {
      const testServices = await createServicesWithRides('2027-06-06T23:59+01:00', '2027-06-07T00:00+01:00');

      expect(getRideCounts(await getStats(testServices, 'week', date, firstWeekday))).toEqual(rideCounts);
    },
  );

  test('keeps a week across New Year whole', async () => {
    const testServices = await createServicesWithRides('2026-12-31T23:59+00:00', '2027-01-01T00:00+00:00');

    expect(getRideCounts(await getStats(testServices, 'week', '2027-01-01'))).toEqual([0, 0, 0, 1, 1, 0, 0]);
  });

  test.each(['2026-12-31', '2027-01-01'])('counts one side of New Year in the year of %s', async (date) => {
    const testServices = await createServicesWithRides('2026-12-31T23:59+00:00', '2027-01-01T00:00+00:00');

    expect((await getStats(testServices, 'year', date)).totals.rideCount).toBe(1);
  });

  test.each([
    ['2027-03-28', ['2027-03-22T00:00+00:00', '2027-03-28T23:59+01:00', '2027-03-29T00:00+01:00']],
    ['2026-10-25', ['2026-10-19T00:00+01:00', '2026-10-25T23:59+00:00', '2026-10-26T00:00+00:00']],
  ])('has seven whole days in the week when the clocks change on %s', async (date, startTimes) => {
    const testServices = await createServicesWithRides(...startTimes);

    expect(getRideCounts(await getStats(testServices, 'week', date))).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  test('counts a ride on the date where it was ridden', async () => {
    const testServices = await createServicesWithRides('2027-06-07T00:30+12:00', '2027-06-13T23:30-07:00');

    expect(getRideCounts(await getStats(testServices, 'week', '2027-06-09'))).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });
});

test('leaves out an open ride', async () => {
  const testServices = createTestServices();
  await testServices.recorder.startRide({
    horseId: null,
    instructorId: null,
    disciplineId: null,
    lessonId: null,
    isIndoor: true,
  });

  expect((await getStats(testServices, 'all', '2027-06-09')).rideDateBounds).toBeNull();
});

test('makes no comparison with a time before the first ride', async () => {
  const testServices = await createServicesWithRides('2027-05-20T10:00+01:00', '2027-06-08T10:00+01:00');

  expect((await getStats(testServices, 'month', '2027-06-09')).previousTotals).toBeNull();
});

test('gives a tied best to the earlier ride', async () => {
  const testServices = await createServicesWithRides('2027-06-08T10:00+01:00', '2027-06-07T10:00+01:00');

  const { bests } = await getStats(testServices, 'week', '2027-06-09');

  expect(bests[0]).toMatchObject({ measure: 'rideDurationSec', value: 180, localDate: '2027-06-07' });
});

test('reads no track points or segments', async () => {
  const testServices = await createServicesWithRides('2027-06-08T10:00+01:00');
  testServices.sqliteDriver.shouldFail = (sql) => /trackPoints|gaitSegments/.test(sql);

  expect((await getStats(testServices, 'all', '2027-06-09')).totals.rideDurationSec).toBe(180);
});

describe('for any rides and period', () => {
  const arbitraryItemId = fc.constantFrom(null, 'first', 'second', 'deleted-1', 'deleted-2');
  const arbitraryRide = fc.record({
    startTimestampMs: fc
      .oneof(fc.integer({ min: -24 * 14, max: 24 }), fc.integer({ min: -24 * 900, max: 0 }))
      .map((hourOffset) => TEST_START_TIMESTAMP_MS + hourOffset * MS_PER_HOUR),
    utcOffsetMin: fc.constantFrom(-480, 0, 60, 345, 780),
    isIndoor: fc.boolean(),
    legs: fc.array(
      fc.record({ speedMps: fc.constantFrom(0, 1.5, 3, 5), durationSec: fc.integer({ min: 5, max: 20 }) }),
      { minLength: 1, maxLength: 3 },
    ),
    horseId: arbitraryItemId,
    instructorId: arbitraryItemId,
    disciplineId: arbitraryItemId,
  });

  function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
  }

  /** Calls `checkStats` with the stats of each kind of period, and the stored rides dated in that period. */
  function assertForAnyStats(checkStats) {
    const property = fc.asyncProperty(
      fc.array(arbitraryRide, { maxLength: 15, size: 'max' }),
      fc.constantFrom(0, 1, 6),
      async (rideOptions, firstWeekday) => {
        const testServices = createTestServices();
        for (const kind of ['horse', 'instructor', 'discipline']) {
          for (const id of ['first', 'second']) {
            await testServices.stable.saveItem(kind, id, { name: id, breed: '', coatColor: '', notes: '' });
          }
        }
        for (const options of rideOptions) await insertTestRide(testServices, options);
        for (const kind of ['week', 'month', 'year', 'all']) {
          const stats = await getStats(testServices, kind, '2027-06-09', firstWeekday);
          const { startDate, endDate } = stats.period;
          const { rides } = await testServices.rides.listRides({
            filter: kind === 'all' ? {} : { startDate, endDate },
          });
          checkStats(stats, rides);
        }
      },
    );
    return fc.assert(property, { seed: 5, numRuns: 15 });
  }

  function expectSameSums(parts, rides) {
    expect(sumValues(parts.map((part) => part.rideCount))).toBe(rides.length);
    for (const measure of ['rideDurationSec', 'distanceM']) {
      expect(sumValues(parts.map((part) => part[measure]))).toBeCloseTo(
        sumValues(rides.map((ride) => ride.totals[measure])),
      );
    }
  }

  test('the totals are the sum of the rides', () =>
    assertForAnyStats(({ totals }, rides) => expectSameSums([totals], rides)));

  test('the bars sum to the total', () =>
    assertForAnyStats(({ bars }, rides) => expectSameSums(bars, rides)));

  test('each breakdown sums to the total', () =>
    assertForAnyStats(({ breakdowns }, rides) => {
      for (const rows of Object.values(breakdowns)) expectSameSums(rows, rides);
    }));

  test('the gait shares sum to their bar', () =>
    assertForAnyStats(({ bars }) => {
      for (const bar of bars) {
        expect(sumValues(Object.values(bar.durationSecByGait))).toBeCloseTo(bar.rideDurationSec);
        expect(sumValues(Object.values(bar.distanceMByGait))).toBeCloseTo(bar.distanceM);
      }
    }));
});
