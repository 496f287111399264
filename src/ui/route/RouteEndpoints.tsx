import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

interface EndpointProps {
  x: number;
  y: number;
  scale?: number;
}

export function StartRing({ x, y, scale = 1 }: EndpointProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={6 * scale}
      fill={colors.surface}
      stroke={colors.textPrimary}
      strokeWidth={3 * scale}
    />
  );
}

export function EndDot({ x, y, scale = 1 }: EndpointProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={6.5 * scale}
      fill={colors.textPrimary}
      stroke={colors.surface}
      strokeWidth={2.5 * scale}
    />
  );
}
