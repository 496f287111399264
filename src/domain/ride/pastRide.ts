import type { StableSelection } from '../stable/stable';
import { MS_PER_MINUTE } from '../time/duration';
import { analyzeRide } from './analyzeRide';
import type { RideAnalysis } from './rideAnalysis';
import { createTimeOnlyInputs, type RideInputs } from './rideInputs';

/** A ride that the rider types in. */
export interface PastRide extends StableSelection {
  startTimestampMs: number;
  utcOffsetMin: number;
  durationMin: number;
  /** 0 when none was given. */
  distanceM: number;
  notes: string | null;
  lessonId: string | null;
}

/** The values with which the form for a new past ride opens. */
export interface PastRideDefaults extends StableSelection {
  startTimestampMs: number;
  durationMin: number;
}

/** A past ride is one `unknown` segment, which carries the typed distance. */
export function analyzePastRide({ startTimestampMs, durationMin, distanceM }: PastRide): {
  inputs: RideInputs;
  analysis: RideAnalysis;
} {
  const range = {
    startTimestampMs,
    endTimestampMs: startTimestampMs + Math.round(durationMin * MS_PER_MINUTE),
  };
  const inputs = createTimeOnlyInputs(range);
  const { segments, totals } = analyzeRide(inputs);
  const analysis: RideAnalysis = {
    points: [],
    hasTrack: false,
    segments: segments.map((segment) => ({ ...segment, distanceM })),
    totals: { ...totals, distanceM, distanceMByGait: { ...totals.distanceMByGait, unknown: distanceM } },
  };
  return { inputs, analysis };
}
