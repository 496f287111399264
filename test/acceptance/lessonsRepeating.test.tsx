import { screen } from '@testing-library/react-native';
import { format } from 'date-fns';

import { saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

function getEventTimes({ calendar }: TestServices) {
  return calendar.events.map((event) => format(event.startTimestampMs, 'd MMM HH:mm'));
}

async function editSecondOfThreeLessons() {
  const phone = createTestServices();
  await saveTestLesson(phone, { repeatIntervalWeeks: 1, repeatCountText: '3' });
  await renderApp(phone, { initialUrl: '/lessons' });
  await pressButton(/^Thu,? 17 June/);
  await pressButton('Edit lesson');
  return phone;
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
  const phone = await editSecondOfThreeLessons();

  await typeText('Time', '18:00');
  await pressButton('Save');
  await pressByRole('radio', scopeLabel);
  await pressButton('Save changes');

  expect(getEventTimes(phone)).toEqual(expectedTimes);
});

test.each([
  ['This lesson only', ['10 Jun 10:00', '24 Jun 10:00']],
  ['This and following lessons', ['10 Jun 10:00']],
])('a deletion applies to "%s"', async (scopeLabel, expectedTimes) => {
  const phone = await editSecondOfThreeLessons();

  await pressButton('Delete lesson');
  await pressByRole('radio', scopeLabel);
  await pressButton('Delete');

  expect(getEventTimes(phone)).toEqual(expectedTimes);
});

test('a long series is collapsed until the rider expands it', async () => {
  const phone = createTestServices();
  await saveTestLesson(phone, { repeatIntervalWeeks: 1, repeatCountText: '100' });
  await renderApp(phone, { initialUrl: '/lessons' });

  await pressButton('Show 96 more lessons');

  expect(screen.getByRole('button', { name: /^Thu,? 8 July 2027/ })).toBeOnTheScreen();
});
