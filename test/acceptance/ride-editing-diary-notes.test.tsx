import { screen } from '@testing-library/react-native';

import { insertTestRide } from '../builders/buildRide';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';
import { renderRide } from '../renderRide';

async function renderSummary() {
  const testServices = createTestServices();
  const rideId = await insertTestRide(testServices, { id: 'ride-1' });
  return { ...(await renderApp(testServices, { initialUrl: `/ride/${rideId}/summary` })), rideId };
}

describe('the summary', () => {
  test('leads to the ride with nothing filled in', async () => {
    const { getPathname } = await renderSummary();

    await pressButton('Done');

    expect(getPathname()).toBe('/ride/ride-1');
  });

  test('puts the rating, the notes and the goal on the ride', async () => {
    await renderSummary();

    await pressByRole('radio', '4 stars');
    await typeText('Notes', 'Relaxed along the ridge.');
    await typeText('Work on next time', 'Look up.');
    await pressButton('Done');

    expect(screen.getByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
    expect(screen.getByText('Relaxed along the ridge.')).toBeOnTheScreen();
    expect(screen.getByText('Look up.')).toBeOnTheScreen();
  });

  test('puts the goal on the next Start screen', async () => {
    await renderSummary();
    await typeText('Work on next time', 'Look up.');
    await pressButton('Done');

    await pressButton('Back');
    await pressButton('Start ride');

    expect(screen.getByText('Look up.')).toBeOnTheScreen();
  });
});

describe('typed notes', () => {
  test('are stored when the rider leaves without Done', async () => {
    const { rides, rideId } = await renderRide();
    await pressButton('Add notes');
    await typeText('Notes', 'Spooked at the ford');

    await pressButton('Back');

    expect(await rides.getRide(rideId)).toMatchObject({ notes: 'Spooked at the ford' });
  });

  test('are stored when the app goes to the background', async () => {
    const { appLifecycle, rides, rideId } = await renderSummary();
    await typeText('Notes', 'Spooked at the ford');

    await runOutsideUi(() => appLifecycle.setState('background'));

    expect(await rides.getRide(rideId)).toMatchObject({ notes: 'Spooked at the ford' });
  });

  test('keep a trailing space through a save', async () => {
    const { clock } = await renderSummary();
    await typeText('Notes', 'Spooked at ');

    await runOutsideUi(() => clock.advanceTimeMs(1000));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/^Spooked at $/, {
      normalizer: (text) => text,
    });
  });
});

describe('after a failed save', () => {
  async function failToSaveNotes() {
    const app = await renderSummary();
    app.sqliteDriver.failAllWrites();
    await typeText('Notes', 'Spooked at the ford');
    await pressButton('Done');
    return app;
  }

  test('the summary stays open and says so', async () => {
    await failToSaveNotes();

    expect(screen.getByText(/Your notes aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Spooked at the ford');
  });

  test('the ride shows the unsaved notes', async () => {
    await failToSaveNotes();

    await pressButton('Close');

    expect(screen.getByText('Spooked at the ford')).toBeOnTheScreen();
  });

  test('"Try again" on the ride stores them', async () => {
    const { rides, rideId, sqliteDriver } = await failToSaveNotes();
    await pressButton('Close');
    sqliteDriver.stopFailing();

    await pressButton('Try again');

    expect(await rides.getRide(rideId)).toMatchObject({ notes: 'Spooked at the ford' });
  });
});
