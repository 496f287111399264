import { MS_PER_HOUR } from '@/domain/time/duration';

import {
  advanceWorkout,
  createWatchPhone,
  deliverHeartRate,
  deliverMessage,
  flushWatchMessages,
  getSavedRides,
  operateWatch,
  relaunchWatchPhone,
} from '../builders/createWatchPhone';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { TEST_START_TIMESTAMP_MS } from '../createTestServices';

const SUMMARY = {
  type: 'summary',
  startTimestampMs: TEST_START_TIMESTAMP_MS,
  endTimestampMs: TEST_START_TIMESTAMP_MS + 120_000,
  energyKcal: 14.6,
  averageHeartRateBpm: 125,
  maxHeartRateBpm: 161,
};

/** Two minutes with samples of 100 and 140 bpm. The fake watch is switched off, so tests compose the messages. */
async function recordTwoSamples() {
  const phone = await createWatchPhone();
  phone.watchLink.endpoint = null;
  const { rideId } = await startTestRide({}, phone);
  for (const heartRateBpm of [100, 140]) {
    phone.clock.advanceTimeMs(60_000);
    await deliverHeartRate(phone, rideId, heartRateBpm);
  }
  return { ...phone, rideId };
}

async function finishTwoSamples() {
  const phone = await recordTwoSamples();
  await phone.recorder.finishRide();
  return phone;
}

async function getFigures({ rides, rideId }) {
  const { averageHeartRateBpm, maxHeartRateBpm, energyKcal } = await rides.getRide(rideId);
  return [averageHeartRateBpm, maxHeartRateBpm, energyKcal];
}

describe('samples', () => {
  test('give the average and the maximum until a summary arrives', async () => {
    expect(await getFigures(await finishTwoSamples())).toEqual([120, 140, null]);
  });

  test('are stored once when repeated', async () => {
    const phone = await recordTwoSamples();

    await deliverHeartRate(phone, phone.rideId, 140);

    expect(await phone.watch.getHeartRateSamples(phone.rideId)).toHaveLength(2);
  });

  test('without a rideId belong to the open ride', async () => {
    const phone = await recordTwoSamples();
    phone.clock.advanceTimeMs(5000);

    await deliverHeartRate(phone, undefined, 150);

    expect(await phone.watch.getHeartRateSamples(phone.rideId)).toHaveLength(3);
  });

  test('do not replace a newer live value when reordered', async () => {
    const phone = await recordTwoSamples();

    await deliverMessage(phone, {
      type: 'hr',
      rideId: phone.rideId,
      timestampMs: TEST_START_TIMESTAMP_MS + 115_000,
      heartRateBpm: 90,
    });

    expect(phone.watch.sync.heartRate.getSnapshot().heartRateBpm).toBe(140);
  });

  test('in a pause do not count', async () => {
    const phone = await recordTwoSamples();
    await phone.recorder.pauseRide();
    phone.clock.advanceTimeMs(30_000);
    await deliverHeartRate(phone, phone.rideId, 190);
    phone.clock.advanceTimeMs(30_000);
    await phone.recorder.resumeRide();

    await phone.recorder.finishRide();

    expect(await getFigures(phone)).toEqual([120, 140, null]);
  });

  test("keep the ride's time after the phone's clock is set back", async () => {
    const phone = await recordTwoSamples();
    phone.clock.setTimeMs(phone.clock.getTimeMs() - MS_PER_HOUR);
    phone.clock.advanceTimeMs(5000);
    phone.recorder.refreshStatus();

    await deliverHeartRate(phone, phone.rideId, 150);

    expect(phone.watch.sync.heartRate.getSnapshot().timestampMs).toBe(TEST_START_TIMESTAMP_MS + 125_000);
  });

  test('keep a ride recording when one of them relaunches the app', async () => {
    const phone = await createWatchPhone();
    await startTestRide({ isIndoor: true }, phone);
    await flushWatchMessages(phone);
    phone.watchLink.removeListeners();
    phone.clock.advanceTimeMs(120_000);
    phone.fakeWatch.emitDueSamples();

    const { recorder } = await relaunchWatchPhone(phone);

    expect(recorder.status.getSnapshot().phase).toBe('recording');
  });
});

