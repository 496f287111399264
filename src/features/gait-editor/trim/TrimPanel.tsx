import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TRIMMED_DURATION_MS, suggestTrim } from '@/domain/editing/suggestTrim';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import { MS_PER_SECOND } from '@/domain/time/duration';
import { areRangesEqual } from '@/domain/time/timeRange';
import { Button } from '@/ui/controls/Button';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Metric, MetricRow } from '@/ui/metric/Metric';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme/tokens';

import { TrimSuggestionBanner } from '../../common/rides/TrimSuggestionBanner';
import { RangeEditor } from '../RangeEditor';
import type { RideDraft } from '../useRideDraft';

const TRIM_STEP_MS = 10 * MS_PER_SECOND;

interface TrimPanelProps {
  draft: RideDraft;
  untrimmedAnalysis: RideAnalysis;
  isGpsExpected: boolean;
}

export function TrimPanel({ draft, untrimmedAnalysis, isGpsExpected }: TrimPanelProps): ReactNode {
  const { getDistanceParts, getDurationParts } = useFormatter();
  const { inputs, analysis, edits } = draft;
  const suggestion = useMemo(() => suggestTrim(inputs, analysis), [inputs, analysis]);
  const removedDurationSec = untrimmedAnalysis.totals.rideDurationSec - analysis.totals.rideDurationSec;

  return (
    <>
      <RangeEditor
        segments={untrimmedAnalysis.segments}
        range={edits.trimRange}
        stepMs={TRIM_STEP_MS}
        minDurationMs={MIN_TRIMMED_DURATION_MS}
        isGpsExpected={isGpsExpected}
        onChange={(trimRange, bound) => draft.changeEdits({ trimRange }, bound)}
        onDragEnd={draft.closeGroup}
        header={
          <>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.hint}>
              Drag the ends in
            </Text>
            <Button
              variant="text"
              size="compact"
              label="Keep it all"
              isDisabled={areRangesEqual(edits.trimRange, inputs.recordingRange)}
              onPress={() => draft.changeEdits({ trimRange: inputs.recordingRange })}
              style={styles.restore}
            />
          </>
        }
      />
      {suggestion && (
        <TrimSuggestionBanner
          suggestion={suggestion}
          onTrim={() =>
            draft.changeEdits({
              trimRange: { ...edits.trimRange, endTimestampMs: suggestion.endTimestampMs },
            })
          }
        />
      )}
      <Card>
        <MetricRow>
          <Metric label="Ride time" value={getDurationParts(analysis.totals.rideDurationSec)} />
          {untrimmedAnalysis.hasTrack && (
            <Metric label="Distance" value={getDistanceParts(analysis.totals.distanceM)} />
          )}
          <Metric label="Trimmed" value={getDurationParts(removedDurationSec)} />
        </MetricRow>
        <Text variant="secondary" color="textSecondary">
          Nothing is deleted. You can bring trimmed time back whenever you like.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1 },
  restore: { minHeight: TOUCH_TARGET.compact },
});
