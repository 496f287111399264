import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices } from '../createTestServices';
import { doubleTapButton, pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

/** "Horse 01" to "Horse 30". */
async function renderStartWithThirtyHorses() {
  const phone = createTestServices();
  for (let horseNumber = 1; horseNumber <= 30; horseNumber++) {
    await phone.stable.addItem('horse', { name: `Horse ${String(horseNumber).padStart(2, '0')}` });
  }
  return renderApp(phone, { initialUrl: '/start' });
}

async function createRideOnBiscuit() {
  const phone = createTestServices();
  const horseId = await phone.stable.addItem('horse', { name: 'Biscuit' });
  const rideId = await insertTestRide(phone, { horseId });
  return { phone, horseId, editUrl: `/ride/${rideId}/edit` };
}

async function addHorse(name: string) {
  await pressButton('Add new horse');
  await typeText('Name', name);
  await pressButton('Save');
}

describe('with 30 horses', () => {
  test('shows six of them', async () => {
    await renderStartWithThirtyHorses();

    expect(screen.getAllByRole('radio', { name: /^Horse/ })).toHaveLength(6);
  });

  test('shows a horse found by search as selected', async () => {
    await renderStartWithThirtyHorses();
    await pressButton('All 30 horses');
    await typeText('Search by name', ' horse 27');

    await pressByRole('radio', 'Horse 27');

    expect(screen.getByRole('radio', { name: 'Horse 27' })).toBeChecked();
  });

  test('says when no name matches', async () => {
    await renderStartWithThirtyHorses();
    await pressButton('All 30 horses');

    await typeText('Search by name', 'Biscuit');

    expect(screen.getByText('No horse has that name. Try fewer letters.')).toBeOnTheScreen();
  });

  test('shows a new horse that sorts last as selected', async () => {
    await renderStartWithThirtyHorses();

    await addHorse('Willow');

    expect(screen.getByRole('radio', { name: 'Willow' })).toBeChecked();
  });
});

describe('an archived horse', () => {
  test('is not offered for a new ride, even after the last ride was on it', async () => {
    const { phone, horseId } = await createRideOnBiscuit();
    await phone.stable.setHorseArchived(horseId, true);

    await renderApp(phone, { initialUrl: '/start' });

    expect(screen.queryByRole('radio', { name: 'Biscuit' })).not.toBeOnTheScreen();
  });

  test('stays selected on a saved ride', async () => {
    const { phone, horseId, editUrl } = await createRideOnBiscuit();
    await phone.stable.setHorseArchived(horseId, true);

    await renderApp(phone, { initialUrl: editUrl });

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });

  test('can be selected again on that ride after it was cleared', async () => {
    const { phone, horseId, editUrl } = await createRideOnBiscuit();
    await phone.stable.setHorseArchived(horseId, true);
    await renderApp(phone, { initialUrl: editUrl });
    await pressByRole('radio', 'Biscuit');

    await pressByRole('radio', 'Biscuit');

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });
});

test('a deleted horse stays selected on a saved ride', async () => {
  const { phone, horseId, editUrl } = await createRideOnBiscuit();
  await phone.stable.deleteItem('horse', horseId);

  await renderApp(phone, { initialUrl: editUrl });

  expect(screen.getByRole('radio', { name: '(deleted)' })).toBeChecked();
});

describe('"Add new"', () => {
  test('opens one editor on a double tap', async () => {
    const { getPathname } = await renderApp(createTestServices(), { initialUrl: '/start' });

    await doubleTapButton('Add new horse');
    await runOutsideUi(() => router.back());

    expect(getPathname()).toBe('/start');
  });

  test('does not give a new horse the id of one that was added and then deleted', async () => {
    const { stable } = await renderApp(createTestServices(), { initialUrl: '/start' });
    await addHorse('Biscuit');
    const [deletedHorse] = (await stable.getStable()).horses;
    await runOutsideUi(() => stable.deleteItem('horse', deletedHorse.id));

    await addHorse('Willow');

    const [newHorse] = (await stable.getStable()).horses;
    expect(newHorse.id).not.toBe(deletedHorse.id);
  });
});
