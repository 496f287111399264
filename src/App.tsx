import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppEnvironment } from './features/common/AppEnvironment';
import { AppProviders } from './features/shell/AppProviders';

const ROUTE_CONTEXT = require.context('./app');

export function App(environment: AppEnvironment): ReactNode {
  return (
    <AppProviders {...environment}>
      <ExpoRoot context={ROUTE_CONTEXT} />
    </AppProviders>
  );
}
