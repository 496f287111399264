import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '@/domain/time/duration';

import { useServices } from '../AppEnvironment';

/** The current time, updated once a minute and on return to the foreground: for "Today" and "in 8 hours". */
export function useCurrentTimeMs(): number {
  const { clock, appLifecycle } = useServices().context;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    function updateTime(): void {
      if (appLifecycle.getState() === 'active') setTimeMs(clock.getTimeMs());
    }
    const cancelTimer = clock.startTimer(updateTime, MS_PER_MINUTE - (timeMs % MS_PER_MINUTE));
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appLifecycle, clock, timeMs]);

  return timeMs;
}
