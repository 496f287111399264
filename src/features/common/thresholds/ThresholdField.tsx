import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Gait, GaitThresholds } from '@/domain/gait/gait';
import { getRoundedLimits } from '@/domain/gait/thresholdRounding';
import { THRESHOLD_NAMES, type ThresholdName } from '@/domain/gait/thresholdRules';
import { convertFromMps, convertToMps } from '@/domain/units/conversions';
import { parseDecimal } from '@/domain/units/parseDecimal';
import { FieldError } from '@/ui/controls/FieldError';
import { TextField } from '@/ui/controls/TextField';
import type { Formatter } from '@/ui/format/createFormatter';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { useFontScale } from '@/ui/layout/useFontScale';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

const INPUT_WIDTH = 124;

function formatInputSpeed(speedMps: number, { distanceUnit, formatInputNumber }: Formatter): string {
  return formatInputNumber(convertFromMps(speedMps, distanceUnit), 1);
}

function describeLimits(formatter: Formatter): string {
  const { minSpeedMps, maxSpeedMps } = getRoundedLimits(formatter.distanceUnit);
  const range = `${formatInputSpeed(minSpeedMps, formatter)} to ${formatInputSpeed(maxSpeedMps, formatter)}`;
  return `Enter a speed from ${range} ${formatter.speedUnitLabel}.`;
}

interface ThresholdFieldProps {
  control: Control<GaitThresholds>;
  name: ThresholdName;
  /** The gait that starts at this threshold. */
  gait: Gait;
}

/**
 * One threshold in the rider's unit. The form holds m/s, or NaN for text that is not a number, so a value that
 * is not edited is saved without the rounding of its text.
 */
export function ThresholdField({ control, name, gait }: ThresholdFieldProps): ReactNode {
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: [...THRESHOLD_NAMES] } });
  const [typedValue, setTypedValue] = useState<{ text: string; speedMps: number } | null>(null);
  const isTyped = typedValue !== null && Object.is(typedValue.speedMps, value);
  const label = `${getGaitLabel(gait)} from`;
  // Only the order rules have a message, since the limits depend on the unit.
  const errorMessage = error && (error.type === 'custom' ? error.message : describeLimits(formatter));

  function changeText(text: string): void {
    const speedMps = convertToMps(parseDecimal(text) ?? NaN, formatter.distanceUnit);
    setTypedValue({ text, speedMps });
    onChange(speedMps);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <GaitSwatch gait={gait} />
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <TextField
          ref={ref}
          label={label}
          isLabelHidden
          error={errorMessage}
          isErrorTextHidden
          unit={formatter.speedUnitLabel}
          inputMode="decimal"
          maxLength={6}
          selectTextOnFocus
          value={isTyped ? typedValue.text : formatInputSpeed(value, formatter)}
          onChangeText={changeText}
          onBlur={onBlur}
          style={{ width: INPUT_WIDTH * Math.min(fontScale, 2) }}
        />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1 },
});
