import type { LocationFix } from '@/domain/track/track';
import type { LocationAccess, LocationSource } from '@/ports/LocationSource';

export class FakeLocationSource implements LocationSource {
  access: LocationAccess = { permission: 'undetermined', isPrecise: true, areServicesEnabled: true };
  /** The rider's answer to the permission dialog. */
  permissionAnswer: LocationAccess['permission'] = 'always';
  areUpdatesStarted = false;
  private readonly positionListeners = new Set<(fix: LocationFix) => void>();

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.access.permission === 'undetermined') {
      this.access = { ...this.access, permission: this.permissionAnswer };
    }
    return this.access;
  }

  async startUpdates(): Promise<void> {
    this.assertAccess();
    this.areUpdatesStarted = true;
  }

  async stopUpdates(): Promise<void> {
    this.areUpdatesStarted = false;
  }

  async watchPosition(listener: (fix: LocationFix) => void): Promise<() => void> {
    this.assertAccess();
    this.positionListeners.add(listener);
    return () => this.positionListeners.delete(listener);
  }

  /** Delivers `fix` to the `watchPosition` listeners. */
  emitPosition(fix: LocationFix): void {
    for (const listener of this.positionListeners) listener(fix);
  }

  private assertAccess(): void {
    const { permission, areServicesEnabled } = this.access;
    if (permission === 'undetermined' || permission === 'denied' || !areServicesEnabled) {
      throw new Error(
        `Location is unavailable: permission=${permission}, areServicesEnabled=${areServicesEnabled}`,
      );
    }
  }
}
