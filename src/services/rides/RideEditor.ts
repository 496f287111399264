import type { Database } from '@/database/createDatabase';
import { updateHeartRateTotals } from '@/database/rides/heartRateRepository';
import { selectRideInputs, storeRideAnalysis } from '@/database/rides/rideAnalysisRepository';
import {
  markTrimDismissed,
  selectOriginalThresholds,
  updateOriginalThresholds,
} from '@/database/rides/rideEditRepository';
import { selectRide, selectRideKey } from '@/database/rides/rideRepository';
import { updateHorseThresholds } from '@/database/stableRepository';
import { validateEdits, type RideEdits } from '@/domain/editing/rideEdits';
import type { GaitThresholds } from '@/domain/gait/gait';
import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { Ride } from '@/domain/ride/ride';
import type { RideInputs } from '@/domain/ride/rideInputs';
import { areRangesEqual } from '@/domain/time/timeRange';

import type { ServiceContext } from '../ServiceContext';

export interface EditableRide {
  ride: Ride;
  inputs: RideInputs;
  originalThresholds: GaitThresholds;
}

async function selectEditableRide(
  database: Database,
  rideId: string,
): Promise<(EditableRide & { rideKey: number }) | null> {
  const ride = await selectRide(database, rideId);
  const rideKey = await selectRideKey(database, rideId);
  // The distance of a ride added by hand is typed in, and an analysis would overwrite it.
  if (!ride || rideKey === null || ride.source === 'manual') return null;
  return {
    ride,
    rideKey,
    inputs: await selectRideInputs(database, rideKey),
    originalThresholds: await selectOriginalThresholds(database, rideKey),
  };
}

/** Changes the relabels, thresholds and trim of a finished ride. */
export class RideEditor {
  constructor(private readonly context: ServiceContext) {}

  /** Resolves to `null` for a ride that is unknown, open or added by hand. */
  getEditableRide(rideId: string): Promise<EditableRide | null> {
    return this.context.database
      .transaction()
      .execute((transaction) => selectEditableRide(transaction, rideId));
  }

  async dismissTrimSuggestion(rideId: string): Promise<void> {
    await markTrimDismissed(this.context.database, rideId);
    this.context.changeNotifier.publishChange('rides');
  }

  /** Stores `edits`, all that derives from them and optionally the horse's thresholds, in one transaction. */
  async saveEdits(
    rideId: string,
    edits: RideEdits,
    { shouldRememberThresholds = false } = {},
  ): Promise<void> {
    const { database, changeNotifier } = this.context;
    await database.transaction().execute(async (transaction) => {
      const editableRide = await selectEditableRide(transaction, rideId);
      if (!editableRide) throw new Error(`rideId must name an editable ride, received ${rideId}`);
      const { ride, rideKey, inputs, originalThresholds } = editableRide;
      validateEdits(edits, inputs.recordingRange);

      const editedInputs = { ...inputs, ...edits };
      await updateOriginalThresholds(transaction, rideKey, originalThresholds);
      await storeRideAnalysis(transaction, rideKey, editedInputs, analyzeRide(editedInputs));
      if (!areRangesEqual(edits.trimRange, inputs.trimRange))
        await updateHeartRateTotals(transaction, rideKey);
      if (shouldRememberThresholds && ride.horseId !== null) {
        await updateHorseThresholds(transaction, ride.horseId, edits.thresholds);
      }
    });
    changeNotifier.publishChange('rides', 'tracks', 'stable');
  }
}
