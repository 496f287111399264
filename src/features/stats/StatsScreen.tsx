import { useState, type ReactNode } from 'react';

import type { PeriodKind } from '@/domain/stats/period';
import type { LocalDate } from '@/domain/time/localDate';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { TabScreen } from '@/ui/layout/TabScreen';

import { QueryFallback } from '../common/feedback/QueryFallback';
import { useToday } from '../common/lifecycle/useToday';
import { PeriodStats } from './PeriodStats';
import { useStats } from './statsQueries';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

export function StatsScreen(): ReactNode {
  const today = useToday();
  const { firstWeekday } = useFormatter().locale;
  const [kind, setKind] = useState<PeriodKind>('month');
  // `null` follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const query = useStats({ kind, date: chosenDate ?? today, today, firstWeekday });

  function showCurrentPeriod(nextKind: PeriodKind): void {
    setKind(nextKind);
    setChosenDate(null);
  }

  return (
    <TabScreen title="Stats">
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={kind} onChange={showCurrentPeriod} />
      {query.isSuccess ? (
        <PeriodStats stats={query.data} today={today} onShowDate={setChosenDate} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle="Your stats didn’t load"
          loadingLabel="Adding up your rides"
        />
      )}
    </TabScreen>
  );
}
