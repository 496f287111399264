import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { PastRideValues } from '@/domain/ride/pastRideSchema';
import type { Ride } from '@/domain/ride/ride';
import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '@/domain/time/duration';
import { convertFromMeters } from '@/domain/units/conversions';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useServices } from '../common/AppEnvironment';
import { RideLoader } from '../common/rides/RideLoader';
import { PastRideForm } from './PastRideForm';

export function EditPastRideScreen(): ReactNode {
  return (
    <RideLoader>
      {(ride) =>
        ride.source === 'manual' ? (
          <EditPastRideForm ride={ride} />
        ) : (
          <Redirect href={`/ride/${ride.id}/edit`} />
        )
      }
    </RideLoader>
  );
}

function EditPastRideForm({ ride }: { ride: Ride }): ReactNode {
  const { context, pastRides } = useServices();
  const { distanceUnit, formatInputNumber } = useFormatter();
  const { horseId, instructorId, disciplineId, lessonId, totals } = ride;
  // The pickers work in the phone's time zone, and must show the time where the ride took place.
  const zoneShiftMin = ride.utcOffsetMin - context.clock.getUtcOffsetMin(ride.startTimestampMs);
  const zoneShiftMs = zoneShiftMin * MS_PER_MINUTE;

  function saveRide({ selection, startTimestampMs, ...values }: PastRideValues): Promise<void> {
    return pastRides.savePastRide(ride.id, {
      ...values,
      ...selection,
      startTimestampMs: startTimestampMs - zoneShiftMs,
      utcOffsetMin: context.clock.getUtcOffsetMin(startTimestampMs) + zoneShiftMin,
      lessonId,
    });
  }

  return (
    <PastRideForm
      title="Edit ride"
      defaultValues={{
        startTimestampMs: ride.startTimestampMs + zoneShiftMs,
        duration: formatInputNumber(totals.rideDurationSec / SECONDS_PER_MINUTE, 2),
        distance:
          totals.distanceM > 0 ? formatInputNumber(convertFromMeters(totals.distanceM, distanceUnit), 2) : '',
        selection: { horseId, instructorId, disciplineId },
        notes: ride.notes ?? '',
      }}
      zoneShiftMs={zoneShiftMs}
      onSave={saveRide}
    />
  );
}
