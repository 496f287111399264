import { fireEvent, screen } from '@testing-library/react-native';

import { GAITS } from '@/domain/gait/gait';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { flushUpdates, pressButton, pressByRole, renderApp, runOutsideUi } from '../renderApp';

async function renderRecording(choices = {}, options = {}) {
  const ride = await startTestRide(choices);
  const app = await renderApp(ride, options);
  return {
    ...app,
    rideId: ride.rideId,
    playLeg: (leg) => runOutsideUi(() => playSteadyTrack(app, leg)),
    advanceSeconds: (durationSec) => runOutsideUi(() => app.clock.advanceTimeMs(durationSec * 1000)),
  };
}

describe('gaits', () => {
  test('starts in Walk and Auto', async () => {
    await renderRecording();

    expect(screen.getByLabelText('Current gait, Walk, Auto')).toBeOnTheScreen();
  });

  test('orders the buttons Walk, Trot, Canter, Halt', async () => {
    await renderRecording();

    const labels = screen.getAllByRole('radio').map((button) => button.props.accessibilityLabel);

    expect(labels).toEqual(['Walk', 'Trot', 'Canter', 'Halt']);
  });

  test('shows Trot once the speed has held', async () => {
    const { playLeg } = await renderRecording();

    await playLeg({ speedMps: 1.5, durationSec: 20 });
    await playLeg({ speedMps: 3, durationSec: 7 });

    expect(screen.getByLabelText('Current gait, Trot, Auto')).toBeOnTheScreen();
  });

  test('saves Walk, then Trot from 3 s after the speed changed', async () => {
    const { playLeg, rides, rideId } = await renderRecording();
    await playLeg({ speedMps: 1.5, durationSec: 20 });
    await playLeg({ speedMps: 3, durationSec: 45 });

    await pressButton('Finish');
    await pressButton('Save ride');

    const { segments } = (await rides.getRideTrack(rideId)).analysis;
    expect(
      segments.map((segment) => [segment.gait, segment.startTimestampMs - TEST_START_TIMESTAMP_MS]),
    ).toEqual([
      ['walk', 0],
      ['trot', 23_000],
    ]);
  });

  test('stores points as manual canter from Canter until Auto', async () => {
    const { playLeg, advanceSeconds, context } = await renderRecording();
    await pressByRole('radio', 'Canter');
    await playLeg({ speedMps: 1, durationSec: 3 });
    await advanceSeconds(0.5);
    await pressButton('Back to Auto');
    await playLeg({ speedMps: 1, durationSec: 2 });

    const rows = await context.database
      .selectFrom('trackPoints')
      .selectAll()
      .orderBy('timestampMs')
      .execute();

    expect(rows.map((row) => [GAITS[row.gaitCode], row.isManual])).toEqual([
      ['canter', 1],
      ['canter', 1],
      ['canter', 1],
      ['walk', 0],
      ['walk', 0],
    ]);
  });

  test('says "Indoor" until a gait is pressed', async () => {
    await renderRecording({ isIndoor: true });
    expect(screen.getByLabelText(/^Current gait, Indoor/)).toBeOnTheScreen();

    await pressByRole('radio', 'Trot');

    expect(screen.getByLabelText('Current gait, Trot, Set by you')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test('shows time, distance and speed', async () => {
    const { playLeg } = await renderRecording();

    await playLeg({ speedMps: 3, durationSec: 71 });

    expect(screen.getByLabelText('Ride time, 1:11')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 0.21 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed, 10.8 km/h')).toBeOnTheScreen();
  });

  test('counts time without fixes', async () => {
    const { advanceSeconds } = await renderRecording({ isIndoor: true });

    await advanceSeconds(75);

    expect(screen.getByLabelText('Ride time, 1:15')).toBeOnTheScreen();
  });

  test('shows no map and no distance indoors', async () => {
    await renderRecording({ isIndoor: true });

    expect(screen.queryByRole('img')).toBeNull();
    expect(screen.queryByLabelText(/^Distance/)).toBeNull();
  });

  test('leaves paused time out', async () => {
    const { advanceSeconds } = await renderRecording();
    await advanceSeconds(10);

    await pressButton('Pause');
    await advanceSeconds(30);
    await pressButton('Resume');
    await advanceSeconds(5);

    expect(screen.getByLabelText('Ride time, 0:15')).toBeOnTheScreen();
  });

  test('says "Paused" in the gait panel', async () => {
    await renderRecording();

    await pressButton('Pause');

    expect(screen.getByLabelText('Current gait, Paused')).toBeOnTheScreen();
  });

  test('reports lost GPS', async () => {
    const { playLeg, advanceSeconds } = await renderRecording();
    await playLeg({ speedMps: 1.5, durationSec: 5 });

    await advanceSeconds(11);

    expect(screen.getByText('GPS lost')).toBeOnTheScreen();
  });

  test('does not render fixes in the background', async () => {
    const { playLeg, appLifecycle } = await renderRecording();
    await runOutsideUi(() => appLifecycle.setState('background'));

    await playLeg({ speedMps: 1.5, durationSec: 30 });

    expect(screen.getByLabelText('Ride time, 0:00')).toBeOnTheScreen();
  });

  test('catches up on return to the foreground', async () => {
    const { playLeg, appLifecycle } = await renderRecording();
    await runOutsideUi(() => appLifecycle.setState('background'));
    await playLeg({ speedMps: 1.5, durationSec: 30 });

    await runOutsideUi(() => appLifecycle.setState('active'));

    expect(screen.getByLabelText('Ride time, 0:30')).toBeOnTheScreen();
  });

  test('shows a banner until a failed write succeeds', async () => {
    const { playLeg, sqliteDriver } = await renderRecording();
    sqliteDriver.failAllWrites();
    await playLeg({ speedMps: 1.5, durationSec: 2 });
    expect(screen.getByText('Your ride isn’t being saved')).toBeOnTheScreen();

    sqliteDriver.stopFailing();
    await playLeg({ speedMps: 1.5, durationSec: 1 });

    expect(screen.queryByText('Your ride isn’t being saved')).toBeNull();
  });
});

describe('Finish', () => {
  test('opens the saved ride after confirmation', async () => {
    const { advanceSeconds, getPathname, rideId } = await renderRecording();
    await advanceSeconds(60);

    await pressButton('Finish');
    await pressButton('Save ride');

    expect(getPathname()).toBe(`/ride/${rideId}/summary`);
  });

  test('continues on "Keep riding"', async () => {
    const { advanceSeconds, recorder } = await renderRecording();
    await advanceSeconds(60);

    await pressButton('Finish');
    await pressButton('Keep riding');

    expect(recorder.status.getSnapshot().phase).toBe('recording');
  });

  test('discards a ride under 60 s', async () => {
    const { advanceSeconds, getPathname, context } = await renderRecording();
    await advanceSeconds(59);

    await pressButton('Finish');
    await pressButton('Discard');

    expect(getPathname()).toBe('/');
    expect(await context.database.selectFrom('rides').selectAll().execute()).toEqual([]);
  });

  test('replaces Discard with Save when the ride reaches 60 s', async () => {
    const { advanceSeconds } = await renderRecording();
    await pressButton('Finish');

    await advanceSeconds(60);

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Save ride' })).toBeOnTheScreen();
  });

  test('keeps the ride open when saving fails', async () => {
    const { advanceSeconds, sqliteDriver, recorder } = await renderRecording();
    await advanceSeconds(60);
    sqliteDriver.failAllWrites();

    await pressButton('Finish');
    await pressButton('Save ride');

    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect(recorder.status.getSnapshot().phase).toBe('recording');
  });

  test('opens a ride that was finished from outside the screen', async () => {
    const { recorder, getPathname, rideId } = await renderRecording();

    await runOutsideUi(() => recorder.finishRide());

    expect(getPathname()).toBe(`/ride/${rideId}/summary`);
  });

  test('confirms gait, pause and finish with haptics', async () => {
    const { advanceSeconds, haptics } = await renderRecording();
    await advanceSeconds(60);

    await pressByRole('radio', 'Trot');
    await pressButton('Pause');
    await pressButton('Finish');
    await pressButton('Save ride');

    expect(haptics.playedFeedback).toEqual(['selection', 'impact', 'success']);
  });
});

describe('touch lock', () => {
  test('leaves Unlock as the only enabled control', async () => {
    await renderRecording();

    await pressButton('Lock the screen');

    const enabledControls = screen.getAllByRole(/button|radio/, { disabled: false });
    expect(enabledControls.map((control) => control.props.accessibilityLabel)).toEqual(['Unlock the screen']);
  });

  test('stays locked after a tap', async () => {
    await renderRecording();
    await pressButton('Lock the screen');

    await pressButton('Unlock the screen');

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test.each(['longPress', 'accessibilityAction'])('unlocks on %s', async (eventName) => {
    await renderRecording();
    await pressButton('Lock the screen');

    fireEvent(screen.getByRole('button', { name: 'Unlock the screen' }), eventName);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('leaving the screen', () => {
  test.each(['Rides', 'Lessons', 'Stats', 'Settings'])(
    'returns to the ride from the %s tab',
    async (name) => {
      const { getPathname } = await renderRecording();
      await pressButton(/^Back/);
      await pressByRole('tab', name);

      await pressButton('Return to your ride, Recording');

      expect(getPathname()).toBe('/recording');
    },
  );

  test('goes to the Rides tab when no ride is open', async () => {
    const { getPathname } = await renderApp(createTestServices(), { initialUrl: '/recording' });

    expect(getPathname()).toBe('/');
  });
});