describe('a sample for a ride that was restored as interrupted', () => {
  async function restoreInterruptedRide(lifecycleState) {
    const killedPhone = await recordTwoSamples();
    killedPhone.clock.advanceTimeMs(300_000);
    killedPhone.appLifecycle.setState(lifecycleState);
    return { ...(await relaunchWatchPhone(killedPhone)), rideId: killedPhone.rideId };
  }

  test('continues the ride while the app is in the background', async () => {
    const phone = await restoreInterruptedRide('background');

    await deliverHeartRate(phone, phone.rideId, 130);

    expect(phone.recorder.status.getSnapshot()).toMatchObject({ phase: 'recording', rideDurationSec: 420 });
  });

  test('does not continue the ride when it is over a minute old', async () => {
    const phone = await restoreInterruptedRide('background');
    const timestampMs = phone.clock.getTimeMs() - 61_000;

    await deliverMessage(phone, { type: 'hr', rideId: phone.rideId, timestampMs, heartRateBpm: 130 });

    expect(phone.recorder.status.getSnapshot().phase).toBe('interrupted');
  });

  test('leaves the choice to a rider who has the app open', async () => {
    const phone = await restoreInterruptedRide('active');

    await deliverHeartRate(phone, phone.rideId, 130);

    expect(phone.recorder.status.getSnapshot().phase).toBe('interrupted');
  });

  test('moves the default end', async () => {
    const phone = await restoreInterruptedRide('active');
    await deliverHeartRate(phone, phone.rideId, 130);
    phone.clock.advanceTimeMs(30_000);

    await phone.recorder.finishRide();

    expect((await phone.rides.getRide(phone.rideId)).totals.rideDurationSec).toBe(420);
  });
});

describe('a summary', () => {
  test('gives the ride its figures', async () => {
    const phone = await finishTwoSamples();

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    expect(await getFigures(phone)).toEqual([125, 161, 15]);
  });

  test.each([true, false])(
    'lands on its own ride hours later, during the next, with hasRideId=%s',
    async (hasRideId) => {
      const phone = await finishTwoSamples();
      phone.clock.advanceTimeMs(5 * MS_PER_HOUR);
      await startTestRide({}, phone);

      await deliverMessage(phone, { ...SUMMARY, rideId: hasRideId ? phone.rideId : undefined });

      await phone.recorder.finishRide();
      expect((await getSavedRides(phone)).map((ride) => ride.energyKcal)).toEqual([null, 15]);
    },
  );

  test('keeps its calories when it arrives before the stop', async () => {
    const phone = await recordTwoSamples();
    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    await deliverMessage(phone, { type: 'stop', rideId: phone.rideId });

    expect(await getFigures(phone)).toEqual([120, 140, 15]);
  });

  test('counts once when repeated after a relaunch', async () => {
    const phone = await finishTwoSamples();
    const summary = { ...SUMMARY, rideId: phone.rideId, messageId: 'summary-1' };
    await deliverMessage(phone, summary);

    await deliverMessage(await relaunchWatchPhone(phone), summary);

    expect(await getFigures(phone)).toEqual([125, 161, 15]);
  });

  test("adds its calories to those of the ride's earlier workout", async () => {
    const phone = await finishTwoSamples();
    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId, energyKcal: 10 });

    expect((await phone.rides.getRide(phone.rideId)).energyKcal).toBe(25);
  });

  test('of a much longer workout leaves the heart rate to the samples', async () => {
    const phone = await finishTwoSamples();

    await deliverMessage(phone, {
      ...SUMMARY,
      rideId: phone.rideId,
      endTimestampMs: TEST_START_TIMESTAMP_MS + MS_PER_HOUR,
    });

    expect(await getFigures(phone)).toEqual([120, 140, 15]);
  });

  test('leaves the heart rate of a ride that was trimmed by 30 s to the samples', async () => {
    const phone = await finishTwoSamples();
    const { inputs } = await phone.rideEditor.getEditableRide(phone.rideId);
    const trimRange = { ...inputs.trimRange, endTimestampMs: TEST_START_TIMESTAMP_MS + 90_000 };
    await phone.rideEditor.saveEdits(phone.rideId, {
      relabels: [],
      thresholds: inputs.thresholds,
      trimRange,
    });

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    expect(await getFigures(phone)).toEqual([100, 100, 15]);
  });

  test('gives its figures to a ride that its own late stop trimmed', async () => {
    const phone = await recordTwoSamples();
    phone.clock.advanceTimeMs(MS_PER_HOUR);
    await deliverMessage(phone, {
      type: 'stop',
      rideId: phone.rideId,
      sentAtMs: SUMMARY.endTimestampMs - 50,
    });

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    expect(await getFigures(phone)).toEqual([125, 161, 15]);
  });

  test('without a rideId lands on a ride whose trimmed time it overlaps', async () => {
    const phone = await recordTwoSamples();
    await phone.recorder.finishRide({ endTimestampMs: TEST_START_TIMESTAMP_MS + 60_000 });

    await deliverMessage(phone, { ...SUMMARY, startTimestampMs: TEST_START_TIMESTAMP_MS + 90_000 });

    expect(await getSavedRides(phone)).toMatchObject([{ id: phone.rideId, energyKcal: 15 }]);
  });

  test('is not replaced by a late sample', async () => {
    const phone = await finishTwoSamples();
    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    await deliverHeartRate(phone, phone.rideId, 90);

    expect(await getFigures(phone)).toEqual([125, 161, 15]);
  });

  test('loses only its implausible figure', async () => {
    const phone = await finishTwoSamples();

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId, maxHeartRateBpm: 900 });

    expect(await getFigures(phone)).toEqual([125, 140, 15]);
  });

  test('does not bring back a deleted ride', async () => {
    const phone = await finishTwoSamples();
    await phone.rides.deleteRide(phone.rideId);

    await deliverMessage(phone, { ...SUMMARY, rideId: phone.rideId });

    expect(await getSavedRides(phone)).toEqual([]);
  });

  test('stores nothing without premium', async () => {
    const phone = await createWatchPhone({ isPremium: false });

    await deliverMessage(phone, SUMMARY);

    expect(await getSavedRides(phone)).toEqual([]);
  });
});

