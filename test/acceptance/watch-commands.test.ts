import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import {
  advanceWorkout,
  createWatchPhone,
  deliverMessage,
  flushWatchMessages,
  getSavedRides,
  operateWatch,
  relaunchWatchPhone,
} from '../builders/createWatchPhone';
import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { flushBackgroundWork, playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { TEST_START_TIMESTAMP_MS } from '../createTestServices';

async function startRideOnPhone(settings = {}) {
  const phone = await createWatchPhone(settings);
  const { rideId } = await startTestRide({}, phone);
  await flushWatchMessages(phone);
  return { ...phone, rideId };
}

function getOpenRide({ recorder }) {
  return recorder.status.getSnapshot();
}

describe('from the phone', () => {
  test('Start begins a workout for that ride', async () => {
    const { fakeWatch, rideId } = await startRideOnPhone();

    expect(fakeWatch.workout).toMatchObject({ rideId });
  });

  test.each([{ isPremium: false }, { isWatchLinked: false }])(
    'Start begins no workout with %o',
    async (settings) => {
      const { fakeWatch } = await startRideOnPhone(settings);

      expect(fakeWatch.workout).toBeNull();
    },
  );

  test('the watch receives the gait', async () => {
    const phone = await startRideOnPhone();

    await operateWatch(phone, () => playSteadyTrack(phone, { speedMps: 3, durationSec: 15 }));

    expect(phone.fakeWatch.getRide().gait).toBe('trot');
  });

  test('the watch receives nothing while the gait is steady', async () => {
    const phone = await startRideOnPhone();

    await operateWatch(phone, () => playSteadyTrack(phone, { speedMps: 1.5, durationSec: 30 }));

    expect(phone.fakeWatch.status.sentAtMs).toBe(TEST_START_TIMESTAMP_MS);
  });

  test('the watch receives a pause and its ride time', async () => {
    const phone = await startRideOnPhone();
    await advanceWorkout(phone, 90);

    await operateWatch(phone, () => phone.recorder.pauseRide());

    expect(phone.fakeWatch.getRide()).toMatchObject({ isPaused: true, rideDurationSec: 90 });
  });

  test.each(['finishRide', 'discardRide'])('%s ends the workout', async (operationName) => {
    const phone = await startRideOnPhone();

    await operateWatch(phone, () => phone.recorder[operationName]());

    expect(phone.fakeWatch.workout).toBeNull();
  });

  test('a relaunch leaves the workout running', async () => {
    const phone = await startRideOnPhone();
    await advanceWorkout(phone, 30);

    await relaunchWatchPhone(phone);

    expect(phone.fakeWatch.workout).toMatchObject({ startTimestampMs: TEST_START_TIMESTAMP_MS });
  });
});

describe('Start on the wrist', () => {
  test('begins a ride on the last horse, with GPS even after an indoor ride', async () => {
    const phone = await createWatchPhone();
    const { horseId } = await addTestSelection(phone);
    await insertTestRide(phone, {
      horseId,
      isIndoor: true,
      startTimestampMs: TEST_START_TIMESTAMP_MS - MS_PER_HOUR,
    });

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

    expect(getOpenRide(phone)).toMatchObject({ phase: 'recording', horseId, isIndoor: false });
  });

  test('begins a ride when the message launches the app', async () => {
    const phone = await createWatchPhone();
    phone.watchLink.removeListeners();
    phone.fakeWatch.pressStart();

    expect(getOpenRide(await relaunchWatchPhone(phone))).toMatchObject({ phase: 'recording' });
  });

  test('links the watch', async () => {
    const phone = await createWatchPhone({ isWatchLinked: false });

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

    expect((await phone.settings.getSettings()).isWatchLinked).toBe(true);
  });

  test('begins nothing without premium', async () => {
    const phone = await createWatchPhone({ isPremium: false });

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

    expect(getOpenRide(phone)).toBeNull();
  });

  test('begins nothing once it is over a minute old', async () => {
    const phone = await createWatchPhone();

    await deliverMessage(phone, { type: 'start', sentAtMs: TEST_START_TIMESTAMP_MS - 61_000 });

    expect(getOpenRide(phone)).toBeNull();
  });

  test('begins no second ride when it is repeated after Finish', async () => {
    const phone = await createWatchPhone();
    await deliverMessage(phone, { type: 'start', messageId: 'start-1' });
    await phone.recorder.finishRide();

    await deliverMessage(phone, { type: 'start', messageId: 'start-1' });

    expect(getOpenRide(phone)).toBeNull();
  });

  test('begins nothing when its stop arrived first', async () => {
    const phone = await createWatchPhone();
    await deliverMessage(phone, { type: 'stop' });

    await deliverMessage(phone, { type: 'start', sentAtMs: TEST_START_TIMESTAMP_MS - 5000 });

    expect(getOpenRide(phone)).toBeNull();
  });

  test.each([
    { idleMin: 10, expectedSavedCount: 0 },
    { idleMin: 600, expectedSavedCount: 1 },
  ])(
    'saves $expectedSavedCount rides when one was interrupted $idleMin min ago',
    async ({ idleMin, expectedSavedCount }) => {
      const killedPhone = await createWatchPhone({ isWatchLinked: false });
      await startTestRide({}, killedPhone);
      await playSteadyTrack(killedPhone, { speedMps: 1.5, durationSec: 70 });
      killedPhone.clock.advanceTimeMs(idleMin * MS_PER_MINUTE);
      const phone = await relaunchWatchPhone(killedPhone);

      await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

      expect(getOpenRide(phone).phase).toBe('recording');
      expect(await getSavedRides(phone)).toHaveLength(expectedSavedCount);
    },
  );
});

describe('Start on the wrist, with the phone in a pocket and location only while in use', () => {
  async function startFromPocket() {
    const phone = await createWatchPhone();
    phone.locationSource.access = { ...phone.locationSource.access, permission: 'whileInUse' };
    phone.appLifecycle.setState('background');
    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());
    await operateWatch(phone, flushBackgroundWork);
    return phone;
  }

  test('asks on the watch for the phone', async () => {
    expect((await startFromPocket()).fakeWatch.getRide().needsPhone).toBe(true);
  });

  test('posts a notification', async () => {
    const { notifier } = await startFromPocket();

    expect(notifier.deliveredNotifications).toMatchObject([
      { title: 'Open the app to start GPS', route: '/recording' },
    ]);
  });

  test('withdraws both once the app is opened', async () => {
    const phone = await startFromPocket();

    phone.appLifecycle.setState('active');
    await operateWatch(phone, flushBackgroundWork);

    expect([phone.fakeWatch.getRide().needsPhone, phone.notifier.deliveredNotifications]).toEqual([
      false,
      [],
    ]);
  });
});

