import type { Clock } from '@/ports/Clock';

export class SystemClock implements Clock {
  getTimeMs(): number {
    return Date.now();
  }

  getMonotonicTimeMs(): number {
    return performance.now();
  }

  getUtcOffsetMin(timestampMs: number): number {
    // getTimezoneOffset counts minutes west. Subtraction, unlike negation, never returns -0.
    return 0 - new Date(timestampMs).getTimezoneOffset();
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }
}
