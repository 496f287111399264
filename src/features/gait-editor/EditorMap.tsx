import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import { buildRangeLines, buildRouteLines, buildRoutePaths } from '@/domain/ride/routeLines';
import type { TimeRange } from '@/domain/time/duration';
import { slicePoints } from '@/domain/track/pointSearch';
import type { MeasuredPoint } from '@/domain/track/TrackMeasurer';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { RouteMap } from '../common/rides/RouteMap';

/** What the bars and the Relabel controls need. The map takes the rest of the window, within its limits. */
const CONTROLS_HEIGHT = 672;
const MIN_HEIGHT = 96;
const MAX_HEIGHT = 320;
const ACTION_PADDING = { top: 0, right: 84, bottom: 0, left: 0 };

interface EditorMapProps {
  analysis: RideAnalysis;
  measuredPoints: readonly MeasuredPoint[];
  /** The range that `analysis` covers. */
  shownRange: TimeRange;
  highlightedRange: TimeRange | null;
  /** Floats over the top right corner. */
  action: ReactNode;
}

export function EditorMap({
  analysis,
  measuredPoints,
  shownRange,
  highlightedRange,
  action,
}: EditorMapProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const paths = useMemo(
    () => buildRoutePaths(slicePoints(measuredPoints, shownRange)),
    [measuredPoints, shownRange],
  );
  const chunks = useMemo(
    () => [{ chunkIndex: 0, lines: buildRouteLines(analysis, paths) }],
    [analysis, paths],
  );
  const highlightedLines = useMemo(
    () => (highlightedRange ? buildRangeLines(analysis, highlightedRange) : undefined),
    [analysis, highlightedRange],
  );
  const height = Math.min(Math.max(windowHeight - CONTROLS_HEIGHT, MIN_HEIGHT), MAX_HEIGHT);

  return (
    <RouteMap
      chunks={chunks}
      highlightedLines={highlightedLines}
      padding={action ? ACTION_PADDING : undefined}
      style={[styles.map, { height }]}
    >
      <View style={styles.action}>{action}</View>
    </RouteMap>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.lg },
  action: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
