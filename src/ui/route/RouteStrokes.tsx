import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { GAITS, type SegmentGait } from '@/domain/gait/gait';

import { useTheme } from '../theme/useTheme';
import type { RouteGeometry } from './routeGeometry';

interface RouteStrokesProps {
  geometries: readonly RouteGeometry[];
  /** In meters, like the paths. */
  strokeWidth: number;
}

/**
 * Draws the outline, then the gaits from slowest to fastest, so that a canter is never hidden.
 * Each path inherits its stroke from its group, so a change of scale re-renders no path.
 */
export function RouteStrokes({ geometries, strokeWidth }: RouteStrokesProps): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <G stroke={colors.surface} strokeWidth={strokeWidth * 1.8}>
        {geometries.map((geometry, index) => (
          <ChunkPath key={index} geometry={geometry} />
        ))}
      </G>
      <G
        stroke={colors.textSecondary}
        strokeWidth={strokeWidth * 0.6}
        strokeDasharray={[strokeWidth * 0.8, strokeWidth * 1.5]}
      >
        {geometries.map((geometry, index) => (
          <ChunkPath key={index} geometry={geometry} gait="unknown" />
        ))}
      </G>
      {GAITS.map((gait) => (
        <G key={gait} stroke={gaitColors[gait]} strokeWidth={strokeWidth}>
          {geometries.map((geometry, index) => (
            <ChunkPath key={index} geometry={geometry} gait={gait} />
          ))}
        </G>
      ))}
    </G>
  );
}

interface ChunkPathProps {
  geometry: RouteGeometry;
  /** Omitted for the outline, which runs under every known gait. */
  gait?: SegmentGait;
}

const ChunkPath = memo(function ChunkPath({
  geometry: { pathsByGait },
  gait,
}: ChunkPathProps): ReactElement | null {
  const path = gait ? pathsByGait[gait] : GAITS.map((knownGait) => pathsByGait[knownGait]).join('');
  return path === '' ? null : <Path d={path} />;
});
