import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** Opens the unlock prompt once the app is active. The system refuses a prompt in any other state. */
export function useAutomaticPrompt(isPromptPending: boolean): void {
  const { appLock, context } = useServices();
  const { appLifecycle } = context;
  useEffect(() => {
    function promptIfActive(): void {
      if (appLifecycle.getState() === 'active') void appLock.unlockApp();
    }
    if (!isPromptPending) return;
    promptIfActive();
    return appLifecycle.subscribe(promptIfActive);
  }, [appLifecycle, appLock, isPromptPending]);
}
