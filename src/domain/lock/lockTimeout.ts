import { MS_PER_SECOND } from '../time/duration';

const LOCK_TIMEOUT_MS = 60 * MS_PER_SECOND;
/** Covers rounding and the network's small corrections to the phone's clock. */
const CLOCK_TOLERANCE_MS = 2 * MS_PER_SECOND;

export interface ClockReading {
  timeMs: number;
  monotonicTimeMs: number;
}

/** Reads both clocks: the rider can set one back, and the other can stand still while the phone sleeps. */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const elapsedMs = end.timeMs - start.timeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const wasClockSetBack = elapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(elapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
