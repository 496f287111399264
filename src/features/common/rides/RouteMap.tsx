import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapProvider, NativeMapProps } from '@/ports/NativeViews';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { RouteSketch } from '@/ui/route/RouteSketch';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';

import { useNativeViews, useServices } from '../AppEnvironment';
import { useIsScreenVisible } from '../lifecycle/useIsScreenVisible';

const MAP_LOAD_TIMEOUT_MS = 8000;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const ROUTE_LABEL = 'Route, coloured by gait';

type RouteProps = Omit<NativeMapProps, 'provider' | 'onLoad'>;

interface RouteMapProps extends Partial<RouteProps> {
  chunks: RouteProps['chunks'];
  /** Shown on the placeholder, which has no streets to give the route a scale. */
  distanceM?: number;
  /** Must give the map a height, or `flex`. */
  style?: StyleProp<ViewStyle>;
  /** Rendered over the map. */
  children?: ReactNode;
}

/** The route on the native map, or on the SVG placeholder while no map has loaded. */
export function RouteMap({
  distanceM,
  isInteractive = false,
  padding = NO_PADDING,
  style,
  children,
  ...lineProps
}: RouteMapProps): ReactNode {
  const styles = useStyles();
  const { map } = useNativeViews();
  const isScreenVisible = useIsScreenVisible();
  const route = { ...lineProps, isInteractive, padding };
  const placeholder = <MapPlaceholder route={route} distanceM={distanceM} />;
  // On Android, a map that changes while its screen or activity is paused keeps stale lines.
  const canMountMap = map !== null && isScreenVisible;
  const hasRoute = route.chunks.some((chunk) => chunk.lines.length > 0);
  return (
    <View style={[styles.frame, style]}>
      {canMountMap && hasRoute ? <MapLoader {...map} route={route} placeholder={placeholder} /> : placeholder}
      {children}
    </View>
  );
}

interface MapLoaderProps {
  providers: readonly MapProvider[];
  MapView: ComponentType<NativeMapProps>;
  route: RouteProps;
  placeholder: ReactNode;
}

/** Tries each provider in turn under `placeholder`. A refused key or a missing network shows only as a timeout. */
function MapLoader({ providers, MapView, route, placeholder }: MapLoaderProps): ReactNode {
  const { clock } = useServices().context;
  const [providerIndex, setProviderIndex] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const provider = providers[providerIndex];

  useEffect(() => {
    if (isLoaded || provider === undefined) return;
    return clock.startTimer(() => setProviderIndex((index) => index + 1), MAP_LOAD_TIMEOUT_MS);
  }, [clock, isLoaded, provider]);

  return (
    <>
      {provider !== undefined && (
        <View
          accessible
          role="img"
          aria-label={ROUTE_LABEL}
          aria-hidden={!isLoaded}
          style={[StyleSheet.absoluteFill, { pointerEvents: route.isInteractive ? 'auto' : 'none' }]}
        >
          <MapView key={provider} {...route} provider={provider} onLoad={() => setIsLoaded(true)} />
        </View>
      )}
      {!isLoaded && placeholder}
    </>
  );
}

function MapPlaceholder({ route, distanceM }: { route: RouteProps; distanceM?: number }): ReactNode {
  const styles = useStyles();
  const { formatDistance } = useFormatter();
  const { chunks, highlightedLines, markerCoordinate, padding } = route;
  return (
    <RouteSketch
      chunks={chunks}
      highlightedLines={highlightedLines}
      markerCoordinate={markerCoordinate}
      padding={padding}
      accessibilityLabel={ROUTE_LABEL}
      style={StyleSheet.absoluteFill}
    >
      {distanceM !== undefined && (
        <View style={[styles.distance, { bottom: padding.bottom + SPACING.md }]}>
          <Text variant="caption" color="textSecondary">
            {formatDistance(distanceM)}
          </Text>
        </View>
      )}
    </RouteSketch>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.mapBackground, overflow: 'hidden' },
  distance: {
    position: 'absolute',
    left: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