describe('a malformed message', () => {
  test.each([
    'not JSON',
    'null',
    '{"type":"stop"}',
    '{"type":"explode","messageId":"a","sentAtMs":1812531720000}',
    '{"type":"hr","messageId":"a","sentAtMs":1812531720000,"timestampMs":1812531720000,"heartRateBpm":0}',
    '{"type":"hr","messageId":"a","sentAtMs":1812531720000,"timestampMs":"now","heartRateBpm":120}',
    '{"type":"summary","messageId":"a","sentAtMs":1812531720000,"startTimestampMs":9,"endTimestampMs":5}',
  ])('%s is logged and removed, and changes nothing', async (json) => {
    const phone = await recordTwoSamples();
    const logError = jest.spyOn(phone.logger, 'logError');

    await operateWatch(phone, () => phone.watchLink.sendToPhone(json, 'live'));

    expect([logError.mock.calls.length, phone.watchLink.inbox]).toEqual([1, []]);
    expect(await getSavedRides(phone)).toEqual([]);
    expect(await phone.watch.getHeartRateSamples(phone.rideId)).toHaveLength(2);
  });
});

describe('mid-ride', () => {
  async function rideForOneMinute() {
    const phone = await createWatchPhone();
    const { rideId } = await startTestRide({}, phone);
    await advanceWorkout(phone, 60);
    return { ...phone, rideId };
  }

  test('a dropped link leaves the ride recording', async () => {
    const phone = await rideForOneMinute();

    phone.watchLink.setState('unreachable');
    await playSteadyTrack(phone, { speedMps: 3, durationSec: 20 });

    expect(phone.recorder.status.getSnapshot()).toMatchObject({ phase: 'recording', gait: 'trot' });
  });

  test('a dropped link brings the calories once it is back', async () => {
    const phone = await rideForOneMinute();
    phone.watchLink.setState('unreachable');
    await operateWatch(phone, () => phone.recorder.finishRide());

    await operateWatch(phone, () => phone.watchLink.setState('reachable'));

    expect((await phone.rides.getRide(phone.rideId)).energyKcal).toBe(4);
  });

  test('revoking premium ends the workout and leaves the ride recording', async () => {
    const phone = await rideForOneMinute();

    await operateWatch(phone, () => phone.premium.restorePremium());

    expect([phone.fakeWatch.workout, phone.recorder.status.getSnapshot().phase]).toEqual([null, 'recording']);
  });

  test('revoking premium keeps the stored samples and adds none', async () => {
    const phone = await rideForOneMinute();
    await phone.premium.restorePremium();
    phone.clock.advanceTimeMs(5000);

    await deliverHeartRate(phone, phone.rideId, 150);

    expect(await phone.watch.getHeartRateSamples(phone.rideId)).toHaveLength(12);
  });
});
