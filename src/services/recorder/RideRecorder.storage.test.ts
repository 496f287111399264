import { statSync } from 'node:fs';

import fc from 'fast-check';

import { truncateWriteAheadLog } from '@/database/sqlite/truncateWriteAheadLog';

import { arbitraryFixes } from '../../../test/builders/arbitraryFixes';
import { buildTrack } from '../../../test/builders/buildFix';
import { playSteadyTrack, startTestRide } from '../../../test/builders/startTestRide';
import {
  createTestServices,
  TEST_START_TIMESTAMP_MS,
  type TestServices,
} from '../../../test/createTestServices';

const WALK = { speedMps: 1.5, durationSec: 10 };

async function countStoredPoints({ context }: TestServices) {
  return (await context.database.selectFrom('trackPoints').select('timestampMs').execute()).length;
}

async function getFileSizeBytes({ context, sqliteDriver }: TestServices) {
  await truncateWriteAheadLog(context.database);
  return statSync(sqliteDriver.databasePath).size;
}

test('writes a batch with one statement in one transaction', async () => {
  const phone = await startTestRide();
  await playSteadyTrack(phone, WALK);
  phone.sqliteDriver.executedSql.length = 0;

  await phone.recorder.recordLocations(buildTrack([WALK], { startTimestampMs: phone.clock.getTimeMs() }));

  expect(phone.sqliteDriver.executedSql).toEqual([
    'BEGIN IMMEDIATE',
    expect.stringContaining('trackPoints'),
    'COMMIT',
  ]);
});

test('stores an hour at 1 Hz in at most 260 kB', async () => {
  const phone = await startTestRide();
  const initialSizeBytes = await getFileSizeBytes(phone);
  const legs = Array.from({ length: 60 }, (_, index) => ({
    speedMps: [1.5, 3, 5][index % 3],
    durationSec: 60,
  }));
  const fixes = buildTrack(legs);
  for (let index = 0; index < fixes.length; index += 30) {
    phone.clock.advanceTimeMs(30_000);
    await phone.recorder.recordLocations(fixes.slice(index, index + 30));
  }

  await phone.recorder.finishRide();

  expect((await getFileSizeBytes(phone)) - initialSizeBytes).toBeLessThanOrEqual(260_000);
});

describe('a failed write', () => {
  test('is reported', async () => {
    const phone = await startTestRide();
    phone.sqliteDriver.failAllWrites();

    await playSteadyTrack(phone, WALK);

    expect(phone.recorder.status.getSnapshot()?.hasUnsavedData).toBe(true);
  });

  test('is retried with the next batch', async () => {
    const phone = await startTestRide();
    phone.sqliteDriver.failAllWrites();
    await playSteadyTrack(phone, WALK);
    phone.sqliteDriver.stopFailing();

    await playSteadyTrack(phone, { ...WALK, durationSec: 1 });

    expect(await countStoredPoints(phone)).toBe(11);
  });

  test('of an indoor ride is retried when the app leaves the foreground', async () => {
    const phone = await startTestRide({ isIndoor: true });
    phone.sqliteDriver.failAllWrites();
    await phone.recorder.pauseRide();
    phone.sqliteDriver.stopFailing();

    phone.appLifecycle.setState('background');
    await phone.recorder.restoreOpenRide();

    expect(phone.recorder.status.getSnapshot()).toMatchObject({ phase: 'paused', hasUnsavedData: false });
  });

  test('on Finish leaves the ride open, and a retry saves all of it', async () => {
    const phone = await startTestRide();
    phone.sqliteDriver.shouldFail = (sql) => sql === 'COMMIT';
    await playSteadyTrack(phone, WALK);
    await expect(phone.recorder.finishRide()).rejects.toThrow('disk is full');
    phone.sqliteDriver.stopFailing();

    const ride = await phone.rides.getRide(await phone.recorder.finishRide());

    expect(ride?.totals.distanceM).toBeCloseTo(13.5, 0);
  });

  test('on Start opens no ride', async () => {
    const phone = createTestServices();
    phone.sqliteDriver.shouldFail = (sql) => sql.startsWith('insert into "openRide"');

    await expect(startTestRide({}, phone)).rejects.toThrow('disk is full');

    expect(await phone.context.database.selectFrom('rides').selectAll().execute()).toEqual([]);
  });
});

