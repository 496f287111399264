import { useNavigation } from 'expo-router';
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
