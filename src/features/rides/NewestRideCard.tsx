import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RideListItem } from '@/domain/ride/rideList';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { RideCard } from '../common/rides/RideCard';
import { describeRide } from '../common/rides/rideLabels';

export function NewestRideCard({ ride, dateText }: { ride: RideListItem; dateText: string }): ReactNode {
  const { accessibilityLabel } = describeRide(ride, dateText, useStable(), useFormatter());
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => router.navigate(`/ride/${ride.id}`)}
      style={styles.card}
    >
      <RideCard ride={ride} lines={ride.thumbnailLines} dateText={dateText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
