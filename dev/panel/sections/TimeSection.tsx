import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

import { PanelDurationButton } from '../PanelButton';
import { PanelChoice } from '../PanelChoice';
import { usePanel } from '../PanelContext';
import { PanelSection, PanelText } from '../PanelSection';

export function TimeSection(): ReactElement {
  const { colors } = useTheme();
  const { preview, durationMs, minutesText, setMinutesText } = usePanel();
  const { time } = preview;
  return (
    <PanelSection title="Time" detail={format(time.clock.getTimeMs(), 'EEE d MMM yyyy, HH:mm:ss')}>
      <PanelChoice
        label="Speed"
        options={{ Stopped: 0, '1x': 1, '5x': 5, '20x': 20, '60x': 60 }}
        value={time.rate}
        onChange={(rate) => Object.assign(time, { rate })}
      />
      <Text style={[styles.label, { color: colors.textSecondary }]}>Minutes</Text>
      <TextInput
        aria-label="Minutes"
        inputMode="decimal"
        value={minutesText}
        onChangeText={setMinutesText}
        style={[styles.input, { backgroundColor: colors.track, color: colors.textPrimary }]}
      />
      <PanelDurationButton label="Skip ahead" onPress={(skippedMs) => time.skipTime(skippedMs)} />
      {durationMs === null && <PanelText>Enter a number of minutes above 0, up to 100,000.</PanelText>}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  label: { width: 72, fontSize: 13 },
  input: { width: 72, height: 34, paddingHorizontal: 10, borderRadius: 10, fontSize: 13 },
});
