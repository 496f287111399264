import { useLocalSearchParams } from 'expo-router';

/** The route's `lessonId` query parameter. A link that repeats it yields an array, whose first value counts. */
export function useLessonIdParameter(): string | null {
  const { lessonId } = useLocalSearchParams<{ lessonId?: string | string[] }>();
  return (Array.isArray(lessonId) ? lessonId[0] : lessonId) ?? null;
}
