export interface PremiumStore {
  /** Resolves once the rider is entitled to premium, and rejects otherwise. */
  purchasePremium(): Promise<void>;
  /** Resolves to whether the rider is entitled to premium. */
  restorePremium(): Promise<boolean>;
}
