import { createGaitTotals, type Gait } from '../gait/gait';
import { MS_PER_SECOND } from '../time/duration';
import type { GaitSegment, RideTotals } from './ride';
import type { AnalyzedPoint } from './rideAnalysis';

/** The speed must hold for two points, because the median of a run's first point is that point alone. */
function findTopSpeedMps(points: readonly AnalyzedPoint[]): number {
  let topSpeedMps = 0;
  let previousSpeedMps = 0;
  for (const point of points) {
    const speedMps = point.speedMps ?? 0;
    if (speedMps > topSpeedMps && previousSpeedMps > topSpeedMps)
      topSpeedMps = Math.min(speedMps, previousSpeedMps);
    previousSpeedMps = speedMps;
  }
  return topSpeedMps;
}

export function computeTotals(
  segments: readonly GaitSegment[],
  points: readonly AnalyzedPoint[],
): RideTotals {
  const durationSecByGait = createGaitTotals();
  const distanceMByGait = createGaitTotals();
  const longestSecByGait = createGaitTotals();
  let rideDurationMs = 0;
  let distanceM = 0;
  let transitionCount = 0;
  let lastKnownGait: Gait | null = null;

  for (const segment of segments) {
    const { gait } = segment;
    const durationMs = segment.endTimestampMs - segment.startTimestampMs;
    rideDurationMs += durationMs;
    distanceM += segment.distanceM;
    durationSecByGait[gait] += durationMs / MS_PER_SECOND;
    distanceMByGait[gait] += segment.distanceM;
    longestSecByGait[gait] = Math.max(longestSecByGait[gait], durationMs / MS_PER_SECOND);
    if (gait === 'unknown') continue;
    if (lastKnownGait !== null && gait !== lastKnownGait) transitionCount++;
    lastKnownGait = gait;
  }

  return {
    rideDurationSec: rideDurationMs / MS_PER_SECOND,
    distanceM,
    durationSecByGait,
    distanceMByGait,
    transitionCount,
    longestTrotSec: longestSecByGait.trot,
    longestCanterSec: longestSecByGait.canter,
    topSpeedMps: findTopSpeedMps(points),
  };
}
