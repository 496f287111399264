import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/ports/Haptics';
import type { Logger } from '@/ports/Logger';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  // Lighter styles are not felt through a riding glove.
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export class ExpoHaptics implements Haptics {
  constructor(private readonly logger: Logger) {}

  playFeedback(feedback: HapticFeedback): void {
    PLAYERS[feedback]().catch((error: unknown) => {
      this.logger.logError(`playFeedback failed for feedback=${feedback}`, error);
    });
  }
}
