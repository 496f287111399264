import { MS_PER_DAY } from '@/domain/time/duration';

import { addTestSelection, saveTestLesson } from '../../../test/builders/saveTestLesson';
import { createTestServices } from '../../../test/createTestServices';

const HUNDRED_WEEKS = { repeatIntervalWeeks: 1, repeatCountText: '100' };

test('schedules a reminder that opens the Start screen', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, { id: 'first', selection: await addTestSelection(phone) });

  expect(phone.notifier.scheduledReminders).toEqual([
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
  const phone = createTestServices();
  const id = await saveTestLesson(phone);

  await saveTestLesson(phone, { id, reminderMin: 0 });

  expect(phone.notifier.scheduledReminders).toEqual([]);
});

test('schedules nothing when the reminder time has passed', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, { startTimestampMs: Date.parse('2027-06-09T10:20') });

  expect(phone.notifier.scheduledReminders).toEqual([]);
});

test('schedules the earliest 60 of 100 upcoming lessons', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, HUNDRED_WEEKS);

  expect(phone.notifier.scheduledReminders).toHaveLength(60);
  expect(phone.notifier.scheduledReminders.at(-1)?.timestampMs).toBe(Date.parse('2028-07-27T09:30'));
});

test('schedules the 61st reminder once the first has passed', async () => {
  const phone = createTestServices();
  await saveTestLesson(phone, HUNDRED_WEEKS);
  phone.clock.advanceTimeMs(2 * MS_PER_DAY);

  await phone.lessonScheduler.reconcileSchedule();

  expect(phone.notifier.scheduledReminders).toHaveLength(60);
  expect(phone.notifier.scheduledReminders.at(-1)?.timestampMs).toBe(Date.parse('2028-08-03T09:30'));
});

test('writes an event for each of 100 upcoming lessons', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, HUNDRED_WEEKS);

  expect(phone.calendar.events).toHaveLength(100);
});

test('updates the reminder by itself when the horse is renamed', async () => {
  const phone = createTestServices();
  const selection = await addTestSelection(phone);
  await saveTestLesson(phone, { selection });
  const runFinished = new Promise<void>((resolve) => phone.lessonScheduler.problems.subscribe(resolve));

  await phone.stable.saveItem('horse', selection.horseId, {
    name: 'Otto',
    breed: '',
    coatColor: '',
    notes: '',
  });
  await runFinished;

  expect(phone.notifier.scheduledReminders).toMatchObject([{ body: 'Jumping on Otto with Coach A' }]);
});

test('dismisses the delivered reminder of a deleted lesson, and no other notification', async () => {
  const phone = createTestServices();
  const id = await saveTestLesson(phone);
  phone.notifier.deliverDueReminders(Infinity);
  await phone.notifier.showNotification({
    id: 'halt',
    title: 'Still riding?',
    body: '',
    route: '/recording',
  });

  await phone.lessons.deleteLesson(id);
  await phone.lessonScheduler.reconcileSchedule();

  expect(await phone.notifier.getDeliveredIds()).toEqual(['halt']);
});

test('writes the event although scheduling fails', async () => {
  const phone = createTestServices();
  phone.notifier.isFailing = true;

  await saveTestLesson(phone);

  expect(phone.calendar.events).toHaveLength(1);
});

test('asks for no permission that the lesson does not need', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, { reminderMin: 0, isCalendarEnabled: false });

  expect([phone.notifier.permission, phone.calendar.permission]).toEqual(['undetermined', 'undetermined']);
});
