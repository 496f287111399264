import type { PhoneMessage } from '@/domain/watch/watchMessage';

/** `unsupported`: not an iPhone. iOS reports `reachable` only while the watch app is open or in a workout. */
export type WatchLinkState = 'unsupported' | 'notPaired' | 'appNotInstalled' | 'unreachable' | 'reachable';

export interface InboxEntry {
  entryId: string;
  /** As the watch sent it, and not validated. */
  json: string;
}

export interface WatchLink {
  getState(): WatchLinkState;
  /** Calls `listener` when the state changes or a message arrives. Returns a function that removes it. */
  subscribe(listener: () => void): () => void;
  /** The messages from the watch, oldest first. Each stays until it is removed, also across launches. */
  readInbox(): Promise<InboxEntry[]>;
  removeInboxEntry(entryId: string): Promise<void>;
  /**
   * Delivers at once to a reachable watch. For a watch that is out of reach, `stop` is queued, `rideStatus`
   * replaces the previous one, and `start` is dropped.
   */
  sendMessage(message: PhoneMessage): Promise<void>;
  /** Shows the Health dialog unless the rider has already decided. The answer holds for the watch too. */
  requestHealthAccess(): Promise<void>;
  /** Opens the watch app in a workout. */
  launchWatchApp(options: { isIndoor: boolean }): Promise<void>;
}
