import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

/** One ride a day, from 9 June back to 6 June. */
async function renderRides(initialUrl = '/rides') {
  const testServices = createTestServices();
  const biscuitId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const rides = [
    { horseId: biscuitId, notes: 'Spooked at the café, 100% my fault' },
    {
      horseId: await testServices.stable.addItem('horse', { name: 'Éclair' }),
      instructorId: await testServices.stable.addItem('instructor', { name: 'Coach A' }),
      nextRideGoal: 'Steadier canter',
    },
    {
      disciplineId: await testServices.stable.addItem('discipline', { name: 'Jumping' }),
      notes: 'Spooked at the oxer',
    },
    { horseId: 'deleted-horse-id' },
  ];
  for (const [dayCount, ride] of rides.entries()) {
    await insertTestRide(testServices, {
      ...ride,
      startTimestampMs: TEST_START_TIMESTAMP_MS - dayCount * MS_PER_DAY,
    });
  }
  return renderApp(testServices, { initialUrl: initialUrl.replace('BISCUIT', biscuitId) });
}

function getRideTitles() {
  return screen
    .queryAllByRole('button', { name: /3 min/ })
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
}

test('opens from the Rides tab', async () => {
  const { getPathname } = await renderRides('/');

  await pressButton('Search rides');

  expect(getPathname()).toBe('/rides');
});

test.each([
  ['notes', 'SPOOKED', ['Biscuit', 'Morning ride']],
  ['the goal', 'canter', ['Éclair']],
  ['a horse', 'bisc', ['Biscuit']],
  ['an instructor', 'coach', ['Éclair']],
  ['a discipline', 'jumping', ['Morning ride']],
  ['a name without its accent', 'eclair', ['Éclair']],
  ['notes without their accent', 'cafe', ['Biscuit']],
  ['a name and notes together', ' biscuit  spooked ', ['Biscuit']],
  ['a literal percent sign', '%', ['Biscuit']],
  ['a literal underscore', '_', []],
])('searches by %s', async (_kind, searchText, expectedTitles) => {
  await renderRides();

  await typeText('Search notes and names', searchText);

  expect(getRideTitles()).toEqual(expectedTitles);
});

test('shows the matching notes under the ride', async () => {
  await renderRides();

  await typeText('Search notes and names', 'oxer');

  expect(screen.getByText('Spooked at the oxer')).toBeOnTheScreen();
});

test.each([
  ['horse', 'Biscuit', ['Biscuit']],
  ['horse', 'No horse', ['Morning ride']],
  ['instructor', 'Coach A', ['Éclair']],
  ['discipline', 'Jumping', ['Morning ride']],
])('filters by %s = %s', async (kind, optionLabel, expectedTitles) => {
  await renderRides();

  await pressButton(`Filter by ${kind}, any`);
  await pressByRole('radio', optionLabel);

  expect(getRideTitles()).toEqual(expectedTitles);
});

test.each([
  ['horseId=BISCUIT', ['Biscuit']],
  ['horseId=none', ['Morning ride']],
  ['horseId=deleted', ['(deleted)']],
  ['instructorId=deleted', []],
  ['fromDate=2027-06-07&toDate=2027-06-09', ['Éclair', 'Morning ride']],
  ['horseId=&fromDate=June', ['Biscuit', 'Éclair', 'Morning ride', '(deleted)']],
])('opens filtered by %s', async (queryString, expectedTitles) => {
  await renderRides(`/rides?${queryString}`);

  expect(getRideTitles()).toEqual(expectedTitles);
});

test('lists every date again once the date filter is removed', async () => {
  await renderRides('/rides?fromDate=2027-06-07&toDate=2027-06-09');

  await pressButton('Remove the date filter, 7 Jun to 8 Jun 2027');

  expect(getRideTitles()).toHaveLength(4);
});

test('totals the matching rides', async () => {
  await renderRides();

  await typeText('Search notes and names', 'spooked');

  expect(screen.getByText('2 rides · 6 min')).toBeOnTheScreen();
});

test('leads from "Nothing found" to all rides', async () => {
  await renderRides('/rides?horseId=BISCUIT');
  await typeText('Search notes and names', 'oxer');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();

  await pressButton('Show all rides');

  expect(getRideTitles()).toHaveLength(4);
});
