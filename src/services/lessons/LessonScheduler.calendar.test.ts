import { MS_PER_DAY } from '@/domain/time/duration';

import { addTestSelection, buildLessonInput, saveTestLesson } from '../../../test/builders/saveTestLesson';
import { createTestServices, type TestServices } from '../../../test/createTestServices';

async function deleteLesson({ lessons, lessonScheduler }: TestServices, id: string) {
  await lessons.deleteLesson(id);
  return lessonScheduler.reconcileSchedule();
}

/** The event is created, but the write of its id fails, as if the process had ended between the two. */
async function saveLessonWithoutEventId(phone: TestServices) {
  phone.sqliteDriver.shouldFail = (sql) => sql.startsWith('insert') && phone.calendar.events.length > 0;
  const id = await saveTestLesson(phone);
  phone.sqliteDriver.stopFailing();
  return id;
}

test('writes the event without the notes of the lesson', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, { id: 'first', selection: await addTestSelection(phone), notes: 'Private' });

  expect(phone.calendar.events).toEqual([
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
  const phone = createTestServices();
  const id = await saveTestLesson(phone);

  await saveTestLesson(phone, { id, reminderMin: 0 });

  expect(phone.calendar.events).toMatchObject([{ id: '1', alarmMin: null }]);
});

test('removes the event when the calendar switch is turned off', async () => {
  const phone = createTestServices();
  const id = await saveTestLesson(phone);

  await saveTestLesson(phone, { id, isCalendarEnabled: false });

  expect(phone.calendar.events).toEqual([]);
});

test('writes the event of a lesson that is saved in the past', async () => {
  const phone = createTestServices();

  await saveTestLesson(phone, { startTimestampMs: Date.parse('2027-06-01T10:00'), reminderMin: 0 });

  expect(phone.calendar.events).toHaveLength(1);
});

test('renames the horse in upcoming events only', async () => {
  const phone = createTestServices();
  const selection = await addTestSelection(phone);
  await saveTestLesson(phone, { selection, repeatIntervalWeeks: 1, repeatCountText: '2' });
  phone.clock.advanceTimeMs(2 * MS_PER_DAY);

  await phone.stable.saveItem('horse', selection.horseId, {
    name: 'Otto',
    breed: '',
    coatColor: '',
    notes: '',
  });
  await phone.lessonScheduler.reconcileSchedule();

  expect(phone.calendar.events.map((event) => event.title)).toEqual([
    'Jumping on Biscuit with Coach A',
    'Jumping on Otto with Coach A',
  ]);
});

describe('an event deleted outside the app', () => {
  test('stays deleted at the next launch', async () => {
    const phone = createTestServices();
    await saveTestLesson(phone);
    phone.calendar.events = [];

    await phone.lessonScheduler.reconcileSchedule();

    expect(phone.calendar.events).toEqual([]);
  });

  test('is recreated at the next save', async () => {
    const phone = createTestServices();
    const id = await saveTestLesson(phone);
    phone.calendar.events = [];

    await saveTestLesson(phone, { id });

    expect(phone.calendar.events).toHaveLength(1);
  });

  test('does not fail the deletion of its lesson', async () => {
    const phone = createTestServices();
    const id = await saveTestLesson(phone);
    phone.calendar.events = [];

    expect(await deleteLesson(phone, id)).toEqual({ calendar: null, reminders: null });
  });
});

test('leaves an unrelated event that has the stored event id', async () => {
  const phone = createTestServices();
  const id = await saveTestLesson(phone);
  Object.assign(phone.calendar.events[0]!, { title: 'Dentist', notes: '' });

  await deleteLesson(phone, id);

  expect(phone.calendar.events).toMatchObject([{ title: 'Dentist' }]);
});

describe('after a crash', () => {
  test('writes the event of a lesson that was only saved', async () => {
    const phone = createTestServices();
    phone.calendar.isFailing = true;
    await saveTestLesson(phone);
    phone.calendar.isFailing = false;

    await createTestServices(phone.adapters).lessonScheduler.reconcileSchedule();

    expect(phone.calendar.events).toHaveLength(1);
  });

  test('reuses an event whose id was not stored', async () => {
    const phone = createTestServices();
    await saveLessonWithoutEventId(phone);

    await createTestServices(phone.adapters).lessonScheduler.reconcileSchedule();

    expect(phone.calendar.events).toHaveLength(1);
  });

  test('removes an event whose id was not stored', async () => {
    const phone = createTestServices();
    const id = await saveLessonWithoutEventId(phone);

    await deleteLesson(createTestServices(phone.adapters), id);

    expect(phone.calendar.events).toEqual([]);
  });
});

test('removes the event of a deleted lesson once revoked permission returns', async () => {
  const phone = createTestServices();
  const id = await saveTestLesson(phone);
  phone.calendar.permission = 'denied';
  await deleteLesson(phone, id);
  phone.calendar.permission = 'granted';

  await phone.lessonScheduler.reconcileSchedule();

  expect(phone.calendar.events).toEqual([]);
});

test('removes every event when the lesson rows are deleted directly', async () => {
  const phone = createTestServices();
  await saveTestLesson(phone, { repeatIntervalWeeks: 1 });
  await phone.context.database.deleteFrom('lessons').execute();

  await phone.lessonScheduler.reconcileSchedule();

  expect(phone.calendar.events).toEqual([]);
});

test('reports a calendar call that never settles as a failure', async () => {
  const phone = createTestServices();
  const callStarted = new Promise<void>((resolve) => {
    phone.calendar.getWritableCalendarId = () => new Promise(() => resolve());
  });
  const problemsReported = new Promise<void>((resolve) => phone.lessonScheduler.problems.subscribe(resolve));
  await phone.lessons.saveLesson('first', buildLessonInput());
  await callStarted;

  phone.clock.advanceTimeMs(10_000);
  await problemsReported;

  expect(phone.lessonScheduler.problems.getSnapshot()).toEqual({ reminders: null, calendar: 'failed' });
});
