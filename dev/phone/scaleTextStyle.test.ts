import { StyleSheet } from 'react-native';

import { scaleTextStyle } from './scaleTextStyle';

const style = { fontSize: 16, lineHeight: 20 };

test('scales fontSize and lineHeight', () => {
  expect(StyleSheet.flatten(scaleTextStyle({ style }, 2))).toEqual({ fontSize: 32, lineHeight: 40 });
});

test('limits the scale to maxFontSizeMultiplier', () => {
  const scaledStyle = scaleTextStyle({ style, maxFontSizeMultiplier: 1.5 }, 2);

  expect(StyleSheet.flatten(scaledStyle)).toEqual({ fontSize: 24, lineHeight: 30 });
});

test('keeps the size when allowFontScaling is false', () => {
  const scaledStyle = scaleTextStyle({ style, allowFontScaling: false }, 2);

  expect(StyleSheet.flatten(scaledStyle)).toEqual({ fontSize: 16, lineHeight: 20 });
});
