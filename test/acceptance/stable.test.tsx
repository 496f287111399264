import { screen } from '@testing-library/react-native';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices } from '../createTestServices';
import { doubleTapButton, pressButton, pressByRole, renderApp, typeText } from '../renderApp';

async function openList(name: string, testServices = createTestServices()) {
  const app = await renderApp(testServices, { initialUrl: '/settings' });
  await pressButton(new RegExp(`^${name}`));
  return app;
}

async function openNewHorseForm(testServices = createTestServices()) {
  const app = await openList('Horses', testServices);
  await pressButton('Add new horse');
  return app;
}

async function createServicesWithRiddenHorse(rideCount: number) {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  for (let rideIndex = 0; rideIndex < rideCount; rideIndex++) await insertTestRide(testServices, { horseId });
  return { testServices, horseId };
}

describe('lists', () => {
  test.each([
    ['Horses', 'No horses yet'],
    ['Instructors', 'No instructors yet'],
    ['Disciplines', 'No disciplines yet'],
  ])('%s has an empty state', async (listName, title) => {
    await openList(listName);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('adds a suggested discipline in one tap', async () => {
    await openList('Disciplines');

    await pressButton('Add Dressage');

    expect(screen.getByRole('button', { name: 'Dressage' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Dressage' })).toBeNull();
  });

  test('shows the not-found screen for an unknown list', async () => {
    await renderApp(createTestServices(), { initialUrl: '/stable/donkey' });

    expect(screen.getByText('Off the bridleway')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('lists a new horse with its color and breed', async () => {
    await openNewHorseForm();
    await typeText('Name', 'Biscuit');
    await typeText('Breed', 'Connemara');
    await pressByRole('radio', 'Dun');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Biscuit, Dun · Connemara' })).toBeOnTheScreen();
  });

  test('renames an instructor', async () => {
    const testServices = createTestServices();
    await testServices.stable.addItem('instructor', { name: 'Coach A' });
    await openList('Instructors', testServices);
    await pressButton('Coach A');
    await typeText('Name', 'Coach B');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Coach B' })).toBeOnTheScreen();
  });

  test.each([
    ['blank', '   ', 'Enter a name.'],
    ['too long', 'a'.repeat(41), 'A name can be up to 40 characters long.'],
    ['already used', ' BISCUIT ', 'Another horse already has that name.'],
  ])('explains a name that is %s', async (_, name, message) => {
    await openNewHorseForm((await createServicesWithRiddenHorse(0)).testServices);
    await typeText('Name', name);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('keeps the typed text after a failed save', async () => {
    const { sqliteDriver } = await openNewHorseForm();
    await typeText('Name', 'Biscuit');
    sqliteDriver.failAllWrites();

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
  });

  test('closes one screen after a double tap on Save', async () => {
    const { getPathname } = await openNewHorseForm();
    await typeText('Name', 'Biscuit');

    await doubleTapButton('Save');

    expect(getPathname()).toBe('/stable/horse');
  });

  test('asks before it discards typed text', async () => {
    await openNewHorseForm();
    await typeText('Name', 'Biscuit');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stores nothing when the changes are discarded', async () => {
    await openNewHorseForm();
    await typeText('Name', 'Biscuit');
    await pressButton('Cancel');

    await pressButton('Discard changes');

    expect(screen.getByText('No horses yet')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function openDeleteConfirmation(rideCount: number) {
    const { testServices, horseId } = await createServicesWithRiddenHorse(rideCount);
    const app = await renderApp(testServices, { initialUrl: `/stable/horse/${horseId}` });
    await pressButton('Delete horse');
    return app;
  }

  test('counts the rides that use the horse', async () => {
    await openDeleteConfirmation(2);

    expect(screen.getByText(/^2 rides will be kept/)).toBeOnTheScreen();
  });

  test('shows "(deleted)" on the rides of a deleted horse', async () => {
    await openDeleteConfirmation(2);

    await pressButton('Delete');

    expect(screen.getAllByText('(deleted)')).toHaveLength(2);
  });

  test('gives a new horse with the same name none of the old rides', async () => {
    const { testServices, horseId } = await createServicesWithRiddenHorse(2);
    await testServices.stable.deleteItem('horse', horseId);

    const newHorseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });

    expect(await testServices.stable.getItemUsage('horse', newHorseId)).toEqual({
      rideCount: 0,
      lessonCount: 0,
    });
  });
});
