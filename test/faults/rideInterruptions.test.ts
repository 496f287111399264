import { MS_PER_HOUR } from '@/domain/time/duration';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import {
  createWatchPhone,
  deliverMessage,
  flushWatchMessages,
  getSavedRides,
} from '../builders/createWatchPhone';
import { flushBackgroundWork, playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS, type TestServices } from '../createTestServices';
import { createFaultyPhone } from './createFaultyPhone';
import { readPortMethods } from './readPortMethods';

const WALK = { speedMps: 1.5, durationSec: 20 };

async function readPointCount({ rides }: TestServices, rideId: string) {
  return (await rides.getRideTrack(rideId))?.inputs.points.length;
}

async function leaveAndReopenApp({ appLifecycle }: TestServices) {
  appLifecycle.setState('background');
  await flushBackgroundWork();
  appLifecycle.setState('active');
  await flushBackgroundWork();
}

describe('a failing port', () => {
  async function createLinkedPhone() {
    const phone = createFaultyPhone();
    await phone.settings.updateSettings({ isPremium: true, isWatchLinked: true });
    await phone.watch.sync.startSync();
    phone.faults.calledMethodNames.clear();
    return phone;
  }

  async function recordRide(phone: TestServices) {
    await startTestRide({}, phone);
    await playSteadyTrack(phone, WALK);
    phone.watchLink.sendToPhone('{}', 'live');
    await leaveAndReopenApp(phone);
    await playSteadyTrack(phone, WALK);
    return phone.recorder.finishRide();
  }

  async function listRideMethodNames(isAsynchronous: boolean) {
    const phone = await createLinkedPhone();
    await recordRide(phone);
    await flushBackgroundWork();
    const methodNames = readPortMethods()
      .filter((method) => method.isAsynchronous === isAsynchronous)
      .map(({ name }) => name)
      .filter((name) => phone.faults.calledMethodNames.has(name));
    expect(methodNames).not.toEqual([]);
    return methodNames;
  }

  test.each(['rejects', 'hangs'] as const)('that %s throughout a ride costs no point', async (mode) => {
    for (const methodName of await listRideMethodNames(true)) {
      const phone = await createLinkedPhone();
      phone.faults.startFault(methodName, mode);

      const rideId = await recordRide(phone);

      expect([methodName, await readPointCount(phone, rideId)]).toEqual([methodName, 40]);
    }
  });

  test('that throws mid-ride leaves the earlier points for the next launch', async () => {
    for (const methodName of await listRideMethodNames(false)) {
      const phone = await createLinkedPhone();
      const { rideId } = await startTestRide({}, phone);
      await playSteadyTrack(phone, WALK);
      phone.faults.startFault(methodName, 'throws');
      await playSteadyTrack(phone, WALK);
      phone.faults.stopFault();

      const relaunchedPhone = createTestServices(phone.adapters);
      await relaunchedPhone.recorder.finishRide();

      expect(await readPointCount(relaunchedPhone, rideId)).toBeGreaterThanOrEqual(20);
    }
  });
});

describe('location permission that is revoked mid-ride', () => {
  async function revokeAfterWalk() {
    const ride = await startTestRide();
    await playSteadyTrack(ride, WALK);
    ride.locationSource.access = { ...ride.locationSource.access, permission: 'denied' };
    ride.locationSource.areUpdatesStarted = false;
    await playSteadyTrack(ride, { ...WALK, hasSignal: false });
    return ride;
  }

  test('is reported on return to the app', async () => {
    const ride = await revokeAfterWalk();

    await leaveAndReopenApp(ride);

    expect(ride.recorder.status.getSnapshot()?.locationProblem).toBe('permissionDenied');
  });

  test('keeps the track and the time when Android ends the process for it', async () => {
    const ride = await revokeAfterWalk();
    const relaunchedPhone = createTestServices(ride.adapters);

    await relaunchedPhone.recorder.finishRide();

    expect(await readPointCount(relaunchedPhone, ride.rideId)).toBe(20);
    expect((await relaunchedPhone.rides.getRide(ride.rideId))?.totals.rideDurationSec).toBe(40);
  });

  test('restarts updates once it is granted again', async () => {
    const ride = await revokeAfterWalk();
    await leaveAndReopenApp(ride);

    ride.locationSource.access = { ...ride.locationSource.access, permission: 'always' };
    await leaveAndReopenApp(ride);

    expect(ride.locationSource.areUpdatesStarted).toBe(true);
  });
});

test.each([-MS_PER_HOUR, MS_PER_HOUR])(
  'a new time zone and a clock change of %d ms during a pause alter neither the date nor the ride time',
  async (jumpMs) => {
    const ride = await startTestRide();
    await playSteadyTrack(ride, WALK);
    await ride.recorder.pauseRide();
    ride.clock.utcOffsetMin = -720;
    ride.clock.setTimeMs(ride.clock.getTimeMs() + jumpMs);
    await playSteadyTrack(ride, WALK);
    await ride.recorder.resumeRide();
    await playSteadyTrack(ride, WALK);

    await ride.recorder.finishRide();

    expect(await ride.rides.getRide(ride.rideId)).toMatchObject({
      startTimestampMs: TEST_START_TIMESTAMP_MS,
      localDate: '2027-06-09',
      totals: { rideDurationSec: 40 },
    });
  },
);

describe('a stop from the watch', () => {
  /** Runs `operation` once for each statement that the stop executes, just as that statement begins. */
  async function raceAtEachStatement(operation: (phone: TestServices) => Promise<unknown>) {
    const results = [];
    for (let statementIndex = 0; ; statementIndex++) {
      const phone = await createWatchPhone();
      const { rideId } = await startTestRide({}, phone);
      await playSteadyTrack(phone, WALK);
      await flushWatchMessages(phone);
      let statementCount = 0;
      let operationResult: Promise<unknown> | undefined;
      phone.sqliteDriver.shouldFail = () => {
        if (statementCount++ === statementIndex) operationResult = operation(phone);
        return false;
      };

      await deliverMessage(phone, { type: 'stop', rideId });

      if (!operationResult) return results;
      await operationResult;
      await flushWatchMessages(phone);
      results.push({
        savedDurationsSec: (await getSavedRides(phone)).map((ride) => ride?.totals.rideDurationSec),
        isRideOpen: phone.recorder.status.getSnapshot() !== null,
        inboxLength: phone.watchLink.inbox.length,
      });
    }
  }

  test('that races Finish saves one ride', async () => {
    const results = await raceAtEachStatement(({ recorder }) => recorder.finishRide());

    expect(results.length).toBeGreaterThan(10);
    for (const result of results) {
      expect(result).toEqual({ savedDurationsSec: [20], isRideOpen: false, inboxLength: 0 });
    }
  });

  test('that races Finish and a new Start leaves the new ride open', async () => {
    const choices = { ...EMPTY_STABLE_SELECTION, lessonId: null, isIndoor: true };

    const results = await raceAtEachStatement(({ recorder }) =>
      Promise.all([recorder.finishRide(), recorder.startRide(choices)]),
    );

    for (const result of results) {
      expect(result).toEqual({ savedDurationsSec: [20], isRideOpen: true, inboxLength: 0 });
    }
  });
});
