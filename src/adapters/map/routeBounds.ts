import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  wrapLongitude,
} from '@/domain/track/geodesy';
import type { Coordinate, RouteChunk } from '@/domain/track/track';
import { getRouteGeometry, mergeBounds, type Edges } from '@/ui/route/routeGeometry';

/** Keeps the camera from zooming in past the map's detail on the first fixes of a ride. */
const MIN_CAMERA_EXTENT_M = 60;

/** The edges are in meters east and south of `origin`. */
export interface RouteBounds extends Edges {
  origin: Coordinate;
}

/** Returns `null` for a route without coordinates. */
export function getRouteBounds(chunks: readonly RouteChunk[]): RouteBounds | null {
  const origin = chunks.find(({ lines }) => lines.length > 0)?.lines[0]?.coordinates[0];
  if (!origin) return null;
  return { origin, ...mergeBounds(chunks.map(({ lines }) => getRouteGeometry(lines, origin))) };
}

function offsetCoordinate(origin: Coordinate, eastM: number, southM: number): Coordinate {
  return {
    latitude: origin.latitude - southM / METERS_PER_LATITUDE_DEGREE,
    longitude: wrapLongitude(origin.longitude + eastM / getMetersPerLongitudeDegree(origin.latitude)),
  };
}

/** Returns the south-west and north-east corners of the area that the camera shows. */
export function getCameraCorners({
  origin,
  top,
  right,
  bottom,
  left,
}: RouteBounds): [Coordinate, Coordinate] {
  const horizontalMarginM = Math.max(0, MIN_CAMERA_EXTENT_M - (right - left)) / 2;
  const verticalMarginM = Math.max(0, MIN_CAMERA_EXTENT_M - (bottom - top)) / 2;
  return [
    offsetCoordinate(origin, left - horizontalMarginM, bottom + verticalMarginM),
    offsetCoordinate(origin, right + horizontalMarginM, top - verticalMarginM),
  ];
}
