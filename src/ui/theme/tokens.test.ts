import { GAITS } from '@/domain/gait/gait';

import { DARK_THEME, LIGHT_THEME } from './tokens';

const WCAG_AA_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const ratio = (getRelativeLuminance(firstColor) + 0.05) / (getRelativeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([LIGHT_THEME, DARK_THEME])('$colorScheme theme', ({ colors, gaitColors, onGaitColors }) => {
  test.each([
    ['textPrimary', 'thumb'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'track'],
    ['textSecondary', 'mapBackground'],
    ['accent', 'accentTint'],
    ['onAccent', 'accent'],
    ['error', 'errorTint'],
    ['onError', 'error'],
    ['warning', 'warningTint'],
  ])('%s on %s meets WCAG AA', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST_RATIO);
  });

  test.each(GAITS)('text on the %s color meets WCAG AA', (gait) => {
    expect(getContrastRatio(onGaitColors[gait], gaitColors[gait])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST_RATIO,
    );
  });
});
