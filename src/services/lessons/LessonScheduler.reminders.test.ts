import { MS_PER_DAY } from '@/domain/time/duration';

import { insertTestRide } from '../../../test/builders/buildRide';
import { addTestSelection, saveTestLesson } from '../../../test/builders/saveTestLesson';
import { createTestServices } from '../../../test/createTestServices';

const HUNDRED_WEEKS = { repeatIntervalWeeks: 1, repeatCountText: '100' };

test('schedules a reminder that opens the Start screen', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, { id: 'first', selection: await addTestSelection(testServices) });

  expect(testServices.notifier.scheduledReminders).toEqual([
    {
      id: 'lesson-first',
      title: 'Lesson at 10:00',
      body: 'Jumping on Biscuit with Coach A',
      route: '/start?lessonId=first',
      lessonId: 'first',
      timestampMs: Date.parse('2027-06-10T09:30'),
    },
  ]);
});

test('cancels the reminder when the offset becomes 0', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);

  await saveTestLesson(testServices, { id, reminderMin: 0 });

  expect(testServices.notifier.scheduledReminders).toEqual([]);
});

test('cancels the reminder of a lesson that was ridden early', async () => {
  const testServices = createTestServices();
  const lessonId = await saveTestLesson(testServices);
  await insertTestRide(testServices, { lessonId });

  await testServices.lessonScheduler.reconcileSchedule();

  expect(testServices.notifier.scheduledReminders).toEqual([]);
});

test('schedules nothing when the reminder time has passed', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, { startTimestampMs: Date.parse('2027-06-09T10:20') });

  expect(testServices.notifier.scheduledReminders).toEqual([]);
});

test('schedules the earliest 60 of 100 upcoming lessons', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, HUNDRED_WEEKS);

  expect(testServices.notifier.scheduledReminders).toHaveLength(60);
  expect(testServices.notifier.scheduledReminders.at(-1)?.timestampMs).toBe(Date.parse('2028-07-27T09:30'));
});

test('schedules the 61st reminder once the first has passed', async () => {
  const testServices = createTestServices();
  await saveTestLesson(testServices, HUNDRED_WEEKS);
  testServices.clock.advanceTimeMs(2 * MS_PER_DAY);

  await testServices.lessonScheduler.reconcileSchedule();

  expect(testServices.notifier.scheduledReminders).toHaveLength(60);
  expect(testServices.notifier.scheduledReminders.at(-1)?.timestampMs).toBe(Date.parse('2028-08-03T09:30'));
});

test('writes an event for each of 100 upcoming lessons', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, HUNDRED_WEEKS);

  expect(testServices.calendar.events).toHaveLength(100);
});

test('updates the reminder by itself when the horse is renamed', async () => {
  const testServices = createTestServices();
  const selection = await addTestSelection(testServices);
  await saveTestLesson(testServices, { selection });
  const runFinished = new Promise<void>((resolve) =>
    testServices.lessonScheduler.problems.subscribe(resolve),
  );

  await testServices.stable.saveItem('horse', selection.horseId, {
    name: 'Otto',
    breed: '',
    coatColor: '',
    notes: '',
  });
  await runFinished;

  expect(testServices.notifier.scheduledReminders).toMatchObject([{ body: 'Jumping on Otto with Coach A' }]);
});

test('dismisses the delivered reminder of a deleted lesson, and no other notification', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);
  testServices.notifier.deliverDueReminders(Infinity);
  await testServices.notifier.showNotification({
    id: 'halt',
    title: 'Still riding?',
    body: '',
    route: '/recording',
  });

  await testServices.lessons.deleteLesson(id);
  await testServices.lessonScheduler.reconcileSchedule();

  expect(await testServices.notifier.getDeliveredIds()).toEqual(['halt']);
});

test('writes the event although scheduling fails', async () => {
  const testServices = createTestServices();
  testServices.notifier.isFailing = true;

  await saveTestLesson(testServices);

  expect(testServices.calendar.events).toHaveLength(1);
});

test('asks for no permission that the lesson does not need', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, { reminderMin: 0, isCalendarEnabled: false });

  expect([testServices.notifier.permission, testServices.calendar.permission]).toEqual([
    'undetermined',
    'undetermined',
  ]);
});
