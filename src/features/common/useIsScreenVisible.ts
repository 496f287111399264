import { useIsFocused } from 'expo-router';

import { useIsAppActive } from './useIsAppActive';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
