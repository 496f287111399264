import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import type { LocationProblem } from '@/domain/ride/live/recordingStatus';
import { Banner } from '@/ui/feedback/Banner';

import { useServices } from '../AppEnvironment';
import { useAction } from '../useAction';
import { OPEN_SETTINGS_FAILURE_MESSAGE } from './failureMessages';

const TEXTS_BY_PROBLEM: Record<LocationProblem, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Location isn’t allowed',
    message: 'This ride records time only. Allow location to get your route, distance and gaits.',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'An approximate location can’t follow a horse. Turn on precise location to get your route.',
  },
  servicesDisabled: {
    title: 'Location services are off',
    message: 'This ride records time only until you turn them on.',
  },
  needsForeground: {
    title: 'GPS couldn’t start',
    message: 'Your time is still being recorded. Check this app’s location access, then come back here.',
  },
};

/** Says why a ride gets no route, and opens the page of the phone's settings that fixes it. */
export function LocationProblemBanner({ problem }: { problem: LocationProblem }): ReactNode {
  const { systemSettings } = useServices().context;
  const openSettings = useAction(() =>
    problem === 'servicesDisabled' ? systemSettings.openLocationSettings() : systemSettings.openAppSettings(),
  );
  const { title, message } = TEXTS_BY_PROBLEM[problem];
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={title}
      message={openSettings.error ? `${message} ${OPEN_SETTINGS_FAILURE_MESSAGE}` : message}
      action={{ label: 'Open phone settings', onPress: () => openSettings.runAction() }}
    />
  );
}
