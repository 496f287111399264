import { screen } from '@testing-library/react-native';

import { insertTestRide } from '../builders/buildRide';
import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices, TEST_START_TIMESTAMP_MS } from '../createTestServices';
import { pressButton, pressByRole, renderApp } from '../renderApp';
import { stepHandle } from '../screenReader';

// The default ride is detected as 1:03 of walk, 1:00 of trot and 0:57 of canter.
const PONY_LEGS = [
  { speedMps: 1.2, durationSec: 60 },
  { speedMps: 3.6, durationSec: 60 },
  { speedMps: 1.2, durationSec: 60 },
  { speedMps: 3.6, durationSec: 60 },
];
const FINAL_HALT_LEGS = [
  { speedMps: 3, durationSec: 600 },
  { speedMps: 0, durationSec: 1200 },
];

async function openRide(rideOptions = {}, subpath = '') {
  const testServices = createTestServices();
  const horseId = await testServices.stable.addItem('horse', { name: 'Biscuit' });
  const rideId = await insertTestRide(testServices, { horseId, ...rideOptions });
  const app = await renderApp(testServices, { initialUrl: `/ride/${rideId}${subpath}` });
  return { ...app, horseId, rideId, getTotals: async () => (await app.rides.getRide(rideId)).totals };
}

async function openEditor(rideOptions = {}, modeLabel = 'Relabel') {
  const app = await openRide(rideOptions);
  await pressButton('Edit gaits');
  await pressByRole('radio', modeLabel);
  return app;
}

describe('Relabel', () => {
  test('steps to the next segment', async () => {
    await openEditor();

    await pressButton('Next part');

    expect(screen.getByText('Trot · 1:00')).toBeOnTheScreen();
    expect(screen.getByText('Part 2 of 3 · 10.8 km/h')).toBeOnTheScreen();
  });

  test('shows a saved relabel on the ride', async () => {
    await openEditor();

    await pressButton('Next part');
    await pressByRole('radio', 'Canter');
    await pressButton('Save');

    expect(screen.getByRole('group', { name: /^Canter, .*1:57, 65%$/ })).toBeOnTheScreen();
  });

  test('merges equal neighbors', async () => {
    await openEditor();

    await pressByRole('radio', 'Trot');
    await pressButton('Next part');

    expect(screen.getByText(/^Part 2 of 2/)).toBeOnTheScreen();
  });

  test('relabels a range that is set with the handles', async () => {
    const { getTotals } = await openEditor();

    await stepHandle('Start', 10);
    await pressButton('End earlier');
    await pressByRole('radio', 'Halt');
    await pressButton('Save');

    expect((await getTotals()).durationSecByGait).toMatchObject({ halt: 52, walk: 11 });
  });

  test('relabels time without GPS', async () => {
    const leg = { speedMps: 1.5, durationSec: 60 };
    const { getTotals } = await openEditor({ legs: [leg, { ...leg, hasSignal: false }, leg] });

    await pressButton('Next part');
    await pressByRole('radio', 'Trot');
    await pressButton('Save');

    expect((await getTotals()).durationSecByGait).toMatchObject({ trot: 61, unknown: 0 });
  });

  test('relabels an indoor ride', async () => {
    const { getTotals } = await openEditor({ isIndoor: true });

    await pressByRole('radio', 'Trot');
    await pressButton('Save');

    expect((await getTotals()).durationSecByGait.trot).toBe(180);
  });

  test('undoes the last relabel only', async () => {
    await openEditor();
    await pressByRole('radio', 'Halt');
    await pressByRole('radio', 'Canter');

    await pressButton('Undo');

    expect(screen.getByText('Halt · 1:03')).toBeOnTheScreen();
  });

  test('resets saved edits to the detected ride', async () => {
    const range = {
      startTimestampMs: TEST_START_TIMESTAMP_MS,
      endTimestampMs: TEST_START_TIMESTAMP_MS + 90_000,
    };
    const { getTotals } = await openEditor({
      inputs: { trimRange: range, relabels: [{ ...range, gait: 'halt' }] },
    });

    await pressButton('Reset to detected');
    await pressButton('Reset');
    await pressButton('Save');

    expect((await getTotals()).durationSecByGait).toEqual({
      halt: 0,
      walk: 63,
      trot: 60,
      canter: 57,
      unknown: 0,
    });
  });
});

