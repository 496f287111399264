import type { SegmentGait } from '../gait/gait';
import { MIN_TOLERANCE_M, projectPath, simplifyPath } from './simplifyPath';
import type { RoutePoint } from './simplifyRoute';
import type { Coordinate, RouteChunk, RouteLine } from './track';

const CHUNK_STEP_COUNT = 300;

function simplifyLine(line: RouteLine): RouteLine {
  const [origin] = line.coordinates;
  if (!origin) return line;
  const keptPoints = simplifyPath(projectPath(line.coordinates, origin), MIN_TOLERANCE_M);
  return { gait: line.gait, coordinates: keptPoints.map((point) => point.source) };
}

/** Builds the route of an open ride. A full chunk is simplified once and never changes again. */
export class LiveRoute {
  private readonly closedChunks: RouteChunk[] = [];
  private openLines: { gait: SegmentGait; coordinates: Coordinate[] }[] = [];
  private openStepCount = 0;
  private lastCoordinate: Coordinate | null = null;
  private snapshot: readonly RouteChunk[] | null = null;

  addPoint(point: RoutePoint, stepGait: SegmentGait): void {
    const from = this.lastCoordinate;
    const to = { latitude: point.latitude, longitude: point.longitude };
    this.lastCoordinate = to;
    if (!from || !point.isConnected) return;

    const line = this.openLines[this.openLines.length - 1];
    if (line?.gait === stepGait && line.coordinates[line.coordinates.length - 1] === from)
      line.coordinates.push(to);
    else this.openLines.push({ gait: stepGait, coordinates: [from, to] });

    this.snapshot = null;
    if (++this.openStepCount === CHUNK_STEP_COUNT) this.closeChunk();
  }

  /** Returns the same array until the route changes. */
  getChunks(): readonly RouteChunk[] {
    this.snapshot ??= this.closedChunks.concat(this.copyOpenChunk() ?? []);
    return this.snapshot;
  }

  private copyOpenChunk(): RouteChunk | null {
    if (this.openLines.length === 0) return null;
    const lines = this.openLines.map(({ gait, coordinates }) => ({ gait, coordinates: coordinates.slice() }));
    return { chunkIndex: this.closedChunks.length, lines };
  }

  private closeChunk(): void {
    this.closedChunks.push({ chunkIndex: this.closedChunks.length, lines: this.openLines.map(simplifyLine) });
    this.openLines = [];
    this.openStepCount = 0;
  }
}
