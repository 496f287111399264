import { finishOpenRide, storeOpenRideChanges } from '@/database/rides/openRideRepository';
import type { SegmentGait } from '@/domain/gait/gait';
import {
  OpenRide,
  type RecorderState,
  type RideChoices,
  type StoredOpenRide,
} from '@/domain/ride/live/OpenRide';
import type { LocationProblem, RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { MS_PER_HOUR } from '@/domain/time/duration';
import { GpsSignal } from '@/domain/track/GpsSignal';
import { PointDateFilter } from '@/domain/track/PointDateFilter';
import type { LocationFix } from '@/domain/track/track';
import { createTrackPoints } from '@/domain/track/trackPoint';

import type { ServiceContext } from '../ServiceContext';
import { HaltReminder } from './HaltReminder';
import { RecordingClock } from './RecordingClock';
import { RideWeather } from './RideWeather';

/** The current weather says nothing about a ride that ended longer ago than this. */
const MAX_WEATHER_DELAY_MS = MS_PER_HOUR;

/** One open ride in this process: joins its in-memory state to the clock, the weather source and storage. */
export class RecordingSession {
  readonly rideKey: number;
  readonly rideId: string;
  readonly choices: RideChoices;
  readonly ride: OpenRide;
  readonly clock: RecordingClock;
  readonly haltReminder: HaltReminder;
  private readonly dateFilter: PointDateFilter;
  private readonly signal: GpsSignal;
  private readonly weather: RideWeather;
  private savedState: RecorderState;
  private hasFailedWrite = false;

  constructor(
    private readonly context: ServiceContext,
    storedRide: StoredOpenRide,
  ) {
    this.rideKey = storedRide.rideKey;
    this.rideId = storedRide.rideId;
    this.choices = storedRide.choices;
    this.savedState = storedRide.recorderState;
    this.clock = new RecordingClock(context, storedRide);
    this.ride = new OpenRide(storedRide, this.clock.readTimestampMs());
    this.dateFilter = new PointDateFilter(storedRide.recorderState.fixOffsetMs);
    this.signal = new GpsSignal(this.ride.getLastPoint()?.timestampMs ?? null);
    this.haltReminder = new HaltReminder(context, storedRide.recorderState.haltReminderTimestampMs);
    this.weather = new RideWeather(context, storedRide);
  }

  /** Returns whether any fix was usable. */
  addFixes(fixes: readonly LocationFix[]): boolean {
    const points = createTrackPoints(fixes);
    const timestampMs = this.clock.readTimestampMs();
    const datedPoints = this.dateFilter.filterBatch(points, {
      startTimestampMs: this.ride.startTimestampMs,
      currentTimestampMs: timestampMs,
      clockOffsetMs: this.clock.getOffsetMs(),
    });
    this.ride.addPoints(datedPoints, timestampMs);
    this.signal.addBatch(fixes, datedPoints.length > 0, timestampMs);

    const lastPoint = this.ride.getLastPoint();
    if (lastPoint) {
      this.weather.requestWeatherIfDue(lastPoint, timestampMs);
      this.haltReminder.requestPermissionOnce();
      this.haltReminder.showReminderIfDue(this.ride.analysis.getHalt(), lastPoint.timestampMs);
    }
    return datedPoints.length > 0;
  }

  /** Writes all unsaved changes in one transaction. After a failure they stay in memory for the next call. */
  async saveChanges(): Promise<void> {
    const changes = this.ride.getUnsavedChanges();
    const changedState = this.getChangedState();
    if (!changedState && changes.points.length + changes.buttonPresses.length + changes.pauses.length === 0)
      return;
    try {
      await storeOpenRideChanges(this.context.database, this.rideKey, changes, changedState);
      this.ride.clearUnsavedChanges();
      this.savedState = changedState ?? this.savedState;
      this.hasFailedWrite = false;
    } catch (error) {
      this.context.logger.logError(`Saving changes failed for rideId=${this.rideId}`, error);
      this.hasFailedWrite = true;
    }
  }

  /** After a rejection the ride is unchanged and still open. */
  async finishRide(endTimestampMs?: number): Promise<void> {
    const timestampMs = this.clock.readTimestampMs();
    const ranges = this.ride.getFinalRanges(timestampMs, endTimestampMs);
    await this.context.database.transaction().execute(async (transaction) => {
      await storeOpenRideChanges(transaction, this.rideKey, this.ride.getUnsavedChanges(), null);
      await finishOpenRide(transaction, this.rideKey, ranges);
    });
    const lastPoint = this.ride.getLastPoint();
    const isRecent = timestampMs - ranges.trimRange.endTimestampMs <= MAX_WEATHER_DELAY_MS;
    if (lastPoint && isRecent) this.weather.requestWeather(lastPoint);
  }

  getStatus(locationProblem: LocationProblem | null): RecordingStatus {
    const { ride, signal } = this;
    const timestampMs = this.clock.readTimestampMs();
    const phase = ride.getPhase();
    const manualGait = ride.getManualGait();
    return {
      ...this.choices,
      rideId: this.rideId,
      phase,
      timestampMs,
      startTimestampMs: ride.startTimestampMs,
      lastActivityTimestampMs: ride.getLastActivityTimestampMs(),
      rideDurationSec: ride.getDurationSec(timestampMs),
      distanceM: ride.analysis.getDistanceM(),
      speedMps:
        phase === 'recording' && signal.hasRecentFix(timestampMs) ? ride.analysis.getSpeedMps() : null,
      gait: manualGait ?? this.getDetectedGait(timestampMs, locationProblem),
      manualGait,
      gpsQuality: signal.getQuality(timestampMs),
      locationProblem,
      hasUnsavedData: this.hasFailedWrite,
    };
  }

  private getDetectedGait(timestampMs: number, locationProblem: LocationProblem | null): SegmentGait {
    const isAwaitingFirstFix =
      !this.signal.hasReceivedFix() && !this.choices.isIndoor && locationProblem === null;
    return isAwaitingFirstFix || this.signal.hasRecentFix(timestampMs)
      ? this.ride.analysis.getDetectedGait()
      : 'unknown';
  }

  private getChangedState(): RecorderState | null {
    const state: RecorderState = {
      clockOffsetMs: this.clock.getOffsetMs(),
      fixOffsetMs: this.dateFilter.getOffsetMs(),
      weatherAttemptTimestampMs: this.weather.getAttemptTimestampMs(),
      haltReminderTimestampMs: this.haltReminder.getReminderTimestampMs(),
    };
    const isUnchanged =
      state.clockOffsetMs === this.savedState.clockOffsetMs &&
      state.fixOffsetMs === this.savedState.fixOffsetMs &&
      state.weatherAttemptTimestampMs === this.savedState.weatherAttemptTimestampMs &&
      state.haltReminderTimestampMs === this.savedState.haltReminderTimestampMs;
    return isUnchanged ? null : state;
  }
}
