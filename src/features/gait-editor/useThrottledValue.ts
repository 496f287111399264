import { useEffect, useEffectEvent, useState } from 'react';

/** Follows `value`, with at least `intervalMs` from the render of one result to the next. 0 follows it at once. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const isStale = throttledValue !== value;
  if (isStale && intervalMs === 0) setThrottledValue(value);

  const publishLatestValue = useEffectEvent(() => setThrottledValue(value));
  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(() => publishLatestValue(), intervalMs);
    return () => clearTimeout(timer);
  }, [isStale, throttledValue, intervalMs]);

  return throttledValue;
}
