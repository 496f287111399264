import { useEffect } from 'react';

import type { RecordingStatus } from '@/domain/ride/live/recordingStatus';
import { MS_PER_SECOND } from '@/domain/time/duration';

import { useServices } from '../common/AppEnvironment';
import { useIsScreenVisible } from '../common/lifecycle/useIsScreenVisible';
import { useVisibleSnapshot } from './useVisibleSnapshot';

/** The time until the stopwatch shows its next second. */
function getRefreshDelayMs({ phase, rideDurationSec }: RecordingStatus): number {
  if (phase !== 'recording') return MS_PER_SECOND;
  return MS_PER_SECOND - (Math.round(rideDurationSec * MS_PER_SECOND) % MS_PER_SECOND);
}

/** The open ride's status. While the screen is visible it is refreshed each second, with or without fixes. */
export function useLiveStatus(): RecordingStatus | null {
  const { recorder, context } = useServices();
  const isVisible = useIsScreenVisible();
  const status = useVisibleSnapshot(recorder.status);

  useEffect(() => {
    if (isVisible) recorder.refreshStatus();
  }, [isVisible, recorder]);

  useEffect(() => {
    if (!isVisible || !status) return;
    return context.clock.startTimer(() => recorder.refreshStatus(), getRefreshDelayMs(status));
  }, [isVisible, status, recorder, context]);

  return status;
}
