import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  containsDate,
  getCalendarRange,
  getLastDate,
  shiftDate,
  splitRange,
  type DateRange,
  type FirstWeekday,
} from '@/domain/time/dateRange';
import type { LocalDate } from '@/domain/time/localDate';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { RetryBanner } from '../../common/feedback/RetryBanner';
import { openRideList } from '../openRideList';
import { RangeStepper } from '../RangeStepper';
import { useRidingDays } from '../statsQueries';
import { CalendarDay } from './CalendarDay';

interface CalendarCardProps {
  /** The months that overlap it can be shown, up to that of `latestDate`. */
  period: DateRange;
  latestDate: LocalDate;
  today: LocalDate;
}

/** The whole weeks that overlap `month`, each as its seven days. */
function getWeekRows(month: DateRange, firstWeekday: FirstWeekday): DateRange[][] {
  return splitRange(month, 'week', firstWeekday).map(({ startDate }) =>
    splitRange(getCalendarRange('week', startDate, firstWeekday), 'day', firstWeekday),
  );
}

/** One month of riding days. It opens on the period's latest month. */
export function CalendarCard({ period, latestDate, today }: CalendarCardProps): ReactNode {
  const { formatDate, formatCount, locale } = useFormatter();
  const lastDate = containsDate(period, latestDate) ? latestDate : getLastDate(period);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const month = getCalendarRange('month', chosenDate ?? lastDate, locale.firstWeekday);
  const { data: ridingDays, isError, refetch } = useRidingDays(month);
  const weeks = getWeekRows(month, locale.firstWeekday);

  function renderDay(day: DateRange): ReactNode {
    if (!containsDate(month, day.startDate)) return <View key={day.startDate} style={styles.cell} />;
    const sums = ridingDays?.find(({ date }) => date === day.startDate);
    return <CalendarDay key={day.startDate} day={day} today={today} sums={sums} />;
  }

  return (
    <Card>
      <RangeStepper
        title={formatDate(month.startDate, 'monthYear')}
        stepName="calendar month"
        hasPrevious={month.startDate > period.startDate}
        hasNext={month.endDate <= lastDate}
        onStep={(direction) => setChosenDate(shiftDate(month.startDate, 'month', direction))}
      />
      <View style={styles.grid}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0]?.map(({ startDate }) => (
            <Text key={startDate} variant="caption" color="textSecondary" align="center" style={styles.cell}>
              {formatDate(startDate, 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
      {isError ? (
        <RetryBanner message="The riding days didn’t load." onRetry={refetch} />
      ) : (
        // On the narrowest phones a day is less than a touch target wide, so the month opens its rides too.
        <Button
          variant="text"
          label={ridingDays ? `${formatCount(ridingDays.length, 'day')} in the saddle` : 'Counting days'}
          isDisabled={!ridingDays?.length}
          style={styles.monthButton}
          onPress={() => openRideList(month)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  monthButton: { marginVertical: -SPACING.sm },
  grid: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  cell: { flex: 1 },
});
