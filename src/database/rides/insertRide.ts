import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { Ride, RideState } from '@/domain/ride/ride';
import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import type { RideInputs } from '@/domain/ride/rideInputs';
import { getLocalDate } from '@/domain/time/localDate';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { replaceRideRows } from './replaceRideRows';
import { storeRideAnalysis } from './rideAnalysisRepository';
import { createSearchText } from './rideRepository';
import { readThresholds } from './rideRow';
import { insertTrackPoints } from './trackPointRepository';

type DerivedField =
  'hasTrack' | 'startTimestampMs' | 'endTimestampMs' | 'localDate' | 'thresholds' | 'totals';

/** The fields of a ride that do not follow from its `RideInputs`. */
export type RideDetails = Pick<Ride, 'id' | 'source' | 'utcOffsetMin'> & Partial<Omit<Ride, DerivedField>>;

/** Inserts the ride's own row, without an end, and returns its `rideKey`. */
export async function insertRideRow(
  database: Database,
  state: RideState,
  details: RideDetails,
  inputs: RideInputs,
): Promise<number> {
  const { startTimestampMs } = inputs.recordingRange;
  const { rideKey } = await database
    .insertInto('rides')
    .values({
      ...details,
      ...readThresholds(inputs.thresholds),
      state,
      isIndoor: details.isIndoor ? 1 : 0,
      isTrimDismissed: details.isTrimDismissed ? 1 : 0,
      // A lesson that was deleted meanwhile becomes NULL instead of violating the foreign key.
      lessonId: database
        .selectFrom('lessons')
        .select('id')
        .where('id', 'is', details.lessonId ?? null),
      recordingStartTimestampMs: startTimestampMs,
      startTimestampMs,
      localDate: getLocalDate(startTimestampMs, details.utcOffsetMin),
      maxGapMs: inputs.maxGapMs,
      searchText: createSearchText(details),
    })
    .returning('rideKey')
    .executeTakeFirstOrThrow();
  return rideKey;
}

/** Inserts a complete ride in one transaction and returns its `rideKey`. */
export function insertFinishedRide(
  database: Database,
  details: RideDetails,
  inputs: RideInputs,
  analysis: RideAnalysis = analyzeRide(inputs),
): Promise<number> {
  return runInTransaction(database, async (transaction) => {
    const rideKey = await insertRideRow(transaction, 'finished', details, inputs);
    await insertTrackPoints(
      transaction,
      rideKey,
      inputs.points.map((point) => ({ point })),
    );
    await replaceRideRows(transaction, 'ridePauses', rideKey, inputs.pauses);
    await replaceRideRows(transaction, 'gaitButtonPresses', rideKey, inputs.buttonPresses);
    await storeRideAnalysis(transaction, rideKey, inputs, analysis);
    return rideKey;
  });
}
