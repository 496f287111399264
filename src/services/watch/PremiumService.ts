import { applyTimeout } from '../concurrency/applyTimeout';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';

const STORE_TIMEOUT_MS = 30_000;

/** Copies the store's answer to the `isPremium` setting. A failure leaves the setting unchanged. */
export class PremiumService {
  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
  ) {}

  async purchasePremium(): Promise<void> {
    const { premiumStore, clock } = this.context;
    await applyTimeout(premiumStore.purchasePremium(), STORE_TIMEOUT_MS, clock);
    await this.settings.updateSettings({ isPremium: true });
  }

  /** Resolves to whether the rider has premium. */
  async restorePremium(): Promise<boolean> {
    const { premiumStore, clock } = this.context;
    const isPremium = await applyTimeout(premiumStore.restorePremium(), STORE_TIMEOUT_MS, clock);
    await this.settings.updateSettings({ isPremium });
    return isPremium;
  }
}
