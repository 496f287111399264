import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Performs an accessibility action. Like a screen reader, it can only perform one that the element declares. */
export async function performAction(role: string, name: string | RegExp, actionName: string) {
  const element = screen.getByRole(role, { name });
  expect(element.props.accessibilityActions).toContainEqual({ name: actionName });
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** Adjusts a handle by swiping up or down on it. A negative `stepCount` decrements. */
export async function stepHandle(name: string, stepCount: number) {
  for (let step = 0; step < Math.abs(stepCount); step++) {
    await performAction('adjustable', name, stepCount > 0 ? 'increment' : 'decrement');
  }
}
