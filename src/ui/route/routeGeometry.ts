import type { SegmentGait } from '@/domain/gait/gait';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  wrapLongitude,
} from '@/domain/track/geodesy';
import type { Coordinate, RouteLine } from '@/domain/track/track';

/** The smallest extent that fills the view, so that the first strides of a ride are not magnified. */
const MIN_FITTED_EXTENT_M = 40;

const MAX_ARENA_EXTENT_M = 110;

/** The diameter of the start ring and of the end dot, in points. */
const ENDPOINT_DIAMETER = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Edges {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Projected lines, in meters east and south of `origin`. */
export interface RouteGeometry {
  origin: Coordinate;
  pathsByGait: Record<SegmentGait, string>;
  bounds: Edges;
}

/** A point in meters is drawn at `offset + point * scale`. */
export interface ViewTransform {
  scale: number;
  offset: Point;
}

/** An equirectangular projection around `origin`, in meters. It is continuous across the antimeridian. */
export function projectCoordinate(coordinate: Coordinate, origin: Coordinate): Point {
  return {
    x: wrapLongitude(coordinate.longitude - origin.longitude) * getMetersPerLongitudeDegree(origin.latitude),
    y: (origin.latitude - coordinate.latitude) * METERS_PER_LATITUDE_DEGREE,
  };
}

function buildGeometry(lines: readonly RouteLine[], origin: Coordinate): RouteGeometry {
  const pathsByGait = { halt: '', walk: '', trot: '', canter: '', unknown: '' };
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { gait, coordinates } of lines) {
    let command = 'M';
    for (const coordinate of coordinates) {
      const { x, y } = projectCoordinate(coordinate, origin);
      pathsByGait[gait] += `${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      command = 'L';
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return { origin, pathsByGait, bounds };
}

const geometryCache = new WeakMap<readonly RouteLine[], RouteGeometry>();

/** Caches by the identity of `lines`, so that a live fix projects only the open chunk. */
export function getRouteGeometry(lines: readonly RouteLine[], origin: Coordinate): RouteGeometry {
  const cached = geometryCache.get(lines);
  if (cached?.origin.latitude === origin.latitude && cached.origin.longitude === origin.longitude)
    return cached;
  const geometry = buildGeometry(lines, origin);
  geometryCache.set(lines, geometry);
  return geometry;
}

export function mergeBounds(geometries: readonly RouteGeometry[]): Edges {
  const merged = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { bounds } of geometries) {
    merged.left = Math.min(merged.left, bounds.left);
    merged.right = Math.max(merged.right, bounds.right);
    merged.top = Math.min(merged.top, bounds.top);
    merged.bottom = Math.max(merged.bottom, bounds.bottom);
  }
  return merged;
}

/** Centers `bounds` inside `viewport` at the largest uniform scale that fits. */
export function fitBounds(bounds: Edges, viewport: Edges): ViewTransform {
  const viewportWidth = Math.max(1, viewport.right - viewport.left);
  const viewportHeight = Math.max(1, viewport.bottom - viewport.top);
  const scale = Math.min(
    viewportWidth / (bounds.right - bounds.left),
    viewportHeight / (bounds.bottom - bounds.top),
    Math.max(viewportWidth, viewportHeight) / MIN_FITTED_EXTENT_M,
  );
  return {
    scale,
    offset: {
      x: (viewport.left + viewport.right - (bounds.left + bounds.right) * scale) / 2,
      y: (viewport.top + viewport.bottom - (bounds.top + bounds.bottom) * scale) / 2,
    },
  };
}

/** An arena is drawn thinner, so that its laps stay apart. The edges are in meters. */
export function isArenaSized({ top, right, bottom, left }: Edges): boolean {
  return Math.max(right - left, bottom - top) <= MAX_ARENA_EXTENT_M;
}

/** True when the end dot would touch the start ring, which is then left out. `scale` is in points per meter. */
export function areEndpointsOverlapping(start: Coordinate, end: Coordinate, scale: number): boolean {
  const { x, y } = projectCoordinate(end, start);
  return Math.hypot(x, y) * scale < ENDPOINT_DIAMETER;
}
