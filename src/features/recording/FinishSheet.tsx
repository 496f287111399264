import type { ReactNode } from 'react';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { isShortRide } from '@/domain/ride/live/rideEnd';
import { useToast } from '@/ui/feedback/Toast';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { useServices } from '../common/AppEnvironment';
import { DELETE_FAILURE_MESSAGE, SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useAction } from '../common/useAction';
import { RideSummary } from './RideSummary';

interface FinishSheetProps {
  status: RecordingStatus;
  /** The end of an interrupted ride. */
  endTimestampMs?: number;
  onClose: () => void;
}

/** Confirms Finish. A ride that is still too short to save offers Discard instead. */
export function FinishSheet({ status, endTimestampMs, onClose }: FinishSheetProps): ReactNode {
  const { recorder, context } = useServices();
  const formatter = useFormatter();
  const showToast = useToast();
  const finishRide = useAction(async () => {
    await recorder.finishRide({ endTimestampMs });
    context.haptics.playFeedback('success');
  });
  const discardRide = useAction(async () => {
    await recorder.discardRide();
    context.haptics.playFeedback('warning');
    showToast('Ride discarded');
  });
  const isInterrupted = endTimestampMs !== undefined;
  const sharedProps = {
    isOpen: true,
    cancelLabel: status.phase === 'recording' ? 'Keep riding' : 'Go back',
    buttonSize: 'saddle',
    onCancel: onClose,
  } as const;

  if (isShortRide(status, endTimestampMs)) {
    return (
      <ConfirmSheet
        {...sharedProps}
        title="Too short to save"
        message={
          isInterrupted
            ? 'Less than a minute was recorded. If you rode for longer, go back and set the time you finished.'
            : 'A ride needs at least a minute of riding to be saved.'
        }
        confirmLabel="Discard"
        isDestructive
        isBusy={discardRide.isPending}
        error={discardRide.error && DELETE_FAILURE_MESSAGE}
        onConfirm={() => discardRide.runAction()}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sharedProps}
      title="Finish this ride?"
      message={
        isInterrupted ? `It will be saved as ending at ${formatter.formatTime(endTimestampMs)}.` : undefined
      }
      confirmLabel="Save ride"
      isBusy={finishRide.isPending}
      error={finishRide.error && SAVE_FAILURE_MESSAGE}
      onConfirm={() => finishRide.runAction()}
    >
      {!isInterrupted && <RideSummary status={status} />}
    </ConfirmSheet>
  );
}
