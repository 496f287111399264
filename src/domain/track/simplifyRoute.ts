import { MIN_TOLERANCE_M, projectPath, simplifyPath, splitPath, type ProjectedPoint } from './simplifyPath';
import type { TimedCoordinate } from './trackPoint';

/** A coarser tolerance, relative to the route's extent, visibly changes its shape. */
const MAX_TOLERANCE_FRACTION = 0.02;
/** The first tolerance tried, in units of the extent divided by `maxPointCount`. */
const INITIAL_TOLERANCE_FACTOR = 0.5;
const SAMPLED_BLOCK_STEP_COUNT = 24;

export interface RoutePoint extends TimedCoordinate {
  isConnected: boolean;
}

/** Two or more points joined by a line. */
export type RoutePath = readonly TimedCoordinate[];

type ProjectedPath = ProjectedPoint<RoutePoint>[];

function splitAtDisconnections(points: readonly RoutePoint[]): RoutePoint[][] {
  const paths: RoutePoint[][] = [];
  let path: RoutePoint[] | undefined;
  for (const point of points) {
    if (!path || !point.isConnected) {
      path = [];
      paths.push(path);
    }
    path.push(point);
  }
  return paths.filter(({ length }) => length > 1);
}

function countPoints(paths: readonly ProjectedPath[]): number {
  let pointCount = 0;
  for (const path of paths) pointCount += path.length;
  return pointCount;
}

function getExtentM(paths: readonly ProjectedPath[]): number {
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const path of paths) {
    for (const { x, y } of path) {
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return Math.max(maxX - minX, maxY - minY);
}

/** Keeps evenly spaced stretches, including the first and the last. */
function sampleStretches(paths: readonly ProjectedPath[], maxPointCount: number): ProjectedPath[] {
  const blocks = paths.flatMap((path) => splitPath(path, SAMPLED_BLOCK_STEP_COUNT));
  const keptCount = Math.min(Math.floor(maxPointCount / (SAMPLED_BLOCK_STEP_COUNT + 1)), blocks.length);
  return Array.from(
    { length: keptCount },
    (_, index) => blocks[Math.round((index * (blocks.length - 1)) / Math.max(keptCount - 1, 1))] ?? [],
  );
}

/**
 * Reduces the route to at most `maxPointCount` points, independently of gaits. A route that needs more at the
 * coarsest tolerance retraces itself, as in an arena, so it keeps some laps in shape instead of distorting all.
 */
export function simplifyRoute(points: readonly RoutePoint[], maxPointCount: number): RoutePath[] {
  const connectedPaths = splitAtDisconnections(points);
  const origin = connectedPaths[0]?.[0];
  if (!origin) return [];

  let paths = connectedPaths.map((path) => projectPath(path, origin));
  const extentM = getExtentM(paths);
  let toleranceM = Math.max(MIN_TOLERANCE_M, (extentM / maxPointCount) * INITIAL_TOLERANCE_FACTOR);
  do {
    paths = paths.map((path) => simplifyPath(path, toleranceM));
    toleranceM *= 2;
  } while (countPoints(paths) > maxPointCount && toleranceM <= extentM * MAX_TOLERANCE_FRACTION);

  if (countPoints(paths) > maxPointCount) paths = sampleStretches(paths, maxPointCount);
  return paths.map((path) => path.map((point) => point.source));
}
