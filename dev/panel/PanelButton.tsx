import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

import { usePanel } from './PanelContext';

interface PanelButtonProps {
  label: string;
  isDisabled?: boolean;
  /** The panel is busy until a returned promise settles. */
  onPress: () => unknown;
}

export function PanelButton({ label, isDisabled = false, onPress }: PanelButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isBusy, runAction } = usePanel();
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isBusy}
      onPress={() => runAction(onPress)}
      style={({ pressed }) => [
        styles.button,
        { borderColor: colors.accent, opacity: pressed || isDisabled ? 0.5 : 1 },
      ]}
    >
      <Text style={[styles.label, { color: colors.accent }]}>{label}</Text>
    </Pressable>
  );
}

/** A button whose action takes the value of the Minutes field. */
export function PanelDurationButton({
  label,
  onPress,
}: {
  label: string;
  onPress: (durationMs: number) => unknown;
}): ReactElement {
  const { durationMs } = usePanel();
  return (
    <PanelButton
      label={label}
      isDisabled={durationMs === null}
      onPress={() => durationMs && onPress(durationMs)}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 17,
  },
  label: { fontSize: 13, fontWeight: '600' },
});
