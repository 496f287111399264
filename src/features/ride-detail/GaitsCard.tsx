import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GaitRows } from '@/ui/gait/GaitRows';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { hasKnownGait, isGpsExpected } from '../common/rides/rideLabels';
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
      {hasKnownGait(ride) || ride.hasTrack ? (
        <View style={styles.timeline}>
          <RideTimeline {...timelineProps} />
        </View>
      ) : (
        <Text color="textSecondary">No gaits were recorded. Press Edit to mark them yourself.</Text>
      )}
      <GaitRows
        durationSecByGait={ride.totals.durationSecByGait}
        distanceMByGait={ride.hasTrack ? ride.totals.distanceMByGait : undefined}
        isGpsExpected={isGpsExpected(ride)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The timeline's readout serves as the card's subtitle.
  timeline: { marginTop: -SPACING.sm },
});
