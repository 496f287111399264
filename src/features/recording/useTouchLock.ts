import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../common/AppEnvironment';

interface TouchLock {
  isLocked: boolean;
  lockScreen: () => void;
  unlockScreen: () => void;
}

/** The lock for a phone in a pocket. It also turns off the swipe that goes back on iOS. */
export function useTouchLock(): TouchLock {
  const { haptics } = useServices().context;
  const navigation = useNavigation();
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => navigation.setOptions({ gestureEnabled: !isLocked }), [navigation, isLocked]);
  // A deep link can cover this screen, and the lock would then swallow the other screen's back button.
  useFocusEffect(useCallback(() => () => setIsLocked(false), []));

  const lockScreen = useCallback(() => {
    haptics.playFeedback('impact');
    setIsLocked(true);
  }, [haptics]);
  const unlockScreen = useCallback(() => {
    haptics.playFeedback('success');
    setIsLocked(false);
  }, [haptics]);

  return { isLocked, lockScreen, unlockScreen };
}
