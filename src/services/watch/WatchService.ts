import { selectHeartRateSamples } from '@/database/rides/heartRateRepository';
import type { HeartRateSample } from '@/domain/watch/heartRate';
import type { WatchLinkState } from '@/ports/WatchLink';

import type { RideRecorder } from '../recorder/RideRecorder';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';
import type { SnapshotSource } from '../SnapshotStore';
import { PendingLessons } from './PendingLessons';
import { WatchSync } from './WatchSync';

/** What the screens and the entry points use of the watch companion. */
export class WatchService {
  readonly linkState: SnapshotSource<WatchLinkState>;
  readonly pendingLessons: PendingLessons;
  readonly sync: WatchSync;

  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
    recorder: RideRecorder,
  ) {
    this.linkState = {
      subscribe: (listener) => context.watchLink.subscribe(listener),
      getSnapshot: () => context.watchLink.getState(),
    };
    this.pendingLessons = new PendingLessons(context, settings);
    this.sync = new WatchSync(context, settings, recorder, this.pendingLessons);
  }

  /** Asks for the permissions now, since the phone cannot ask from a pocket. Refusing any of them still links. */
  async linkWatch(): Promise<void> {
    const { locationSource, logger, notifier, watchLink } = this.context;
    if (!(await this.settings.getSettings()).isPremium) throw new Error('linkWatch requires isPremium=true');
    const requests = [
      () => watchLink.requestHealthAccess(),
      () => locationSource.requestAccess(),
      () => notifier.requestPermission(),
    ];
    for (const requestPermission of requests) {
      await requestPermission().catch((error) => logger.logError('A permission request failed', error));
    }
    await this.settings.updateSettings({ isWatchLinked: true });
  }

  unlinkWatch(): Promise<void> {
    return this.settings.updateSettings({ isWatchLinked: false });
  }

  /** Ascending. Includes the samples in pauses and in trimmed parts. */
  getHeartRateSamples(rideId: string): Promise<HeartRateSample[]> {
    return selectHeartRateSamples(this.context.database, rideId);
  }
}
