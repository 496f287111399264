import { screen } from '@testing-library/react-native';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

/** A ride from 10:00 to 10:02. */
async function recordTwoMinutes(choices = {}) {
  const ride = await startTestRide(choices);
  await playSteadyTrack(ride, { speedMps: 1.5, durationSec: 120, hasSignal: !choices.isIndoor });
  return ride;
}

async function relaunchApp({ adapters, rideId }, deadTimeSec, options = {}) {
  adapters.clock.advanceTimeMs(deadTimeSec * 1000);
  return { ...(await renderApp(createTestServices(adapters), options)), rideId };
}

async function saveRide({ rides, rideId }) {
  await pressButton('Finish');
  await pressButton('Save ride');
  return rides.getRide(rideId);
}

test('reopens the recording screen when the last fix is under 60 s old', async () => {
  await relaunchApp(await recordTwoMinutes(), 30);

  expect(screen.getByLabelText('Ride time, 2:30')).toBeOnTheScreen();
});

test('reopens a paused ride as paused', async () => {
  const ride = await recordTwoMinutes();
  await ride.recorder.pauseRide();

  await relaunchApp(ride, 600);

  expect(screen.getByLabelText('Current gait, Paused')).toBeOnTheScreen();
});

test('does not cover the target of a deep link', async () => {
  const { getPathname } = await relaunchApp(await recordTwoMinutes(), 30, { initialUrl: '/stable/horse' });

  expect(getPathname()).toBe('/stable/horse');
});

test('turns the dead time into a pause on Resume', async () => {
  await relaunchApp(await recordTwoMinutes(), 600);

  await pressButton('Resume');

  expect(screen.getByLabelText('Ride time, 2:00')).toBeOnTheScreen();
});

test('counts the dead time when the rider never stopped', async () => {
  await relaunchApp(await recordTwoMinutes(), 600);

  await pressByRole('switch', /I never stopped riding/);
  await pressButton('Resume');

  expect(screen.getByLabelText('Ride time, 12:00')).toBeOnTheScreen();
});

test.each([true, false])(
  'counts the dead time of a ride without fixes on Resume, with isIndoor=%p',
  async (isIndoor) => {
    await relaunchApp(await startTestRide({ isIndoor }), 1800);

    await pressButton('Resume');

    expect(screen.getByLabelText('Ride time, 30:00')).toBeOnTheScreen();
  },
);

test('does not count the dead time of an indoor ride that was left open for over two hours', async () => {
  await relaunchApp(await startTestRide({ isIndoor: true }), 7201);

  expect(screen.getByRole('switch', { name: /I never stopped riding/ })).not.toBeChecked();
});

test('finishes at the last point by default', async () => {
  const app = await relaunchApp(await recordTwoMinutes(), 600);

  const ride = await saveRide(app);

  expect(ride.totals.rideDurationSec).toBe(120);
});

test('finishes at a corrected end time', async () => {
  const app = await relaunchApp(await recordTwoMinutes({ isIndoor: true }), 3600);
  await typeText('End time', '10:45');

  const ride = await saveRide(app);

  expect(ride.totals.rideDurationSec).toBe(2700);
});

test.each([
  ['09:30', 'Choose a time at least a minute after you started, at 10:00.'],
  ['11:00', 'Choose a time that has already passed.'],
])('refuses the end time %s', async (timeText, expectedMessage) => {
  await relaunchApp(await recordTwoMinutes(), 600);

  await typeText('End time', timeText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('points to the end time before discarding a ride with no recorded activity', async () => {
  await relaunchApp(await recordTwoMinutes({ isIndoor: true }), 600);

  await pressButton('Finish');

  expect(screen.getByText(/go back and set the time you finished/)).toBeOnTheScreen();
});

test('stops location updates that outlived their ride', async () => {
  const testServices = createTestServices();
  testServices.locationSource.areUpdatesStarted = true;

  await renderApp(testServices);

  expect(testServices.locationSource.areUpdatesStarted).toBe(false);
});