describe('Stop on the wrist', () => {
  test.each([20, 300])('saves a ride of %d s', async (durationSec) => {
    const phone = await startRideOnPhone();
    await advanceWorkout(phone, durationSec);

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStop());

    expect(await getSavedRides(phone)).toMatchObject([{ totals: { rideDurationSec: durationSec } }]);
  });

  test('ends the ride when it was pressed, although it arrives an hour later', async () => {
    const phone = await startRideOnPhone();
    await advanceWorkout(phone, 300);
    phone.watchLink.setState('unreachable');
    phone.fakeWatch.pressStop();
    phone.clock.advanceTimeMs(MS_PER_HOUR);

    await operateWatch(phone, () => phone.watchLink.setState('reachable'));

    expect(await getSavedRides(phone)).toMatchObject([{ totals: { rideDurationSec: 300 } }]);
  });

  test.each([{ rideId: 'earlier-ride' }, { sentAtMs: TEST_START_TIMESTAMP_MS - 1000 }])(
    'leaves the next ride open with %o',
    async (fields) => {
      const phone = await startRideOnPhone();

      await deliverMessage(phone, { type: 'stop', ...fields });

      expect(getOpenRide(phone).phase).toBe('recording');
    },
  );

  test('ends a ride that the phone began only after it was sent', async () => {
    const phone = await createWatchPhone();
    await deliverMessage(phone, { type: 'start', sentAtMs: TEST_START_TIMESTAMP_MS - 4000 });

    await deliverMessage(phone, { type: 'stop', sentAtMs: TEST_START_TIMESTAMP_MS - 2000 });

    expect(getOpenRide(phone)).toBeNull();
  });

  test('is retried after a failed write', async () => {
    const phone = await startRideOnPhone();
    await advanceWorkout(phone, 120);
    phone.sqliteDriver.failAllWrites();
    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStop());

    await operateWatch(phone, () => phone.sqliteDriver.stopFailing());

    expect(await getSavedRides(phone)).toMatchObject([{ totals: { rideDurationSec: 120 } }]);
  });
});

describe('a lesson started on the watch', () => {
  async function startLessonFromPocket() {
    const phone = await createWatchPhone();
    const selection = await addTestSelection(phone);
    const lessonId = await saveTestLesson(phone, { selection });
    phone.appLifecycle.setState('background');
    await operateWatch(phone, (fakeWatch) => fakeWatch.pressLessonStart(lessonId));
    return { ...phone, selection, lessonId };
  }

  test('begins no ride by itself', async () => {
    expect(getOpenRide(await startLessonFromPocket())).toBeNull();
  });

  test('posts a notification that opens its Start screen', async () => {
    const { notifier, lessonId } = await startLessonFromPocket();

    expect(notifier.deliveredNotifications).toMatchObject([{ route: `/start?lessonId=${lessonId}` }]);
  });

  test('gives its values to the ride that is then started on the wrist', async () => {
    const phone = await startLessonFromPocket();

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

    expect(getOpenRide(phone)).toMatchObject({ ...phone.selection, lessonId: phone.lessonId });
  });

  test('is not linked to the ride after that one', async () => {
    const phone = await startLessonFromPocket();
    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());
    await advanceWorkout(phone, 60);
    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStop());

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStart());

    expect(getOpenRide(phone).lessonId).toBeNull();
  });

  test('is forgotten after six hours', async () => {
    const phone = await startLessonFromPocket();

    phone.clock.advanceTimeMs(6 * MS_PER_HOUR);

    expect(await phone.watch.pendingLessons.getLesson()).toBeNull();
  });

  test('becomes a time-only ride when its workout ends without one', async () => {
    const phone = await startLessonFromPocket();
    await advanceWorkout(phone, 600);

    await operateWatch(phone, (fakeWatch) => fakeWatch.pressStop());

    expect(await getSavedRides(phone)).toMatchObject([
      { ...phone.selection, lessonId: phone.lessonId, hasTrack: false, totals: { rideDurationSec: 600 } },
    ]);
  });
});
