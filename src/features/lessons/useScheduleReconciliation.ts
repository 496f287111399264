import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** Reconciles reminders and calendar events at launch, and on each return to the foreground. */
export function useScheduleReconciliation(): void {
  const { context, lessonScheduler } = useServices();
  useEffect(() => {
    void lessonScheduler.reconcileSchedule();
    return context.appLifecycle.subscribe((state) => {
      if (state === 'active') void lessonScheduler.reconcileSchedule();
    });
  }, [context, lessonScheduler]);
}
