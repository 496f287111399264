import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

const STANDARD_THRESHOLDS = { haltMaxSpeedMps: 0.5, walkMaxSpeedMps: 2.2, trotMaxSpeedMps: 4.2 };

function renderSettings(phone = createTestServices()) {
  return renderApp(phone, { initialUrl: '/settings' });
}

async function renderGaitSpeeds(changes = {}) {
  const phone = createTestServices();
  await phone.settings.updateSettings({ distanceUnit: 'km', ...changes });
  const app = await renderSettings(phone);
  await pressButton(/Gait speeds/);
  return { ...app, getThresholds: async () => (await phone.settings.getSettings()).thresholds };
}

describe('units', () => {
  test('default to those of the phone', async () => {
    const phone = createTestServices();
    Object.assign(phone.localeSource.preferences, { distanceUnit: 'mi', temperatureUnit: 'fahrenheit' });

    await renderSettings(phone);

    expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  });

  test('miles change speeds to mph and leave the temperature unit', async () => {
    await renderSettings();

    await pressByRole('radio', 'mi');

    expect(screen.getByText(/Canter from 9\.4\smph/)).toBeVisible();
    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  });

  test('the temperature unit is stored', async () => {
    const { settings } = await renderSettings();

    await pressByRole('radio', '°F');

    expect((await settings.getSettings()).temperatureUnit).toBe('fahrenheit');
  });

  test('a failed save is shown', async () => {
    const { sqliteDriver } = await renderSettings();
    sqliteDriver.failAllWrites();

    await pressByRole('radio', '°F');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('gait speeds', () => {
  test.each(['2,7', '2.7', ' 2.70 '])('"%s" km/h is stored as 0.75 m/s', async (text) => {
    const { getThresholds } = await renderGaitSpeeds();

    await typeText('Walk from', text);
    await pressButton('Save');

    expect(await getThresholds()).toEqual({ ...STANDARD_THRESHOLDS, haltMaxSpeedMps: 0.75 });
  });

  test('saving in mph changes only the edited threshold', async () => {
    const { getThresholds } = await renderGaitSpeeds({ distanceUnit: 'mi' });

    await typeText('Canter from', '10');
    await pressButton('Save');

    expect(await getThresholds()).toEqual({
      ...STANDARD_THRESHOLDS,
      trotMaxSpeedMps: expect.closeTo(4.4704, 6),
    });
  });

  test.each([
    ['km', 'Walk from', '0.3', 'Enter a speed from 0.4 to 36 km/h.'],
    ['km', 'Canter from', '36.1', 'Enter a speed from 0.4 to 36 km/h.'],
    ['mi', 'Canter from', '22.4', 'Enter a speed from 0.3 to 22.3 mph.'],
    ['km', 'Trot from', '', 'Enter a speed from 0.4 to 36 km/h.'],
    ['km', 'Trot from', 'fast', 'Enter a speed from 0.4 to 36 km/h.'],
    ['km', 'Trot from', '1.8', 'Trot must start at a higher speed than walk.'],
    ['km', 'Trot from', '16', 'Canter must start at a higher speed than trot.'],
  ])('in %s, %s "%s" is refused with "%s"', async (distanceUnit, label, text, expectedMessage) => {
    const { getThresholds } = await renderGaitSpeeds({ distanceUnit });

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await getThresholds()).toEqual(STANDARD_THRESHOLDS);
  });

  test('an order error clears when the neighboring speed is corrected', async () => {
    await renderGaitSpeeds();
    await typeText('Trot from', '16');
    await pressButton('Save');

    await typeText('Trot from', '9');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reset restores the exact standard speeds, also in mph', async () => {
    const { getThresholds } = await renderGaitSpeeds({
      distanceUnit: 'mi',
      thresholds: { haltMaxSpeedMps: 0.49, walkMaxSpeedMps: 1.8, trotMaxSpeedMps: 3.5 },
    });

    await pressButton('Reset to standard speeds');
    await pressButton('Save');

    expect(await getThresholds()).toEqual(STANDARD_THRESHOLDS);
  });

  test('leaving after a reset asks first', async () => {
    await renderGaitSpeeds({ thresholds: { ...STANDARD_THRESHOLDS, trotMaxSpeedMps: 5 } });
    await pressButton('Reset to standard speeds');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('Settings shows the saved speed', async () => {
    await renderGaitSpeeds();

    await typeText('Canter from', '14');
    await pressButton('Save');

    expect(screen.getByText(/Canter from 14\.0\skm\/h/)).toBeVisible();
  });

  test('a failed save keeps what was typed', async () => {
    const { sqliteDriver } = await renderGaitSpeeds();
    sqliteDriver.failAllWrites();

    await typeText('Canter from', '14');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Canter from')).toHaveDisplayValue('14');
  });
});

test('the privacy page lists what can leave the phone', async () => {
  await renderSettings();

  await pressButton('Your privacy');

  expect(screen.getByText('Map requests')).toBeVisible();
});

test('About shows the version and credits the climate data', async () => {
  await renderSettings();

  await pressButton(/About/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  expect(screen.getByText(/Climatic Research Unit/)).toBeVisible();
});
