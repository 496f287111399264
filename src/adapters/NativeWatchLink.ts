import { requireOptionalNativeModule } from 'expo';

import type { PhoneMessage } from '@/domain/watch/watchMessage';
import type { InboxEntry, WatchLink, WatchLinkState } from '@/ports/WatchLink';

/** The definition in modules/watch-link/ios/WatchLinkModule.swift. */
interface WatchLinkModule {
  addListener(eventName: 'onChange', listener: () => void): { remove(): void };
  getState(): WatchLinkState;
  readInbox(): Promise<InboxEntry[]>;
  removeInboxEntry(entryId: string): Promise<void>;
  sendIfReachable(json: string): Promise<void>;
  transferUserInfo(json: string): Promise<void>;
  updateApplicationContext(json: string): Promise<void>;
  requestHealthAccess(): Promise<void>;
  launchWatchApp(isIndoor: boolean): Promise<void>;
}

export class NativeWatchLink implements WatchLink {
  /** `null` on Android. */
  private readonly module = requireOptionalNativeModule<WatchLinkModule>('WatchLink');

  getState(): WatchLinkState {
    return this.module?.getState() ?? 'unsupported';
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.module?.addListener('onChange', listener);
    return () => subscription?.remove();
  }

  async readInbox(): Promise<InboxEntry[]> {
    return (await this.module?.readInbox()) ?? [];
  }

  async removeInboxEntry(entryId: string): Promise<void> {
    await this.module?.removeInboxEntry(entryId);
  }

  async sendMessage(message: PhoneMessage): Promise<void> {
    const json = JSON.stringify(message);
    // The two background transports can take minutes, even to a reachable watch.
    await this.module?.sendIfReachable(json);
    if (message.type === 'stop') await this.module?.transferUserInfo(json);
    if (message.type === 'rideStatus') await this.module?.updateApplicationContext(json);
  }

  async requestHealthAccess(): Promise<void> {
    await this.module?.requestHealthAccess();
  }

  async launchWatchApp({ isIndoor }: { isIndoor: boolean }): Promise<void> {
    await this.module?.launchWatchApp(isIndoor);
  }
}
