import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { foldText } from '@/domain/text/foldText';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { Banner } from '@/ui/feedback/Banner';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { useToast } from '@/ui/feedback/Toast';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { useShareBackup } from '../common/backup/useBackup';
import { navigateBack } from '../common/navigateBack';
import { useHasOpenRide } from '../common/rides/useHasOpenRide';
import { useAction } from '../common/useAction';
import { BackupOffer } from './BackupOffer';
import { DeletionSummary } from './DeletionSummary';

const TITLE = 'Delete all data';
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllScreen(): ReactNode {
  const { dataEraser } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const hasOpenRide = useHasOpenRide();
  const shareBackup = useShareBackup();
  const [confirmationText, setConfirmationText] = useState('');
  const [hasLeftoverEvents, setHasLeftoverEvents] = useState(false);

  const deleteAll = useAction(() => dataEraser.deleteAllData(), {
    onSuccess: ({ leftoverEventCount }) => {
      // A cached result would show for a moment when its screen next opens.
      queryClient.removeQueries({ type: 'inactive' });
      if (leftoverEventCount > 0) return setHasLeftoverEvents(true);
      showToast('All your data has been deleted');
      navigateBack();
    },
  });

  if (hasOpenRide) {
    return (
      <StackScreen title={TITLE} onBack={navigateBack}>
        <EmptyState
          illustration="openRide"
          title="Finish your ride first"
          message="Nothing can be deleted while a ride is in progress."
          action={{ label: 'Go to your ride', onPress: () => router.replace('/recording') }}
        />
      </StackScreen>
    );
  }

  if (hasLeftoverEvents) {
    return (
      <StackScreen title={TITLE} onBack={navigateBack}>
        <EmptyState
          illustration="lessons"
          title="Your log has been deleted"
          message="Some lessons are still in your calendar, which the app couldn’t change. Allow calendar access in your phone’s settings, or remove them yourself."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      </StackScreen>
    );
  }

  const footer = (
    <>
      {deleteAll.error && (
        <Banner
          tone="error"
          message="The deletion couldn’t be completed. Check that your phone has free space, then try again."
        />
      )}
      <TextField
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Button
        label="Delete everything"
        variant="destructiveFilled"
        isBusy={deleteAll.isPending || deleteAll.isSuccess}
        // Deleting would also remove a backup that is still being written or shared.
        isDisabled={shareBackup.isPending || foldText(confirmationText) !== foldText(CONFIRMATION_WORD)}
        onPress={() => deleteAll.runAction()}
      />
    </>
  );
  return (
    <StackScreen title={TITLE} onBack={navigateBack} footer={footer}>
      <DeletionSummary backupOffer={<BackupOffer shareBackup={shareBackup} />} />
    </StackScreen>
  );
}
