/** A smaller disagreement between the two clocks is drift. */
const MIN_JUMP_MS = 2000;

export interface ClockReading {
  phoneTimeMs: number;
  monotonicTimeMs: number;
  /** The app was in the foreground since the previous reading, so the phone did not sleep. */
  wasAwake: boolean;
}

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

  private measureJumpMs({ phoneTimeMs, monotonicTimeMs, wasAwake }: ClockReading): number {
    const last = this.lastReading;
    // After a restart there is no monotonic reference, and only a clock set back can be recognized.
    if (!last) return Math.min(Math.round(phoneTimeMs) + this.offsetMs - this.timestampMs, 0);

    const jumpMs = Math.round(phoneTimeMs - last.phoneTimeMs - (monotonicTimeMs - last.monotonicTimeMs));
    // Deep sleep stops the monotonic clock, which looks like a forward jump but is ride time.
    return jumpMs < -MIN_JUMP_MS || (wasAwake && jumpMs > MIN_JUMP_MS) ? jumpMs : 0;
  }
}
