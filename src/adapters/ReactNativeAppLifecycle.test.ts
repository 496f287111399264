import { AppState } from 'react-native';

import { ReactNativeAppLifecycle } from './ReactNativeAppLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'background'],
])('reports the app state %s as %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(new ReactNativeAppLifecycle().getState()).toBe(expectedState);
});

test('passes change events to the listener', () => {
  const listener = jest.fn();
  new ReactNativeAppLifecycle().subscribe(listener);
  const [eventType, emitChange] = addEventListener.mock.lastCall;

  emitChange('inactive');

  expect(eventType).toBe('change');
  expect(listener).toHaveBeenCalledWith('inactive');
});

test('returns a function that removes the subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = new ReactNativeAppLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