describe('Speeds', () => {
  test('updates the totals as a threshold moves', async () => {
    await openEditor({ legs: [{ speedMps: 2.1, durationSec: 120 }] }, 'Speeds');

    await stepHandle('Trot from', -4);

    expect(screen.getByRole('group', { name: 'Trot, 2:00' })).toBeOnTheScreen();
  });

  test('keeps the gait of a button press', async () => {
    const buttonPresses = [{ timestampMs: TEST_START_TIMESTAMP_MS + 90_000, button: 'walk' }];
    await openEditor({ legs: [{ speedMps: 2.1, durationSec: 120 }], inputs: { buttonPresses } }, 'Speeds');

    await stepHandle('Trot from', -4);

    expect(screen.getByRole('group', { name: 'Walk, 0:30' })).toBeOnTheScreen();
  });

  test('keeps a relabel', async () => {
    await openEditor({ legs: [{ speedMps: 2.1, durationSec: 120 }] });
    await pressByRole('radio', 'Canter');
    await pressByRole('radio', 'Speeds');

    await stepHandle('Trot from', -4);

    expect(screen.getByRole('group', { name: 'Canter, 2:00' })).toBeOnTheScreen();
  });

  test('uses remembered speeds on the horse’s next ride', async () => {
    const app = await openEditor({}, 'Speeds');
    await stepHandle('Trot from', -4);
    await pressByRole('switch', /Remember for Biscuit/);
    await pressButton('Save');
    app.unmount();
    jest.useRealTimers();

    const nextRide = await startTestRide({ horseId: app.horseId }, createTestServices(app.adapters));
    await playSteadyTrack(nextRide, { speedMps: 2.1, durationSec: 20 });

    expect(nextRide.recorder.status.getSnapshot().gait).toBe('trot');
  });

  test('leaves the horse’s speeds alone unless asked', async () => {
    const { stable } = await openEditor({}, 'Speeds');

    await pressButton('Start trot at a lower speed');
    await pressButton('Save');

    expect((await stable.getStable()).horses[0].thresholds).toBeNull();
  });

  test('is not offered for a ride without a track', async () => {
    await openEditor({ isIndoor: true });

    expect(screen.queryByRole('radio', { name: 'Speeds' })).toBeNull();
  });
});

describe('Learn from your corrections', () => {
  async function openSuggestion() {
    const app = await openEditor({ legs: PONY_LEGS });
    await pressButton('Next part');
    await pressByRole('radio', 'Canter');
    await pressButton('Learn from your corrections');
    return app;
  }

  test('shows what would change', async () => {
    await openSuggestion();

    expect(screen.getByRole('group', { name: 'Canter time: now 1:00, then 1:57' })).toBeOnTheScreen();
  });

  test('corrects the rest of the ride', async () => {
    const { getTotals } = await openSuggestion();

    await pressButton('Use these speeds');
    await pressButton('Save');

    expect((await getTotals()).durationSecByGait).toMatchObject({ trot: 0, canter: 117 });
  });
});

describe('Trim', () => {
  test('trims both ends', async () => {
    await openEditor({}, 'Trim');

    await stepHandle('Start', 3);
    await stepHandle('End', -3);
    await pressButton('Save');

    expect(screen.getByRole('group', { name: 'Ride time, 2 min' })).toBeOnTheScreen();
  });

  test('leaves at least a minute', async () => {
    const { getTotals } = await openEditor({ isIndoor: true }, 'Trim');

    await stepHandle('End', -20);
    await pressButton('Save');

    expect((await getTotals()).rideDurationSec).toBe(60);
  });

  test('steps over a pause', async () => {
    const pauses = [
      { startTimestampMs: TEST_START_TIMESTAMP_MS + 5000, endTimestampMs: TEST_START_TIMESTAMP_MS + 65_000 },
    ];
    const { getTotals } = await openEditor({ inputs: { pauses } }, 'Trim');

    await pressButton('Start later');
    await pressButton('Save');

    expect((await getTotals()).rideDurationSec).toBe(110);
  });

  test('brings back a saved trim', async () => {
    const { getTotals } = await openEditor({}, 'Trim');
    await stepHandle('End', -6);
    await pressButton('Save');

    await pressButton('Edit gaits');
    await pressByRole('radio', 'Trim');
    await pressButton('Keep it all');
    await pressButton('Save');

    expect((await getTotals()).rideDurationSec).toBe(180);
  });

  test('applies the suggestion from the summary', async () => {
    const { getTotals } = await openRide({ legs: FINAL_HALT_LEGS }, '/summary');

    await pressButton('Trim the last 20 min');
    await pressButton('Save');

    expect((await getTotals()).rideDurationSec).toBe(603);
    expect(screen.queryByText('Forgot to stop?')).toBeNull();
  });

  test('does not repeat a dismissed suggestion on the ride', async () => {
    await openRide({ legs: FINAL_HALT_LEGS }, '/summary');

    await pressButton('Dismiss');
    await pressButton('Close');

    expect(screen.getByRole('group', { name: 'Ride time, 30 min' })).toBeOnTheScreen();
    expect(screen.queryByText('Forgot to stop?')).toBeNull();
  });

  test('opens from Edit ride', async () => {
    await openRide({}, '/edit');

    await pressButton(/^Trim/);

    expect(screen.getByRole('radio', { name: 'Trim' })).toBeChecked();
  });
});

describe('leaving', () => {
  test('drops the edits after a confirmed Cancel', async () => {
    const { getTotals } = await openEditor();
    await pressByRole('radio', 'Canter');

    await pressButton('Cancel');
    await pressButton('Discard changes');

    expect((await getTotals()).durationSecByGait.walk).toBe(63);
  });

  test('keeps the edits after a failed save', async () => {
    const { sqliteDriver } = await openEditor();
    await pressByRole('radio', 'Canter');
    sqliteDriver.failAllWrites();

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Canter · 1:03')).toBeOnTheScreen();
  });
});
