import { type ReactElement, use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import { TextSystemContext } from './TextSystemContext';
import type { ColorName } from './theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from './theme/typography';
import { useTheme } from './theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for columns and running values. The figure variants always do. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { ScaledText } = use(TextSystemContext);
  const { colors } = useTheme();
  const definition = TEXT_VARIANTS[variant];
  return (
    <ScaledText
      maxFontSizeMultiplier={definition.maxFontScale}
      style={[
        definition.style,
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
