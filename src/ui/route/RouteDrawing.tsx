import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { Coordinate, RouteLine } from '@/domain/track/track';

import { useTheme } from '../theme/useTheme';
import { EndDot, StartRing } from './RouteEndpoints';
import {
  areEndpointsOverlapping,
  type Edges,
  fitBounds,
  getRouteGeometry,
  isArenaSized,
  mergeBounds,
  type Point,
  projectCoordinate,
} from './routeGeometry';
import { RouteStrokes } from './RouteStrokes';

const HIGHLIGHT_STROKE_FACTOR = 1.3;
const DIMMED_OPACITY = 0.3;

interface RouteDrawingProps {
  /** The lines of each chunk, in time order. */
  lineGroups: readonly (readonly RouteLine[])[];
  /** The rectangle of the enclosing SVG that the route is fitted into. */
  viewport: Edges;
  strokeWidth: number;
  /** Replaces `strokeWidth` for an arena-sized route. */
  arenaStrokeWidth: number;
  hasEndpoints: boolean;
  highlightedLines?: readonly RouteLine[];
  markerCoordinate?: Coordinate | null;
}

/** The SVG elements of a route. Renders nothing for an empty one. */
export function RouteDrawing({
  lineGroups,
  viewport,
  strokeWidth,
  arenaStrokeWidth,
  hasEndpoints,
  highlightedLines,
  markerCoordinate,
}: RouteDrawingProps): ReactElement | null {
  const { colors } = useTheme();
  const drawnGroups = lineGroups.filter((lines) => lines.length > 0);
  const start = drawnGroups[0]?.[0]?.coordinates[0];
  const end = drawnGroups.at(-1)?.at(-1)?.coordinates.at(-1);
  if (!start || !end) return null;

  const geometries = drawnGroups.map((lines) => getRouteGeometry(lines, start));
  const bounds = mergeBounds(geometries);
  const { scale, offset } = fitBounds(bounds, viewport);
  const isArena = isArenaSized(bounds);
  const strokeWidthM = (isArena ? arenaStrokeWidth : strokeWidth) / scale;
  const hasHighlight = highlightedLines !== undefined && highlightedLines.length > 0;

  const getViewPoint = (coordinate: Coordinate): Point => {
    const { x, y } = projectCoordinate(coordinate, start);
    return { x: offset.x + x * scale, y: offset.y + y * scale };
  };
  const marker = markerCoordinate && getViewPoint(markerCoordinate);

  return (
    <>
      <G transform={`translate(${offset.x} ${offset.y}) scale(${scale})`}>
        <G opacity={hasHighlight ? DIMMED_OPACITY : 1}>
          <RouteStrokes geometries={geometries} strokeWidth={strokeWidthM} />
        </G>
        {hasHighlight && (
          <RouteStrokes
            geometries={[getRouteGeometry(highlightedLines, start)]}
            strokeWidth={strokeWidthM * HIGHLIGHT_STROKE_FACTOR}
          />
        )}
      </G>
      {hasEndpoints && !areEndpointsOverlapping(start, end, scale) && <StartRing {...getViewPoint(start)} />}
      {hasEndpoints && <EndDot {...getViewPoint(end)} />}
      {marker && (
        <>
          <Circle cx={marker.x} cy={marker.y} r={16} fill={colors.accent} opacity={0.25} />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={8}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={3}
          />
        </>
      )}
    </>
  );
}
