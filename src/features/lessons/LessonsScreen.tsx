import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { TabScreen } from '@/ui/layout/TabScreen';

export function LessonsScreen(): ReactNode {
  return (
    <TabScreen title="Lessons">
      <EmptyState
        illustration="lessons"
        title="No lessons yet"
        message="Book a lesson once, and be reminded when it is time to tack up."
      />
    </TabScreen>
  );
}
