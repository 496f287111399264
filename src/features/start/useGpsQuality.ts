import { useEffect, useState } from 'react';

import { RECORDED_MAX_GAP_MS } from '@/domain/ride/rideInputs';
import { classifyFixQuality } from '@/domain/track/gpsQuality';
import type { LocationFix } from '@/domain/track/track';

import { useServices } from '../common/AppEnvironment';
import { useIsScreenVisible } from '../common/lifecycle/useIsScreenVisible';

export type StartGpsQuality = 'searching' | 'good' | 'weak';

/** Watches the position while the screen is visible, which also warms up the receiver for the ride. */
export function useGpsQuality(): StartGpsQuality {
  const { locationSource, clock, logger } = useServices().context;
  const isVisible = useIsScreenVisible();
  const [quality, setQuality] = useState<StartGpsQuality>('searching');

  useEffect(() => {
    if (!isVisible) return;
    const startExpiry = (): (() => void) =>
      clock.startTimer(() => setQuality('searching'), RECORDED_MAX_GAP_MS);
    let cancelExpiry = startExpiry();

    function handleFix(fix: LocationFix): void {
      setQuality(classifyFixQuality(fix));
      cancelExpiry();
      cancelExpiry = startExpiry();
    }

    const subscription = locationSource
      .watchPosition(handleFix)
      .catch((error: unknown) => logger.logError('watchPosition failed', error));
    return () => {
      cancelExpiry();
      void subscription.then((stopWatching) => stopWatching?.());
    };
  }, [isVisible, locationSource, clock, logger]);

  return quality;
}
