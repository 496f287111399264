import type { GaitThresholds } from '@/domain/gait/gait';
import { THRESHOLD_NAMES, type ThresholdName } from '@/domain/gait/thresholdRules';

/** Above the highest threshold, so that canter always has some width. */
const BAND_MAX_SPEED_MPS = 11;

type KnobCenters = Record<ThresholdName, number>;

/** Returns 0..1. The scale is a square root: on a linear one, halt would be narrower than a thumb. */
export function getBandFraction(speedMps: number): number {
  return Math.sqrt(speedMps / BAND_MAX_SPEED_MPS);
}

export function getBandSpeedMps(fraction: number): number {
  return Math.max(fraction, 0) ** 2 * BAND_MAX_SPEED_MPS;
}

/** The center of each threshold's knob, in points. Knobs move apart as far as keeps them separate and on the band. */
export function getKnobCenters(
  thresholds: GaitThresholds,
  bandWidth: number,
  knobWidth: number,
): KnobCenters {
  const getX = (name: ThresholdName): number => getBandFraction(thresholds[name]) * bandWidth;
  const minCenter = knobWidth / 2;
  const maxCenter = bandWidth - knobWidth / 2;
  const middleCenter = Math.min(
    Math.max(getX('walkMaxSpeedMps'), minCenter + knobWidth),
    maxCenter - knobWidth,
  );
  return {
    haltMaxSpeedMps: Math.max(Math.min(getX('haltMaxSpeedMps'), middleCenter - knobWidth), minCenter),
    walkMaxSpeedMps: middleCenter,
    trotMaxSpeedMps: Math.min(Math.max(getX('trotMaxSpeedMps'), middleCenter + knobWidth), maxCenter),
  };
}

export function findNearestKnob(knobCenters: KnobCenters, x: number): ThresholdName {
  const getDistance = (name: ThresholdName): number => Math.abs(knobCenters[name] - x);
  let nearestName: ThresholdName = THRESHOLD_NAMES[0];
  for (const name of THRESHOLD_NAMES) {
    if (getDistance(name) < getDistance(nearestName)) nearestName = name;
  }
  return nearestName;
}
