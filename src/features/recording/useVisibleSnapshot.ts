import { useSyncExternalStore } from 'react';

import type { SnapshotSource } from '@/services/SnapshotStore';

import { useIsScreenVisible } from '../common/lifecycle/useIsScreenVisible';

function skipSubscription(): () => void {
  return () => {};
}

/** Like `useSnapshot`, but a change causes no render while the screen is covered or in the background. */
export function useVisibleSnapshot<Snapshot>(source: SnapshotSource<Snapshot>): Snapshot {
  return useSyncExternalStore(useIsScreenVisible() ? source.subscribe : skipSubscription, source.getSnapshot);
}
