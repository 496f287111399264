import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY } from '@/ui/theme/typography';

import { PICTURE_COLORS } from './pictureStyle';

const LINE_HEIGHT_FACTOR = 1.25;

interface PictureTextProps extends Pick<TextProps, 'children' | 'numberOfLines'> {
  fontSize: number;
  family?: keyof typeof FONT_FAMILY;
  isSecondary?: boolean;
  style?: TextStyle;
}

/** Ignores the theme and the system's text size, since the picture has fixed colors and proportions. */
export function PictureText({
  fontSize,
  family = 'semibold',
  isSecondary = false,
  style,
  ...textProps
}: PictureTextProps): ReactNode {
  const color = isSecondary ? PICTURE_COLORS.secondaryText : PICTURE_COLORS.text;
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily: FONT_FAMILY[family], fontSize, lineHeight: fontSize * LINE_HEIGHT_FACTOR, color },
        style,
      ]}
      {...textProps}
    />
  );
}
