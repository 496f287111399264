import type { RideAnalysis } from '@/domain/ride/rideAnalysis';
import type { RideInputs } from '@/domain/ride/rideInputs';
import { buildThumbnailLines } from '@/domain/ride/routeLines';
import { getLocalDate } from '@/domain/time/localDate';

import type { Database } from '../createDatabase';
import { runInTransaction } from '../sqlite/runInTransaction';
import { replaceRideRows } from './replaceRideRows';
import { createTotalColumns, readThresholds } from './rideRow';
import { encodeThumbnail } from './thumbnailCodec';
import { selectTrackPoints, updateTrackPointGaits } from './trackPointRepository';

/** The ranges and the last pause of an open ride end at `Infinity`. */
export async function selectRideInputs(database: Database, rideKey: number): Promise<RideInputs> {
  const ride = await database
    .selectFrom('rides')
    .selectAll()
    .where('rideKey', '=', rideKey)
    .executeTakeFirstOrThrow();
  const pauses = await database
    .selectFrom('ridePauses')
    .select(['startTimestampMs', 'endTimestampMs'])
    .where('rideKey', '=', rideKey)
    .orderBy('startTimestampMs')
    .execute();
  const buttonPresses = await database
    .selectFrom('gaitButtonPresses')
    .select(['timestampMs', 'button'])
    .where('rideKey', '=', rideKey)
    .orderBy('timestampMs')
    .execute();
  const relabels = await database
    .selectFrom('gaitRelabels')
    .select(['startTimestampMs', 'endTimestampMs', 'gait'])
    .where('rideKey', '=', rideKey)
    .orderBy('startTimestampMs')
    .execute();
  return {
    recordingRange: {
      startTimestampMs: ride.recordingStartTimestampMs,
      endTimestampMs: ride.recordingEndTimestampMs ?? Infinity,
    },
    trimRange: { startTimestampMs: ride.startTimestampMs, endTimestampMs: ride.endTimestampMs ?? Infinity },
    points: await selectTrackPoints(database, rideKey),
    pauses: pauses.map((pause) => ({ ...pause, endTimestampMs: pause.endTimestampMs ?? Infinity })),
    buttonPresses,
    relabels,
    thresholds: readThresholds(ride),
    maxGapMs: ride.maxGapMs,
  };
}

/**
 * Stores, in one transaction, the editable inputs (ranges, thresholds, relabels) and everything derived:
 * totals, local date, segments, thumbnail and point gaits. Timestamps must be integers.
 */
export function storeRideAnalysis(
  database: Database,
  rideKey: number,
  inputs: RideInputs,
  analysis: RideAnalysis,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const { utcOffsetMin } = await transaction
      .selectFrom('rides')
      .select('utcOffsetMin')
      .where('rideKey', '=', rideKey)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('rides')
      .set({
        ...createTotalColumns(analysis.totals),
        ...readThresholds(inputs.thresholds),
        recordingStartTimestampMs: inputs.recordingRange.startTimestampMs,
        recordingEndTimestampMs: inputs.recordingRange.endTimestampMs,
        startTimestampMs: inputs.trimRange.startTimestampMs,
        endTimestampMs: inputs.trimRange.endTimestampMs,
        localDate: getLocalDate(inputs.trimRange.startTimestampMs, utcOffsetMin),
        hasTrack: analysis.hasTrack ? 1 : 0,
      })
      .where('rideKey', '=', rideKey)
      .execute();

    for (const table of ['gaitRelabels', 'gaitSegments', 'routeThumbnails'] as const) {
      await transaction.deleteFrom(table).where('rideKey', '=', rideKey).execute();
    }
    await replaceRideRows(transaction, 'gaitRelabels', rideKey, inputs.relabels);
    await replaceRideRows(transaction, 'gaitSegments', rideKey, analysis.segments);
    if (analysis.hasTrack) {
      const linesJson = encodeThumbnail(buildThumbnailLines(analysis));
      await transaction.insertInto('routeThumbnails').values({ rideKey, linesJson }).execute();
    }
    await updateTrackPointGaits(transaction, rideKey);
  });
}
