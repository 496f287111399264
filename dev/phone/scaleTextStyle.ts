import { StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** Returns `style` with `fontSize` and `lineHeight` scaled linearly, as React Native does on iOS. */
export function scaleTextStyle(
  { allowFontScaling = true, maxFontSizeMultiplier, style }: ScalingProps,
  fontScale: number,
): StyleProp<TextStyle> {
  // A `maxFontSizeMultiplier` of 0 means no limit.
  const factor = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
