import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GaitRows } from '@/ui/gait/GaitRows';
import { Card } from '@/ui/layout/Card';

import { isGpsExpected } from '../common/rides/rideLabels';
import { RideTimeline, type RideTimelineProps } from './timeline/RideTimeline';

/** The timeline, and the gait rows that are also the map's legend. */
export function GaitsCard(timelineProps: RideTimelineProps): ReactNode {
  const { ride } = timelineProps;
  return (
    <Card
      title="Gaits"
      action={{
        label: 'Edit',
        accessibilityLabel: 'Edit gaits',
        onPress: () => router.navigate(`/ride/${ride.id}/gaits`),
      }}
    >
      <RideTimeline {...timelineProps} />
      <GaitRows
        durationSecByGait={ride.totals.durationSecByGait}
        distanceMByGait={ride.hasTrack ? ride.totals.distanceMByGait : undefined}
        isGpsExpected={isGpsExpected(ride)}
      />
    </Card>
  );
}
