import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import type { BackupStatus } from '@/services/backup/BackupService';
import { Button } from '@/ui/controls/Button';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';

import { IntroductionCard } from '../common/IntroductionCard';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { BackupCard } from './BackupCard';
import { RestoreSheet } from './RestoreSheet';
import { useRestore } from './useRestore';

const RESTORE_LABEL = 'Restore a backup';

/** Leads with Back up, or with Restore while the log is empty. */
export function BackupSection({ status }: { status: BackupStatus }): ReactNode {
  const restore = useRestore();
  const hasOpenRide = useHasOpenRide();
  const isLogEmpty = Object.values(status.counts).every((count) => count === 0);

  return (
    <>
      {isLogEmpty && !hasOpenRide ? (
        <IntroductionCard
          illustration="restore"
          title="Bring your log back"
          message="Choose a backup from your old phone to get back every ride, lesson and horse."
        >
          <Button label={RESTORE_LABEL} icon={ArchiveRestore} onPress={restore.chooseFile} />
        </IntroductionCard>
      ) : (
        <>
          <BackupCard status={status} />
          <ListCard>
            <ListRow
              icon={ArchiveRestore}
              title={RESTORE_LABEL}
              subtitle={hasOpenRide ? 'Finish your ride first' : 'Adds what this phone is missing'}
              onPress={hasOpenRide ? undefined : restore.chooseFile}
            />
          </ListCard>
        </>
      )}
      <RestoreSheet {...restore} />
    </>
  );
}
