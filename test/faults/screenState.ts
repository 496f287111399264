import { screen } from '@testing-library/react-native';

/** Unlike a query by role, this finds the spinner that a busy button hides from screen readers. */
function countElements(isMatch: (type: string, role: unknown) => boolean) {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && isMatch(type, props.role),
  ).length;
}

/** The app shows a screen with controls, and is neither waiting nor on its crash screen. */
export function expectUsableScreen() {
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(countElements((type, role) => type === 'ActivityIndicator' || role === 'progressbar')).toBe(0);
  expect(countElements((_type, role) => role === 'button')).toBeGreaterThan(0);
}
