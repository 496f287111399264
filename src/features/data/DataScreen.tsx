import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/feedback/ErrorState';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useBackupStatus } from '../common/backup/useBackup';
import { navigateBack } from '../common/navigateBack';
import { BackupSection } from './BackupSection';
import { CsvSection } from './CsvSection';
import { ImportSection } from './ImportSection';

export function DataScreen(): ReactNode {
  const { data: status, isPending, refetch } = useBackupStatus();
  return (
    <StackScreen title="Your data" onBack={navigateBack}>
      {isPending && <LoadingState />}
      {!isPending && !status && <ErrorState onRetry={() => void refetch()} />}
      {status && (
        <>
          <BackupSection status={status} />
          <ImportSection />
          <CsvSection rideCount={status.counts.rideCount} />
        </>
      )}
    </StackScreen>
  );
}
