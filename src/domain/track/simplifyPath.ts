import simplify from 'simplify-js';

import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE, wrapLongitude } from './geodesy';
import type { Coordinate } from './track';

/** Below the width of a drawn line at the closest zoom that fits an arena. */
export const MIN_TOLERANCE_M = 0.75;

/** Douglas-Peucker is quadratic on repeated laps. Working in blocks keeps it linear in the ride's length. */
const BLOCK_POINT_COUNT = 64;

export interface ProjectedPoint<Source> {
  x: number;
  y: number;
  source: Source;
}

/** Projects to meters east and north of `origin`. */
export function projectPath<Source extends Coordinate>(
  path: readonly Source[],
  origin: Coordinate,
): ProjectedPoint<Source>[] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(origin.latitude);
  return path.map((source) => ({
    x: wrapLongitude(source.longitude - origin.longitude) * metersPerLongitudeDegree,
    y: (source.latitude - origin.latitude) * METERS_PER_LATITUDE_DEGREE,
    source,
  }));
}

/** Splits `path` into blocks of at most `stepCount` steps. Neighbors share a point. */
export function splitPath<Point>(path: readonly Point[], stepCount: number): Point[][] {
  const blocks: Point[][] = [];
  for (let index = 0; index < path.length - 1; index += stepCount) {
    blocks.push(path.slice(index, index + stepCount + 1));
  }
  return blocks;
}

/** Returns a subset of `path` that includes both of its ends. */
export function simplifyPath<Source>(
  path: readonly ProjectedPoint<Source>[],
  toleranceM: number,
): ProjectedPoint<Source>[] {
  const keptPoints = path.slice(0, 1);
  for (const block of splitPath(path, BLOCK_POINT_COUNT)) {
    // simplify-js returns the objects that it was given, but its types are not generic.
    const simplified = simplify(block, toleranceM, true) as ProjectedPoint<Source>[];
    keptPoints.push(...simplified.slice(1));
  }
  return keptPoints;
}
