import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import type { GaitSegment } from '@/domain/ride/ride';
import type { HeartRateSample } from '@/domain/watch/heartRate';
import { GaitTimeline } from '@/ui/gait/GaitTimeline';
import { createTimelineScale, type TimelineScale } from '@/ui/gait/timelineScale';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { TimelineCursor } from '../timeline/TimelineCursor';
import { buildHeartRatePaths, filterRideSamples, getBpmRange, type BpmRange } from './heartRatePaths';

const CHART_HEIGHT = 104;
/** Room for the top gridline's label, so that the line never crosses it. */
const LABEL_HEIGHT = 18;
const GAIT_STRIP_HEIGHT = 18;

interface HeartRateChartProps {
  samples: readonly HeartRateSample[];
  segments: readonly GaitSegment[];
  cursorTimestampMs: number | null;
  cursorText: string;
  onCursorChange: (timestampMs: number) => void;
}

/** Heart rate over ride time, above the gaits. It shares its axis and its cursor with the gait timeline. */
export function HeartRateChart({
  samples,
  segments,
  cursorTimestampMs,
  cursorText,
  onCursorChange,
}: HeartRateChartProps): ReactNode {
  const [{ width }, handleLayout] = useMeasuredSize();
  const scale = useMemo(() => createTimelineScale(segments, width), [segments, width]);
  const rideSamples = useMemo(() => filterRideSamples(samples, scale), [samples, scale]);
  const range = useMemo(() => getBpmRange(rideSamples), [rideSamples]);
  if (rideSamples.length === 0) return null;

  return (
    <View style={styles.chart}>
      <View>
        <View
          accessible
          role="img"
          aria-label={`Heart rate chart, between ${range.minBpm} and ${range.maxBpm} bpm`}
          onLayout={handleLayout}
          style={styles.plot}
        >
          {width > 0 && <Plot samples={rideSamples} scale={scale} range={range} />}
          <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.1}>
            {range.maxBpm}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.1}>
            {range.minBpm}
          </Text>
        </View>
        <View style={StyleSheet.absoluteFill}>
          <TimelineCursor
            label="Position in the heart rate chart"
            scale={scale}
            segments={segments}
            timestampMs={cursorTimestampMs}
            valueText={cursorText}
            onChange={onCursorChange}
          />
        </View>
      </View>
      <View aria-hidden>
        <GaitTimeline segments={segments} height={GAIT_STRIP_HEIGHT} />
      </View>
    </View>
  );
}

interface PlotProps {
  samples: readonly HeartRateSample[];
  scale: TimelineScale;
  range: BpmRange;
}

const Plot = memo(function Plot({ samples, scale, range: { minBpm, maxBpm } }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const baselineY = CHART_HEIGHT - LABEL_HEIGHT;

  function getY(heartRateBpm: number): number {
    return baselineY - ((heartRateBpm - minBpm) / (maxBpm - minBpm)) * (baselineY - LABEL_HEIGHT);
  }

  const { linePath, areaPath } = buildHeartRatePaths(samples, scale, getY, CHART_HEIGHT);
  return (
    <Svg width={scale.width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={areaPath} fill={colors.accentTint} />
      {[minBpm, maxBpm].map((bpm) => (
        <Line
          key={bpm}
          x1={0}
          x2={scale.width}
          y1={getY(bpm)}
          y2={getY(bpm)}
          stroke={colors.borderStrong}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plot: { height: CHART_HEIGHT, justifyContent: 'space-between' },
});
