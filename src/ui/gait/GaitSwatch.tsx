import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { SegmentGait } from '@/domain/gait/gait';

import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { HatchPattern } from './HatchPattern';

interface GaitSwatchProps {
  gait: SegmentGait;
  /** Sets the shape, which is a legend dot by default. */
  style?: StyleProp<ViewStyle>;
}

/** A shape filled with the gait's color, or hatched for `unknown`. */
export function GaitSwatch({ gait, style = styles.dot }: GaitSwatchProps): ReactElement {
  const { gaitColors } = useTheme();
  const patternId = useId();
  if (gait !== 'unknown') return <View style={[{ backgroundColor: gaitColors[gait] }, style]} />;
  return (
    <View aria-hidden style={[styles.clipped, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <HatchPattern id={patternId} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  clipped: { overflow: 'hidden' },
});
