import type { SegmentGait } from '../gait/gait';
import type { TimeRange } from '../time/duration';
import { findCoordinate, findPointIndex } from '../track/pointSearch';
import { simplifyRoute, type RoutePath, type RoutePoint } from '../track/simplifyRoute';
import type { Coordinate, RouteLine } from '../track/track';
import type { RideAnalysis } from './rideAnalysis';

/** Each colored span adds up to two points to `maxPointCount`. */
const MAP_LIMITS = { maxPointCount: 5000, maxSpanCount: 600 };
const THUMBNAIL_LIMITS = { maxPointCount: 200, maxSpanCount: 100 };

export interface ColoredSpan extends TimeRange {
  gait: SegmentGait;
}

function getDurationMs(range: TimeRange): number {
  return range.endTimestampMs - range.startTimestampMs;
}

/** Beyond `maxSpanCount`, the shortest segments take the color of the one before. The spans have no holes. */
function buildColoredSpans(segments: readonly ColoredSpan[], maxSpanCount: number): ColoredSpan[] {
  const longestSegments = new Set(
    [...segments]
      .sort((first, second) => getDurationMs(second) - getDurationMs(first))
      .slice(0, maxSpanCount),
  );
  const spans: ColoredSpan[] = [];
  for (const segment of segments) {
    const lastSpan = spans[spans.length - 1];
    if (!longestSegments.has(segment) || lastSpan?.gait === segment.gait) continue;
    if (lastSpan) lastSpan.endTimestampMs = segment.startTimestampMs;
    const startTimestampMs = lastSpan ? segment.startTimestampMs : -Infinity;
    spans.push({ startTimestampMs, endTimestampMs: Infinity, gait: segment.gait });
  }
  return spans;
}

/** The ends lie on the unsimplified track, so that a color changes exactly where the gait did. */
function cutPath(path: RoutePath, points: readonly RoutePoint[], range: TimeRange): Coordinate[] {
  const innerPoints = path.slice(
    findPointIndex(path, range.startTimestampMs + 1),
    findPointIndex(path, range.endTimestampMs),
  );
  return [
    findCoordinate(points, range.startTimestampMs),
    ...innerPoints.map(({ latitude, longitude }) => ({ latitude, longitude })),
    findCoordinate(points, range.endTimestampMs),
  ].filter((coordinate) => coordinate !== null);
}

function colorPaths(
  paths: readonly RoutePath[],
  points: readonly RoutePoint[],
  spans: readonly ColoredSpan[],
): RouteLine[] {
  const lines: RouteLine[] = [];
  let spanIndex = 0;
  for (const path of paths) {
    let startTimestampMs = path[0]?.timestampMs ?? 0;
    const pathEndTimestampMs = path[path.length - 1]?.timestampMs ?? 0;
    while (startTimestampMs < pathEndTimestampMs) {
      const span = spans[spanIndex];
      if (!span) return lines;
      if (span.startTimestampMs >= pathEndTimestampMs) break;
      startTimestampMs = Math.max(startTimestampMs, span.startTimestampMs);
      const endTimestampMs = Math.min(span.endTimestampMs, pathEndTimestampMs);
      if (endTimestampMs > startTimestampMs) {
        lines.push({
          gait: span.gait,
          coordinates: cutPath(path, points, { startTimestampMs, endTimestampMs }),
        });
        startTimestampMs = endTimestampMs;
      }
      if (span.endTimestampMs <= pathEndTimestampMs) spanIndex++;
    }
  }
  return lines;
}

/** The shape of the route for the map. It stays valid when gaits change, but not when the trim range does. */
export function buildRoutePaths(points: readonly RoutePoint[]): RoutePath[] {
  return simplifyRoute(points, MAP_LIMITS.maxPointCount);
}

/** An editor passes the `paths` of an earlier `buildRoutePaths` call, to redo only the coloring. */
export function buildRouteLines(
  { points, segments }: { points: readonly RoutePoint[]; segments: readonly ColoredSpan[] },
  paths: readonly RoutePath[] = buildRoutePaths(points),
): RouteLine[] {
  return colorPaths(paths, points, buildColoredSpans(segments, MAP_LIMITS.maxSpanCount));
}

/** The part of the route inside `range`, for highlighting. */
export function buildRangeLines({ points, segments }: RideAnalysis, range: TimeRange): RouteLine[] {
  const { startTimestampMs, endTimestampMs } = range;
  // The point beyond each end lets the line reach a bound that lies between two points.
  const rangePoints = points.slice(
    Math.max(findPointIndex(points, startTimestampMs) - 1, 0),
    findPointIndex(points, endTimestampMs) + 1,
  );
  const rangeSegments = segments.filter(
    (segment) => segment.endTimestampMs > startTimestampMs && segment.startTimestampMs < endTimestampMs,
  );
  const spans = buildColoredSpans(rangeSegments, MAP_LIMITS.maxSpanCount).map((span) => ({
    gait: span.gait,
    startTimestampMs: Math.max(span.startTimestampMs, startTimestampMs),
    endTimestampMs: Math.min(span.endTimestampMs, endTimestampMs),
  }));
  return colorPaths(buildRoutePaths(rangePoints), points, spans);
}

export function buildThumbnailLines({ points, segments }: RideAnalysis): RouteLine[] {
  const paths = simplifyRoute(points, THUMBNAIL_LIMITS.maxPointCount);
  return colorPaths(paths, points, buildColoredSpans(segments, THUMBNAIL_LIMITS.maxSpanCount));
}
