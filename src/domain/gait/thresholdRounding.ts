import type { DistanceUnit } from '../settings/settings';
import { convertFromMps, convertToMps } from '../units/conversions';
import { MAX_THRESHOLD_SPEED_MPS, MIN_THRESHOLD_SPEED_MPS } from './thresholdRules';

/** Thresholds are shown and dragged in tenths of a km/h or mph. */
const STEPS_PER_UNIT = 10;

function convertToSteps(speedMps: number, unit: DistanceUnit): number {
  return convertFromMps(speedMps, unit) * STEPS_PER_UNIT;
}

function convertFromSteps(stepCount: number, unit: DistanceUnit): number {
  return convertToMps(stepCount / STEPS_PER_UNIT, unit);
}

/** The lowest and highest valid speeds that are a whole number of steps in `unit`. */
export function getRoundedLimits(unit: DistanceUnit): { minSpeedMps: number; maxSpeedMps: number } {
  return {
    minSpeedMps: convertFromSteps(Math.ceil(convertToSteps(MIN_THRESHOLD_SPEED_MPS, unit)), unit),
    maxSpeedMps: convertFromSteps(Math.floor(convertToSteps(MAX_THRESHOLD_SPEED_MPS, unit)), unit),
  };
}

/** Returns the valid speed nearest `speedMps` that is a whole number of steps in `unit`. */
export function roundThresholdSpeed(speedMps: number, unit: DistanceUnit): number {
  const { minSpeedMps, maxSpeedMps } = getRoundedLimits(unit);
  const roundedSpeedMps = convertFromSteps(Math.round(convertToSteps(speedMps, unit)), unit);
  return Math.min(Math.max(roundedSpeedMps, minSpeedMps), maxSpeedMps);
}

/** Returns the valid speed that is `stepCount` steps in `unit` from `speedMps`. */
export function stepThresholdSpeed(speedMps: number, stepCount: number, unit: DistanceUnit): number {
  return roundThresholdSpeed(speedMps + convertFromSteps(stepCount, unit), unit);
}
