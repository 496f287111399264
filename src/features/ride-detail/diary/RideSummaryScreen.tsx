import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { IconButton } from '@/ui/controls/IconButton';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Screen } from '@/ui/layout/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useCurrentTimeMs } from '../../common/lifecycle/useCurrentTimeMs';
import { RideCard } from '../../common/rides/RideCard';
import { RideLoader } from '../../common/rides/RideLoader';
import { useRideTrack } from '../../common/rides/rideQueries';
import { RideTrimSuggestion } from '../../common/rides/RideTrimSuggestion';
import { TrimmedTimeRow } from '../../common/rides/TrimmedTimeRow';
import { DiaryFields } from './DiaryFields';
import { DiaryFooter } from './DiaryFooter';

/** Follows Finish. The ride is already stored, so everything here is optional. */
export function RideSummaryScreen(): ReactNode {
  return <RideLoader>{(ride) => <RideSummary ride={ride} />}</RideLoader>;
}

function RideSummary({ ride }: { ride: Ride }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const dateText = formatRelativeDate(ride.localDate, useCurrentTimeMs());
  const { data: track } = useRideTrack(ride.id);

  function openRide(): void {
    router.replace(`/ride/${ride.id}`);
  }

  return (
    <Screen footer={<DiaryFooter rideId={ride.id} onDone={openRide} />}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          Ride saved
        </Text>
        <IconButton icon={X} label="Close" onPress={openRide} />
      </View>
      <RideCard ride={ride} lines={track?.routeLines ?? []} dateText={dateText} />
      <TrimmedTimeRow rideId={ride.id} />
      <RideTrimSuggestion ride={ride} />
      <DiaryFields ride={ride} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { flex: 1 },
});
