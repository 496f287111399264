import { memo, type ReactElement, type ReactNode, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GAITS } from '@/domain/gait/gait';
import { MS_PER_SECOND, type TimeRange } from '@/domain/time/duration';

import { formatDuration } from '../format/durations';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { describeGaitShares } from './gaitLabels';
import { HatchPattern } from './HatchPattern';
import { TimelineAxis } from './TimelineAxis';
import { buildTimelinePaths, clipSegments, type TimelineSegment } from './timelinePaths';
import { createTimelineScale, type TimelineScale } from './timelineScale';

const DIMMED_OPACITY = 0.35;

interface GaitTimelineProps {
  /** In time order. The gaps between them are pauses, and take no width. */
  segments: readonly TimelineSegment[];
  /** The height of a canter block. */
  height?: number;
  /** Everything outside this range is dimmed. */
  highlightedRange?: TimeRange | null;
  hasAxis?: boolean;
  isGpsExpected?: boolean;
  /** Renders handles or a cursor over the blocks, in a layer of the blocks' size. */
  renderOverlay?: (scale: TimelineScale) => ReactNode;
}

export function GaitTimeline({
  segments,
  height = 64,
  highlightedRange,
  hasAxis = true,
  isGpsExpected,
  renderOverlay,
}: GaitTimelineProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const scale = useMemo(() => createTimelineScale(segments, width), [segments, width]);
  const summary = useMemo(() => describeTimeline(segments, isGpsExpected), [segments, isGpsExpected]);
  const hatchId = useId();
  return (
    <View style={styles.timeline}>
      <View>
        <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <HatchPattern id={hatchId} />
              <G opacity={highlightedRange ? DIMMED_OPACITY : 1}>
                <Blocks segments={segments} scale={scale} height={height} hatchId={hatchId} />
              </G>
              {highlightedRange && (
                <Blocks
                  segments={clipSegments(segments, highlightedRange)}
                  scale={scale}
                  height={height}
                  hatchId={hatchId}
                />
              )}
            </Svg>
          )}
        </View>
        {renderOverlay && <View style={StyleSheet.absoluteFill}>{renderOverlay(scale)}</View>}
      </View>
      {hasAxis && <TimelineAxis scale={scale} />}
    </View>
  );
}

function describeTimeline(segments: readonly TimelineSegment[], isGpsExpected?: boolean): string {
  const durationMsByGait = { halt: 0, walk: 0, trot: 0, canter: 0, unknown: 0 };
  let rideDurationMs = 0;
  for (const { gait, startTimestampMs, endTimestampMs } of segments) {
    durationMsByGait[gait] += endTimestampMs - startTimestampMs;
    rideDurationMs += endTimestampMs - startTimestampMs;
  }
  const duration = formatDuration(rideDurationMs / MS_PER_SECOND);
  return `Gait timeline over ${duration}: ${describeGaitShares(durationMsByGait, isGpsExpected)}`;
}

interface BlocksProps {
  segments: readonly TimelineSegment[];
  scale: TimelineScale;
  height: number;
  hatchId: string;
}

const Blocks = memo(function Blocks({ segments, scale, height, hatchId }: BlocksProps): ReactElement {
  const { gaitColors } = useTheme();
  const pathsByGait = buildTimelinePaths(segments, scale, height);
  return (
    <>
      <Path d={pathsByGait.unknown} fill={`url(#${hatchId})`} />
      {GAITS.map((gait) => (
        <Path key={gait} d={pathsByGait[gait]} fill={gaitColors[gait]} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm },
});
