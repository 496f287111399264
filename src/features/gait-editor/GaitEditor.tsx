import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { areEditsEqual, getDetectedEdits } from '@/domain/editing/rideEdits';
import type { TimeRange } from '@/domain/time/duration';
import { slicePoints } from '@/domain/track/pointSearch';
import type { EditableRide } from '@/services/rides/RideEditor';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { useToast } from '@/ui/feedback/Toast';
import { GaitRows } from '@/ui/gait/GaitRows';
import { Card } from '@/ui/layout/Card';
import { useIsCompactWindow } from '@/ui/layout/useIsCompactWindow';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { FormScreen } from '../common/forms/FormScreen';
import { isGpsExpected } from '../common/rides/rideLabels';
import { useAction } from '../common/useAction';
import { EditorFooter } from './EditorFooter';
import { EditorMap } from './EditorMap';
import { getThrottleIntervalMs } from './getThrottleIntervalMs';
import { RelabelButtons } from './relabel/RelabelButtons';
import { RelabelPanel } from './relabel/RelabelPanel';
import { resolveSelection } from './relabel/selection';
import { LearnButton } from './speeds/LearnButton';
import { RememberSwitch } from './speeds/RememberSwitch';
import { SpeedsPanel } from './speeds/SpeedsPanel';
import { TrimPanel } from './trim/TrimPanel';
import { useRideDraft } from './useRideDraft';
import { useThrottledValue } from './useThrottledValue';
import { useUntrimmedAnalysis } from './useUntrimmedAnalysis';

const MODE_OPTIONS = [
  { value: 'relabel', label: 'Relabel' },
  { value: 'speeds', label: 'Speeds' },
  { value: 'trim', label: 'Trim' },
] as const;

/** The start handle is at the left edge, where a drag would begin the back swipe of iOS. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface GaitEditorProps extends EditableRide {
  initialMode: string | undefined;
  hasSuggestedTrim: boolean;
}

export function GaitEditor({
  ride,
  inputs,
  originalThresholds,
  initialMode,
  hasSuggestedTrim,
}: GaitEditorProps): ReactNode {
  const { rideEditor } = useServices();
  const showToast = useToast();
  const isCompact = useIsCompactWindow();
  const horse = useStable().horses.find(({ id }) => id === ride.horseId);
  const draft = useRideDraft(inputs, hasSuggestedTrim);
  const hasTrack = draft.measuredPoints.some((point) => point.isConnected);
  const modeOptions = MODE_OPTIONS.filter(({ value }) => hasTrack || value !== 'speeds');
  const [mode, setMode] = useState(
    modeOptions.find(({ value }) => value === initialMode)?.value ?? 'relabel',
  );
  const untrimmedAnalysis = useUntrimmedAnalysis(draft, mode === 'trim');
  const [chosenRange, setChosenRange] = useState<TimeRange | null>(null);
  const [shouldRemember, setShouldRemember] = useState(false);
  const selection = resolveSelection(chosenRange, draft.analysis.segments, draft.inputs.trimRange);
  const selectedPointCount = slicePoints(draft.measuredPoints, selection).length;
  const highlightedSelection = useThrottledValue(selection, getThrottleIntervalMs(selectedPointCount));
  const isDirty = shouldRemember || !areEditsEqual(draft.edits, inputs);

  const save = useAction(async () => {
    if (!isDirty) return;
    await rideEditor.saveEdits(ride.id, draft.edits, { shouldRememberThresholds: shouldRemember });
    showToast(
      shouldRemember && horse ? `Ride updated, and speeds remembered for ${horse.name}` : 'Ride updated',
    );
  });

  const rememberSwitch = horse && (
    <RememberSwitch horseName={horse.name} value={shouldRemember} onChange={setShouldRemember} />
  );
  const hasCorrections = draft.edits.relabels.length > 0 || inputs.buttonPresses.length > 0;
  // A compact window has room above its footer for the Relabel controls alone.
  const isMapBelowControls = isCompact && mode === 'relabel';

  return (
    <FormScreen
      title="Edit gaits"
      isDirty={isDirty}
      save={save}
      onSave={save.runAction}
      footer={
        <>
          {mode === 'relabel' && (
            <RelabelButtons draft={draft} selection={selection} onSelect={setChosenRange} />
          )}
          <EditorFooter
            draft={draft}
            detectedEdits={getDetectedEdits(inputs.recordingRange, originalThresholds)}
          />
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SegmentedControl label="Editing tool" options={modeOptions} value={mode} onChange={setMode} />
      <View style={[styles.stack, isMapBelowControls && styles.reversed]}>
        {hasTrack && (
          <EditorMap
            analysis={untrimmedAnalysis ?? draft.analysis}
            measuredPoints={draft.measuredPoints}
            shownRange={mode === 'trim' ? inputs.recordingRange : draft.inputs.trimRange}
            highlightedRange={
              { relabel: highlightedSelection, speeds: null, trim: draft.inputs.trimRange }[mode]
            }
            action={
              hasCorrections && mode !== 'trim' ? (
                <LearnButton draft={draft} onApply={() => setMode('speeds')} />
              ) : null
            }
          />
        )}
        {mode === 'relabel' && (
          <View style={styles.stack}>
            <RelabelPanel
              draft={draft}
              selection={selection}
              onSelect={setChosenRange}
              isGpsExpected={isGpsExpected(ride)}
            />
          </View>
        )}
      </View>
      {mode === 'speeds' && <SpeedsPanel draft={draft} rememberSwitch={rememberSwitch} />}
      {untrimmedAnalysis && (
        <TrimPanel draft={draft} untrimmedAnalysis={untrimmedAnalysis} isGpsExpected={isGpsExpected(ride)} />
      )}
      {mode === 'relabel' && !hasTrack && (
        <Card>
          <GaitRows
            durationSecByGait={draft.analysis.totals.durationSecByGait}
            isGpsExpected={isGpsExpected(ride)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  // Reorders without a remount, which would reload the native map.
  reversed: { flexDirection: 'column-reverse' },
});
