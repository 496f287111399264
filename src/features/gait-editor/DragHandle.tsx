import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SLIDER_ACCESSIBILITY_PROPS } from '@/ui/controls/sliderAccessibility';

import { useServices } from '../common/AppEnvironment';
import type { StepDirection } from './Stepper';

interface DragHandleProps {
  axis: 'x' | 'y';
  /** The handle's coordinate on `axis`, in points. */
  position: number;
  label: string;
  valueText: string;
  onDrag: (position: number) => void;
  onDragEnd: () => void;
  /** Called for a screen reader's swipe up or down. */
  onStep: (direction: StepDirection) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A slider's thumb. It takes the touch before the scroll view can. */
export function DragHandle({
  axis,
  position,
  label,
  valueText,
  onDrag,
  onDragEnd,
  onStep,
  style,
  children,
}: DragHandleProps): ReactNode {
  const { haptics } = useServices().context;
  const [dragStartPosition, setDragStartPosition] = useState<number | null>(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      setDragStartPosition(position);
      haptics.playFeedback('selection');
    })
    .onUpdate(({ translationX, translationY }) => {
      const translation = axis === 'x' ? translationX : translationY;
      if (translation !== 0) onDrag((dragStartPosition ?? position) + translation);
    })
    .onFinalize(() => {
      setDragStartPosition(null);
      onDragEnd();
    });

  return (
    <GestureDetector gesture={drag}>
      <View
        {...SLIDER_ACCESSIBILITY_PROPS}
        aria-label={label}
        aria-valuetext={valueText}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={[styles.handle, style, dragStartPosition !== null && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  pressed: { opacity: 0.75 },
});
