import type { ReactNode } from 'react';

import { TabScreen } from '@/ui/layout/TabScreen';

import { GaitSection } from './GaitSection';
import { StableSection } from './StableSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <StableSection />
      <GaitSection />
      <UnitsSection />
    </TabScreen>
  );
}
