import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { haveSameYear } from '@/domain/time/localDate';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Section } from '@/ui/layout/Section';

import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { useToday } from '../common/lifecycle/useToday';
import { RideRow } from '../common/rides/RideRow';
import type { HorseRides } from './useHorseRides';

export function RecentRides({ horseId, totals, recentRides }: HorseRides & { horseId: string }): ReactNode {
  const { formatCount, formatRelativeDate } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const today = useToday();
  if (recentRides.length === 0) return null;
  return (
    <Section label="Latest rides">
      {recentRides.map((ride) => {
        const dateStyle = haveSameYear(ride.localDate, today) ? 'dayMonth' : 'dayMonthYear';
        return (
          <RideRow
            key={ride.id}
            ride={ride}
            dateText={formatRelativeDate(ride.localDate, nowMs, dateStyle)}
          />
        );
      })}
      {totals.rideCount > recentRides.length && (
        <Button
          label={`See all ${formatCount(totals.rideCount, 'ride')}`}
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/rides', params: { horseId } })}
        />
      )}
    </Section>
  );
}
