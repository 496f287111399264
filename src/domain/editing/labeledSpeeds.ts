import type { Gait } from '../gait/gait';
import { getManualSpans, type RideInputs } from '../ride/rideInputs';
import { RangeCursor } from '../time/RangeCursor';
import { slicePoints } from '../track/pointSearch';
import type { MeasuredPoint } from '../track/TrackMeasurer';

/** The median speed lags a change of gait by about this long. */
const SPEED_LAG_MS = 3000;

/** The ascending smoothed speeds at which the rider named each gait. */
export type LabeledSpeeds = Record<Gait, Float64Array>;

/** Takes the points under a relabel or a gait button, inside the trim range. */
export function collectLabeledSpeeds(
  inputs: Pick<RideInputs, 'relabels' | 'buttonPresses' | 'trimRange'>,
  measuredPoints: readonly MeasuredPoint[],
): LabeledSpeeds {
  const relabelCursor = new RangeCursor(inputs.relabels);
  const manualCursor = new RangeCursor(getManualSpans(inputs.buttonPresses));
  const speedsByGait: Record<Gait, number[]> = { halt: [], walk: [], trot: [], canter: [] };
  for (const { timestampMs, speedMps } of slicePoints(measuredPoints, inputs.trimRange)) {
    const span = relabelCursor.findRange(timestampMs) ?? manualCursor.findRange(timestampMs);
    if (!span || speedMps === null || timestampMs - span.startTimestampMs < SPEED_LAG_MS) continue;
    speedsByGait[span.gait].push(speedMps);
  }
  return {
    halt: Float64Array.from(speedsByGait.halt).sort(),
    walk: Float64Array.from(speedsByGait.walk).sort(),
    trot: Float64Array.from(speedsByGait.trot).sort(),
    canter: Float64Array.from(speedsByGait.canter).sort(),
  };
}

/** Binary search in ascending `speedsMps`. */
export function countSpeedsBelow(speedsMps: Float64Array, limitMps: number): number {
  let lowIndex = 0;
  let highIndex = speedsMps.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((speedsMps[middleIndex] ?? Infinity) < limitMps) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
