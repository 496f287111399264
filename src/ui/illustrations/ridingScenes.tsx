import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { HORSE_AND_RIDER_PATH, HORSE_PATH, HORSESHOE_PATH } from '../icons/horsePaths';
import { EndDot, StartRing } from '../route/RouteEndpoints';
import { useTheme } from '../theme/useTheme';
import { Glyph, Pole, Trail } from './primitives';

export function RidesScene(): ReactElement {
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M78 141C64 141 50 144 36 142C29 141 26 137 26 131'],
          ['trot', 'M26 131C26 120 20 112 23 102C25 95 29 91 34 87'],
          ['walk', 'M34 87C38 84 42 80 47 78'],
          ['trot', 'M47 78C58 73 72 80 83 74'],
          ['canter', 'M83 74C92 69 94 60 104 58'],
          ['walk', 'M104 58C112 56 120 57 128 51'],
          ['trot', 'M128 51C142 40 160 42 172 52'],
          ['canter', 'M172 52C183 61 178 72 189 81C196 87 199 93 195 100'],
          ['walk', 'M195 100C193 104 189 107 186 111'],
          ['trot', 'M186 111C179 120 182 131 174 138C171 141 167 143 162 144'],
          ['canter', 'M162 144C154 146 148 145 141 145'],
          ['walk', 'M141 145C126 145 114 148 97 141'],
        ]}
      />
      <StartRing x={78} y={141} />
      <EndDot x={96} y={141} />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={112} centerY={98} size={62} />
    </>
  );
}

export function LessonsScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Rect x={58} y={48} width={104} height={98} rx={16} fill={colors.surface} />
      <Path d="M58 76V64a16 16 0 0 1 16-16h72a16 16 0 0 1 16 16v12Z" fill={colors.accent} />
      <Path d="M84 40v16M136 40v16" stroke={colors.surface} strokeWidth={10} />
      <Path d="M84 40v16M136 40v16" stroke={colors.accent} strokeWidth={5} />
      <Path
        d="M77 94h.1M99 94h.1M143 94h.1M77 111h.1M99 111h.1M143 111h.1M77 128h.1M99 128h.1"
        stroke={colors.mapGrid}
        strokeWidth={8}
      />
      <Circle cx={121} cy={94} r={6} fill={gaitColors.walk} />
      <Circle cx={121} cy={111} r={6} fill={gaitColors.trot} />
      <Circle cx={121} cy={128} r={6} fill={gaitColors.canter} />
      <Circle cx={162} cy={138} r={25} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={162} centerY={137} size={32} color={colors.onAccent} />
    </>
  );
}

export function StatsScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  const outline = { rx: 6, stroke: colors.surface, strokeWidth: 3 };
  return (
    <>
      <Rect x={42} y={136} width={26} height={16} fill={gaitColors.halt} {...outline} />
      <Rect x={70} y={120} width={26} height={32} fill={gaitColors.walk} {...outline} />
      <Rect x={98} y={104} width={26} height={48} fill={gaitColors.trot} {...outline} />
      <Rect x={126} y={86} width={50} height={66} fill={gaitColors.canter} {...outline} />
      <Glyph path={HORSE_AND_RIDER_PATH} centerX={149} centerY={59} size={62} />
    </>
  );
}

export function HorsesScene(): ReactElement {
  const { colors, gaitColors } = useTheme();
  return (
    <>
      <Circle cx={58} cy={58} r={13} fill={gaitColors.trot} stroke={colors.surface} strokeWidth={3} />
      <Path
        d="M30 110H190M30 126H190M42 100v42M76 100v42M144 100v42M178 100v42"
        stroke={colors.scenery}
        strokeWidth={5}
      />
      <Glyph path={HORSE_PATH} centerX={112} centerY={98} size={104} />
      <Trail
        legs={[
          ['walk', 'M50 156C66 151 78 153 94 156'],
          ['trot', 'M94 156C108 159 120 159 136 156'],
          ['canter', 'M136 156C148 154 158 152 170 155'],
        ]}
      />
    </>
  );
}

export function InstructorsScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['walk', 'M98 154C58 152 30 139 30 122'],
          ['trot', 'M30 122C30 104 66 90 110 90C126 90 140 92 152 95'],
          ['canter', 'M152 95C175 100 190 110 190 122C190 139 162 152 122 154'],
        ]}
      />
      <StartRing x={98} y={154} />
      <EndDot x={122} y={154} />
      <Path d="M110 78v22" stroke={colors.mapBackground} strokeWidth={34} />
      <Circle cx={110} cy={50} r={10} fill={colors.accent} />
      <Path d="M110 74v20" stroke={colors.accent} strokeWidth={21} />
      <Path
        d="M105 98l-2 32M115 98l3 32M102 70L91 84l8 10M118 70l15 3l13-12"
        stroke={colors.accent}
        strokeWidth={8}
      />
    </>
  );
}

export function DisciplinesScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Trail
        legs={[
          ['trot', 'M28 118C40 116 46 104 52 88'],
          ['canter', 'M52 88C62 60 82 42 110 42C138 42 158 60 168 88'],
          ['walk', 'M168 88C174 104 180 116 192 118'],
        ]}
      />
      <StartRing x={28} y={118} />
      <EndDot x={192} y={118} />
      <Pole path="M80 108h60" gait="canter" />
      <Pole path="M80 128h60" gait="walk" />
      <Path d="M74 92v56M146 92v56M64 149h20M136 149h20" stroke={colors.accent} strokeWidth={7} />
      <Glyph path={HORSESHOE_PATH} centerX={110} centerY={75} size={32} />
    </>
  );
}
