export interface AppSwitcherProtection {
  /** While enabled, the system's app switcher shows no readable preview of the app. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
