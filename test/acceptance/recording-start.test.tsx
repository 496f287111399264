import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFix } from '../builders/buildFix';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices } from '../createTestServices';
import { doubleTapButton, pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';

const PERMITTED_ACCESS = { permission: 'always', isPrecise: true, areServicesEnabled: true };

function renderStart(testServices = createTestServices()) {
  return renderApp(testServices, { initialUrl: '/start' });
}

function renderStartWithAccess(changes = {}) {
  const testServices = createTestServices();
  testServices.locationSource.access = { ...PERMITTED_ACCESS, ...changes };
  return renderStart(testServices);
}

async function recordRideOnBiscuit(choices = {}) {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const { rideId } = await startTestRide({ horseId, ...choices }, testServices);
  await playSteadyTrack(testServices, { speedMps: 1.5, durationSec: 61 });
  await testServices.recorder.finishRide();
  return { testServices, horseId, rideId };
}

describe('choices', () => {
  test('returns from "Add new" with the new horse selected', async () => {
    const { getPathname } = await renderStart();

    await pressButton('Add new horse');
    await typeText('Name', 'Biscuit');
    await pressButton('Save');

    expect(getPathname()).toBe('/start');
    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });

  test('starts the ride with the horse of the last ride', async () => {
    const { testServices, horseId } = await recordRideOnBiscuit();
    await renderStart(testServices);

    await pressButton('Start');

    expect(testServices.recorder.status.getSnapshot().horseId).toBe(horseId);
  });

  test('preselects Indoor after an indoor ride', async () => {
    const { testServices } = await recordRideOnBiscuit({ isIndoor: true });

    await renderStart(testServices);

    expect(screen.getByRole('switch', { name: /Indoor arena/ })).toBeChecked();
  });

  test('preselects the choices of a ride recorded since the screen was last open', async () => {
    const testServices = createTestServices();
    await testServices.stable.addItem('horse', { name: 'Otto' });
    await renderStart(testServices);
    await pressByRole('radio', 'Otto');
    await pressButton('Start');
    await runOutsideUi(() => testServices.recorder.finishRide());

    await runOutsideUi(() => router.push('/start'));

    expect(screen.getByRole('radio', { name: 'Otto' })).toBeChecked();
  });

  test('clears a selected horse that is then deleted', async () => {
    const { testServices, horseId } = await recordRideOnBiscuit();
    await renderStart(testServices);
    await runOutsideUi(() => testServices.stable.deleteItem('horse', horseId));

    await pressButton('Start');

    expect(testServices.recorder.status.getSnapshot().horseId).toBeNull();
  });

  test('shows the goal from the last ride on the selected horse', async () => {
    const { testServices, rideId } = await recordRideOnBiscuit();
    await testServices.rides.updateRide(rideId, { nextRideGoal: 'Heels down' });

    await renderStart(testServices);

    expect(screen.getByText('Heels down')).toBeOnTheScreen();
  });
});

describe('GPS readiness', () => {
  test.each([
    [5, 'GPS ready'],
    [40, 'GPS weak · no need to wait'],
  ])('reports accuracyM=%d as "%s"', async (accuracyM, expectedLabel) => {
    const { locationSource } = await renderStartWithAccess();

    await runOutsideUi(() => locationSource.emitPosition(buildFix({ accuracyM })));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('goes back to searching when fixes stop', async () => {
    const { locationSource, clock } = await renderStartWithAccess();
    await runOutsideUi(() => locationSource.emitPosition(buildFix()));

    await runOutsideUi(() => clock.advanceTimeMs(11_000));

    expect(screen.getByText('Finding GPS · no need to wait')).toBeOnTheScreen();
  });

  test('starts before the first fix', async () => {
    const { getPathname } = await renderStartWithAccess();

    await pressButton('Start');

    expect(getPathname()).toBe('/recording');
  });
});

describe('location access', () => {
  test('asks for permission on Start, then starts updates', async () => {
    const { locationSource } = await renderStart();

    await pressButton('Start');

    expect(locationSource.areUpdatesStarted).toBe(true);
  });

  test('does not ask for permission for an indoor ride', async () => {
    const { locationSource } = await renderStart();
    await pressByRole('switch', /Indoor arena/);

    await pressButton('Start');

    expect(locationSource.access.permission).toBe('undetermined');
  });

  test('records time only, with a banner, when permission is refused', async () => {
    const { locationSource, getPathname } = await renderStart();
    locationSource.permissionAnswer = 'denied';

    await pressButton('Start');

    expect(getPathname()).toBe('/recording');
    expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
  });

  test('starts when the permission request rejects', async () => {
    const { locationSource, getPathname } = await renderStart();
    locationSource.requestAccess = () => Promise.reject(new Error('No activity'));

    await pressButton('Start');

    expect(getPathname()).toBe('/recording');
  });

  test.each([
    [{ permission: 'denied' }, 'Location isn’t allowed', 'app'],
    [{ isPrecise: false }, 'Precise location is off', 'app'],
    [{ areServicesEnabled: false }, 'Location services are off', 'location'],
  ])('leads from the banner for %j to the phone’s settings', async (access, expectedTitle, expectedPage) => {
    const { systemSettings } = await renderStartWithAccess(access);

    await pressButton('Open phone settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(systemSettings.openedPages).toEqual([expectedPage]);
  });

  test('removes the banner on return from the phone’s settings', async () => {
    const { locationSource, appLifecycle } = await renderStartWithAccess({ permission: 'denied' });
    await runOutsideUi(() => appLifecycle.setState('background'));
    locationSource.access = PERMITTED_ACCESS;

    await runOutsideUi(() => appLifecycle.setState('active'));

    expect(screen.queryByText('Location isn’t allowed')).toBeNull();
  });
});

describe('Start', () => {
  test('runs once on a double tap', async () => {
    const { haptics } = await renderStart();

    await doubleTapButton('Start');

    expect(haptics.playedFeedback).toEqual(['success']);
  });

  test('shows a failure to store the ride', async () => {
    const { sqliteDriver } = await renderStart();
    sqliteDriver.failAllWrites();

    await pressButton('Start');

    expect(screen.getByText(/The ride couldn’t start/)).toBeOnTheScreen();
  });

  test('leads to the ride that is already open', async () => {
    const { getPathname } = await renderStart(await startTestRide());

    expect(getPathname()).toBe('/recording');
  });

  test('does not stack a second recording screen on the first', async () => {
    const { getPathname } = await renderApp(await startTestRide());
    await runOutsideUi(() => router.push('/start'));

    await pressButton(/^Back/);

    expect(getPathname()).toBe('/');
  });
});
