import { insertHandledMessage, selectIsMessageHandled } from '@/database/watchRepository';
import type { HeartRateSample } from '@/domain/watch/heartRate';
import { parseWatchMessage, type HeartRateMessage, type WatchMessage } from '@/domain/watch/watchMessage';
import type { InboxEntry } from '@/ports/WatchLink';

import { applyTimeout } from '../concurrency/applyTimeout';
import { CoalescingTask } from '../concurrency/CoalescingTask';
import type { RideRecorder } from '../recorder/RideRecorder';
import type { ServiceContext } from '../ServiceContext';
import type { SettingsService } from '../SettingsService';
import { SnapshotStore, type SnapshotSource } from '../SnapshotStore';
import type { PendingLessons } from './PendingLessons';
import { storeHeartRateSample, storeSummary } from './storeWorkoutData';
import { WatchCommands } from './WatchCommands';
import { getStatusKey, WatchPublisher } from './WatchPublisher';

const LINK_TIMEOUT_MS = 5000;

/** Exchanges messages with the watch. It needs no React tree, since a message can wake the app in the background. */
export class WatchSync {
  private readonly heartRateStore = new SnapshotStore<HeartRateSample | null>(null);
  /** The open ride's latest sample, which may be stale. */
  readonly heartRate: SnapshotSource<HeartRateSample | null> = this.heartRateStore;

  private readonly task = new CoalescingTask(() => this.runSynchronization());
  private readonly commands: WatchCommands;
  private readonly publisher: WatchPublisher;
  private isRecorderRestored = false;
  private lastStatusKey = getStatusKey(null);

  constructor(
    private readonly context: ServiceContext,
    private readonly settings: SettingsService,
    private readonly recorder: RideRecorder,
    private readonly pendingLessons: PendingLessons,
  ) {
    this.commands = new WatchCommands(context, recorder, pendingLessons);
    this.publisher = new WatchPublisher(context);
  }

  /** Call once, from the entry point. Resolves when the messages that arrived before it are handled. */
  async startSync(): Promise<void> {
    const { appLifecycle, changeNotifier, watchLink } = this.context;
    if (watchLink.getState() === 'unsupported') return;

    let linkState = watchLink.getState();
    watchLink.subscribe(() => {
      if (watchLink.getState() !== linkState) this.publisher.invalidateStatus();
      linkState = watchLink.getState();
      void this.synchronize();
    });
    this.recorder.status.subscribe(() => {
      const statusKey = getStatusKey(this.recorder.status.getSnapshot());
      if (statusKey !== this.lastStatusKey) void this.synchronize();
      this.lastStatusKey = statusKey;
    });
    changeNotifier.subscribe((topics) => {
      if (topics.includes('settings')) void this.synchronize();
    });
    appLifecycle.subscribe(() => void this.synchronize());
    await this.synchronize();
  }

  /** Handles the inbox, then sends the watch what has changed. Never rejects. */
  synchronize(): Promise<void> {
    return this.task.requestRun();
  }

  private async runSynchronization(): Promise<void> {
    const { clock, logger, watchLink } = this.context;
    try {
      for (const entry of await applyTimeout(watchLink.readInbox(), LINK_TIMEOUT_MS, clock)) {
        await this.handleEntry(entry);
      }
      await this.publishStatus();
    } catch (error) {
      logger.logError('Watch synchronization failed', error);
    }
  }

  /** After a failure the entry stays in the inbox for the next attempt, unless it is malformed. */
  private async handleEntry({ entryId, json }: InboxEntry): Promise<void> {
    const { clock, logger, watchLink } = this.context;
    let message: WatchMessage | null = null;
    try {
      message = parseWatchMessage(json);
      await this.handleMessage(message);
    } catch (error) {
      logger.logError(`Watch message failed for entryId=${entryId}, type=${message?.type}`, error);
      // Samples arrive every 5 s, so retrying them would make each attempt slower than the last.
      if (message && message.type !== 'hr') return;
    }
    await applyTimeout(watchLink.removeInboxEntry(entryId), LINK_TIMEOUT_MS, clock);
  }

  private async handleMessage(message: WatchMessage): Promise<void> {
    const { clock, database } = this.context;
    const { isPremium, isWatchLinked } = await this.settings.getSettings();
    // The watch waits for an answer to a command, and learns the ride's id from the status.
    if (message.type !== 'hr' || message.rideId !== this.recorder.status.getSnapshot()?.rideId) {
      this.publisher.invalidateStatus();
    }
    if (!isPremium || (!isWatchLinked && message.type !== 'start')) return;
    if (message.type === 'hr') return this.handleHeartRate(message);
    if (await selectIsMessageHandled(database, message.messageId)) return;

    if (message.type === 'summary') {
      await storeSummary(this.context, message);
      if (message.lessonId === (await this.pendingLessons.getLesson())?.id)
        await this.pendingLessons.clearLesson();
      return;
    }
    await this.restoreRecorder();
    // Start on the wrist is as clear a request to link as the button in Settings.
    if (!isWatchLinked) await this.settings.updateSettings({ isWatchLinked: true });
    await (message.type === 'start' ? this.commands.handleStart(message) : this.commands.handleStop(message));
    await insertHandledMessage(database, message.messageId, clock.getTimeMs());
  }

  private async handleHeartRate({ rideId, timestampMs, heartRateBpm }: HeartRateMessage): Promise<void> {
    // The watch follows the phone's clock. The ride's own time differs from it once that clock has been changed.
    const isOpenRide = rideId === this.recorder.status.getSnapshot()?.rideId;
    const offsetMs = isOpenRide ? this.recorder.getClockOffsetMs() : 0;
    const sample = { timestampMs: Math.round(timestampMs + offsetMs), heartRateBpm };
    const isLive = await storeHeartRateSample(this.context, rideId, sample);
    if (!isLive) return;
    const latestTimestampMs = this.heartRateStore.getSnapshot()?.timestampMs ?? -Infinity;
    if (sample.timestampMs > latestTimestampMs) this.heartRateStore.setSnapshot(sample);
    await this.recorder.registerHeartRateSample(sample.timestampMs);
  }

  private async publishStatus(): Promise<void> {
    // Before the restore, the status would tell the watch that its ride has ended.
    await this.restoreRecorder();
    const settings = await this.settings.getSettings();
    this.recorder.refreshStatus();
    const status = this.recorder.status.getSnapshot();
    this.publisher.publishStatus(status, settings);
    if (!status || !settings.isPremium || !settings.isWatchLinked) this.heartRateStore.setSnapshot(null);
    if (status && settings.pendingLesson) await this.pendingLessons.clearLesson();
  }

  private async restoreRecorder(): Promise<void> {
    if (this.isRecorderRestored) return;
    await this.recorder.restoreOpenRide();
    this.isRecorderRestored = true;
  }
}
