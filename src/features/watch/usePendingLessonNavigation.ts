import { router } from 'expo-router';
import { useEffect } from 'react';

import { getLessonStartRoute } from '@/domain/lesson/lesson';
import { getPendingLessonId } from '@/domain/watch/watchRules';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { useIsAppActive } from '../common/lifecycle/useIsAppActive';

/** Opens the Start screen once for a lesson that was started on the watch, as soon as the app is in front. */
export function usePendingLessonNavigation(): void {
  const { context, watch } = useServices();
  const { pendingLesson } = useSettings();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const lessonId = getPendingLessonId(pendingLesson, context.clock.getTimeMs());
    if (!isAppActive || lessonId === null || pendingLesson?.isShown) return;
    router.navigate(getLessonStartRoute(lessonId));
    watch.pendingLessons
      .markLessonShown()
      .catch((error) => context.logger.logError(`markLessonShown failed for lessonId=${lessonId}`, error));
  }, [pendingLesson, isAppActive, context, watch]);
}
