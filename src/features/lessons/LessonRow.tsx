import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeLesson } from '@/domain/lesson/describeLesson';
import type { LessonWithRide } from '@/domain/lesson/lesson';
import { getItemName } from '@/domain/stable/stable';
import { SECONDS_PER_MINUTE } from '@/domain/time/duration';
import { getDayOfMonth, toLocalDate } from '@/domain/time/localDate';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Divider } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { openPastRideForm, openRide } from './lessonNavigation';

interface LessonRowProps {
  lesson: LessonWithRide;
  isUpcoming: boolean;
  /** The rows of a section are separate list cells that together draw one card. */
  isFirst: boolean;
  isLast: boolean;
  onSelect: (lessonId: string) => void;
}

export const LessonRow = memo(function LessonRow({
  lesson,
  isUpcoming,
  isFirst,
  isLast,
  onSelect,
}: LessonRowProps): ReactNode {
  const styles = useStyles();
  const stable = useStable();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const { ride, startTimestampMs } = lesson;
  const date = toLocalDate(startTimestampMs);
  const time = formatTime(startTimestampMs);
  const dateTime = `${formatDate(date, 'full')}, ${time}`;
  const names = [
    getItemName(stable.horses, lesson.horseId),
    getItemName(stable.instructors, lesson.instructorId),
  ];

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <Touchable
          aria-label={`${dateTime}, ${describeLesson(lesson, stable)}`}
          onPress={() => onSelect(lesson.id)}
          style={styles.summary}
        >
          <View style={styles.dateTile}>
            <Text variant="label" color="textSecondary">
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text variant="buttonLarge" style={styles.dayNumber}>
              {getDayOfMonth(date)}
            </Text>
          </View>
          <View style={styles.titles}>
            <Text variant="cardTitle" numberOfLines={2}>
              {time} · {getItemName(stable.disciplines, lesson.disciplineId) ?? 'Lesson'}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {names.filter(Boolean).join(' · ') || formatDuration(lesson.durationMin * SECONDS_PER_MINUTE)}
            </Text>
          </View>
          {isUpcoming && !ride && (
            <View style={styles.icons}>
              {lesson.seriesId !== null && <Icon icon={Repeat} size={16} color="textSecondary" />}
              {lesson.reminderMin !== 0 && <Icon icon={Bell} size={16} color="textSecondary" />}
            </View>
          )}
        </Touchable>
        {ride && (
          <Touchable
            aria-label={`View ride of ${dateTime}`}
            onPress={() => openRide(ride.id)}
            style={styles.action}
          >
            <Text variant="secondary" color="textSecondary">
              {formatDuration(ride.rideDurationSec)}
            </Text>
            <View style={styles.chevron}>
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            </View>
          </Touchable>
        )}
        {!ride && !isUpcoming && (
          <Touchable
            aria-label={`Log ride for ${dateTime}`}
            onPress={() => openPastRideForm(lesson.id)}
            style={styles.action}
          >
            <Text variant="secondaryStrong" color="accent">
              Log ride
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastCell: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  dateTile: {
    minWidth: 50,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  dayNumber: { lineHeight: 23 },
  titles: { flex: 1, gap: 2 },
  icons: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '40%',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  chevron: { marginRight: -SPACING.xs },
}));
