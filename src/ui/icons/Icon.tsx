import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A lucide icon or one of the horse glyphs. */
export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon in a theme color, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
