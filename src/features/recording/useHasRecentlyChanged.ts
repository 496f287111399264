import { useEffect, useState } from 'react';

/** Whether `value` first appeared, or last changed, less than `durationMs` ago. */
export function useHasRecentlyChanged(value: boolean, durationMs: number): boolean {
  const [stableValue, setStableValue] = useState<boolean | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStableValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return value !== stableValue;
}
