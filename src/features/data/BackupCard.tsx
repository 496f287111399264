import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { BackupStatus } from '@/services/backup/BackupService';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/feedback/Banner';
import { StatusPill } from '@/ui/feedback/StatusPill';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Text } from '@/ui/Text';

import { BackupResultBanner } from '../common/backup/BackupResultBanner';
import { useLastBackupText, useShareBackup } from '../common/backup/useBackup';
import { IntroductionCard } from '../common/IntroductionCard';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';

export function BackupCard({ status: { laterRideCount } }: { status: BackupStatus }): ReactNode {
  const { formatCount } = useFormatter();
  const lastBackupText = useLastBackupText();
  const hasOpenRide = useHasOpenRide();
  const shareBackup = useShareBackup();

  return (
    <IntroductionCard
      illustration={lastBackupText ? 'backup' : 'noBackup'}
      title={lastBackupText ? 'Last backup' : 'No backup yet'}
      message={
        lastBackupText ?? 'Your log is only on this phone. One file keeps every ride, lesson and horse safe.'
      }
    >
      {lastBackupText && laterRideCount > 0 && (
        <StatusPill tone="warning" label={`${formatCount(laterRideCount, 'ride')} since then`} />
      )}
      {hasOpenRide && <Banner message="The ride in progress won’t be in a backup until you finish it." />}
      <BackupResultBanner shareBackup={shareBackup} />
      <Button
        label="Back up now"
        icon={Share}
        isBusy={shareBackup.isPending}
        onPress={() => shareBackup.runAction()}
      />
      <Text variant="secondary" color="textSecondary" align="center">
        Save it away from this phone, somewhere private: it has your routes and no password.
      </Text>
    </IntroductionCard>
  );
}
