import { sql } from 'kysely';

import type { HeartRateSample } from '@/domain/watch/heartRate';

import type { Database } from '../createDatabase';

/** The samples cross the native boundary as one JSON text, like track points. */
export async function selectHeartRateSamples(database: Database, rideId: string): Promise<HeartRateSample[]> {
  const { samplesJson } = await database
    .selectFrom('heartRateSamples')
    .innerJoin('rides', 'rides.rideKey', 'heartRateSamples.rideKey')
    .select(
      sql<string>`json_group_array(
        json_object('timestampMs', timestampMs, 'heartRateBpm', heartRateBpm) order by timestampMs
      )`.as('samplesJson'),
    )
    .where('rides.id', '=', rideId)
    .executeTakeFirstOrThrow();
  return JSON.parse(samplesJson);
}

/** Recomputes the average and maximum from the unpaused samples in the trim range. A ride without samples is unchanged. */
export async function updateHeartRateTotals(database: Database, rideKey: number): Promise<void> {
  await sql`
    update rides set (averageHeartRateBpm, maxHeartRateBpm) = (
      select round(avg(heartRateBpm)), max(heartRateBpm) from heartRateSamples as sample
      where sample.rideKey = rides.rideKey
        and sample.timestampMs between rides.startTimestampMs and rides.endTimestampMs
        and not exists (
          select 1 from ridePauses as pause
          where pause.rideKey = rides.rideKey
            and sample.timestampMs > pause.startTimestampMs and sample.timestampMs < pause.endTimestampMs
        )
    )
    where rideKey = ${rideKey} and exists (select 1 from heartRateSamples where rideKey = ${rideKey})
  `.execute(database);
}
