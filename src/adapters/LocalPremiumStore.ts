import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { PremiumStore } from '@/ports/PremiumStore';

const ENTITLEMENT_KEY = 'premiumEntitlement';
const ENTITLEMENT_VALUE = 'granted';

/** Keeps the entitlement in the phone's secure storage. It takes no payment. */
export class LocalPremiumStore implements PremiumStore {
  purchasePremium(): Promise<void> {
    return setItemAsync(ENTITLEMENT_KEY, ENTITLEMENT_VALUE);
  }

  async restorePremium(): Promise<boolean> {
    return (await getItemAsync(ENTITLEMENT_KEY)) === ENTITLEMENT_VALUE;
  }
}
