import type { ReactElement } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/** Defines the SVG fill `url(#id)` for time with an unknown gait. */
export function HatchPattern({ id }: { id: string }): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <Defs>
      <Pattern id={id} patternUnits="userSpaceOnUse" width={6} height={6}>
        <Rect width={6} height={6} fill={colors.track} />
        <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={gaitColors.unknown} strokeWidth={1.4} />
      </Pattern>
    </Defs>
  );
}
