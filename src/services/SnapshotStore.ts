/** The read side of a `SnapshotStore`, in the form that `useSyncExternalStore` takes. */
export interface SnapshotSource<Snapshot> {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => Snapshot;
}

/** Holds one immutable value and notifies listeners when it is replaced. */
export class SnapshotStore<Snapshot> implements SnapshotSource<Snapshot> {
  private readonly listeners = new Set<() => void>();

  constructor(private snapshot: Snapshot) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getSnapshot = (): Snapshot => this.snapshot;

  setSnapshot(snapshot: Snapshot): void {
    if (Object.is(snapshot, this.snapshot)) return;
    this.snapshot = snapshot;
    for (const listener of this.listeners) listener();
  }
}
