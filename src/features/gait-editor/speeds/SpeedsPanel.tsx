import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAIT_BOUNDARIES, moveThreshold, type GaitBoundary } from '@/domain/editing/moveThreshold';
import { roundThresholdSpeed, stepThresholdSpeed } from '@/domain/gait/thresholdRounding';
import { areThresholdsEqual } from '@/domain/gait/thresholdRules';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { Card } from '@/ui/layout/Card';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { useSettings } from '../../common/baseQueries';
import { Stepper, type StepDirection } from '../Stepper';
import type { RideDraft } from '../useRideDraft';
import { SpeedChart } from './SpeedChart';

export function SpeedsPanel({
  draft,
  rememberSwitch,
}: {
  draft: RideDraft;
  rememberSwitch: ReactNode;
}): ReactNode {
  const { distanceUnit, formatSpeed, formatStopwatch } = useFormatter();
  const defaultThresholds = useSettings().thresholds;
  const isStacked = useIsLargeText();
  const { thresholds } = draft.edits;
  const { durationSecByGait } = draft.analysis.totals;

  function setThreshold({ thresholdName }: GaitBoundary, speedMps: number): void {
    const movedThresholds = moveThreshold(
      thresholds,
      thresholdName,
      roundThresholdSpeed(speedMps, distanceUnit),
    );
    draft.changeEdits({ thresholds: movedThresholds }, thresholdName);
  }

  function stepThreshold(boundary: GaitBoundary, direction: StepDirection): void {
    setThreshold(boundary, stepThresholdSpeed(thresholds[boundary.thresholdName], direction, distanceUnit));
  }

  return (
    <>
      <Card style={styles.card}>
        <SpeedChart draft={draft} onDrag={setThreshold} onStep={stepThreshold} />
        {[...GAIT_BOUNDARIES].reverse().map((boundary) => {
          const label = getGaitLabel(boundary.fasterGait);
          const durationText = formatStopwatch(Math.round(durationSecByGait[boundary.fasterGait]));
          return (
            <View key={boundary.thresholdName} style={!isStacked && styles.row}>
              <View
                accessible
                role="group"
                aria-label={`${label}, ${durationText}`}
                style={[styles.gait, !isStacked && styles.rowGait]}
              >
                <GaitSwatch gait={boundary.fasterGait} />
                <View style={styles.gaitTexts}>
                  <Text variant="bodyStrong">{label}</Text>
                  <Text color="textSecondary" isTabular>
                    {durationText}
                  </Text>
                </View>
              </View>
              <Stepper
                decrementLabel={`Start ${boundary.fasterGait} at a lower speed`}
                incrementLabel={`Start ${boundary.fasterGait} at a higher speed`}
                onStep={(direction) => stepThreshold(boundary, direction)}
                style={styles.stepper}
              >
                <Text variant="caption" color="textSecondary">
                  From
                </Text>
                <Text variant="secondaryStrong" isTabular>
                  {formatSpeed(thresholds[boundary.thresholdName])}
                </Text>
              </Stepper>
            </View>
          );
        })}
      </Card>
      {rememberSwitch}
      <Text variant="secondary" color="textSecondary" style={styles.note}>
        Parts you relabelled, or set with a gait button, keep their gait.
      </Text>
      {!areThresholdsEqual(thresholds, defaultThresholds) && (
        <Button
          variant="text"
          label="Use the speeds from Settings"
          onPress={() => draft.changeEdits({ thresholds: defaultThresholds })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowGait: { flex: 1 },
  gait: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
  gaitTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  stepper: { minWidth: 164 },
  note: { paddingHorizontal: SPACING.xs },
});
