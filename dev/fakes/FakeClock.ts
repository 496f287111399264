import type { Clock } from '@/ports/Clock';

interface Timer {
  dueMonotonicTimeMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  /** Overrides the offset of the process's time zone. */
  utcOffsetMin: number | null = null;
  private monotonicTimeMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private timeMs: number) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getUtcOffsetMin(timestampMs: number): number {
    // Subtracting from 0 avoids -0 for UTC.
    return this.utcOffsetMin ?? 0 - new Date(timestampMs).getTimezoneOffset();
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueMonotonicTimeMs: this.monotonicTimeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceTimeMs(durationMs: number): void {
    this.advanceTimeWithoutTimers(durationMs);
    this.fireDueTimers();
  }

  advanceTimeWithoutTimers(durationMs: number): void {
    this.timeMs += durationMs;
    this.monotonicTimeMs += durationMs;
  }

  /** Fires the earliest first. */
  fireDueTimers(): void {
    const dueTimers = [...this.timers]
      .filter((timer) => timer.dueMonotonicTimeMs <= this.monotonicTimeMs)
      .sort((first, second) => first.dueMonotonicTimeMs - second.dueMonotonicTimeMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }

  /** Changes the phone's time setting: no time passes and no timer fires. */
  setTimeMs(timeMs: number): void {
    this.timeMs = timeMs;
  }
}
