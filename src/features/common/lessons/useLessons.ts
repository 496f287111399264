import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LessonWithRide } from '@/domain/lesson/lesson';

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
