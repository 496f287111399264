import { endOfDay } from 'date-fns/endOfDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { describeLesson } from '@/domain/lesson/describeLesson';
import { findNextLesson, getLessonStartRoute } from '@/domain/lesson/lesson';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useStable } from '../baseQueries';
import { useCurrentTimeMs } from '../lifecycle/useCurrentTimeMs';
import { useHasOpenRide } from '../rides/useHasOpenRide';
import { useUpcomingLessons } from './useLessons';

/** Renders nothing unless a lesson is still to be ridden today and no ride is open. */
export function TodayLessonCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const stable = useStable();
  const { formatTime } = useFormatter();
  const timeMs = useCurrentTimeMs();
  const isStacked = useIsLargeText();
  const hasOpenRide = useHasOpenRide();
  const lesson = findNextLesson(useUpcomingLessons().data ?? [], timeMs);
  if (!lesson || hasOpenRide || lesson.startTimestampMs > endOfDay(timeMs).getTime()) return null;

  return (
    <View style={[styles.card, !isStacked && styles.row, style]}>
      <View accessible style={[styles.texts, !isStacked && styles.rowTexts]}>
        <Text variant="label" color="onAccent">
          {lesson.startTimestampMs > timeMs ? 'Today' : 'On now'} · {formatTime(lesson.startTimestampMs)}
        </Text>
        <Text variant="cardTitle" color="onAccent" numberOfLines={2}>
          {describeLesson({ ...lesson, instructorId: null }, stable)}
        </Text>
      </View>
      <Button
        label="Start"
        accessibilityLabel="Start today’s lesson"
        variant="inverse"
        size="compact"
        onPress={() => router.navigate(getLessonStartRoute(lesson.id))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
}));
