export interface Clock {
  /** Epoch milliseconds. The rider or the network can move this value in either direction. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin in this process. Never decreases, but can stand still in deep sleep. */
  getMonotonicTimeMs(): number;
  /** Minutes east of UTC in the phone's time zone at `timestampMs`. */
  getUtcOffsetMin(timestampMs: number): number;
  /** Returns a function that cancels the timer. Timers do not fire while the app is suspended. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
