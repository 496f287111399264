import type { Coordinate } from './track';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Maps a longitude, or a difference of two, from -540..540 to -180..180. */
export function wrapLongitude(longitude: number): number {
  if (longitude > 180) return longitude - 360;
  if (longitude < -180) return longitude + 360;
  return longitude;
}

/** The haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** Interpolates linearly, along the shorter way around the antimeridian. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: wrapLongitude(from.longitude + wrapLongitude(to.longitude - from.longitude) * fraction),
  };
}
