import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RangeSummary } from '@/domain/editing/rangeSummary';
import type { TimeRange } from '@/domain/time/duration';
import { areRangesEqual } from '@/domain/time/timeRange';
import { IconButton } from '@/ui/controls/IconButton';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { findNextSegment, findPreviousSegment } from './selection';

interface SelectionRowProps {
  segments: readonly TimeRange[];
  selection: TimeRange;
  summary: RangeSummary;
  isGpsExpected: boolean;
  onSelect: (segment: TimeRange | undefined) => void;
}

/** Describes the selection, between the buttons that step through the segments. */
export function SelectionRow({
  segments,
  selection,
  summary,
  isGpsExpected,
  onSelect,
}: SelectionRowProps): ReactNode {
  const { formatSpeed, formatStopwatch } = useFormatter();
  const previousSegment = findPreviousSegment(segments, selection);
  const nextSegment = findNextSegment(segments, selection);
  const segmentIndex = segments.findIndex((segment) => areRangesEqual(segment, selection));
  const gaitText = summary.gait === null ? 'Mixed gaits' : getGaitLabel(summary.gait, isGpsExpected);
  const positionText = segmentIndex < 0 ? 'Your selection' : `Part ${segmentIndex + 1} of ${segments.length}`;

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous part"
        isDisabled={!previousSegment}
        onPress={() => onSelect(previousSegment)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="cardTitle" align="center" isTabular>
          {`${gaitText} · ${formatStopwatch(Math.round(summary.durationSec))}`}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center" isTabular>
          {summary.speedMps === null ? positionText : `${positionText} · ${formatSpeed(summary.speedMps)}`}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next part"
        isDisabled={!nextSegment}
        onPress={() => onSelect(nextSegment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
