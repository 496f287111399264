import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAITS, type Gait, type GaitThresholds } from '@/domain/gait/gait';
import { THRESHOLD_NAMES } from '@/domain/gait/thresholdRules';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';
import { Text } from '@/ui/Text';
import { FONT_FAMILY } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

import { getBandFraction } from './bandScale';

/** A generous estimate, which decides whether a gait's name fits its block. */
const CHARACTER_WIDTH = 9;
const HEIGHT_RATIO_BY_GAIT: Record<Gait, number> = { halt: 0.32, walk: 0.54, trot: 0.77, canter: 1 };

interface ThresholdBandProps {
  thresholds: GaitThresholds;
  /** Makes each gait taller than the last, as on a ride's timeline. */
  isStepped?: boolean;
}

/** The four gaits side by side, divided at `thresholds`. Hidden from screen readers: state the speeds in text. */
export function ThresholdBand({ thresholds, isStepped = false }: ThresholdBandProps): ReactNode {
  const { gaitColors, onGaitColors } = useTheme();
  const [{ width }, handleLayout] = useMeasuredSize();
  const edgeFractions = [0, ...THRESHOLD_NAMES.map((name) => getBandFraction(thresholds[name])), 1];

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.band, isStepped && styles.steppedBand]}>
      {GAITS.map((gait, index) => {
        const widthFraction = (edgeFractions[index + 1] ?? 1) - (edgeFractions[index] ?? 0);
        const heightRatio = isStepped ? HEIGHT_RATIO_BY_GAIT[gait] : 1;
        const label = getGaitLabel(gait);
        return (
          <View key={gait} style={{ width: `${widthFraction * 100}%`, height: `${heightRatio * 100}%` }}>
            <View style={[styles.block, { backgroundColor: gaitColors[gait] }]}>
              {widthFraction * width >= label.length * CHARACTER_WIDTH && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  selectable={false}
                  maxFontSizeMultiplier={1.1}
                  style={[styles.label, { color: onGaitColors[gait] }]}
                >
                  {label}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'flex-end', height: 28 },
  steppedBand: { height: 88 },
  block: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: 1,
    paddingBottom: 6,
    borderRadius: 8,
  },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13 },
});
