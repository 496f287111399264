import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { addTestSelection, saveTestLesson } from '../builders/saveTestLesson';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, renderApp, runOutsideUi } from '../renderApp';

const LESSON_NAMES = ['Biscuit', 'Jumping', 'Coach A'];

async function createServicesWithLesson(start = '2027-06-09T17:30') {
  const testServices = createTestServices();
  const selection = await addTestSelection(testServices);
  const lessonId = await saveTestLesson(testServices, { selection, startTimestampMs: Date.parse(start) });
  return { testServices, lessonId, selection };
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
    const { testServices } = await createServicesWithLesson();
    await renderApp(testServices, { initialUrl: '/lessons' });

    await pressButton('Start ride');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from any other lesson', async () => {
    const { testServices } = await createServicesWithLesson();
    testServices.clock.advanceTimeMs(MS_PER_DAY);
    await renderApp(testServices, { initialUrl: '/lessons' });

    await pressButton(/^Wed,? 9 June/);
    await pressButton('Start ride for this lesson');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test("from today's lesson on an empty Rides tab", async () => {
    const { testServices } = await createServicesWithLesson();
    await renderApp(testServices);

    await pressButton('Start today’s lesson');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder while the app is open', async () => {
    const { testServices } = await createServicesWithLesson();
    await renderApp(testServices, { initialUrl: '/settings' });

    await runOutsideUi(() => tapReminder(testServices));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder while a blank Start screen is open', async () => {
    const { testServices } = await createServicesWithLesson();
    await renderApp(testServices, { initialUrl: '/start' });

    await runOutsideUi(() => tapReminder(testServices));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder that launches the app', async () => {
    const { testServices } = await createServicesWithLesson();
    tapReminder(testServices);

    await renderApp(createTestServices(testServices.adapters));

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a reminder that was tapped while the app was locked', async () => {
    const { testServices } = await createServicesWithLesson();
    await testServices.settings.updateSettings({ isLockEnabled: true });
    testServices.authenticator.result = 'failed';
    tapReminder(testServices);
    await renderApp(createTestServices(testServices.adapters));
    testServices.authenticator.result = 'success';

    await pressButton('Unlock');

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });

  test('from a deep link that launches the app', async () => {
    const { testServices, lessonId } = await createServicesWithLesson();

    await renderApp(testServices, { initialUrl: `/start?lessonId=${lessonId}` });

    expect(getSelectedNames()).toEqual(LESSON_NAMES);
  });
});

test('an unknown lesson id opens the Start screen unfilled', async () => {
  const { testServices, selection } = await createServicesWithLesson();
  await insertTestRide(testServices, selection);

  await renderApp(testServices, { initialUrl: '/start?lessonId=unknown' });

  expect(screen.getByText('Start a ride')).toBeOnTheScreen();
  expect(getSelectedNames()).toEqual([]);
});

test("tomorrow's lesson is not on the Rides tab", async () => {
  const { testServices } = await createServicesWithLesson('2027-06-10T00:00');

  await renderApp(testServices);

  expect(screen.queryByRole('button', { name: 'Start today’s lesson' })).toBeNull();
});

test('a lesson that runs past midnight stays on the Rides tab as "On now"', async () => {
  const { testServices } = await createServicesWithLesson('2027-06-09T23:30');
  testServices.clock.advanceTimeMs(Date.parse('2027-06-10T00:10') - testServices.clock.getTimeMs());

  await renderApp(testServices);

  expect(screen.getByText('On now · 23:30')).toBeOnTheScreen();
});

test('a lesson that has been ridden leaves the Rides tab', async () => {
  const { testServices, lessonId } = await createServicesWithLesson();
  await insertTestRide(testServices, { lessonId });

  await renderApp(testServices);

  expect(screen.queryByRole('button', { name: 'Start today’s lesson' })).toBeNull();
});

