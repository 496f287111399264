import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import type { RouteLine } from '@/domain/track/track';

import { HORSE_AND_RIDER_PATH } from '../icons/horsePaths';
import { Glyph } from '../illustrations/primitives';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { RouteDrawing } from './RouteDrawing';

const CANVAS_SIZE = 64;
const VIEWPORT = { left: 7, top: 7, right: 57, bottom: 57 };

interface RouteThumbnailProps {
  /** Empty for a ride without a track. */
  lines: readonly RouteLine[];
  isIndoor?: boolean;
  size?: number;
}

/** A ride's decorative tile: its route, an arena when indoors, or the horse and rider when it has no track. */
export function RouteThumbnail({
  lines,
  isIndoor = false,
  size = CANVAS_SIZE,
}: RouteThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasRoute = lines.length > 0;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {hasRoute && (
          <RouteDrawing
            lineGroups={[lines]}
            viewport={VIEWPORT}
            strokeWidth={2.5}
            arenaStrokeWidth={0.45}
            hasEndpoints={false}
          />
        )}
        {!hasRoute && isIndoor && (
          <G fill="none" stroke={colors.textSecondary} strokeWidth={1.4}>
            <Rect x={10} y={19} width={44} height={26} rx={3} />
            <Circle cx={23} cy={32} r={9} strokeDasharray="2.4 2.3" />
            <Circle cx={41} cy={32} r={9} strokeDasharray="2.4 2.3" />
          </G>
        )}
        {!hasRoute && !isIndoor && (
          <Glyph
            path={HORSE_AND_RIDER_PATH}
            centerX={32}
            centerY={32}
            size={36}
            color={colors.textSecondary}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: RADIUS.sm, backgroundColor: colors.mapBackground, overflow: 'hidden' },
}));
