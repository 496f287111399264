import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { HORSE_AND_RIDER_PATH, HORSE_PATH } from '../icons/horsePaths';
import { StartRing } from '../route/RouteEndpoints';
import { useTheme } from '../theme/useTheme';
import { Glyph, Trail } from './primitives';

/** A rider halfway along a route. */
export function OpenRideScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M30 84C26 102 30 116 42 122'],
          ['trot', 'M42 122C54 128 62 142 84 143'],
          ['canter', 'M84 143C100 144 116 140 138 141'],
          ['unknown', 'M148 141C172 140 190 126 192 96'],
        ]}
      />
      <StartRing x={30} y={84} />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={112} centerY={93} size={96} />
      <Circle cx={62} cy={48} r={15} fill={colors.surface} />
      <Circle cx={62} cy={48} r={8} fill={gaitColors.canter} />
    </>
  );
}

/** A horse at rest over a chart without bars. */
export function EmptyPeriodScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Path
        d="M58 36a16 16 0 1 0 18 21a13 13 0 0 1-18-21Z"
        fill={gaitColors.trot}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Glyph path={HORSE_PATH} centerX={116} centerY={94} size={92} />
      <Path
        d="M46 144h10M66 144h10M86 144h10M106 144h10M126 144h10M146 144h10M166 144h10"
        stroke={colors.borderStrong}
        strokeWidth={6}
      />
    </>
  );
}

/** An open padlock. */
export function UnlockedScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M30 100C32 122 46 126 66 122'],
          ['unknown', 'M158 122C174 120 172 98 190 92'],
        ]}
      />
      <StartRing x={30} y={100} />
      <Path d="M88 86V52a22 22 0 0 1 44 0v6" stroke={colors.accent} strokeWidth={10} />
      <Rect
        x={70}
        y={82}
        width={80}
        height={66}
        rx={16}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={7}
      />
      <Circle cx={110} cy={109} r={8} fill={colors.accent} />
      <Path d="M110 112v15" stroke={colors.accent} strokeWidth={7} />
    </>
  );
}

/** A phone that receives a newer version. */
export function UpdateScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={74}
        y={32}
        width={72}
        height={126}
        rx={16}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={110} centerY={80} size={48} />
      <Trail
        legs={[
          ['walk', 'M90 116h12'],
          ['trot', 'M102 116h15'],
          ['canter', 'M117 116h13'],
        ]}
      />
      <Circle cx={152} cy={138} r={23} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Path d="M152 148v-19M143 137l9-9l9 9" stroke={colors.onAccent} strokeWidth={5} />
    </>
  );
}

/** A horse at the start of a route that is not ridden yet. */
export function NewHorseScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Trail legs={[['unknown', 'M58 146C90 158 128 152 150 140S176 126 174 104']]} />
      <StartRing x={48} y={141} />
      <Glyph path={HORSE_PATH} centerX={94} centerY={86} size={100} />
      <Path d="M174 58h24l-7 10l7 10h-24Z" fill={gaitColors.canter} />
      <Path d="M174 56v42" stroke={colors.accent} strokeWidth={5} />
    </>
  );
}
