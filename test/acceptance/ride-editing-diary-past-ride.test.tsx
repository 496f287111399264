import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';

import { saveTestLesson } from '../builders/saveTestLesson';
import { createTestServices } from '../createTestServices';
import { doubleTapButton, flushUpdates, pressButton, pressByRole, renderApp, typeText } from '../renderApp';
import { renderRide } from '../renderRide';

async function fillPastRide(app = createTestServices()) {
  await renderApp(app, { initialUrl: '/ride/new' });
  await typeText('Date', '2027-06-07');
  await typeText('Time', '17:30');
  await typeText('Ride time', '75');
  await typeText('Distance', '9,5');
  return app;
}

async function listRides({ rides }) {
  return (await rides.listRides()).rides;
}

test.each([
  ['the button in the header', 0],
  ['the empty state', 1],
])('opens the form from %s', async (_source, buttonIndex) => {
  const { getPathname } = await renderApp();

  fireEvent.press(screen.getAllByRole('button', { name: 'Add a past ride' })[buttonIndex]);
  await flushUpdates();

  expect(getPathname()).toBe('/ride/new');
});

test('shows the saved ride', async () => {
  await fillPastRide();

  await pressButton('Save');

  expect(screen.getByText(/^Mon,? 7 June, 17:30$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ride time, 1 h 15 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 9.5 km')).toBeOnTheScreen();
});

test('shows no distance when none was given', async () => {
  await fillPastRide();
  await typeText('Distance', ' ');

  await pressButton('Save');

  expect(screen.queryByText(/km/)).toBeNull();
});

test('counts in the week', async () => {
  await fillPastRide();

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('This week: 1 ride · 1 h 15 min')).toBeOnTheScreen();
});

test('counts in Stats', async () => {
  await fillPastRide();
  await pressButton('Save');
  await pressButton('Back');

  await pressByRole('tab', 'Stats');

  expect(screen.getByLabelText('Ride time, 1 h 15 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 9.5 km')).toBeOnTheScreen();
});

test('stores a distance typed in miles as meters', async () => {
  const app = createTestServices();
  await app.settings.updateSettings({ distanceUnit: 'mi' });
  await fillPastRide(app);
  await typeText('Distance', '5');

  await pressButton('Save');

  expect(await listRides(app)).toMatchObject([{ totals: { distanceM: 8046.72 } }]);
});

test('saves once on a double tap', async () => {
  const app = await fillPastRide();

  await doubleTapButton('Save');

  expect(await listRides(app)).toHaveLength(1);
});

test.each([
  ['Date', '2027-06-10', 'Choose a date and time that has passed.'],
  ['Ride time', '', 'Enter the minutes you rode, from 1 to 1440.'],
  ['Ride time', '1441', 'Enter the minutes you rode, from 1 to 1440.'],
  ['Ride time', '1:30', 'Enter the minutes you rode, from 1 to 1440.'],
  ['Ride time', '1,5', 'Enter whole minutes: 90 for an hour and a half.'],
  ['Distance', 'far', 'Enter a number such as 6.5, or leave it blank.'],
  ['Distance', '950', 'That’s too far for the time. Check both numbers.'],
])('refuses %s = "%s"', async (label, text, expectedMessage) => {
  await fillPastRide();
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the form after a failed save', async () => {
  const { sqliteDriver } = await fillPastRide();
  sqliteDriver.failAllWrites();

  await pressButton('Save');

  expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('9,5');
});

test('changes a saved ride', async () => {
  const app = await fillPastRide();
  await pressButton('Save');

  await pressButton('Edit ride');
  await typeText('Date', '2027-05-31');
  await typeText('Ride time', '40');
  await pressButton('Save');

  expect(await listRides(app)).toMatchObject([
    { localDate: '2027-05-31', totals: { rideDurationSec: 2400, distanceM: 9500 } },
  ]);
});

test('keeps the local time of a ride from another time zone through an edit', async () => {
  await renderRide({ source: 'manual', utcOffsetMin: 600, inputs: { points: [] } });

  await pressButton('Edit ride');
  await typeText('Ride time', '40');
  await pressButton('Save');

  expect(screen.getByLabelText('Started, 19:00')).toBeOnTheScreen();
});

test('takes the values of a lesson and links the ride to it', async () => {
  const app = createTestServices();
  const horseId = await app.stable.addItem('horse', { name: 'Biscuit' });
  const startTimestampMs = Date.UTC(2027, 5, 8, 16);
  await saveTestLesson(app, {
    id: 'lesson-1',
    startTimestampMs,
    durationText: '45',
    reminderMin: 0,
    selection: { ...EMPTY_STABLE_SELECTION, horseId },
  });
  await renderApp(app, { initialUrl: '/ride/new?lessonId=lesson-1' });

  await pressButton('Save');

  expect(await listRides(app)).toMatchObject([
    { lessonId: 'lesson-1', horseId, startTimestampMs, totals: { rideDurationSec: 2700 } },
  ]);
});

test('saves without a link when the lesson does not exist', async () => {
  const app = await renderApp(createTestServices(), { initialUrl: '/ride/new?lessonId=unknown' });

  await pressButton('Save');

  expect(await listRides(app)).toMatchObject([{ lessonId: null }]);
});
