import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAIT_BOUNDARIES } from '@/domain/editing/moveThreshold';
import type { GaitThresholds } from '@/domain/gait/gait';
import { analyzeRide } from '@/domain/ride/analyzeRide';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { GaitSwatch } from '@/ui/gait/GaitSwatch';
import { GaitTimeline } from '@/ui/gait/GaitTimeline';
import { Icon } from '@/ui/icons/Icon';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import type { RideDraft } from '../useRideDraft';

interface SuggestionTableProps {
  draft: RideDraft;
  suggestedThresholds: GaitThresholds;
}

/** The timeline, thresholds and time per gait, before and after `suggestedThresholds`. */
export function SuggestionTable({ draft, suggestedThresholds }: SuggestionTableProps): ReactNode {
  const { formatSpeed, formatStopwatch } = useFormatter();
  const { inputs, measuredPoints, analysis } = draft;
  const suggestedAnalysis = useMemo(
    () => analyzeRide({ ...inputs, thresholds: suggestedThresholds }, measuredPoints),
    [inputs, suggestedThresholds, measuredPoints],
  );

  return (
    <Card>
      <Text variant="label" color="textSecondary">
        Now
      </Text>
      <GaitTimeline segments={analysis.segments} height={32} hasAxis={false} />
      <Text variant="label" color="textSecondary">
        With these speeds
      </Text>
      <GaitTimeline segments={suggestedAnalysis.segments} height={32} hasAxis={false} />
      <Text variant="label" color="textSecondary">
        Starting speed and time
      </Text>
      {GAIT_BOUNDARIES.map(({ fasterGait: gait, thresholdName }) => (
        <View key={gait} style={styles.row}>
          <GaitSwatch gait={gait} />
          <Text variant="bodyStrong" style={styles.name}>
            {getGaitLabel(gait)}
          </Text>
          <View style={styles.changes}>
            <ValueChange
              label={`${getGaitLabel(gait)} from`}
              before={formatSpeed(inputs.thresholds[thresholdName])}
              after={formatSpeed(suggestedThresholds[thresholdName])}
            />
            <ValueChange
              label={`${getGaitLabel(gait)} time`}
              before={formatStopwatch(Math.round(analysis.totals.durationSecByGait[gait]))}
              after={formatStopwatch(Math.round(suggestedAnalysis.totals.durationSecByGait[gait]))}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

function ValueChange({ label, before, after }: { label: string; before: string; after: string }): ReactNode {
  const hasChanged = before !== after;
  const description = hasChanged ? `${label}: now ${before}, then ${after}` : `${label}: stays ${before}`;
  return (
    <View accessible role="group" aria-label={description} style={styles.change}>
      <Text variant="secondary" color="textSecondary" isTabular>
        {before}
      </Text>
      {hasChanged && <Icon icon={ArrowRight} size={14} color="textSecondary" />}
      {hasChanged && (
        <Text variant="secondaryStrong" isTabular>
          {after}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 0 },
  changes: { flex: 1 },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
});
