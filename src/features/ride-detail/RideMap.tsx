import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { findCoordinate } from '@/domain/track/pointSearch';
import type { RideTrack } from '@/services/rides/RideService';

import { RouteMap } from '../common/rides/RouteMap';

export interface RideMapProps {
  ride: Ride;
  /** `null` while it loads. */
  track: RideTrack | null;
  cursorTimestampMs: number | null;
}

/** A finished ride's route, with a dot at the timeline's cursor. It fills its parent. */
export function RideMap({
  ride,
  track,
  cursorTimestampMs,
  ...mapProps
}: RideMapProps & Pick<ComponentProps<typeof RouteMap>, 'padding' | 'isInteractive'>): ReactNode {
  const chunks = useMemo(() => (track ? [{ chunkIndex: 0, lines: track.routeLines }] : []), [track]);
  const markerCoordinate =
    track && cursorTimestampMs !== null ? findCoordinate(track.analysis.points, cursorTimestampMs) : null;
  return (
    <RouteMap
      chunks={chunks}
      markerCoordinate={markerCoordinate}
      distanceM={ride.totals.distanceM}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
