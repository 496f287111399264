import type { GaitThresholds } from '../gait/gait';
import { countSpeedsBelow, type LabeledSpeeds } from './labeledSpeeds';
import { GAIT_BOUNDARIES, moveThreshold } from './moveThreshold';

/** Fewer speeds say too little about a gait. */
const MIN_SPEED_COUNT = 5;
const SEARCH_STEP_MPS = 0.05;
const SEARCH_STEP_COUNT = 200;
/** Thresholds within this error rate of the best one count as equally good. */
const ERROR_RATE_TOLERANCE = 0.01;
/** With one side labeled, a threshold clears all but this fraction of that side, by the margin. */
const OUTLIER_FRACTION = 0.1;
const ONE_SIDED_MARGIN_MPS = 0.15;
const MIN_AGREEMENT_GAIN = 0.05;

export interface ThresholdSuggestion {
  thresholds: GaitThresholds;
  /** The fraction of labeled speeds that the thresholds classify as the rider did. */
  currentAgreement: number;
  suggestedAgreement: number;
}

/** Both gaits weigh the same, however long each was labeled. Returns the middle of the best interval. */
function findSeparatingSpeedMps(slowerSpeedsMps: Float64Array, fasterSpeedsMps: Float64Array): number {
  const errorRates = Array.from({ length: SEARCH_STEP_COUNT }, (_, index) => {
    const speedMps = index * SEARCH_STEP_MPS;
    const slowerErrorRate = 1 - countSpeedsBelow(slowerSpeedsMps, speedMps) / slowerSpeedsMps.length;
    return slowerErrorRate + countSpeedsBelow(fasterSpeedsMps, speedMps) / fasterSpeedsMps.length;
  });
  const maxErrorRate = Math.min(...errorRates) + ERROR_RATE_TOLERANCE;
  const firstIndex = errorRates.findIndex((errorRate) => errorRate <= maxErrorRate);
  const lastIndex = errorRates.findLastIndex((errorRate) => errorRate <= maxErrorRate);
  return ((firstIndex + lastIndex) / 2) * SEARCH_STEP_MPS;
}

function getQuantileMps(speedsMps: Float64Array, fraction: number): number {
  return speedsMps[Math.floor(fraction * speedsMps.length)] ?? 0;
}

function fitThresholdMps(
  slowerSpeedsMps: Float64Array,
  fasterSpeedsMps: Float64Array,
  currentMps: number,
): number {
  const hasSlowerGait = slowerSpeedsMps.length >= MIN_SPEED_COUNT;
  const hasFasterGait = fasterSpeedsMps.length >= MIN_SPEED_COUNT;
  if (hasSlowerGait && hasFasterGait) return findSeparatingSpeedMps(slowerSpeedsMps, fasterSpeedsMps);
  if (hasSlowerGait) {
    return Math.max(currentMps, getQuantileMps(slowerSpeedsMps, 1 - OUTLIER_FRACTION) + ONE_SIDED_MARGIN_MPS);
  }
  if (hasFasterGait) {
    return Math.min(currentMps, getQuantileMps(fasterSpeedsMps, OUTLIER_FRACTION) - ONE_SIDED_MARGIN_MPS);
  }
  return currentMps;
}

function measureAgreement({ halt, walk, trot, canter }: LabeledSpeeds, thresholds: GaitThresholds): number {
  const { haltMaxSpeedMps, walkMaxSpeedMps, trotMaxSpeedMps } = thresholds;
  const matchCount =
    countSpeedsBelow(halt, haltMaxSpeedMps) +
    (countSpeedsBelow(walk, walkMaxSpeedMps) - countSpeedsBelow(walk, haltMaxSpeedMps)) +
    (countSpeedsBelow(trot, trotMaxSpeedMps) - countSpeedsBelow(trot, walkMaxSpeedMps)) +
    (canter.length - countSpeedsBelow(canter, trotMaxSpeedMps));
  return matchCount / Math.max(halt.length + walk.length + trot.length + canter.length, 1);
}

/** The thresholds that best fit the rider's labels, or `null` when they are not clearly better than the current. */
export function suggestThresholds(
  labeledSpeeds: LabeledSpeeds,
  currentThresholds: GaitThresholds,
): ThresholdSuggestion | null {
  let thresholds = currentThresholds;
  for (const { thresholdName, slowerGait, fasterGait } of GAIT_BOUNDARIES) {
    const currentMps = thresholds[thresholdName];
    const fittedMps = fitThresholdMps(labeledSpeeds[slowerGait], labeledSpeeds[fasterGait], currentMps);
    if (fittedMps !== currentMps) thresholds = moveThreshold(thresholds, thresholdName, fittedMps);
  }
  const currentAgreement = measureAgreement(labeledSpeeds, currentThresholds);
  const suggestedAgreement = measureAgreement(labeledSpeeds, thresholds);
  if (suggestedAgreement - currentAgreement < MIN_AGREEMENT_GAIN) return null;
  return { thresholds, currentAgreement, suggestedAgreement };
}
