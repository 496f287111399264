import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/ui/format/FormatterProvider';

import { useRideList } from '../common/rides/rideQueries';
import { RideRow } from '../common/rides/RideRow';

const ROW_HEIGHT = 82;

/** Reads the ride anew, since the rider can open it from the report and then edit or delete it. */
export function ImportedRideRow({ rideId }: { rideId: string }): ReactNode {
  const { formatDate } = useFormatter();
  const { data: rides, isPending } = useRideList({ rideId });
  const ride = rides?.[0];
  if (isPending) return <View style={styles.placeholder} />;
  return ride && <RideRow ride={ride} dateText={formatDate(ride.localDate, 'dayMonthYear')} />;
}

const styles = StyleSheet.create({ placeholder: { height: ROW_HEIGHT } });
