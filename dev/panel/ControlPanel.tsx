import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, Text, View } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/time/duration';
import { useTheme } from '@/ui/theme/useTheme';

import type { Preview } from '../preview/createPreview';
import { subscribeToPolling } from '../preview/subscribeToPolling';
import { PanelContext } from './PanelContext';
import { PANEL_SECTIONS } from './panelSections';

const MAX_DURATION_MIN = 100_000;

function parseDurationMs(minutesText: string): number | null {
  const durationMin = Number(minutesText.replace(',', '.'));
  return durationMin > 0 && durationMin <= MAX_DURATION_MIN ? Math.round(durationMin * MS_PER_MINUTE) : null;
}

export function ControlPanel({ preview }: { preview: Preview }): ReactElement {
  const { colors } = useTheme();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [minutesText, setMinutesText] = useState('5');
  useEffect(() => subscribeToPolling(requestRender), []);

  async function runAction(action: () => unknown): Promise<void> {
    setIsBusy(true);
    setErrorText(null);
    try {
      await action();
    } catch (error) {
      setErrorText(String(error));
    }
    preview.storage.saveFields();
    setIsBusy(false);
  }

  const durationMs = parseDurationMs(minutesText);
  return (
    <View
      testID="control-panel"
      aria-busy={isBusy}
      style={[styles.panel, { backgroundColor: colors.background }]}
    >
      <View style={styles.header}>
        <Text style={[styles.title, { color: colors.textPrimary }]}>Simulated phone</Text>
        {isBusy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
      </View>
      {errorText && (
        <Text role="alert" style={[styles.error, { color: colors.error }]}>
          {errorText}
        </Text>
      )}
      <ScrollView contentContainerStyle={styles.sections} keyboardShouldPersistTaps="handled">
        <PanelContext value={{ preview, isBusy, durationMs, minutesText, setMinutesText, runAction }}>
          {PANEL_SECTIONS.map((Section, index) => (
            <Section key={index} />
          ))}
        </PanelContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: 20, paddingBottom: 12 },
  title: { fontSize: 20, lineHeight: 24, fontWeight: '700' },
  error: { paddingHorizontal: 20, paddingBottom: 12 },
  sections: { paddingHorizontal: 20, paddingBottom: 24, gap: 14 },
});
