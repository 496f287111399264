import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '@/ports/AppLifecycle';

/** iOS also reports `unknown` and `extension`. Nothing is on screen in either. */
function convertAppState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export class ReactNativeAppLifecycle implements AppLifecycle {
  getState(): AppLifecycleState {
    return convertAppState(AppState.currentState);
  }

  subscribe(listener: (state: AppLifecycleState) => void): () => void {
    const subscription = AppState.addEventListener('change', (status) => listener(convertAppState(status)));
    return () => subscription.remove();
  }
}
