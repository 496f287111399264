import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Lesson } from '@/domain/lesson/lesson';
import { createNewLessonInput, toLessonInput } from '@/domain/lesson/lessonInput';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { QueryFallback } from '../common/feedback/QueryFallback';
import { useLessons } from '../common/lessons/useLessons';
import { navigateBack } from '../common/navigateBack';
import { LessonForm } from './LessonForm';

/** Edits the lesson with the route's `id`, or creates one when the route has none. */
export function LessonFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useLessons();
  if (query.data) return <LoadedLessonForm key={id} lessonId={id} lessons={query.data} />;
  return (
    <StackScreen onCancel={navigateBack}>
      <QueryFallback query={query} errorTitle="This lesson didn’t load" />
    </StackScreen>
  );
}

function LoadedLessonForm({
  lessonId,
  lessons,
}: {
  lessonId?: string;
  lessons: readonly Lesson[];
}): ReactNode {
  const { clock, idGenerator } = useServices().context;
  const stable = useStable();
  // Read once, so that the form stays while the screen closes after a delete.
  const [original] = useState(() => lessons.find((lesson) => lesson.id === lessonId) ?? null);
  const [id] = useState(() => lessonId ?? idGenerator.generateId());

  if (lessonId !== undefined && !original) {
    return (
      <NotFoundScreen
        title="Lesson not found"
        message="It may have been deleted. Your rides are all still here."
      />
    );
  }
  const initialInput = original
    ? toLessonInput(original)
    : createNewLessonInput(lessons.at(-1) ?? null, stable, clock.getTimeMs());
  const hasFollowingLessons =
    original?.seriesId != null &&
    lessons.some(
      (lesson) =>
        lesson.seriesId === original.seriesId && lesson.startTimestampMs > original.startTimestampMs,
    );
  return (
    <LessonForm
      id={id}
      original={original}
      initialInput={initialInput}
      hasFollowingLessons={hasFollowingLessons}
    />
  );
}
