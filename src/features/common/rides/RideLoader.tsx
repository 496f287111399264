import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { StackScreen } from '@/ui/layout/StackScreen';

import { NotFoundScreen } from '../feedback/NotFoundScreen';
import { QueryFallback } from '../feedback/QueryFallback';
import { navigateBack } from '../navigateBack';
import { useRide } from './rideQueries';

/** Renders a screen for the ride with the route's `id`, or its loading, error or not-found state. */
export function RideLoader({ children }: { children: (ride: Ride) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRide(id);
  const ride = query.data;
  if (ride) return <Fragment key={ride.id}>{children(ride)}</Fragment>;
  if (ride === null) {
    return (
      <NotFoundScreen title="Ride not found" message="It may have been deleted. Your other rides are safe." />
    );
  }
  return (
    <StackScreen onBack={navigateBack}>
      <QueryFallback query={query} errorTitle="This ride didn’t load" />
    </StackScreen>
  );
}
