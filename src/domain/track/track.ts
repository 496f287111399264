import type { SegmentGait } from '../gait/gait';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** One position as the platform reports it. Any field can hold an invalid value. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  accuracyM: number | null;
  speedMps: number | null;
}

/** A run of the route in one gait, with two or more coordinates. */
export interface RouteLine {
  gait: SegmentGait;
  coordinates: readonly Coordinate[];
}

/** An immutable part of a live route. Only the last chunk is replaced when a fix arrives. */
export interface RouteChunk {
  chunkIndex: number;
  lines: readonly RouteLine[];
}
