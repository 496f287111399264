import type { Database } from '@/database/createDatabase';
import { selectLesson } from '@/database/lessons/lessonRepository';
import { updateHeartRateTotals } from '@/database/rides/heartRateRepository';
import { insertFinishedRide } from '@/database/rides/insertRide';
import { replaceRideRows } from '@/database/rides/replaceRideRows';
import {
  insertHandledMessage,
  selectTargetRide,
  updateRideFromSummary,
  type WatchTargetRide,
} from '@/database/watchRepository';
import { createTimeOnlyInputs, type RideInputs } from '@/domain/ride/rideInputs';
import type { HeartRateSample } from '@/domain/watch/heartRate';
import type { SummaryMessage } from '@/domain/watch/watchMessage';
import { isWorkoutMatchingRide } from '@/domain/watch/watchRules';

import type { ServiceContext } from '../ServiceContext';

/** Resolves to whether the sample belongs to the open ride. A sample that belongs to no ride is dropped. */
export async function storeHeartRateSample(
  { database, changeNotifier }: ServiceContext,
  rideId: string | undefined,
  sample: HeartRateSample,
): Promise<boolean> {
  const instant = { startTimestampMs: sample.timestampMs, endTimestampMs: sample.timestampMs + 1 };
  const ride = await selectTargetRide(database, rideId, instant);
  if (!ride) return false;
  await replaceRideRows(database, 'heartRateSamples', ride.rideKey, [sample]);
  if (ride.endTimestampMs === null) return true;

  // A ride with calories has had its summary, whose figures one late sample must not replace.
  if (ride.energyKcal === null) await updateHeartRateTotals(database, ride.rideKey);
  changeNotifier.publishChange('rides', 'tracks');
  return false;
}

async function insertTimeOnlyRide(
  { clock, idGenerator }: ServiceContext,
  transaction: Database,
  summary: SummaryMessage,
): Promise<void> {
  const { startTimestampMs, endTimestampMs, energyKcal, averageHeartRateBpm, maxHeartRateBpm } = summary;
  const lesson = summary.lessonId === undefined ? null : await selectLesson(transaction, summary.lessonId);
  await insertFinishedRide(
    transaction,
    {
      id: idGenerator.generateId(),
      source: 'recorded',
      utcOffsetMin: clock.getUtcOffsetMin(startTimestampMs),
      lessonId: lesson?.id,
      horseId: lesson?.horseId,
      instructorId: lesson?.instructorId,
      disciplineId: lesson?.disciplineId,
      energyKcal,
      averageHeartRateBpm,
      maxHeartRateBpm,
    },
    createTimeOnlyInputs({ startTimestampMs, endTimestampMs }),
  );
}

/** `null` while the ride is open. */
function getFinishedRanges(ride: WatchTargetRide): Pick<RideInputs, 'recordingRange' | 'trimRange'> | null {
  const { startTimestampMs, endTimestampMs, recordingStartTimestampMs, recordingEndTimestampMs } = ride;
  if (endTimestampMs === null || recordingEndTimestampMs === null) return null;
  return {
    recordingRange: { startTimestampMs: recordingStartTimestampMs, endTimestampMs: recordingEndTimestampMs },
    trimRange: { startTimestampMs, endTimestampMs },
  };
}

/** Adds the summary to its ride. A workout that never had a ride becomes one; that of a deleted ride is dropped. */
export async function storeSummary(context: ServiceContext, summary: SummaryMessage): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    // In the same transaction, so that a crash cannot make the calories count twice.
    await insertHandledMessage(transaction, summary.messageId, context.clock.getTimeMs());
    const ride = await selectTargetRide(transaction, summary.rideId, summary);
    if (!ride) {
      if (summary.rideId === undefined) await insertTimeOnlyRide(context, transaction, summary);
      return;
    }
    await updateRideFromSummary(transaction, ride, summary);
    // The watch measured the whole workout, also while out of reach. For any other range, only samples are exact.
    const ranges = getFinishedRanges(ride);
    if (ranges && !isWorkoutMatchingRide(summary, ranges))
      await updateHeartRateTotals(transaction, ride.rideKey);
  });
  context.changeNotifier.publishChange('rides', 'tracks', 'lessons');
}
