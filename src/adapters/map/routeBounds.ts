import type { Coordinate, RouteChunk } from '@/domain/track/track';

const METERS_PER_LATITUDE_DEG = 111_195;
const MAX_ARENA_SPAN_M = 100;
/** Keeps the camera from zooming in past the map's detail on the first fixes of a ride. */
const MIN_CAMERA_SPAN_M = 60;

/** In degrees. `east` exceeds 180, or `west` is below -180, when the route crosses the antimeridian. */
export interface RouteBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Chunks are immutable, so a fix scans only the open chunk. */
const boundsByChunk = new WeakMap<RouteChunk, RouteBounds | null>();

/** Returns the equivalent of `longitude` that is within 180° of `referenceLongitude`. */
function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude + 360 * Math.round((referenceLongitude - longitude) / 360);
}

function mergeBounds(first: RouteBounds | null, second: RouteBounds | null): RouteBounds | null {
  if (!first || !second) return first ?? second;
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, unwrapLongitude(second.west, first.west)),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, unwrapLongitude(second.east, first.west)),
  };
}

function getChunkBounds(chunk: RouteChunk): RouteBounds | null {
  const cachedBounds = boundsByChunk.get(chunk);
  if (cachedBounds !== undefined) return cachedBounds;

  let bounds: RouteBounds | null = null;
  for (const line of chunk.lines) {
    for (const { latitude, longitude } of line.coordinates) {
      bounds = mergeBounds(bounds, { south: latitude, west: longitude, north: latitude, east: longitude });
    }
  }
  boundsByChunk.set(chunk, bounds);
  return bounds;
}

/** Returns `null` for a route without coordinates. */
export function getRouteBounds(chunks: readonly RouteChunk[]): RouteBounds | null {
  let bounds: RouteBounds | null = null;
  for (const chunk of chunks) bounds = mergeBounds(bounds, getChunkBounds(chunk));
  return bounds;
}

function getMetersPerLongitudeDeg(latitude: number): number {
  return METERS_PER_LATITUDE_DEG * Math.cos((latitude * Math.PI) / 180);
}

export function isArenaSized({ south, west, north, east }: RouteBounds): boolean {
  const heightM = (north - south) * METERS_PER_LATITUDE_DEG;
  const widthM = (east - west) * getMetersPerLongitudeDeg(south);
  return Math.max(heightM, widthM) <= MAX_ARENA_SPAN_M;
}

/** Returns the south-west and north-east corners of the area that the camera shows. */
export function getCameraCorners({ south, west, north, east }: RouteBounds): [Coordinate, Coordinate] {
  const latitudeMargin = Math.max(0, MIN_CAMERA_SPAN_M / METERS_PER_LATITUDE_DEG - (north - south)) / 2;
  const longitudeMargin =
    Math.max(0, MIN_CAMERA_SPAN_M / getMetersPerLongitudeDeg(south) - (east - west)) / 2;
  return [
    { latitude: south - latitudeMargin, longitude: unwrapLongitude(west - longitudeMargin, 0) },
    { latitude: north + latitudeMargin, longitude: unwrapLongitude(east + longitudeMargin, 0) },
  ];
}
