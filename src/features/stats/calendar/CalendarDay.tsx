import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RideSums } from '@/domain/stats/stats';
import type { DateRange } from '@/domain/time/dateRange';
import { getDayOfMonth, type LocalDate } from '@/domain/time/localDate';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '@/ui/theme/tokens';

import { openRideList } from '../openRideList';

const DISC_SIZE = 32;
const RING_GAP = 1.5;

interface CalendarDayProps {
  day: DateRange;
  today: LocalDate;
  /** Omitted for a day without rides. */
  sums?: RideSums;
}

/** A riding day is a filled disc that opens its rides. Today has a ring. */
export function CalendarDay({ day, today, sums }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatCount, formatDuration } = useFormatter();
  const disc = (
    <View style={[styles.ring, day.startDate === today && styles.todayRing]}>
      <View style={[styles.disc, sums && styles.riddenDisc]}>
        <Text
          variant={sums ? 'secondaryStrong' : 'secondary'}
          color={sums ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {getDayOfMonth(day.startDate)}
        </Text>
      </View>
    </View>
  );
  if (!sums)
    return (
      <View aria-hidden style={styles.cell}>
        {disc}
      </View>
    );
  const dateText = formatDate(day.startDate, 'weekdayDayMonth');
  return (
    <Touchable
      aria-label={`${dateText}, ${formatCount(sums.rideCount, 'ride')}, ${formatDuration(sums.rideDurationSec)}`}
      onPress={() => openRideList(day)}
      style={styles.cell}
    >
      {disc}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, height: TOUCH_TARGET.compact, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: RING_GAP, borderWidth: RING_GAP, borderColor: 'transparent', borderRadius: RADIUS.pill },
  todayRing: { borderColor: colors.accent },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  riddenDisc: { backgroundColor: colors.accent },
}));
