import { screen } from '@testing-library/react-native';
import { format } from 'date-fns';

import { insertTestRide } from '../builders/buildRide';
import { buildLessonInput, saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

function getEventTimes({ calendar }: TestServices) {
  return calendar.events.map((event) => format(event.startTimestampMs, 'd MMM HH:mm'));
}

async function editSecondOfThreeLessons() {
  const testServices = createTestServices();
  await saveTestLesson(testServices, { repeatIntervalWeeks: 1, repeatCountText: '3' });
  await renderApp(testServices, { initialUrl: '/lessons' });
  await pressButton(/^Thu,? 17 June/);
  await pressButton('Edit lesson');
  return testServices;
}

test('a fortnightly lesson repeats until a date, at the same time after the clock change', async () => {
  const app = await renderApp(createTestServices(), { initialUrl: '/lesson/new' });
  await typeText('Date', '2027-10-10');
  await typeText('Time', '10:00');
  await pressByRole('radio', '2 weeks');
  await pressByRole('radio', 'On a date');
  await typeText('Repeat until', '2027-11-07');

  await pressButton('Save');

  expect(getEventTimes(app)).toEqual(['10 Oct 10:00', '24 Oct 10:00', '7 Nov 10:00']);
});

test('more than 104 lessons are refused', async () => {
  await renderApp(createTestServices(), { initialUrl: '/lesson/new' });
  await pressByRole('radio', 'Weekly');
  await typeText('Number of lessons', '105');

  await pressButton('Save');

  expect(screen.getByText('Enter a number of lessons from 2 to 104.')).toBeOnTheScreen();
});

test.each([
  ['This lesson only', ['10 Jun 10:00', '17 Jun 18:00', '24 Jun 10:00']],
  ['This and following lessons', ['10 Jun 10:00', '17 Jun 18:00', '24 Jun 18:00']],
])('a new time applies to "%s"', async (scopeLabel, expectedTimes) => {
  const testServices = await editSecondOfThreeLessons();

  await typeText('Time', '18:00');
  await pressButton('Save');
  await pressByRole('radio', scopeLabel);
  await pressButton('Save changes');

  expect(getEventTimes(testServices)).toEqual(expectedTimes);
});

test.each([
  ['This lesson only', ['10 Jun 10:00', '24 Jun 10:00']],
  ['This and following lessons', ['10 Jun 10:00']],
])('a deletion applies to "%s"', async (scopeLabel, expectedTimes) => {
  const testServices = await editSecondOfThreeLessons();

  await pressButton('Delete lesson');
  await pressByRole('radio', scopeLabel);
  await pressButton('Delete');

  expect(getEventTimes(testServices)).toEqual(expectedTimes);
});

test('a series changes from weekly to fortnightly from the edited lesson on', async () => {
  const testServices = await editSecondOfThreeLessons();

  await pressByRole('radio', '2 weeks');
  await typeText('Number of lessons', '3');
  await pressButton('Save');
  await pressButton('Save changes');

  expect(getEventTimes(testServices)).toEqual([
    '10 Jun 10:00',
    '17 Jun 10:00',
    '1 Jul 10:00',
    '15 Jul 10:00',
  ]);
});

describe('a weekly series from 10 June', () => {
  async function saveThreeLessons() {
    const testServices = createTestServices();
    await saveTestLesson(testServices, { id: 'first', repeatIntervalWeeks: 1, repeatCountText: '3' });
    const [, secondLesson, thirdLesson] = await testServices.lessons.getLessons();
    return { testServices, secondId: secondLesson!.id, thirdId: thirdLesson!.id };
  }

  async function getLessonTimes({ lessons }: TestServices) {
    return (await lessons.getLessons()).map((lesson) => format(lesson.startTimestampMs, 'd MMM HH:mm'));
  }

  test('is extended from its last lesson', async () => {
    const { testServices, thirdId } = await saveThreeLessons();
    const startTimestampMs = Date.parse('2027-06-24T10:00');

    await saveTestLesson(testServices, {
      id: thirdId,
      startTimestampMs,
      repeatIntervalWeeks: 1,
      repeatCountText: '2',
    });

    expect(await getLessonTimes(testServices)).toEqual([
      '10 Jun 10:00',
      '17 Jun 10:00',
      '24 Jun 10:00',
      '1 Jul 10:00',
    ]);
  });

  test('keeps the notes of a lesson that fits the new interval', async () => {
    const { testServices, thirdId } = await saveThreeLessons();
    await saveTestLesson(testServices, {
      id: thirdId,
      startTimestampMs: Date.parse('2027-06-24T10:00'),
      notes: 'Poles',
    });

    await saveTestLesson(testServices, { id: 'first', repeatIntervalWeeks: 2, repeatCountText: '2' });

    expect(await testServices.lessons.getLessons()).toMatchObject([
      { id: 'first', repeatIntervalWeeks: 2, notes: null },
      { id: thirdId, repeatIntervalWeeks: 2, notes: 'Poles' },
    ]);
  });

  test('keeps a ridden lesson that does not fit the new interval', async () => {
    const { testServices, secondId } = await saveThreeLessons();
    await insertTestRide(testServices, { lessonId: secondId });

    await saveTestLesson(testServices, { id: 'first', repeatIntervalWeeks: 2, repeatCountText: '2' });

    expect(await getLessonTimes(testServices)).toEqual(['10 Jun 10:00', '17 Jun 10:00', '24 Jun 10:00']);
  });

  test('does not move a ridden lesson with the following ones', async () => {
    const { testServices, secondId } = await saveThreeLessons();
    await insertTestRide(testServices, { lessonId: secondId });
    const input = buildLessonInput({ startTimestampMs: Date.parse('2027-06-10T18:00') });

    await testServices.lessons.saveLesson('first', input, 'following');

    expect(await getLessonTimes(testServices)).toEqual(['10 Jun 18:00', '17 Jun 10:00', '24 Jun 18:00']);
  });

  test('keeps a lesson that was moved to another day on that day when the time changes', async () => {
    const { testServices, secondId } = await saveThreeLessons();
    await saveTestLesson(testServices, { id: secondId, startTimestampMs: Date.parse('2027-06-18T10:00') });
    const input = buildLessonInput({ startTimestampMs: Date.parse('2027-06-10T18:00') });

    await testServices.lessons.saveLesson('first', input, 'following');

    expect(await getLessonTimes(testServices)).toEqual(['10 Jun 18:00', '18 Jun 18:00', '24 Jun 18:00']);
  });
});

test('a long series is collapsed until the rider expands it', async () => {
  const testServices = createTestServices();
  await saveTestLesson(testServices, { repeatIntervalWeeks: 1, repeatCountText: '100' });
  await renderApp(testServices, { initialUrl: '/lessons' });

  await pressButton('Show 96 more lessons');

  expect(screen.getByRole('button', { name: /^Thu,? 8 July 2027/ })).toBeOnTheScreen();
});
