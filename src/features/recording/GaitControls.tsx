import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Gait } from '@/domain/gait/gait';
import type { GaitButton } from '@/domain/ride/rideInputs';
import { Button } from '@/ui/controls/Button';
import { GaitButtons } from '@/ui/gait/GaitButtons';
import { RADIUS } from '@/ui/theme/tokens';

import { useRideCommand } from './useRideCommand';

interface GaitControlsProps {
  manualGait: Gait | null;
  isIndoor: boolean;
  isDisabled: boolean;
}

export const GaitControls = memo(function GaitControls({
  manualGait,
  isIndoor,
  isDisabled,
}: GaitControlsProps): ReactNode {
  const runCommand = useRideCommand();
  const isAuto = manualGait === null;

  function pressButton(button: GaitButton): void {
    runCommand('selection', (recorder) => recorder.pressGaitButton(button));
  }

  return (
    <>
      <GaitButtons selectedGait={manualGait} onSelect={pressButton} isDisabled={isDisabled} />
      {isIndoor ? (
        <Button
          label="Clear gait"
          variant="secondary"
          isDisabled={isDisabled || isAuto}
          onPress={() => pressButton('auto')}
          style={styles.autoButton}
        />
      ) : (
        <Button
          label={isAuto ? 'Auto' : 'Back to Auto'}
          accessibilityLabel={isAuto ? 'Auto, on' : undefined}
          variant={isAuto ? 'tint' : 'outline'}
          icon={isAuto ? Check : undefined}
          isDisabled={isDisabled}
          onPress={() => pressButton('auto')}
          style={styles.autoButton}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  autoButton: { minHeight: 52, borderRadius: RADIUS.md },
});
