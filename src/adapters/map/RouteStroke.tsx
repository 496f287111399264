import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { Coordinate, RouteLine } from '@/domain/track/track';
import { useTheme } from '@/ui/theme/useTheme';

const LINE_WIDTH = 5;
const ARENA_LINE_WIDTH = 2.5;
const OUTLINE_WIDTH = 2;
const DASH_LENGTH = 6;
/** A hexadecimal alpha suffix of 30%. */
const DIMMED_ALPHA = '4D';

interface RouteStrokeProps {
  line: RouteLine;
  /** The position among the map's strokes. A higher one is drawn on top. */
  strokeIndex: number;
  isArena: boolean;
  isDashed?: boolean;
  isDimmed?: boolean;
}

function getDashPattern(): number[] {
  // Android reads the pattern in pixels.
  const length = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH) : DASH_LENGTH;
  return [length, length];
}

/** One line of the route over its outline. Always renders two polylines, so that no child is ever inserted. */
export const RouteStroke = memo(function RouteStroke({
  line,
  strokeIndex,
  isArena,
  isDashed = false,
  isDimmed = false,
}: RouteStrokeProps): ReactElement {
  const { colors, gaitColors } = useTheme();
  const coordinates = line.coordinates as Coordinate[];
  const lineWidth = isArena ? ARENA_LINE_WIDTH : LINE_WIDTH;
  // React Native sorts native children by zIndex, so zIndex must rise in the order of rendering.
  return (
    <>
      <Polyline
        coordinates={coordinates}
        // In an arena, each lap's outline would erase the laps under it.
        strokeColor={isArena ? 'transparent' : colors.surface}
        strokeWidth={lineWidth + 2 * OUTLINE_WIDTH}
        // A round cap would cover the end of the previous line.
        lineCap="butt"
        zIndex={2 * strokeIndex + 1}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={gaitColors[line.gait] + (isDimmed ? DIMMED_ALPHA : '')}
        strokeWidth={lineWidth}
        // Android turns the dashes of a line with round caps into dots.
        lineCap={isDashed ? 'butt' : 'round'}
        lineDashPattern={isDashed ? getDashPattern() : undefined}
        zIndex={2 * strokeIndex + 2}
      />
    </>
  );
});
