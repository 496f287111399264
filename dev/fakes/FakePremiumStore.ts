import type { PremiumStore } from '@/ports/PremiumStore';

export class FakePremiumStore implements PremiumStore {
  isEntitled = false;
  /** `pending` never answers. */
  behavior: 'working' | 'failing' | 'pending' = 'working';

  async purchasePremium(): Promise<void> {
    await this.applyBehavior();
    this.isEntitled = true;
  }

  async restorePremium(): Promise<boolean> {
    await this.applyBehavior();
    return this.isEntitled;
  }

  private async applyBehavior(): Promise<void> {
    if (this.behavior === 'failing') throw new Error('FakePremiumStore is set to fail');
    if (this.behavior === 'pending') await new Promise(() => {});
  }
}
