import { zodResolver } from '@hookform/resolvers/zod';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { createPastRideSchema, type PastRideInput, type PastRideValues } from '@/domain/ride/pastRideSchema';
import { Card } from '@/ui/layout/Card';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { useSettings } from '../common/baseQueries';
import { FormDateTimeField } from '../common/forms/FormDateTimeField';
import { FormScreen } from '../common/forms/FormScreen';
import { FormTextField } from '../common/forms/FormTextField';
import { useCurrentTimeMs } from '../common/lifecycle/useCurrentTimeMs';
import { StablePickers } from '../common/pickers/StablePickers';
import { useAction } from '../common/useAction';

interface PastRideFormProps {
  title: string;
  defaultValues: PastRideInput;
  /** Added to the phone's time, for a ride in another time zone whose local time the form shows. */
  zoneShiftMs?: number;
  onSave: (values: PastRideValues) => Promise<void>;
  /** Replaces going back after a save. */
  onComplete?: () => void;
}

export function PastRideForm({
  title,
  defaultValues,
  zoneShiftMs = 0,
  onSave,
  onComplete,
}: PastRideFormProps): ReactNode {
  const numberFieldStyle = useIsLargeText() ? styles.fullWidth : styles.numberField;
  const { clock } = useServices().context;
  const { distanceUnit } = useSettings();
  const nowMs = useCurrentTimeMs();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPastRideSchema(distanceUnit, () => clock.getTimeMs() + zoneShiftMs)),
    defaultValues,
  });
  const save = useAction(onSave);

  return (
    <FormScreen
      title={title}
      isDirty={formState.isDirty}
      save={save}
      onSave={handleSubmit((values) => save.runAction(values))}
      onComplete={onComplete}
    >
      <Card>
        <FormDateTimeField
          control={control}
          name="startTimestampMs"
          label="Started"
          maximumDate={endOfDay(nowMs + zoneShiftMs)}
        />
        <View style={styles.numberRow}>
          <FormTextField
            control={control}
            name="duration"
            label="Ride time"
            unit="min"
            inputMode="numeric"
            selectTextOnFocus
            style={numberFieldStyle}
          />
          <FormTextField
            control={control}
            name="distance"
            label="Distance"
            unit={distanceUnit}
            placeholder="Optional"
            inputMode="decimal"
            style={numberFieldStyle}
          />
        </View>
      </Card>
      <Controller
        control={control}
        name="selection"
        render={({ field }) => <StablePickers selection={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
        style={styles.notes}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  numberRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  numberField: { flexGrow: 1, flexBasis: 136 },
  fullWidth: { width: '100%' },
  notes: { paddingTop: SPACING.xs },
});
