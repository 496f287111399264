import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeLesson } from '@/domain/lesson/describeLesson';
import { getLessonEndTimestampMs, hasPendingReminder, type Lesson } from '@/domain/lesson/lesson';
import { Button } from '@/ui/controls/Button';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { useSnapshot } from '../common/useSnapshot';
import { formatCountdown, formatReminder } from './lessonLabels';
import { openLessonStart } from './lessonNavigation';

interface NextLessonCardProps {
  lesson: Lesson;
  timeMs: number;
  onSelect: (lessonId: string) => void;
}

export function NextLessonCard({ lesson, timeMs, onSelect }: NextLessonCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const description = describeLesson(lesson, useStable());
  const dateTime = formatter.formatDateTime(lesson.startTimestampMs, timeMs);
  const problems = useSnapshot(useServices().lessonScheduler.problems);
  const isReminderSet = hasPendingReminder(lesson, timeMs) && problems.reminders === null;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Next lesson, ${dateTime}, ${description}`}
        onPress={() => onSelect(lesson.id)}
        style={styles.summary}
      >
        <View style={styles.labelRow}>
          <Text variant="label" color="onAccent" style={styles.label}>
            {formatCountdown(lesson.startTimestampMs, timeMs, formatter)}
          </Text>
          <Icon icon={ChevronRight} size={18} color="onAccent" />
        </View>
        <Text variant="heading" color="onAccent">
          {dateTime}
        </Text>
        <Text color="onAccent">{description}</Text>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.detail}>
          <Icon icon={isReminderSet ? Bell : Clock} size={16} color="onAccent" />
          <Text variant="secondary" color="onAccent">
            {isReminderSet
              ? formatReminder(lesson.reminderMin, formatter)
              : `Until ${formatter.formatTime(getLessonEndTimestampMs(lesson))}`}
          </Text>
        </View>
        <Button
          label="Start ride"
          variant="inverse"
          size="compact"
          onPress={() => openLessonStart(lesson.id)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.accent },
  summary: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, opacity: 0.85 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
