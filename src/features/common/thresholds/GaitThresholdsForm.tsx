import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { GAIT_BOUNDARIES } from '@/domain/editing/moveThreshold';
import type { GaitThresholds } from '@/domain/gait/gait';
import { areThresholdsEqual, gaitThresholdsSchema } from '@/domain/gait/thresholdRules';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';

import { FormScreen } from '../forms/FormScreen';
import { useAction } from '../useAction';
import { ThresholdField } from './ThresholdField';
import { ThresholdSlider } from './ThresholdSlider';

interface GaitThresholdsFormProps {
  title: string;
  /** Says which rides the thresholds apply to. */
  footnote: string;
  initialThresholds: GaitThresholds;
  /** The values that the reset button restores. */
  defaultThresholds: GaitThresholds;
  resetLabel: string;
  /** Receives valid thresholds. The screen closes when it resolves. */
  saveThresholds: (thresholds: GaitThresholds) => Promise<void>;
}

/** A whole screen that edits one set of thresholds, by dragging or typing in the rider's unit. */
export function GaitThresholdsForm({
  title,
  footnote,
  initialThresholds,
  defaultThresholds,
  resetLabel,
  saveThresholds,
}: GaitThresholdsFormProps): ReactNode {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(gaitThresholdsSchema),
    defaultValues: initialThresholds,
    mode: 'onTouched',
  });
  const thresholds = { ...initialThresholds, ...useWatch({ control }) };
  const save = useAction(saveThresholds);

  // The band keeps the last valid values while a typed one is incomplete or out of order.
  const [validThresholds, setValidThresholds] = useState(initialThresholds);
  if (
    gaitThresholdsSchema.safeParse(thresholds).success &&
    !areThresholdsEqual(thresholds, validThresholds)
  ) {
    setValidThresholds(thresholds);
  }

  function replaceThresholds(nextThresholds: GaitThresholds): void {
    reset(nextThresholds, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={title}
      isDirty={formState.isDirty}
      save={save}
      onSave={handleSubmit((submittedThresholds) => save.runAction(submittedThresholds))}
    >
      <Card>
        <Text variant="secondary" color="textSecondary">
          Drag a handle or type the speed at which each gait starts. Ponies usually need lower speeds.
        </Text>
        <ThresholdSlider thresholds={validThresholds} onChange={replaceThresholds} />
      </Card>
      <Card>
        {GAIT_BOUNDARIES.map(({ thresholdName, fasterGait }) => (
          <ThresholdField key={thresholdName} control={control} name={thresholdName} gait={fasterGait} />
        ))}
      </Card>
      <Text variant="secondary" color="textSecondary">
        {footnote}
      </Text>
      <Button
        label={resetLabel}
        icon={RotateCcw}
        variant="text"
        isDisabled={areThresholdsEqual(thresholds, defaultThresholds)}
        onPress={() => replaceThresholds(defaultThresholds)}
      />
    </FormScreen>
  );
}
