import type { StoredOpenRide } from '@/domain/ride/OpenRide';
import { RideClock, type ClockReading } from '@/domain/ride/RideClock';
import { MS_PER_SECOND } from '@/domain/time/duration';
import { getDistanceM } from '@/domain/track/geodesy';
import { MAX_SPEED_MPS } from '@/domain/track/JumpFilter';
import { MAX_FUTURE_MS } from '@/domain/track/PointDateFilter';
import type { Coordinate } from '@/domain/track/track';

import type { ServiceContext } from '../ServiceContext';

const MAX_CONTINUOUS_INTERVAL_MS = 10_000;

/** Feeds a `RideClock` from the phone's clocks, with the evidence that tells a clock change from deep sleep. */
export class RecordingClock {
  private readonly rideClock: RideClock;
  private wasInForeground = false;
  private lastPosition: { coordinate: Coordinate; monotonicTimeMs: number } | null = null;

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

  /** Returns the ride's time. Call it on each lifecycle change too. `coordinate` is a position that just arrived. */
  readTimestampMs(coordinate?: Coordinate): number {
    const { clock, appLifecycle } = this.context;
    const monotonicTimeMs = clock.getMonotonicTimeMs();
    const awakeEvidence = this.findAwakeEvidence(monotonicTimeMs, coordinate);
    this.rideClock.addReading({ phoneTimeMs: clock.getTimeMs(), monotonicTimeMs, awakeEvidence });
    this.wasInForeground = appLifecycle.getState() === 'active';
    if (coordinate) this.lastPosition = { coordinate, monotonicTimeMs };
    return this.rideClock.getTimestampMs();
  }

  private findAwakeEvidence(monotonicTimeMs: number, coordinate?: Coordinate): ClockReading['awakeEvidence'] {
    if (this.wasInForeground && this.context.appLifecycle.getState() === 'active') return 'foreground';
    if (!coordinate || !this.lastPosition) return 'none';
    const intervalMs = monotonicTimeMs - this.lastPosition.monotonicTimeMs;
    const isReachable =
      getDistanceM(this.lastPosition.coordinate, coordinate) <= (MAX_SPEED_MPS * intervalMs) / MS_PER_SECOND;
    return intervalMs <= MAX_CONTINUOUS_INTERVAL_MS && isReachable ? 'continuousTrack' : 'none';
  }
}
