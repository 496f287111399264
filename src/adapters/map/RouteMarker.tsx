import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { Coordinate } from '@/domain/track/track';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS } from '@/ui/theme/tokens';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const HIDDEN_COORDINATE: Coordinate = { latitude: 0, longitude: 0 };

interface RouteMarkerProps {
  kind: 'start' | 'end' | 'selection';
  /** Without a coordinate the marker is transparent but stays mounted, so that no child is ever inserted. */
  coordinate: Coordinate | null | undefined;
  isMapLoaded: boolean;
}

export const RouteMarker = memo(function RouteMarker({
  kind,
  coordinate,
  isMapLoaded,
}: RouteMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <Marker
      identifier={kind}
      coordinate={coordinate ?? HIDDEN_COORDINATE}
      opacity={coordinate ? 1 : 0}
      anchor={CENTER_ANCHOR}
      // While this is true, Google Maps takes a new bitmap of the view on every frame.
      tracksViewChanges={!isMapLoaded}
    >
      <View style={[styles.disc, styles[kind]]} />
    </Marker>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  disc: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.surface },
  start: { backgroundColor: colors.surface, borderColor: colors.textPrimary },
  end: { backgroundColor: colors.textPrimary },
  selection: { width: 22, height: 22, backgroundColor: colors.accent },
}));
