import type { SegmentGait } from '@/domain/gait/gait';
import { MS_PER_SECOND } from '@/domain/time/duration';
import type { HeartRateSample } from '@/domain/watch/heartRate';

import type { GaitStep } from './gaitPlan';

// Plausible values, not fitted to any recording.

export const HEART_RATE_INTERVAL_MS = 5 * MS_PER_SECOND;
export const INITIAL_HEART_RATE_BPM = 88;

const TARGET_BPM_BY_GAIT = { halt: 86, walk: 101, trot: 134, canter: 158, unknown: 112 };
/** The share of the distance to the target that one interval covers. */
const RESPONSE_RATIO = 0.13;

export function getNextHeartRateBpm(heartRateBpm: number, gait: SegmentGait, timestampMs: number): number {
  const variationBpm = 4 * Math.sin(timestampMs / 47_000) + 5 * Math.sin(timestampMs / 9000);
  return heartRateBpm + (TARGET_BPM_BY_GAIT[gait] + variationBpm - heartRateBpm) * RESPONSE_RATIO;
}

export function getIntervalEnergyKcal(heartRateBpm: number): number {
  return (heartRateBpm - 55) * 0.0075;
}

export function simulateHeartRate(
  gaitPlan: readonly GaitStep[],
  startTimestampMs: number,
): { samples: HeartRateSample[]; energyKcal: number } {
  const samples: HeartRateSample[] = [];
  let heartRateBpm = INITIAL_HEART_RATE_BPM;
  let energyKcal = 0;
  let timestampMs = startTimestampMs;
  let stepEndTimestampMs = startTimestampMs;
  for (const { gait, durationSec } of gaitPlan) {
    stepEndTimestampMs += durationSec * MS_PER_SECOND;
    for (; timestampMs < stepEndTimestampMs; timestampMs += HEART_RATE_INTERVAL_MS) {
      heartRateBpm = getNextHeartRateBpm(heartRateBpm, gait, timestampMs);
      energyKcal += getIntervalEnergyKcal(heartRateBpm);
      samples.push({ timestampMs, heartRateBpm: Math.round(heartRateBpm) });
    }
  }
  return { samples, energyKcal: Math.round(energyKcal) };
}
