import type { ReactNode } from 'react';

import { TabScreen } from '@/ui/layout/TabScreen';

import { WatchSection } from '../watch/WatchSection';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { DeleteAllSection } from './DeleteAllSection';
import { GaitSection } from './GaitSection';
import { PrivacySection } from './PrivacySection';
import { StableSection } from './StableSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <StableSection />
      <GaitSection />
      <UnitsSection />
      <WatchSection />
      <DataSection />
      <PrivacySection />
      <AboutSection />
      <DeleteAllSection />
    </TabScreen>
  );
}
