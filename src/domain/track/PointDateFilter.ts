import { MS_PER_DAY, MS_PER_MINUTE } from '../time/duration';
import type { TrackPoint } from './trackPoint';

export const MAX_FUTURE_MS = MS_PER_MINUTE;

/** This many consecutive batches that are misdated by the same offset establish that offset. */
const CORRECTION_BATCH_COUNT = 3;
/** Delivery delays make the offsets of such batches differ by up to this much. */
const OFFSET_TOLERANCE_MS = 30_000;
/** The GPS week number wraps after 1024 weeks, and some receivers then report a date that much earlier. */
const WEEK_ROLLOVER_MS = 1024 * 7 * MS_PER_DAY;

interface MisdatedBatch {
  points: readonly TrackPoint[];
  newestTimestampMs: number;
  offsetMs: number;
}

interface RideTimes {
  startTimestampMs: number;
  currentTimestampMs: number;
  /** What `RideClock` adds to the phone's time. */
  clockOffsetMs: number;
}

function shiftIntoRide(points: readonly TrackPoint[], offsetMs: number, times: RideTimes): TrackPoint[] {
  const shiftedPoints =
    offsetMs === 0
      ? points
      : points.map((point) => ({ ...point, timestampMs: point.timestampMs + offsetMs }));
  return shiftedPoints.filter(
    ({ timestampMs }) =>
      timestampMs >= times.startTimestampMs && timestampMs <= times.currentTimestampMs + MAX_FUTURE_MS,
  );
}

function correctWeekRollover(point: TrackPoint, currentTimestampMs: number): TrackPoint {
  const isRolledOver = Math.abs(currentTimestampMs - point.timestampMs - WEEK_ROLLOVER_MS) < MS_PER_DAY;
  return isRolledOver ? { ...point, timestampMs: point.timestampMs + WEEK_ROLLOVER_MS } : point;
}

/** Drops points dated outside the ride, and corrects a receiver whose date is consistently wrong. */
export class PointDateFilter {
  private misdatedBatches: MisdatedBatch[] = [];

  constructor(private offsetMs: number) {}

  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** Returns ascending `batch` in the ride's time, preceded by any held batches that a correction releases. */
  filterBatch(batch: readonly TrackPoint[], times: RideTimes): TrackPoint[] {
    const points = batch.map((point) => correctWeekRollover(point, times.currentTimestampMs));
    const newestTimestampMs = points[points.length - 1]?.timestampMs;
    if (newestTimestampMs === undefined) return [];

    // A platform stamps fixes with either the receiver's clock or the phone's. The better fit tells which.
    const ageMs = times.currentTimestampMs - newestTimestampMs;
    const isPhoneTime = Math.abs(ageMs - times.clockOffsetMs) < Math.abs(ageMs - this.offsetMs);
    const datedPoints = shiftIntoRide(points, isPhoneTime ? times.clockOffsetMs : this.offsetMs, times);
    if (datedPoints.length > 0) {
      this.misdatedBatches = [];
      return datedPoints;
    }

    this.holdBatch({ points, newestTimestampMs, offsetMs: ageMs });
    if (this.misdatedBatches.length < CORRECTION_BATCH_COUNT) return [];
    const heldBatches = this.misdatedBatches.splice(0);
    this.offsetMs = Math.min(...heldBatches.map((held) => held.offsetMs));
    return heldBatches.flatMap((held) => shiftIntoRide(held.points, this.offsetMs, times));
  }

  private holdBatch(batch: MisdatedBatch): void {
    const last = this.misdatedBatches[this.misdatedBatches.length - 1];
    if (last && Math.abs(batch.offsetMs - last.offsetMs) > OFFSET_TOLERANCE_MS) this.misdatedBatches = [];
    // A cached fix that is delivered again is no evidence of a running clock.
    else if (last && batch.newestTimestampMs === last.newestTimestampMs) return;
    this.misdatedBatches.push(batch);
  }
}
