import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/feedback/EmptyState';
import { TabScreen } from '@/ui/layout/TabScreen';

export function RidesScreen(): ReactNode {
  return (
    <TabScreen title="Rides">
      <EmptyState
        illustration="rides"
        title="No rides yet"
        message="Press Start, pocket your phone, and see every walk, trot and canter afterwards."
      />
    </TabScreen>
  );
}
