import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';

import type { NativeMapProps } from '@/ports/NativeViews';

import { getCameraCorners, type RouteBounds } from './routeBounds';

/** Points between the route and the padded edge of the map. */
const ROUTE_MARGIN = 24;
const EDGE_PADDING = { top: ROUTE_MARGIN, right: ROUTE_MARGIN, bottom: ROUTE_MARGIN, left: ROUTE_MARGIN };

/** `ready` accepts commands, and `loaded` has also drawn its tiles. */
export type MapStatus = 'mounting' | 'ready' | 'loaded';

interface RouteCameraOptions extends Pick<NativeMapProps, 'isInteractive' | 'padding'> {
  bounds: RouteBounds | null;
  status: MapStatus;
}

interface RouteCamera {
  mapRef: RefObject<MapView | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps `bounds` in view. Once loaded, an interactive map is fitted again only when its area changes. */
export function useRouteCamera({ bounds, status, isInteractive, padding }: RouteCameraOptions): RouteCamera {
  const mapRef = useRef<MapView>(null);
  const fittedAreaRef = useRef<string | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  const routeWidth = size.width - padding.left - padding.right - 2 * ROUTE_MARGIN;
  const routeHeight = size.height - padding.top - padding.bottom - 2 * ROUTE_MARGIN;

  useEffect(() => {
    // Android throws when the padding leaves no area for the route.
    if (!bounds || status === 'mounting' || routeWidth <= 0 || routeHeight <= 0) return;
    const area = `${routeWidth}x${routeHeight}`;
    if (isInteractive && fittedAreaRef.current === area) return;
    mapRef.current?.fitToCoordinates(getCameraCorners(bounds), {
      edgePadding: EDGE_PADDING,
      animated: false,
    });
    if (status === 'loaded') fittedAreaRef.current = area;
  }, [bounds, status, isInteractive, routeWidth, routeHeight]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  return { mapRef, handleLayout };
}
