import type { PhoneMessage } from '@/domain/watch/watchMessage';
import type { InboxEntry, WatchLink, WatchLinkState } from '@/ports/WatchLink';

/** The watch's end of the link. */
export interface WatchEndpoint {
  receiveMessage(message: PhoneMessage): void;
  handleLaunch(): void;
}

/** Both directions of the link, with the queues that hold messages while the watch is out of reach. */
export class FakeWatchLink implements WatchLink {
  state: WatchLinkState = 'reachable';
  inbox: InboxEntry[] = [];
  lastEntryNumber = 0;
  queuedForPhone: string[] = [];
  queuedForWatch: PhoneMessage[] = [];
  endpoint: WatchEndpoint | null = null;
  private readonly listeners = new Set<() => void>();

  getState(): WatchLinkState {
    return this.state;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async readInbox(): Promise<InboxEntry[]> {
    return [...this.inbox];
  }

  async removeInboxEntry(entryId: string): Promise<void> {
    this.inbox = this.inbox.filter((entry) => entry.entryId !== entryId);
  }

  async sendMessage(message: PhoneMessage): Promise<void> {
    if (this.state === 'reachable') return this.endpoint?.receiveMessage(message);
    if (message.type === 'rideStatus') {
      this.queuedForWatch = this.queuedForWatch.filter(({ type }) => type !== 'rideStatus');
    }
    if (message.type !== 'start') this.queuedForWatch.push(message);
  }

  async requestHealthAccess(): Promise<void> {}

  async launchWatchApp(): Promise<void> {
    if (this.state === 'reachable') this.endpoint?.handleLaunch();
  }

  /** Delivers what was queued once `state` is `reachable`. */
  setState(state: WatchLinkState): void {
    this.state = state;
    if (state === 'reachable') {
      for (const json of this.queuedForPhone.splice(0)) this.sendToPhone(json, 'queued');
      for (const message of this.queuedForWatch.splice(0)) this.endpoint?.receiveMessage(message);
    }
    this.notifyListeners();
  }

  /** A `live` message is lost while the watch is out of reach. */
  sendToPhone(json: string, delivery: 'live' | 'queued'): void {
    if (this.state !== 'reachable') {
      if (delivery === 'queued') this.queuedForPhone.push(json);
      return;
    }
    this.lastEntryNumber += 1;
    this.inbox.push({ entryId: String(this.lastEntryNumber), json });
    this.notifyListeners();
  }

  /** Simulates the end of the app's process. */
  removeListeners(): void {
    this.listeners.clear();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
