import type { ReactNode } from 'react';

import { StackScreen } from '@/ui/layout/StackScreen';

import { navigateBack } from '../common/navigateBack';
import { BackupSection } from './BackupSection';

export function DataScreen(): ReactNode {
  return (
    <StackScreen title="Your data" onBack={navigateBack}>
      <BackupSection />
    </StackScreen>
  );
}
