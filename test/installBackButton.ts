import { BackHandler, Platform } from 'react-native';

import { runOutsideUi } from './renderApp';

/**
 * Returns a function that presses Android's back button, which goes to the newest listener first.
 * Call it before `renderApp`, so that it includes the navigator's listener.
 */
export function installBackButton() {
  const listeners: (() => boolean | null | undefined)[] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => runOutsideUi(() => listeners.some((listener) => listener()));
}
