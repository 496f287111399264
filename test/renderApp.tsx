import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { NativeViews } from '@/ports/NativeViews';

import { createTestServices } from './createTestServices';
import { TEST_NATIVE_VIEWS } from './fakes/testNativeViews';

const FLUSH_STEP_MS = 50;
const FLUSH_STEP_COUNT = 8;

/** Lets queries, navigation and transitions finish. The fake phone's clock does not move. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

/** Runs an event from outside the screens, such as a service call, and lets the screens update. */
export async function runOutsideUi(operation: () => unknown) {
  await act(async () => {
    await operation();
  });
  await flushUpdates();
}

/** Launches the app on its real routes. Arrange stored data through `testServices` beforehand. */
export async function renderApp(
  testServices = createTestServices(),
  options: { initialUrl?: string; nativeViews?: Partial<NativeViews> } = {},
) {
  const nativeViews = { ...TEST_NATIVE_VIEWS, ...options.nativeViews };
  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders services={testServices.services} nativeViews={nativeViews}>
        {children}
      </AppProviders>
    );
  }
  const { getPathname, unmount } = renderRouter('./src/app', {
    initialUrl: options.initialUrl,
    wrapper: Providers,
  });
  await flushUpdates();
  return { ...testServices, getPathname, unmount };
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** The second tap precedes any render. */
export async function doubleTapButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
