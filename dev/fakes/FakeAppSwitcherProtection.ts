import type { AppSwitcherProtection } from '@/ports/AppSwitcherProtection';

export class FakeAppSwitcherProtection implements AppSwitcherProtection {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
