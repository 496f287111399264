import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { TabScreen } from '@/ui/layout/TabScreen';

export function StatsScreen(): ReactNode {
  return (
    <TabScreen title="Stats">
      <EmptyState
        illustration="stats"
        title="No rides to count yet"
        message="Your time in the saddle adds up here after your first ride."
      />
    </TabScreen>
  );
}
