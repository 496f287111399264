/** Several times the cost of analyzing one point without JIT, which leaves most frames of a drag to its handle. */
const THROTTLE_MS_PER_POINT = 0.02;

/** How long a drag waits before it repeats a computation over `pointCount` points. */
export function getThrottleIntervalMs(pointCount: number): number {
  return pointCount * THROTTLE_MS_PER_POINT;
}
