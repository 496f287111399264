import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from '../track/geodesy';
import type { LocationFix } from '../track/track';
import { createTrackPoints, type TrackPoint } from '../track/trackPoint';

const SPEED_SAMPLE_STRIDE = 10;
const MAX_SAMPLED_STEP_SEC = 10;
const MIN_SAMPLED_DISTANCE_M = 50;
/** Knots are 1.9 times the value in m/s, mph 2.2 times and km/h 3.6 times. */
const MAX_SPEED_RATIO = 1.7;

/** No extension states its unit, so a sample of the speeds is compared with the distance covered. */
function hasWrongSpeedUnit(points: readonly TrackPoint[]): boolean {
  let reportedDistanceM = 0;
  let measuredDistanceM = 0;
  for (let index = 1; index < points.length; index += SPEED_SAMPLE_STRIDE) {
    const from = points[index - 1];
    const to = points[index];
    if (!from || !to || to.speedMps === null) continue;
    const stepSec = (to.timestampMs - from.timestampMs) / MS_PER_SECOND;
    if (stepSec > MAX_SAMPLED_STEP_SEC) continue;
    reportedDistanceM += to.speedMps * stepSec;
    measuredDistanceM += getDistanceM(from, to);
  }
  return reportedDistanceM > Math.max(measuredDistanceM * MAX_SPEED_RATIO, MIN_SAMPLED_DISTANCE_M);
}

/** Applies the recorder's filter to another app's fixes, without the fields that the file itself contradicts. */
export function selectUsablePoints(fixes: readonly LocationFix[]): TrackPoint[] {
  let points = createTrackPoints(fixes);
  // A device that rates most of its fixes as inaccurate would otherwise leave no route.
  if (points.length <= fixes.length / 2) {
    points = createTrackPoints(fixes.map((fix) => ({ ...fix, accuracyM: null })));
  }
  return hasWrongSpeedUnit(points) ? points.map((point) => ({ ...point, speedMps: null })) : points;
}
