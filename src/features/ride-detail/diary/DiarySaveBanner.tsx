import type { ReactNode } from 'react';

import { useServices } from '../../common/AppEnvironment';
import { RetryBanner } from '../../common/feedback/RetryBanner';
import { useDiaryDraft } from './useDiaryDraft';

/** Renders only after a failed save of the ride's diary. */
export function DiarySaveBanner({ rideId }: { rideId: string }): ReactNode {
  const { diary } = useServices();
  if (!useDiaryDraft(rideId)?.hasSaveFailed) return null;
  return (
    <RetryBanner
      message="Your notes aren’t saved yet. They stay here while the app is open. Check that your phone has free space."
      onRetry={() => diary.saveDrafts()}
    />
  );
}
