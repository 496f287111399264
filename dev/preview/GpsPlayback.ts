import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';
import type { LocationFix } from '@/domain/track/track';

import type { FakeLocationSource } from '../fakes/FakeLocationSource';
import type { SimulatedRideKind } from '../simulation/gaitPlan';
import { simulateRide } from '../simulation/simulateRide';

export type GpsSignal = 'good' | 'weak' | 'lost';

const RIDE_DURATION_SEC = 48 * 60;
const WEAK_ACCURACY_M = 22;
const APPROXIMATE_ACCURACY_M = 3000;

/** The fake phone's GPS receiver. It plays a simulated ride from the start of each recording, and repeats it. */
export class GpsPlayback {
  kind: SimulatedRideKind = 'hack';
  seed = 1;
  signal: GpsSignal = 'good';
  /** Holds the last position. The playback jumps ahead to the ride's time when this ends. */
  isStandingStill = false;
  private lastFix: LocationFix | null = null;
  private cachedRide: { key: string; fixes: LocationFix[] } | null = null;

  constructor(private readonly locationSource: FakeLocationSource) {}

  /** One fix for each whole second in `range`. While `rideStartTimestampMs` is null, the rider stands at the start. */
  getFixes(range: TimeRange, rideStartTimestampMs: number | null): LocationFix[] {
    const { permission, areServicesEnabled } = this.locationSource.access;
    const isPermitted = permission === 'whileInUse' || permission === 'always';
    if (!isPermitted || !areServicesEnabled || this.signal === 'lost') return [];

    const fixes: LocationFix[] = [];
    const firstTimestampMs = (Math.floor(range.startTimestampMs / MS_PER_SECOND) + 1) * MS_PER_SECOND;
    for (
      let timestampMs = firstTimestampMs;
      timestampMs <= range.endTimestampMs;
      timestampMs += MS_PER_SECOND
    ) {
      const elapsedSec = Math.floor((timestampMs - (rideStartTimestampMs ?? timestampMs)) / MS_PER_SECOND);
      const fix =
        this.isStandingStill && this.lastFix ? { ...this.lastFix, speedMps: 0 } : this.getRideFix(elapsedSec);
      this.lastFix = fix;
      if (fix) fixes.push({ ...fix, timestampMs, accuracyM: this.getAccuracyM(fix) });
    }
    return fixes;
  }

  /** Each repetition starts where the previous one ended, so the position never jumps. */
  private getRideFix(elapsedSec: number): LocationFix | null {
    const fixes = this.getRideFixes();
    const [firstFix, lastFix, fix] = [fixes[0], fixes.at(-1), fixes[elapsedSec % RIDE_DURATION_SEC]];
    if (!firstFix || !lastFix || !fix) return null;
    const repetitionCount = Math.floor(elapsedSec / RIDE_DURATION_SEC);
    return {
      ...fix,
      latitude: fix.latitude + repetitionCount * (lastFix.latitude - firstFix.latitude),
      longitude: fix.longitude + repetitionCount * (lastFix.longitude - firstFix.longitude),
    };
  }

  private getAccuracyM(fix: LocationFix): number | null {
    if (!this.locationSource.access.isPrecise) return APPROXIMATE_ACCURACY_M;
    return this.signal === 'weak' ? WEAK_ACCURACY_M : fix.accuracyM;
  }

  private getRideFixes(): LocationFix[] {
    const { kind, seed } = this;
    const key = `${kind}:${seed}`;
    if (this.cachedRide?.key !== key) {
      const { fixes } = simulateRide({ kind, seed, startTimestampMs: 0, durationSec: RIDE_DURATION_SEC });
      this.cachedRide = { key, fixes };
    }
    return this.cachedRide.fixes;
  }
}
