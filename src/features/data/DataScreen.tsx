import type { ReactNode } from 'react';

import { StackScreen } from '@/ui/layout/StackScreen';

import { useBackupStatus } from '../common/backup/useBackup';
import { QueryFallback } from '../common/feedback/QueryFallback';
import { navigateBack } from '../common/navigateBack';
import { BackupSection } from './BackupSection';
import { CsvSection } from './CsvSection';
import { ImportSection } from './ImportSection';

export function DataScreen(): ReactNode {
  const query = useBackupStatus();
  const status = query.data;
  return (
    <StackScreen title="Your data" onBack={navigateBack}>
      {status ? (
        <>
          <BackupSection status={status} />
          <ImportSection />
          <CsvSection rideCount={status.counts.rideCount} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
