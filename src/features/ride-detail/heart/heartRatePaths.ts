import { MAX_SAMPLE_AGE_MS, type HeartRateSample } from '@/domain/watch/heartRate';
import type { TimelineScale } from '@/ui/gait/timelineScale';

/** Samples closer than this many points are averaged, which bounds the path of a long ride. */
const COLUMN_WIDTH = 1.5;
const AXIS_STEP_BPM = 20;

export interface BpmRange {
  minBpm: number;
  maxBpm: number;
}

interface Column {
  x: number;
  totalBpm: number;
  sampleCount: number;
}

/** Drops the samples in pauses and in trimmed parts, where ride time stands still. */
export function filterRideSamples(
  samples: readonly HeartRateSample[],
  scale: TimelineScale,
): HeartRateSample[] {
  return samples.filter(
    ({ timestampMs }) => scale.getRideTimeMs(timestampMs + 1) > scale.getRideTimeMs(timestampMs - 1),
  );
}

/** Round bounds that contain every sample. `samples` must not be empty. */
export function getBpmRange(samples: readonly HeartRateSample[]): BpmRange {
  let minBpm = Infinity;
  let maxBpm = -Infinity;
  for (const { heartRateBpm } of samples) {
    minBpm = Math.min(minBpm, heartRateBpm);
    maxBpm = Math.max(maxBpm, heartRateBpm);
  }
  return {
    minBpm: Math.floor((minBpm - 1) / AXIS_STEP_BPM) * AXIS_STEP_BPM,
    maxBpm: Math.ceil(maxBpm / AXIS_STEP_BPM) * AXIS_STEP_BPM,
  };
}

/** One list of columns for each stretch in which the watch stayed in reach. */
function groupIntoRuns(samples: readonly HeartRateSample[], scale: TimelineScale): Column[][] {
  const runs: Column[][] = [];
  let run: Column[] = [];
  let previousRideTimeMs = -Infinity;
  for (const { timestampMs, heartRateBpm } of samples) {
    const rideTimeMs = scale.getRideTimeMs(timestampMs);
    if (rideTimeMs - previousRideTimeMs > MAX_SAMPLE_AGE_MS) {
      run = [];
      runs.push(run);
    }
    previousRideTimeMs = rideTimeMs;

    const x = scale.getX(timestampMs);
    const column = run.at(-1);
    if (column && x - column.x < COLUMN_WIDTH) {
      column.totalBpm += heartRateBpm;
      column.sampleCount += 1;
    } else {
      run.push({ x, totalBpm: heartRateBpm, sampleCount: 1 });
    }
  }
  return runs;
}

/** SVG path data for the line and for the area under it. */
export function buildHeartRatePaths(
  samples: readonly HeartRateSample[],
  scale: TimelineScale,
  getY: (heartRateBpm: number) => number,
  baselineY: number,
): { linePath: string; areaPath: string } {
  let linePath = '';
  let areaPath = '';
  for (const run of groupIntoRuns(samples, scale)) {
    const points = run.map(
      ({ x, totalBpm, sampleCount }) => `${x.toFixed(1)} ${getY(totalBpm / sampleCount).toFixed(1)}`,
    );
    // The segment of zero length draws a run of one column as a dot.
    linePath += `M${points.join('L')}h0`;
    areaPath += `M${points.join('L')}V${baselineY}H${run[0]?.x.toFixed(1)}Z`;
  }
  return { linePath, areaPath };
}
