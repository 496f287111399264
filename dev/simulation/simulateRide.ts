import type { Gait } from '@/domain/gait/gait';
import { MS_PER_SECOND } from '@/domain/time/duration';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@/domain/track/geodesy';
import type { Coordinate, LocationFix } from '@/domain/track/track';

import { CorrelatedNoise } from './CorrelatedNoise';
import { createGaitPlan, type GaitStep, type SimulatedRideKind } from './gaitPlan';
import { createArenaPath, createHackPath, PathCursor } from './paths';
import { SeededRandom } from './SeededRandom';

export type GaitSpeedsMps = Record<Exclude<Gait, 'halt'>, number>;

/** Standard deviations. */
export interface GpsNoise {
  positionM: number;
  speedMps: number;
}

export interface SimulationOptions {
  kind: SimulatedRideKind;
  seed: number;
  startTimestampMs: number;
  durationSec: number;
  /** Default 1. */
  sampleIntervalSec?: number;
  origin?: Coordinate;
  gaitSpeedsMps?: GaitSpeedsMps;
  noise?: GpsNoise;
}

export interface SimulatedRide {
  fixes: LocationFix[];
  /** The true gaits, in order from `startTimestampMs`. */
  gaitPlan: GaitStep[];
  /** The true distance, without GPS noise. */
  distanceM: number;
}

const DEFAULT_GAIT_SPEEDS_MPS: Record<SimulatedRideKind, GaitSpeedsMps> = {
  hack: { walk: 1.6, trot: 3.4, canter: 5.6 },
  arena: { walk: 1.5, trot: 3.1, canter: 5 },
};
const DEFAULT_NOISE: GpsNoise = { positionM: 1.5, speedMps: 0.15 };
/** Open heath in the New Forest, England. */
const DEFAULT_ORIGIN: Coordinate = { latitude: 50.8453, longitude: -1.6312 };

const MAX_ACCELERATION_MPS2 = 1.2;
/** The horse's own change of pace within a gait, as a fraction of the gait's speed. */
const PACE_DEVIATION = 0.05;
const MIN_ACCURACY_M = 3;

/** The true speed in each second of the plan. */
function createSpeedProfile(
  gaitPlan: readonly GaitStep[],
  gaitSpeedsMps: GaitSpeedsMps,
  random: SeededRandom,
): number[] {
  const paceNoise = new CorrelatedNoise(random, PACE_DEVIATION, 20);
  const speedsMps: number[] = [];
  let speedMps = gaitSpeedsMps.walk;
  for (const { gait, durationSec } of gaitPlan) {
    for (let second = 0; second < durationSec; second++) {
      const targetSpeedMps = gait === 'halt' ? 0 : gaitSpeedsMps[gait] * (1 + paceNoise.getNextValue());
      speedMps += Math.max(
        -MAX_ACCELERATION_MPS2,
        Math.min(MAX_ACCELERATION_MPS2, targetSpeedMps - speedMps),
      );
      speedsMps.push(speedMps);
    }
  }
  return speedsMps;
}

/** Generates the fixes that a phone would report on a ride. Equal options give an equal ride. */
export function simulateRide({
  kind,
  seed,
  startTimestampMs,
  durationSec,
  sampleIntervalSec = 1,
  origin = DEFAULT_ORIGIN,
  gaitSpeedsMps = DEFAULT_GAIT_SPEEDS_MPS[kind],
  noise = DEFAULT_NOISE,
}: SimulationOptions): SimulatedRide {
  const random = new SeededRandom(seed);
  const gaitPlan = createGaitPlan(kind, durationSec, random);
  const speedsMps = createSpeedProfile(gaitPlan, gaitSpeedsMps, random);
  let distanceM = 0;
  for (const speedMps of speedsMps) distanceM += speedMps;

  const createPath = kind === 'hack' ? createHackPath : createArenaPath;
  const cursor = new PathCursor(createPath(distanceM, random));
  const eastNoise = new CorrelatedNoise(random, noise.positionM, 60);
  const northNoise = new CorrelatedNoise(random, noise.positionM, 60);
  const speedNoise = new CorrelatedNoise(random, noise.speedMps, 2);
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin.latitude);

  const fixes: LocationFix[] = [];
  // Each speed belongs to the second before its fix, so the first fix is at the origin.
  for (const [second, speedMps] of [gaitSpeedsMps.walk, ...speedsMps].entries()) {
    const position = cursor.advanceDistanceM(second === 0 ? 0 : speedMps);
    const eastErrorM = eastNoise.getNextValue();
    const northErrorM = northNoise.getNextValue();
    const speedErrorMps = speedNoise.getNextValue();
    if (second % sampleIntervalSec !== 0) continue;
    fixes.push({
      timestampMs: startTimestampMs + second * MS_PER_SECOND,
      latitude: origin.latitude + (position.northM + northErrorM) / METERS_PER_LATITUDE_DEGREE,
      longitude: origin.longitude + (position.eastM + eastErrorM) / metersPerLongitudeDegree,
      accuracyM: MIN_ACCURACY_M + Math.hypot(eastErrorM, northErrorM),
      speedMps: Math.abs(speedMps + speedErrorMps),
    });
  }
  return { fixes, gaitPlan, distanceM };
}
