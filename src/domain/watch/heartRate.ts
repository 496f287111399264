import { MS_PER_SECOND } from '../time/duration';

export interface HeartRateSample {
  timestampMs: number;
  heartRateBpm: number;
}

/** The watch sends a sample about every 5 s. One sample stands for at most this long. */
export const MAX_SAMPLE_AGE_MS = 20 * MS_PER_SECOND;

/** The heart rate at `timestampMs`, or `null` when the latest sample before it is stale. `samples` are ascending. */
export function findHeartRateBpm(samples: readonly HeartRateSample[], timestampMs: number): number | null {
  return getFreshHeartRateBpm(
    samples.findLast((sample) => sample.timestampMs <= timestampMs) ?? null,
    timestampMs,
  );
}

export function getFreshHeartRateBpm(sample: HeartRateSample | null, timestampMs: number): number | null {
  if (!sample || Math.abs(timestampMs - sample.timestampMs) > MAX_SAMPLE_AGE_MS) return null;
  return sample.heartRateBpm;
}
