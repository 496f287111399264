import type { SeededRandom } from './SeededRandom';

/** Meters from the start of the ride. */
export interface Position {
  eastM: number;
  northM: number;
}

const FULL_TURN = 2 * Math.PI;
const HACK_VERTEX_COUNT = 720;
const HACK_HARMONICS = [2, 3, 4, 5, 7, 9, 12, 17];
/** The loop stops short of its start, so that the start and end markers do not overlap. */
const HACK_LOOP_FRACTION = 0.985;

const ARENA_RADIUS_M = 10;
/** Half the distance between the centers of the end circles of a 20 x 60 m arena. */
const ARENA_CIRCLE_OFFSET_M = 20;
const ARC_VERTEX_COUNT = 24;

function measureDistanceM(from: Position, to: Position): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

function measurePathM(path: readonly Position[]): number {
  let lengthM = 0;
  for (const [index, vertex] of path.entries())
    lengthM += measureDistanceM(path[index - 1] ?? vertex, vertex);
  return lengthM;
}

/** Moves the first vertex to the origin, then scales and rotates around it. */
function transformPath(path: readonly Position[], scale: number, rotation: number): Position[] {
  const [origin] = path;
  if (!origin) return [];
  return path.map((vertex) => {
    const eastM = (vertex.eastM - origin.eastM) * scale;
    const northM = (vertex.northM - origin.northM) * scale;
    return {
      eastM: eastM * Math.cos(rotation) - northM * Math.sin(rotation),
      northM: eastM * Math.sin(rotation) + northM * Math.cos(rotation),
    };
  });
}

/** A loop of `lengthM`: an ellipse whose radius varies by a sum of random harmonics. */
export function createHackPath(lengthM: number, random: SeededRandom): Position[] {
  const harmonics = HACK_HARMONICS.map((frequency) => ({
    frequency,
    amplitude: random.getNumber(0.2, 0.6) / frequency ** 1.2,
    phase: random.getNumber(0, FULL_TURN),
  }));
  const aspectRatio = random.getNumber(1.3, 1.8);
  const startAngle = random.getNumber(0, FULL_TURN);
  const sweepAngle = random.getElement([-1, 1]) * FULL_TURN * HACK_LOOP_FRACTION;

  const path: Position[] = [];
  for (let index = 0; index <= HACK_VERTEX_COUNT; index++) {
    const angle = startAngle + (sweepAngle * index) / HACK_VERTEX_COUNT;
    let radius = 1;
    for (const { frequency, amplitude, phase } of harmonics)
      radius += amplitude * Math.sin(frequency * angle + phase);
    path.push({ eastM: aspectRatio * radius * Math.cos(angle), northM: radius * Math.sin(angle) });
  }
  return transformPath(path, lengthM / measurePathM(path), random.getNumber(-0.4, 0.4));
}

/** Angles are in turns, counterclockwise from east. */
function createArc(centerEastM: number, startTurn: number, endTurn: number): Position[] {
  return Array.from({ length: ARC_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = FULL_TURN * (startTurn + ((endTurn - startTurn) * index) / ARC_VERTEX_COUNT);
    return {
      eastM: centerEastM + ARENA_RADIUS_M * Math.cos(angle),
      northM: ARENA_RADIUS_M * Math.sin(angle),
    };
  });
}

/** School figures that start and end at the middle of the west short side, heading south. */
function createArenaFigures(): Position[][] {
  const west = -ARENA_CIRCLE_OFFSET_M;
  const east = ARENA_CIRCLE_OFFSET_M;
  const lap = [createArc(west, 0.5, 0.75), createArc(east, -0.25, 0.25), createArc(west, 0.25, 0.5)].flat();
  const circleAtWestEnd = createArc(west, 0.5, 1.5);
  const lapWithCircle = [
    createArc(west, 0.5, 0.75),
    createArc(east, -0.25, 1.25),
    createArc(west, 0.25, 0.5),
  ].flat();
  const changeOfRein = [
    createArc(west, 0.5, 0.8),
    createArc(east, 0.3, -0.3),
    createArc(west, 0.2, 0.5),
  ].flat();
  const serpentine = [
    createArc(west, 0.5, 1),
    createArc(0, 0.5, 0),
    createArc(east, -0.5, 0.25),
    createArc(west, 0.25, 0.5),
  ].flat();
  return [lap, lap, lap, circleAtWestEnd, lapWithCircle, changeOfRein, serpentine];
}

/** Laps, circles, diagonals and serpentines in a 20 x 60 m arena, at least `lengthM` long. */
export function createArenaPath(lengthM: number, random: SeededRandom): Position[] {
  const figures = createArenaFigures();
  const path: Position[] = [];
  let pathLengthM = 0;
  while (pathLengthM <= lengthM) {
    const figure = random.getElement(figures);
    for (const vertex of figure) path.push(vertex);
    pathLengthM += measurePathM(figure);
  }
  return transformPath(path, 1, random.getNumber(-0.4, 0.4));
}

/** Moves along a path, and stays at its last vertex once it is reached. */
export class PathCursor {
  private nextVertexIndex = 0;
  private position: Position = { eastM: 0, northM: 0 };

  constructor(private readonly path: readonly Position[]) {}

  advanceDistanceM(distanceM: number): Position {
    let remainingM = distanceM;
    let vertex = this.path[this.nextVertexIndex];
    while (vertex) {
      const edgeLengthM = measureDistanceM(this.position, vertex);
      if (edgeLengthM > remainingM) {
        const fraction = remainingM / edgeLengthM;
        this.position = {
          eastM: this.position.eastM + (vertex.eastM - this.position.eastM) * fraction,
          northM: this.position.northM + (vertex.northM - this.position.northM) * fraction,
        };
        break;
      }
      remainingM -= edgeLengthM;
      this.position = vertex;
      vertex = this.path[++this.nextVertexIndex];
    }
    return this.position;
  }
}
