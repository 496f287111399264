import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { SPACING } from '@/ui/theme/tokens';

import { useHasRecentlyChanged } from './useHasRecentlyChanged';
import { useRideCommand } from './useRideCommand';

/** The longest interval between two taps that Android counts as a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface RideButtonsProps {
  isPaused: boolean;
  /** Passed to `resumeRide`. */
  wasRiding?: boolean;
  isFinishDisabled?: boolean;
  onFinish: () => void;
}

/** Pause or Resume, and Finish. */
export const RideButtons = memo(function RideButtons({
  isPaused,
  wasRiding,
  isFinishDisabled,
  onFinish,
}: RideButtonsProps): ReactNode {
  const runCommand = useRideCommand();
  // Pause appears where Start or Resume was, so the second tap of a double tap would pause the ride.
  const isIgnoringTaps = useHasRecentlyChanged(isPaused, DOUBLE_TAP_TIMEOUT_MS);

  function togglePause(): void {
    runCommand('impact', (recorder) =>
      isPaused ? recorder.resumeRide({ wasRiding }) : recorder.pauseRide(),
    );
  }

  return (
    <View style={[styles.row, isIgnoringTaps && styles.inert]}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        size="saddle"
        onPress={togglePause}
        style={styles.pauseButton}
      />
      <Button
        label="Finish"
        variant="secondary"
        size="saddle"
        isDisabled={isFinishDisabled}
        onPress={onFinish}
        style={styles.finishButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  inert: { pointerEvents: 'none' },
  pauseButton: { flex: 1 },
  finishButton: { minWidth: '33%' },
});
