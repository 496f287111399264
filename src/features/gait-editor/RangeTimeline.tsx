import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TimeRange } from '@/domain/time/duration';
import { GaitTimeline } from '@/ui/gait/GaitTimeline';
import type { TimelineSegment } from '@/ui/gait/timelinePaths';
import { createTimelineScale } from '@/ui/gait/timelineScale';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '@/ui/theme/tokens';

import { DragHandle } from './DragHandle';
import type { RangeBound } from './rangeBounds';
import type { StepDirection } from './Stepper';

const BLOCK_HEIGHT = 72;
const HANDLE_SIZE = TOUCH_TARGET.compact;
/** Leaves room for a handle at either end of the ride. */
const SIDE_INSET = HANDLE_SIZE / 2;
/** A handle's target overlaps the foot of the blocks by this much. */
const HANDLE_OVERLAP = 6;
const KNOB_WIDTH = 18;
const LINE_WIDTH = 2;
const MIN_BOX_GAP = 2;

export const RANGE_BOUNDS: readonly RangeBound[] = ['startTimestampMs', 'endTimestampMs'];
export const BOUND_LABELS: Record<RangeBound, string> = { startTimestampMs: 'Start', endTimestampMs: 'End' };

interface RangeTimelineProps {
  segments: readonly TimelineSegment[];
  range: TimeRange;
  isGpsExpected: boolean;
  formatBound: (bound: RangeBound) => string;
  onDrag: (bound: RangeBound, timestampMs: number) => void;
  onDragEnd: () => void;
  onStep: (bound: RangeBound, direction: StepDirection) => void;
  onTap?: (timestampMs: number) => void;
}

/** The gait timeline with a handle under each bound of `range`. */
export function RangeTimeline({
  segments,
  range,
  isGpsExpected,
  formatBound,
  onDrag,
  onDragEnd,
  onStep,
  onTap,
}: RangeTimelineProps): ReactNode {
  const styles = useStyles();
  const [{ width }, handleLayout] = useMeasuredSize();
  const scale = useMemo(() => createTimelineScale(segments, width), [segments, width]);
  const rangeWidth = scale.getX(range.endTimestampMs) - scale.getX(range.startTimestampMs);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onTap?.(scale.getTimestampMs(x)));

  /** The left edge of a box centered on `bound`, moved outwards as far as keeps it off the other bound's box. */
  function getBoxLeft(bound: RangeBound, boxWidth: number): number {
    const offset = Math.max(boxWidth + MIN_BOX_GAP - rangeWidth, 0) / 2;
    return (
      SIDE_INSET + scale.getX(range[bound]) - boxWidth / 2 + (bound === 'startTimestampMs' ? -offset : offset)
    );
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View onLayout={handleLayout} style={styles.blocks}>
          <GaitTimeline
            segments={segments}
            height={BLOCK_HEIGHT}
            highlightedRange={range}
            hasAxis={false}
            isGpsExpected={isGpsExpected}
          />
        </View>
      </GestureDetector>
      {RANGE_BOUNDS.map((bound) => (
        <View key={bound} style={[styles.line, { left: getBoxLeft(bound, LINE_WIDTH) }]} />
      ))}
      {RANGE_BOUNDS.map((bound) => (
        <DragHandle
          key={bound}
          axis="x"
          position={scale.getX(range[bound])}
          label={BOUND_LABELS[bound]}
          valueText={formatBound(bound)}
          onDrag={(x) => onDrag(bound, scale.getTimestampMs(x))}
          onDragEnd={onDragEnd}
          onStep={(direction) => onStep(bound, direction)}
          style={[styles.handle, { left: getBoxLeft(bound, HANDLE_SIZE) }]}
        >
          <View
            style={[styles.knob, { left: getBoxLeft(bound, KNOB_WIDTH) - getBoxLeft(bound, HANDLE_SIZE) }]}
          >
            <View style={styles.grip} />
          </View>
        </DragHandle>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { height: BLOCK_HEIGHT + HANDLE_SIZE - HANDLE_OVERLAP },
  blocks: { marginHorizontal: SIDE_INSET },
  line: {
    position: 'absolute',
    top: -2,
    width: LINE_WIDTH,
    height: BLOCK_HEIGHT + 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  handle: { bottom: 0, width: HANDLE_SIZE, height: HANDLE_SIZE },
  knob: {
    position: 'absolute',
    top: HANDLE_OVERLAP + 6,
    width: KNOB_WIDTH,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
  },
  grip: { width: 2, height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
