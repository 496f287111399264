import type { HapticFeedback } from '@/ports/Haptics';
import type { RideRecorder } from '@/services/recorder/RideRecorder';

import { useServices } from '../common/AppEnvironment';

type RunCommand = (feedback: HapticFeedback, command: (recorder: RideRecorder) => Promise<void>) => void;

/**
 * For gait buttons, Pause and Resume. Unlike `useAction` it drops no press: the recorder queues each one, and
 * reports a failed write through `hasUnsavedData`.
 */
export function useRideCommand(): RunCommand {
  const { recorder, context } = useServices();
  return function runCommand(feedback, command) {
    context.haptics.playFeedback(feedback);
    command(recorder).catch((error: unknown) => context.logger.logError('Ride command failed', error));
  };
}
