import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Coordinate, RouteChunk, RouteLine } from '@/domain/track/track';

import { useMeasuredSize } from '../layout/useMeasuredSize';
import { createThemedStyles } from '../theme/createThemedStyles';
import { DottedGround } from './DottedGround';
import { RouteDrawing } from './RouteDrawing';
import type { Edges } from './routeGeometry';

const ROUTE_STROKE_WIDTH = 5;
const ARENA_STROKE_WIDTH = 2;
const ROUTE_MARGIN = 18;
const NO_PADDING: Edges = { top: 0, right: 0, bottom: 0, left: 0 };

interface RouteSketchProps {
  /** A live route. Pass either this or `lines`. */
  chunks?: readonly RouteChunk[];
  lines?: readonly RouteLine[];
  /** Drawn over the route, which is then dimmed. */
  highlightedLines?: readonly RouteLine[];
  markerCoordinate?: Coordinate | null;
  /** Points at each edge that overlaid controls cover. */
  padding?: Edges;
  accessibilityLabel?: string;
  /** Must give the sketch a height, or `flex`. */
  style?: StyleProp<ViewStyle>;
  /** Rendered over the drawing. */
  children?: ReactNode;
}

/** The gait-colored route on the dotted ground, fitted to the view. */
export function RouteSketch({
  chunks = [],
  lines,
  highlightedLines,
  markerCoordinate,
  padding = NO_PADDING,
  accessibilityLabel = 'Route, coloured by gait',
  style,
  children,
}: RouteSketchProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const viewport = {
    left: padding.left + ROUTE_MARGIN,
    top: padding.top + ROUTE_MARGIN,
    right: width - padding.right - ROUTE_MARGIN,
    bottom: height - padding.bottom - ROUTE_MARGIN,
  };
  return (
    <View style={[styles.sketch, style]}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <DottedGround outline={`M0 0H${width}V${height}H0Z`} />
            <RouteDrawing
              lineGroups={lines ? [lines] : chunks.map((chunk) => chunk.lines)}
              viewport={viewport}
              strokeWidth={ROUTE_STROKE_WIDTH}
              arenaStrokeWidth={ARENA_STROKE_WIDTH}
              hasEndpoints
              highlightedLines={highlightedLines}
              markerCoordinate={markerCoordinate}
            />
          </Svg>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sketch: { backgroundColor: colors.mapBackground, overflow: 'hidden' },
}));
