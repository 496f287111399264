import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, renderApp, runOutsideUi } from '../renderApp';

const LESSON_NAMES = ['Biscuit', 'Jumping', 'Coach A'];

async function createPhoneWithLesson(start = '2027-06-09T17:30') {
  const phone = createTestServices();
  const selection = await addTestSelection(phone);
  const lessonId = await saveTestLesson(phone, { selection, startTimestampMs: Date.parse(start) });
  return { phone, lessonId, selection };
}

function getSelectedNames() {
  return LESSON_NAMES.filter((name) => screen.queryByRole('radio', { name, checked: true }));
}

function tapReminder({ notifier }: TestServices) {
  notifier.deliverDueReminders(Infinity);
  notifier.openNotification(notifier.deliveredNotifications[0]!);
}

describe('the Start screen is filled in', () => {
  test('from the next lesson', async () => {
    const { phone } = await createPhoneWithLesson();
    await renderApp(phone, { initialUrl: '/lessons' });

    await pressButton('Start ride');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from any other lesson', async () => {
    const { phone } = await createPhoneWithLesson();
    phone.clock.advanceTimeMs(MS_PER_DAY);
    await renderApp(phone, { initialUrl: '/lessons' });

    await pressButton(/^Wed,? 9 June/);
    await pressButton('Start ride for this lesson');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test("from today's lesson on an empty Rides tab", async () => {
    const { phone } = await createPhoneWithLesson();
    await renderApp(phone);

    await pressButton('Start today’s lesson');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder while the app is open', async () => {
    const { phone } = await createPhoneWithLesson();
    await renderApp(phone, { initialUrl: '/settings' });

    await runOutsideUi(() => tapReminder(phone));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder while a blank Start screen is open', async () => {
    const { phone } = await createPhoneWithLesson();
    await renderApp(phone, { initialUrl: '/start' });

    await runOutsideUi(() => tapReminder(phone));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder that launches the app', async () => {
    const { phone } = await createPhoneWithLesson();
    tapReminder(phone);

    await renderApp(createTestServices(phone.adapters));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder that was tapped while the app was locked', async () => {
    const { phone } = await createPhoneWithLesson();
    await phone.settings.updateSettings({ isLockEnabled: true });
    phone.authenticator.result = 'failed';
    tapReminder(phone);
    await renderApp(createTestServices(phone.adapters));
    phone.authenticator.result = 'success';

    await pressButton('Unlock');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a deep link that launches the app', async () => {
    const { phone, lessonId } = await createPhoneWithLesson();

    await renderApp(phone, { initialUrl: `/start?lessonId=${lessonId}` });

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });
});

test('an unknown lesson id opens the Start screen unfilled', async () => {
  const { phone, selection } = await createPhoneWithLesson();
  await insertTestRide(phone, selection);

  await renderApp(phone, { initialUrl: '/start?lessonId=unknown' });

  expect(screen.getByText('Start a ride')).toBeOnTheScreen();
  expect(getSelectedNames()).toEqual([]);
});

test("tomorrow's lesson is not on the Rides tab", async () => {
  const { phone } = await createPhoneWithLesson('2027-06-10T00:00');

  await renderApp(phone);

  expect(screen.queryByRole('button', { name: 'Start today’s lesson' })).toBeNull();
});

test('a lesson that has been ridden leaves the Rides tab', async () => {
  const { phone, lessonId } = await createPhoneWithLesson();
  await insertTestRide(phone, { lessonId });

  await renderApp(phone);

  expect(screen.queryByRole('button', { name: 'Start today’s lesson' })).toBeNull();
});

test('a lesson stays upcoming until it ends', async () => {
  const { phone } = await createPhoneWithLesson('2027-06-09T11:00');
  await renderApp(phone, { initialUrl: '/lessons' });

  await runOutsideUi(() => phone.clock.advanceTimeMs(2 * MS_PER_HOUR - MS_PER_MINUTE));

  expect(screen.getByText('On now')).toBeOnTheScreen();
});

test('a ride started from a lesson is linked to it', async () => {
  const { phone, lessonId } = await createPhoneWithLesson();
  await renderApp(phone, { initialUrl: `/start?lessonId=${lessonId}` });
  await pressButton('Start');

  await runOutsideUi(() => {
    phone.clock.advanceTimeMs(45 * MS_PER_MINUTE);
    return phone.recorder.finishRide();
  });

  expect(await phone.lessons.getLessons()).toMatchObject([{ ride: { rideDurationSec: 2700 } }]);
});

test('a ridden lesson opens its ride', async () => {
  const { phone, lessonId } = await createPhoneWithLesson();
  const rideId = await insertTestRide(phone, { lessonId });
  const app = await renderApp(phone, { initialUrl: '/lessons' });

  await pressButton(/^View ride/);

  expect(app.getPathname()).toBe(`/ride/${rideId}`);
});

test('deleting a lesson keeps its ride', async () => {
  const { phone, lessonId } = await createPhoneWithLesson();
  const rideId = await insertTestRide(phone, { lessonId });

  await phone.lessons.deleteLesson(lessonId);

  expect(await phone.rides.getRide(rideId)).toMatchObject({ lessonId: null });
});

test('"Log ride" opens the past-ride form filled in', async () => {
  const { phone } = await createPhoneWithLesson();
  phone.clock.advanceTimeMs(MS_PER_DAY);
  await renderApp(phone, { initialUrl: '/lessons' });

  await pressButton(/^Log ride for/);

  expect(getSelectedNames()).toEqual(LESSON_NAMES);
});
