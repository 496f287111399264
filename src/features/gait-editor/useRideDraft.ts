import { useMemo, useState } from 'react';

import { applyEdit, closeEditGroup, createEditHistory, undoEdit } from '@/domain/editing/editHistory';
import { getRideEdits, type RideEdits } from '@/domain/editing/rideEdits';
import { suggestTrim } from '@/domain/editing/suggestTrim';
import { analyzeRide, measureTrack } from '@/domain/ride/analyzeRide';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import type { RideInputs } from '@/domain/ride/rideInputs';
import type { MeasuredPoint } from '@/domain/track/TrackMeasurer';

import { getThrottleIntervalMs } from './getThrottleIntervalMs';
import { useThrottledValue } from './useThrottledValue';

export interface RideDraft {
  /** What the controls show, and what Save stores. */
  edits: RideEdits;
  /** The ride with `edits`. It lags during a drag, by an interval that grows with the ride's length. */
  inputs: RideInputs;
  analysis: RideAnalysis;
  measuredPoints: readonly MeasuredPoint[];
  canUndo: boolean;
  /** Consecutive calls with one `groupKey` are one undo step, until `closeGroup`. */
  changeEdits: (changes: Partial<RideEdits>, groupKey?: string) => void;
  closeGroup: () => void;
  undoChange: () => void;
}

/** The unsaved edits of a ride, with their undo history and analysis. */
export function useRideDraft(storedInputs: RideInputs, hasSuggestedTrim: boolean): RideDraft {
  const measuredPoints = useMemo(() => measureTrack(storedInputs), [storedInputs]);
  const [history, setHistory] = useState(() => {
    const storedHistory = createEditHistory(getRideEdits(storedInputs));
    const suggestion =
      hasSuggestedTrim && suggestTrim(storedInputs, analyzeRide(storedInputs, measuredPoints));
    if (!suggestion) return storedHistory;
    const trimRange = { ...storedInputs.trimRange, endTimestampMs: suggestion.endTimestampMs };
    return applyEdit(storedHistory, { trimRange });
  });

  // `useDeferredValue` would not do: an analysis cannot be interrupted, and each touch event would restart it.
  const throttleIntervalMs = history.groupKey === null ? 0 : getThrottleIntervalMs(measuredPoints.length);
  const analyzedEdits = useThrottledValue(history.edits, throttleIntervalMs);
  const inputs = useMemo(() => ({ ...storedInputs, ...analyzedEdits }), [storedInputs, analyzedEdits]);
  const analysis = useMemo(() => analyzeRide(inputs, measuredPoints), [inputs, measuredPoints]);

  return {
    edits: history.edits,
    inputs,
    analysis,
    measuredPoints,
    canUndo: history.undoStack.length > 0,
    changeEdits: (changes, groupKey) => setHistory((current) => applyEdit(current, changes, groupKey)),
    closeGroup: () => setHistory(closeEditGroup),
    undoChange: () => setHistory(undoEdit),
  };
}
