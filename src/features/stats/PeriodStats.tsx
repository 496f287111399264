import { useState, type ReactNode } from 'react';

import { getLatestDate } from '@/domain/stats/period';
import type { Stats, StatsMeasure } from '@/domain/stats/stats';
import { shiftDate } from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';

import { BestsCard } from './BestsCard';
import { BreakdownCard } from './BreakdownCard';
import { CalendarCard } from './calendar/CalendarCard';
import { PeriodChart } from './chart/PeriodChart';
import { EmptyPeriod } from './EmptyPeriod';
import { PeriodTotals } from './PeriodTotals';
import { RangeStepper } from './RangeStepper';
import { formatPeriod } from './statsLabels';

interface PeriodStatsProps {
  stats: Stats;
  today: LocalDate;
  onShowDate: (date: LocalDate) => void;
}

export function PeriodStats({ stats, today, onShowDate }: PeriodStatsProps): ReactNode {
  const { period, rideDateBounds, totals } = stats;
  const formatter = useFormatter();
  const [chosenMeasure, setChosenMeasure] = useState<StatsMeasure>('rideDurationSec');
  if (!rideDateBounds) return <EmptyPeriod stats={stats} today={today} onShowDate={onShowDate} />;

  const hasRides = totals.rideCount > 0;
  const measure = totals.distanceM > 0 ? chosenMeasure : 'rideDurationSec';
  const latestDate = getLatestDate(today, rideDateBounds);
  // As a key, it clears the selected bar and the calendar's month when the period changes.
  const periodKey = `${period.kind}/${period.startDate}/${period.endDate}`;

  function stepPeriod(direction: -1 | 1): void {
    onShowDate(direction === 1 ? period.endDate : shiftDate(period.startDate, 'day', -1));
  }

  return (
    <>
      <Card>
        <RangeStepper
          title={formatPeriod(period, today, formatter)}
          stepName={period.kind}
          hasPrevious={rideDateBounds.firstDate < period.startDate}
          hasNext={period.endDate <= latestDate}
          onStep={stepPeriod}
        />
        {hasRides && <PeriodTotals stats={stats} today={today} />}
        {hasRides && (
          <PeriodChart
            key={periodKey}
            stats={stats}
            measure={measure}
            today={today}
            onMeasureChange={setChosenMeasure}
          />
        )}
      </Card>
      {hasRides ? (
        <>
          <BestsCard stats={stats} today={today} />
          <BreakdownCard kind="horse" stats={stats} measure={measure} />
          <BreakdownCard kind="discipline" stats={stats} measure={measure} />
          <BreakdownCard kind="instructor" stats={stats} measure={measure} />
          <CalendarCard key={periodKey} period={period} latestDate={latestDate} today={today} />
        </>
      ) : (
        <EmptyPeriod stats={stats} today={today} onShowDate={onShowDate} />
      )}
    </>
  );
}
