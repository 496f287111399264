import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MS_PER_DAY } from '@/domain/time/duration';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { readDatabaseBytes } from '../readDatabaseBytes';
import { pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

const PONY_THRESHOLDS = { haltMaxSpeedMps: 0.5, walkMaxSpeedMps: 1.6, trotMaxSpeedMps: 3 };

/** Opens Biscuit from the horse list. Biscuit has one ride a day until yesterday, and another ride has no horse. */
async function openHorsePage({ rideCount = 0, thresholds = null } = {}) {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', {
    name: 'Biscuit',
    breed: 'Connemara',
    coatColor: 'Dun',
    notes: 'Wary of tractors.',
  });
  await testServices.stable.setHorseThresholds(horseId, thresholds);
  await insertTestRide(testServices);
  for (let dayCount = 1; dayCount <= rideCount; dayCount++) {
    const startTimestampMs = TEST_START_TIMESTAMP_MS - dayCount * MS_PER_DAY;
    await insertTestRide(testServices, { id: `ride-${dayCount}`, horseId, startTimestampMs });
  }
  const app = await renderApp(testServices, { initialUrl: '/stable/horse' });
  await pressButton(/^Biscuit/);
  return { ...app, horseId };
}

async function deleteHorse() {
  await pressButton('Edit');
  await pressButton('Delete horse');
  await pressButton('Delete');
}

describe('page', () => {
  test('shows the horse’s details', async () => {
    await openHorsePage();

    expect(screen.getByText('Dun · Connemara')).toBeOnTheScreen();
    expect(screen.getByText('Wary of tractors.')).toBeOnTheScreen();
  });

  test('says when the horse has no rides', async () => {
    await openHorsePage();

    expect(screen.getByText('No rides yet')).toBeOnTheScreen();
  });

  test('totals only the horse’s own rides', async () => {
    await openHorsePage({ rideCount: 2 });

    expect(screen.getByLabelText('Ride time, 6 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 1.1 km')).toBeOnTheScreen();
  });

  test('splits the time by gait', async () => {
    await openHorsePage({ rideCount: 2 });

    expect(screen.getByLabelText('Trot, 2 min, 33%')).toBeOnTheScreen();
  });

  test('shows when the horse was last ridden', async () => {
    await openHorsePage({ rideCount: 2 });

    expect(screen.getByText('Last ridden: Yesterday')).toBeOnTheScreen();
  });

  test('lists all rides when there are more than five', async () => {
    await openHorsePage({ rideCount: 6 });

    await pressButton('See all 6 rides');

    expect(screen.getAllByRole('button', { name: /^Biscuit, .* km$/ })).toHaveLength(6);
  });

  test('opens from the avatar on a ride', async () => {
    const { getPathname, horseId } = await openHorsePage({ rideCount: 1 });
    await pressButton(/^Biscuit, Yesterday/);

    await pressButton('Open Biscuit’s page');

    expect(getPathname()).toBe(`/horse/${horseId}`);
  });

  test('shows a new name after Edit', async () => {
    await openHorsePage();
    await pressButton('Edit');
    await typeText('Name', 'Shortbread');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Shortbread' })).toBeOnTheScreen();
  });

  test('explains a link to an unknown horse', async () => {
    await renderApp(createTestServices(), { initialUrl: '/horse/unknown' });

    expect(screen.getByText('Horse not found')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('returns to the list', async () => {
    const { getPathname } = await openHorsePage();

    await deleteHorse();

    expect(getPathname()).toBe('/stable/horse');
  });

  test('skips an earlier page of the horse when going back', async () => {
    const { getPathname } = await openHorsePage({ rideCount: 1 });
    await pressButton(/^Biscuit, Yesterday/);
    await pressButton('Open Biscuit’s page');
    await deleteHorse();
    expect(getPathname()).toBe('/ride/ride-1');

    await pressButton('Back');

    expect(getPathname()).toBe('/stable/horse');
  });
});

describe('photo', () => {
  async function openPageWithPhoto() {
    const app = await openHorsePage();
    app.photoPicker.result = 'Zmlyc3QgcGhvdG8=';
    await pressButton('Add photo');
    return app;
  }

  test('stores the chosen photo', async () => {
    const { stable, horseId } = await openPageWithPhoto();

    expect(await stable.getHorsePhoto(horseId)).toBe('Zmlyc3QgcGhvdG8=');
  });

  test.each([
    ['replaces the photo with another', 'c2Vjb25k', 'c2Vjb25k'],
    ['keeps the photo when the choice is cancelled', null, 'Zmlyc3QgcGhvdG8='],
  ])('%s', async (_, pickerResult, expectedPhoto) => {
    const { stable, horseId, photoPicker } = await openPageWithPhoto();
    photoPicker.result = pickerResult;
    await pressButton('Change photo');

    await pressButton('Choose another photo');

    expect(await stable.getHorsePhoto(horseId)).toBe(expectedPhoto);
  });

  test('erases a removed photo from the database files', async () => {
    const { sqliteDriver } = await openPageWithPhoto();
    await pressButton('Change photo');

    await pressButton('Remove photo');

    expect(readDatabaseBytes(sqliteDriver.databasePath).includes('Zmlyc3QgcGhvdG8=')).toBe(false);
  });

  test('explains a photo that cannot be read', async () => {
    const { photoPicker } = await openHorsePage();
    photoPicker.result = new Error('Could not decode the image');

    await pressButton('Add photo');

    expect(screen.getByText(/^That photo couldn’t be used/)).toBeOnTheScreen();
  });
});

describe('gait speeds', () => {
  test('stores own speeds on the horse', async () => {
    const { stable } = await openHorsePage();
    await pressButton(/^Gait speeds/);
    await typeText('Canter from', '12,6');

    await pressButton('Save');

    expect((await stable.getStable()).horses[0].thresholds.trotMaxSpeedMps).toBeCloseTo(3.5);
  });

  test('returns to the speeds from Settings', async () => {
    await openHorsePage({ thresholds: PONY_THRESHOLDS });
    await pressButton(/^Gait speeds/);
    await pressButton('Use the speeds from Settings');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Gait speeds from Settings' })).toBeOnTheScreen();
  });
});

describe('archive', () => {
  async function archiveHorse() {
    const app = await openHorsePage({ rideCount: 1 });
    await pressByRole('switch', /^Archive/);
    return app;
  }

  test('groups the horse under Archived in the list', async () => {
    await archiveHorse();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  });

  test('hides the horse from the picker', async () => {
    await archiveHorse();

    await runOutsideUi(() => router.navigate('/start'));

    expect(screen.getByRole('button', { name: 'Add new horse' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Biscuit' })).toBeNull();
  });

  test('keeps the name on old rides', async () => {
    await archiveHorse();

    await runOutsideUi(() => router.navigate('/ride/ride-1'));

    expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
  });

  test('offers the horse again when switched off', async () => {
    await archiveHorse();
    await pressByRole('switch', /^Archive/);

    await runOutsideUi(() => router.navigate('/start'));

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeOnTheScreen();
  });

  test('shows a failed save', async () => {
    const { sqliteDriver } = await openHorsePage();
    sqliteDriver.failAllWrites();

    await pressByRole('switch', /^Archive/);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});
