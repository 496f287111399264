import { buildFix, buildTrack } from '../../../test/builders/buildFix';
import { playSteadyTrack, startTestRide } from '../../../test/builders/startTestRide';
import {
  createTestServices,
  TEST_START_TIMESTAMP_MS,
  type TestServices,
} from '../../../test/createTestServices';

const WALK = { speedMps: 1.5, durationSec: 30 };
const HOUR_MS = 3_600_000;
const GPS_WEEK_ROLLOVER_MS = 1024 * 7 * 24 * HOUR_MS;
const UNBROKEN_MINUTE = {
  rideDurationSec: 60,
  distanceM: expect.closeTo(88.5, 0),
  durationSecByGait: { walk: 60 },
};

async function finishAndGetTotals({ recorder, rides }: TestServices) {
  return (await rides.getRide(await recorder.finishRide()))?.totals;
}

describe('a wrong receiver date', () => {
  test.each([-GPS_WEEK_ROLLOVER_MS, 24 * HOUR_MS])(
    'is corrected for an offset of %d ms',
    async (fixOffsetMs) => {
      const phone = await startTestRide();

      await playSteadyTrack(phone, { ...WALK, durationSec: 60, fixOffsetMs });

      expect(await finishAndGetTotals(phone)).toMatchObject(UNBROKEN_MINUTE);
    },
  );

  test('is corrected in a single batch after a week rollover', async () => {
    const phone = await startTestRide();
    const startTimestampMs = TEST_START_TIMESTAMP_MS - GPS_WEEK_ROLLOVER_MS;
    phone.clock.advanceTimeMs(30_000);

    await phone.recorder.recordLocations(buildTrack([WALK], { startTimestampMs }));

    expect((await finishAndGetTotals(phone))?.distanceM).toBeCloseTo(45, 0);
  });

  test.each([-GPS_WEEK_ROLLOVER_MS, 24 * HOUR_MS])(
    'stops being corrected when the receiver recovers from an offset of %d ms',
    async (fixOffsetMs) => {
      const phone = await startTestRide();
      await playSteadyTrack(phone, { ...WALK, fixOffsetMs });

      await playSteadyTrack(phone, WALK);

      expect(await finishAndGetTotals(phone)).toMatchObject(UNBROKEN_MINUTE);
    },
  );

  test('is not inferred from a cached fix that is delivered repeatedly', async () => {
    const { recorder, clock, context } = await startTestRide();

    for (let deliveryIndex = 0; deliveryIndex < 5; deliveryIndex++) {
      clock.advanceTimeMs(1000);
      await recorder.recordLocations([buildFix({ timestampMs: TEST_START_TIMESTAMP_MS - 600_000 })]);
    }

    expect(await context.database.selectFrom('trackPoints').selectAll().execute()).toEqual([]);
  });
});

describe('a phone clock change', () => {
  test.each([
    { lifecycleState: 'active', jumpMs: HOUR_MS, fixOffsetMs: 0 },
    { lifecycleState: 'active', jumpMs: HOUR_MS, fixOffsetMs: -HOUR_MS },
    { lifecycleState: 'active', jumpMs: -HOUR_MS, fixOffsetMs: 0 },
    { lifecycleState: 'active', jumpMs: -HOUR_MS, fixOffsetMs: HOUR_MS },
    { lifecycleState: 'active', jumpMs: -20_000, fixOffsetMs: 0 },
    { lifecycleState: 'background', jumpMs: -HOUR_MS, fixOffsetMs: 0 },
    { lifecycleState: 'background', jumpMs: -HOUR_MS, fixOffsetMs: HOUR_MS },
    { lifecycleState: 'background', jumpMs: -20_000, fixOffsetMs: 0 },
  ] as const)(
    'of $jumpMs ms while $lifecycleState, with fixes then $fixOffsetMs ms off, leaves the ride unbroken',
    async ({ lifecycleState, jumpMs, fixOffsetMs }) => {
      const phone = await startTestRide();
      phone.appLifecycle.setState(lifecycleState);
      await playSteadyTrack(phone, WALK);

      phone.clock.setTimeMs(phone.clock.getTimeMs() + jumpMs);
      await playSteadyTrack(phone, { ...WALK, fixOffsetMs });

      expect(await finishAndGetTotals(phone)).toMatchObject(UNBROKEN_MINUTE);
    },
  );
});

test.each([
  { description: 'a new fix from the same position', fixOffsetMs: 0 },
  { description: 'delayed fixes from before it', fixOffsetMs: -HOUR_MS },
])('an hour of deep sleep that ends with $description counts as ride time', async ({ fixOffsetMs }) => {
  const phone = await startTestRide();
  phone.appLifecycle.setState('background');
  await playSteadyTrack(phone, WALK);

  phone.clock.setTimeMs(phone.clock.getTimeMs() + HOUR_MS);
  await playSteadyTrack(phone, { ...WALK, fixOffsetMs });

  expect(await finishAndGetTotals(phone)).toMatchObject({
    rideDurationSec: 3660,
    distanceM: expect.closeTo(88.5, 0),
  });
});

test('a ride keeps counting while deep sleep stops the monotonic clock', async () => {
  const phone = await startTestRide({ isIndoor: true });
  phone.appLifecycle.setState('background');

  phone.clock.setTimeMs(TEST_START_TIMESTAMP_MS + HOUR_MS);
  phone.appLifecycle.setState('active');

  expect(phone.recorder.status.getSnapshot()?.rideDurationSec).toBe(3600);
});

test('a clock that was set back while the process was dead leaves the ride unbroken', async () => {
  const phone = await startTestRide();
  await playSteadyTrack(phone, WALK);
  phone.clock.setTimeMs(TEST_START_TIMESTAMP_MS - HOUR_MS);
  const restartedPhone = createTestServices(phone.adapters);
  await restartedPhone.recorder.restoreOpenRide();

  await playSteadyTrack(restartedPhone, WALK);

  expect(await finishAndGetTotals(restartedPhone)).toMatchObject(UNBROKEN_MINUTE);
});

test('a ride keeps the date of the zone where it started', async () => {
  const phone = createTestServices();
  phone.clock.utcOffsetMin = -600;
  await startTestRide({}, phone);
  phone.clock.utcOffsetMin = 60;

  const ride = await phone.rides.getRide(await phone.recorder.finishRide());

  expect(ride?.localDate).toBe('2027-06-08');
});
