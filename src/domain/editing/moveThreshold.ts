import type { Gait, GaitThresholds } from '../gait/gait';
import {
  MAX_THRESHOLD_SPEED_MPS,
  MIN_THRESHOLD_SPEED_MPS,
  THRESHOLD_NAMES,
  type ThresholdName,
} from '../gait/thresholdRules';

const MIN_GAP_MPS = 0.1;

export interface GaitBoundary {
  thresholdName: ThresholdName;
  slowerGait: Gait;
  fasterGait: Gait;
}

/** In order of rising speed. */
export const GAIT_BOUNDARIES: readonly GaitBoundary[] = [
  { thresholdName: 'haltMaxSpeedMps', slowerGait: 'halt', fasterGait: 'walk' },
  { thresholdName: 'walkMaxSpeedMps', slowerGait: 'walk', fasterGait: 'trot' },
  { thresholdName: 'trotMaxSpeedMps', slowerGait: 'trot', fasterGait: 'canter' },
];

/** Sets one threshold, clamped to the valid range, and moves the others as far as keeps all three rising. */
export function moveThreshold(
  thresholds: GaitThresholds,
  thresholdName: ThresholdName,
  speedMps: number,
): GaitThresholds {
  const movedIndex = THRESHOLD_NAMES.indexOf(thresholdName);
  const minSpeedMps = MIN_THRESHOLD_SPEED_MPS + movedIndex * MIN_GAP_MPS;
  const maxSpeedMps = MAX_THRESHOLD_SPEED_MPS - (THRESHOLD_NAMES.length - 1 - movedIndex) * MIN_GAP_MPS;
  const clampedSpeedMps = Math.min(Math.max(speedMps, minSpeedMps), maxSpeedMps);

  const result = { ...thresholds };
  for (const [index, name] of THRESHOLD_NAMES.entries()) {
    // Rounding keeps floating-point error from crossing the range's limits.
    const limitMps = Number((clampedSpeedMps + (index - movedIndex) * MIN_GAP_MPS).toFixed(4));
    if (index < movedIndex) result[name] = Math.min(thresholds[name], limitMps);
    else if (index > movedIndex) result[name] = Math.max(thresholds[name], limitMps);
    else result[name] = limitMps;
  }
  return result;
}
