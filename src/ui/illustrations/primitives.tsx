import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SegmentGait } from '@/domain/gait/gait';

import { useTheme } from '../theme/useTheme';

/** Consecutive SVG paths, each in the color of its gait. */
export type TrailLegs = readonly (readonly [gait: SegmentGait, path: string])[];

/** A drawn route, in the style of a real one. */
export function Trail({ legs }: { legs: TrailLegs }): ReactElement {
  const { colors, gaitColors } = useTheme();
  const outlinedPath = legs.flatMap(([gait, path]) => (gait === 'unknown' ? [] : [path])).join(' ');
  return (
    <>
      <Path d={outlinedPath} stroke={colors.surface} strokeWidth={8.5} />
      {legs.map(([gait, path]) => (
        <Path
          key={path}
          d={path}
          stroke={gaitColors[gait]}
          strokeWidth={gait === 'unknown' ? 3.5 : 4.5}
          strokeDasharray={gait === 'unknown' ? '1 8' : undefined}
        />
      ))}
    </>
  );
}

/** A striped show-jumping pole along the SVG path `path`. */
export function Pole({ path, gait }: { path: string; gait: SegmentGait }): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Path d={path} stroke={gaitColors[gait]} strokeWidth={11} />
      <Path
        d={path}
        stroke={colors.surface}
        strokeWidth={7}
        strokeDasharray="12 12"
        strokeDashoffset={12}
        strokeLinecap="butt"
      />
    </>
  );
}

interface PositionedGlyphProps {
  /** A path on a 24 x 24 grid. */
  path: string;
  centerX: number;
  centerY: number;
  size: number;
  color?: string;
}

export function Glyph({ path, centerX, centerY, size, color }: PositionedGlyphProps): ReactElement {
  const { colors } = useTheme();
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 24})`;
  return <Path d={path} transform={transform} fill={color ?? colors.accent} />;
}
