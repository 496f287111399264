import type { Gait } from '../../gait/gait';
import type { MeasuredPoint } from '../../track/TrackMeasurer';

/** Shorter movement, such as a fidgeting horse or GPS drift, does not end a halt. */
const MIN_MOVEMENT_MS = 30_000;

export interface Halt {
  startTimestampMs: number;
  /** Counts measured steps only, so time without GPS adds nothing. */
  durationMs: number;
}

/** Times the halt that an open ride is in, from the timestamps of its points. */
export class HaltTimer {
  private halt: Halt | null = null;
  private movementMs = 0;
  private lastTimestampMs = 0;

  getHalt(): Readonly<Halt> | null {
    return this.halt;
  }

  addStep({ timestampMs, isConnected, isRunStart }: MeasuredPoint, detectedGait: Gait): void {
    const stepMs = isRunStart ? 0 : timestampMs - this.lastTimestampMs;
    this.lastTimestampMs = timestampMs;
    this.movementMs = detectedGait === 'halt' ? 0 : this.movementMs + stepMs;
    if (!isConnected || this.movementMs >= MIN_MOVEMENT_MS) this.halt = null;
    if (detectedGait !== 'halt') return;
    this.halt ??= { startTimestampMs: timestampMs, durationMs: 0 };
    this.halt.durationMs += stepMs;
  }
}
