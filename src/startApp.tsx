import { registerRootComponent } from 'expo';

import { App } from './App';
import type { AppEnvironment } from './features/common/AppEnvironment';

export function startApp(environment: AppEnvironment): void {
  registerRootComponent(() => <App {...environment} />);
}
