import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { PastRideValues } from '@/domain/ride/pastRideSchema';
import { clearUnavailableItems } from '@/domain/stable/stable';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { QueryFallback } from '../common/feedback/QueryFallback';
import { useLessonIdParameter } from '../common/lessons/useLessonIdParameter';
import { navigateBack } from '../common/navigateBack';
import { PastRideForm } from './PastRideForm';
import { usePastRideDefaults } from './usePastRideDefaults';

const TITLE = 'Add a past ride';

/** The optional `lessonId` parameter fills the form from that lesson, and links the ride to it. */
export function NewPastRideScreen(): ReactNode {
  const { context, pastRides } = useServices();
  const stable = useStable();
  const lessonId = useLessonIdParameter();
  // One id for the life of the form, so that a repeated save cannot add a second ride.
  const [rideId] = useState(() => context.idGenerator.generateId());
  const query = usePastRideDefaults(rideId, lessonId);
  const defaults = query.data;

  function saveRide({ selection, ...values }: PastRideValues): Promise<void> {
    const utcOffsetMin = context.clock.getUtcOffsetMin(values.startTimestampMs);
    return pastRides.savePastRide(rideId, { ...values, ...selection, utcOffsetMin, lessonId });
  }

  if (!defaults) {
    return (
      <StackScreen title={TITLE} onCancel={navigateBack}>
        <QueryFallback query={query} />
      </StackScreen>
    );
  }
  return (
    <PastRideForm
      title={TITLE}
      defaultValues={{
        startTimestampMs: defaults.startTimestampMs,
        duration: String(defaults.durationMin),
        distance: '',
        selection: clearUnavailableItems(stable, defaults),
        notes: '',
      }}
      onSave={saveRide}
      onComplete={() => router.replace(`/ride/${rideId}`)}
    />
  );
}