test('a lesson stays upcoming until it ends', async () => {
  const { testServices } = await createServicesWithLesson('2027-06-09T11:00');
  await renderApp(testServices, { initialUrl: '/lessons' });

  await runOutsideUi(() => testServices.clock.advanceTimeMs(2 * MS_PER_HOUR - MS_PER_MINUTE));

  expect(screen.getByText('On now')).toBeOnTheScreen();
});

test('a ride started from a lesson is linked to it', async () => {
  const { testServices, lessonId } = await createServicesWithLesson();
  await renderApp(testServices, { initialUrl: `/start?lessonId=${lessonId}` });
  await pressButton('Start');

  await runOutsideUi(() => {
    testServices.clock.advanceTimeMs(45 * MS_PER_MINUTE);
    return testServices.recorder.finishRide();
  });

  expect(await testServices.lessons.getLessons()).toMatchObject([{ ride: { rideDurationSec: 2700 } }]);
});

test('a ridden lesson opens its ride', async () => {
  const { testServices, lessonId } = await createServicesWithLesson();
  const rideId = await insertTestRide(testServices, { lessonId });
  const app = await renderApp(testServices, { initialUrl: '/lessons' });

  await pressButton(/^View ride/);

  expect(app.getPathname()).toBe(`/ride/${rideId}`);
});

test('deleting a lesson keeps its ride', async () => {
  const { testServices, lessonId } = await createServicesWithLesson();
  const rideId = await insertTestRide(testServices, { lessonId });

  await testServices.lessons.deleteLesson(lessonId);

  expect(await testServices.rides.getRide(rideId)).toMatchObject({ lessonId: null });
});

test('"Log ride" opens the past-ride form filled in', async () => {
  const { testServices } = await createServicesWithLesson();
  testServices.clock.advanceTimeMs(MS_PER_DAY);
  await renderApp(testServices, { initialUrl: '/lessons' });

  await pressButton(/^Log ride for/);

  expect(getSelectedNames()).toEqual(LESSON_NAMES);
});

describe('the Indoor switch', () => {
  async function saveWeeklyLessons(testServices: TestServices) {
    await saveTestLesson(testServices, { repeatIntervalWeeks: 1, repeatCountText: '2' });
    return (await testServices.lessons.getUpcomingLessons()).map((lesson) => lesson.id);
  }

  async function recordRide(testServices: TestServices, choices) {
    await startTestRide(choices, testServices);
    await playSteadyTrack(testServices, { speedMps: 1.5, durationSec: 61 });
    await testServices.recorder.finishRide();
  }

  function getIndoorSwitch() {
    return screen.getByRole('switch', { name: /Indoor arena/ });
  }

  test('stays on for an indoor lesson after a hack', async () => {
    const testServices = createTestServices();
    const [firstId, secondId] = await saveWeeklyLessons(testServices);
    await recordRide(testServices, { lessonId: firstId, isIndoor: true });
    await recordRide(testServices, { isIndoor: false });

    await renderApp(testServices, { initialUrl: `/start?lessonId=${secondId}` });

    expect(getIndoorSwitch()).toBeChecked();
  });

  test('stays off for an outdoor series after another lesson indoors', async () => {
    const testServices = createTestServices();
    const [firstId, secondId] = await saveWeeklyLessons(testServices);
    await recordRide(testServices, { lessonId: firstId, isIndoor: false });
    await recordRide(testServices, { lessonId: await saveTestLesson(testServices), isIndoor: true });

    await renderApp(testServices, { initialUrl: `/start?lessonId=${secondId}` });

    expect(getIndoorSwitch()).not.toBeChecked();
  });

  test('is off for a hack after an indoor lesson', async () => {
    const testServices = createTestServices();
    await recordRide(testServices, { lessonId: await saveTestLesson(testServices), isIndoor: true });

    await renderApp(testServices, { initialUrl: '/start' });

    expect(getIndoorSwitch()).not.toBeChecked();
  });
});