test('keeps fixes that arrive while the database cannot be opened', async () => {
  const phone = createTestServices((await startTestRide()).adapters);
  phone.sqliteDriver.shouldFail = () => true;
  await playSteadyTrack(phone, WALK);
  phone.sqliteDriver.stopFailing();

  await playSteadyTrack(phone, { ...WALK, durationSec: 1 });

  expect(await countStoredPoints(phone)).toBe(11);
});

describe('the same fixes and buttons', () => {
  const BUTTON_EVENTS: [number, (phone: TestServices) => Promise<unknown>][] = [
    [20_250, ({ recorder }) => recorder.pressGaitButton('canter')],
    [35_250, ({ recorder }) => recorder.pauseRide()],
    [50_250, ({ recorder }) => recorder.resumeRide()],
    [65_250, ({ recorder }) => recorder.pressGaitButton('auto')],
    [400_000, ({ recorder }) => recorder.finishRide()],
  ];

  /** Delivers each fix after its delay, in batches of those due together, and restarts before the given events. */
  async function recordRide(
    fixes: ReturnType<typeof buildTrack>,
    delaysSec: number[],
    restartIndexes: number[],
  ) {
    const batchesByTime = new Map<number, typeof fixes>();
    fixes.forEach((fix, index) => {
      const dueMs =
        Math.ceil((fix.timestampMs - TEST_START_TIMESTAMP_MS) / 10_000) * 10_000 +
        delaysSec[index % delaysSec.length] * 1000;
      batchesByTime.set(dueMs, [...(batchesByTime.get(dueMs) ?? []), fix]);
    });
    const events = [...BUTTON_EVENTS];
    for (const [dueMs, batch] of batchesByTime)
      events.push([dueMs, ({ recorder }) => recorder.recordLocations(batch)]);
    events.sort(([firstMs], [secondMs]) => firstMs - secondMs);

    const { rideId, ...startedPhone } = await startTestRide();
    let phone: TestServices = startedPhone;
    phone.appLifecycle.setState('background');
    for (const [index, [dueMs, applyEvent]] of events.entries()) {
      phone.clock.advanceTimeMs(TEST_START_TIMESTAMP_MS + dueMs - phone.clock.getTimeMs());
      await applyEvent(phone);
      if (!restartIndexes.includes(index)) continue;
      phone = createTestServices(phone.adapters);
      await phone.recorder.restoreOpenRide();
      // A restart without recent fixes interrupts the ride, and the rider says that it went on.
      if (phone.recorder.status.getSnapshot()?.phase === 'interrupted')
        await phone.recorder.resumeRide({ wasRiding: true });
    }
    return (await phone.rides.getRideTrack(rideId))?.analysis;
  }

  test('give the same ride in any batching and order', async () => {
    const arbitraryDelays = fc.array(fc.constantFrom(0, 3, 15, 40), { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(arbitraryFixes, arbitraryDelays, async (fixes, delaysSec) => {
        expect(await recordRide(fixes, delaysSec, [])).toEqual(await recordRide(fixes, [0], []));
      }),
      { numRuns: 15 },
    );
  });

  test('give the same ride with a restart at any event', async () => {
    await fc.assert(
      fc.asyncProperty(
        arbitraryFixes,
        fc.array(fc.nat(20), { minLength: 1 }),
        async (fixes, restartIndexes) => {
          expect(await recordRide(fixes, [0], restartIndexes)).toEqual(await recordRide(fixes, [0], []));
        },
      ),
      { numRuns: 15 },
    );
  });
});
