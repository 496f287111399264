import { insertTestRide } from './builders/buildRide';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Stores a ride and launches the app on its detail screen. */
export async function renderRide(
  rideOptions: Parameters<typeof insertTestRide>[1] = {},
  testServices = createTestServices(),
  appOptions: Parameters<typeof renderApp>[1] = {},
) {
  const rideId = await insertTestRide(testServices, rideOptions);
  const app = await renderApp(testServices, { initialUrl: `/ride/${rideId}`, ...appOptions });
  return { ...app, rideId };
}
