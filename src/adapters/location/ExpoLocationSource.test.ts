import * as Location from 'expo-location';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { ExpoLocationSource } from './ExpoLocationSource';

jest.mock('expo-location', () => {
  const { Accuracy, ActivityType, PermissionStatus } = jest.requireActual('expo-location');
  return {
    Accuracy,
    ActivityType,
    PermissionStatus,
    getBackgroundPermissionsAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    requestBackgroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
  };
});

const library = jest.mocked(Location);

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

function createSource({ foreground = GRANTED, background = UNDETERMINED, areServicesEnabled = true } = {}) {
  jest.resetAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  library.getBackgroundPermissionsAsync.mockResolvedValue(background);
  library.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  library.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
  const appLifecycle = new FakeAppLifecycle();
  return { source: new ExpoLocationSource(appLifecycle), appLifecycle };
}

describe('getAccess', () => {
  test.each([
    ['undetermined', UNDETERMINED, UNDETERMINED],
    ['denied', DENIED, DENIED],
    ['whileInUse', GRANTED, DENIED],
    ['always', GRANTED, GRANTED],
  ])('reports the permission %s', async (permission, foreground, background) => {
    const { source } = createSource({ foreground, background });

    expect(await source.getAccess()).toEqual({ permission, isPrecise: true, areServicesEnabled: true });
  });

  test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
    'reports %j as approximate',
    async (details) => {
      const { source } = createSource({ foreground: { ...GRANTED, ...details } });

      expect((await source.getAccess()).isPrecise).toBe(false);
    },
  );

  test('reports disabled location services', async () => {
    const { source } = createSource({ areServicesEnabled: false });

    expect((await source.getAccess()).areServicesEnabled).toBe(false);
  });
});

describe('requestAccess', () => {
  test('requests background permission after while-in-use is granted', async () => {
    const { source } = createSource({ foreground: UNDETERMINED });

    await source.requestAccess();

    expect(library.requestBackgroundPermissionsAsync.mock.calls).toEqual([[]]);
  });

  test('skips background permission after while-in-use is refused', async () => {
    const { source } = createSource({ foreground: UNDETERMINED });
    library.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    await source.requestAccess();

    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('requests nothing when while-in-use is already granted', async () => {
    const { source } = createSource({ foreground: GRANTED });

    await source.requestAccess();

    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('requests only while-in-use after a one-time permission expired', async () => {
    const { source } = createSource({ foreground: { ...DENIED, canAskAgain: true }, background: DENIED });

    await source.requestAccess();

    expect(library.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('resolves only after the app is active again', async () => {
    const { source, appLifecycle } = createSource({ foreground: UNDETERMINED });
    library.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      appLifecycle.setState('background');
      setTimeout(() => appLifecycle.setState('active'), 0);
    });

    await source.requestAccess();

    expect(appLifecycle.getState()).toBe('active');
  });
});

describe('startUpdates', () => {
  test('starts the task at 1 Hz with a foreground service and no automatic pause', async () => {
    const { source } = createSource();

    await source.startUpdates();

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith('ride-location', {
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your ride',
        notificationBody: 'Tap to pause or finish.',
        killServiceOnDestroy: false,
      },
    });
  });

  test('rejects when location services are disabled', async () => {
    const { source } = createSource({ areServicesEnabled: false });

    await expect(source.startUpdates()).rejects.toThrow('requires location services');
  });
});

describe('stopUpdates', () => {
  test('stops a registered task', async () => {
    const { source } = createSource();
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await source.stopUpdates();

    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledWith('ride-location');
  });

  test('resolves when the task is not registered', async () => {
    const { source } = createSource();
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    library.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

    await expect(source.stopUpdates()).resolves.toBeUndefined();
  });
});

describe('watchPosition', () => {
  test('subscribes at 1 Hz without the settings dialog', async () => {
    const { source } = createSource();

    await source.watchPosition(jest.fn());

    expect(library.watchPositionAsync).toHaveBeenCalledWith(
      { accuracy: 6, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: false },
      expect.any(Function),
    );
  });

  test('passes each location to the listener as a fix', async () => {
    const { source } = createSource();
    const listener = jest.fn();
    await source.watchPosition(listener);
    const [, emitLocation] = library.watchPositionAsync.mock.calls[0];

    emitLocation({ timestamp: 1000, coords: { latitude: 51, longitude: -1, accuracy: 4, speed: 2 } });

    expect(listener).toHaveBeenCalledWith({
      timestampMs: 1000,
      latitude: 51,
      longitude: -1,
      accuracyM: 4,
      speedMps: 2,
    });
  });

  test('returns a function that removes the subscription', async () => {
    const { source } = createSource();
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = await source.watchPosition(jest.fn());

    stopWatching();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
