import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { GAIT_BOUNDARIES, type GaitBoundary } from '@/domain/editing/moveThreshold';
import { GAITS } from '@/domain/gait/gait';
import { subtractPauses } from '@/domain/ride/rideInputs';
import { slicePoints } from '@/domain/track/pointSearch';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { createTimelineScale } from '@/ui/gait/timelineScale';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { DragHandle } from '../DragHandle';
import type { StepDirection } from '../Stepper';
import type { RideDraft } from '../useRideDraft';
import { buildSpeedPath } from './speedPath';

const CHART_HEIGHT = 160;
/** Keeps the halt band, and the handle on its edge, clear of the chart's foot. */
const BOTTOM_INSET = 10;
const HANDLE_WIDTH = 76;
const HEADROOM_FACTOR = 1.12;
const MAX_AXIS_SPEED_MPS = 11;
const BAND_OPACITY = 0.16;

interface SpeedChartProps {
  draft: RideDraft;
  onDrag: (boundary: GaitBoundary, speedMps: number) => void;
  onStep: (boundary: GaitBoundary, direction: StepDirection) => void;
}

/** The smoothed speed over one band per gait, with a handle on each threshold. */
export function SpeedChart({ draft, onDrag, onStep }: SpeedChartProps): ReactNode {
  const { colors, gaitColors, onGaitColors } = useTheme();
  const { formatSpeed } = useFormatter();
  const [{ width }, handleLayout] = useMeasuredSize();
  const { thresholds } = draft.edits;
  const { trimRange, pauses } = draft.inputs;
  const { measuredPoints } = draft;

  // The axis must not rescale under a dragging finger.
  const [dragAxisSpeedMps, setDragAxisSpeedMps] = useState<number | null>(null);
  const highestSpeedMps = Math.max(draft.analysis.totals.topSpeedMps, thresholds.trotMaxSpeedMps + 0.5);
  const axisSpeedMps = dragAxisSpeedMps ?? Math.min(highestSpeedMps * HEADROOM_FACTOR, MAX_AXIS_SPEED_MPS);

  const speedPath = useMemo(() => {
    const scale = createTimelineScale(subtractPauses(trimRange, pauses), width);
    return buildSpeedPath(slicePoints(measuredPoints, trimRange), scale, (speedMps) =>
      getY(speedMps, axisSpeedMps),
    );
  }, [measuredPoints, trimRange, pauses, width, axisSpeedMps]);
  const boundaryYs = GAIT_BOUNDARIES.map(({ thresholdName }) =>
    getY(thresholds[thresholdName], axisSpeedMps),
  );

  function dragBoundary(boundary: GaitBoundary, y: number): void {
    setDragAxisSpeedMps(axisSpeedMps);
    onDrag(boundary, (1 - Math.max(y, SPACING.md) / (CHART_HEIGHT - BOTTOM_INSET)) * axisSpeedMps);
  }

  function endDrag(): void {
    setDragAxisSpeedMps(null);
    draft.closeGroup();
  }

  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={`Speed over the ride, up to ${formatSpeed(draft.analysis.totals.topSpeedMps)}`}
        onLayout={handleLayout}
        style={styles.plot}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {GAITS.map((gait, index) => {
            const top = boundaryYs[index] ?? 0;
            const height = (boundaryYs[index - 1] ?? CHART_HEIGHT) - top;
            return (
              <Rect
                key={gait}
                y={top}
                width={width}
                height={height}
                fill={gaitColors[gait]}
                opacity={BAND_OPACITY}
              />
            );
          })}
          <Path
            d={speedPath}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
          {GAIT_BOUNDARIES.map(({ fasterGait }, index) => (
            <Line
              key={fasterGait}
              x1={0}
              x2={width}
              y1={boundaryYs[index]}
              y2={boundaryYs[index]}
              stroke={gaitColors[fasterGait]}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      {GAIT_BOUNDARIES.map((boundary, index) => {
        const { fasterGait, thresholdName } = boundary;
        const y = boundaryYs[index] ?? 0;
        // Side by side, so that close thresholds never cover each other's handles.
        const left = SPACING.sm + ((width - HANDLE_WIDTH - 2 * SPACING.sm) * (2 - index)) / 2;
        return (
          <DragHandle
            key={thresholdName}
            axis="y"
            position={y}
            label={`${getGaitLabel(fasterGait)} from`}
            valueText={formatSpeed(thresholds[thresholdName])}
            onDrag={(dragY) => dragBoundary(boundary, dragY)}
            onDragEnd={endDrag}
            onStep={(direction) => onStep(boundary, direction)}
            style={[styles.handle, { left, top: y - TOUCH_TARGET.compact / 2 }]}
          >
            <View
              style={[styles.pill, { backgroundColor: gaitColors[fasterGait], borderColor: colors.surface }]}
            >
              <Text
                variant="secondaryStrong"
                maxFontSizeMultiplier={1}
                style={{ color: onGaitColors[fasterGait] }}
              >
                {getGaitLabel(fasterGait)}
              </Text>
              <ChevronsUpDown size={13} color={onGaitColors[fasterGait]} strokeWidth={2.5} />
            </View>
          </DragHandle>
        );
      })}
    </View>
  );
}

function getY(speedMps: number, axisSpeedMps: number): number {
  return (CHART_HEIGHT - BOTTOM_INSET) * Math.max(1 - speedMps / axisSpeedMps, 0);
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
  plot: { height: CHART_HEIGHT, borderRadius: RADIUS.sm, overflow: 'hidden' },
  handle: {
    width: HANDLE_WIDTH,
    height: TOUCH_TARGET.compact,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 26,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
