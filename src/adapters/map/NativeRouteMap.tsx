import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

import type { RouteLine } from '@/domain/track/track';
import type { NativeMapProps } from '@/ports/NativeViews';
import { areEndpointsOverlapping, fitBounds, isArenaSized } from '@/ui/route/routeGeometry';
import { useTheme } from '@/ui/theme/useTheme';

import { getRouteBounds } from './routeBounds';
import { isRelabelled, sortLinesBySpeed } from './routeLines';
import { RouteMarker } from './RouteMarker';
import { RouteStroke } from './RouteStroke';
import { useRouteCamera, type MapStatus } from './useRouteCamera';

/** The area that a fitted route covers on a typical phone, in points. The map reports its own scale only later. */
const TYPICAL_VIEWPORT = { left: 0, top: 0, right: 320, bottom: 200 };

/**
 * On Android, react-native-maps leaves stale lines when a child is inserted before another one. The markers
 * are therefore always mounted, and strokes are keyed by index, so that children change at the end only.
 */
function MapInstance({
  provider,
  chunks,
  lines,
  highlightedLines = [],
  markerCoordinate,
  isInteractive,
  padding,
  onLoad,
}: NativeMapProps & { lines: readonly RouteLine[] }): ReactElement {
  const { colorScheme } = useTheme();
  const [status, setStatus] = useState<MapStatus>('mounting');
  const bounds = useMemo(() => getRouteBounds(chunks), [chunks]);
  const { mapRef, handleLayout } = useRouteCamera({ bounds, status, isInteractive, padding });

  const isLoaded = status === 'loaded';
  const isArena = bounds !== null && isArenaSized(bounds);
  const drawnLines = isArena ? sortLinesBySpeed(lines) : lines;
  const end = lines.at(-1)?.coordinates.at(-1);
  const isClosedLoop =
    bounds && end && areEndpointsOverlapping(bounds.origin, end, fitBounds(bounds, TYPICAL_VIEWPORT).scale);

  function handleLoaded(): void {
    // Google Maps on iOS repeats the event after each camera move.
    if (isLoaded) return;
    setStatus('loaded');
    onLoad();
  }

  function handleReady(): void {
    // Apple Maps has no event for drawn tiles.
    if (provider === 'apple') handleLoaded();
    else setStatus((current) => (current === 'mounting' ? 'ready' : current));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={provider === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      userInterfaceStyle={colorScheme}
      // Android dereferences its map when the padding is set, and has none until it is ready.
      mapPadding={status === 'mounting' ? undefined : padding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={handleLayout}
      onMapReady={handleReady}
      onMapLoaded={handleLoaded}
    >
      <RouteMarker kind="start" coordinate={isClosedLoop ? null : bounds?.origin} isMapLoaded={isLoaded} />
      <RouteMarker kind="end" coordinate={end} isMapLoaded={isLoaded} />
      <RouteMarker kind="selection" coordinate={markerCoordinate} isMapLoaded={isLoaded} />
      {drawnLines.map((line, index) => (
        <RouteStroke
          // A polyline on Android cannot change from dashed to solid.
          key={line.gait === 'unknown' ? `dashed-${index}` : `solid-${index}`}
          line={line}
          strokeIndex={index}
          isArena={isArena}
          isDashed={line.gait === 'unknown'}
          isDimmed={highlightedLines.length > 0}
        />
      ))}
      {highlightedLines.map((line, index) => (
        <RouteStroke
          key={lines.length + index}
          line={line}
          strokeIndex={lines.length + index}
          isArena={isArena}
        />
      ))}
    </MapView>
  );
}

/** The route on Google or Apple Maps. It fills its parent. */
export function NativeRouteMap(props: NativeMapProps): ReactElement {
  const { chunks, provider } = props;
  const { colorScheme } = useTheme();
  const lines = useMemo(() => chunks.flatMap((chunk) => chunk.lines), [chunks]);

  const [previousLines, setPreviousLines] = useState(lines);
  const [relabelCount, setRelabelCount] = useState(0);
  if (lines !== previousLines) {
    setPreviousLines(lines);
    if (isRelabelled(previousLines, lines)) setRelabelCount(relabelCount + 1);
  }

  // The provider and Android's color scheme apply only to a new native view.
  return <MapInstance key={`${provider}-${colorScheme}-${relabelCount}`} {...props} lines={lines} />;
}
