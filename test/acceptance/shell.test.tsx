import { screen } from '@testing-library/react-native';

import { createTestAdapters, createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp } from '../renderApp';

test.each(['Lessons', 'Stats', 'Settings'])('opens the %s tab', async (name) => {
  await renderApp();

  await pressByRole('tab', name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('leads from an unknown link to the Rides tab', async () => {
  const { getPathname } = await renderApp(createTestServices(), { initialUrl: '/no/such/page' });

  await pressButton('Go to your rides');

  expect(getPathname()).toBe('/');
});

test('asks for an update when the database is from a newer version', async () => {
  const adapters = createTestAdapters();
  const connection = await adapters.sqliteDriver.openConnection();
  await connection.executeScript('PRAGMA user_version = 999');
  await connection.closeConnection();

  await renderApp(createTestServices(adapters));

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

test('opens on a retry after the database failed to open', async () => {
  const testServices = createTestServices();
  testServices.sqliteDriver.shouldFail = () => true;
  await renderApp(testServices);
  expect(screen.getByText('Your log couldn’t be opened')).toBeOnTheScreen();
  testServices.sqliteDriver.stopFailing();

  await pressButton('Try again');

  expect(screen.getByText('No rides yet')).toBeOnTheScreen();
});
