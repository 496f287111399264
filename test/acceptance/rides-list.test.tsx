import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { flushUpdates, pressButton, pressByRole, renderApp, runOutsideUi } from '../renderApp';

function getDaysAgoMs(dayCount) {
  return TEST_START_TIMESTAMP_MS - dayCount * MS_PER_DAY;
}

function getRideLabels() {
  return screen.getAllByRole('button', { name: /\d min/ }).map((button) => button.props.accessibilityLabel);
}

describe('a fresh install', () => {
  test('shows the empty state with a Start button', async () => {
    await renderApp();

    expect(screen.getByText('No rides yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
  });

  test('shows the empty state of Stats', async () => {
    await renderApp();

    await pressByRole('tab', 'Stats');

    expect(screen.getByRole('heading', { name: /^(No rides|Nothing)/ })).toBeOnTheScreen();
  });
});

test('lists rides newest first with horse, discipline, date, time and distance', async () => {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const disciplineId = await testServices.stable.addItem('discipline', { name: 'Hacking' });
  await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(2), horseId, isIndoor: true });
  await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(1), horseId, disciplineId });

  await renderApp(testServices);

  expect(getRideLabels()).toEqual([
    'Biscuit, Hacking · Yesterday, 3 min, 0.6 km',
    'Biscuit, Mon 7, 3 min, Indoor',
  ]);
});

test('names a ride without a horse by its time of day', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(1) + 8 * MS_PER_HOUR });

  await renderApp(testServices);

  expect(getRideLabels()).toEqual(['Evening ride, Yesterday, 3 min, 0.6 km']);
});

test('shows "(deleted)" for a deleted horse', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices, { horseId: randomUUID() });

  await renderApp(testServices);

  expect(getRideLabels()).toEqual(['(deleted), Today, 3 min, 0.6 km']);
});

test('heads each month, with the year for an earlier one', async () => {
  const testServices = createTestServices();
  for (const dayCount of [0, 1, 2, 20, 365])
    await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(dayCount) });

  await renderApp(testServices);

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Rides', 'June', 'May', 'June 2026']);
});

test('totals the rides since the first day of the week', async () => {
  const testServices = createTestServices();
  for (const dayCount of [0, 2, 3])
    await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(dayCount) });

  await renderApp(testServices);

  expect(screen.getByText('This week: 2 rides · 6 min')).toBeOnTheScreen();
});

test('opens a ride from its row', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices);
  const rideId = await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(1) });
  const { getPathname } = await renderApp(testServices);

  await pressButton(/Yesterday/);

  expect(getPathname()).toBe(`/ride/${rideId}`);
});

test('opens the Start screen from the floating button', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices);
  const { getPathname } = await renderApp(testServices);

  await pressButton('Start ride');

  expect(getPathname()).toBe('/start');
});

test('hides the floating button during a ride', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(1) });
  await renderApp(testServices);

  await runOutsideUi(() =>
    testServices.recorder.startRide({
      horseId: null,
      instructorId: null,
      disciplineId: null,
      lessonId: null,
      isIndoor: true,
    }),
  );

  expect(screen.queryByRole('button', { name: 'Start ride' })).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  const testServices = createTestServices();
  for (let dayCount = 0; dayCount < 25; dayCount++) {
    await insertTestRide(testServices, { startTimestampMs: getDaysAgoMs(dayCount), isIndoor: true });
  }
  await renderApp(testServices);
  expect(screen.getByLabelText('Ride list').props.data).toHaveLength(20);

  fireEvent(screen.getByLabelText('Ride list'), 'endReached');
  await flushUpdates();

  expect(screen.getByLabelText('Ride list').props.data).toHaveLength(25);
});

test('reads no track points', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices);
  testServices.sqliteDriver.executedSql.length = 0;

  await renderApp(testServices);

  expect(testServices.sqliteDriver.executedSql.filter((sql) => sql.includes('trackPoints'))).toEqual([]);
});

test('shows the rides on a retry after a failed read', async () => {
  const testServices = createTestServices();
  await insertTestRide(testServices);
  testServices.sqliteDriver.shouldFail = (sql) => sql.includes('routeThumbnails');
  await renderApp(testServices);
  expect(screen.getByText('Your rides didn’t load')).toBeOnTheScreen();
  testServices.sqliteDriver.stopFailing();

  await pressButton('Try again');

  expect(getRideLabels()).toHaveLength(1);
});
