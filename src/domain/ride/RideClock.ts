import { MS_PER_MINUTE } from '../time/duration';

/** A smaller disagreement between the two clocks is drift. */
const MIN_JUMP_MS = 2000;
/** The monotonic clock can stand still in the background, so only this much counts as a forward jump there. */
const MIN_BACKGROUND_JUMP_MS = 10 * MS_PER_MINUTE;

export interface ClockReading {
  phoneTimeMs: number;
  monotonicTimeMs: number;
  /** The evidence that the phone did not sleep since the previous reading. */
  awakeEvidence: 'foreground' | 'continuousTrack' | 'none';
}

const MIN_FORWARD_JUMP_MS: Record<ClockReading['awakeEvidence'], number> = {
  foreground: MIN_JUMP_MS,
  continuousTrack: MIN_BACKGROUND_JUMP_MS,
  none: Infinity,
};

/** The time line of one ride: the phone's time plus an offset that cancels changes to the phone's clock. */
export class RideClock {
  private lastReading: ClockReading | null = null;

  /** `timestampMs` is the latest time that the ride is known to have reached. */
  constructor(
    private offsetMs: number,
    private timestampMs: number,
  ) {}

  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** The ride's time at the last reading. It never decreases. */
  getTimestampMs(): number {
    return this.timestampMs;
  }

  addReading(reading: ClockReading): void {
    this.offsetMs -= this.measureJumpMs(reading);
    this.lastReading = reading;
    this.timestampMs = Math.max(this.timestampMs, Math.round(reading.phoneTimeMs) + this.offsetMs);
  }

  private measureJumpMs({ phoneTimeMs, monotonicTimeMs, awakeEvidence }: ClockReading): number {
    const last = this.lastReading;
    // After a restart there is no monotonic reference, and only a clock set back can be recognized.
    if (!last) return Math.min(Math.round(phoneTimeMs) + this.offsetMs - this.timestampMs, 0);

    const jumpMs = Math.round(phoneTimeMs - last.phoneTimeMs - (monotonicTimeMs - last.monotonicTimeMs));
    return jumpMs < -MIN_JUMP_MS || jumpMs > MIN_FORWARD_JUMP_MS[awakeEvidence] ? jumpMs : 0;
  }
}
