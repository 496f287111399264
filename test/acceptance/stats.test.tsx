import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices, type TestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, runOutsideUi } from '../renderApp';

// Today is Wednesday 9 June 2027.

/** A trot at 10.8 km/h from 08:00 in London's summer. */
function insertTrot(testServices: TestServices, date: string, durationMin: number, details = {}) {
  return insertTestRide(testServices, {
    startTimestampMs: Date.parse(`${date}T08:00+01:00`),
    legs: [{ speedMps: 3, durationSec: durationMin * 60 }],
    ...details,
  });
}

async function openStats(arrange: (testServices: TestServices) => Promise<unknown> = async () => {}) {
  const testServices = createTestServices();
  await arrange(testServices);
  return renderApp(testServices, { initialUrl: '/stats' });
}

/** 10 minutes on Biscuit on 2 June, and 20 without a horse on 8 June. */
function openStatsWithTwoRides() {
  return openStats(async (testServices) => {
    const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
    await insertTrot(testServices, '2027-06-02', 10, { horseId });
    await insertTrot(testServices, '2027-06-08', 20, { id: 'long-ride' });
  });
}

function getListedRides() {
  return screen.getAllByRole('button', { name: /^(Biscuit|Morning ride|\(deleted\)), .* km$/ });
}

describe('totals', () => {
  test('opens on this month’s ride time, distance and ride count', async () => {
    await openStatsWithTwoRides();

    expect(screen.getByLabelText('Ride time, 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 5.4 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rides, 2')).toBeOnTheScreen();
  });

  test('steps to the previous week', async () => {
    await openStatsWithTwoRides();
    await pressByRole('radio', 'Week');

    await pressButton('Previous week');

    expect(screen.getByRole('heading', { name: '31 May – 6 Jun' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Ride time, 10 min')).toBeOnTheScreen();
  });

  test('does not step past the current week', async () => {
    await openStatsWithTwoRides();

    await pressByRole('radio', 'Week');

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('starts the week on the phone’s first weekday', async () => {
    await openStats(async (testServices) => {
      testServices.localeSource.preferences.firstWeekday = 0;
      await insertTrot(testServices, '2027-06-06', 10);
    });

    await pressByRole('radio', 'Week');

    expect(screen.getByRole('heading', { name: '6 Jun – 12 Jun' })).toBeOnTheScreen();
  });

  test('compares with the same stretch of the previous month', async () => {
    await openStats(async (testServices) => {
      await insertTrot(testServices, '2027-05-09', 5);
      await insertTrot(testServices, '2027-05-10', 30);
      await insertTrot(testServices, '2027-06-08', 20);
    });

    expect(screen.getByLabelText('15 min more')).toBeOnTheScreen();
    expect(screen.getByText('Compared with this time last month')).toBeOnTheScreen();
  });

  test('keeps a ride on its date when viewed from another time zone', async () => {
    await openStats(async (testServices) => {
      testServices.clock.utcOffsetMin = -10 * 60;
      await insertTrot(testServices, '2027-06-01', 10);
    });

    expect(screen.getByRole('button', { name: /^Tue,? 1 June, 1 ride/ })).toBeOnTheScreen();
  });

  test('updates when a ride is deleted', async () => {
    const { rides } = await openStatsWithTwoRides();

    await runOutsideUi(() => rides.deleteRide('long-ride'));

    expect(screen.getByLabelText('Ride time, 10 min')).toBeOnTheScreen();
  });

  test('moves on when a new month begins', async () => {
    const { clock } = await openStatsWithTwoRides();

    await runOutsideUi(() => clock.advanceTimeMs(22 * MS_PER_DAY));

    expect(screen.getByRole('heading', { name: 'July 2027' })).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('shows the value of a pressed bar', async () => {
    await openStatsWithTwoRides();

    await pressButton('7 Jun – 13 Jun: 20 min');

    expect(screen.getByText('7 Jun – 13 Jun: 20 min', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens the rides of the selected bar', async () => {
    await openStatsWithTwoRides();
    await pressButton('7 Jun – 13 Jun: 20 min');

    await pressButton('See 1 ride');

    expect(getListedRides()).toHaveLength(1);
  });

  test('steps from the selected bar to the one before', async () => {
    await openStatsWithTwoRides();
    await pressButton('7 Jun – 13 Jun: 20 min');

    await pressButton('Previous bar');

    expect(screen.getByRole('button', { name: '1 Jun – 6 Jun: 10 min' })).toBeExpanded();
  });

  test('uses miles and weeks from Sunday on a US phone', async () => {
    await openStats(async (testServices) => {
      Object.assign(testServices.localeSource.preferences, {
        languageTag: 'en-US',
        firstWeekday: 0,
        distanceUnit: 'mi',
      });
      await insertTrot(testServices, '2027-06-06', 20);
    });

    await pressByRole('radio', 'Distance');

    expect(screen.getByRole('button', { name: 'Jun 6 – Jun 12: 2.2 mi' })).toBeOnTheScreen();
  });

  test('switches to distance', async () => {
    await openStatsWithTwoRides();

    await pressByRole('radio', 'Distance');

    expect(screen.getByRole('button', { name: '7 Jun – 13 Jun: 3.6 km' })).toBeOnTheScreen();
  });

  test('gives time without a gait its own share', async () => {
    await openStats((testServices) => insertTrot(testServices, '2027-06-08', 20, { isIndoor: true }));

    expect(screen.getByLabelText('Gait not recorded, 20 min, 100%')).toBeOnTheScreen();
  });
});

describe('breakdowns', () => {
  function openStatsWithDeletedHorses() {
    return openStats(async (testServices) => {
      for (const name of ['Juniper', 'Otto']) {
        const horseId = await testServices.stable.addItem('horse', { name });
        await insertTrot(testServices, '2027-06-08', 5, { horseId });
        await testServices.stable.deleteItem('horse', horseId);
      }
      await insertTrot(testServices, '2027-06-08', 5);
    });
  }

  test.each([
    ['instructor', 'Coach A'],
    ['discipline', 'Dressage'],
  ] as const)('has a row for each %s', async (kind, name) => {
    await openStats(async (testServices) => {
      const itemId = await testServices.stable.addItem(kind, { name });
      await insertTrot(testServices, '2027-06-08', 5, { [`${kind}Id`]: itemId });
    });

    expect(screen.getByRole('button', { name: `${name}, 5 min, 1 ride` })).toBeOnTheScreen();
  });

  test('opens a horse’s rides of the period', async () => {
    await openStats(async (testServices) => {
      const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
      await insertTrot(testServices, '2027-05-31', 5, { horseId });
      await insertTrot(testServices, '2027-06-01', 5, { horseId });
      await insertTrot(testServices, '2027-06-02', 5);
    });

    await pressButton('Biscuit, 5 min, 1 ride');

    expect(getListedRides()).toHaveLength(1);
  });

  test.each([
    ['(deleted), 10 min, 2 rides', 2],
    ['No horse, 5 min, 1 ride', 1],
  ])('opens the rides of the row "%s"', async (name, rideCount) => {
    await openStatsWithDeletedHorses();

    await pressButton(name);

    expect(getListedRides()).toHaveLength(rideCount);
  });
});

describe('calendar', () => {
  test('opens the rides of a riding day', async () => {
    await openStatsWithTwoRides();

    await pressButton(/^Wed,? 2 June, 1 ride, 10 min$/);

    expect(getListedRides()).toHaveLength(1);
  });

  test('opens the rides of the month', async () => {
    await openStatsWithTwoRides();

    await pressButton('2 days in the saddle');

    expect(getListedRides()).toHaveLength(2);
  });

  test('steps through the months of a year', async () => {
    await openStats((testServices) => insertTrot(testServices, '2027-05-20', 5));
    await pressByRole('radio', 'Year');

    await pressButton('Previous calendar month');

    expect(screen.getByText('1 day in the saddle')).toBeOnTheScreen();
  });
});

describe('bests', () => {
  test.each(['Longest ride, 20 min', 'Furthest, 3.6 km'])('opens the ride of "%s"', async (name) => {
    const { getPathname } = await openStatsWithTwoRides();

    await pressButton(new RegExp(`^${name}`));

    expect(getPathname()).toBe('/ride/long-ride');
  });

  test('offers the all-time record from any period', async () => {
    await openStats(async (testServices) => {
      await insertTrot(testServices, '2024-06-08', 10);
      await insertTrot(testServices, '2027-06-08', 5);
    });

    await pressByRole('radio', 'All time');

    expect(screen.getByRole('button', { name: 'Longest ride, 10 min, 8 Jun 2024' })).toBeOnTheScreen();
  });

  test('omits the longest canter when there was none', async () => {
    await openStatsWithTwoRides();

    expect(screen.queryByText('Longest canter')).toBeNull();
  });

  test('shows the longest canter of all time', async () => {
    await openStats((testServices) =>
      insertTrot(testServices, '2024-06-08', 2, {
        inputs: { buttonPresses: [{ timestampMs: Date.parse('2024-06-08T08:01+01:00'), button: 'canter' }] },
      }),
    );

    await pressByRole('radio', 'All');

    expect(screen.getByRole('button', { name: 'Longest canter, 1:00, 8 Jun 2024' })).toBeOnTheScreen();
  });
});

describe('without rides', () => {
  test('keeps the period control on a fresh install', async () => {
    await openStats();

    expect(screen.getByText('No rides to count yet')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Year' })).toBeOnTheScreen();
  });

  test('offers the latest period with rides', async () => {
    await openStats((testServices) => insertTrot(testServices, '2027-04-20', 5));

    await pressButton('Show April 2027');

    expect(screen.getByLabelText('Ride time, 5 min')).toBeOnTheScreen();
  });

  test('loads on a retry after a failed read', async () => {
    const { sqliteDriver } = await openStatsWithTwoRides();
    sqliteDriver.shouldFail = (sql) => sql.includes('total(');
    await pressByRole('radio', 'Week');
    sqliteDriver.stopFailing();

    await pressButton('Try again');

    expect(screen.getByLabelText('Ride time, 20 min')).toBeOnTheScreen();
  });
});
