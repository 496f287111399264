import { buildFix } from '../../../test/builders/buildFix';
import { flushBackgroundWork, startTestRide } from '../../../test/builders/startTestRide';
import { createTestServices } from '../../../test/createTestServices';

/** Reports `speedMps` every 5 s, in one batch. */
async function playSpeed({ recorder, clock }, { speedMps, durationSec }) {
  const fixes = Array.from({ length: durationSec / 5 }, (_, index) =>
    buildFix({ timestampMs: clock.getTimeMs() + (index + 1) * 5000, speedMps }),
  );
  await recorder.restoreOpenRide();
  clock.advanceTimeMs(durationSec * 1000);
  await recorder.recordLocations(fixes);
  await flushBackgroundWork();
}

function playHalt(ride, durationMin) {
  return playSpeed(ride, { speedMps: 0, durationSec: durationMin * 60 });
}

/** Rides for a minute, then stands still for 16. */
async function startRemindedRide() {
  const ride = await startTestRide();
  await playSpeed(ride, { speedMps: 3, durationSec: 60 });
  await playHalt(ride, 16);
  return ride;
}

test('notifies after 15 minutes at a halt', async () => {
  const { notifier } = await startRemindedRide();

  expect(notifier.deliveredNotifications).toMatchObject([{ title: 'Still riding?', route: '/recording' }]);
});

test('does not notify after 14 minutes', async () => {
  const ride = await startTestRide();

  await playHalt(ride, 14);

  expect(ride.notifier.deliveredNotifications).toEqual([]);
});

test('keeps recording after it notified', async () => {
  const { recorder } = await startRemindedRide();

  expect(recorder.status.getSnapshot()).toMatchObject({ phase: 'recording', rideDurationSec: 1020 });
});

test('does not repeat the notification, even after a restart', async () => {
  const ride = await startRemindedRide();
  ride.notifier.deliveredNotifications = [];

  await playHalt(createTestServices(ride.adapters), 16);

  expect(ride.notifier.deliveredNotifications).toEqual([]);
});

test('counts the part of a halt before a restart', async () => {
  const ride = await startTestRide();
  await playHalt(ride, 10);

  await playHalt(createTestServices(ride.adapters), 6);

  expect(ride.notifier.deliveredNotifications).toHaveLength(1);
});

test('notifies for a later halt', async () => {
  const ride = await startRemindedRide();
  ride.notifier.deliveredNotifications = [];

  await playSpeed(ride, { speedMps: 3, durationSec: 60 });
  await playHalt(ride, 16);

  expect(ride.notifier.deliveredNotifications).toHaveLength(1);
});

test('keeps counting through a few steps', async () => {
  const ride = await startTestRide();

  await playHalt(ride, 8);
  await playSpeed(ride, { speedMps: 1.4, durationSec: 10 });
  await playHalt(ride, 8);

  expect(ride.notifier.deliveredNotifications).toHaveLength(1);
});

test('does not notify while paused', async () => {
  const ride = await startTestRide();
  await playHalt(ride, 1);
  await ride.recorder.pauseRide();

  await playHalt(ride, 16);

  expect(ride.notifier.deliveredNotifications).toEqual([]);
});

test('dismisses the notification at Finish', async () => {
  const { recorder, notifier } = await startRemindedRide();

  await recorder.finishRide();
  await flushBackgroundWork();

  expect(notifier.deliveredNotifications).toEqual([]);
});

test('does not ask for permission before the first fix', async () => {
  const { notifier } = await startTestRide();

  expect(notifier.permission).toBe('undetermined');
});
