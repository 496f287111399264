import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button to `onPress`, instead of the navigator, while the caller is mounted. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  // The newest listener runs first, so subscribing only once keeps the top sheet ahead of the others.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
