import type { SegmentGait } from '../../gait/gait';
import { MIN_TOLERANCE_M, projectPath, simplifyPath } from '../../track/simplifyPath';
import type { RoutePoint } from '../../track/simplifyRoute';
import type { RouteChunk, RouteLine } from '../../track/track';
import { buildRouteLines, type ColoredSpan } from '../routeLines';

const CHUNK_STEP_COUNT = 300;

/** Chunks closed since the last merge may add this much to the map: about two hours in an arena. */
const MAX_UNMERGED_POINT_COUNT = 3000;
const MAX_UNMERGED_LINE_COUNT = 300;

interface TimedLine extends RouteLine {
  coordinates: RoutePoint[];
}

function simplifyLine(line: TimedLine): TimedLine {
  const [origin] = line.coordinates;
  if (!origin) return line;
  const keptPoints = simplifyPath(projectPath(line.coordinates, origin), MIN_TOLERANCE_M);
  return { gait: line.gait, coordinates: keptPoints.map((point) => point.source) };
}

function copyLine({ gait, coordinates }: RouteLine): RouteLine {
  return { gait, coordinates: coordinates.slice() };
}

/**
 * Builds the route of an open ride. A full chunk is simplified once. When the closed chunks grow too large,
 * they are merged into one, which has the limits of a saved route.
 */
export class LiveRoute {
  private closedChunks: RouteChunk[] = [];
  /** All closed chunks as they were before any merge, so that repeated merges lose no further detail. */
  private readonly closedPoints: RoutePoint[] = [];
  private readonly closedSpans: ColoredSpan[] = [];
  private unmergedPointCount = 0;
  private unmergedLineCount = 0;
  private openLines: TimedLine[] = [];
  private openStepCount = 0;
  private lastPoint: RoutePoint | null = null;
  private snapshot: readonly RouteChunk[] | null = null;

  addPoint(point: RoutePoint, stepGait: SegmentGait): void {
    const from = this.lastPoint;
    const { timestampMs, latitude, longitude, isConnected } = point;
    const to = { timestampMs, latitude, longitude, isConnected };
    this.lastPoint = to;
    if (!from || !isConnected) return;

    const line = this.openLines[this.openLines.length - 1];
    if (line?.gait === stepGait && line.coordinates[line.coordinates.length - 1] === from)
      line.coordinates.push(to);
    else this.openLines.push({ gait: stepGait, coordinates: [from, to] });

    this.snapshot = null;
    if (++this.openStepCount === CHUNK_STEP_COUNT) this.closeChunk();
  }

  /** Returns the same array until the route changes. */
  getChunks(): readonly RouteChunk[] {
    if (this.snapshot) return this.snapshot;
    // Merging here instead of in `closeChunk` lets a restored ride merge once.
    if (
      this.unmergedPointCount > MAX_UNMERGED_POINT_COUNT ||
      this.unmergedLineCount > MAX_UNMERGED_LINE_COUNT
    )
      this.mergeClosedChunks();
    const openChunk = { chunkIndex: this.closedChunks.length, lines: this.openLines.map(copyLine) };
    this.snapshot = this.closedChunks.concat(openChunk.lines.length > 0 ? openChunk : []);
    return this.snapshot;
  }

  private closeChunk(): void {
    const lines = this.openLines.map(simplifyLine);
    for (const line of lines) this.addClosedLine(line);
    this.closedChunks.push({ chunkIndex: this.closedChunks.length, lines });
    this.openLines = [];
    this.openStepCount = 0;
  }

  private addClosedLine({ gait, coordinates: points }: TimedLine): void {
    const firstPoint = points[0];
    const lastPoint = points[points.length - 1];
    if (!firstPoint || !lastPoint) return;
    const isContinuation = this.closedPoints[this.closedPoints.length - 1] === firstPoint;
    this.closedPoints.push(...points.slice(isContinuation ? 1 : 0));

    const lastSpan = this.closedSpans[this.closedSpans.length - 1];
    const endTimestampMs = lastPoint.timestampMs;
    if (lastSpan?.gait === gait) lastSpan.endTimestampMs = endTimestampMs;
    else this.closedSpans.push({ gait, startTimestampMs: firstPoint.timestampMs, endTimestampMs });

    this.unmergedPointCount += points.length;
    this.unmergedLineCount++;
  }

  private mergeClosedChunks(): void {
    const lines = buildRouteLines({ points: this.closedPoints, segments: this.closedSpans });
    this.closedChunks = [{ chunkIndex: 0, lines }];
    this.unmergedPointCount = 0;
    this.unmergedLineCount = 0;
  }
}
