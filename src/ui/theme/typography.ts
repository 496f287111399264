import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from '../fonts';

// Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  serif: 'Fraunces_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

interface TextVariantDefinition {
  style: TextStyle;
  /** The largest system font scale that applies. */
  maxFontScale: number;
}

function defineVariant(
  family: keyof typeof FONT_FAMILY,
  fontSize: number,
  lineHeight: number,
  maxFontScale: number,
  extraStyle?: TextStyle,
): TextVariantDefinition {
  return { style: { fontFamily: FONT_FAMILY[family], fontSize, lineHeight, ...extraStyle }, maxFontScale };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  liveTimer: defineVariant('bold', 72, 80, 1, { ...TABULAR, letterSpacing: -2 }),
  liveGait: defineVariant('extraBold', 56, 66, 1, { letterSpacing: -1.5 }),
  title: defineVariant('serif', 32, 40, 1.3),
  heading: defineVariant('serif', 26, 32, 1.4),
  subheading: defineVariant('serif', 22, 28, 1.5),
  metricLarge: defineVariant('bold', 36, 42, 1.15, { ...TABULAR, letterSpacing: -0.8 }),
  metricMedium: defineVariant('bold', 30, 36, 1.2, { ...TABULAR, letterSpacing: -0.6 }),
  metricSmall: defineVariant('bold', 24, 30, 1.3, { ...TABULAR, letterSpacing: -0.4 }),
  buttonLarge: defineVariant('bold', 20, 26, 1.3),
  button: defineVariant('bold', 17, 22, 1.6),
  cardTitle: defineVariant('semibold', 17, 22, 2),
  body: defineVariant('regular', 16, 23, 2),
  bodyStrong: defineVariant('semibold', 16, 22, 2),
  secondary: defineVariant('regular', 14, 20, 2),
  secondaryStrong: defineVariant('semibold', 14, 20, 2),
  label: defineVariant('semibold', 12, 16, 1.6, { textTransform: 'uppercase', letterSpacing: 0.4 }),
  /** Chart axes and tab labels. */
  caption: defineVariant('regular', 12, 16, 1.3, TABULAR),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
