import { useState, type ReactNode } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { Button } from '@/ui/controls/Button';
import { useToast } from '@/ui/feedback/Toast';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { useServices } from '../common/AppEnvironment';
import { DELETE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { navigateBack } from '../common/navigateBack';
import { useAction } from '../common/useAction';

export function DeleteRideButton({ ride }: { ride: Ride }): ReactNode {
  const { rides } = useServices();
  const { formatDate, formatDuration } = useFormatter();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(() => rides.deleteRide(ride.id), {
    onSuccess: () => {
      navigateBack();
      showToast('Ride deleted');
    },
  });

  function closeConfirmation(): void {
    setIsConfirming(false);
    deletion.clearResult();
  }

  const rideText = `${formatDuration(ride.totals.rideDurationSec)} ride on ${formatDate(ride.localDate, 'dayMonthYear')}`;
  return (
    <>
      <Button label="Delete ride" variant="destructive" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming && !deletion.isSuccess}
        title="Delete this ride?"
        message={`Your ${rideText} will be removed from your log and your stats. This can’t be undone.`}
        confirmLabel="Delete"
        cancelLabel="Keep ride"
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error && DELETE_FAILURE_MESSAGE}
        onConfirm={() => deletion.runAction()}
        onCancel={closeConfirmation}
      />
    </>
  );
}
