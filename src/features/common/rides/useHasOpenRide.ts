import { useSyncExternalStore } from 'react';

import { useServices } from '../AppEnvironment';

/** Renders again only when a ride opens or closes, not on each fix. */
export function useHasOpenRide(): boolean {
  const { status } = useServices().recorder;
  return useSyncExternalStore(status.subscribe, () => status.getSnapshot() !== null);
}
