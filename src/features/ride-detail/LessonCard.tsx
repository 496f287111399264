import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { SECONDS_PER_MINUTE } from '@/domain/time/duration';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

import { useLesson } from '../common/lessons/useLessons';
import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';

/** Opens the lesson that a ride was recorded or added for. */
export function LessonCard({ lessonId }: { lessonId: string }): ReactNode {
  const { formatDateTime, formatDuration } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const lesson = useLesson(lessonId).data;
  if (!lesson) return null;
  return (
    <ListCard>
      <ListRow
        icon={CalendarDays}
        title="Lesson"
        subtitle={`${formatDateTime(lesson.startTimestampMs, nowMs)} · ${formatDuration(lesson.durationMin * SECONDS_PER_MINUTE)}`}
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
      />
    </ListCard>
  );
}
