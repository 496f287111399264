import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { GaitThresholds } from '@/domain/gait/gait';
import { moveThreshold } from '@/domain/editing/moveThreshold';
import { roundThresholdSpeed } from '@/domain/gait/thresholdRounding';
import { THRESHOLD_NAMES, type ThresholdName } from '@/domain/gait/thresholdRules';
import { convertFromMps } from '@/domain/units/conversions';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { useMeasuredSize } from '@/ui/layout/useMeasuredSize';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '@/ui/theme/tokens';

import { findNearestKnob, getBandFraction, getBandSpeedMps, getKnobCenters } from './bandScale';
import { ThresholdBand } from './ThresholdBand';

/** A drag that goes this far sideways moves a handle. One that goes this far up or down first scrolls. */
const DRAG_ACTIVATION_DISTANCE = 6;
const KNOB_WIDTH = TOUCH_TARGET.compact;
const KNOB_HEIGHT = 32;
const KNOB_GAP = 2;
const STEM_WIDTH = 2;

interface ThresholdSliderProps {
  thresholds: GaitThresholds;
  onChange: (thresholds: GaitThresholds) => void;
}

/** The band with a handle at each threshold. Screen readers use the number fields instead. */
export function ThresholdSlider({ thresholds, onChange }: ThresholdSliderProps): ReactNode {
  const styles = useStyles();
  const { distanceUnit, formatNumber } = useFormatter();
  const [{ width }, handleLayout] = useMeasuredSize();
  // `offsetFraction` is the distance from the finger to the handle, so that the handle does not jump to it.
  const [drag, setDrag] = useState<{ name: ThresholdName; offsetFraction: number } | null>(null);

  const knobCenters = getKnobCenters(thresholds, width, KNOB_WIDTH + KNOB_GAP);

  function startDrag({ x }: { x: number }): void {
    const name = findNearestKnob(knobCenters, x);
    setDrag({ name, offsetFraction: getBandFraction(thresholds[name]) - x / width });
  }

  function updateDrag({ x }: { x: number }): void {
    if (!drag) return;
    const speedMps = getBandSpeedMps(x / width + drag.offsetFraction);
    onChange(moveThreshold(thresholds, drag.name, roundThresholdSpeed(speedMps, distanceUnit)));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-2 * DRAG_ACTIVATION_DISTANCE, 2 * DRAG_ACTIVATION_DISTANCE])
    .onBegin(startDrag)
    .onUpdate(updateDrag)
    .onFinalize(() => setDrag(null));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden collapsable={false} onLayout={handleLayout} style={styles.slider}>
        <ThresholdBand thresholds={thresholds} isStepped />
        {THRESHOLD_NAMES.map((name) => (
          <View
            key={name}
            style={[styles.stem, { left: getBandFraction(thresholds[name]) * width - STEM_WIDTH / 2 }]}
          />
        ))}
        {width > 0 &&
          THRESHOLD_NAMES.map((name) => (
            <View
              key={name}
              style={[
                styles.knob,
                { left: knobCenters[name] - KNOB_WIDTH / 2 },
                drag?.name === name && styles.draggedKnob,
              ]}
            >
              <Text
                variant="secondaryStrong"
                color="background"
                isTabular
                selectable={false}
                maxFontSizeMultiplier={1.1}
              >
                {formatNumber(convertFromMps(thresholds[name], distanceUnit), 1)}
              </Text>
            </View>
          ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { paddingBottom: TOUCH_TARGET.compact },
  stem: {
    position: 'absolute',
    top: 0,
    bottom: KNOB_HEIGHT / 2,
    width: STEM_WIDTH,
    backgroundColor: colors.textPrimary,
  },
  knob: {
    position: 'absolute',
    bottom: 0,
    width: KNOB_WIDTH,
    height: KNOB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 0 0 1px ${colors.surface}`,
  },
  draggedKnob: { zIndex: 1, backgroundColor: colors.accent, transform: [{ scale: 1.15 }] },
}));
