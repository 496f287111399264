import { screen } from '@testing-library/react-native';

import { playSteadyTrack, startTestRide } from '../builders/startTestRide';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';
import { renderRide } from '../renderRide';

const TYPICAL_WEATHER = {
  timestampMs: 1_812_531_600_000,
  temperatureC: 14,
  humidityPercent: 80,
  windSpeedMps: 5,
  condition: 'Clouds',
  description: 'cloudy',
  origin: 'typical',
} as const;

async function recordAndOpenRide(weatherBehavior) {
  const testServices = createTestServices();
  testServices.weatherSource.behavior = weatherBehavior;
  await startTestRide({}, testServices);
  await playSteadyTrack(testServices, { speedMps: 1.5, durationSec: 120 });
  await renderApp(testServices, { initialUrl: '/recording' });
  await pressButton('Finish');
  await pressButton('Save ride');
  await pressButton('Done');
}

test('saves a ride with "Weather unavailable" when the source fails', async () => {
  await recordAndOpenRide('reject');

  expect(screen.getByLabelText('Ride time, 2 min')).toBeOnTheScreen();
  expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
});

test('shows the weather that the source returned during the ride', async () => {
  await recordAndOpenRide('resolve');

  expect(screen.getByLabelText('Clouds, 18 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind, 11 km/h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity, 64 %')).toBeOnTheScreen();
});

test('labels a climate average as typical for the month', async () => {
  await renderRide({ weather: TYPICAL_WEATHER });

  expect(screen.getByText('Typical for June')).toBeOnTheScreen();
});

describe('a correction', () => {
  async function saveCorrection(temperatureText) {
    await renderRide({ weather: TYPICAL_WEATHER });
    await pressButton('Edit weather');
    await pressByRole('radio', 'Snow');
    await typeText('Temperature', temperatureText);
    await pressButton('Save');
  }

  test('replaces the values', async () => {
    await saveCorrection('-2');

    expect(screen.getByLabelText('Snow, -2 °C')).toBeOnTheScreen();
  });

  test('removes the "Typical" label', async () => {
    await saveCorrection('-2');

    expect(screen.queryByText('Typical for June')).toBeNull();
  });

  test('is refused with an impossible temperature', async () => {
    await saveCorrection('140');

    expect(screen.getByText('Enter a temperature from -60 to 60.')).toBeOnTheScreen();
  });

  test('adds weather to a ride without any', async () => {
    await renderRide();

    await pressButton('Add weather');
    await typeText('Temperature', '21');
    await typeText('Wind', '0');
    await typeText('Humidity', '40');
    await pressButton('Save');

    expect(screen.getByLabelText('Clear, 21 °C')).toBeOnTheScreen();
  });

  test('needs no wind and no humidity', async () => {
    await renderRide();

    await pressButton('Add weather');
    await typeText('Temperature', '21');
    await pressButton('Save');

    expect(screen.getByLabelText('Clear, 21 °C')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Wind|Humidity),/)).toBeNull();
  });
});
