import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

interface EndpointProps {
  x: number;
  y: number;
}

export function StartRing({ x, y }: EndpointProps): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={6} fill={colors.surface} stroke={colors.textPrimary} strokeWidth={3} />;
}

export function EndDot({ x, y }: EndpointProps): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={6.5} fill={colors.textPrimary} stroke={colors.surface} strokeWidth={2.5} />;
}
