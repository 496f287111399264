import type { GaitThresholds } from '@/domain/gait/gait';
import { THRESHOLD_NAMES, type ThresholdName } from '@/domain/gait/thresholdRules';

/** Above the highest threshold, so that canter always has some width. */
const BAND_MAX_SPEED_MPS = 11;

/** Returns 0..1. The scale is a square root: on a linear one, halt would be narrower than a thumb. */
export function getBandFraction(speedMps: number): number {
  return Math.sqrt(speedMps / BAND_MAX_SPEED_MPS);
}

export function getBandSpeedMps(fraction: number): number {
  return Math.max(fraction, 0) ** 2 * BAND_MAX_SPEED_MPS;
}

export function findNearestThreshold(thresholds: GaitThresholds, fraction: number): ThresholdName {
  const getDistance = (name: ThresholdName): number => Math.abs(getBandFraction(thresholds[name]) - fraction);
  let nearestName: ThresholdName = THRESHOLD_NAMES[0];
  for (const name of THRESHOLD_NAMES) {
    if (getDistance(name) < getDistance(nearestName)) nearestName = name;
  }
  return nearestName;
}
