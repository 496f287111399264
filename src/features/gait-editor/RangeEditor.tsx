import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GaitSegment } from '@/domain/ride/ride';
import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';
import { formatStopwatch } from '@/ui/format/durations';
import { clipSegments } from '@/ui/gait/timelinePaths';
import { Card } from '@/ui/layout/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { createRideTimeAxis, moveRangeBound, type RangeBound } from './rangeBounds';
import { BOUND_LABELS, RANGE_BOUNDS, RangeTimeline } from './RangeTimeline';
import { Stepper, type StepDirection } from './Stepper';

interface RangeEditorProps {
  segments: readonly GaitSegment[];
  range: TimeRange;
  /** Zooms the timeline to this part of the ride. */
  visibleRange?: TimeRange | null;
  stepMs: number;
  minDurationMs: number;
  isGpsExpected: boolean;
  header: ReactNode;
  onChange: (range: TimeRange, bound: RangeBound) => void;
  onDragEnd: () => void;
  onTap?: (timestampMs: number) => void;
}

/** A card that sets a range of the ride, by dragging on its timeline or in steps of `stepMs`. */
export function RangeEditor({
  segments,
  range,
  visibleRange,
  stepMs,
  minDurationMs,
  header,
  onChange,
  ...timelineProps
}: RangeEditorProps): ReactNode {
  const axis = useMemo(() => createRideTimeAxis(segments), [segments]);
  const visibleSegments = useMemo(
    () => (visibleRange ? clipSegments(segments, visibleRange) : segments),
    [segments, visibleRange],
  );

  function moveBound(bound: RangeBound, rideTimeMs: number): void {
    onChange(moveRangeBound(axis, range, bound, rideTimeMs, minDurationMs), bound);
  }

  function stepBound(bound: RangeBound, direction: StepDirection): void {
    moveBound(bound, axis.getRideTimeMs(range[bound]) + direction * stepMs);
  }

  function formatBound(bound: RangeBound): string {
    return formatStopwatch(axis.getRideTimeMs(range[bound]) / MS_PER_SECOND);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>{header}</View>
      <RangeTimeline
        {...timelineProps}
        segments={visibleSegments}
        range={range}
        formatBound={formatBound}
        onDrag={(bound, timestampMs) => moveBound(bound, axis.getRideTimeMs(timestampMs))}
        onStep={stepBound}
      />
      <View style={styles.steppers}>
        {RANGE_BOUNDS.map((bound) => (
          <Stepper
            key={bound}
            decrementLabel={`${BOUND_LABELS[bound]} earlier`}
            incrementLabel={`${BOUND_LABELS[bound]} later`}
            onStep={(direction) => stepBound(bound, direction)}
            style={styles.stepper}
          >
            <Text variant="caption" color="textSecondary">
              {BOUND_LABELS[bound]}
            </Text>
            <Text variant="secondaryStrong" isTabular>
              {formatBound(bound)}
            </Text>
          </Stepper>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.sm },
  stepper: { flexGrow: 1, minWidth: '45%' },
});
