import type { RideChoices } from '@/domain/ride/live/OpenRide';
import type { ServiceContext } from '@/services/ServiceContext';

import { useServices } from '../common/AppEnvironment';
import { useAction, type Action } from '../common/useAction';
import { isLocationPermitted, readLocationAccess } from './useLocationAccess';

/** Never rejects: without permission the ride records time only. */
async function requestLocationIfNeeded(context: ServiceContext): Promise<void> {
  try {
    if (!isLocationPermitted(await readLocationAccess(context))) await context.locationSource.requestAccess();
  } catch (error) {
    context.logger.logError('Requesting location access failed', error);
  }
}

export function useStartRide(): Action<RideChoices> {
  const { context, recorder } = useServices();
  return useAction(async (choices: RideChoices) => {
    if (!choices.isIndoor) await requestLocationIfNeeded(context);
    await recorder.startRide(choices);
    context.haptics.playFeedback('success');
  });
}
