import { MS_PER_SECOND } from '../time/duration';
import { getDistanceM } from './geodesy';
import type { TrackPoint } from './trackPoint';

export const MAX_SPEED_MPS = 15;

/** This many consecutive points that agree with each other replace the reference point. */
const REPLACEMENT_POINT_COUNT = 3;

/** A first step is a jump when it exceeds this multiple of what the reported speed covers, plus the margin. */
const MAX_FIRST_STEP_RATIO = 2;
const FIRST_STEP_MARGIN_M = 25;

/** Returns the distance between the points, or `Infinity` when it implies more than `MAX_SPEED_MPS`. */
function getPlausibleDistanceM(from: TrackPoint, to: TrackPoint): number {
  const distanceM = getDistanceM(from, to);
  const maxDistanceM = (MAX_SPEED_MPS * (to.timestampMs - from.timestampMs)) / MS_PER_SECOND;
  return distanceM <= maxDistanceM ? distanceM : Infinity;
}

/** A first fix can be a cached or network position, which a long step makes plausible under `MAX_SPEED_MPS`. */
function isFirstStepJump(from: TrackPoint, to: TrackPoint, distanceM: number): boolean {
  const reportedSpeedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);
  if (reportedSpeedMps === 0) return false;
  const reportedDistanceM = (reportedSpeedMps * (to.timestampMs - from.timestampMs)) / MS_PER_SECOND;
  return distanceM > reportedDistanceM * MAX_FIRST_STEP_RATIO + FIRST_STEP_MARGIN_M;
}

/** Drops points that imply an impossible speed, and recovers when the reference point was the wrong one. */
export class JumpFilter {
  private reference: TrackPoint | null = null;
  private isReferenceConnected = false;
  private candidates: TrackPoint[] = [];

  /** `stepDistanceM` is `null` for a point that is not connected to the previous accepted one. */
  constructor(private readonly onAccept: (point: TrackPoint, stepDistanceM: number | null) => void) {}

  /** Disconnects the next point from the earlier ones. */
  resetReference(): void {
    this.reference = null;
    this.candidates = [];
  }

  addPoint(point: TrackPoint): void {
    if (!this.reference) return this.acceptPoint(point, null);

    const referenceDistanceM = getPlausibleDistanceM(this.reference, point);
    const lastCandidate = this.candidates[this.candidates.length - 1];
    const candidateDistanceM = lastCandidate ? getPlausibleDistanceM(lastCandidate, point) : Infinity;

    // Any jump becomes plausible once enough time has passed, so the nearer of the two decides.
    if (candidateDistanceM < referenceDistanceM) {
      this.candidates.push(point);
      if (this.candidates.length === REPLACEMENT_POINT_COUNT) this.acceptCandidates();
    } else if (referenceDistanceM === Infinity) {
      this.candidates = [point];
    } else {
      if (lastCandidate) this.candidates = [];
      const isJump = !this.isReferenceConnected && isFirstStepJump(this.reference, point, referenceDistanceM);
      this.acceptPoint(point, isJump ? null : referenceDistanceM);
    }
  }

  private acceptCandidates(): void {
    const { candidates } = this;
    this.resetReference();
    for (const candidate of candidates) this.addPoint(candidate);
  }

  private acceptPoint(point: TrackPoint, stepDistanceM: number | null): void {
    this.reference = point;
    this.isReferenceConnected = stepDistanceM !== null;
    this.onAccept(point, stepDistanceM);
  }
}
