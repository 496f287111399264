/** In order of rising speed. */
export const GAITS = ['halt', 'walk', 'trot', 'canter'] as const;
export type Gait = (typeof GAITS)[number];

/** `unknown` is ride time with neither a GPS fix nor a gait chosen by the rider. */
export type SegmentGait = Gait | 'unknown';

/** The order of legends and stacked bars. */
export const SEGMENT_GAITS: readonly SegmentGait[] = ['walk', 'trot', 'canter', 'halt', 'unknown'];

export type GaitTotals = Record<SegmentGait, number>;

export function createGaitTotals(): GaitTotals {
  return { halt: 0, walk: 0, trot: 0, canter: 0, unknown: 0 };
}

/** Exclusive upper speed bounds. Any speed from `trotMaxSpeedMps` up is canter. */
export interface GaitThresholds {
  haltMaxSpeedMps: number;
  walkMaxSpeedMps: number;
  trotMaxSpeedMps: number;
}

export const DEFAULT_GAIT_THRESHOLDS: GaitThresholds = {
  haltMaxSpeedMps: 0.5,
  walkMaxSpeedMps: 2.2,
  trotMaxSpeedMps: 4.2,
};

export function classifyGait(speedMps: number, thresholds: GaitThresholds): Gait {
  if (speedMps < thresholds.haltMaxSpeedMps) return 'halt';
  if (speedMps < thresholds.walkMaxSpeedMps) return 'walk';
  if (speedMps < thresholds.trotMaxSpeedMps) return 'trot';
  return 'canter';
}
