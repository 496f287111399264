import type { DistanceUnit } from '../settings/settings';
import { convertFromMps, convertToMps } from '../units/conversions';
import type { GaitThresholds } from './gait';
import {
  gaitThresholdsSchema,
  MAX_THRESHOLD_SPEED_MPS,
  MIN_THRESHOLD_SPEED_MPS,
  THRESHOLD_NAMES,
  type ThresholdName,
} from './thresholdRules';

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

/** Moves one threshold to the step nearest `speedMps`, stopping at the limits and one step from its neighbors. */
export function moveThreshold(
  thresholds: GaitThresholds,
  name: ThresholdName,
  speedMps: number,
  unit: DistanceUnit,
): GaitThresholds {
  const getStepCount = (valueMps: number): number => Math.round(convertToSteps(valueMps, unit));
  const { minSpeedMps, maxSpeedMps } = getRoundedLimits(unit);
  const index = THRESHOLD_NAMES.indexOf(name);
  const lowerName = THRESHOLD_NAMES[index - 1];
  const upperName = THRESHOLD_NAMES[index + 1];
  const minStepCount = lowerName ? getStepCount(thresholds[lowerName]) + 1 : getStepCount(minSpeedMps);
  const maxStepCount = upperName ? getStepCount(thresholds[upperName]) - 1 : getStepCount(maxSpeedMps);
  const stepCount = Math.min(Math.max(getStepCount(speedMps), minStepCount), maxStepCount);
  const movedThresholds = { ...thresholds, [name]: convertFromSteps(stepCount, unit) };
  // Typed thresholds can be less than a step apart, which leaves no valid step.
  return gaitThresholdsSchema.safeParse(movedThresholds).success ? movedThresholds : thresholds;
}
