import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { HORSESHOE_PATH } from '../icons/horsePaths';
import { EndDot, StartRing } from '../route/RouteEndpoints';
import { useTheme } from '../theme/useTheme';
import { Glyph, Pole, Trail } from './primitives';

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
      <Pole path="M64 84L144 136" gait="canter" />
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

/** A file that holds a route, with the SVG path `badgePath` on its badge. */
function BackupFile({ badgePath }: { badgePath: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M76 36h46l30 30v76a12 12 0 0 1-12 12H76a12 12 0 0 1-12-12V48a12 12 0 0 1 12-12Z"
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Path
        d="M122 36v20a10 10 0 0 0 10 10h20Z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Trail
        legs={[
          ['walk', 'M85 134C102 136 116 130 114 118'],
          ['trot', 'M114 118C112 106 84 114 83 96'],
          ['canter', 'M83 96C83 76 108 80 126 88'],
        ]}
      />
      <StartRing x={85} y={134} />
      <EndDot x={126} y={88} />
      <Circle cx={156} cy={136} r={24} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Path d={badgePath} stroke={colors.onAccent} strokeWidth={5} />
    </>
  );
}

export function BackupScene(): ReactElement {
  return <BackupFile badgePath="M146 137l7 7l13-15" />;
}

export function NoBackupScene(): ReactElement {
  return <BackupFile badgePath="M156 146v-19M147 135l9-9l9 9" />;
}

export function RestoreScene(): ReactElement {
  return <BackupFile badgePath="M156 126v19M147 137l9 9l9-9" />;
}

/** A route without gaits goes into an open diary, and comes out with them. */
export function ImportScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d="M110 66C92 54 66 52 44 58v84c22-6 48-4 66 8c18-12 44-14 66-8V58c-22-6-48-4-66 8ZM110 66v84"
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Trail
        legs={[
          ['unknown', 'M62 120C58 104 76 106 76 94S84 80 96 88'],
          ['walk', 'M126 124C140 124 158 124 158 113'],
          ['trot', 'M158 113C158 102 128 108 127 94'],
          ['canter', 'M127 94C126 80 144 76 158 79'],
        ]}
      />
      <Circle cx={110} cy={38} r={21} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Path d="M110 28v19M101 39l9 9l9-9" stroke={colors.onAccent} strokeWidth={5} />
    </>
  );
}
