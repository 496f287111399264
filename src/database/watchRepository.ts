import { sql } from 'kysely';

import { MS_PER_DAY, type TimeRange } from '@/domain/time/duration';
import type { SummaryMessage } from '@/domain/watch/watchMessage';

import type { Database } from './createDatabase';

const MESSAGE_RETENTION_MS = 30 * MS_PER_DAY;

/** The ride that a watch message belongs to. */
export interface WatchTargetRide {
  rideKey: number;
  recordingStartTimestampMs: number;
  /** `null` while the ride is open, like `endTimestampMs`. */
  recordingEndTimestampMs: number | null;
  startTimestampMs: number;
  endTimestampMs: number | null;
  energyKcal: number | null;
}

const TARGET_COLUMNS = [
  'rideKey',
  'recordingStartTimestampMs',
  'recordingEndTimestampMs',
  'startTimestampMs',
  'endTimestampMs',
  'energyKcal',
] as const;

export async function selectIsMessageHandled(database: Database, messageId: string): Promise<boolean> {
  const query = database.selectFrom('watchMessages').select('messageId').where('messageId', '=', messageId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Also deletes the ids that are too old to be repeated. */
export async function insertHandledMessage(
  database: Database,
  messageId: string,
  receivedAtMs: number,
): Promise<void> {
  await database
    .deleteFrom('watchMessages')
    .where('receivedAtMs', '<', receivedAtMs - MESSAGE_RETENTION_MS)
    .execute();
  await database
    .replaceInto('watchMessages')
    .values({ messageId, receivedAtMs: Math.round(receivedAtMs) })
    .execute();
}

/** The ride with `rideId`. Without one, the ride whose recording, trimmed or not, overlaps the range the longest. */
export async function selectTargetRide(
  database: Database,
  rideId: string | undefined,
  { startTimestampMs, endTimestampMs }: TimeRange,
): Promise<WatchTargetRide | null> {
  const query = database.selectFrom('rides').select(TARGET_COLUMNS);
  if (rideId !== undefined) return (await query.where('id', '=', rideId).executeTakeFirst()) ?? null;
  const overlapMs = sql<number>`
    min(coalesce(recordingEndTimestampMs, ${endTimestampMs}), ${endTimestampMs})
      - max(recordingStartTimestampMs, ${startTimestampMs})`;
  const ride = await query
    .where('source', '=', 'recorded')
    .where(overlapMs, '>', 0)
    .orderBy(overlapMs, 'desc')
    .executeTakeFirst();
  return ride ?? null;
}

/** Calories add up, since a ride has a second workout after another app has ended the first. */
export async function updateRideFromSummary(
  database: Database,
  ride: WatchTargetRide,
  { energyKcal, averageHeartRateBpm, maxHeartRateBpm }: SummaryMessage,
): Promise<void> {
  await database
    .updateTable('rides')
    // Kysely leaves a column unchanged for `undefined`.
    .set({
      energyKcal: energyKcal === undefined ? ride.energyKcal : (ride.energyKcal ?? 0) + energyKcal,
      averageHeartRateBpm,
      maxHeartRateBpm,
    })
    .where('rideKey', '=', ride.rideKey)
    .execute();
}
