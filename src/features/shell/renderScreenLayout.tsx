import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IsScreenFocusedContext } from '@/ui/sheet/IsScreenFocusedContext';

function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}

/** The `screenLayout` of every navigator. It keeps a sheet from covering a screen that a reminder or link opens. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
