import { analyzePastRide, type PastRide } from '@/domain/ride/pastRide';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { insertFinishedRide } from './insertRide';
import { storeRideAnalysis } from './rideAnalysisRepository';
import { updateRideDetails } from './rideRepository';

/** Inserts the ride, or updates the manual ride with `rideId`. An update keeps the ride's lesson. */
export function upsertPastRide(database: Database, rideId: string, pastRide: PastRide): Promise<void> {
  const { horseId, instructorId, disciplineId, notes, utcOffsetMin, lessonId } = pastRide;
  const details = { horseId, instructorId, disciplineId, notes };
  const { inputs, analysis } = analyzePastRide(pastRide);
  return runInTransaction(database, async (transaction) => {
    const updatedRow = await transaction
      .updateTable('rides')
      .set({ utcOffsetMin })
      .where('id', '=', rideId)
      .where('source', '=', 'manual')
      .returning('rideKey')
      .executeTakeFirst();
    if (updatedRow) {
      await updateRideDetails(transaction, rideId, details);
      await storeRideAnalysis(transaction, updatedRow.rideKey, inputs, analysis);
    } else {
      const identity = { id: rideId, source: 'manual', utcOffsetMin, lessonId } as const;
      await insertFinishedRide(transaction, { ...identity, ...details }, inputs, analysis);
    }
  });
}
