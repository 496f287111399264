import type { ReactNode } from 'react';

import { TabScreen } from '@/ui/layout/TabScreen';

import { StableSection } from './StableSection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <StableSection />
    </TabScreen>
  );
}
