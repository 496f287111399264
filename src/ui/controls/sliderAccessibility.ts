import type { AccessibilityProps } from 'react-native';

/** React Native gives `role="slider"` no trait on iOS, so VoiceOver could not adjust it. `adjustable` has one. */
export const SLIDER_ACCESSIBILITY_PROPS: AccessibilityProps = {
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
};
