import type { StoredOpenRide } from '@/domain/ride/live/OpenRide';
import { RideClock } from '@/domain/ride/live/RideClock';
import { MAX_FUTURE_MS } from '@/domain/track/PointDateFilter';

import type { ServiceContext } from '../ServiceContext';

/** Feeds a `RideClock` from the phone's clocks and the app's lifecycle state. */
export class RecordingClock {
  private readonly rideClock: RideClock;
  private wasInForeground = false;

  constructor(
    private readonly context: Pick<ServiceContext, 'clock' | 'appLifecycle'>,
    { inputs, lastEventTimestampMs, recorderState }: StoredOpenRide,
  ) {
    const lastPointTimestampMs = inputs.points[inputs.points.length - 1]?.timestampMs ?? 0;
    const phoneTimestampMs = context.clock.getTimeMs() + recorderState.clockOffsetMs;
    // A point may be dated slightly ahead. One further ahead shows that the clock was set back.
    const wasSetBack = lastPointTimestampMs - phoneTimestampMs > MAX_FUTURE_MS;
    const reachedTimestampMs = Math.max(lastEventTimestampMs, wasSetBack ? lastPointTimestampMs : 0);
    this.rideClock = new RideClock(recorderState.clockOffsetMs, reachedTimestampMs);
  }

  getOffsetMs(): number {
    return this.rideClock.getOffsetMs();
  }

  /** Returns the ride's time. Call it on each lifecycle change too. */
  readTimestampMs(): number {
    const { clock, appLifecycle } = this.context;
    const isInForeground = appLifecycle.getState() === 'active';
    this.rideClock.addReading({
      phoneTimeMs: clock.getTimeMs(),
      monotonicTimeMs: clock.getMonotonicTimeMs(),
      wasAwake: this.wasInForeground && isInForeground,
    });
    this.wasInForeground = isInForeground;
    return this.rideClock.getTimestampMs();
  }
}
