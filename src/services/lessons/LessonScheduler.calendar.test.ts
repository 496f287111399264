import { MS_PER_DAY } from '@/domain/time/duration';

import { addTestSelection, buildLessonInput, saveTestLesson } from '../../../test/builders/saveTestLesson';
import { createTestServices, type TestServices } from '../../../test/createTestServices';

async function deleteLesson({ lessons, lessonScheduler }: TestServices, id: string) {
  await lessons.deleteLesson(id);
  return lessonScheduler.reconcileSchedule();
}

/** The event is created, but the write of its id fails, as if the process had ended between the two. */
async function saveLessonWithoutEventId(testServices: TestServices) {
  testServices.sqliteDriver.shouldFail = (sql) =>
    sql.startsWith('insert') && testServices.calendar.events.length > 0;
  const id = await saveTestLesson(testServices);
  testServices.sqliteDriver.stopFailing();
  return id;
}

test('writes the event without the notes of the lesson', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, {
    id: 'first',
    selection: await addTestSelection(testServices),
    notes: 'Private',
  });

  expect(testServices.calendar.events).toEqual([
    {
      id: '1',
      title: 'Jumping on Biscuit with Coach A',
      notes: 'Start your ride in Horse Riding Log:\napp://start?lessonId=first',
      startTimestampMs: Date.parse('2027-06-10T10:00'),
      endTimestampMs: Date.parse('2027-06-10T11:00'),
      alarmMin: 30,
    },
  ]);
});

test('updates the same event when the lesson is edited', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);

  await saveTestLesson(testServices, { id, reminderMin: 0 });

  expect(testServices.calendar.events).toMatchObject([{ id: '1', alarmMin: null }]);
});

test('removes the event when the calendar switch is turned off', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);

  await saveTestLesson(testServices, { id, isCalendarEnabled: false });

  expect(testServices.calendar.events).toEqual([]);
});

test('writes the event of a lesson that is saved in the past', async () => {
  const testServices = createTestServices();

  await saveTestLesson(testServices, { startTimestampMs: Date.parse('2027-06-01T10:00'), reminderMin: 0 });

  expect(testServices.calendar.events).toHaveLength(1);
});

test('renames the horse in upcoming events only', async () => {
  const testServices = createTestServices();
  const selection = await addTestSelection(testServices);
  await saveTestLesson(testServices, { selection, repeatIntervalWeeks: 1, repeatCountText: '2' });
  testServices.clock.advanceTimeMs(2 * MS_PER_DAY);

  await testServices.stable.saveItem('horse', selection.horseId, {
    name: 'Otto',
    breed: '',
    coatColor: '',
    notes: '',
  });
  await testServices.lessonScheduler.reconcileSchedule();

  expect(testServices.calendar.events.map((event) => event.title)).toEqual([
    'Jumping on Biscuit with Coach A',
    'Jumping on Otto with Coach A',
  ]);
});

describe('an event deleted outside the app', () => {
  test('stays deleted at the next launch', async () => {
    const testServices = createTestServices();
    await saveTestLesson(testServices);
    testServices.calendar.events = [];

    await testServices.lessonScheduler.reconcileSchedule();

    expect(testServices.calendar.events).toEqual([]);
  });

  test('is recreated at the next save', async () => {
    const testServices = createTestServices();
    const id = await saveTestLesson(testServices);
    testServices.calendar.events = [];

    await saveTestLesson(testServices, { id });

    expect(testServices.calendar.events).toHaveLength(1);
  });

  test('does not fail the deletion of its lesson', async () => {
    const testServices = createTestServices();
    const id = await saveTestLesson(testServices);
    testServices.calendar.events = [];

    expect(await deleteLesson(testServices, id)).toEqual({ calendar: null, reminders: null });
  });
});

test('leaves an unrelated event that has the stored event id', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);
  Object.assign(testServices.calendar.events[0]!, { title: 'Dentist', notes: '' });

  await deleteLesson(testServices, id);

  expect(testServices.calendar.events).toMatchObject([{ title: 'Dentist' }]);
});

describe('after a crash', () => {
  test('writes the event of a lesson that was only saved', async () => {
    const testServices = createTestServices();
    testServices.calendar.isFailing = true;
    await saveTestLesson(testServices);
    testServices.calendar.isFailing = false;

    await createTestServices(testServices.adapters).lessonScheduler.reconcileSchedule();

    expect(testServices.calendar.events).toHaveLength(1);
  });

  test('reuses an event whose id was not stored', async () => {
    const testServices = createTestServices();
    await saveLessonWithoutEventId(testServices);

    await createTestServices(testServices.adapters).lessonScheduler.reconcileSchedule();

    expect(testServices.calendar.events).toHaveLength(1);
  });

  test('removes an event whose id was not stored', async () => {
    const testServices = createTestServices();
    const id = await saveLessonWithoutEventId(testServices);

    await deleteLesson(createTestServices(testServices.adapters), id);

    expect(testServices.calendar.events).toEqual([]);
  });
});

test('removes the event of a deleted lesson once revoked permission returns', async () => {
  const testServices = createTestServices();
  const id = await saveTestLesson(testServices);
  testServices.calendar.permission = 'denied';
  await deleteLesson(testServices, id);
  testServices.calendar.permission = 'granted';

  await testServices.lessonScheduler.reconcileSchedule();

  expect(testServices.calendar.events).toEqual([]);
});

test('removes every event when the lesson rows are deleted directly', async () => {
  const testServices = createTestServices();
  await saveTestLesson(testServices, { repeatIntervalWeeks: 1 });
  await testServices.context.database.deleteFrom('lessons').execute();

  await testServices.lessonScheduler.reconcileSchedule();

  expect(testServices.calendar.events).toEqual([]);
});

test('reports a calendar call that never settles as a failure', async () => {
  const testServices = createTestServices();
  const callStarted = new Promise<void>((resolve) => {
    testServices.calendar.getWritableCalendarId = () => new Promise(() => resolve());
  });
  const problemsReported = new Promise<void>((resolve) =>
    testServices.lessonScheduler.problems.subscribe(resolve),
  );
  await testServices.lessons.saveLesson('first', buildLessonInput());
  await callStarted;

  testServices.clock.advanceTimeMs(10_000);
  await problemsReported;

  expect(testServices.lessonScheduler.problems.getSnapshot()).toEqual({
    reminders: null,
    calendar: 'failed',
  });
});
