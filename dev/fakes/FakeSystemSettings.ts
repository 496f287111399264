import type { SystemSettings } from '@/ports/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: string[] = [];

  async openAppSettings(): Promise<void> {
    this.openedPages.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedPages.push('location');
  }
}
