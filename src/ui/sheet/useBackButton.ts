import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { IsHiddenContext } from '../IsHiddenContext';

/** Sends Android's back button to `onPress`, instead of the navigator, while the caller is mounted and shown. */
export function useBackButton(onPress: () => void): void {
  const isHidden = use(IsHiddenContext);
  const handlePress = useEffectEvent(() => {
    if (isHidden) return false;
    onPress();
    return true;
  });
  // The newest listener runs first, so subscribing only once keeps the top sheet ahead of the others.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
