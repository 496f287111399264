import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../AppEnvironment';

/** False while the app is in the background. A system dialog over the app still counts as active. */
export function useIsAppActive(): boolean {
  const { appLifecycle } = useServices().context;
  const subscribe = useCallback((listener: () => void) => appLifecycle.subscribe(listener), [appLifecycle]);
  return useSyncExternalStore(subscribe, () => appLifecycle.getState() !== 'background');
}
