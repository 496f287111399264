import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IsHiddenContext } from '../IsHiddenContext';

/** Has the screen reader speak each new `message`. The `alert` role alone is silent on iOS. */
export function useAnnouncement(message: string | null): void {
  const isHidden = use(IsHiddenContext);
  useEffect(() => {
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [isHidden, message]);
}
