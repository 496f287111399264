import { createContext, use } from 'react';

import type { NativeViews } from '@/ports/NativeViews';
import type { Services } from '@/services/createServices';

/** What an entry point hands to the app. */
export interface AppEnvironment {
  services: Services;
  nativeViews: NativeViews;
  /** Called when the first screen can be drawn. */
  onReady?: () => void;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppEnvironmentContext);
  if (!environment) throw new Error('useAppEnvironment was called outside AppProviders');
  return environment;
}

export function useServices(): Services {
  return useAppEnvironment().services;
}

export function useNativeViews(): NativeViews {
  return useAppEnvironment().nativeViews;
}
