import { screen } from '@testing-library/react-native';

import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { pressButton, pressByRole } from '../renderApp';
import { renderRide } from '../renderRide';

async function openShareScreen(rideOptions = {}, testServices = createTestServices()) {
  const app = await renderRide(rideOptions, testServices);
  await pressButton('Share ride');
  return app;
}

test('pictures the horse and the figures', async () => {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });

  await openShareScreen({ horseId }, testServices);

  expect(
    screen.getByRole('img', { name: /^Picture of Biscuit, 9 Jun 2027, Ride time 3 min, Distance 0.6 km/ }),
  ).toBeOnTheScreen();
});

test('does not name a deleted horse', async () => {
  await openShareScreen({ horseId: 'deleted-horse' });

  expect(screen.getByRole('img', { name: /^Picture of Morning ride/ })).toBeOnTheScreen();
});

test('leaves the route out by default', async () => {
  await openShareScreen();

  expect(screen.queryByTestId('picture-route')).toBeNull();
});

test('draws the route once it is switched on', async () => {
  await openShareScreen();

  await pressByRole('switch', /^Show the route/);

  expect(screen.getByTestId('picture-route')).toBeOnTheScreen();
});

test('pictures transitions in place of distance for an indoor ride', async () => {
  const buttonPresses = ['walk', 'trot'].map((button, index) => ({
    timestampMs: TEST_START_TIMESTAMP_MS + index * 60_000,
    button,
  }));

  await openShareScreen({ isIndoor: true, inputs: { buttonPresses } });

  expect(screen.getByRole('img', { name: /Ride time 3 min, Transitions 1,/ })).toBeOnTheScreen();
});

test('offers no route for an indoor ride', async () => {
  await openShareScreen({ isIndoor: true });

  expect(screen.queryByRole('switch')).toBeNull();
});

test('shares the picture as a PNG file', async () => {
  const { fileExchange } = await openShareScreen();

  await pressButton('Share picture');

  expect(fileExchange.sharedFiles).toMatchObject([
    { name: '2027-06-09-Morning-ride.png', mimeType: 'image/png' },
  ]);
});

test('shares the track as a GPX file', async () => {
  const { fileExchange } = await openShareScreen();

  await pressButton(/^Export a GPX file/);

  expect(String(fileExchange.readLastSharedFile()).match(/<trkpt /g)).toHaveLength(181);
});

test('names a full disk as the cause of a failed export', async () => {
  const { fileExchange } = await openShareScreen();
  fileExchange.writeError = new Error('ENOSPC (No space left on device)');

  await pressButton(/^Export a GPX file/);

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
