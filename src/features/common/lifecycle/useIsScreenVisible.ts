import { useIsFocused } from 'expo-router';
import { use } from 'react';

import { IsHiddenContext } from '@/ui/IsHiddenContext';

import { useIsAppActive } from './useIsAppActive';

/** False while another screen or the lock covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isHidden = use(IsHiddenContext);
  return isFocused && isAppActive && !isHidden;
}
