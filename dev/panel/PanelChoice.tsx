import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

import { usePanel } from './PanelContext';

interface PanelChoiceProps<Value> {
  label: string;
  /** Values by their labels, in display order. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function PanelChoice<Value>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isBusy, runAction } = usePanel();
  return (
    <View style={styles.row}>
      <Text style={[styles.label, { color: colors.textSecondary }]}>{label}</Text>
      <View role="radiogroup" aria-label={label} style={[styles.options, { backgroundColor: colors.track }]}>
        {Object.entries(options).map(([optionLabel, optionValue]) => {
          const isChecked = optionValue === value;
          return (
            <Pressable
              key={optionLabel}
              role="radio"
              aria-checked={isChecked}
              disabled={isBusy}
              onPress={() => runAction(() => onChange(optionValue))}
              style={({ pressed }) => [
                styles.option,
                isChecked && { backgroundColor: colors.accent },
                pressed && styles.pressedOption,
              ]}
            >
              <Text style={[styles.optionLabel, { color: isChecked ? colors.onAccent : colors.textPrimary }]}>
                {optionLabel}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { width: 72, fontSize: 13 },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: 10 },
  option: {
    flexGrow: 1,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 8,
  },
  pressedOption: { opacity: 0.6 },
  optionLabel: { fontSize: 13, fontWeight: '500' },
});
