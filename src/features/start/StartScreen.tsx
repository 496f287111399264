import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { RideChoices } from '@/domain/ride/OpenRide';
import { EMPTY_STABLE_SELECTION } from '@/domain/stable/stable';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { navigateBack } from '../common/navigateBack';
import { useHasOpenRide } from '../common/useHasOpenRide';
import { StartForm } from './StartForm';

const BLANK_CHOICES: RideChoices = { ...EMPTY_STABLE_SELECTION, lessonId: null, isIndoor: false };

/** `null` while loading. A failed query gives blank choices, since it must not keep the rider from starting. */
function useInitialChoices(): RideChoices | null {
  const { rides } = useServices();
  const { data, isPending } = useQuery({
    queryKey: ['lastRideChoices'],
    queryFn: () => rides.getLastRideChoices(),
    // The form copies its first value, so a cached one would be that of an earlier ride.
    gcTime: 0,
  });
  return isPending ? null : { ...BLANK_CHOICES, ...data };
}

/** Gives way to the recording screen as soon as a ride is open, wherever it was started. */
export function StartScreen(): ReactNode {
  const initialChoices = useInitialChoices();
  const hasOpenRide = useHasOpenRide();
  const isFocused = useIsFocused();

  useEffect(() => {
    // `dismissTo` returns to a recording screen in the stack, and otherwise replaces this screen.
    if (hasOpenRide && isFocused) router.dismissTo('/recording');
  }, [hasOpenRide, isFocused]);

  if (initialChoices) return <StartForm initialChoices={initialChoices} />;
  return (
    <StackScreen onCancel={navigateBack}>
      <LoadingState />
    </StackScreen>
  );
}
