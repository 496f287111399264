import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, Path, Pattern } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const DOT_SPACING = 16;

/** Fills the SVG path `outline` with the dotted map background. */
export const DottedGround = memo(function DottedGround({ outline }: { outline: string }): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" width={DOT_SPACING} height={DOT_SPACING}>
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.1} fill={colors.mapGrid} />
        </Pattern>
      </Defs>
      <Path d={outline} fill={colors.mapBackground} />
      <Path d={outline} fill={`url(#${patternId})`} />
    </>
  );
});
