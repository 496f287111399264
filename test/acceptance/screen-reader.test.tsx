import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { pressButton, pressByRole, renderApp, runOutsideUi, typeText } from '../renderApp';
import { renderRide } from '../renderRide';
import { performAction, stepHandle } from '../screenReader';

// Queries by role and label skip every element that is hidden from screen readers. No test here holds or drags.

describe('recording', () => {
  test('records a ride from a fresh install', async () => {
    const app = await renderApp();
    await pressButton('Start ride');
    await pressButton('Add new horse');
    await typeText('Name', 'Biscuit');
    await pressButton('Save');
    await pressButton('Start');

    await runOutsideUi(() => playSteadyTrack(app, { speedMps: 1.5, durationSec: 60 }));
    await pressByRole('radio', 'Canter');
    await runOutsideUi(() => playSteadyTrack(app, { speedMps: 1.5, durationSec: 60 }));
    await pressButton('Finish');
    await pressButton('Save ride');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /^Canter, .*1:00, 50%$/ })).toBeOnTheScreen();
  });

  test('releases the touch lock with the activate action', async () => {
    await renderApp(await startTestRide());
    await pressButton('Lock the screen');

    await performAction('button', 'Unlock the screen', 'activate');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('announces a sheet by its title', async () => {
    const ride = await startTestRide();
    await playSteadyTrack(ride, { speedMps: 1.5, durationSec: 90 });
    await renderApp(ride);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButton('Finish');

    expect(announce).toHaveBeenCalledWith('Finish this ride?');
  });

  test('hides the screen behind a sheet', async () => {
    await renderApp(await startTestRide());

    await pressButton('Finish');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });
});

// The default ride is detected as 1:03 of walk, 1:00 of trot and 0:57 of canter.
describe('editing', () => {
  test('relabels a range that is set by adjusting a handle', async () => {
    await renderRide();
    await pressButton('Edit gaits');

    await stepHandle('Start', 3);
    await pressByRole('radio', 'Halt');
    await pressButton('Save');

    expect(screen.getByRole('group', { name: /^Halt, .*1:00, 33%$/ })).toBeOnTheScreen();
  });

  test('trims a ride by adjusting a handle', async () => {
    const { rides, rideId } = await renderRide();
    await pressButton('Edit gaits');
    await pressByRole('radio', 'Trim');

    await stepHandle('End', -2);
    await pressButton('Save');

    expect((await rides.getRide(rideId)).totals.rideDurationSec).toBe(160);
  });

  test('reads the new value of an adjusted gait speed', async () => {
    await renderRide();
    await pressButton('Edit gaits');
    await pressByRole('radio', 'Speeds');

    await stepHandle('Trot from', 1);

    expect(screen.getByRole('adjustable', { name: 'Trot from' })).toHaveAccessibilityValue({
      text: '8.0 km/h',
    });
  });

  test('reads the gait at the timeline cursor', async () => {
    await renderRide();

    await stepHandle('Position in the ride', 2);

    expect(screen.getByRole('adjustable', { name: 'Position in the ride' })).toHaveAccessibilityValue({
      text: /Trot/,
    });
  });
});
