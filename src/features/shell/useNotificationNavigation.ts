import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../common/AppEnvironment';

/** Opens the route of each notification that the rider taps. The notifier holds a response until this mounts. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices().context;
  useEffect(() => notifier.subscribeToResponses((route) => router.navigate(route)), [notifier]);
}
