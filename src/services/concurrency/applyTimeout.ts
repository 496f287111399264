import { TimeoutError } from '@/domain/errors';
import type { Clock } from '@/ports/Clock';

/** Settles as `operation` does, or rejects with `TimeoutError` after `timeoutMs`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(cancelTimer);
  });
}
