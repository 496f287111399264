import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { HORSE_AND_RIDER_PATH, HORSE_HEAD_PATH } from './horsePaths';
import type { GlyphProps } from './Icon';

function FilledGlyph({ path, size = 24, color }: GlyphProps & { path: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill={color} />
    </Svg>
  );
}

/** Stands for a ride, and for the app. */
export function HorseAndRiderIcon(props: GlyphProps): ReactElement {
  return <FilledGlyph path={HORSE_AND_RIDER_PATH} {...props} />;
}

/** Stands for a horse. */
export function HorseIcon(props: GlyphProps): ReactElement {
  return <FilledGlyph path={HORSE_HEAD_PATH} {...props} />;
}
