import { screen } from '@testing-library/react-native';

import { insertTestRide } from '../builders/buildRide';
import {
  createWatchPhone,
  deliverHeartRate,
  deliverMessage,
  operateWatch,
  relaunchWatchPhone,
} from '../builders/createWatchPhone';
import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { startTestRide } from '../builders/startTestRide';
import { pressButton, renderApp, runOutsideUi } from '../renderApp';
import { stepHandle } from '../screenReader';

// `startTestRide` waits for a real `setImmediate`.
afterEach(() => jest.useRealTimers());

async function createPhoneWithLesson() {
  const phone = await createWatchPhone({ isWatchLinked: false });
  const lessonId = await saveTestLesson(phone, { selection: await addTestSelection(phone) });
  const pressLessonStart = () => operateWatch(phone, (fakeWatch) => fakeWatch.pressLessonStart(lessonId));
  return { phone, pressLessonStart };
}

async function openRecording(choices = {}) {
  const phone = await startTestRide(choices, await createWatchPhone());
  await renderApp(phone);
  return phone;
}

describe('Start on a lesson reminder on the watch', () => {
  test("opens the Start screen with the lesson's horse and instructor", async () => {
    const { phone, pressLessonStart } = await createPhoneWithLesson();
    await renderApp(phone);

    await runOutsideUi(pressLessonStart);

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Coach A' })).toBeChecked();
  });

  test('opens the Start screen when the app comes to the front', async () => {
    const { phone, pressLessonStart } = await createPhoneWithLesson();
    const app = await renderApp(phone);
    await runOutsideUi(() => phone.appLifecycle.setState('background'));
    await runOutsideUi(pressLessonStart);

    await runOutsideUi(() => phone.appLifecycle.setState('active'));

    expect(app.getPathname()).toBe('/start');
  });

  test('opens the Start screen at the next launch', async () => {
    const { phone, pressLessonStart } = await createPhoneWithLesson();
    await pressLessonStart();

    await renderApp(await relaunchWatchPhone(phone));

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });

  test('does not reopen a Start screen that was cancelled', async () => {
    const { phone, pressLessonStart } = await createPhoneWithLesson();
    const app = await renderApp(phone);
    await runOutsideUi(pressLessonStart);
    await pressButton('Cancel');

    await runOutsideUi(() => phone.appLifecycle.setState('background'));
    await runOutsideUi(() => phone.appLifecycle.setState('active'));

    expect(app.getPathname()).toBe('/');
  });

  test('fills a Start screen that the rider opens later', async () => {
    const { phone, pressLessonStart } = await createPhoneWithLesson();
    await renderApp(phone);
    await runOutsideUi(pressLessonStart);
    await pressButton('Cancel');

    await pressButton('Start ride');

    expect(screen.getByRole('radio', { name: 'Coach A' })).toBeChecked();
  });
});

describe('the recording screen', () => {
  test.each([false, true])('shows the heart rate with isIndoor=%s', async (isIndoor) => {
    const phone = await openRecording({ isIndoor });

    await runOutsideUi(() => deliverHeartRate(phone, phone.rideId, 132));

    expect(screen.getByLabelText('Heart, 132 bpm')).toBeOnTheScreen();
  });

  test('hides a heart rate that is older than 20 s', async () => {
    const phone = await openRecording();
    await runOutsideUi(() => deliverHeartRate(phone, phone.rideId, 132));

    await runOutsideUi(() => phone.clock.advanceTimeMs(21_000));

    expect(screen.queryByLabelText(/^Heart/)).toBeNull();
  });

  test('hides the heart rate when premium is revoked', async () => {
    const phone = await openRecording();
    await runOutsideUi(() => deliverHeartRate(phone, phone.rideId, 132));

    await runOutsideUi(() => phone.premium.restorePremium());

    expect(screen.queryByLabelText(/^Heart/)).toBeNull();
  });
});

describe('a Stop from the wrist', () => {
  async function openStoppedRide({ delayMs, subpath = '' }) {
    const phone = await startTestRide({ isIndoor: true }, await createWatchPhone());
    phone.clock.advanceTimeMs(300_000);
    const sentAtMs = phone.clock.getTimeMs();
    phone.clock.advanceTimeMs(delayMs);
    await deliverMessage(phone, { type: 'stop', rideId: phone.rideId, sentAtMs });
    await renderApp(phone, { initialUrl: `/ride/${phone.rideId}${subpath}` });
    return phone;
  }

  test.each(['', '/summary'])(
    'that arrives 20 min late shows the trimmed time on ride%s',
    async (subpath) => {
      await openStoppedRide({ delayMs: 1_200_000, subpath });

      expect(screen.getByRole('button', { name: /^20 min trimmed/ })).toBeOnTheScreen();
    },
  );

  test('that arrives late lets the rider bring the trimmed time back', async () => {
    const { rides, rideId } = await openStoppedRide({ delayMs: 1_200_000 });

    await pressButton(/^20 min trimmed/);
    await pressButton('Keep it all');
    await pressButton('Save');

    expect((await rides.getRide(rideId)).totals.rideDurationSec).toBe(1500);
  });

  test('that arrives within seconds trims nothing', async () => {
    await openStoppedRide({ delayMs: 5000 });

    expect(screen.queryByText(/trimmed$/)).toBeNull();
  });
});

describe('ride detail', () => {
  async function openRideWithSample() {
    const phone = await createWatchPhone();
    const rideId = await insertTestRide(phone);
    phone.clock.advanceTimeMs(20_000);
    await deliverHeartRate(phone, rideId, 124);
    await renderApp(phone, { initialUrl: `/ride/${rideId}` });
  }

  test('shows the saved figures without premium', async () => {
    const phone = await createWatchPhone({ isPremium: false });
    const rideId = await insertTestRide(phone, {
      averageHeartRateBpm: 118,
      maxHeartRateBpm: 156,
      energyKcal: 274,
    });

    await renderApp(phone, { initialUrl: `/ride/${rideId}` });

    expect(screen.getByLabelText('Average, 118 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max, 156 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories, 274 kcal')).toBeOnTheScreen();
  });

  test('has no heart rate card for a ride without a watch', async () => {
    const phone = await createWatchPhone();

    await renderApp(phone, { initialUrl: `/ride/${await insertTestRide(phone)}` });

    expect(screen.queryByText('Heart rate')).toBeNull();
  });

  test('charts the samples', async () => {
    await openRideWithSample();

    expect(screen.getByRole('img', { name: 'Heart rate chart, between 120 and 140 bpm' })).toBeOnTheScreen();
  });

  test('reads the heart rate at the cursor', async () => {
    await openRideWithSample();
    const slider = screen.getByRole('adjustable', { name: 'Position in the heart rate chart' });

    await stepHandle('Position in the heart rate chart', 1);

    expect(slider).toHaveAccessibilityValue({ text: /^124 bpm · 0:3\d$/ });
  });
});
