import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { HORSE_AND_RIDER_PATH, HORSESHOE_PATH } from '../icons/horsePaths';
import { EndDot, StartRing } from '../route/RouteEndpoints';
import { useTheme } from '../theme/useTheme';
import { Glyph, Trail } from './primitives';

export function NothingFoundScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M42 136C30 122 30 110 38 100'],
          ['trot', 'M38 100C46 90 58 98 72 92'],
          ['unknown', 'M152 84C168 84 174 70 188 76'],
        ]}
      />
      <StartRing x={42} y={136} />
      <Path d="M136 116l26 28" stroke={colors.accent} strokeWidth={13} />
      <Circle cx={108} cy={86} r={38} fill={colors.surface} stroke={colors.accent} strokeWidth={8} />
      <Glyph path={HORSESHOE_PATH} centerX={108} centerY={86} size={40} color={colors.borderStrong} />
    </>
  );
}

export function NotFoundScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M34 120C36 136 48 146 64 148'],
          ['trot', 'M64 148C78 150 90 158 110 157'],
          ['unknown', 'M120 156C146 152 170 146 186 120'],
        ]}
      />
      <StartRing x={34} y={120} />
      <Path d="M110 38v100" stroke={colors.accent} strokeWidth={8} />
      <Path d="M88 50h58l13 12l-13 12H88Z" fill={colors.accent} stroke={colors.accent} strokeWidth={5} />
      <Path d="M132 86H74L61 98l13 12h58Z" fill={colors.surface} stroke={colors.accent} strokeWidth={5} />
      <Path d="M100 62h40" stroke={colors.onAccent} strokeWidth={4} />
      <Path d="M82 98h40" stroke={colors.accent} strokeWidth={4} strokeDasharray="0.1 9" />
    </>
  );
}

/** A jump with its top pole down. */
export function ErrorScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Path d="M62 80L152 136" stroke={colors.surface} strokeWidth={11} />
      <Path
        d="M73 86.8L146 132.3"
        stroke={gaitColors.canter}
        strokeWidth={11}
        strokeDasharray="13 11"
        strokeLinecap="butt"
      />
      <Path d="M60 62v78M164 62v78M48 141h24M152 141h24M164 80h-9" stroke={colors.accent} strokeWidth={8} />
      <Circle cx={112} cy={56} r={18} fill={gaitColors.trot} stroke={colors.surface} strokeWidth={3} />
      <Path d="M112 47v10M112 65v.1" stroke={colors.surface} strokeWidth={4.5} />
    </>
  );
}

export function LockScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M30 100C32 122 46 126 66 122'],
          ['trot', 'M66 122H150'],
          ['canter', 'M150 122C172 124 170 96 190 92'],
        ]}
      />
      <StartRing x={30} y={100} />
      <EndDot x={190} y={92} />
      <Path d="M88 86V64a22 22 0 0 1 44 0v22" stroke={colors.accent} strokeWidth={10} />
      <Rect
        x={68}
        y={80}
        width={84}
        height={70}
        rx={18}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Glyph path={HORSESHOE_PATH} centerX={110} centerY={115} size={38} color={colors.onAccent} />
    </>
  );
}

export function WatchScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M24 98H40'],
          ['trot', 'M40 98l8-16l10 30l7-14H110'],
          ['canter', 'M110 98h48l8-24l11 44l8-20h11'],
        ]}
      />
      <Rect x={88} y={30} width={44} height={130} rx={12} fill={colors.accent} />
      <Rect
        x={75}
        y={54}
        width={70}
        height={82}
        rx={21}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={7}
      />
      <Path d="M151 76v9" stroke={colors.accent} strokeWidth={5} />
      <Path
        d="M110 113C97 104 92 98 92 90a10 10 0 0 1 18-6a10 10 0 0 1 18 6c0 8-5 14-18 23Z"
        fill={gaitColors.canter}
      />
    </>
  );
}

export function BackupScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M50 66C58 46 72 40 84 48'],
          ['trot', 'M84 48C96 56 100 34 118 34'],
          ['canter', 'M118 34C140 34 138 56 126 64C120 68 112 70 110 86'],
        ]}
      />
      <StartRing x={50} y={66} />
      <Rect x={68} y={96} width={84} height={58} rx={12} fill={colors.accent} />
      <Rect
        x={59}
        y={82}
        width={102}
        height={22}
        rx={8}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={110} centerY={129} size={38} color={colors.onAccent} />
    </>
  );
}
