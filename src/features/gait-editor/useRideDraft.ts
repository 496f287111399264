import { useDeferredValue, useMemo, useState } from 'react';

import { applyEdit, closeEditGroup, createEditHistory, undoEdit } from '@/domain/editing/editHistory';
import { areRangesEqual, getRideEdits, type RideEdits } from '@/domain/editing/rideEdits';
import { suggestTrim } from '@/domain/editing/suggestTrim';
import { analyzeRide, measureTrack } from '@/domain/ride/analyzeRide';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import type { RideInputs } from '@/domain/ride/rideInputs';
import type { MeasuredPoint } from '@/domain/track/TrackMeasurer';

export interface RideDraft {
  /** What the controls show, and what Save stores. */
  edits: RideEdits;
  /** The ride with `edits`. During a drag it skips values, so that the handle never waits for an analysis. */
  inputs: RideInputs;
  analysis: RideAnalysis;
  /** The same without the trim. */
  untrimmedAnalysis: RideAnalysis;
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

  const deferredEdits = useDeferredValue(history.edits);
  const { relabels, thresholds } = deferredEdits;
  const inputs = useMemo(() => ({ ...storedInputs, ...deferredEdits }), [storedInputs, deferredEdits]);
  const untrimmedAnalysis = useMemo(
    () =>
      analyzeRide(
        { ...storedInputs, relabels, thresholds, trimRange: storedInputs.recordingRange },
        measuredPoints,
      ),
    [storedInputs, relabels, thresholds, measuredPoints],
  );
  const analysis = useMemo(
    () =>
      areRangesEqual(inputs.trimRange, inputs.recordingRange)
        ? untrimmedAnalysis
        : analyzeRide(inputs, measuredPoints),
    [inputs, untrimmedAnalysis, measuredPoints],
  );

  return {
    edits: history.edits,
    inputs,
    analysis,
    untrimmedAnalysis,
    measuredPoints,
    canUndo: history.undoStack.length > 0,
    changeEdits: (changes, groupKey) => setHistory((current) => applyEdit(current, changes, groupKey)),
    closeGroup: () => setHistory(closeEditGroup),
    undoChange: () => setHistory(undoEdit),
  };
}
