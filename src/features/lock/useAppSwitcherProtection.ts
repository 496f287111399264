import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** An effect, because Android applies the protection to an activity, and each new one mounts a new tree. */
export function useAppSwitcherProtection(isLockEnabled: boolean): void {
  const { appSwitcherProtection, logger } = useServices().context;
  useEffect(() => {
    function setProtectionEnabled(isEnabled: boolean): void {
      appSwitcherProtection.setEnabled(isEnabled).catch((error: unknown) => {
        logger.logError(`AppSwitcherProtection.setEnabled failed for isEnabled=${isEnabled}`, error);
      });
    }
    if (!isLockEnabled) return;
    setProtectionEnabled(true);
    return () => setProtectionEnabled(false);
  }, [appSwitcherProtection, isLockEnabled, logger]);
}
