import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Lesson, LessonWithRide } from '@/domain/lesson/lesson';

import { useServices } from '../AppEnvironment';

/** Every lesson, earliest first. */
export function useLessons(): UseQueryResult<LessonWithRide[]> {
  const { lessons } = useServices();
  return useQuery({
    queryKey: ['lessons'],
    queryFn: () => lessons.getLessons(),
    meta: { dataTopics: ['lessons', 'rides'] },
  });
}

/** The lessons that had not ended at the last fetch, earliest first. */
export function useUpcomingLessons(): UseQueryResult<LessonWithRide[]> {
  const { lessons } = useServices();
  return useQuery({
    queryKey: ['upcomingLessons'],
    queryFn: () => lessons.getUpcomingLessons(),
    meta: { dataTopics: ['lessons', 'rides'] },
  });
}

export function useLesson(lessonId: string): UseQueryResult<Lesson | null> {
  const { lessons } = useServices();
  return useQuery({
    queryKey: ['lesson', lessonId],
    queryFn: () => lessons.getLesson(lessonId),
    meta: { dataTopics: ['lessons'] },
  });
}
