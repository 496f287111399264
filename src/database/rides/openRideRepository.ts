import { OpenRideError } from '@/domain/errors';
import { analyzeRide } from '@/domain/ride/analyzeRide';
import type { RecorderState, RideChanges, StoredOpenRide } from '@/domain/ride/live/OpenRide';
import type { RideInputs } from '@/domain/ride/rideInputs';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { updateHeartRateTotals } from './heartRateRepository';
import { insertRideRow, type RideDetails } from './insertRide';
import { replaceRideRows } from './replaceRideRows';
import { selectRideInputs, storeRideAnalysis } from './rideAnalysisRepository';
import { insertTrackPoints } from './trackPointRepository';

function getLastEventTimestampMs({ recordingRange, pauses, buttonPresses }: RideInputs): number {
  const pause = pauses[pauses.length - 1];
  const pauseEventMs = pause?.endTimestampMs === Infinity ? pause.startTimestampMs : pause?.endTimestampMs;
  const pressMs = buttonPresses[buttonPresses.length - 1]?.timestampMs;
  return Math.max(recordingRange.startTimestampMs, pauseEventMs ?? 0, pressMs ?? 0);
}

export async function selectOpenRide(database: Database): Promise<StoredOpenRide | null> {
  const row = await database
    .selectFrom('openRide')
    .innerJoin('rides', 'rides.rideKey', 'openRide.rideKey')
    .leftJoin('weatherSnapshots', 'weatherSnapshots.rideKey', 'openRide.rideKey')
    .select(['rides.rideKey', 'id', 'horseId', 'instructorId', 'disciplineId', 'lessonId', 'isIndoor'])
    .select([
      'clockOffsetMs',
      'fixOffsetMs',
      'weatherAttemptTimestampMs',
      'haltReminderTimestampMs',
      'weatherSnapshots.origin',
    ])
    .select((builder) =>
      builder
        .selectFrom('heartRateSamples')
        .select(({ fn }) => fn.max('heartRateSamples.timestampMs').as('timestampMs'))
        .whereRef('heartRateSamples.rideKey', '=', 'openRide.rideKey')
        .as('lastHeartRateTimestampMs'),
    )
    .executeTakeFirst();
  if (!row) return null;

  const {
    horseId,
    instructorId,
    disciplineId,
    lessonId,
    clockOffsetMs,
    fixOffsetMs,
    weatherAttemptTimestampMs,
    haltReminderTimestampMs,
  } = row;
  const inputs = await selectRideInputs(database, row.rideKey);
  return {
    rideKey: row.rideKey,
    rideId: row.id,
    choices: { horseId, instructorId, disciplineId, lessonId, isIndoor: row.isIndoor === 1 },
    inputs,
    lastEventTimestampMs: getLastEventTimestampMs(inputs),
    lastHeartRateTimestampMs: row.lastHeartRateTimestampMs,
    hasWeather: row.origin !== null,
    recorderState: { clockOffsetMs, fixOffsetMs, weatherAttemptTimestampMs, haltReminderTimestampMs },
  };
}

/** Rejects with `OpenRideError` during a ride. */
export async function assertNoOpenRide(database: Database): Promise<void> {
  if (await database.selectFrom('openRide').selectAll().executeTakeFirst()) throw new OpenRideError();
}

export function insertOpenRide(
  database: Database,
  details: RideDetails,
  inputs: RideInputs,
): Promise<StoredOpenRide> {
  return runInTransaction(database, async (transaction) => {
    const rideKey = await insertRideRow(transaction, 'recording', details, inputs);
    await transaction.insertInto('openRide').values({ rideKey }).execute();
    const storedRide = await selectOpenRide(transaction);
    if (!storedRide) throw new Error(`openRide has no row after inserting rideKey=${rideKey}`);
    return storedRide;
  });
}

/** Writes in one transaction. `recorderState` is `null` when it has not changed. */
export function storeOpenRideChanges(
  database: Database,
  rideKey: number,
  { points, buttonPresses, pauses }: RideChanges,
  recorderState: RecorderState | null,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await insertTrackPoints(transaction, rideKey, points);
    await replaceRideRows(transaction, 'gaitButtonPresses', rideKey, buttonPresses);
    await replaceRideRows(transaction, 'ridePauses', rideKey, pauses);
    const lastPause = pauses[pauses.length - 1];
    if (lastPause) {
      const state = lastPause.endTimestampMs === Infinity ? 'paused' : 'recording';
      await transaction.updateTable('rides').set({ state }).where('rideKey', '=', rideKey).execute();
    }
    if (recorderState) await transaction.updateTable('openRide').set(recorderState).execute();
  });
}

/** Analyzes everything stored, including late batches that the live figures skipped, and marks the ride finished. */
export function finishOpenRide(
  database: Database,
  rideKey: number,
  ranges: Pick<RideInputs, 'recordingRange' | 'trimRange'>,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .deleteFrom('ridePauses')
      .where('rideKey', '=', rideKey)
      .where('endTimestampMs', 'is', null)
      .execute();
    const inputs = { ...(await selectRideInputs(transaction, rideKey)), ...ranges };
    await storeRideAnalysis(transaction, rideKey, inputs, analyzeRide(inputs));
    await updateHeartRateTotals(transaction, rideKey);
    await transaction
      .updateTable('rides')
      .set({ state: 'finished' })
      .where('rideKey', '=', rideKey)
      .execute();
    await transaction.deleteFrom('openRide').execute();
  });
}

export async function deleteOpenRide(database: Database, rideKey: number): Promise<void> {
  await database.deleteFrom('rides').where('rideKey', '=', rideKey).execute();
}
