import type { GpsQuality } from '../ride/live/recordingStatus';
import { RECORDED_MAX_GAP_MS } from '../ride/rideInputs';
import { classifyFixQuality } from './gpsQuality';
import type { LocationFix } from './track';

/** Judges reception by when batches arrive, since a receiver's clock can differ from the phone's. */
export class GpsSignal {
  private batchTimestampMs = -Infinity;
  private batchQuality: 'good' | 'weak' = 'weak';

  /** `usableTimestampMs` is the time of the last usable fix, or `null` before the first. */
  constructor(private usableTimestampMs: number | null) {}

  addBatch(fixes: readonly LocationFix[], hasUsableFix: boolean, timestampMs: number): void {
    const lastFix = fixes[fixes.length - 1];
    if (!lastFix) return;
    this.batchTimestampMs = timestampMs;
    this.batchQuality = hasUsableFix ? classifyFixQuality(lastFix) : 'weak';
    if (hasUsableFix) this.usableTimestampMs = timestampMs;
  }

  hasReceivedFix(): boolean {
    return this.usableTimestampMs !== null;
  }

  hasRecentFix(timestampMs: number): boolean {
    return timestampMs - (this.usableTimestampMs ?? -Infinity) <= RECORDED_MAX_GAP_MS;
  }

  getQuality(timestampMs: number): GpsQuality {
    if (timestampMs - this.batchTimestampMs <= RECORDED_MAX_GAP_MS) return this.batchQuality;
    if (this.hasRecentFix(timestampMs)) return 'good';
    return this.hasReceivedFix() ? 'lost' : 'searching';
  }
}
