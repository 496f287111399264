import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/ui/layout/Screen';

import { useServices } from '../common/AppEnvironment';
import { useIsScreenVisible } from '../common/lifecycle/useIsScreenVisible';
import { navigateBack } from '../common/navigateBack';
import { InterruptedRide } from './InterruptedRide';
import { LiveRide } from './LiveRide';
import { useLiveStatus } from './useLiveStatus';

/** Once no ride is open, whoever closed it: opens the last one shown if it was saved, and otherwise goes back. */
function useLeaveWhenClosed(openRideId: string | null): void {
  const { rides, context } = useServices();
  const isVisible = useIsScreenVisible();
  const [shownRideId, setShownRideId] = useState(openRideId);
  if (openRideId !== null && openRideId !== shownRideId) setShownRideId(openRideId);

  useEffect(() => {
    if (openRideId !== null || !isVisible) return;
    if (shownRideId === null) return navigateBack();
    let isCanceled = false;
    void rides
      .getRide(shownRideId)
      .catch((error: unknown) => context.logger.logError(`getRide failed for rideId=${shownRideId}`, error))
      .then((ride) => {
        if (isCanceled) return;
        if (ride) router.replace(`/ride/${ride.id}/summary`);
        else navigateBack();
      });
    return () => {
      isCanceled = true;
    };
  }, [openRideId, shownRideId, isVisible, rides, context]);
}

/** Shows the open ride. Leaving this screen never ends the ride. */
export function RecordingScreen(): ReactNode {
  const status = useLiveStatus();
  useLeaveWhenClosed(status?.rideId ?? null);

  if (!status) return <Screen>{null}</Screen>;
  if (status.phase === 'interrupted') return <InterruptedRide key={status.rideId} status={status} />;
  return <LiveRide key={status.rideId} status={status} />;
}
