import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppEnvironment } from './features/common/AppEnvironment';
import { AppProviders } from './features/shell/AppProviders';

// Each render of ExpoRoot rebuilds the route tree and remounts every screen. React skips an identical element.
const ROUTER = <ExpoRoot context={require.context('./app')} />;

export function App(environment: AppEnvironment): ReactNode {
  return <AppProviders {...environment}>{ROUTER}</AppProviders>;
}
