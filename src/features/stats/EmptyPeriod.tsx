import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { getPeriod } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { containsDate } from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { useFormatter } from '@/ui/format/FormatterProvider';

import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { formatPeriod } from './statsLabels';

interface EmptyPeriodProps {
  stats: Stats;
  today: LocalDate;
  onShowDate: (date: LocalDate) => void;
}

/** Offers the latest period that has rides, or the first ride when there is none. */
export function EmptyPeriod({
  stats: { period, rideDateBounds },
  today,
  onShowDate,
}: EmptyPeriodProps): ReactNode {
  const formatter = useFormatter();
  const hasOpenRide = useHasOpenRide();
  if (!rideDateBounds) {
    return (
      <EmptyState
        illustration="stats"
        title="No rides to count yet"
        message="Your time in the saddle adds up here after your first ride."
        action={
          hasOpenRide
            ? undefined
            : { label: 'Start ride', icon: Play, onPress: () => router.navigate('/start') }
        }
      />
    );
  }
  const { latestDate } = rideDateBounds;
  const latestPeriod = getPeriod(
    { kind: period.kind, date: latestDate, today, firstWeekday: formatter.locale.firstWeekday },
    rideDateBounds,
  );
  return (
    <EmptyState
      illustration="emptyPeriod"
      title={`No rides ${containsDate(period, today) ? 'this' : 'that'} ${period.kind}`}
      message={`Your latest ride was on ${formatter.formatDate(latestDate, 'dayMonthYear')}.`}
      action={{
        label: `Show ${formatPeriod(latestPeriod, today, formatter)}`,
        onPress: () => onShowDate(latestDate),
      }}
    />
  );
}
