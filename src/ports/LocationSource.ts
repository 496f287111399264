import type { LocationFix } from '@/domain/track/track';

export interface LocationAccess {
  /** `whileInUse` is enough to record with the screen off when updates start in the foreground. */
  permission: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** The entry point passes the fixes of a ride to `RideRecorder.recordLocations`. */
export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Asks for while-in-use permission, then for background permission. */
  requestAccess(): Promise<LocationAccess>;
  /** Starts or restarts the background location task. Android rejects unless the app is active. */
  startUpdates(): Promise<void>;
  /** Resolves when updates are already stopped, too. */
  stopUpdates(): Promise<void>;
  /** Reports foreground fixes before a ride, for GPS readiness. Resolves to a function that stops them. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
}
