import { useSyncExternalStore } from 'react';

import type { SnapshotSource } from '@/services/SnapshotStore';

export function useSnapshot<Snapshot>(source: SnapshotSource<Snapshot>): Snapshot {
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}
