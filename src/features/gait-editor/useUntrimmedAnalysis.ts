import { useMemo } from 'react';

import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';

import type { RideDraft } from './useRideDraft';

/** The draft's analysis over the whole recording. `null` unless `isEnabled`, which spares other drags its cost. */
export function useUntrimmedAnalysis(
  { inputs, measuredPoints }: RideDraft,
  isEnabled: boolean,
): RideAnalysis | null {
  const { recordingRange, points, pauses, buttonPresses, relabels, thresholds, maxGapMs } = inputs;
  // The dependencies leave out the trim range, so that dragging it does not repeat this analysis.
  return useMemo(() => {
    if (!isEnabled) return null;
    const trimRange = recordingRange;
    return analyzeRide(
      { recordingRange, trimRange, points, pauses, buttonPresses, relabels, thresholds, maxGapMs },
      measuredPoints,
    );
  }, [
    isEnabled,
    recordingRange,
    points,
    pauses,
    buttonPresses,
    relabels,
    thresholds,
    maxGapMs,
    measuredPoints,
  ]);
}
