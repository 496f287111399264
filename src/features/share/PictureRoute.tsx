import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { GAITS } from '@/domain/gait/gait';
import type { RouteLine } from '@/domain/track/track';
import type { Size } from '@/ui/layout/useMeasuredSize';
import { fitBounds, getRouteGeometry, isArenaSized, mergeBounds } from '@/ui/route/routeGeometry';

import { PICTURE_COLORS } from './pictureStyle';

const STROKE_WIDTH = 4.5;
const ROUTE_INSET = 9;
const ARENA_STROKE_WIDTH = 0.9;

interface PictureRouteProps {
  lines: readonly RouteLine[];
  size: Size;
  scale: number;
}

/** The shape of the route, with no map under it and no mark where it starts. */
export function PictureRoute({ lines, size, scale }: PictureRouteProps): ReactNode {
  const origin = lines[0]?.coordinates[0];
  if (!origin) return null;
  const geometry = getRouteGeometry(lines, origin);
  const bounds = mergeBounds([geometry]);
  const inset = ROUTE_INSET * scale;
  const viewport = { left: inset, top: inset, right: size.width - inset, bottom: size.height - inset };
  const { scale: pointsPerMeter, offset } = fitBounds(bounds, viewport);
  const strokeWidthM = ((isArenaSized(bounds) ? ARENA_STROKE_WIDTH : STROKE_WIDTH) * scale) / pointsPerMeter;
  return (
    <Svg testID="picture-route" {...size}>
      <G
        transform={`translate(${offset.x} ${offset.y}) scale(${pointsPerMeter})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={geometry.pathsByGait.unknown}
          stroke={PICTURE_COLORS.gaits.unknown}
          strokeWidth={strokeWidthM / 2}
          strokeDasharray={[strokeWidthM, strokeWidthM * 1.5]}
        />
        {GAITS.map((gait) => (
          <Path
            key={gait}
            d={geometry.pathsByGait[gait]}
            stroke={PICTURE_COLORS.gaits[gait]}
            strokeWidth={strokeWidthM}
          />
        ))}
      </G>
    </Svg>
  );
}
