import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TimeRange } from '@/domain/time/duration';
import { SLIDER_ACCESSIBILITY_PROPS } from '@/ui/controls/sliderAccessibility';
import type { TimelineScale } from '@/ui/gait/timelineScale';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS } from '@/ui/theme/tokens';

/** A drag that goes this far sideways moves the cursor. One that goes this far up or down first scrolls. */
const DRAG_THRESHOLD = 8;
const CURSOR_WIDTH = 4;

interface TimelineCursorProps {
  label?: string;
  scale: TimelineScale;
  segments: readonly TimeRange[];
  timestampMs: number | null;
  /** Read by screen readers. */
  valueText: string;
  onChange: (timestampMs: number) => void;
}

function getMidpointMs({ startTimestampMs, endTimestampMs }: TimeRange): number {
  return Math.round((startTimestampMs + endTimestampMs) / 2);
}

/** Follows a tap or a drag. A screen reader steps it from one segment's midpoint to the next. */
export function TimelineCursor({
  label = 'Position in the ride',
  scale,
  segments,
  timestampMs,
  valueText,
  onChange,
}: TimelineCursorProps): ReactNode {
  const styles = useStyles();

  function moveCursor({ x }: { x: number }): void {
    onChange(scale.getTimestampMs(x));
  }

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const currentTimestampMs = timestampMs ?? -Infinity;
    const midpointsMs = segments.map(getMidpointMs);
    const nextTimestampMs =
      nativeEvent.actionName === 'increment'
        ? midpointsMs.find((midpointMs) => midpointMs > currentTimestampMs)
        : midpointsMs.findLast((midpointMs) => midpointMs < currentTimestampMs);
    if (nextTimestampMs !== undefined) onChange(nextTimestampMs);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(moveCursor);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveCursor);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...SLIDER_ACCESSIBILITY_PROPS}
        aria-label={label}
        aria-valuetext={valueText}
        onAccessibilityAction={stepCursor}
        style={styles.area}
      >
        {timestampMs !== null && (
          <View style={[styles.cursor, { left: scale.getX(timestampMs) - CURSOR_WIDTH / 2 }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1 },
  cursor: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: CURSOR_WIDTH,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
