import { selectLastRideChoices } from '@/database/rides/rideRepository';
import { selectStable } from '@/database/stableRepository';
import type { RideChoices } from '@/domain/ride/live/OpenRide';
import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { clearUnavailableItems, EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/domain/time/duration';
import type { StartMessage, StopMessage } from '@/domain/watch/watchMessage';
import { START_EXPIRY_MS } from '@/domain/watch/watchRules';

import type { RideRecorder } from '../recorder/RideRecorder';
import type { ServiceContext } from '../ServiceContext';
import type { PendingLessons } from './PendingLessons';

/** A `stop` that took longer than this to arrive ends the ride at the time when it was sent. */
const MAX_STOP_DELAY_MS = 10 * MS_PER_SECOND;
/** A `start` resumes an interrupted ride that was active this recently, and saves an older one. */
const MAX_RESUME_IDLE_MS = MS_PER_HOUR;

/** Carries out the watch's `start` and `stop` on a recorder that has restored its ride. */
export class WatchCommands {
  private lastStart: { rideId: string; sentAtMs: number } | null = null;
  private lastStopSentAtMs = -Infinity;

  constructor(
    private readonly context: ServiceContext,
    private readonly recorder: RideRecorder,
    private readonly pendingLessons: PendingLessons,
  ) {}

  async handleStart({ lessonId, sentAtMs }: StartMessage): Promise<void> {
    const timestampMs = this.context.clock.getTimeMs();
    // The second comparison keeps a stop from before the clock was set back from blocking every start.
    const wasOvertakenByStop = sentAtMs < this.lastStopSentAtMs && this.lastStopSentAtMs <= timestampMs;
    if (wasOvertakenByStop) return;

    const status = this.readStatus();
    if (lessonId !== undefined) {
      if (!status) await this.pendingLessons.setLesson(lessonId, sentAtMs);
      return;
    }
    if (Math.abs(timestampMs - sentAtMs) > START_EXPIRY_MS) return;

    if (status?.phase === 'interrupted') {
      const isRecent = status.timestampMs - status.lastActivityTimestampMs <= MAX_RESUME_IDLE_MS;
      await (isRecent ? this.recorder.resumeRide() : this.recorder.finishRide({ rideId: status.rideId }));
    }
    this.lastStart = { rideId: await this.recorder.startRide(await this.getChoices()), sentAtMs };
  }

  async handleStop(message: StopMessage): Promise<void> {
    this.lastStopSentAtMs = Math.max(this.lastStopSentAtMs, message.sentAtMs);
    const status = this.readStatus();
    if (!status || !this.isStopForRide(message, status)) return;

    const delayMs = this.context.clock.getTimeMs() - message.sentAtMs;
    const isAtDefaultEnd = delayMs <= MAX_STOP_DELAY_MS && status.phase !== 'interrupted';
    // The recorder's queue may already hold a Finish and the Start of another ride.
    await this.recorder.finishRide({
      rideId: status.rideId,
      endTimestampMs: isAtDefaultEnd ? undefined : status.timestampMs - delayMs,
    });
  }

  private isStopForRide({ rideId, sentAtMs }: StopMessage, status: RecordingStatus): boolean {
    if (rideId !== undefined) return rideId === status.rideId;
    // The watch stopped before it learned of a ride. That ride may have started only after the stop was sent.
    if (this.lastStart?.rideId === status.rideId) return sentAtMs >= this.lastStart.sentAtMs;
    return sentAtMs >= status.startTimestampMs;
  }

  /** Never indoor: the watch cannot ask, and GPS that was not needed loses nothing. */
  private async getChoices(): Promise<RideChoices> {
    const { database } = this.context;
    const lesson = await this.pendingLessons.getLesson();
    const selection = lesson ?? (await selectLastRideChoices(database)) ?? EMPTY_STABLE_SELECTION;
    return {
      ...clearUnavailableItems(await selectStable(database), selection),
      lessonId: lesson?.id ?? null,
      isIndoor: false,
    };
  }

  private readStatus(): RecordingStatus | null {
    this.recorder.refreshStatus();
    return this.recorder.status.getSnapshot();
  }
}
