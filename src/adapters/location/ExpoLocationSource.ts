import * as Location from 'expo-location';

import type { LocationFix } from '@/domain/track/track';
import type { AppLifecycle } from '@/ports/AppLifecycle';
import type { LocationAccess, LocationSource } from '@/ports/LocationSource';

import { convertLocation } from './convertLocation';
import { LOCATION_TASK_NAME } from './defineLocationTask';

const SAMPLING_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Deferred updates are omitted on purpose: fixes that are still buffered at the stop are lost. */
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...SAMPLING_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS does not resume updates after it paused them at a halt.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your ride',
    notificationBody: 'Tap to pause or finish.',
    killServiceOnDestroy: false,
  },
};

async function getPermission(
  foreground: Location.LocationPermissionResponse,
): Promise<LocationAccess['permission']> {
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileInUse';
}

export class ExpoLocationSource implements LocationSource {
  constructor(private readonly appLifecycle: AppLifecycle) {}

  async getAccess(): Promise<LocationAccess> {
    const foreground = await Location.getForegroundPermissionsAsync();
    return {
      permission: await getPermission(foreground),
      isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      areServicesEnabled: await Location.hasServicesEnabledAsync(),
    };
  }

  async requestAccess(): Promise<LocationAccess> {
    const foreground = await Location.getForegroundPermissionsAsync();
    if (!foreground.granted && foreground.canAskAgain) {
      await this.showPermissionDialogs();
      // Android refuses to start the foreground service until the activity has resumed behind the dialog.
      await this.waitUntilActive();
    }
    return this.getAccess();
  }

  async startUpdates(): Promise<void> {
    // iOS rejects in this state, but Android resolves and then delivers nothing.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('startUpdates requires location services, which are disabled');
    }
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
  }

  async stopUpdates(): Promise<void> {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  }

  async watchPosition(listener: (fix: LocationFix) => void): Promise<() => void> {
    const subscription = await Location.watchPositionAsync(
      { ...SAMPLING_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  }

  private async showPermissionDialogs(): Promise<void> {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (!foreground.granted) return;
    // iOS detects its second dialog by the app becoming inactive, so the first dialog must have closed.
    await this.waitUntilActive();
    // On Android this request opens a settings page, so a rider who declined it is not sent there again.
    const background = await Location.getBackgroundPermissionsAsync();
    if (background.status === Location.PermissionStatus.UNDETERMINED) {
      await Location.requestBackgroundPermissionsAsync();
    }
  }

  private async waitUntilActive(): Promise<void> {
    if (this.appLifecycle.getState() === 'active') return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.appLifecycle.subscribe((state) => {
        if (state !== 'active') return;
        unsubscribe();
        resolve();
      });
    });
  }
}
